import type { LucideIcon } from "lucide-react-native";
import Lock from "lucide-react-native/icons/lock";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "./icon";
import { useLockableLabel } from "./pro-badge";

interface IconButtonProps {
  readonly icon: LucideIcon;
  /** The accessibility label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  /** Shows the Pro badge. The button stays pressable, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isSelected,
  isDisabled,
  isLocked = false,
}: IconButtonProps) {
  const accessibilityLabel = useLockableLabel(label, isLocked);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} tone={isSelected ? "accent" : "default"} />
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon icon={Lock} tone="onFill" size={10} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    borderRadius: theme.radius.pill,
    height: theme.size.control,
    justifyContent: "center",
    width: theme.size.control,
  },
  selected: { backgroundColor: theme.colors.selectedFill },
  pressed: { backgroundColor: theme.colors.pressedFill },
  disabled: { opacity: theme.opacity.disabled },
  lockBadge: {
    backgroundColor: theme.colors.accentFill,
    borderRadius: theme.radius.pill,
    padding: 3,
    position: "absolute",
    right: 2,
    top: 2,
  },
}));
