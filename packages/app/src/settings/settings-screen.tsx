import { useTranslation } from "react-i18next";

import { Screen } from "../components/ui/screen";
import { CanvasSection } from "./canvas-section";
import { StylusSection } from "./stylus-section";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <CanvasSection />
      <StylusSection />
    </Screen>
  );
}
