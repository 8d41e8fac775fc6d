import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect } from "../geometry/rect";
import { interpolateValue } from "../geometry/scalar";
import { createPaint } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getRuntimeEffect } from "../graphics/runtime-effect";
import type { ContentImage } from "../transform/content-image";
import type { PaperMap } from "./paper-map";
import type { SketchLevels } from "./sketch-levels";

/** Solid ink fades out at this fraction of the luminance of well-lit paper. */
const MAX_SOLID_INK_RATIO = 0.28;

// Flat-field correction: dividing by the paper cancels the light's brightness and color.
const SHADER_SOURCE = `
uniform shader sketch;
uniform shader paper;
uniform float paperLuminance;
uniform float transparentDarkness;
uniform float opaqueDarkness;

const float EPSILON = 0.002;

half4 main(float2 position) {
  float4 pixel = sketch.eval(position);
  float4 paperPixel = paper.eval(position);
  float luminance = (pixel.r + pixel.g + pixel.b) / max(3 * pixel.a, EPSILON);
  float darkness = 1 - luminance * paperPixel.a / max(paperPixel.r, EPSILON);
  float line = saturate((darkness - transparentDarkness) / (opaqueDarkness - transparentDarkness));
  // A wide area of ink remains in the paper map, but is darker than any shadow.
  float solidInk = 1 - smoothstep(0.2, ${MAX_SOLID_INK_RATIO}, luminance / paperLuminance);
  return half4(0, 0, 0, max(line, solidInk) * pixel.a);
}`;

/** Sensor noise and compression artifacts stay below this darkness. */
const NOISE_DARKNESS = 0.025;

export interface Sketch extends ContentImage {
  readonly paper: PaperMap;
  readonly paperImage: SkImage;
  readonly levels: SketchLevels;
}

interface LineOptions {
  /** From 0 to 100. A higher strength keeps fainter marks. */
  readonly strength: number;
  readonly isSmooth: boolean;
  /** The parts of the sketch to draw. Defaults to all of it. */
  readonly rects?: readonly Rect[];
}

function getDarknessRange({ inkDarkness }: SketchLevels, strength: number): [number, number] {
  const fraction = strength / 100;
  const transparentDarkness = NOISE_DARKNESS + inkDarkness * 0.5 * (1 - fraction) ** 2;
  const opaqueDarkness = inkDarkness * interpolateValue(1.2, 0.5, fraction);
  return [transparentDarkness, opaqueDarkness];
}

/** Returns the luminance from which a pixel has no line. It and `paperLuminance` are from 0 to 255. */
export function getMinBlankLuminance(
  levels: SketchLevels,
  strength: number,
  paperLuminance: number,
): number {
  const [transparentDarkness] = getDarknessRange(levels, strength);
  return Math.max(
    paperLuminance * (1 - transparentDarkness),
    255 * levels.paperLuminance * MAX_SOLID_INK_RATIO,
  );
}

/** Draws the sketch's lines in black. */
export function drawLines(
  graphics: Graphics,
  canvas: SkCanvas,
  { image, bounds, paper, paperImage, levels }: Sketch,
  { strength, isSmooth, rects = [bounds] }: LineOptions,
): void {
  const { Clamp } = TileMode;
  const sketchMatrix = graphics.skia.Matrix().translate(bounds.x, bounds.y);
  const paperMatrix = graphics.skia
    .Matrix()
    .translate(paper.origin.x, paper.origin.y)
    .scale(paper.cellSize, paper.cellSize);
  const children = [
    isSmooth
      ? image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Linear, sketchMatrix)
      : image.makeShaderOptions(Clamp, Clamp, FilterMode.Nearest, MipmapMode.None, sketchMatrix),
    paperImage.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, paperMatrix),
  ];
  const effect = getRuntimeEffect(graphics, SHADER_SOURCE);
  const uniforms = [levels.paperLuminance, ...getDarknessRange(levels, strength)];
  const shader = effect.makeShaderWithChildren(uniforms, children);
  const paint = createPaint(graphics);
  paint.setShader(shader);
  for (const rect of rects) canvas.drawRect(rect, paint);
  for (const resource of [paint, shader, ...children, sketchMatrix, paperMatrix]) {
    resource.dispose();
  }
}
