import { useQuery } from "@tanstack/react-query";

import { useServices } from "../services/services-context";
import { useSettingsStore } from "../settings/settings-store";
import { useEntitlementStore, useIsFeatureLocked } from "../subscription/entitlement-store";
import { linkSubscription } from "./entitlement-sync";
import { BackendUnreachableError } from "./send-request";
import { useIsOnline } from "./use-is-online";

/**
 * Links a Pro subscription on mount, and again after a purchase, a restore, a new anonymous ID or
 * a reconnection. A free artist's app sends nothing.
 */
export function useSubscriptionLink(): { readonly isBackendReachable: boolean } {
  const services = useServices();
  const isOnline = useIsOnline();
  const isLocked = useIsFeatureLocked("studioAssist");
  const anonId = useSettingsStore((settings) => settings.anonId);
  const plan = useEntitlementStore((entitlement) => entitlement.plan);
  const { failureReason } = useQuery({
    queryKey: ["subscription-link", anonId, plan],
    queryFn: () => linkSubscription(services),
    enabled: isOnline && !isLocked,
    retry: (_failureCount, error) => error instanceof BackendUnreachableError,
  });
  return { isBackendReachable: isOnline && !(failureReason instanceof BackendUnreachableError) };
}
