import { useQuery } from "@tanstack/react-query";

import { useIsOnline } from "../backend/use-is-online";
import { useServices } from "../services/services-context";
import { useAssistStore } from "./assist-store";
import { sendCancellations } from "./cancel-job";

/** Sends queued cancellations whenever there is a connection, until the backend confirms them. */
export function useCancellationQueue(): void {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const canceledKeys = useAssistStore((state) => state.canceledKeys);
  useQuery({
    queryKey: ["assist-cancellations", canceledKeys],
    queryFn: () => sendCancellations(backend).then(() => null),
    enabled: isOnline && canceledKeys.length > 0,
    retry: true,
    gcTime: 0,
  });
}
