import type { Point } from "./point";

/** Rotates clockwise about the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  "worklet";
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
