import {
  type AssistJob,
  assistJobSchema,
  IDEMPOTENCY_KEY_HEADER,
  IMAGE_FIELD_NAME,
  type JobRequest,
} from "@filbert/protocol/assist";
import { ApiError } from "@filbert/protocol/errors";
import type { ReportRequest } from "@filbert/protocol/reports";
import { HttpStatusCode, isAxiosError } from "axios";

import type { BackendConnection } from "../backend/backend-connection";
import { BackendUnreachableError, sendRequest } from "../backend/send-request";

const IMAGE_TRANSFER_TIMEOUT_MS = 90_000;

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

export async function downloadResult(backend: BackendConnection, url: string): Promise<Uint8Array> {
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
    if (isAxiosError(cause) && cause.status === HttpStatusCode.Gone) {
      throw new ApiError("result_expired", `${url} has expired`);
    }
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
