import { getDistance, type Point } from "../../geometry/point";
import { interpolatePathPoint, type PathPoint } from "./path-point";

/** Largest distance, in pixels, between the curve and the polyline that stands for it. */
const FLATNESS_TOLERANCE = 0.1;
/** Closer points give no reliable tangent. */
const MIN_POINT_DISTANCE = 0.05;

/**
 * Returns the direction at `point`. Its length falls from 1 on a straight line to 0 where the path
 * reverses, so a zigzag does not overshoot.
 */
function getTangent(before: Point, point: Point, after: Point): Point {
  const incoming = getDistance(before, point);
  const outgoing = getDistance(point, after);
  // The shorter chord is closer to the true tangent, so it gets the larger weight.
  const incomingWeight = Math.sqrt(outgoing) / (Math.sqrt(incoming) + Math.sqrt(outgoing));
  const incomingScale = incomingWeight / incoming;
  const outgoingScale = (1 - incomingWeight) / outgoing;
  return {
    x: (point.x - before.x) * incomingScale + (after.x - point.x) * outgoingScale,
    y: (point.y - before.y) * incomingScale + (after.y - point.y) * outgoingScale,
  };
}

/** Returns the difference between the chord and `tangent` scaled to the chord's length. */
function getChordDeviation(start: Point, end: Point, tangent: Point | null): Point {
  if (tangent === null) return { x: 0, y: 0 };
  const length = getDistance(start, end);
  return { x: tangent.x * length - (end.x - start.x), y: tangent.y * length - (end.y - start.y) };
}

/** Flattens a cubic Hermite segment, without its start. A null tangent follows the chord. */
function flattenSegment(
  start: PathPoint,
  startTangent: Point | null,
  end: PathPoint,
  endTangent: Point | null,
): PathPoint[] {
  const first = getChordDeviation(start, end, startTangent);
  const second = getChordDeviation(start, end, endTangent);
  const deviation = Math.hypot(first.x, first.y) + Math.hypot(second.x, second.y);
  const stepCount = Math.max(1, Math.ceil(Math.sqrt(deviation / (8 * FLATNESS_TOLERANCE))));

  const points: PathPoint[] = [];
  for (let step = 1; step < stepCount; step++) {
    const fraction = step / stepCount;
    const firstWeight = fraction * (1 - fraction) ** 2;
    const secondWeight = fraction ** 2 * (fraction - 1);
    const point = interpolatePathPoint(start, end, fraction);
    points.push({
      ...point,
      x: point.x + first.x * firstWeight + second.x * secondWeight,
      y: point.y + first.y * firstWeight + second.y * secondWeight,
    });
  }
  points.push(end);
  return points;
}

/** A Catmull-Rom spline through the added points. A segment is known one point after its end. */
export class Spline {
  private start: PathPoint | null = null;
  private startTangent: Point | null = null;
  private end: PathPoint | null = null;

  /** Returns the next part of the flattened curve. */
  addPoint(point: PathPoint): PathPoint[] {
    const { start, startTangent, end } = this;
    if (end !== null && getDistance(end, point) < MIN_POINT_DISTANCE) return [];
    this.start = end;
    this.end = point;
    if (end === null) return [point];
    if (start === null) return [];
    this.startTangent = getTangent(start, end, point);
    return flattenSegment(start, startTangent, end, this.startTangent);
  }

  getLastSegment(): PathPoint[] {
    if (this.start === null || this.end === null) return [];
    return flattenSegment(this.start, this.startTangent, this.end, null);
  }
}
