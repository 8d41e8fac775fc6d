import { MAX_CANVAS_SIDE, MIN_CANVAS_SIDE } from "../artwork/artwork";
import type { Point } from "../geometry/point";
import type { Rect, Size } from "../geometry/rect";
import { clampValue } from "../geometry/scalar";

const EDGE_HIT_DISTANCE_PT = 22;
/** The share of a side in which a touch takes an edge, so that a small rectangle can be moved. */
const MAX_EDGE_HIT_FRACTION = 1 / 4;
const SNAP_DISTANCE_PT = 6;
const CENTER_ANCHOR = { x: 0, y: 0 };

export interface CropDrag {
  readonly startRect: Rect;
  readonly startPoint: Point;
  readonly canvasSize: Size;
  /** Screen points per canvas pixel. */
  readonly viewScale: number;
  readonly isRatioLocked: boolean;
}

/** Returns -1 or 1 when `offset` is at the start or the end of a side of `length`, or else 0. */
function findEdge(offset: number, length: number, hitDistance: number): number {
  const innerDistance = Math.min(hitDistance, length * MAX_EDGE_HIT_FRACTION);
  if (offset <= innerDistance) return -1;
  return offset >= length - innerDistance ? 1 : 0;
}

/** Returns the edge that the drag takes on each axis. With none, it moves the rectangle. */
function findAnchor({ startRect, startPoint, viewScale }: CropDrag): Point {
  const { width, height } = startRect;
  const hitDistance = EDGE_HIT_DISTANCE_PT / viewScale;
  const x = startPoint.x - startRect.x;
  const y = startPoint.y - startRect.y;
  if (Math.max(-x, -y, x - width, y - height) > hitDistance) return CENTER_ANCHOR;
  return { x: findEdge(x, width, hitDistance), y: findEdge(y, height, hitDistance) };
}

/** Returns the drag's distance on one axis in whole pixels, snapping a moving edge to the canvas's. */
function getDragDistance(drag: CropDrag, point: Point, axis: "x" | "y", edge: number): number {
  const side = axis === "x" ? "width" : "height";
  const distance = point[axis] - drag.startPoint[axis];
  const startGap = -drag.startRect[axis];
  const endGap = drag.canvasSize[side] - drag.startRect[axis] - drag.startRect[side];
  const snapDistance = SNAP_DISTANCE_PT / drag.viewScale;
  if (edge <= 0 && Math.abs(distance - startGap) <= snapDistance) return startGap;
  if (edge >= 0 && Math.abs(distance - endGap) <= snapDistance) return endGap;
  return Math.round(distance);
}

/** Resizes `rect` while the point opposite `anchor` stays fixed, by default its center. */
export function resizeCropRect(rect: Rect, { width, height }: Size, anchor = CENTER_ANCHOR): Rect {
  return {
    x: rect.x + Math.round(((rect.width - width) * (1 - anchor.x)) / 2),
    y: rect.y + Math.round(((rect.height - height) * (1 - anchor.y)) / 2),
    width,
    height,
  };
}

function growFreely({ width, height }: Size, growth: Point): Size {
  return {
    width: clampValue(width + growth.x, MIN_CANVAS_SIDE, MAX_CANVAS_SIDE),
    height: clampValue(height + growth.y, MIN_CANVAS_SIDE, MAX_CANVAS_SIDE),
  };
}

function growProportionally({ width, height }: Size, growth: Point, anchor: Point): Size {
  const draggedLength = Math.abs(anchor.x) * width + Math.abs(anchor.y) * height;
  const scale = clampValue(
    1 + (growth.x + growth.y) / draggedLength,
    MIN_CANVAS_SIDE / Math.min(width, height),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the rectangle once the pointer is at `point`. It is always a valid canvas. */
export function dragCropRect(drag: CropDrag, point: Point): Rect {
  const { startRect } = drag;
  const anchor = findAnchor(drag);
  const x = getDragDistance(drag, point, "x", anchor.x);
  const y = getDragDistance(drag, point, "y", anchor.y);
  if (anchor.x === 0 && anchor.y === 0) {
    return { ...startRect, x: startRect.x + x, y: startRect.y + y };
  }
  const growth = { x: anchor.x * x, y: anchor.y * y };
  const size = drag.isRatioLocked
    ? growProportionally(startRect, growth, anchor)
    : growFreely(startRect, growth);
  return resizeCropRect(startRect, size, anchor);
}
