import { defaultServerUrl } from './defaultServerUrl';

/** The only host that the app talks to. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || defaultServerUrl()).replace(
  /\/+$/,
  '',
);

/** The server gives media addresses relative to itself, which a phone cannot load as they are. */
export function absoluteUrl(path: string): string {
  return path.startsWith('/') ? serverUrl + path : path;
}
