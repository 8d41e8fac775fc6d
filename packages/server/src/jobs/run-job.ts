import type { Logger } from "pino";

import type { Config } from "../config";
import type { Database } from "../database/tables";
import { generateResult } from "./generate-result";
import { completeJob, rejectJob, selectActiveJobs } from "./job-transitions";

const STATUS_CHECK_INTERVAL_MS = 1000;

export interface WorkerContext {
  readonly config: Config;
  readonly database: Database;
  readonly logger: Logger;
}

/** `signal` aborts once the job has timed out, or any process has canceled or deleted it. */
function watchJob({ database, logger }: WorkerContext, jobId: string) {
  const controller = new AbortController();
  const timer = setInterval(async () => {
    try {
      const job = await selectActiveJobs(database)
        .select("id")
        .where("id", "=", jobId)
        .executeTakeFirst();
      if (!job) controller.abort();
    } catch (error) {
      logger.warn({ jobId, error }, "job status check failed");
    }
  }, STATUS_CHECK_INTERVAL_MS);
  return { signal: controller.signal, close: () => clearInterval(timer) };
}

export async function runJob(
  context: WorkerContext,
  jobId: string,
  queueSignal: AbortSignal,
): Promise<void> {
  const { config, database, logger } = context;
  const job = await selectActiveJobs(database)
    .leftJoin("uploads", "uploads.jobId", "assistJobs.id")
    .select(["id", "subscriptionId", "mode", "prompt", "preset", "aspectRatio", "image as upload"])
    .where("id", "=", jobId)
    .executeTakeFirst();
  if (!job) return rejectJob(database, jobId, "failed");

  const watcher = watchJob(context, jobId);
  try {
    const signal = AbortSignal.any([queueSignal, watcher.signal]);
    const outcome = await generateResult(config, job, signal);
    logger.info({ jobId, outcome: outcome.status }, "generation finished");
    if (outcome.status === "done") await completeJob(database, job, outcome.image);
    else await rejectJob(database, jobId, "blocked");
  } catch (error) {
    if (watcher.signal.aborted) logger.info({ jobId }, "job timed out or was canceled");
    else logger.error({ jobId, error }, "job failed");
    await rejectJob(database, jobId, "failed");
  } finally {
    watcher.close();
  }
}
