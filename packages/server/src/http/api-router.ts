import { idempotencyKeySchema } from "@filbert/protocol/assist";
import { receiptSchema } from "@filbert/protocol/entitlement";
import { ApiError } from "@filbert/protocol/errors";
import { reportQuerySchema, reportRequestSchema } from "@filbert/protocol/reports";
import express, { type Router } from "express";

import { NotFoundError } from "../api-errors";
import type { Services } from "../services";
import { createModeratorGuard, getUserId } from "./authentication";
import { readJobSubmission } from "./job-submission";
import { parseInput, parsePathId } from "./validation";

function addAccountRoutes(router: Router, { accounts }: Services): void {
  router.put("/me/entitlement", async (request, response) => {
    const userId = getUserId(request);
    await accounts.linkSubscription(userId, parseInput(receiptSchema, request.body, "body"));
    response.json(await accounts.getEntitlement(userId));
  });

  router.get("/me/entitlement", async (request, response) => {
    response.json(await accounts.getEntitlement(getUserId(request)));
  });

  router.delete("/me", async (request, response) => {
    await accounts.deleteUser(getUserId(request));
    response.sendStatus(204);
  });
}

function addAssistRoutes(router: Router, { accounts, jobs, reports }: Services): void {
  router.get("/assist/jobs/:id", async (request, response) => {
    response.json(await jobs.getJob(getUserId(request), parsePathId(request.params.id, "job")));
  });

  router.post("/assist/jobs", async (request, response) => {
    const userId = getUserId(request);
    // Authorization comes first, so that only a subscriber's upload is buffered and decoded.
    await accounts.authorizeJob(userId);
    const submission = await readJobSubmission(request, response);
    response.status(202).json(await jobs.createJob(userId, submission));
  });

  router.get("/assist/jobs/:id/result", async (request, response) => {
    const userId = getUserId(request);
    const jobId = parsePathId(request.params.id, "job");
    const { status } = await jobs.getJob(userId, jobId);
    if (status !== "done") throw new NotFoundError("result");
    const image = await jobs.downloadResult(userId, jobId);
    if (!image) throw new ApiError("result_expired", "the result has been deleted");
    response.type("png").send(image);
  });

  router.delete("/assist/requests/:idempotencyKey", async (request, response) => {
    const userId = getUserId(request);
    const key = parseInput(idempotencyKeySchema, request.params.idempotencyKey, "idempotencyKey");
    await jobs.cancelRequest(userId, key);
    response.sendStatus(204);
  });

  router.post("/reports", async (request, response) => {
    const userId = getUserId(request);
    const report = parseInput(reportRequestSchema, request.body, "body");
    response.status(201).json(await reports.createReport(userId, report));
  });
}

function addModerationRoutes(
  router: Router,
  { reports }: Services,
  tokenHashes: readonly string[],
): void {
  router.use("/moderation", createModeratorGuard(tokenHashes));

  router.get("/moderation/reports", async (request, response) => {
    response.json(await reports.listReports(parseInput(reportQuerySchema, request.query, "query")));
  });

  router.get("/moderation/reports/:id/image", async (request, response) => {
    const image = await reports.getReportImage(parsePathId(request.params.id, "report"));
    response.type("png").send(image);
  });

  router.post("/moderation/reports/:id/resolve", async (request, response) => {
    await reports.resolveReport(parsePathId(request.params.id, "report"));
    response.sendStatus(204);
  });
}

export function createApiRouter(
  services: Services,
  moderatorTokenHashes: readonly string[],
): Router {
  const router = express.Router();
  router.use((_request, response, next) => {
    // Every response is private to its bearer, and a cached poll would hide a finished job.
    response.set({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
    next();
  });
  router.use(express.json());
  addAssistRoutes(router, services);
  addAccountRoutes(router, services);
  addModerationRoutes(router, services, moderatorTokenHashes);
  router.get("/health", async (_request, response) => {
    const isHealthy = await services.checkHealth();
    response.status(isHealthy ? 200 : 503).json({ status: isHealthy ? "ok" : "unavailable" });
  });
  router.use(() => {
    throw new NotFoundError("route");
  });
  return router;
}
