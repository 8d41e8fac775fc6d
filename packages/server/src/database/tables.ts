import type { AssistMode, JobStatus, StylePresetId } from "@filbert/protocol/assist";
import type { Plan, Receipt } from "@filbert/protocol/entitlement";
import type { ReportReason } from "@filbert/protocol/reports";
import type { Generated, Kysely, Transaction } from "kysely";

interface Tables {
  subscriptions: {
    id: Generated<string>;
    firstPeriodStart: Generated<Date>;
    /** The period that `usedCount` belongs to. The count of any later period is 0. */
    periodIndex: Generated<number>;
    usedCount: Generated<number>;
  };
  /** Google issues a new store id on a plan change, so one subscription can have several keys. */
  subscriptionKeys: { key: string; subscriptionId: string };
  users: {
    id: string;
    subscriptionId: string;
    receipt: Receipt;
    plan: Plan;
    periodEnd: Date;
    isActive: boolean;
    verifiedAt: Date;
  };
  assistJobs: {
    id: Generated<string>;
    userId: string;
    subscriptionId: string;
    idempotencyKey: string;
    requestHash: string;
    mode: AssistMode;
    prompt: Generated<string>;
    preset: StylePresetId | null;
    aspectRatio: number;
    status: Generated<JobStatus>;
    chargedPeriodIndex: number | null;
    isDownloaded: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  uploads: { jobId: string; image: Buffer };
  results: { jobId: string; image: Buffer; createdAt: Generated<Date> };
  canceledRequests: { userId: string; idempotencyKey: string; createdAt: Generated<Date> };
  reports: {
    id: Generated<string>;
    sequenceNumber: Generated<number>;
    jobId: string;
    userId: string;
    reason: ReportReason;
    note: string;
    createdAt: Generated<Date>;
    resolvedAt: Date | null;
  };
  /** The columns that rate-limiter-flexible requires. `expire` is in epoch milliseconds. */
  rateLimits: { key: string; points: number; expire: number };
}

export type Database = Kysely<Tables>;

/** To avoid deadlocks, a transaction locks rows in this order: user, subscription, job. */
export type DatabaseTransaction = Transaction<Tables>;
