import type { Point } from "../../geometry/point";
import type { NibTip } from "./brush-tip";

/** Returns a rectangle with beveled corners, clockwise, inside the circle of diameter 1. */
export function getNibOutline({ thickness }: NibTip): Point[] {
  const x = thickness / 2;
  const y = Math.sqrt(0.25 - x * x);
  const bevel = thickness / 4;
  const rightSide = [
    { x: x - bevel, y: -y },
    { x, y: bevel - y },
    { x, y: y - bevel },
    { x: x - bevel, y },
  ];
  return [...rightSide, ...rightSide.map((point) => ({ x: -point.x, y: -point.y }))];
}
