import { ApiError } from "@filbert/protocol/errors";
import type { Pool } from "pg";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Config } from "./config";
import { computeHmac } from "./hmac";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super("rate_limited", `too many requests, retry after ${retryAfterSeconds} s`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Each method counts one request and rejects with a `RateLimitError` over the limit. */
export interface RateLimits {
  countAddressRead(address: string): Promise<void>;
  countAddressWrite(address: string): Promise<void>;
  countAddressReport(address: string): Promise<void>;
  countSubscriptionJob(subscriptionId: string): Promise<void>;
}

async function countRequest(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
  }
}

export function createRateLimits(config: Config, pool: Pool): RateLimits {
  const table = {
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  // Reads are counted per process, because a shared counter would make every poll a database write.
  const addressReads = new RateLimiterMemory({
    points: config.ADDRESS_READS_PER_MINUTE,
    duration: SECONDS_PER_MINUTE,
  });
  const addressWrites = new RateLimiterPostgres({
    ...table,
    keyPrefix: "address",
    points: config.ADDRESS_WRITES_PER_MINUTE,
    duration: SECONDS_PER_MINUTE,
  });
  const addressReports = new RateLimiterPostgres({
    ...table,
    keyPrefix: "report",
    points: config.ADDRESS_REPORTS_PER_HOUR,
    duration: SECONDS_PER_HOUR,
  });
  const subscriptionJobs = new RateLimiterPostgres({
    ...table,
    keyPrefix: "subscription",
    points: config.SUBSCRIPTION_JOBS_PER_HOUR,
    duration: SECONDS_PER_HOUR,
  });
  return {
    countAddressRead: (address) => countRequest(addressReads, address),
    countAddressWrite: (address) =>
      countRequest(addressWrites, computeHmac(config.HMAC_SECRET, address)),
    countAddressReport: (address) =>
      countRequest(addressReports, computeHmac(config.HMAC_SECRET, address)),
    countSubscriptionJob: (subscriptionId) => countRequest(subscriptionJobs, subscriptionId),
  };
}
