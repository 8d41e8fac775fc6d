import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { SegmentedControl } from "../components/ui/segmented-control";
import { updateSettings, useSettingsStore } from "./settings-store";

export function CanvasSection() {
  const { t } = useTranslation();
  const selectedEdge = useSettingsStore((settings) => settings.sliderEdge);
  return (
    <Section title={t("settings.canvas")}>
      <Card>
        <Row
          label={t("settings.sliderEdge.label")}
          description={t("settings.sliderEdge.description")}
          trailing={
            <View style={styles.edgeControl}>
              <SegmentedControl
                label={t("settings.sliderEdge.label")}
                options={[
                  { value: "left", label: t("settings.sliderEdge.left") },
                  { value: "right", label: t("settings.sliderEdge.right") },
                ]}
                value={selectedEdge}
                onChange={(sliderEdge) => updateSettings({ sliderEdge })}
              />
            </View>
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ edgeControl: { minWidth: 144 } });
