import type { Point } from "../geometry/point";
import { rotatePoint } from "../geometry/rotation";

/** An infinite line through `point`. */
export interface Line {
  readonly point: Point;
  /** In radians, clockwise from the positive x axis. */
  readonly angle: number;
}

/** Returns the signed distance of `point` along the line as x, and from the line as y. */
export function mapCanvasToLine(line: Line, point: Point): Point {
  return rotatePoint({ x: point.x - line.point.x, y: point.y - line.point.y }, -line.angle);
}

/** The inverse of `mapCanvasToLine`. */
export function mapLineToCanvas(line: Line, point: Point): Point {
  const offset = rotatePoint(point, line.angle);
  return { x: line.point.x + offset.x, y: line.point.y + offset.y };
}

export function projectOntoLine(line: Line, point: Point): Point {
  return mapLineToCanvas(line, { x: mapCanvasToLine(line, point).x, y: 0 });
}

/** Returns the parallel line at a signed `distance`. */
export function offsetLine(line: Line, distance: number): Line {
  return { point: mapLineToCanvas(line, { x: 0, y: distance }), angle: line.angle };
}
