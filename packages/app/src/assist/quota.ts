import { useEntitlementStore } from "../subscription/entitlement-store";
import { TIER_LIMITS } from "../subscription/tier-limits";

/** Returns the number of images left in the period, by the cached entitlement. */
export function useRemainingImageCount(): number {
  return useEntitlementStore(({ tier, assistUsed }) =>
    Math.max(0, TIER_LIMITS[tier].assistImagesPerPeriod - assistUsed),
  );
}
