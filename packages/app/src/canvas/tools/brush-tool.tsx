import { getLayer } from "@filbert/engine/artwork/revision";
import { EditorStroke } from "@filbert/engine/brush/editor-stroke";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { updateLayer } from "@filbert/engine/layers/layer-commands";
import { t } from "i18next";

import { showToast } from "../../components/ui/toast";
import type { CanvasTool, ToolContext } from "../canvas-tool";
import { getStrokeOptions } from "./stroke-options";

function showHiddenLayerNotice(editor: ArtworkEditor, layerId: string): void {
  function showLayer(): void {
    editor.commit(updateLayer(editor.store.getState().revision, layerId, { visible: true }));
  }
  showToast({
    message: t("canvas.notices.hiddenLayer"),
    action: { label: t("canvas.notices.showLayer"), onPress: showLayer },
  });
}

/** Paints, erases or smudges. */
export function createBrushTool({ editor }: ToolContext): CanvasTool {
  let stroke: EditorStroke | null = null;
  return {
    beginPointer(pointer) {
      const { revision, activeLayerId } = editor.store.getState();
      const isVisible = getLayer(revision, activeLayerId).visible;
      stroke = isVisible ? new EditorStroke(editor, getStrokeOptions(pointer.viewScale)) : null;
      stroke?.addSamples([pointer]);
    },
    movePointer: (pointer) => stroke?.addSamples([pointer]),
    endPointer() {
      if (stroke === null) showHiddenLayerNotice(editor, editor.store.getState().activeLayerId);
      stroke?.finish();
    },
    cancelPointer: () => stroke?.cancel(),
  };
}
