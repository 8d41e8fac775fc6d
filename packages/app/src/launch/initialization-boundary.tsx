import { useQuery } from "@tanstack/react-query";
import { hideAsync } from "expo-splash-screen";
import type { PropsWithChildren } from "react";

import { useServices } from "../services/services-context";
import { initializeApp } from "./initialize-app";
import { RecoveryScreen } from "./recovery-screen";

/** Keeps the splash screen up until the stored state is loaded, then renders `children`. */
export function InitializationBoundary({ children }: PropsWithChildren) {
  const services = useServices();
  const initialization = useQuery({
    queryKey: ["initialization"],
    queryFn: async () => {
      await initializeApp(services).finally(hideAsync);
      return true;
    },
    staleTime: "static",
  });

  if (initialization.isPending) return null;
  if (initialization.isError) return <RecoveryScreen retry={initialization.refetch} />;
  return children;
}
