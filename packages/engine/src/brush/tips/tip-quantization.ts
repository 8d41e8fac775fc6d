import { getRandomValue } from "../random";
import { type BrushTip, TIP_VARIANT_COUNT } from "./brush-tip";

// Dabs whose quantized values are equal share one image of the tip.

/** Diameters are 2% apart, which a slow pressure ramp does not show. */
const DIAMETER_STEP = Math.log(1.02);
/** Added to the diameter before it is quantized, so that no step is below an eighth of a pixel. */
const DIAMETER_OFFSET = 6;
export const DIAMETER_INDEX_COUNT = 512;
export const ANGLE_INDEX_COUNT = 128;
export const MAX_SUBPIXEL_COUNT = 4;
const DABS_PER_BRISTLE_VARIANT = 12;
const VARIANT_RANDOM_CHANNEL = 15;

/** Positions per pixel. Rounding to whole pixels shows unless the tip's edge is wide. */
export function getSubpixelCount(tip: BrushTip, diameter: number): number {
  const edgeWidth =
    tip.shape === "round" ? diameter * Math.max(1 - tip.hardness, 0.1) : diameter / 4;
  if (edgeWidth < 8) return MAX_SUBPIXEL_COUNT;
  return edgeWidth < 32 ? 2 : 1;
}

export function getTipVariant(tip: BrushTip, dabIndex: number, seed: number): number {
  if (tip.shape === "round" || tip.shape === "nib" || tip.shape === "beam") return 0;
  const isBristleTip = tip.shape === "particles" && !tip.variesPerDab;
  const start =
    getRandomValue(seed, isBristleTip ? 0 : dabIndex, VARIANT_RANDOM_CHANNEL) * TIP_VARIANT_COUNT;
  const drift = isBristleTip ? dabIndex / DABS_PER_BRISTLE_VARIANT : 0;
  return Math.floor(start + drift) % TIP_VARIANT_COUNT;
}

export function getDiameterIndex(diameter: number): number {
  return Math.round(Math.log(diameter + DIAMETER_OFFSET) / DIAMETER_STEP);
}

export function getIndexedDiameter(diameterIndex: number): number {
  return Math.exp(diameterIndex * DIAMETER_STEP) - DIAMETER_OFFSET;
}

export function getAngleIndex(angle: number, diameter: number): number {
  // A small tip moves its rim by less than a pixel between neighboring indexes, so it skips some.
  const stride = 2 ** Math.max(0, Math.floor(Math.log2(ANGLE_INDEX_COUNT / (Math.PI * diameter))));
  const turns = angle / (2 * Math.PI);
  return (
    (Math.round(((turns - Math.floor(turns)) * ANGLE_INDEX_COUNT) / stride) * stride) %
    ANGLE_INDEX_COUNT
  );
}
