import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../components/ui/icon";
import { setColor, useColorStore } from "./color-store";

/** Seven cells of at least 44 pt fit across a 360 pt screen. */
const CELL_WIDTH = "14.28%";

interface SwatchGridProps {
  readonly colors: readonly string[];
  /** When set, a tap removes the color instead of selecting it. */
  readonly onRemove?: (color: string) => void;
  /** A control in the cell after the last swatch. */
  readonly trailing?: ReactNode;
}

export function SwatchGrid({ colors, onRemove, trailing }: SwatchGridProps) {
  const { t } = useTranslation();
  const currentColor = useColorStore((state) => state.color);
  return (
    <View style={styles.grid}>
      {colors.map((color) => (
        <Pressable
          key={color}
          role="button"
          aria-label={
            onRemove
              ? t("color.palettes.removeColor", { color: color.toUpperCase() })
              : color.toUpperCase()
          }
          aria-selected={color === currentColor}
          onPress={() => (onRemove ?? setColor)(color)}
          style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
        >
          <View style={[styles.ring, color === currentColor && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            {onRemove && (
              <View style={styles.removeBadge}>
                <Icon icon={X} size={12} />
              </View>
            )}
          </View>
        </Pressable>
      ))}
      {trailing && <View style={styles.cell}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: theme.space.sm },
  cell: {
    alignItems: "center",
    height: theme.size.capsule,
    justifyContent: "center",
    width: CELL_WIDTH,
  },
  pressed: { opacity: theme.opacity.pressed },
  ring: {
    borderColor: "transparent",
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    height: theme.size.control,
    padding: 2,
    width: theme.size.control,
  },
  selectedRing: { borderColor: theme.colors.accentIcon },
  swatch: {
    borderColor: theme.colors.swatchBorder,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    flex: 1,
  },
  removeBadge: {
    backgroundColor: theme.colors.secondaryFill,
    borderRadius: theme.radius.pill,
    padding: 3,
    position: "absolute",
    right: -3,
    top: -3,
  },
}));
