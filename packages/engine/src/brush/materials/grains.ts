import type { GrainName } from "./brush-material";

/** A grain repeats after this many pixels. */
export const GRAIN_SIZE = 256;

/** A height field: fractal noise plus a regular pattern. */
interface Grain {
  /** In cycles per pixel. */
  readonly noiseFrequency: readonly [x: number, y: number];
  readonly octaveCount: number;
  readonly noiseGain: number;
  /** Whole cycles per `GRAIN_SIZE`, so that the texture tiles. */
  readonly patternCycles: readonly [x: number, y: number];
  readonly patternGain: number;
}

const NO_PATTERN = { patternCycles: [0, 0], patternGain: 0 } as const;

export const GRAINS: Record<GrainName, Grain> = {
  smooth: { noiseFrequency: [0.55, 0.55], octaveCount: 2, noiseGain: 2.2, ...NO_PATTERN },
  drawing: { noiseFrequency: [0.32, 0.36], octaveCount: 2, noiseGain: 2.2, ...NO_PATTERN },
  laid: {
    noiseFrequency: [0.26, 0.15],
    octaveCount: 3,
    noiseGain: 2,
    patternCycles: [43, 0],
    patternGain: 0.08,
  },
  rough: { noiseFrequency: [0.14, 0.16], octaveCount: 3, noiseGain: 2.1, ...NO_PATTERN },
  coldPress: { noiseFrequency: [0.13, 0.13], octaveCount: 3, noiseGain: 1.5, ...NO_PATTERN },
  canvas: {
    noiseFrequency: [0.12, 0.12],
    octaveCount: 3,
    noiseGain: 1.1,
    patternCycles: [40, 40],
    patternGain: 0.3,
  },
  dots: {
    noiseFrequency: [0.1, 0.1],
    octaveCount: 1,
    noiseGain: 0,
    patternCycles: [16, 16],
    patternGain: 0.5,
  },
};

/** Red is the depth of the surface, from 0 at a peak to 1 in a valley. Green is smooth, broad noise. */
export const GRAIN_SKSL = `
uniform shader fineNoise;
uniform shader broadNoise;
uniform float noiseGain;
uniform float2 patternCycles;
uniform float patternGain;

half4 main(float2 position) {
  float2 wave = cos(position * patternCycles * ${(2 * Math.PI) / GRAIN_SIZE});
  float noise = unpremul(fineNoise.eval(position)).r - 0.5;
  float depth = 0.5 + noiseGain * noise + patternGain * wave.x * wave.y;
  float broad = 0.5 + 1.5 * (unpremul(broadNoise.eval(position)).g - 0.5);
  return half4(saturate(depth), saturate(broad), 0, 1);
}`;
