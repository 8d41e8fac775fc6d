import { getDistance, type Point } from "./point";
import { interpolateValue } from "./scalar";

export type Segment = readonly [start: Point, end: Point];

/** Returns the point at `index`, which wraps around at both ends. */
export function getCyclicPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index % points.length);
  if (point === undefined) throw new RangeError("points must not be empty");
  return point;
}

export function getSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => [getCyclicPoint(points, index), end]);
}

export function closePolyline(points: readonly Point[]): Point[] {
  return [...points, getCyclicPoint(points, 0)];
}

export function getPolylineLength(points: readonly Point[]): number {
  return getSegments(points).reduce((length, segment) => length + getDistance(...segment), 0);
}

export function getSegmentAngle([start, end]: Segment): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function interpolateSegment([start, end]: Segment, fraction: number): Point {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
  };
}

export function getSegmentDistance(point: Point, segment: Segment): number {
  // A selection's outline calls this 100,000 times, so it allocates no iterator or point.
  const start = segment[0];
  const deltaX = segment[1].x - start.x;
  const deltaY = segment[1].y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const projection = offsetX * deltaX + offsetY * deltaY;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (deltaX ** 2 + deltaY ** 2));
  return Math.hypot(offsetX - fraction * deltaX, offsetY - fraction * deltaY);
}

/** Returns `pointCount` points at equal arc lengths, including both ends of `points`. */
export function resamplePolyline(points: readonly Point[], pointCount: number): Point[] {
  const spacing = getPolylineLength(points) / (pointCount - 1);
  const samples: Point[] = [];
  let offset = 0;
  for (const segment of getSegments(points)) {
    const length = getDistance(...segment);
    for (; offset < length; offset += spacing)
      samples.push(interpolateSegment(segment, offset / length));
    offset -= length;
  }
  return [...samples.slice(0, pointCount - 1), getCyclicPoint(points, -1)];
}
