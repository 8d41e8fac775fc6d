import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { Icon } from "../components/ui/icon";
import { ProBadge, useLockableLabel } from "../components/ui/pro-badge";
import { SliderTrack } from "../components/ui/slider";
import { formatPercent } from "../components/ui/slider-scale";
import { Text } from "../components/ui/text";
import { ToggleChip } from "../components/ui/toggle-chip";
import { useAreBlendModesLocked } from "./blend-mode-picker";
import { commitLayerChanges } from "./layer-actions";

interface LayerControlsProps {
  readonly editor: ArtworkEditor;
  readonly onOpenBlendModes: () => void;
}

/** The active layer's opacity, blend mode, alpha lock and clipping. */
export function LayerControls({ editor, onOpenBlendModes }: LayerControlsProps) {
  const { t } = useTranslation();
  const layer = useStore(editor.store, getActiveLayer);
  const isBottomLayer = useStore(editor.store, ({ revision }) => revision.layers[0] === layer);
  const isLocked = useAreBlendModesLocked(layer.blendMode);
  const modeName = t(`layers.blendModes.${layer.blendMode}`);
  const modeLabel = useLockableLabel(t("layers.blendModeValue", { mode: modeName }), isLocked);
  return (
    <View style={styles.controls}>
      <OpacitySlider editor={editor} />
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={modeLabel}
          onPress={() => onOpenBlendModes()}
          style={({ pressed }) => [styles.modeButton, pressed && styles.pressed]}
        >
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.modeName}>
            {modeName}
          </Text>
          {isLocked ? <ProBadge /> : <Icon icon={ChevronRight} tone="muted" />}
        </Pressable>
        <ToggleChip
          role="switch"
          label={t("layers.alphaLock")}
          isChecked={layer.alphaLock}
          onPress={() => commitLayerChanges(editor, layer, { alphaLock: !layer.alphaLock })}
        />
        <ToggleChip
          role="switch"
          label={t("layers.clip")}
          isChecked={layer.clipped}
          isDisabled={isBottomLayer}
          onPress={() => commitLayerChanges(editor, layer, { clipped: !layer.clipped })}
        />
      </View>
    </View>
  );
}

function OpacitySlider({ editor }: Pick<LayerControlsProps, "editor">) {
  const { t } = useTranslation();
  const layer = useStore(editor.store, getActiveLayer);
  const [draggedOpacity, setDraggedOpacity] = useState<number | null>(null);
  const isDragging = draggedOpacity !== null;

  // The sheet can close in the middle of a drag, which then never commits.
  useEffect(() => (isDragging ? () => editor.clearPreview() : undefined), [editor, isDragging]);

  return (
    <View style={styles.row}>
      <Text aria-hidden>{t("layers.opacity")}</Text>
      <SliderTrack
        label={t("layers.layerOpacity")}
        value={layer.opacity}
        minimum={0}
        maximum={1}
        step={0.01}
        formatValue={formatPercent}
        tooltipSide="none"
        onChange={(opacity) => {
          setDraggedOpacity(opacity);
          editor.previewOpacity(layer.id, opacity);
        }}
        onCommit={(opacity) => {
          setDraggedOpacity(null);
          commitLayerChanges(editor, layer, { opacity });
        }}
      />
      <Text aria-hidden tone={isDragging ? "default" : "muted"} style={styles.value}>
        {formatPercent(draggedOpacity ?? layer.opacity)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  controls: {
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
  },
  row: { alignItems: "center", columnGap: theme.space.sm, flexDirection: "row" },
  modeButton: {
    alignItems: "center",
    backgroundColor: theme.colors.input,
    borderRadius: theme.radius.pill,
    flex: 1,
    flexDirection: "row",
    minHeight: theme.size.control,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
  },
  modeName: { flex: 1 },
  // A fixed width keeps the track from resizing under the finger as the digits change.
  value: { fontVariant: ["tabular-nums"], textAlign: "right", width: 46 * runtime.fontScale },
  pressed: { backgroundColor: theme.colors.pressedFill },
}));
