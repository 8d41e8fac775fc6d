import { getDistance, type Point } from "@filbert/engine/geometry/point";
import { clampValue } from "@filbert/engine/geometry/scalar";

import { updateSymmetry, useCanvasStore } from "../canvas-store";
import type { CanvasTool, ToolContext } from "../canvas-tool";
import { SymmetryBar } from "./symmetry-bar";
import { SymmetryCenterHandle } from "./symmetry-guides";

const HANDLE_HIT_RADIUS_PT = 24;
const DEFAULT_SEGMENT_COUNT = 6;

/** Reflection maps pixels onto pixels only across an axis at a multiple of half a pixel. */
function snapAxisPosition(position: number, canvasLength: number): number {
  return Math.round(clampValue(position, 0, canvasLength) * 2) / 2;
}

/** Turns symmetry on and edits it. A drag moves the center handle, or else goes to `brushTool`. */
export function createSymmetryTool(context: ToolContext, brushTool: CanvasTool): CanvasTool {
  const { width, height } = context.editor.store.getState().revision;
  const canvasCenter = { x: width / 2, y: height / 2 };
  let drag: { readonly startCenter: Point; readonly startPointer: Point } | null = null;

  useCanvasStore.setState(({ symmetry }) => ({
    symmetry: symmetry ?? {
      mode: "vertical",
      center: canvasCenter,
      segmentCount: DEFAULT_SEGMENT_COUNT,
    },
  }));

  return {
    beginPointer(pointer) {
      const center = useCanvasStore.getState().symmetry?.center ?? canvasCenter;
      const isOnHandle = getDistance(center, pointer) * pointer.viewScale <= HANDLE_HIT_RADIUS_PT;
      drag = isOnHandle ? { startCenter: center, startPointer: pointer } : null;
      if (drag === null) brushTool.beginPointer?.(pointer);
    },
    movePointer(pointer) {
      if (drag === null) return brushTool.movePointer?.(pointer);
      const x = snapAxisPosition(drag.startCenter.x + pointer.x - drag.startPointer.x, width);
      const y = snapAxisPosition(drag.startCenter.y + pointer.y - drag.startPointer.y, height);
      updateSymmetry({ center: { x, y } });
    },
    holdPointer(pointer, hasMoved) {
      if (drag === null) brushTool.holdPointer?.(pointer, hasMoved);
    },
    endPointer() {
      if (drag === null) brushTool.endPointer?.();
    },
    cancelPointer() {
      if (drag === null) brushTool.cancelPointer?.();
      else updateSymmetry({ center: drag.startCenter });
    },
    dispose: brushTool.dispose,
    renderOverlay: (view) => (
      <>
        <SymmetryCenterHandle view={view} />
        {brushTool.renderOverlay?.(view)}
      </>
    ),
    renderBar: () => (
      <>
        {brushTool.renderBar?.()}
        <SymmetryBar canvasCenter={canvasCenter} onClose={() => context.exitTool()} />
      </>
    ),
  };
}
