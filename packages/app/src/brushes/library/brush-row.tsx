import { type BrushId, getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../components/ui/icon-button";
import { ProBadge, useLockableLabel } from "../../components/ui/pro-badge";
import { Text } from "../../components/ui/text";
import { isTuningEqual, useTunedBrush } from "../brush-override-store";
import { StrokeSample } from "./stroke-sample";

interface BrushRowProps {
  readonly brushId: BrushId;
  readonly isSelected: boolean;
  readonly isLocked: boolean;
  readonly onSelect: () => void;
  readonly onEdit: () => void;
}

export function BrushRow({ brushId, isSelected, isLocked, onSelect, onEdit }: BrushRowProps) {
  const { t } = useTranslation();
  const brush = useTunedBrush(brushId);
  const name = t(`brushes.names.${brushId}`);
  const accessibilityLabel = useLockableLabel(name, isLocked);
  const isEdited = !isTuningEqual(brush, getBrushPreset(brushId));
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Pressable
        role="radio"
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        onPress={onSelect}
        onLongPress={onEdit}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={styles.header}>
          <Text variant={isSelected ? "label" : "body"} tone={isSelected ? "accent" : "default"}>
            {name}
          </Text>
          {isLocked && <ProBadge />}
          {isEdited && (
            <Text variant="caption" tone={isSelected ? "accent" : "muted"}>
              {t("brushes.edited")}
            </Text>
          )}
        </View>
        <StrokeSample brush={brush} />
      </Pressable>
      {isSelected && (
        <View style={styles.editButton}>
          <IconButton
            icon={SlidersHorizontal}
            label={t("brushes.editLabel", { name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    borderRadius: theme.radius.card,
    justifyContent: "center",
    marginHorizontal: theme.space.sm,
    overflow: "hidden",
  },
  selectedRow: { backgroundColor: theme.colors.selectedFill },
  target: {
    paddingLeft: theme.space.sm,
    paddingRight: theme.size.capsule,
    paddingVertical: theme.space.xs,
  },
  pressed: { backgroundColor: theme.colors.pressedFill },
  header: { alignItems: "center", flexDirection: "row", gap: theme.space.sm },
  editButton: { position: "absolute", right: theme.space.xs },
}));
