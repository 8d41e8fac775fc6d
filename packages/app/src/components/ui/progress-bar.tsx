import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { type StoreApi, useStore } from "zustand";

/** The accessibility value is a prop, so each change of it costs a React commit. */
const ACCESSIBILITY_STEP_PERCENT = 25;

/** Holds a task's completed fraction, from 0 to 1, or null while there is no progress to show. */
export type ProgressStore = StoreApi<number | null>;

export function useHasProgress(progressStore: ProgressStore): boolean {
  return useStore(progressStore, (fraction) => fraction !== null);
}

function getAccessibilityPercent(fraction: number | null): number {
  const percent = Math.floor((fraction ?? 0) * 100);
  return percent - (percent % ACCESSIBILITY_STEP_PERCENT);
}

interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  readonly progressStore: ProgressStore;
}

export function ProgressBar({ label, progressStore }: ProgressBarProps) {
  const accessibilityPercent = useStore(progressStore, getAccessibilityPercent);
  const fillFraction = useSharedValue(progressStore.getState() ?? 0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fillFraction.get() * 100}%` }));

  useEffect(() => {
    function updateFill() {
      const fraction = progressStore.getState();
      if (fraction !== null) fillFraction.set(fraction);
    }
    updateFill();
    return progressStore.subscribe(updateFill);
  }, [fillFraction, progressStore]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={accessibilityPercent}
      style={styles.track}
    >
      <Animated.View style={widthStyle}>
        <View style={styles.fill} />
      </Animated.View>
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
