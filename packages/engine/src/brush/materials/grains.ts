import type { SkCanvas, SkShader } from "@shopify/react-native-skia/lib/module/skia/types";

import { createMatrixFilter } from "../../graphics/color-filters";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getRuntimeEffect } from "../../graphics/runtime-effect";
import { TILE_SIZE } from "../../tiles/tile";
import type { GrainName } from "./brush-material";

/** A grain repeats in every tile. */
export const GRAIN_SIZE = TILE_SIZE;

// In cycles per pixel.
const FIBER_FREQUENCY = [0.62, 0.62] as const;
const BROAD_FREQUENCY = [8 / GRAIN_SIZE, 8 / GRAIN_SIZE] as const;
const OCTAVE_COUNTS = { fiber: 1, tooth: 2, broad: 4 };
const NOISE_SEED = 7;
/** Spreads the broad noise over most of the range from 0 to 1. */
const BROAD_CONTRAST = 1.6;

/** A height field: noise at three scales plus a regular pattern. */
interface Grain {
  /** Of the tooth, which is the middle scale, in cycles per pixel. */
  readonly frequency: readonly [x: number, y: number];
  readonly gains: readonly [fiber: number, tooth: number, broad: number, pattern: number];
  /** Whole cycles per `GRAIN_SIZE`, so that the texture tiles. */
  readonly patternCycles?: readonly [x: number, y: number];
}

const GRAINS: Record<GrainName, Grain> = {
  smooth: { frequency: [0.3, 0.38], gains: [1.8, 1.2, 0.25, 0] },
  drawing: { frequency: [0.24, 0.3], gains: [1.3, 1.7, 0.45, 0] },
  laid: { frequency: [0.22, 0.2], gains: [1.4, 1.5, 0.6, 0.08], patternCycles: [43, 0] },
  rough: { frequency: [0.15, 0.17], gains: [0.7, 1.9, 0.6, 0] },
  coldPress: { frequency: [0.17, 0.17], gains: [0.8, 1.4, 0.4, 0] },
  canvas: { frequency: [0.2, 0.2], gains: [0.3, 1, 0.7, 0.22], patternCycles: [44, 44] },
  dots: { frequency: [0.1, 0.1], gains: [0, 0, 0, 0.5], patternCycles: [16, 16] },
};

const GRAIN_SKSL = `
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
  return half4(1, 1, saturate(depth), 1);
}`;

function createNoiseShader(
  { skia }: Graphics,
  frequency: Grain["frequency"],
  octaveCount: number,
): SkShader {
  return skia.Shader.MakeFractalNoise(
    ...frequency,
    octaveCount,
    NOISE_SEED,
    GRAIN_SIZE,
    GRAIN_SIZE,
  );
}

/** Fills `canvas` with white whose blue channel is the depth, from 0 at a peak to 1 in a valley. */
export function drawGrain(graphics: Graphics, canvas: SkCanvas, name: GrainName): void {
  const { frequency, gains, patternCycles = [0, 0] } = GRAINS[name];
  const noises = [
    createNoiseShader(graphics, FIBER_FREQUENCY, OCTAVE_COUNTS.fiber),
    createNoiseShader(graphics, frequency, OCTAVE_COUNTS.tooth),
    createNoiseShader(graphics, BROAD_FREQUENCY, OCTAVE_COUNTS.broad),
  ];
  const uniforms = [...gains, ...patternCycles];
  const shader = getRuntimeEffect(graphics, GRAIN_SKSL).makeShaderWithChildren(uniforms, noises);
  const paint = createPaint(graphics);
  paint.setShader(shader);
  canvas.drawPaint(paint);
  for (const resource of [paint, shader, ...noises]) resource.dispose();
}

/** Fills `canvas` with white whose `channel` is the broad noise that every grain shares. */
export function drawBroadNoise(
  graphics: Graphics,
  canvas: SkCanvas,
  channel: "red" | "green",
): void {
  const shader = createNoiseShader(graphics, BROAD_FREQUENCY, OCTAVE_COUNTS.broad);
  const full = { offset: 1 };
  const colorFilter = createMatrixFilter(graphics, {
    red: full,
    green: full,
    blue: full,
    alpha: full,
    [channel]: { alpha: BROAD_CONTRAST, offset: (1 - BROAD_CONTRAST) / 2 },
  });
  const paint = createPaint(graphics);
  paint.setShader(shader);
  paint.setColorFilter(colorFilter);
  canvas.drawPaint(paint);
  for (const resource of [paint, shader, colorFilter]) resource.dispose();
}
