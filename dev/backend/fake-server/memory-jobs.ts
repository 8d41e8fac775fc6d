import { randomUUID } from "node:crypto";

import type { AssistJob } from "@filbert/protocol/assist";
import { ASSIST_QUOTA, JOB_TIMEOUT_MS } from "@filbert/protocol/limits";
import {
  IdempotencyKeyReusedError,
  QuotaExceededError,
  RequestCanceledError,
  SubscriptionRequiredError,
} from "@filbert/server/api-errors";
import { createJobResponse } from "@filbert/server/jobs/job-response";
import { computeRequestHash } from "@filbert/server/jobs/request-hash";
import { getImageLayout } from "@filbert/server/models/image-layout";
import type { JobService, JobSubmission } from "@filbert/server/services";

import { renderFakeImage } from "../fake-image";
import { cancelMemoryJob, type MemoryJob, type MemoryState, type RequestKey } from "./memory-state";

const RESULT_LONG_SIDE_PX = 1024;

function findByKey<Item extends RequestKey>(items: Item[], userId: string, idempotencyKey: string) {
  return items.find((item) => item.userId === userId && item.idempotencyKey === idempotencyKey);
}

export class MemoryJobService implements JobService {
  constructor(private readonly state: MemoryState) {}

  async createJob(userId: string, submission: JobSubmission): Promise<AssistJob> {
    const { idempotencyKey, request, aspectRatio, upload } = submission;
    const prompt = request.mode === "style" ? request.preset : request.prompt;
    const { width, height } = getImageLayout(aspectRatio, RESULT_LONG_SIDE_PX).content;
    // Nothing is awaited after this line, so concurrent requests cannot exceed the quota.
    const image = await renderFakeImage(prompt, { width, height }, upload);

    const { jobs, canceledRequests } = this.state;
    const requestHash = computeRequestHash(submission);
    const existingJob = findByKey(jobs, userId, idempotencyKey);
    if (existingJob?.requestHash === requestHash) return createJobResponse(existingJob);
    if (existingJob) throw new IdempotencyKeyReusedError();
    if (findByKey(canceledRequests, userId, idempotencyKey)) throw new RequestCanceledError();

    const job: MemoryJob = {
      id: randomUUID(),
      userId,
      subscription: this.getSubscriptionWithQuota(userId),
      idempotencyKey,
      requestHash,
      mode: request.mode,
      prompt,
      image,
      status: "pending",
      isDownloaded: false,
      createdAt: new Date(),
    };
    jobs.push(job);
    const pendingJob = createJobResponse(job);
    this.applyOutcomes();
    return pendingJob;
  }

  async getJob(userId: string, jobId: string): Promise<AssistJob> {
    this.applyOutcomes();
    return createJobResponse(this.state.getJob(userId, jobId));
  }

  async downloadResult(userId: string, jobId: string): Promise<Buffer> {
    const job = this.state.getJob(userId, jobId);
    job.isDownloaded = true;
    return job.image;
  }

  async cancelRequest(userId: string, idempotencyKey: string): Promise<void> {
    this.state.canceledRequests.push({ userId, idempotencyKey });
    const job = findByKey(this.state.jobs, userId, idempotencyKey);
    if (job) cancelMemoryJob(job);
  }

  /** Gives each pending job its subscription's selected outcome, unless the job has timed out. */
  applyOutcomes(): void {
    for (const job of this.state.jobs.filter(({ status }) => status === "pending")) {
      const isTimedOut = Date.now() - job.createdAt.getTime() >= JOB_TIMEOUT_MS;
      job.status = isTimedOut ? "failed" : job.subscription.outcome;
      if (job.status === "done") job.subscription.usedCount += 1;
    }
  }

  private getSubscriptionWithQuota(userId: string) {
    const purchase = this.state.purchasesByUserId.get(userId);
    if (!purchase) throw new SubscriptionRequiredError();
    const subscription = this.state.getSubscription(purchase.subscriptionId);
    this.applyOutcomes();
    const pendingJobs = this.state.jobs.filter(
      (job) => job.subscription === subscription && job.status === "pending",
    );
    if (subscription.usedCount + pendingJobs.length >= ASSIST_QUOTA) throw new QuotaExceededError();
    return subscription;
  }
}
