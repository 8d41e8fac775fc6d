import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { ProBadge, useLockableLabel } from "../../components/ui/pro-badge";
import { Section } from "../../components/ui/section";
import { Text } from "../../components/ui/text";

/** Above this, a word no longer fits a quarter of a 360 pt screen, so a row has two tiles. */
const MAX_NARROW_TILE_FONT_SCALE = 1.1;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        fontScale > MAX_NARROW_TILE_FONT_SCALE && styles.wideTile,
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
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  tile: {
    alignItems: "center",
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.card,
    flexBasis: 0,
    flexGrow: 1,
    gap: 6,
    paddingBottom: 10,
    paddingHorizontal: theme.space.xs,
    paddingTop: 14,
  },
  wideTile: { flexBasis: "40%" },
  selected: { backgroundColor: theme.colors.selectedFill },
  pressed: { backgroundColor: theme.colors.secondaryFill },
  badge: { position: "absolute", right: -theme.space.xs, top: -6 },
}));
