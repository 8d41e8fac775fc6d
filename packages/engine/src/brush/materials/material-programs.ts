import type { BrushMaterial } from "./brush-material";

// Every program receives a position inside one tile. `dabs` is that tile of accumulated coverage,
// encoded as `encodeCoverage` describes, and `origin` is the tile's position in the artwork.
const COMMON_SKSL = `
uniform shader dabs;
uniform shader color;
uniform float2 origin;
`;

const PIGMENT_SKSL = `${COMMON_SKSL}
uniform shader grain;
uniform float threshold;
uniform float grainDepth;
uniform float softness;
uniform float opacity;

half4 main(float2 position) {
  half4 dab = dabs.eval(position);
  half4 result = half4(0);
  if (dab.a > threshold) {
    float depth = grain.eval(position + origin).r;
    float alpha = saturate((dab.a - threshold - depth * grainDepth) / softness) * opacity;
    half3 variation = dab.rgb / dab.a;
    half3 rgb = color.eval(position).rgb;
    rgb = mix(rgb, rgb.brg, 0.35 * variation.b);
    rgb = mix(rgb * (1 - variation.g), half3(1), variation.r);
    result = half4(rgb, 1) * alpha;
  }
  return result;
}`;

const WASH_SKSL = `${COMMON_SKSL}
uniform shader grain;
uniform shader smoothGrain;
uniform float opacity;
uniform float edgeDarkening;
uniform float bleed;
uniform float softness;
uniform float granulation;
uniform float mottling;

// Enlarges and rotates the broad noise, so that its repetition does not line up with the grain's.
const float2x2 MOTTLING_TRANSFORM = float2x2(0.21, 0.09, -0.09, 0.21);

half4 main(float2 position) {
  float coverage = dabs.eval(position).a;
  half4 result = half4(0);
  if (coverage > 0) {
    float depth = grain.eval(position + origin).r;
    float broad = smoothGrain.eval(MOTTLING_TRANSFORM * (position + origin)).g;
    float shore = bleed * mix(1 - broad, depth, 0.3);
    float wetness = saturate((coverage - shore) / (1 - shore));
    float rim = (1 - wetness) * (1 - wetness);
    float density = opacity * (1 + mottling * (2 * broad - 1)) + edgeDarkening * rim;
    density *= 1 + granulation * (2 * depth - 1) * (0.4 + broad);
    result = color.eval(position) * (saturate(density) * smoothstep(0, softness, wetness));
  }
  return result;
}`;

const GLOW_SKSL = `${COMMON_SKSL}
half4 main(float2 position) {
  float coverage = dabs.eval(position).a;
  float core = smoothstep(0.72, 0.95, coverage);
  return half4(mix(color.eval(position).rgb, half3(1), 0.92 * core), 1) * saturate(coverage * 1.3);
}`;

interface MaterialProgram {
  readonly source: string;
  /** The uniforms that follow `origin`. */
  readonly uniforms: readonly number[];
}

/** Returns null for a flat material, which a color filter draws faster than a program. */
export function getMaterialProgram(material: BrushMaterial): MaterialProgram | null {
  switch (material.kind) {
    case "flat":
      return null;
    case "pigment": {
      const { threshold, grainDepth, softness, opacity } = material;
      return { source: PIGMENT_SKSL, uniforms: [threshold, grainDepth, softness, opacity] };
    }
    case "wash": {
      const { opacity, edgeDarkening, bleed, softness, granulation, mottling } = material;
      const uniforms = [opacity, edgeDarkening, bleed, softness, granulation, mottling];
      return { source: WASH_SKSL, uniforms };
    }
    case "glow":
      return { source: GLOW_SKSL, uniforms: [] };
  }
}
