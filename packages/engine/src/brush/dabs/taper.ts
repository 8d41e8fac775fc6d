import { clampValue, interpolateValue } from "../../geometry/scalar";
import type { StrokeOptions } from "../stroke-options";

/** A full taper is this many diameters long, plus a constant that keeps it visible on thin lines. */
const TAPER_DIAMETER_COUNT = 4;
const TAPER_BASE_LENGTH = 60;
/** Width at the very end of a taper, as a fraction of the full width. */
const TAPER_TIP_SCALE = 0.1;

/** Lengths in pixels along the path. */
export interface Taper {
  readonly startLength: number;
  readonly endLength: number;
  /** Infinite while the stroke is being drawn. */
  readonly pathLength: number;
}

export const NO_TAPER: Taper = { startLength: 0, endLength: 0, pathLength: Infinity };

export function getTaperLength({ brush, size }: StrokeOptions): number {
  return brush.taper * (TAPER_DIAMETER_COUNT * size + TAPER_BASE_LENGTH);
}

/** Returns the fraction of the full width at `distance` along the path. */
export function getTaperScale(taper: Taper, distance: number): number {
  if (distance >= taper.startLength && taper.pathLength - distance >= taper.endLength) return 1;
  const startFraction = taper.startLength > 0 ? distance / taper.startLength : 1;
  const endFraction = taper.endLength > 0 ? (taper.pathLength - distance) / taper.endLength : 1;
  return interpolateValue(TAPER_TIP_SCALE, 1, easeOut(startFraction) * easeOut(endFraction));
}

function easeOut(fraction: number): number {
  const remainder = 1 - clampValue(fraction, 0, 1);
  return 1 - remainder * remainder;
}
