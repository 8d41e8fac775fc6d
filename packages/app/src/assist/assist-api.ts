import {
  type AssistJob,
  assistJobSchema,
  IDEMPOTENCY_KEY_HEADER,
  IMAGE_FIELD_NAME,
  type JobRequest,
} from "@filbert/protocol/assist";
import type { ReportRequest } from "@filbert/protocol/reports";
import { HttpStatusCode, isAxiosError } from "axios";

import type { BackendConnection } from "../backend/backend-connection";
import { BackendUnreachableError, sendRequest } from "../backend/send-request";

const IMAGE_TRANSFER_TIMEOUT_MS = 90_000;
const MISSING_RESULT_STATUSES = new Set<number | undefined>([
  HttpStatusCode.NotFound,
  HttpStatusCode.Gone,
]);

interface JobSubmission {
  readonly request: JobRequest;
  readonly idempotencyKey: string;
  readonly png: Uint8Array | null;
}

export async function createJob(
  backend: BackendConnection,
  { request, idempotencyKey, png }: JobSubmission,
  signal: AbortSignal,
): Promise<AssistJob> {
  const form = new FormData();
  for (const [fieldName, value] of Object.entries(request)) form.append(fieldName, String(value));
  const freePng = png && (await backend.appendPng(form, IMAGE_FIELD_NAME, png));
  try {
    const body = await sendRequest(backend, {
      method: "POST",
      url: "/assist/jobs",
      headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
      data: form,
      timeout: IMAGE_TRANSFER_TIMEOUT_MS,
      signal,
    });
    return assistJobSchema.parse(body);
  } finally {
    freePng?.();
  }
}

export async function fetchJob(backend: BackendConnection, jobId: string): Promise<AssistJob> {
  return assistJobSchema.parse(await sendRequest(backend, { url: `/assist/jobs/${jobId}` }));
}

/** Returns null if the backend no longer has the result. */
export async function downloadResult(
  backend: BackendConnection,
  url: string,
): Promise<Uint8Array | null> {
  try {
    const body = await sendRequest<ArrayBuffer>(backend, {
      url,
      responseType: "arraybuffer",
      timeout: IMAGE_TRANSFER_TIMEOUT_MS,
    });
    return new Uint8Array(body);
  } catch (error) {
    // The body of a refusal arrives as bytes here, so its status identifies it.
    const cause = error instanceof BackendUnreachableError && error.cause;
    if (isAxiosError(cause) && MISSING_RESULT_STATUSES.has(cause.status)) return null;
    throw error;
  }
}

export async function cancelRequest(
  backend: BackendConnection,
  idempotencyKey: string,
): Promise<void> {
  await sendRequest(backend, { method: "DELETE", url: `/assist/requests/${idempotencyKey}` });
}

export async function sendReport(backend: BackendConnection, report: ReportRequest): Promise<void> {
  await sendRequest(backend, { method: "POST", url: "/reports", data: report });
}
