import type { EntitlementResponse } from "@filbert/protocol/entitlement";

/** The store decides `tier` and `plan`, and the backend decides the Studio Assist fields. */
export type Entitlement = EntitlementResponse;

/**
 * On the free tier, `plan` is the plan that expired, or "none" if there never was one.
 * `periodEnd` is null when it is unknown: Google Play's client reports no date.
 */
export type StoreEntitlement = Pick<Entitlement, "tier" | "plan" | "periodEnd">;

export const UNSUBSCRIBED_ENTITLEMENT: StoreEntitlement = {
  tier: "free",
  plan: "none",
  periodEnd: null,
};

export const INITIAL_ENTITLEMENT: Entitlement = {
  ...UNSUBSCRIBED_ENTITLEMENT,
  assistUsed: 0,
  assistPeriodStart: null,
  assistResetsAt: null,
};

/** How long Pro outlasts its period while the store cannot confirm the renewal: 30 days. */
const OFFLINE_GRACE_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export function isSubscriptionExpired({ tier, plan }: StoreEntitlement): boolean {
  return tier === "free" && plan !== "none";
}

export function hasOfflineGracePeriodEnded(periodEndMs: number, nowMs: number): boolean {
  return nowMs > periodEndMs + OFFLINE_GRACE_PERIOD_MS;
}

/** Merges the store's response into the cache, keeping what the store does not report. */
export function applyStoreEntitlement(
  cached: Entitlement,
  reported: StoreEntitlement,
  nowMs: number,
): Entitlement {
  // Google Play omits an expired subscription, so only the cache knows that there was one.
  const plan = reported.plan === "none" ? cached.plan : reported.plan;
  const periodEnd = reported.periodEnd ?? inferPeriodEnd(cached, reported.tier, nowMs);
  return { ...cached, tier: reported.tier, plan, periodEnd };
}

/** Returns the cached `periodEnd` if it is consistent with `tier`, and otherwise null. */
function inferPeriodEnd(
  cached: Entitlement,
  tier: Entitlement["tier"],
  nowMs: number,
): string | null {
  if (cached.periodEnd === null) return null;
  const expectedTier = Date.parse(cached.periodEnd) > nowMs ? "pro" : "free";
  return tier === expectedTier ? cached.periodEnd : null;
}

/** Returns the entitlement to use when the store cannot be reached. */
export function getOfflineEntitlement(cached: Entitlement, nowMs: number): Entitlement {
  if (cached.periodEnd === null) return cached;
  if (!hasOfflineGracePeriodEnded(Date.parse(cached.periodEnd), nowMs)) return cached;
  return { ...cached, tier: "free" };
}

/** Merges the backend's quota into the cache, and its `periodEnd` if it agrees with the store. */
export function applyBackendEntitlement(
  cached: Entitlement,
  response: EntitlementResponse,
): Entitlement {
  const { tier, plan } = cached;
  const isSameSubscription = response.tier === tier && response.plan === plan;
  const periodEnd = isSameSubscription ? response.periodEnd : cached.periodEnd;
  return { ...response, tier, plan, periodEnd };
}
