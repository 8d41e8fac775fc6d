import { JOB_TIMEOUT_MS } from "@filbert/protocol/limits";
import { fromKysely, PgBoss } from "pg-boss";

import { deleteExpiredData } from "../database/retention";
import type { DatabaseTransaction } from "../database/tables";
import { failTimedOutJobs } from "./job-transitions";
import { runJob, type WorkerContext } from "./run-job";

const ASSIST_QUEUE = "assist";
const CLEANUP_QUEUE = "cleanup";
const EVERY_MINUTE = "* * * * *";
const QUEUE_CONNECTION_COUNT = 3;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface JobQueue {
  /** Enqueues in the caller's transaction, so a job and its queue entry commit together. */
  enqueueJob(transaction: DatabaseTransaction, jobId: string): Promise<void>;
  close(): Promise<void>;
}

async function startAssistWorkers(boss: PgBoss, context: WorkerContext): Promise<void> {
  await boss.createQueue(ASSIST_QUEUE, {
    notify: true,
    retryLimit: 0,
    // A job's own timeout comes first. This one only ends the queue entry of a dead worker.
    expireInSeconds: (2 * JOB_TIMEOUT_MS) / 1000,
  });
  const options = {
    localConcurrency: context.config.WORKER_COUNT,
    // Without these two options, a backlog would advance once per 30 s polling interval.
    burstWhenBatchFull: true,
    notifyPollingIntervalSeconds: 2,
  };
  await boss.work<{ jobId: string }>(ASSIST_QUEUE, options, async (entries) => {
    for (const { data, signal } of entries) await runJob(context, data.jobId, signal);
  });
}

async function startCleanupWorker(boss: PgBoss, { database }: WorkerContext): Promise<void> {
  await boss.createQueue(CLEANUP_QUEUE, { retryLimit: 0 });
  await boss.schedule(CLEANUP_QUEUE, EVERY_MINUTE);
  await boss.work(CLEANUP_QUEUE, async () => {
    await failTimedOutJobs(database);
    await deleteExpiredData(database);
  });
}

export async function startJobQueue(context: WorkerContext): Promise<JobQueue> {
  const boss = new PgBoss({
    connectionString: context.config.DATABASE_URL,
    max: QUEUE_CONNECTION_COUNT,
    useListenNotify: true,
  });
  boss.on("error", (error) => context.logger.error({ error }, "job queue error"));
  await boss.start();
  await startAssistWorkers(boss, context);
  await startCleanupWorker(boss, context);

  return {
    async enqueueJob(transaction, jobId) {
      await boss.send(ASSIST_QUEUE, { jobId }, { db: fromKysely(transaction.withoutPlugins()) });
    },
    close: () => boss.stop({ graceful: true, timeout: SHUTDOWN_TIMEOUT_MS }),
  };
}
