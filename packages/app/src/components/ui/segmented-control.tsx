import Lock from "lucide-react-native/icons/lock";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "./icon";
import { useLockableLabel } from "./pro-badge";
import { Text } from "./text";

interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** Shows a lock. `onChange` is still called, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isLocked={option.isLocked ?? false}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface SegmentProps {
  readonly label: string;
  readonly isLocked: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function Segment({ label, isLocked, isSelected, onPress }: SegmentProps) {
  const accessibilityLabel = useLockableLabel(label, isLocked);
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.segment, pressed && styles.pressed, isSelected && styles.selected]}>
          <Text variant={isSelected ? "label" : "body"} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {isLocked && <Icon icon={Lock} tone="accent" size={14} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.pill,
    flexDirection: "row",
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.size.control,
    minWidth: theme.size.control,
    padding: 3,
  },
  segment: {
    alignItems: "center",
    borderRadius: theme.radius.pill,
    flexDirection: "row",
    flexGrow: 1,
    gap: theme.space.xs,
    justifyContent: "center",
    paddingHorizontal: theme.space.xs,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: theme.colors.pressedFill },
  selected: { backgroundColor: theme.colors.raisedFill, boxShadow: theme.shadow.thumb },
}));
