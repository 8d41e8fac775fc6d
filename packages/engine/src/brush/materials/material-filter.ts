import type { SkColorFilter } from "@shopify/react-native-skia/lib/module/skia/types";

import { clampValue } from "../../geometry/scalar";
import {
  chainColorFilters,
  createMatrixFilter,
  type MatrixRow,
} from "../../graphics/color-filters";
import { createColorRows, createTintFilter, type FilterContext } from "./filter-context";
import { createPigmentFilter } from "./pigment-filter";
import { createWashFilter } from "./wash-filter";

// Each filter receives the accumulated dabs, encoded as `encodeCoverage` describes and multiplied by
// the material's texture. On the CPU, color matrices are several times faster than an SkSL program.

/** Source-over in 8 bits stalls a few levels below full coverage, which this gain makes up. */
const COVERAGE_GAIN = 255 / 249;
/** Brush sizes between which a glow's core fades in. A thinner halo cannot outline it on white. */
const GLOW_CORE_SIZES = { start: 10, end: 20 };
/** Coverages between which a glow turns from the stroke color to its core. */
const GLOW_CORE_COVERAGES = { start: 0.745, end: 0.925 };
const GLOW_CORE_WHITENESS = 0.92;
const GLOW_HALO_GAIN = 1.3;
const MAX_HUE_SHIFT = 0.25;

function createGlowFilter({ graphics, options, color }: FilterContext): SkColorFilter {
  const sizeFraction =
    (options.size - GLOW_CORE_SIZES.start) / (GLOW_CORE_SIZES.end - GLOW_CORE_SIZES.start);
  const whiteness = GLOW_CORE_WHITENESS * clampValue(sizeFraction, 0, 1);
  const { start, end } = GLOW_CORE_COVERAGES;
  const core = { alpha: 1 / (end - start), offset: -start / (end - start) };
  const colorRows = createColorRows(color, (value) => ({
    red: whiteness * (1 - value),
    offset: value,
  }));
  return chainColorFilters(graphics, [
    createMatrixFilter(graphics, { red: core }),
    createMatrixFilter(graphics, { ...colorRows, alpha: { alpha: GLOW_HALO_GAIN } }),
  ]);
}

function createLightFilter({ graphics, color }: FilterContext): SkColorFilter {
  const [red = 0, green = 0, blue = 0] = color;
  // channel = value + tone × (1 − value) + hueShift × shift
  function createRow(value: number, hueDirection: number): MatrixRow {
    const shift = MAX_HUE_SHIFT * hueDirection;
    return { red: value - 1, blue: -shift, offset: 1 + shift };
  }
  return createMatrixFilter(graphics, {
    red: createRow(red, green - blue),
    green: createRow(green, blue - red),
    blue: createRow(blue, red - green),
  });
}

/** Returns the filter that turns dabs into the brush's material in `color`. The caller disposes it. */
export function createMaterialFilter(context: FilterContext): SkColorFilter {
  const { material } = context.options.brush;
  switch (material.kind) {
    case "flat":
      return createTintFilter(context, { alpha: material.opacity * COVERAGE_GAIN });
    case "pigment":
      return createPigmentFilter(context, material);
    case "wash":
      return createWashFilter(context, material);
    case "glow":
      return createGlowFilter(context);
    case "light":
      return createLightFilter(context);
  }
}
