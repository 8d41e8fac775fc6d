import type { Point } from "../geometry/point";
import { clampValue } from "../geometry/scalar";

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction =
    projection === 0 ? 0 : clampValue(projection / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

/** Ramer–Douglas–Peucker: returns a subset of `points` that stays within `tolerance` of them all. */
export function simplifyPolyline(points: readonly Point[], tolerance: number): Point[] {
  const start = points[0];
  const end = points.at(-1);
  if (start === undefined || end === undefined || points.length < 3) return [...points];
  let splitIndex = 0;
  let largestDistance = tolerance;
  points.forEach((point, index) => {
    const distance = getSegmentDistance(point, start, end);
    if (distance <= largestDistance) return;
    splitIndex = index;
    largestDistance = distance;
  });
  if (splitIndex === 0) return [start, end];
  const head = simplifyPolyline(points.slice(0, splitIndex + 1), tolerance);
  return head.slice(0, -1).concat(simplifyPolyline(points.slice(splitIndex), tolerance));
}
