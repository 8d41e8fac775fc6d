import { type CropDrag, dragCropRect } from "@filbert/engine/crop/crop-rect";
import { makeMutable } from "react-native-reanimated";

import type { CanvasTool, ToolContext } from "../canvas/canvas-tool";
import { CropBar } from "./crop-bar";
import { CropOverlay } from "./crop-overlay";
import { CropSession } from "./crop-session";

/** Crops, extends, flips and rotates the canvas. Leaving without Apply discards a pending crop. */
export function createCropTool(context: ToolContext): CanvasTool {
  const { editor } = context;
  const session = new CropSession(context);
  const sharedRect = makeMutable(session.store.getState().rect);
  let drag: CropDrag | null = null;

  session.store.subscribe(({ rect }) => sharedRect.set(rect));

  return {
    beginPointer(startPoint) {
      const { rect: startRect, canvasSize, isRatioLocked } = session.store.getState();
      const { viewScale } = startPoint;
      // A running edit is about to change the coordinates that the drag would start from.
      drag = editor.store.getState().isBusy
        ? null
        : { startRect, startPoint, canvasSize, viewScale, isRatioLocked };
    },
    movePointer(pointer) {
      if (drag !== null) session.previewRect(dragCropRect(drag, pointer));
    },
    endPointer: () => session.setRect(session.store.getState().rect),
    cancelPointer() {
      if (drag !== null) session.setRect(drag.startRect);
    },
    commit: () => session.runner.waitUntilIdle(),
    pendingEditStore: session.pendingEditStore,
    discardPendingEdit: () => session.resetRect(),
    dispose: () => session.dispose(),
    renderOverlay: (view) => <CropOverlay editor={editor} rect={sharedRect} view={view} />,
    renderBar: () => <CropBar session={session} />,
  };
}
