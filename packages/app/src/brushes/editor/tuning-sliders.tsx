import { type BrushTuning, TUNING_RANGES } from "@filbert/engine/brush/brush-tuning";
import { createPressureCurve, getPressureResponse } from "@filbert/engine/brush/pressure-curve";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Slider } from "../../components/ui/slider";
import { formatPercent } from "../../components/ui/slider-scale";
import { PressureCurveGraph } from "./pressure-curve-graph";

// The useful values of spacing and flow are small, so the low end gets more of their tracks.
const PERCENT_PARAMETERS = [
  { parameter: "spacing", exponent: 2 },
  { parameter: "flow", exponent: 2 },
  { parameter: "taper", exponent: 1 },
  { parameter: "jitter", exponent: 1 },
  { parameter: "scatter", exponent: 1 },
] as const;

interface TuningSlidersProps {
  readonly tuning: BrushTuning;
  readonly onChange: (changes: Partial<BrushTuning>) => void;
}

export function TuningSliders({ tuning, onChange }: TuningSlidersProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.sliders}>
      {PERCENT_PARAMETERS.map(({ parameter, exponent }) => (
        <Slider
          key={parameter}
          {...TUNING_RANGES[parameter]}
          exponent={exponent}
          label={t(`brushes.editor.parameters.${parameter}`)}
          value={tuning[parameter]}
          formatValue={formatPercent}
          onChange={(value) => onChange({ [parameter]: value })}
        />
      ))}
      <View style={styles.pressureRow}>
        <View style={styles.pressureSlider}>
          <Slider
            {...TUNING_RANGES.pressureResponse}
            label={t("brushes.editor.parameters.pressureResponse")}
            value={getPressureResponse(tuning.pressureCurve)}
            formatValue={formatPercent}
            onChange={(response) => onChange({ pressureCurve: createPressureCurve(response) })}
          />
        </View>
        <PressureCurveGraph curve={tuning.pressureCurve} />
      </View>
      <Slider
        {...TUNING_RANGES.stabilization}
        label={t("brushes.editor.parameters.stabilization")}
        value={tuning.stabilization}
        onChange={(stabilization) => onChange({ stabilization })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sliders: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.xs },
  pressureRow: { flexDirection: "row", gap: theme.space.md },
  pressureSlider: { flex: 1 },
}));
