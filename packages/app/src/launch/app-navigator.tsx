import { Stack } from "expo-router";

import { useCancellationQueue } from "../assist/use-cancellation-queue";
import { useSubscriptionLink } from "../backend/use-subscription-link";
import { useResumeArtwork } from "../canvas/use-resume-artwork";
import { useServices } from "../services/services-context";
import { launchTheme } from "../styles/launch-theme";
import { useEntitlementRefresh } from "../subscription/use-entitlement-refresh";
import { useBackgroundScheduler } from "./use-background-scheduler";

export function AppNavigator() {
  const { billing, storeAccount } = useServices();
  useEntitlementRefresh(billing, storeAccount);
  useBackgroundScheduler();
  useSubscriptionLink();
  useCancellationQueue();
  useResumeArtwork();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: launchTheme.colors.screen },
        // On iOS, a stroke from the left edge would otherwise navigate back.
        gestureEnabled: route.name !== "artwork/[id]",
        // A native modal would cover the app's dialogs and toasts.
        animation: route.name === "paywall" ? "slide_from_bottom" : "default",
      })}
    />
  );
}
