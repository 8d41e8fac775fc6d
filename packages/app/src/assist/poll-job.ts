import { StorageFullError } from "@filbert/engine/storage/file-store";
import { ApiError } from "@filbert/protocol/errors";

import type { Services } from "../services/services";
import { downloadResult, fetchJob } from "./assist-api";
import { isJobCurrent, type PendingJob } from "./assist-store";
import { failJob } from "./cancel-job";
import { getFailureReason } from "./failure-reason";
import { storeResult } from "./job-result";

export const POLL_INTERVAL_MS = 2000;
export const POLL_TIMEOUT_MS = 90_000;

async function updateJob({ backend, fileStore }: Services, job: PendingJob): Promise<void> {
  const remoteJob = await fetchJob(backend, job.jobId);
  if (remoteJob.status === "pending" || !isJobCurrent(job)) return;
  if (remoteJob.status !== "done") return failJob(job, remoteJob.status);
  await storeResult(fileStore, job, await downloadResult(backend, remoteJob.resultUrl));
}

/**
 * Asks for the job's status once, and moves the stored job on. The timeout is checked last, so a
 * job that finished while the artist was away is still delivered. Rejects only with
 * StorageFullError, which leaves the job pending.
 */
export async function pollJob(services: Services, job: PendingJob): Promise<void> {
  try {
    await updateJob(services, job);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    // Any other error can pass before the next poll.
    const isGone =
      error instanceof ApiError && ["not_found", "result_expired"].includes(error.code);
    if (isGone) failJob(job, getFailureReason(error));
  }
  if (Date.now() - job.acceptedAtMs >= POLL_TIMEOUT_MS) failJob(job, "timeout");
}
