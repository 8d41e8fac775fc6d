import { create } from "zustand";

import { type Entitlement, INITIAL_ENTITLEMENT, isSubscriptionExpired } from "./entitlement";
import { isFeatureLocked, type ProFeature, TIER_LIMITS, type TierLimits } from "./tier-limits";

export const useEntitlementStore = create<Entitlement>(() => INITIAL_ENTITLEMENT);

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
