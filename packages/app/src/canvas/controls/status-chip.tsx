import type { LucideIcon } from "lucide-react-native";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { Text } from "../../components/ui/text";
import { PalmGuard } from "./palm-guard";

interface StatusChipProps {
  readonly label: string;
  /** The icon and accessibility label of what a press does. */
  readonly icon: LucideIcon;
  readonly actionLabel: string;
  readonly isActive?: boolean;
  readonly onPress: () => void;
}

export function StatusChip({ icon, label, actionLabel, isActive, onPress }: StatusChipProps) {
  return (
    <PalmGuard>
      <Pressable
        role="button"
        aria-label={actionLabel}
        onPress={onPress}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={styles.chip}>
          <Text variant="captionLabel">{label}</Text>
          <Icon icon={icon} tone={isActive ? "accent" : "muted"} size={14} />
        </View>
      </Pressable>
    </PalmGuard>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { justifyContent: "center", minHeight: theme.size.control },
  pressed: { opacity: theme.opacity.pressed },
  chip: {
    alignItems: "center",
    backgroundColor: theme.colors.floating,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.floating,
    flexDirection: "row",
    gap: theme.space.xs,
    minHeight: 28,
    paddingLeft: theme.space.md,
    paddingRight: theme.space.sm,
  },
}));
