import { isLayerHidden } from "@filbert/engine/artwork/revision";
import { EditorStroke } from "@filbert/engine/brush/editor-stroke";

import type { CanvasTool, ToolContext } from "../canvas-tool";
import { checkLayerVisible } from "../layer-visibility";
import { getStrokeOptions } from "./stroke-options";

/** Paints, erases or smudges. */
export function createBrushTool({ editor }: ToolContext): CanvasTool {
  let stroke: EditorStroke | null = null;
  return {
    beginPointer(pointer) {
      const { revision, activeLayerId } = editor.store.getState();
      const isVisible = !isLayerHidden(revision, activeLayerId);
      stroke = isVisible ? new EditorStroke(editor, getStrokeOptions(pointer.viewScale)) : null;
      stroke?.addSamples([pointer]);
    },
    movePointer: (pointer) => stroke?.addSamples([pointer]),
    endPointer() {
      // The notice waits for the lift, because the first finger of a pinch also begins a stroke.
      if (stroke === null) checkLayerVisible(editor);
      stroke?.finish();
    },
    cancelPointer: () => stroke?.cancel(),
  };
}
