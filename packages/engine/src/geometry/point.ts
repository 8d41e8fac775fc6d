export interface Point {
  readonly x: number;
  readonly y: number;
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(second.x - first.x, second.y - first.y);
}
