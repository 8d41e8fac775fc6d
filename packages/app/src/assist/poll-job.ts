import { ApiError } from "@filbert/protocol/errors";

import type { Services } from "../services/services";
import { fetchJob } from "./assist-api";
import { isJobCurrent, type PendingJob, storeJob } from "./assist-store";
import { failJob } from "./cancel-job";

export const POLL_INTERVAL_MS = 2000;
export const POLL_TIMEOUT_MS = 90_000;

async function updateJob({ backend }: Services, job: PendingJob): Promise<void> {
  const remoteJob = await fetchJob(backend, job.jobId);
  if (remoteJob.status === "pending" || !isJobCurrent(job)) return;
  if (remoteJob.status !== "done") return failJob(job, remoteJob.status);
  storeJob({ ...job, status: "done", resultUrl: remoteJob.resultUrl });
}

/**
 * Asks for the job's status once, and updates the stored job. The timeout is checked last, so a
 * job that finished while the artist was away is still delivered. It never rejects.
 */
export async function pollJob(services: Services, job: PendingJob): Promise<void> {
  try {
    await updateJob(services, job);
  } catch (error) {
    // Any other error can be transient.
    if (error instanceof ApiError && error.code === "not_found") failJob(job, "failed");
  }
  if (Date.now() - job.acceptedAtMs >= POLL_TIMEOUT_MS) failJob(job, "timeout");
}
