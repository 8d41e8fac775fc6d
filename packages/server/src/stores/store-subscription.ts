import type { Plan, Receipt } from "@filbert/protocol/entitlement";

export interface SubscriptionStatus {
  readonly plan: Plan;
  /** Includes a billing grace period. */
  readonly periodEnd: Date;
  readonly isActive: boolean;
}

export interface StoreSubscription {
  /** The store's ids for this subscription, each prefixed with the store's name. */
  readonly storeIds: readonly string[];
  readonly status: SubscriptionStatus;
}

/** Rejects with an `ApiError` whose code is `invalid_receipt` or `store_unavailable`. */
export type ReceiptVerifier = (receipt: Receipt) => Promise<StoreSubscription>;
