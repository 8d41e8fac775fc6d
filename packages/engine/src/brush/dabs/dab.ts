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

/**
 * Returns whole-pixel bounds of `dabs`, with a margin for antialiasing and quantized sizes.
 * `thickness` is the tip's extent along its x axis, as a fraction of the diameter.
 */
export function getDabBounds(dabs: readonly Dab[], thickness = 1): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, diameter, angle } of dabs) {
    const cosine = Math.abs(Math.cos(angle));
    const sine = Math.abs(Math.sin(angle));
    const extentX = diameter * 0.51 * Math.min(cosine * thickness + sine, 1) + 1;
    const extentY = diameter * 0.51 * Math.min(sine * thickness + cosine, 1) + 1;
    left = Math.min(left, Math.floor(x - extentX));
    top = Math.min(top, Math.floor(y - extentY));
    right = Math.max(right, Math.ceil(x + extentX));
    bottom = Math.max(bottom, Math.ceil(y + extentY));
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
