import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

const DRAIN_TIMEOUT_MS = 5000;
/** Exceeds the usual 60 s of a reverse proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  readonly url: string;
  /** Stops accepting connections, and gives requests in progress `drainTimeoutMs` to finish. */
  close(drainTimeoutMs?: number): Promise<void>;
}

/** Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(port, host), "listening");
  const address = server.address();
  const boundPort = typeof address === "object" && address ? address.port : port;
  return {
    url: `http://${host}:${boundPort}`,
    async close(drainTimeoutMs = DRAIN_TIMEOUT_MS) {
      const timer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await once(server.close(), "close");
      clearTimeout(timer);
    },
  };
}
