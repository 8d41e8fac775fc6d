import {
  APIError,
  APIException,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
} from "@apple/app-store-server-library";
import { findPlan } from "@filbert/protocol/entitlement";
import { ApiError } from "@filbert/protocol/errors";

import type { AppleConfig } from "../config";
import { UpstreamError } from "../upstream";
import { AppleApiClient } from "./apple-api-client";
import type { StoreSubscription, SubscriptionStatus } from "./store-subscription";

const SERVICE_NAME = "App Store";

const INVALID_TRANSACTION_ERRORS = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
]);

function convertApiError(error: unknown): Error {
  if (!(error instanceof APIException)) {
    // node-fetch sets `type` to "request-timeout", "invalid-json" or "system".
    const type = error instanceof Error && "type" in error ? String(error.type) : "unknown error";
    return new UpstreamError(SERVICE_NAME, `request failed: ${type}`);
  }
  return INVALID_TRANSACTION_ERRORS.has(error.apiError)
    ? new ApiError("invalid_receipt", "the App Store has no such transaction")
    : new UpstreamError(SERVICE_NAME, `returned HTTP ${error.httpStatusCode}`);
}

async function fetchLastTransaction(
  client: AppleApiClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem> {
  const { data: groups = [] } = await client
    .getAllSubscriptionStatuses(originalTransactionId)
    .catch((error: unknown) => {
      throw convertApiError(error);
    });
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!item) throw new ApiError("invalid_receipt", "signedTransaction is not a subscription");
  return item;
}

/** Resolves to undefined when the signature, certificate chain, bundle id or environment is wrong. */
async function getVerifiedPayload<Payload>(
  verification: Promise<Payload>,
): Promise<Payload | undefined> {
  try {
    return await verification;
  } catch (error) {
    if (error instanceof VerificationException) return undefined;
    throw error;
  }
}

async function decodeStatus(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = "", signedRenewalInfo = "" }: LastTransactionsItem,
): Promise<SubscriptionStatus> {
  const transaction = await getVerifiedPayload(
    verifier.verifyAndDecodeTransaction(signedTransactionInfo),
  );
  const renewal = await getVerifiedPayload(verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo));
  if (!transaction || !renewal) {
    throw new UpstreamError(SERVICE_NAME, "returned a status that failed verification");
  }
  const plan = findPlan(transaction.productId);
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const periodEndMs = isInGracePeriod
    ? renewal.gracePeriodExpiresDate
    : (transaction.revocationDate ?? transaction.expiresDate);
  if (!plan || periodEndMs === undefined) {
    throw new ApiError("invalid_receipt", "signedTransaction is not for a Pro plan");
  }
  const isActive = (status === Status.ACTIVE || isInGracePeriod) && periodEndMs > Date.now();
  return { plan, periodEnd: new Date(periodEndMs), isActive };
}

/** A signed transaction only identifies a subscription. Its status comes from Apple's server API. */
export class AppleStore {
  private readonly environments: { verifier: SignedDataVerifier; client: AppleApiClient }[];

  constructor(config: AppleConfig, timeoutMs: number) {
    // Online checks validate certificates at the current date instead of the signing date, which
    // would reject a paying subscriber's stored transaction once its certificate has expired.
    const enableOnlineChecks = false;
    this.environments = config.APPLE_ENVIRONMENTS.map((environment) => ({
      verifier: new SignedDataVerifier(
        config.APPLE_ROOT_CERTIFICATES,
        enableOnlineChecks,
        environment,
        config.APPLE_BUNDLE_ID,
        config.APPLE_APP_ID,
      ),
      client: new AppleApiClient(config, environment, timeoutMs),
    }));
  }

  async fetchSubscription(signedTransaction: string): Promise<StoreSubscription> {
    for (const { verifier, client } of this.environments) {
      const transaction = await getVerifiedPayload(
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      if (!transaction?.originalTransactionId) continue;
      const item = await fetchLastTransaction(client, transaction.originalTransactionId);
      return {
        storeIds: [`apple:${transaction.environment}:${transaction.originalTransactionId}`],
        status: await decodeStatus(verifier, item),
      };
    }
    throw new ApiError("invalid_receipt", "signedTransaction failed verification");
  }
}
