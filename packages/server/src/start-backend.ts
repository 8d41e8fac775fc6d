import express, { type Express } from "express";
import type { Logger } from "pino";

import { PostgresAccountService } from "./accounts/account-service";
import type { Config } from "./config";
import { checkConnection, connectDatabase } from "./database/connection";
import { runMigrations } from "./database/run-migrations";
import { createReportLimiter, createRequestLimiter } from "./http/address-limiters";
import { createApiRouter } from "./http/api-router";
import { createErrorHandler } from "./http/error-handler";
import { createRequestLogger } from "./http/request-logger";
import { startJobQueue } from "./jobs/job-queue";
import { PostgresJobService } from "./jobs/job-service";
import { createRateLimits } from "./rate-limits";
import { PostgresReportService } from "./reports/report-service";
import type { Services } from "./services";
import { createReceiptVerifier } from "./stores/receipt-verifier";

interface Backend {
  readonly app: Express;
  /** Waits for running jobs, then disconnects from PostgreSQL. */
  close(): Promise<void>;
}

/** Migrates the database, starts the queue workers and returns the HTTP handler. */
export async function startBackend(config: Config, logger: Logger): Promise<Backend> {
  const { database, pool } = connectDatabase(config.DATABASE_URL, logger);
  await runMigrations(database);
  const queue = await startJobQueue({ config, database, logger });
  const rateLimits = createRateLimits(config, pool);
  const services: Services = {
    accounts: new PostgresAccountService(
      database,
      rateLimits,
      createReceiptVerifier(config, logger),
      config.HMAC_SECRET,
    ),
    jobs: new PostgresJobService(database, queue),
    reports: new PostgresReportService(database),
    checkHealth: () => checkConnection(database),
  };

  const app = express()
    .disable("x-powered-by")
    .disable("etag")
    .set("trust proxy", config.TRUSTED_PROXY_COUNT)
    .use(createRequestLogger(logger))
    .use(createRequestLimiter(rateLimits))
    .post("/reports", createReportLimiter(rateLimits))
    .use(createApiRouter(services, config.MODERATOR_TOKEN_HASHES))
    .use(createErrorHandler(logger));

  return {
    app,
    async close() {
      await queue.close();
      await database.destroy();
    },
  };
}
