import type { AssistJob } from "@filbert/protocol/assist";
import { ASSIST_QUOTA } from "@filbert/protocol/limits";

import { lockUser } from "../accounts/lock-user";
import { lockQuota } from "../accounts/quota";
import {
  IdempotencyKeyReusedError,
  NotFoundError,
  QuotaExceededError,
  RequestCanceledError,
  SubscriptionRequiredError,
} from "../api-errors";
import { JOB_TIMEOUT_CUTOFF, RESULT_CUTOFF } from "../database/retention";
import type { Database, DatabaseTransaction } from "../database/tables";
import type { JobService, JobSubmission } from "../services";
import type { JobQueue } from "./job-queue";
import { createJobResponse } from "./job-response";
import { cancelJob, rejectJob, selectActiveJobs } from "./job-transitions";
import { computeRequestHash } from "./request-hash";

const JOB_COLUMNS = ["id", "mode", "status", "createdAt"] as const;

function findJobByKey(database: Database, userId: string, idempotencyKey: string) {
  return database
    .selectFrom("assistJobs")
    .select([...JOB_COLUMNS, "subscriptionId", "requestHash"])
    .where((expression) => expression.and({ userId, idempotencyKey }))
    .executeTakeFirst();
}

async function assertNotCanceled(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<void> {
  const cancellation = await database
    .selectFrom("canceledRequests")
    .select("createdAt")
    .where((expression) => expression.and({ userId, idempotencyKey }))
    .executeTakeFirst();
  if (cancellation) throw new RequestCanceledError();
}

/** The quota stays locked until the transaction commits the pending job that is the reservation. */
async function assertQuotaAvailable(
  transaction: DatabaseTransaction,
  subscriptionId: string,
): Promise<void> {
  const { usedCount } = await lockQuota(transaction, subscriptionId);
  const activeJobs = await selectActiveJobs(transaction)
    .select("id")
    .where("subscriptionId", "=", subscriptionId)
    .execute();
  if (usedCount + activeJobs.length >= ASSIST_QUOTA) throw new QuotaExceededError();
}

export class PostgresJobService implements JobService {
  constructor(
    private readonly database: Database,
    private readonly queue: JobQueue,
  ) {}

  createJob(userId: string, submission: JobSubmission): Promise<AssistJob> {
    const { idempotencyKey, request, aspectRatio, upload } = submission;
    const requestHash = computeRequestHash(submission);
    return this.database.transaction().execute(async (transaction) => {
      const user = await lockUser(transaction, userId);
      if (!user) throw new SubscriptionRequiredError();
      const { subscriptionId } = user;

      const existingJob = await findJobByKey(transaction, userId, idempotencyKey);
      if (existingJob?.requestHash === requestHash) return createJobResponse(existingJob);
      if (existingJob) throw new IdempotencyKeyReusedError();
      await assertNotCanceled(transaction, userId, idempotencyKey);
      await assertQuotaAvailable(transaction, subscriptionId);

      const job = await transaction
        .insertInto("assistJobs")
        .values({ ...request, aspectRatio, userId, subscriptionId, idempotencyKey, requestHash })
        .returning(JOB_COLUMNS)
        .executeTakeFirstOrThrow();
      if (upload) {
        await transaction.insertInto("uploads").values({ jobId: job.id, image: upload }).execute();
      }
      await this.queue.enqueueJob(transaction, job.id);
      return createJobResponse(job);
    });
  }

  async getJob(userId: string, jobId: string): Promise<AssistJob> {
    const job = await this.database
      .selectFrom("assistJobs")
      .select(JOB_COLUMNS)
      .select((expression) => expression("createdAt", "<=", JOB_TIMEOUT_CUTOFF).as("isTimedOut"))
      .where("id", "=", jobId)
      .where("userId", "=", userId)
      .executeTakeFirst();
    if (!job) throw new NotFoundError("job");
    if (job.status !== "pending" || !job.isTimedOut) return createJobResponse(job);
    // The failure is stored before it is reported, so a job never changes from failed to done.
    await rejectJob(this.database, jobId, "failed");
    return this.getJob(userId, jobId);
  }

  /** Reads the image and sets `isDownloaded` in one statement, so a download excludes a refund. */
  async downloadResult(userId: string, jobId: string): Promise<Buffer | undefined> {
    const result = await this.database
      .updateTable("assistJobs")
      .from("results")
      .set({ isDownloaded: true })
      .whereRef("results.jobId", "=", "assistJobs.id")
      .where("assistJobs.id", "=", jobId)
      .where("userId", "=", userId)
      .where("status", "=", "done")
      .where("results.createdAt", ">", RESULT_CUTOFF)
      .returning("results.image")
      .executeTakeFirst();
    return result?.image;
  }

  cancelRequest(userId: string, idempotencyKey: string): Promise<void> {
    return this.database.transaction().execute(async (transaction) => {
      if (!(await lockUser(transaction, userId))) return;
      const job = await findJobByKey(transaction, userId, idempotencyKey);
      if (job) return cancelJob(transaction, job);
      // The request can still be uploading, and must be refused when it arrives.
      await transaction
        .insertInto("canceledRequests")
        .values({ userId, idempotencyKey })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  }
}
