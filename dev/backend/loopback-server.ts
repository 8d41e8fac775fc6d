import type { RequestListener } from "node:http";

import { type HttpServer, startHttpServer } from "@filbert/server/http/http-server";

export const LOOPBACK_HOST = "127.0.0.1";

/** Port 0 selects a free port. Closing it drops the requests that are still open. */
export async function startLoopbackServer(
  listener: RequestListener,
  port = 0,
): Promise<HttpServer> {
  const server = await startHttpServer(listener, { host: LOOPBACK_HOST, port });
  return { url: server.url, close: () => server.close(0) };
}
