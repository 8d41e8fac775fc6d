import { useQuery } from "@tanstack/react-query";
import { hideAsync } from "expo-splash-screen";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../components/ui/screen";
import { ErrorState } from "../components/ui/status-view";
import { useServices } from "../services/services-context";
import { initializeApp } from "./initialize-app";

/** Keeps the splash screen up until the stored state is loaded, then renders `children`. */
export function InitializationBoundary({ children }: PropsWithChildren) {
  const { t } = useTranslation();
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
  if (initialization.isError) {
    return (
      <Screen title={t("launch.appName")} navigation="none" isScrollable={false}>
        <ErrorState
          title={t("launch.failedTitle")}
          message={t("launch.failedMessage")}
          onRetry={() => void initialization.refetch()}
        />
      </Screen>
    );
  }
  return children;
}
