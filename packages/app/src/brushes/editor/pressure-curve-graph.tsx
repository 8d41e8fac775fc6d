import { evaluatePressureCurve, type PressureCurve } from "@filbert/engine/brush/pressure-curve";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import { formatPercent } from "../../components/ui/slider-scale";
import { launchTheme } from "../../styles/launch-theme";

/** Plots stroke width, upward, against stylus pressure. */
export function PressureCurveGraph({ curve }: { readonly curve: PressureCurve }) {
  const { t } = useTranslation();
  const [start, ...otherPoints] = curve.map(
    (width, index) => `${(100 * index) / 3},${100 * (1 - width)}`,
  );
  const curvePath = `M${start} C${otherPoints.join(" ")}`;
  const label = t("brushes.editor.pressureCurve", {
    lightWidth: formatPercent(evaluatePressureCurve(curve, 0)),
    mediumWidth: formatPercent(evaluatePressureCurve(curve, 0.5)),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="-14 -14 128 128">
        <Path d={`${curvePath} V100 H0 Z`} fill={launchTheme.colors.selectedFill} />
        <Path
          d="M0,0 V100 H100"
          fill="none"
          stroke={launchTheme.colors.sliderFill}
          strokeWidth={2}
        />
        <Path
          d={curvePath}
          fill="none"
          stroke={launchTheme.colors.accentIcon}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.card,
    height: 58,
    width: 58,
  },
}));
