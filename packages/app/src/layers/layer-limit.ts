import { MAX_LAYER_COUNT, type Revision } from "@filbert/engine/artwork/revision";
import { t } from "i18next";

import { showToast } from "../components/ui/toast";
import { getTierLimits } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { isFeatureLocked } from "../subscription/tier-limits";

/** Returns whether one more layer is allowed. If not, opens the Paywall or says why. */
export function checkLayerLimit(revision: Revision): boolean {
  const limits = getTierLimits();
  if (revision.layers.length < limits.maxLayerCount) return true;
  const canUpgrade = isFeatureLocked(limits, "layers") && revision.layers.length < MAX_LAYER_COUNT;
  if (canUpgrade) openPaywall("layers");
  else showToast({ message: t("layers.limitReached", { limit: MAX_LAYER_COUNT }) });
  return false;
}
