import { BlendMode, type SkColorFilter } from "@shopify/react-native-skia/lib/module/skia/types";

import { clampValue, interpolateValue } from "../../geometry/scalar";
import {
  chainColorFilters,
  createMatrixFilter,
  type MatrixRow,
} from "../../graphics/color-filters";
import type { WashMaterial } from "./brush-material";
import { createTintFilter, type FilterContext, getFaintness, getThinness } from "./filter-context";

/** The share of its pigment that a wash keeps as the flow nears 0. */
const MIN_WASH_CONCENTRATION = 0.35;
/** In pixels. A sharper edge is aliased. */
const MIN_WASH_EDGE_WIDTH = 2;
/** Leaves the ramps that follow the edge a length above 0. */
const MAX_WASH_SOFTNESS = 0.99;
/** How much the broad noise and the grain's depth each displace a wash's edge. */
const WASH_EDGE_WEIGHTS = { broad: 0.7, depth: 0.3 };

/** The texture puts the mottling in red, the broad noise in green and the grain's depth in blue. */
export function createWashFilter(context: FilterContext, material: WashMaterial): SkColorFilter {
  const { graphics, options } = context;
  const { skia } = graphics;
  const thinness = getThinness(options);
  const granulation = material.granulation * (1 - thinness);
  const mottling = material.mottling * (1 - thinness);
  const bleed = material.bleed * (1 - Math.max(thinness, getFaintness(options)));
  const softness = clampValue(
    MIN_WASH_EDGE_WIDTH / options.size,
    material.softness,
    MAX_WASH_SOFTNESS,
  );
  // A pool looks the same at any coverage above its edge, so the flow also dilutes it.
  const concentration = interpolateValue(MIN_WASH_CONCENTRATION, 1, options.brush.flow);
  const opacity = material.opacity * concentration;
  const edgeDarkening = material.edgeDarkening * concentration * (1 - softness) ** 2;

  /** Rises from 0 to 1 between two positions, where 0 is the pool's edge and 1 is full coverage. */
  function createRamp(start: number, end: number): MatrixRow {
    const slope = 1 / ((end - start) * (1 - bleed / 2));
    return {
      alpha: slope,
      green: -slope * bleed * WASH_EDGE_WEIGHTS.broad,
      blue: -slope * bleed * WASH_EDGE_WEIGHTS.depth,
      offset: -start / (end - start),
    };
  }

  return chainColorFilters(graphics, [
    // Red fades the edge in. Green and blue each fade half of its darkening out, which together
    // approximates a parabola. Alpha is half of the factor by which the density varies.
    createMatrixFilter(graphics, {
      red: createRamp(0, softness),
      green: createRamp(softness, interpolateValue(softness, 1, 0.45)),
      blue: createRamp(softness, interpolateValue(softness, 1, 0.9)),
      alpha: { red: mottling, blue: granulation, offset: (1 - mottling - granulation) / 2 },
    }),
    // Blending over black multiplies the three ramps by that alpha.
    skia.ColorFilter.MakeBlend(skia.Color("black"), BlendMode.DstOver),
    createTintFilter(context, {
      red: 2 * (opacity + edgeDarkening),
      green: -edgeDarkening,
      blue: -edgeDarkening,
    }),
  ]);
}
