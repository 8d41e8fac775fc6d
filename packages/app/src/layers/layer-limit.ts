import { MAX_LAYER_COUNT, type Revision } from "@filbert/engine/artwork/revision";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";
import { getTierLimits } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { isFeatureLocked, type TierLimits } from "../subscription/tier-limits";

/** Whether the tier refuses another layer that Pro would allow. */
export function requiresUpgrade(limits: TierLimits, layerCount: number): boolean {
  const isAtTierLimit = layerCount >= limits.maxLayerCount && layerCount < MAX_LAYER_COUNT;
  return isAtTierLimit && isFeatureLocked(limits, "layers");
}

/** Returns whether one more layer is allowed. If not, opens the Paywall or says why. */
export function checkLayerLimit(revision: Revision): boolean {
  const limits = getTierLimits();
  if (revision.layers.length < limits.maxLayerCount) return true;
  if (requiresUpgrade(limits, revision.layers.length)) openPaywall("layers");
  else showToast({ message: t("layers.limitReached", { limit: MAX_LAYER_COUNT }) });
  return false;
}
