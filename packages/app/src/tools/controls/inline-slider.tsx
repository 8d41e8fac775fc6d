import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SliderTrack } from "../../components/ui/slider";
import { Text } from "../../components/ui/text";

const LABEL_WIDTH_PT = 68;
const VALUE_WIDTH_PT = 40;

interface InlineSliderProps {
  readonly label: string;
  readonly unit: "percent" | "pixels" | "degrees";
  readonly minimum?: number;
  readonly maximum: number;
  readonly exponent?: number;
  readonly value: number;
  readonly onChange: (value: number) => void;
  /** Called once when a drag or tap ends. */
  readonly onCommit?: (value: number) => void;
}

/** An integer slider on one line with its label and value, so that it hides little of the artwork. */
export function InlineSlider({ unit, minimum = 0, ...trackProps }: InlineSliderProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  function formatValue(value: number): string {
    return t(`tools.${unit}`, { value });
  }
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption" style={{ minWidth: LABEL_WIDTH_PT * fontScale }}>
        {trackProps.label}
      </Text>
      <SliderTrack
        {...trackProps}
        minimum={minimum}
        step={1}
        formatValue={formatValue}
        tooltipSide="none"
      />
      <View aria-hidden style={{ minWidth: VALUE_WIDTH_PT * fontScale }}>
        <Text variant="caption" tone="muted" style={styles.value}>
          {formatValue(trackProps.value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { alignItems: "center", flexDirection: "row", flexGrow: 1, gap: theme.space.xs },
  value: { fontVariant: ["tabular-nums"], textAlign: "center" },
}));
