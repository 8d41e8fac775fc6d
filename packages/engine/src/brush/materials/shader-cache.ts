import {
  FilterMode,
  MipmapMode,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import type { GrainName } from "./brush-material";
import { GRAIN_SIZE, GRAIN_SKSL, GRAINS } from "./grains";

// In cycles per pixel.
const FIBER_FREQUENCY = 0.62;
const BROAD_FREQUENCY = 8 / GRAIN_SIZE;
const OCTAVE_COUNTS = { fiber: 1, tooth: 2, broad: 4 };
const NOISE_SEED = 7;

export function createRepeatingShader(image: SkImage): SkShader {
  return image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Nearest,
    MipmapMode.None,
  );
}

/** Compiled SkSL programs and grain textures. */
export class ShaderCache {
  private readonly effects = new Map<string, SkRuntimeEffect>();
  private readonly grainImages = new Map<GrainName, SkImage>();

  constructor(private readonly graphics: Graphics) {}

  getEffect(source: string): SkRuntimeEffect {
    const effect = this.effects.get(source) ?? this.graphics.skia.RuntimeEffect.Make(source);
    if (effect === null) throw new Error(`source is not valid SkSL: ${source}`);
    this.effects.set(source, effect);
    return effect;
  }

  /** Repeats a grain from the artwork's origin. The caller disposes the shader. */
  createGrainShader(name: GrainName): SkShader {
    const image = this.grainImages.get(name) ?? this.renderGrain(name);
    this.grainImages.set(name, image);
    return createRepeatingShader(image);
  }

  private renderGrain(name: GrainName): SkImage {
    const { frequency, gains, patternCycles = [0, 0] } = GRAINS[name];
    const noises = [
      this.createNoise(FIBER_FREQUENCY, FIBER_FREQUENCY, OCTAVE_COUNTS.fiber),
      this.createNoise(...frequency, OCTAVE_COUNTS.tooth),
      this.createNoise(BROAD_FREQUENCY, BROAD_FREQUENCY, OCTAVE_COUNTS.broad),
    ];
    const uniforms = [...gains, ...patternCycles];
    const shader = this.getEffect(GRAIN_SKSL).makeShaderWithChildren(uniforms, noises);
    const paint = createPaint(this.graphics);
    paint.setShader(shader);
    const size = { width: GRAIN_SIZE, height: GRAIN_SIZE };
    const image = renderImage(this.graphics, size, (canvas) => canvas.drawPaint(paint));
    for (const resource of [paint, shader, ...noises]) resource.dispose();
    return image;
  }

  private createNoise(frequencyX: number, frequencyY: number, octaveCount: number): SkShader {
    const { Shader } = this.graphics.skia;
    return Shader.MakeFractalNoise(
      frequencyX,
      frequencyY,
      octaveCount,
      NOISE_SEED,
      GRAIN_SIZE,
      GRAIN_SIZE,
    );
  }
}
