import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { Billing, StoreAccount } from "./billing";
import { refreshEntitlement } from "./billing-actions";

export const RENEWAL_STATUS_QUERY_KEY = ["subscription", "renewalStatus"];

/** Refreshes the entitlement on mount, on returning to the foreground and on each store event. */
export function useEntitlementRefresh(billing: Billing, storeAccount: StoreAccount): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    function refreshSubscription(): void {
      void refreshEntitlement(billing);
      void queryClient.invalidateQueries({ queryKey: RENEWAL_STATUS_QUERY_KEY });
    }

    refreshSubscription();
    const removeChangeListener = storeAccount.addChangeListener(refreshSubscription);
    const appStateListener = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshSubscription();
    });
    return () => {
      removeChangeListener();
      appStateListener.remove();
    };
  }, [billing, storeAccount, queryClient]);
}
