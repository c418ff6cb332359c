/** The server serves the web build itself; in development Metro serves it from another port. */
export function defaultServerUrl(): string {
  const { origin, protocol, hostname } = window.location;
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  return port ? `${protocol}//${hostname}:${port}` : origin;
}
