import { router } from "expo-router";

import type { ProFeature } from "./tier-limits";

/** Pushes the Paywall with `feature` listed first. It returns to the current screen. */
export function openPaywall(feature?: ProFeature): void {
  router.navigate({ pathname: "/paywall", params: { feature } });
}
