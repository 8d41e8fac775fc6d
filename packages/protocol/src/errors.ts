import { z } from "zod";

const apiErrorCodeSchema = z.enum([
  "invalid_request",
  "prompt_too_long",
  "note_too_long",
  "invalid_image",
  "image_too_large",
  "invalid_receipt",
  "unauthorized",
  "subscription_required",
  "quota_exceeded",
  "not_found",
  "result_expired",
  "request_canceled",
  "idempotency_key_reused",
  "rate_limited",
  "store_unavailable",
  "internal_error",
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The body of every 4xx and 5xx response. `message` is for developers, not for display. */
export const errorResponseSchema = z.object({
  error: z.object({ code: apiErrorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal by the API, as the server throws it and as a client receives it. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
  }
}
