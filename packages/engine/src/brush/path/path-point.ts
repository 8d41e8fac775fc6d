import type { Point } from "../../geometry/point";
import { interpolateValue } from "../../geometry/scalar";

/** A position on a stroke's center line. The other values are from 0 to 1. */
export interface PathPoint extends Point {
  /** Fraction of the brush size. */
  readonly width: number;
  readonly pressure: number;
  /** 0 in a writing grip and 1 when the stylus lies on its side. */
  readonly tilt: number;
}

export function interpolatePathPoint(
  start: PathPoint,
  end: PathPoint,
  fraction: number,
): PathPoint {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    width: interpolateValue(start.width, end.width, fraction),
    pressure: interpolateValue(start.pressure, end.pressure, fraction),
    tilt: interpolateValue(start.tilt, end.tilt, fraction),
  };
}

/** `points` must not be empty. */
export function averagePathPoints(points: readonly PathPoint[]): PathPoint {
  return points.reduce((mean, point, index) => interpolatePathPoint(mean, point, 1 / (index + 1)));
}
