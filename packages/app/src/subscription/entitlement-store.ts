import { type EntitlementResponse, entitlementResponseSchema } from "@filbert/protocol/entitlement";

import { createPersistedStore } from "../state/persisted-store";
import { applyBackendEntitlement, INITIAL_ENTITLEMENT, isSubscriptionExpired } from "./entitlement";
import { isFeatureLocked, type ProFeature, TIER_LIMITS, type TierLimits } from "./tier-limits";

export const useEntitlementStore = createPersistedStore({
  key: "entitlement",
  schema: entitlementResponseSchema,
  initialState: INITIAL_ENTITLEMENT,
});

/** Caches the `periodEnd` and the Studio Assist quota that the backend returned. */
export function recordBackendEntitlement(response: EntitlementResponse): void {
  useEntitlementStore.setState((cached) => applyBackendEntitlement(cached, response));
}

/** Returns the current limits outside React, such as where an export file is made. */
export function getTierLimits(): TierLimits {
  return TIER_LIMITS[useEntitlementStore.getState().tier];
}

export function useTierLimits(): TierLimits {
  return useEntitlementStore((entitlement) => TIER_LIMITS[entitlement.tier]);
}

export function useIsFeatureLocked(feature: ProFeature): boolean {
  return isFeatureLocked(useTierLimits(), feature);
}

export function useIsSubscriptionExpired(): boolean {
  return useEntitlementStore(isSubscriptionExpired);
}
