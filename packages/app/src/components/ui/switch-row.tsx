import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { useLockableLabel } from "./pro-badge";
import { Row } from "./row";

const THUMB_SIZE_PT = 22;
const THUMB_TRAVEL_PT = 18;
const THUMB_INSET_PT = 2;
const TOGGLE_DURATION_MS = 140;

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: LucideIcon;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
  /** Shows the Pro badge. `onChange` is still called, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

/** A row that toggles as a whole, so the touch target is the row and not only the switch. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  isLocked = false,
  ...rowProps
}: SwitchRowProps) {
  const accessibilityLabel = useLockableLabel(rowProps.label, isLocked);
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <Row {...rowProps} isLocked={isLocked} trailing={<SwitchIndicator isOn={value} />} />
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { readonly isOn: boolean }) {
  const thumbPositionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={thumbPositionStyle}>
        <View style={styles.thumb} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignItems: "flex-start",
    backgroundColor: theme.colors.sliderFill,
    borderRadius: theme.radius.pill,
    padding: THUMB_INSET_PT,
    width: THUMB_SIZE_PT + THUMB_TRAVEL_PT + 2 * THUMB_INSET_PT,
  },
  activeTrack: { backgroundColor: theme.colors.accentFill },
  thumb: {
    backgroundColor: theme.colors.onFill,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.thumb,
    height: THUMB_SIZE_PT,
    width: THUMB_SIZE_PT,
  },
  pressed: { backgroundColor: theme.colors.pressedFill },
  disabled: { opacity: theme.opacity.disabled },
}));
