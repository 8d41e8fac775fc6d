import { interpolateValue } from "../../geometry/scalar";
import type { BrushTip } from "./brush-tip";

/** Covers the difference between a dab's angle and that of its cached image. */
const THICKNESS_MARGIN = 0.04;

/** Returns the tip's extent along its x axis, as a fraction of the diameter. */
export function getTipThickness(tip: BrushTip): number {
  if (tip.shape === "nib") return tip.thickness + THICKNESS_MARGIN;
  if (tip.shape !== "particles") return 1;
  const [, maxParticleSize] = tip.particleSize;
  return (
    interpolateValue(tip.thickness, 1, maxParticleSize) + tip.particleLength + THICKNESS_MARGIN
  );
}
