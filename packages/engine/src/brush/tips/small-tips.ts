import type { BrushTip } from "./brush-tip";

/** A soft disc of this diameter covers about one pixel's area at every subpixel position. */
export const HAIRLINE_DIAMETER = 2;
export const HAIRLINE_TIP: BrushTip = { shape: "round", hardness: 0 };

const POINT_TIP: BrushTip = { shape: "round", hardness: 0.5 };
const MIN_PARTICLE_TIP_DIAMETER = 4;
const MIN_BEAM_TIP_DIAMETER = 10;

/**
 * Returns `tip`, or a plainer one when its details at `diameter` are smaller than a pixel. Skia
 * samples a gradient only at pixel centers, so such a tip would paint a dashed line.
 */
export function getDrawableTip(tip: BrushTip, diameter: number): BrushTip {
  if (diameter < HAIRLINE_DIAMETER) return HAIRLINE_TIP;
  if (tip.shape === "beam" && diameter < MIN_BEAM_TIP_DIAMETER) return HAIRLINE_TIP;
  if (tip.shape === "particles" && diameter < MIN_PARTICLE_TIP_DIAMETER) return POINT_TIP;
  return tip;
}
