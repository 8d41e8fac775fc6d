import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** The completed fraction, from 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    backgroundColor: theme.colors.secondaryFill,
    borderRadius: theme.radius.pill,
    overflow: "hidden",
  },
  fill: { backgroundColor: theme.colors.accentIcon, height: 6 },
}));
