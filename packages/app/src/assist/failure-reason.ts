import { StorageFullError } from "@filbert/engine/storage/file-store";
import { ApiError, type ApiErrorCode } from "@filbert/protocol/errors";

import { BackendUnreachableError } from "../backend/send-request";

export const FAILURE_REASONS = [
  "blocked",
  "failed",
  "timeout",
  "unreachable",
  "quotaExceeded",
  "rateLimited",
  "subscriptionUnverified",
  "resultExpired",
  "storageFull",
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

const API_FAILURE_REASONS: Partial<Record<ApiErrorCode, FailureReason>> = {
  quota_exceeded: "quotaExceeded",
  rate_limited: "rateLimited",
  result_expired: "resultExpired",
  invalid_receipt: "subscriptionUnverified",
  store_unavailable: "subscriptionUnverified",
  subscription_required: "subscriptionUnverified",
};

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ApiError) return API_FAILURE_REASONS[error.code] ?? "failed";
  if (error instanceof BackendUnreachableError) return "unreachable";
  if (error instanceof StorageFullError) return "storageFull";
  return "failed";
}
