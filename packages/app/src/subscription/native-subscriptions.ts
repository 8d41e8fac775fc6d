import { findPlan } from "@filbert/protocol/entitlement";

import type { NativeSubscription } from "../../modules/store-billing/store-billing-module";
import type { RenewalStatus } from "./billing";
import {
  hasOfflineGracePeriodEnded,
  type StoreEntitlement,
  UNSUBSCRIBED_ENTITLEMENT,
} from "./entitlement";

export function isSubscriptionEntitled(subscription: NativeSubscription): boolean {
  const { state, isAutoRenewing, expirationTimeMs } = subscription;
  // Offline, StoreKit answers from its cache, where a renewal that it has not seen looks expired.
  const isRenewalUnconfirmed = state === "expired" && isAutoRenewing;
  if (isRenewalUnconfirmed) return !hasOfflineGracePeriodEnded(expirationTimeMs ?? 0, Date.now());
  return state === "active" || state === "gracePeriod";
}

function getPeriodEndMs(subscription: NativeSubscription): number | null {
  const { revocationTimeMs, gracePeriodEndTimeMs, expirationTimeMs } = subscription;
  return revocationTimeMs ?? gracePeriodEndTimeMs ?? expirationTimeMs ?? null;
}

/** Returns a subscription that grants Pro, or else one that was paid for once. */
export function findCurrentSubscription(
  subscriptions: readonly NativeSubscription[],
): NativeSubscription | undefined {
  return (
    subscriptions.find(isSubscriptionEntitled) ??
    subscriptions.find(({ state }) => state !== "pending")
  );
}

export function createStoreEntitlement(
  subscription: NativeSubscription | undefined,
): StoreEntitlement {
  const plan = findPlan(subscription?.productId);
  if (subscription === undefined || plan === undefined) return UNSUBSCRIBED_ENTITLEMENT;
  const tier = isSubscriptionEntitled(subscription) ? "pro" : "free";
  const periodEndMs = getPeriodEndMs(subscription);
  const periodEnd = periodEndMs === null ? null : new Date(periodEndMs).toISOString();
  return { tier, plan, periodEnd };
}

export function getRenewalStatus(subscription: NativeSubscription | undefined): RenewalStatus {
  if (!subscription?.isAutoRenewing) return "canceled";
  const { state } = subscription;
  return state === "gracePeriod" || state === "billingRetry" ? "paymentFailed" : "renewing";
}
