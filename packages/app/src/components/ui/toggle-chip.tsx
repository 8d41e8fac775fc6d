import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ProBadge, useLockableLabel } from "./pro-badge";
import { Text } from "./text";

interface ToggleChipProps {
  readonly role: "switch" | "radio";
  readonly label: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  /** Shows the Pro badge. The chip stays pressable, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

export function ToggleChip(props: ToggleChipProps) {
  const { role, label, isChecked, onPress, isDisabled, isLocked = false } = props;
  return (
    <Pressable
      role={role}
      aria-label={useLockableLabel(label, isLocked)}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isChecked && styles.checked,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Text variant="label" isCentered style={styles.label}>
        {label}
      </Text>
      {isLocked && <ProBadge />}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    alignItems: "center",
    borderColor: theme.colors.secondaryFill,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: theme.space.xs,
    justifyContent: "center",
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
  },
  label: { flexShrink: 1 },
  checked: { backgroundColor: theme.colors.selectedFill, borderColor: theme.colors.accentIcon },
  pressed: { backgroundColor: theme.colors.pressedFill },
  disabled: { opacity: theme.opacity.disabled },
}));
