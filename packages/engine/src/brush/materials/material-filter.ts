import {
  BlendMode,
  type SkColor,
  type SkColorFilter,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { clampValue, interpolateValue } from "../../geometry/scalar";
import {
  chainColorFilters,
  type ColorMatrix,
  createMatrixFilter,
  type MatrixRow,
} from "../../graphics/color-filters";
import type { Graphics } from "../../graphics/graphics";
import type { StrokeOptions } from "../stroke-options";
import type { PigmentMaterial, WashMaterial } from "./brush-material";

// Each filter receives the accumulated dabs, encoded as `encodeCoverage` describes and multiplied by
// the material's texture. On the CPU, color matrices are several times faster than an SkSL program.

/** Source-over in 8 bits stalls a few levels below full coverage, which this gain makes up. */
const COVERAGE_GAIN = 255 / 249;
// Below this brush size in pixels, or this flow, the grain's effect fades out.
const MIN_GRAINED_SIZE = 4;
const MIN_GRAINED_FLOW = 0.2;

/** The share of its pigment that a wash keeps as the flow nears 0. */
const MIN_WASH_CONCENTRATION = 0.35;
/** In pixels. A sharper edge is aliased. */
const MIN_WASH_EDGE_WIDTH = 2;
const MAX_WASH_SOFTNESS = 0.99;
/** How much the broad noise and the grain's depth each displace a wash's edge. */
const WASH_EDGE_WEIGHTS = { broad: 0.7, depth: 0.3 };

/** Brush sizes between which a glow's core fades in. A thinner halo cannot outline it on white. */
const GLOW_CORE_SIZES = { start: 10, end: 20 };
/** Coverages between which a glow turns from the stroke color to its core. */
const GLOW_CORE_COVERAGES = { start: 0.745, end: 0.925 };
const GLOW_CORE_WHITENESS = 0.92;
const GLOW_HALO_GAIN = 1.3;
const MAX_HUE_SHIFT = 0.25;

interface FilterContext {
  readonly graphics: Graphics;
  readonly options: StrokeOptions;
  readonly color: SkColor;
}

/** Returns the red, green and blue rows, each from that channel's value in `color`. */
function createColorRows(color: SkColor, getRow: (value: number) => MatrixRow): ColorMatrix {
  const [red, green, blue] = Array.from(color, getRow);
  return { red, green, blue };
}

/** From 0 to 1. A line that is thinner than the grain could fall between its peaks. */
function getThinness({ size }: StrokeOptions): number {
  return Math.max(1 - size / MIN_GRAINED_SIZE, 0);
}

/** From 0 to 1. At a low flow, coverage could stay below the material's threshold everywhere. */
function getFaintness({ brush }: StrokeOptions): number {
  return Math.max(1 - brush.flow / MIN_GRAINED_FLOW, 0);
}

function createTintFilter({ graphics, color }: FilterContext, alpha: MatrixRow): SkColorFilter {
  const colorRows = createColorRows(color, (value) => ({ offset: value }));
  return createMatrixFilter(graphics, { ...colorRows, alpha });
}

/** The texture puts the grain's depth in blue. */
function createPigmentFilter(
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

/** The texture puts the mottling in red, the broad noise in green and the grain's depth in blue. */
function createWashFilter(context: FilterContext, material: WashMaterial): SkColorFilter {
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
