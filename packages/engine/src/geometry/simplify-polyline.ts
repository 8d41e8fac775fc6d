import type { Point } from "./point";
import { getSegmentDistance } from "./polyline";

/** Ramer–Douglas–Peucker: returns a subset of `points` that stays within `tolerance` of them all. */
export function simplifyPolyline(points: readonly Point[], tolerance: number): Point[] {
  const start = points[0];
  const end = points.at(-1);
  if (start === undefined || end === undefined || points.length < 3) return [...points];
  let splitIndex = 0;
  let largestDistance = tolerance;
  points.forEach((point, index) => {
    const distance = getSegmentDistance(point, [start, end]);
    if (distance <= largestDistance) return;
    splitIndex = index;
    largestDistance = distance;
  });
  if (splitIndex === 0) return [start, end];
  const head = simplifyPolyline(points.slice(0, splitIndex + 1), tolerance);
  return head.slice(0, -1).concat(simplifyPolyline(points.slice(splitIndex), tolerance));
}
