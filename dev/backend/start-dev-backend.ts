import { ASSIST_QUOTA } from "@filbert/protocol/limits";
import { createErrorHandler } from "@filbert/server/http/error-handler";
import { startHttpServer } from "@filbert/server/http/http-server";
import { parseInput } from "@filbert/server/http/validation";
import { createLogger } from "@filbert/server/logger";
import express, { type NextFunction, type Request, type Response } from "express";
import type { LevelWithSilent } from "pino";
import { z } from "zod";

import { ASSIST_OUTCOMES } from "./control-client";
import { createFakeApi } from "./fake-server/fake-api";
import { LOOPBACK_HOST } from "./loopback-server";
import { startRealApi } from "./real-api";
import { createSampleRouter } from "./sample-routes";

interface DevBackendOptions {
  readonly port: number;
  /** Selects the real server. Without it, the fake server runs. */
  readonly databaseUrl?: string;
  /** "0.0.0.0" lets a phone on the same network connect. The fake providers stay on loopback. */
  readonly host?: string;
  readonly logLevel?: LevelWithSilent;
}

interface DevBackend {
  readonly kind: "real" | "fake";
  readonly url: string;
  close(): Promise<void>;
}

const controlsSchema = z.object({
  outcome: z.enum(ASSIST_OUTCOMES).optional(),
  assistUsed: z.int().min(0).max(ASSIST_QUOTA).optional(),
});

/** The browser preview is served from another port. Phones send no preflight request. */
function allowCrossOrigin(request: Request, response: Response, next: NextFunction): void {
  response.set({
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Methods": "*",
    // The wildcard does not cover Authorization.
    "Access-Control-Allow-Headers": "*, Authorization",
    "Access-Control-Expose-Headers": "*",
  });
  if (request.method === "OPTIONS") response.sendStatus(204);
  else next();
}

export async function startDevBackend({
  port,
  databaseUrl,
  host = LOOPBACK_HOST,
  logLevel = "warn",
}: DevBackendOptions): Promise<DevBackend> {
  const logger = createLogger(logLevel);
  const api = databaseUrl ? await startRealApi(databaseUrl, logger) : createFakeApi();
  const app = express()
    .use(allowCrossOrigin)
    .patch("/dev/subscriptions/:id", express.json(), async (request, response) => {
      const { outcome, assistUsed } = parseInput(controlsSchema, request.body, "body");
      if (assistUsed !== undefined) await api.setAssistUsed(request.params.id, assistUsed);
      if (outcome !== undefined) await api.setOutcome(request.params.id, outcome);
      response.sendStatus(204);
    })
    .use("/dev/samples", createSampleRouter())
    .use(api.handler)
    .use(createErrorHandler(logger));
  const server = await startHttpServer(app, { host, port });
  return {
    kind: databaseUrl ? "real" : "fake",
    url: server.url,
    async close() {
      await server.close(0);
      await api.close?.();
    },
  };
}
