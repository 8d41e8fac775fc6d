import { ApiError } from "@filbert/protocol/errors";
import { ASSIST_QUOTA } from "@filbert/protocol/limits";

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super("not_found", `${resourceName} not found`);
  }
}

export class SubscriptionRequiredError extends ApiError {
  constructor() {
    super("subscription_required", "the user has no active subscription");
  }
}

export class QuotaExceededError extends ApiError {
  constructor() {
    super("quota_exceeded", `all ${ASSIST_QUOTA} images of this period are used or reserved`);
  }
}

export class RequestCanceledError extends ApiError {
  constructor() {
    super("request_canceled", "the request with this Idempotency-Key was canceled");
  }
}

export class IdempotencyKeyReusedError extends ApiError {
  constructor() {
    super("idempotency_key_reused", "this Idempotency-Key was sent with a different request");
  }
}
