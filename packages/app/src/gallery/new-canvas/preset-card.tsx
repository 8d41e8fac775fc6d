import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/ui/icon";
import { ProBadge, useLockableLabel } from "../../components/ui/pro-badge";
import { Text } from "../../components/ui/text";

const MAX_OUTLINE_HEIGHT_PT = 64;

export const CANVAS_PRESETS = [
  { name: "portrait", width: 1080, height: 1920, outlineHeightPt: 48 },
  { name: "square", width: 2048, height: 2048, outlineHeightPt: 48 },
  { name: "large", width: 4096, height: 4096, outlineHeightPt: MAX_OUTLINE_HEIGHT_PT },
] as const;

interface PresetCardProps {
  readonly preset: (typeof CANVAS_PRESETS)[number];
  readonly isSelected: boolean;
  readonly isLocked: boolean;
  readonly onPress: () => void;
}

export function PresetCard({ preset, isSelected, isLocked, onPress }: PresetCardProps) {
  const { t } = useTranslation();
  const { width, height, outlineHeightPt } = preset;
  const name = t(`gallery.newCanvas.presets.${preset.name}`);
  const size = t("gallery.size", { width, height });
  const label = useLockableLabel(t("gallery.newCanvas.presetLabel", { name, size }), isLocked);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selectedCard,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.outlineFrame}>
        <View
          style={[
            styles.outline,
            isSelected && styles.selectedOutline,
            { aspectRatio: width / height, height: outlineHeightPt },
          ]}
        >
          {isLocked && <Icon icon={Lock} tone="muted" />}
          {isLocked && <ProBadge />}
        </View>
      </View>
      <Text variant="label" isCentered>
        {name}
      </Text>
      <Text variant="caption" tone={isSelected ? "default" : "muted"} isCentered>
        {size}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    alignItems: "center",
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    flex: 1,
    paddingVertical: theme.space.md,
  },
  selectedCard: {
    backgroundColor: theme.colors.selectedFill,
    borderColor: theme.colors.accentIcon,
  },
  pressed: { opacity: theme.opacity.pressed },
  outlineFrame: {
    height: MAX_OUTLINE_HEIGHT_PT,
    justifyContent: "flex-end",
    marginBottom: theme.space.sm,
  },
  outline: {
    alignItems: "center",
    backgroundColor: theme.colors.screen,
    borderColor: theme.colors.sliderFill,
    borderRadius: 3,
    borderWidth: 1.5,
    gap: 2,
    justifyContent: "center",
  },
  selectedOutline: { borderColor: theme.colors.accentIcon },
}));
