import { NotFoundError } from "@filbert/server/api-errors";
import type { JobRecord } from "@filbert/server/jobs/job-response";
import type { ReportRecord } from "@filbert/server/reports/report-page";

import type { AssistOutcome } from "../control-client";
import type { FakeSubscription } from "../fake-receipt";

interface MemorySubscription {
  readonly periodStart: Date;
  usedCount: number;
  outcome: AssistOutcome;
}

export interface RequestKey {
  readonly userId: string;
  readonly idempotencyKey: string;
}

export interface MemoryJob extends JobRecord, RequestKey {
  readonly subscription: MemorySubscription;
  readonly requestHash: string;
  readonly prompt: string;
  readonly image: Buffer;
  isDownloaded: boolean;
}

export interface MemoryReport extends Omit<ReportRecord, "prompt" | "hasImage"> {
  readonly userId: string;
}

/** Fails a pending job, or refunds a done job whose result was never downloaded. */
export function cancelMemoryJob(job: MemoryJob): void {
  if (job.isDownloaded || job.status === "blocked") return;
  if (job.status === "done" && job.subscription.usedCount > 0) job.subscription.usedCount -= 1;
  job.status = "failed";
}

/** The fake server's records. They last as long as the process, so nothing in them expires. */
export class MemoryState {
  readonly purchasesByUserId = new Map<string, FakeSubscription>();
  jobs: MemoryJob[] = [];
  canceledRequests: RequestKey[] = [];
  /** Newest first. */
  reports: MemoryReport[] = [];
  private readonly subscriptions = new Map<string, MemorySubscription>();

  getSubscription(subscriptionId: string): MemorySubscription {
    const subscription = this.subscriptions.get(subscriptionId) ?? {
      periodStart: new Date(),
      usedCount: 0,
      outcome: "done",
    };
    this.subscriptions.set(subscriptionId, subscription);
    return subscription;
  }

  getJob(userId: string, jobId: string): MemoryJob {
    const ownedJob = this.jobs.find((job) => job.id === jobId && job.userId === userId);
    if (!ownedJob) throw new NotFoundError("job");
    return ownedJob;
  }
}
