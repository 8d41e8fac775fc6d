/** The development backend listens this many ports above the bundler. */
export const API_PORT_OFFSET = 1000;

/** Returns the backend's address for `bundlerHost`, which has the form "hostname:port". */
export function getDevApiUrl(bundlerHost: string): string {
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + API_PORT_OFFSET}`;
}
