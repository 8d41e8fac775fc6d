import { ApiError } from "@filbert/protocol/errors";
import type { Logger } from "pino";

import type { Config } from "../config";
import { UpstreamError } from "../upstream";
import { AppleStore } from "./apple-store";
import { GoogleStore } from "./google-store";
import type { ReceiptVerifier } from "./store-subscription";

const STORE_TIMEOUT_MS = 8000;

export function createReceiptVerifier(config: Config, logger: Logger): ReceiptVerifier {
  const apple = config.apple && new AppleStore(config.apple, STORE_TIMEOUT_MS);
  const google = config.google && new GoogleStore(config.google, STORE_TIMEOUT_MS);

  return async (receipt) => {
    try {
      const subscription =
        receipt.store === "apple"
          ? await apple?.fetchSubscription(receipt.signedTransaction)
          : await google?.fetchSubscription(receipt.purchaseToken);
      if (!subscription) throw new UpstreamError(receipt.store, "credentials are not configured");
      return subscription;
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      logger.error({ error }, "receipt verification failed");
      throw new ApiError("store_unavailable", `the ${receipt.store} store cannot be reached`);
    }
  };
}
