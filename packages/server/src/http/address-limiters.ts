import type { Request, RequestHandler } from "express";

import type { RateLimits } from "../rate-limits";

/** The address is undefined once the client has disconnected. */
function getAddress(request: Request): string {
  return request.ip ?? "";
}

export function createRequestLimiter(rateLimits: RateLimits): RequestHandler {
  return async (request, _response, next) => {
    if (request.method === "GET") await rateLimits.countAddressRead(getAddress(request));
    else await rateLimits.countAddressWrite(getAddress(request));
    next();
  };
}

/** A report needs no subscription, so only its address can limit it. */
export function createReportLimiter(rateLimits: RateLimits): RequestHandler {
  return async (request, _response, next) => {
    await rateLimits.countAddressReport(getAddress(request));
    next();
  };
}
