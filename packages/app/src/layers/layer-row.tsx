import type { Layer } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import CornerLeftDown from "lucide-react-native/icons/corner-left-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, AccessibilityInfo, Pressable, View } from "react-native";
import Sortable from "react-native-sortables";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../components/ui/icon";
import { IconButton } from "../components/ui/icon-button";
import { formatPercent } from "../components/ui/slider-scale";
import { Text } from "../components/ui/text";
import { commitLayerChanges, commitLayerMove } from "./layer-actions";
import { LayerThumbnail } from "./layer-thumbnail";

export const LAYER_ROW_HEIGHT_PT = 56;

interface LayerRowProps {
  readonly editor: ArtworkEditor;
  readonly layer: Layer;
  readonly isTopLayer: boolean;
  readonly isBottomLayer: boolean;
  readonly isActive: boolean;
  readonly onOpenMenu: () => void;
}

/** Lists the properties that differ from those of a new layer. */
function useLayerSummary(layer: Layer): string {
  const { t } = useTranslation();
  const parts = [
    !layer.visible && t("layers.hidden"),
    layer.blendMode !== "normal" && t(`layers.blendModes.${layer.blendMode}`),
    layer.opacity < 1 && formatPercent(layer.opacity),
    layer.alphaLock && t("layers.alphaLock"),
    layer.reference && t("layers.reference"),
    layer.clipped && t("layers.clipped"),
  ];
  return parts.filter(Boolean).join(" · ");
}

// Memoized, because rendering 24 rows takes over 100 ms without a JIT. The layer's index is not a
// prop, since adding or deleting a layer would change it for the other rows.
export const LayerRow = memo(function LayerRow(props: LayerRowProps) {
  const { editor, layer, isTopLayer, isBottomLayer, isActive, onOpenMenu } = props;
  const { t } = useTranslation();
  const summary = useLayerSummary(layer);
  const moveActions = [
    { name: "moveUp", label: t("layers.moveUp"), indexOffset: 1, isEnabled: !isTopLayer },
    { name: "moveDown", label: t("layers.moveDown"), indexOffset: -1, isEnabled: !isBottomLayer },
  ].filter(({ isEnabled }) => isEnabled);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (action === undefined) return;
    const { layers } = editor.store.getState().revision;
    const targetIndex = layers.findIndex(({ id }) => id === layer.id) + action.indexOffset;
    commitLayerMove(editor, layer.id, targetIndex);
    const layerCount = layers.length;
    const position = layerCount - targetIndex;
    AccessibilityInfo.announceForAccessibility(t("layers.moved", { position, layerCount }));
  }

  return (
    <View style={styles.background}>
      <View style={[styles.row, isActive && styles.activeRow]}>
        <Sortable.Handle>
          <View testID={`drag-handle-${layer.name}`} style={styles.grip}>
            <Icon icon={GripVertical} tone="muted" />
          </View>
        </Sortable.Handle>
        <Pressable
          role="radio"
          aria-label={layer.name}
          aria-checked={isActive}
          aria-valuetext={summary}
          accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => editor.setActiveLayer(layer.id)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          {layer.clipped && <Icon icon={CornerLeftDown} tone="muted" size={14} />}
          <LayerThumbnail editor={editor} layer={layer} />
          <View style={styles.labels}>
            <Text
              variant={isActive ? "label" : "body"}
              tone={layer.visible ? "default" : "muted"}
              numberOfLines={1}
            >
              {layer.name}
            </Text>
            {summary !== "" && (
              <Text variant="caption" tone={isActive ? "default" : "muted"} numberOfLines={1}>
                {summary}
              </Text>
            )}
          </View>
        </Pressable>
        <IconButton
          icon={layer.visible ? Eye : EyeOff}
          label={t(layer.visible ? "layers.hide" : "layers.show", { name: layer.name })}
          onPress={() => commitLayerChanges(editor, layer, { visible: !layer.visible })}
        />
        <IconButton
          icon={Ellipsis}
          label={t("layers.actionsFor", { name: layer.name })}
          onPress={() => {
            editor.setActiveLayer(layer.id);
            onOpenMenu();
          }}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  // Opaque, so that a dragged row covers the rows that it passes.
  background: { backgroundColor: theme.colors.floating, marginHorizontal: 1 },
  row: { alignItems: "center", flexDirection: "row", paddingRight: theme.space.xs - 1 },
  activeRow: { backgroundColor: theme.colors.selectedFill },
  grip: {
    alignItems: "center",
    height: LAYER_ROW_HEIGHT_PT,
    justifyContent: "center",
    width: theme.size.control,
  },
  target: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: theme.space.xs,
    minHeight: LAYER_ROW_HEIGHT_PT,
  },
  labels: { flex: 1, paddingLeft: theme.space.sm },
  pressed: { opacity: theme.opacity.pressed },
}));
