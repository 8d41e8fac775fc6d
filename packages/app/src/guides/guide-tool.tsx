import { getVisibleGuide } from "@filbert/engine/guides/guide-commands";

import type { CanvasTool, ToolContext } from "../canvas/canvas-tool";
import { addDragHandles } from "../canvas/tools/drag-handles";
import { GuideBar } from "./guide-bar";
import { createGuideDragHandles } from "./guide-drag";
import { GuideHandles } from "./guide-overlay";
import { commitGuide, previewGuide } from "./guide-state";

/** Turns the guide on and edits it. A drag moves a handle, or else goes to `brushTool`. */
export function createGuideTool(
  { editor, exitTool }: ToolContext,
  brushTool: CanvasTool,
): CanvasTool {
  commitGuide(editor, { isVisible: true });
  // Turn off, undo and redo can each hide the guide, which leaves nothing to edit.
  const unsubscribe = editor.store.subscribe(({ revision }, previousState) => {
    if (revision !== previousState.revision && getVisibleGuide(revision) === null) exitTool();
  });

  return {
    ...addDragHandles(brushTool, () => createGuideDragHandles(editor)),
    dispose() {
      unsubscribe();
      previewGuide(null);
      brushTool.dispose?.();
    },
    renderOverlay: (view) => (
      <>
        <GuideHandles editor={editor} view={view} />
        {brushTool.renderOverlay?.(view)}
      </>
    ),
    renderBar: () => (
      <>
        {brushTool.renderBar?.()}
        <GuideBar />
      </>
    ),
  };
}
