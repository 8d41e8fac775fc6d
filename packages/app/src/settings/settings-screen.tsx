import { useTranslation } from "react-i18next";

import { Screen } from "../components/ui/screen";
import { PrivacySection } from "../privacy/privacy-section";
import { SubscriptionSection } from "../subscription/subscription-section";
import { AboutSection } from "./about-section";
import { CanvasSection } from "./canvas-section";
import { StylusSection } from "./stylus-section";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <CanvasSection />
      <StylusSection />
      <SubscriptionSection />
      <PrivacySection />
      <AboutSection />
    </Screen>
  );
}
