import { lockQuota, setUsedCount } from "../accounts/quota";
import { JOB_TIMEOUT_CUTOFF } from "../database/retention";
import type { Database, DatabaseTransaction } from "../database/tables";

interface JobReference {
  readonly id: string;
  readonly subscriptionId: string;
}

/** Jobs that can still finish. Each one reserves an image of its subscription's quota. */
export function selectActiveJobs(database: Database) {
  return database
    .selectFrom("assistJobs")
    .where("status", "=", "pending")
    .where("createdAt", ">", JOB_TIMEOUT_CUTOFF);
}

/** Ends a pending job without a charge, and deletes its upload in the same statement. */
export async function rejectJob(
  database: Database,
  jobId: string,
  status: "blocked" | "failed",
): Promise<void> {
  await database
    .with("rejectedJobs", (query) =>
      query
        .updateTable("assistJobs")
        .set({ status })
        .where("id", "=", jobId)
        .where("status", "=", "pending")
        .returning("id"),
    )
    .deleteFrom("uploads")
    .where("jobId", "in", (query) => query.selectFrom("rejectedJobs").select("id"))
    .execute();
}

/** Stores the result and charges one image, unless the job timed out or was canceled or deleted. */
export async function completeJob(
  database: Database,
  job: JobReference,
  image: Buffer,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const quota = await lockQuota(transaction, job.subscriptionId);
    const completedJob = await transaction
      .updateTable("assistJobs")
      .set({ status: "done", chargedPeriodIndex: quota.periodIndex })
      .where("id", "=", job.id)
      .where("status", "=", "pending")
      .where("createdAt", ">", JOB_TIMEOUT_CUTOFF)
      .returning("id")
      .executeTakeFirst();
    if (!completedJob) return rejectJob(transaction, job.id, "failed");
    await setUsedCount(transaction, quota, quota.usedCount + 1);
    await transaction.insertInto("results").values({ jobId: job.id, image }).execute();
    await transaction.deleteFrom("uploads").where("jobId", "=", job.id).execute();
  });
}

/** Fails a pending job, or refunds a done job whose result was never downloaded. */
export async function cancelJob(
  transaction: DatabaseTransaction,
  job: JobReference,
): Promise<void> {
  const quota = await lockQuota(transaction, job.subscriptionId);
  await rejectJob(transaction, job.id, "failed");
  const refundedJob = await transaction
    .updateTable("assistJobs")
    .set({ status: "failed" })
    .where("id", "=", job.id)
    .where("status", "=", "done")
    .where("isDownloaded", "=", false)
    .returning("chargedPeriodIndex")
    .executeTakeFirst();
  if (!refundedJob) return;
  await transaction.deleteFrom("results").where("jobId", "=", job.id).execute();
  if (refundedJob.chargedPeriodIndex === quota.periodIndex) {
    await setUsedCount(transaction, quota, Math.max(0, quota.usedCount - 1));
  }
}

/** Cancels each of the user's jobs that is pending or whose result was never downloaded. */
export async function cancelUndeliveredJobs(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const jobs = await transaction
    .selectFrom("assistJobs")
    .select(["id", "subscriptionId"])
    .where("userId", "=", userId)
    .where("status", "in", ["pending", "done"])
    .where("isDownloaded", "=", false)
    // Sorting gives all transactions one lock order.
    .orderBy("subscriptionId")
    .execute();
  for (const job of jobs) await cancelJob(transaction, job);
}

/** Covers jobs whose worker died and that nobody polls. */
export async function failTimedOutJobs(database: Database): Promise<void> {
  const jobs = await database
    .selectFrom("assistJobs")
    .select("id")
    .where("status", "=", "pending")
    .where("createdAt", "<=", JOB_TIMEOUT_CUTOFF)
    .execute();
  for (const { id } of jobs) await rejectJob(database, id, "failed");
}
