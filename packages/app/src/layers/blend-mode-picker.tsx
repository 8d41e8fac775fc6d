import { BLEND_MODES, type LayerBlendMode } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { RowScrollView } from "../components/ui/row-scroll-view";
import { ToggleChip } from "../components/ui/toggle-chip";
import { useIsFeatureLocked } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { commitLayerChanges } from "./layer-actions";

const COLUMN_COUNT = 2;

/** A layer that got a blend mode during a subscription stays editable after it expires. */
export function useAreBlendModesLocked(currentMode: LayerBlendMode): boolean {
  return useIsFeatureLocked("blendModes") && currentMode === "normal";
}

/** Applies each mode as it is tapped. Browsing any number of them makes one undo step. */
export function BlendModePicker({ editor }: { readonly editor: ArtworkEditor }) {
  const { t } = useTranslation();
  const layer = useStore(editor.store, getActiveLayer);
  const [undoGroup] = useState(() => editor.host.createId());
  const [initialMode] = useState(layer.blendMode);
  const areModesLocked = useAreBlendModesLocked(initialMode);
  const selectedRowIndex = Math.floor(BLEND_MODES.indexOf(layer.blendMode) / COLUMN_COUNT);
  const rowCount = Math.ceil(BLEND_MODES.length / COLUMN_COUNT);

  function isModeLocked(blendMode: LayerBlendMode): boolean {
    return areModesLocked && blendMode !== "normal";
  }

  function selectMode(blendMode: LayerBlendMode) {
    if (isModeLocked(blendMode)) openPaywall("blendModes");
    else commitLayerChanges(editor, layer, { blendMode }, undoGroup);
  }

  return (
    <RowScrollView rowCount={rowCount} selectedRowIndex={selectedRowIndex}>
      <View role="radiogroup" aria-label={t("layers.blendMode")} style={styles.grid}>
        {BLEND_MODES.map((blendMode) => (
          <View key={blendMode} style={styles.cell}>
            <ToggleChip
              role="radio"
              label={t(`layers.blendModes.${blendMode}`)}
              isChecked={blendMode === layer.blendMode}
              isLocked={isModeLocked(blendMode)}
              onPress={() => selectMode(blendMode)}
            />
          </View>
        ))}
      </View>
    </RowScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: theme.space.md },
  cell: { padding: theme.space.xs, width: `${100 / COLUMN_COUNT}%` },
}));
