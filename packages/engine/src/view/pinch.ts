import { getDistance, type Point } from "../geometry/point";

export type PointPair = readonly [Point, Point];

/** Scales and rotates about `startCenter`, then moves `startCenter` to `center`. */
export interface Pinch {
  readonly startCenter: Point;
  readonly center: Point;
  readonly scale: number;
  /** Clockwise, in radians from -π to π. */
  readonly rotation: number;
}

/** Returns the equivalent of `angle` between -π and π. */
export function normalizeAngle(angle: number): number {
  "worklet";
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

export function getPairCenter([first, second]: PointPair): Point {
  "worklet";
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getPairAngle([first, second]: PointPair): number {
  "worklet";
  return Math.atan2(second.y - first.y, second.x - first.x);
}

/** Returns the similarity transform that maps the points of `start` to those of `current`. */
export function measurePinch(start: PointPair, current: PointPair): Pinch {
  "worklet";
  const startSpan = getDistance(start[0], start[1]);
  return {
    startCenter: getPairCenter(start),
    center: getPairCenter(current),
    scale: startSpan === 0 ? 1 : getDistance(current[0], current[1]) / startSpan,
    rotation: normalizeAngle(getPairAngle(current) - getPairAngle(start)),
  };
}
