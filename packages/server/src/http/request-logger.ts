import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern and nothing that the client sent. Successful reads are `debug` lines. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once("finish", () => {
      const { method, route } = request;
      const status = response.statusCode;
      const level = method === "GET" && status === 200 ? "debug" : "info";
      const durationMs = Math.round(performance.now() - startMs);
      logger[level]({ method, route: route?.path, status, durationMs }, "request");
    });
    next();
  };
}
