import type { SkColorFilter } from "@shopify/react-native-skia/lib/module/skia/types";

import {
  chainColorFilters,
  createMatrixFilter,
  type MatrixRow,
} from "../../graphics/color-filters";
import type { PigmentMaterial } from "./brush-material";
import { createColorRows, type FilterContext, getFaintness, getThinness } from "./filter-context";

/** The texture puts the grain's depth in blue. */
export function createPigmentFilter(
  { graphics, options, color }: FilterContext,
  material: PigmentMaterial,
): SkColorFilter {
  const { threshold, grainDepth, softness, opacity } = material;
  // A halftone's dots shrink at a low flow rather than vanish.
  const faintness = material.grain === "dots" ? 0 : getFaintness(options);
  const dust = Math.max(material.dust, getThinness(options), faintness);
  // deposit = (coverage − depth × grainDepth − threshold) / softness
  const deposit = {
    alpha: 1 / softness,
    blue: -grainDepth / softness,
    offset: -threshold / softness,
  };

  // channel = value + tone / 2 + relief × (0.5 − depth)
  function createToneFilter(relief: number, alpha: MatrixRow): SkColorFilter {
    const colorRows = createColorRows(color, (value) => ({
      red: -0.5,
      green: 0.5,
      blue: -relief,
      offset: value + relief / 2,
    }));
    return createMatrixFilter(graphics, { ...colorRows, alpha });
  }

  if (dust === 0 && opacity === 1) return createToneFilter(material.relief, deposit);
  // The deposit is clamped before it is mixed with the coverage, so it replaces the depth first.
  return chainColorFilters(graphics, [
    createMatrixFilter(graphics, { blue: deposit }),
    createToneFilter(0, { blue: (1 - dust) * opacity, alpha: dust * opacity }),
  ]);
}
