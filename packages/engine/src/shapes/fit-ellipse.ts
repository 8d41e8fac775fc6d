import type { Point } from "../geometry/point";
import { closePolyline, getSegments } from "../geometry/polyline";
import { rotatePoint } from "../geometry/rotation";
import type { EllipseShape } from "./shape";

/**
 * Returns the ellipse with the same centroid and second moments as the area inside `loop`, or
 * null when the loop encloses no area. The moments are integrated by Green's theorem.
 */
export function fitEllipse(loop: readonly Point[]): EllipseShape | null {
  const sums = { area: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (const [start, end] of getSegments(closePolyline(loop))) {
    const cross = start.x * end.y - end.x * start.y;
    sums.area += cross / 2;
    sums.x += (cross * (start.x + end.x)) / 6;
    sums.y += (cross * (start.y + end.y)) / 6;
    sums.xx += (cross * (start.x ** 2 + start.x * end.x + end.x ** 2)) / 12;
    sums.yy += (cross * (start.y ** 2 + start.y * end.y + end.y ** 2)) / 12;
    sums.xy += (cross * (start.x * (2 * start.y + end.y) + end.x * (start.y + 2 * end.y))) / 24;
  }
  const center = { x: sums.x / sums.area, y: sums.y / sums.area };
  const varianceX = sums.xx / sums.area - center.x ** 2;
  const varianceY = sums.yy / sums.area - center.y ** 2;
  const covariance = sums.xy / sums.area - center.x * center.y;

  // The eigenvalues of the covariance matrix are mean ± spread, and each equals radius² / 4.
  const mean = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  const hasArea = mean > spread;
  if (!hasArea) return null;
  return {
    kind: "ellipse",
    center,
    majorRadius: 2 * Math.sqrt(mean + spread),
    minorRadius: 2 * Math.sqrt(mean - spread),
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}

/** Returns the corners of the rectangle with the same centroid and second moments as `ellipse`. */
export function getEquivalentRectangle(ellipse: EllipseShape): Point[] {
  const { center, majorRadius, minorRadius, angle } = ellipse;
  // Along an axis, an ellipse has the variance radius² / 4 and a rectangle halfSide² / 3.
  const x = (majorRadius * Math.sqrt(3)) / 2;
  const y = (minorRadius * Math.sqrt(3)) / 2;
  const corners = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return corners.map((corner) => {
    const offset = rotatePoint(corner, angle);
    return { x: center.x + offset.x, y: center.y + offset.y };
  });
}
