import type { Point } from "../geometry/point";
import type { Dab } from "./dabs/dab";

export const RADIAL_SEGMENT_RANGE = { minimum: 2, maximum: 24 } as const;

export interface Symmetry {
  /** `vertical` mirrors left and right across a vertical axis. `radial` rotates around the center. */
  readonly mode: "vertical" | "horizontal" | "both" | "radial";
  /** In canvas coordinates. The middle of the canvas is (width / 2, height / 2). */
  readonly center: Point;
  /** Number of copies in `radial` mode. */
  readonly segmentCount: number;
}

export type DabTransform = (dab: Dab) => Dab;

// Rounding sends a position that lies exactly between two subpixels to the right, for a dab and for
// its reflection alike. This offset removes such ties, so that both round symmetrically.
const ROUNDING_BIAS = 1e-6;

/** Optionally reflects across the horizontal axis through `center`, then rotates around it. */
function createTransform(center: Point, rotation: number, isMirrored: boolean): DabTransform {
  // Only an axis on a pixel's edge or middle maps pixels onto pixels.
  const centerX = Math.round(center.x * 2) / 2;
  const centerY = Math.round(center.y * 2) / 2;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const sign = isMirrored ? -1 : 1;
  return (dab) => {
    const x = dab.x - centerX + ROUNDING_BIAS;
    const y = (dab.y - centerY + ROUNDING_BIAS) * sign;
    return {
      ...dab,
      x: centerX + x * cosine - y * sine,
      y: centerY + x * sine + y * cosine,
      angle: rotation + dab.angle * sign,
      isMirrored,
    };
  };
}

/** Returns one transform for each copy of a stroke, starting with the original. */
export function getSymmetryTransforms(symmetry: Symmetry | null): DabTransform[] {
  if (symmetry === null) return [(dab) => dab];
  const { mode, center, segmentCount } = symmetry;
  const original = createTransform(center, 0, false);
  const acrossVerticalAxis = createTransform(center, Math.PI, true);
  const acrossHorizontalAxis = createTransform(center, 0, true);
  switch (mode) {
    case "vertical":
      return [original, acrossVerticalAxis];
    case "horizontal":
      return [original, acrossHorizontalAxis];
    case "both":
      return [
        original,
        acrossVerticalAxis,
        acrossHorizontalAxis,
        createTransform(center, Math.PI, false),
      ];
    case "radial":
      return Array.from({ length: segmentCount }, (_, index) =>
        createTransform(center, (2 * Math.PI * index) / segmentCount, false),
      );
  }
}
