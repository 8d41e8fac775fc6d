import { getDistance, type Point } from "@filbert/engine/geometry/point";

import type { CanvasTool, ToolPointer } from "../canvas-tool";

const HIT_RADIUS_PT = 24;

export interface DragHandle {
  readonly position: Point;
  /** `offset` is in canvas pixels from the start of the drag. */
  moveDrag(offset: Point, viewScale: number): void;
  endDrag?(): void;
  cancelDrag(): void;
}

function findNearestHandle(handles: DragHandle[], pointer: ToolPointer): DragHandle | undefined {
  function getDistancePt(handle: DragHandle): number {
    return getDistance(handle.position, pointer) * pointer.viewScale;
  }

  return handles
    .filter((handle) => getDistancePt(handle) <= HIT_RADIUS_PT)
    .sort((first, second) => getDistancePt(first) - getDistancePt(second))[0];
}

/** Returns `tool`, except that a pointer that lands on one of `listHandles()` drags it instead. */
export function addDragHandles(tool: CanvasTool, listHandles: () => DragHandle[]): CanvasTool {
  let handle: DragHandle | undefined;
  let start: Point = { x: 0, y: 0 };
  return {
    ...tool,
    beginPointer(pointer) {
      handle = findNearestHandle(listHandles(), pointer);
      start = pointer;
      if (handle === undefined) tool.beginPointer?.(pointer);
    },
    movePointer(pointer) {
      if (handle === undefined) tool.movePointer?.(pointer);
      else handle.moveDrag({ x: pointer.x - start.x, y: pointer.y - start.y }, pointer.viewScale);
    },
    holdPointer(pointer, hasMoved) {
      if (handle === undefined) tool.holdPointer?.(pointer, hasMoved);
    },
    endPointer() {
      if (handle === undefined) tool.endPointer?.();
      else handle.endDrag?.();
    },
    cancelPointer() {
      if (handle === undefined) tool.cancelPointer?.();
      else handle.cancelDrag();
    },
  };
}
