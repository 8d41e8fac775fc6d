import { getDistance, type Point } from "@filbert/engine/geometry/point";
import { TAP_SLOP_PT } from "@filbert/engine/input/stroke-tracker";

/** The pointer's path from touch-down, in canvas coordinates. */
export interface LassoTrace {
  readonly points: readonly Point[];
  /** Screen points per canvas pixel. */
  readonly viewScale: number;
}

/**
 * Returns the closed polygon of a drag, or no points for a tap, whose tremor would select a speck
 * that is too small to see. A rectangle lies on pixel edges, so its border is sharp.
 */
export function getTracePolygon(
  { points, viewScale }: LassoTrace,
  shape: "freehand" | "rectangle",
): Point[] {
  const start = points[0];
  const end = points.at(-1);
  if (start === undefined || end === undefined) return [];
  if (points.every((point) => getDistance(start, point) * viewScale < TAP_SLOP_PT)) return [];
  if (shape === "freehand") return [...points, start];
  const corners = [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }, start];
  return corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}
