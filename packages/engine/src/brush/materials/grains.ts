import type { GrainName } from "./brush-material";

/** A grain repeats after this many pixels. */
export const GRAIN_SIZE = 256;

/** A height field: noise at three scales plus a regular pattern. */
interface Grain {
  /** Of the tooth, which is the middle scale, in cycles per pixel. */
  readonly frequency: readonly [x: number, y: number];
  readonly gains: readonly [fiber: number, tooth: number, broad: number, pattern: number];
  /** Whole cycles per `GRAIN_SIZE`, so that the texture tiles. */
  readonly patternCycles?: readonly [x: number, y: number];
}

export const GRAINS: Record<GrainName, Grain> = {
  smooth: { frequency: [0.3, 0.38], gains: [1.8, 1.2, 0.25, 0] },
  drawing: { frequency: [0.24, 0.3], gains: [1.3, 1.7, 0.45, 0] },
  laid: { frequency: [0.22, 0.2], gains: [1.4, 1.5, 0.6, 0.08], patternCycles: [43, 0] },
  rough: { frequency: [0.15, 0.17], gains: [0.7, 1.9, 0.6, 0] },
  coldPress: { frequency: [0.17, 0.17], gains: [0.8, 1.4, 0.4, 0] },
  canvas: { frequency: [0.2, 0.2], gains: [0.3, 1, 0.7, 0.22], patternCycles: [44, 44] },
  dots: { frequency: [0.1, 0.1], gains: [0, 0, 0, 0.5], patternCycles: [16, 16] },
};

/** Red is the depth of the surface, from 0 at a peak to 1 in a valley. Green is the broad noise. */
export const GRAIN_SKSL = `
uniform shader fiberNoise;
uniform shader toothNoise;
uniform shader broadNoise;
uniform float4 gains;
uniform float2 patternCycles;

half4 main(float2 position) {
  float2 wave = cos(position * patternCycles * ${(2 * Math.PI) / GRAIN_SIZE});
  float fiber = fiberNoise.eval(position).a - 0.5;
  float tooth = toothNoise.eval(position).a - 0.5;
  float broad = broadNoise.eval(position).a - 0.5;
  float depth = 0.5 + dot(gains, float4(fiber, tooth, broad, wave.x * wave.y));
  return half4(saturate(depth), saturate(0.5 + 1.6 * broad), 0, 1);
}`;
