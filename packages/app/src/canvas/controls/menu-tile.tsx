import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { ProBadge, useLockableLabel } from "../../components/ui/pro-badge";
import { Section } from "../../components/ui/section";
import { Text } from "../../components/ui/text";

export function MenuSection({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  return (
    <Section title={title}>
      <View style={styles.row}>{children}</View>
    </Section>
  );
}

interface MenuTileProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  /** Shows the Pro badge. The tile stays pressable, so that it can open the Paywall. */
  readonly isLocked?: boolean;
}

export function MenuTile({ icon, label, onPress, isSelected, isLocked = false }: MenuTileProps) {
  const accessibilityLabel = useLockableLabel(label, isLocked);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon icon={icon} tone={isSelected ? "accent" : "default"} />
      <Text variant="captionLabel" isCentered>
        {label}
      </Text>
      {isLocked && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: theme.space.sm },
  tile: {
    alignItems: "center",
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.card,
    flex: 1,
    gap: 6,
    justifyContent: "center",
    minHeight: 72,
    padding: theme.space.xs,
  },
  selected: { backgroundColor: theme.colors.selectedFill },
  pressed: { backgroundColor: theme.colors.secondaryFill },
  badge: { position: "absolute", right: theme.space.xs, top: theme.space.xs },
}));
