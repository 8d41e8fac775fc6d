import { getRandomValue } from "../random";
import type { StrokeOptions } from "../stroke-options";
import { GRAIN_SIZE } from "./grains";

/** Below this brush size, in pixels, the grain's effect fades out. */
const MIN_GRAINED_SIZE = 4;

// Positions are artwork coordinates. `dabs` is the accumulated coverage, encoded as
// `encodeCoverage` describes. The branches skip work: the CPU runs these programs for each pixel.
const COMMON_SKSL = `
uniform shader dabs;
uniform shader color;
`;

const PIGMENT_SKSL = `${COMMON_SKSL}
uniform shader grain;
uniform float threshold;
uniform float grainDepth;
uniform float softness;
uniform float opacity;
uniform float dust;
uniform float relief;

half4 main(float2 position) {
  half4 dab = dabs.eval(position);
  half4 result = half4(0);
  if (dab.a > 0) {
    float depth = grain.eval(position).r;
    result = color.eval(position);
    if (dab.r + dab.g + dab.b + relief > 0) {
      float tone = (dab.r - dab.g) / dab.a + relief * (1 - 2 * depth);
      if (dab.b > 0) result = saturate(result + 0.3 * dab.b / dab.a * (result.gbra - result.brga));
      result.rgb = result.rgb * (1 - abs(tone)) + max(tone, 0);
    }
    float deposit = saturate((dab.a - threshold - depth * grainDepth) / softness);
    result *= mix(deposit, dab.a, dust) * opacity;
  }
  return result;
}`;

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
half4 main(float2 position) {
  float coverage = dabs.eval(position).a;
  float core = smoothstep(0.72, 0.95, coverage);
  return half4(mix(color.eval(position).rgb, half3(1), 0.92 * core), 1) * saturate(coverage * 1.3);
}`;

export interface MaterialProgram {
  readonly source: string;
  readonly uniforms: number[];
}

/** Returns null for a flat material, which a color filter draws faster than a program. */
export function getMaterialProgram({
  brush: { material },
  size,
  seed,
}: StrokeOptions): MaterialProgram | null {
  switch (material.kind) {
    case "flat":
      return null;
    case "pigment": {
      const { threshold, grainDepth, softness, opacity, relief } = material;
      // A line that is thinner than the grain could fall between its peaks and leave no mark.
      const dust = Math.max(material.dust, 1 - size / MIN_GRAINED_SIZE);
      return {
        source: PIGMENT_SKSL,
        uniforms: [threshold, grainDepth, softness, opacity, dust, relief],
      };
    }
    case "wash": {
      const { opacity, edgeDarkening, bleed, softness, granulation, mottling } = material;
      const uniforms = [opacity, edgeDarkening, bleed, softness, granulation, mottling];
      // Each stroke pools differently, or glazes would repeat the pattern of the wash below them.
      const offset = [0, 1].map((axis) => GRAIN_SIZE * getRandomValue(seed, 0, axis));
      return { source: WASH_SKSL, uniforms: [...uniforms, ...offset] };
    }
    case "glow":
      return { source: GLOW_SKSL, uniforms: [] };
  }
}
