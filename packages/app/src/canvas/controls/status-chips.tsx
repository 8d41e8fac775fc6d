import { getVisibleGuide } from "@filbert/engine/guides/guide-commands";
import Magnet from "lucide-react-native/icons/magnet";
import Settings from "lucide-react-native/icons/settings-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useIsGuideSnapEnabled } from "../../guides/guide-state";
import { commitSelection } from "../../tools/lasso/selection-actions";
import { useArtworkEditor } from "../artwork-editor-context";
import { toggleCanvasMode, useCanvasStore } from "../canvas-store";
import { isBrushTool, type ToolController } from "../tool-controller";
import { StatusChip } from "./status-chip";

/** Shows each mode that changes how the canvas looks or paints. */
export function StatusChips({ controller }: { readonly controller: ToolController }) {
  const { t } = useTranslation();
  const isMirrored = useCanvasStore((state) => state.isMirrored);
  const isGrayscale = useCanvasStore((state) => state.isGrayscale);
  const hasSymmetry = useCanvasStore((state) => state.symmetry !== null);
  const toolId = useStore(controller.store, (state) => state.toolId);
  const editor = useArtworkEditor();
  const hasSelection = useStore(editor.store, (state) => state.selection !== null);
  const isLayersOpen = useCanvasStore((state) => state.openSheet === "layers");
  // Layers shrinks the canvas so much that the chips would cover a large part of it.
  if (isLayersOpen) return null;
  return (
    <View pointerEvents="box-none" style={styles.row}>
      {isMirrored && (
        <StatusChip
          icon={X}
          label={t("canvas.status.mirrored")}
          actionLabel={t("canvas.status.turnOffMirror")}
          onPress={() => toggleCanvasMode("isMirrored")}
        />
      )}
      {isGrayscale && (
        <StatusChip
          icon={X}
          label={t("canvas.menu.grayscale")}
          actionLabel={t("canvas.status.turnOffGrayscale")}
          onPress={() => toggleCanvasMode("isGrayscale")}
        />
      )}
      {hasSelection && (isBrushTool(toolId) || toolId === "fill") && (
        <StatusChip
          icon={X}
          label={t("canvas.status.selection")}
          actionLabel={t("canvas.status.deselect")}
          onPress={() => controller.runAfterCommit(() => commitSelection(editor, null))}
        />
      )}
      {hasSymmetry && toolId !== "symmetry" && (
        <StatusChip
          icon={Settings}
          label={t("canvas.tools.symmetry")}
          actionLabel={t("canvas.status.editSymmetry")}
          onPress={() => controller.selectTool("symmetry")}
        />
      )}
      {isBrushTool(toolId) && <GuideChips controller={controller} />}
    </View>
  );
}

/** Snapping has its own chip, because an artist alternates between ruled and freehand strokes. */
function GuideChips({ controller }: { readonly controller: ToolController }) {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const guide = useStore(editor.store, (state) => getVisibleGuide(state.revision));
  const isSnapping = useIsGuideSnapEnabled(editor);
  if (guide === null) return null;

  return (
    <>
      <StatusChip
        icon={Settings}
        label={t("canvas.tools.guides")}
        actionLabel={t("guides.status.edit")}
        onPress={() => controller.selectTool("guides")}
      />
      <StatusChip
        icon={Magnet}
        isActive={isSnapping}
        label={t(isSnapping ? "guides.status.snapOn" : "guides.status.snapOff")}
        actionLabel={t(isSnapping ? "guides.status.turnOffSnap" : "guides.status.turnOnSnap")}
        onPress={() => editor.setGuideSnap(!isSnapping)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    columnGap: theme.space.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
}));
