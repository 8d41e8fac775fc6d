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
  readonly onPress: () => void;
}

/** An icon over a caption, for an action whose icon alone is ambiguous. */
export function ActionButton({
  icon,
  caption,
  label = caption,
  isPrimary,
  onPress,
}: ActionButtonProps) {
  const tone = isPrimary ? "accent" : "default";
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant={isPrimary ? "captionLabel" : "caption"} tone={tone} numberOfLines={1}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: "center",
    borderRadius: theme.size.control / 2,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minHeight: theme.size.row,
    minWidth: theme.size.control,
    padding: theme.space.xs,
  },
  pressed: { backgroundColor: theme.colors.pressedFill },
}));
