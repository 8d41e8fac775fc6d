import { useSyncExternalStore } from "react";

import { useServices } from "../services/services-context";

export function useIsOnline(): boolean {
  const { network } = useServices().backend;
  return useSyncExternalStore(network.addChangeListener, network.isOnline);
}
