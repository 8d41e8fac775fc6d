import { ApiError, type ApiErrorCode, type ErrorResponse } from "@filbert/protocol/errors";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { RateLimitError } from "../rate-limits";

const HTTP_STATUSES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  prompt_too_long: 400,
  note_too_long: 400,
  unauthorized: 401,
  subscription_required: 403,
  quota_exceeded: 403,
  not_found: 404,
  request_canceled: 409,
  result_expired: 410,
  image_too_large: 413,
  invalid_image: 415,
  invalid_receipt: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  store_unavailable: 503,
};

/** Express raises these for a malformed URL and for a malformed or oversized JSON body. */
const expressClientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

function convertError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = expressClientErrorSchema.safeParse(error);
  if (clientError.success) return new ApiError("invalid_request", clientError.data.message);
  logger.error({ error }, "request failed");
  return new ApiError("internal_error", "the server could not complete the request");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message } = convertError(error, logger);
    if (error instanceof RateLimitError) response.set("Retry-After", `${error.retryAfterSeconds}`);
    if (code === "unauthorized") response.set("WWW-Authenticate", "Bearer");
    response.status(HTTP_STATUSES[code]).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
