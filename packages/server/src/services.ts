import type { AssistJob, JobRequest } from "@filbert/protocol/assist";
import type { EntitlementResponse, Receipt } from "@filbert/protocol/entitlement";
import type { Report, ReportPage, ReportQuery, ReportRequest } from "@filbert/protocol/reports";

export interface AccountService {
  linkSubscription(userId: string, receipt: Receipt): Promise<void>;
  getEntitlement(userId: string): Promise<EntitlementResponse>;
  /** Rejects unless the user has an active subscription that is within its rate limit. */
  authorizeJob(userId: string): Promise<void>;
  deleteUser(userId: string): Promise<void>;
}

export interface JobSubmission {
  readonly idempotencyKey: string;
  readonly request: JobRequest;
  /** The result's width divided by its height. */
  readonly aspectRatio: number;
  readonly upload: Buffer | null;
}

export interface JobService {
  createJob(userId: string, submission: JobSubmission): Promise<AssistJob>;
  getJob(userId: string, jobId: string): Promise<AssistJob>;
  /** Resolves to undefined when the user has no such job or the job has no result. */
  downloadResult(userId: string, jobId: string): Promise<Buffer | undefined>;
  cancelRequest(userId: string, idempotencyKey: string): Promise<void>;
}

export interface ReportService {
  /** Accepts any `jobId`, because a backup takes an image to other users and outlives its job. */
  createReport(userId: string, request: ReportRequest): Promise<Report>;
  listReports(query: ReportQuery): Promise<ReportPage>;
  getReportImage(reportId: string): Promise<Buffer>;
  resolveReport(reportId: string): Promise<void>;
}

/** What the routes call. Arguments are already validated, and a refusal is an `ApiError`. */
export interface Services {
  readonly accounts: AccountService;
  readonly jobs: JobService;
  readonly reports: ReportService;
  checkHealth(): Promise<boolean>;
}
