import type { Request, RequestHandler } from "express";

import type { RateLimits } from "../rate-limits";
import { getAddressKey } from "./address-key";

const READ_METHODS = ["GET", "HEAD"];

/** `request.ip` is undefined once the client has disconnected. */
function getAddress(request: Request): string {
  return getAddressKey(request.ip ?? "");
}

export function createRequestLimiter(rateLimits: RateLimits): RequestHandler {
  return async (request, _response, next) => {
    const address = getAddress(request);
    if (READ_METHODS.includes(request.method)) await rateLimits.countAddressRead(address);
    else await rateLimits.countAddressWrite(address);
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
