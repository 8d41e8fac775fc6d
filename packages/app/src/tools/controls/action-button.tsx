import type { LucideIcon } from "lucide-react-native";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { Text } from "../../components/ui/text";

interface ActionButtonProps {
  readonly icon: LucideIcon;
  readonly caption: string;
  /** The accessibility label, for a caption that is abbreviated. */
  readonly label?: string;
  readonly isPrimary?: boolean;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** An icon over a caption, for an action whose icon alone is ambiguous. */
export function ActionButton({
  icon,
  caption,
  label = caption,
  isPrimary,
  isSelected,
  isDisabled,
  onPress,
}: ActionButtonProps) {
  const tone = isPrimary || isSelected ? "accent" : "default";
  return (
    <Pressable
      role="button"
      aria-label={label}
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
      <Icon icon={icon} tone={tone} />
      <Text
        variant={isPrimary ? "captionLabel" : "caption"}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    borderRadius: theme.radius.sheet,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: theme.size.capsule,
    minWidth: theme.size.control,
    paddingHorizontal: 2,
    paddingVertical: theme.space.xs,
  },
  selected: { backgroundColor: theme.colors.selectedFill },
  disabled: { opacity: theme.opacity.disabled },
  pressed: { backgroundColor: theme.colors.pressedFill },
}));
