import type { Point } from "../../geometry/point";
import type { Rect } from "../../geometry/rect";

/** One impression of a brush tip. */
export interface Dab extends Point {
  /** Position in the stroke's sequence of dabs. */
  readonly index: number;
  readonly diameter: number;
  /** From 0 to 1. */
  readonly alpha: number;
  /** Clockwise rotation of the tip, in radians. */
  readonly angle: number;
  /** Whether the tip is reflected across its x axis before it is rotated. */
  readonly isMirrored: boolean;
}

export interface DabRenderer {
  /** Draws consecutive dabs. `previousDab` precedes them and is already drawn. */
  drawDabs(dabs: readonly Dab[], previousDab: Dab | null): void;
  dispose(): void;
}

/** Returns whole-pixel bounds of `dabs`, with a margin for antialiasing and quantized sizes. */
export function getDabBounds(dabs: readonly Dab[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, diameter } of dabs) {
    const extent = diameter * 0.51 + 1;
    left = Math.min(left, Math.floor(x - extent));
    top = Math.min(top, Math.floor(y - extent));
    right = Math.max(right, Math.ceil(x + extent));
    bottom = Math.max(bottom, Math.ceil(y + extent));
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
