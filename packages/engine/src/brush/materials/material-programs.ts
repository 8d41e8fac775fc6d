import { clampValue, interpolateValue } from "../../geometry/scalar";
import { getRandomValue } from "../random";
import type { StrokeOptions } from "../stroke-options";
import type { PigmentMaterial, WashMaterial } from "./brush-material";
import { GRAIN_SIZE } from "./grains";

// Below this brush size in pixels, or this flow, the grain's effect fades out.
const MIN_GRAINED_SIZE = 4;
const MIN_GRAINED_FLOW = 0.2;
/** The share of its pigment that a wash keeps as the flow nears 0. */
const MIN_WASH_CONCENTRATION = 0.35;
/** In pixels. A sharper edge is aliased. */
const MIN_WASH_EDGE_WIDTH = 2;
/** Brush sizes between which a glow's core fades in. A thinner halo cannot outline it on white. */
const GLOW_CORE_SIZES = { start: 10, end: 20 };

// Positions are artwork coordinates. `dabs` is the accumulated coverage, encoded as
// `encodeCoverage` describes. The branches skip work: the CPU runs these programs for each pixel.
const COMMON_SKSL = `
uniform shader dabs;
uniform shader color;
`;

const HUE_SKSL = "rgb = saturate(rgb + 0.3 * dab.b / dab.a * (rgb.gbr - rgb.brg));";

const TONE_SKSL = `
    half tone = (dab.r - dab.g) / dab.a + relief * (1 - 2 * depth);
    rgb = rgb * (1 - abs(tone)) + max(tone, 0);`;

function createPigmentSksl(colorStatements: string): string {
  return `${COMMON_SKSL}
uniform shader grain;
uniform half coverageScale;
uniform half depthScale;
uniform half depositOffset;
uniform half depositWeight;
uniform half dustWeight;
uniform half relief;

half4 main(float2 position) {
  half4 dab = dabs.eval(position);
  if (dab.a > 0) {
    half depth = grain.eval(position).r;
    half3 rgb = color.eval(position).rgb;
    ${colorStatements}
    half deposit = saturate(dab.a * coverageScale + depth * depthScale + depositOffset);
    dab = half4(rgb, 1) * (deposit * depositWeight + dab.a * dustWeight);
  }
  return dab;
}`;
}

const WASH_SKSL = `${COMMON_SKSL}
uniform shader grain;
uniform float opacity;
uniform float edgeDarkening;
uniform float bleed;
uniform float softness;
uniform float granulation;
uniform float mottling;
uniform float2 mottlingOffset;

half4 main(float2 position) {
  float coverage = dabs.eval(position).a;
  float alpha = 0;
  if (coverage > 0) {
    half2 paper = grain.eval(position).rg;
    float edgeCoverage = bleed * mix(paper.g, paper.r, 0.3);
    float dryness = saturate((1 - coverage) / (1 - edgeCoverage));
    float variation = granulation * (paper.r - 0.5);
    if (mottling > 0) {
      // The broad noise, enlarged. Displacing it by the grain hides the edges of its texels.
      float pooling = grain.eval(0.23 * position + mottlingOffset + 3 * paper.r).g;
      variation += mottling * (pooling - 0.5);
    }
    float density = (opacity + edgeDarkening * dryness * dryness) * (1 + 2 * variation);
    alpha = saturate(density) * min((1 - dryness) / softness, 1);
  }
  return color.eval(position) * alpha;
}`;

const GLOW_SKSL = `${COMMON_SKSL}
uniform float coreStrength;

half4 main(float2 position) {
  float coverage = dabs.eval(position).a;
  float core = coreStrength * smoothstep(0.72, 0.95, coverage);
  return half4(mix(color.eval(position).rgb, half3(1), 0.92 * core), 1) * saturate(coverage * 1.3);
}`;

export interface MaterialProgram {
  readonly source: string;
  readonly uniforms: number[];
}

/** From 0 to 1. A line that is thinner than the grain could fall between its peaks. */
function getThinness({ size }: StrokeOptions): number {
  return Math.max(1 - size / MIN_GRAINED_SIZE, 0);
}

/** From 0 to 1. At a low flow, coverage could stay below the material's threshold everywhere. */
function getFaintness({ brush }: StrokeOptions): number {
  return Math.max(1 - brush.flow / MIN_GRAINED_FLOW, 0);
}

/** Leaves out the color variations that the brush does not use, which would double the cost. */
function getPigmentProgram(material: PigmentMaterial, options: StrokeOptions): MaterialProgram {
  const { tip } = options.brush;
  const { threshold, grainDepth, softness, opacity, relief } = material;
  const variesHue = tip.shape === "lens";
  const variesTone =
    variesHue ||
    tip.shape === "star" ||
    (tip.shape === "particles" && tip.toneVariation > 0) ||
    relief > 0;
  // A halftone's dots shrink at a low flow rather than vanish.
  const faintness = material.grain === "dots" ? 0 : getFaintness(options);
  const dust = Math.max(material.dust, getThinness(options), faintness);
  // deposit = (coverage − depth × grainDepth − threshold) / softness
  const depositTerms = [1, -grainDepth, -threshold].map((term) => term / softness);
  return {
    source: createPigmentSksl((variesHue ? HUE_SKSL : "") + (variesTone ? TONE_SKSL : "")),
    uniforms: [...depositTerms, (1 - dust) * opacity, dust * opacity, relief],
  };
}

function getWashProgram(material: WashMaterial, options: StrokeOptions): MaterialProgram {
  const { brush, size, seed } = options;
  const { granulation, mottling } = material;
  // A pool looks the same at any coverage above its edge, so the flow also dilutes it.
  const concentration = interpolateValue(MIN_WASH_CONCENTRATION, 1, brush.flow);
  const opacity = material.opacity * concentration;
  const edgeDarkening = material.edgeDarkening * concentration;
  const bleed = material.bleed * (1 - Math.max(getThinness(options), getFaintness(options)));
  const softness = clampValue(MIN_WASH_EDGE_WIDTH / size, material.softness, 1);
  const uniforms = [opacity, edgeDarkening, bleed, softness, granulation, mottling];
  // Each stroke pools differently, or glazes would repeat the pattern of the wash below them.
  const offset = [0, 1].map((axis) => GRAIN_SIZE * getRandomValue(seed, 0, axis));
  return { source: WASH_SKSL, uniforms: [...uniforms, ...offset] };
}

/** Returns null for a flat material, which a color filter draws faster than a program. */
export function getMaterialProgram(options: StrokeOptions): MaterialProgram | null {
  const { material } = options.brush;
  switch (material.kind) {
    case "flat":
      return null;
    case "pigment":
      return getPigmentProgram(material, options);
    case "wash":
      return getWashProgram(material, options);
    case "glow": {
      const { start, end } = GLOW_CORE_SIZES;
      const coreStrength = clampValue((options.size - start) / (end - start), 0, 1);
      return { source: GLOW_SKSL, uniforms: [coreStrength] };
    }
  }
}
