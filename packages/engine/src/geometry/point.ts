export interface Point {
  readonly x: number;
  readonly y: number;
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** A translation, flip or rotation by a multiple of 90°, or a combination of them. */
export type PointMapping = (point: Point) => Point;

export function areAxesSwapped(mapPoint: PointMapping): boolean {
  return Math.round(mapPoint({ x: 1, y: 0 }).x - mapPoint({ x: 0, y: 0 }).x) === 0;
}
