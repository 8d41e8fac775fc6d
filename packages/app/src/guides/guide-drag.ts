import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getVisibleGuide } from "@filbert/engine/guides/guide-commands";
import { listGuideHandles, moveGuideHandle } from "@filbert/engine/guides/guide-handles";

import { useCanvasStore } from "../canvas/canvas-store";
import type { DragHandle } from "../canvas/tools/drag-handles";
import { commitGuide, previewGuide } from "./guide-state";

/** A drag previews the guide, and commits it as one undo step when the pointer lifts. */
export function createGuideDragHandles(editor: ArtworkEditor): DragHandle[] {
  const guide = getVisibleGuide(editor.store.getState().revision);
  if (guide === null) return [];
  return listGuideHandles(guide).map(({ id, position }) => ({
    position,
    moveDrag: (offset, viewScale) => previewGuide(moveGuideHandle(guide, id, offset, viewScale)),
    endDrag: () => commitGuide(editor, useCanvasStore.getState().guidePreview ?? {}),
    cancelDrag: () => previewGuide(null),
  }));
}
