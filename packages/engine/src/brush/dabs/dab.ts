import type { Point } from "../../geometry/point";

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
