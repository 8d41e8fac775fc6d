import { useTranslation } from "react-i18next";

import { Screen } from "../components/ui/screen";
import { ErrorState } from "../components/ui/status-view";

/** Shown when the app cannot start or a screen throws. `retry` is expo-router's prop name. */
export function RecoveryScreen({ retry }: { readonly retry: () => Promise<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("launch.appName")} navigation="none" isScrollable={false}>
      <ErrorState
        title={t("launch.failedTitle")}
        message={t("launch.failedMessage")}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
