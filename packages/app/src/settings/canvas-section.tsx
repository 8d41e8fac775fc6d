import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useCanvasPreferences } from "../canvas/canvas-preferences";
import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { SegmentedControl } from "../components/ui/segmented-control";
import { SwitchRow } from "../components/ui/switch-row";
import { updateSettings, useSettingsStore } from "./settings-store";

export function CanvasSection() {
  const { t } = useTranslation();
  const selectedEdge = useSettingsStore((settings) => settings.sliderEdge);
  const hasGestureHint = useCanvasPreferences((state) => state.isGestureHintEnabled);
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
        <SwitchRow
          label={t("settings.gestureHint.label")}
          description={t("settings.gestureHint.description")}
          value={hasGestureHint}
          onChange={(isGestureHintEnabled) =>
            useCanvasPreferences.setState({ isGestureHintEnabled })
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ edgeControl: { minWidth: 144 } });
