import Constants from 'expo-constants';

/** In development the server runs beside Metro, whose address Expo hands to the app. */
export function defaultServerUrl(): string {
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) {
    throw new Error('This build has no server. Set EXPO_PUBLIC_SERVER_URL and build it again.');
  }
  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 4000}`;
}
