import { getDistance, type Point } from "@filbert/engine/geometry/point";
import { interpolateValue } from "@filbert/engine/geometry/scalar";
import { TAP_SLOP_PT } from "@filbert/engine/input/stroke-tracker";
import { fitShape } from "@filbert/engine/shapes/fit-shape";
import { getShapeOutline, type Shape } from "@filbert/engine/shapes/shape";

import type { ToolPointer } from "../canvas-tool";

export interface SnappedShape {
  readonly kind: Shape["kind"];
  readonly fittedOutline: readonly Point[];
  /** Where the pointer was when the stroke snapped. */
  readonly holdPoint: Point;
  /** `fittedOutline` after the drag so far. */
  readonly outline: readonly Point[];
}

/** Returns the shape that `points` trace, or null if the stroke stays freehand. */
export function snapShape(points: readonly Point[], holdPoint: Point): SnappedShape | null {
  const shape = fitShape(points);
  if (shape === null) return null;
  const outline = getShapeOutline(shape);
  return { kind: shape.kind, fittedOutline: outline, holdPoint, outline };
}

function getMidrange(values: readonly number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

function scaleOutline({ fittedOutline, holdPoint }: SnappedShape, pointer: Point): Point[] {
  const center = {
    x: getMidrange(fittedOutline.map((point) => point.x)),
    y: getMidrange(fittedOutline.map((point) => point.y)),
  };
  const holdDistance = getDistance(center, holdPoint);
  const outerRadius = Math.max(...fittedOutline.map((point) => getDistance(center, point)));
  // An edge can pass through the center, where the plain ratio of distances would be unbounded.
  const referenceDistance = Math.max(holdDistance, outerRadius / 2);
  const scale = 1 + (getDistance(center, pointer) - holdDistance) / referenceDistance;
  return fittedOutline.map((point) => ({
    x: interpolateValue(center.x, point.x, scale),
    y: interpolateValue(center.y, point.y, scale),
  }));
}

/**
 * Moves a line's end to `pointer`, and scales any other shape about its center. Tremor at the hold
 * point returns `shape` itself.
 */
export function dragSnappedShape(shape: SnappedShape, pointer: ToolPointer): SnappedShape {
  const isAtHoldPoint = getDistance(shape.holdPoint, pointer) * pointer.viewScale < TAP_SLOP_PT;
  if (isAtHoldPoint && shape.outline === shape.fittedOutline) return shape;
  const outline =
    shape.kind === "line"
      ? [...shape.fittedOutline.slice(0, 1), { x: pointer.x, y: pointer.y }]
      : scaleOutline(shape, pointer);
  return { ...shape, outline };
}
