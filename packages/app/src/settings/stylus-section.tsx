import { PRESSURE_SENSITIVITY_RANGE } from "@filbert/engine/brush/pressure-curve";
import { useTranslation } from "react-i18next";

import { Card } from "../components/ui/card";
import { RowContainer } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { Slider } from "../components/ui/slider";
import { formatPercent } from "../components/ui/slider-scale";
import { SwitchRow } from "../components/ui/switch-row";
import { type Settings, updateSettings, useSettingsStore } from "./settings-store";

function getPalmRejectionStatus({ palmRejection, stylusSeen }: Settings) {
  if (!palmRejection) return "off";
  return stylusSeen ? "active" : "waiting";
}

export function StylusSection() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Section title={t("settings.stylus")}>
      <Card>
        <SwitchRow
          label={t("settings.palmRejection.label")}
          description={t(`settings.palmRejection.${getPalmRejectionStatus(settings)}`)}
          value={settings.palmRejection}
          onChange={(palmRejection) => updateSettings({ palmRejection })}
        />
        <SwitchRow
          label={t("settings.stylusOnly.label")}
          description={t("settings.stylusOnly.description")}
          value={settings.stylusOnly}
          onChange={(stylusOnly) => updateSettings({ stylusOnly })}
        />
        <RowContainer>
          <Slider
            {...PRESSURE_SENSITIVITY_RANGE}
            label={t("settings.pressureSensitivity.label")}
            description={t("settings.pressureSensitivity.description")}
            value={settings.pressureSensitivity}
            formatValue={formatPercent}
            onCommit={(pressureSensitivity) => updateSettings({ pressureSensitivity })}
          />
        </RowContainer>
      </Card>
    </Section>
  );
}
