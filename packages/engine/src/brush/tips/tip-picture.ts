import {
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkPathBuilder,
  type SkPicture,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { interpolateValue } from "../../geometry/scalar";
import { recordPicture } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getRandomValue } from "../random";
import type { BrushTip, ParticleTip } from "./brush-tip";
import { encodeCoverage } from "./coverage-color";
import { getNibOutline } from "./nib-outline";
import { createParticle } from "./particles";

const TIP_BOUNDS = { x: -1, y: -1, width: 2, height: 2 };
const FALLOFF_STOP_COUNT = 12;

interface TipContext {
  readonly skia: Graphics["skia"];
  readonly canvas: SkCanvas;
  readonly paint: SkPaint;
  readonly variant: number;
}

function drawGradientDisc(
  { skia, canvas, paint }: TipContext,
  radius: number,
  colors: SkColor[],
  positions: number[] | null,
): void {
  const center = { x: 0, y: 0 };
  const shader = skia.Shader.MakeRadialGradient(center, radius, colors, positions, TileMode.Clamp);
  paint.setColor(encodeCoverage(1));
  paint.setShader(shader);
  canvas.drawCircle(0, 0, radius, paint);
  paint.setShader(null);
  shader.dispose();
}

function drawShape(
  { skia, canvas, paint }: TipContext,
  addContours: (builder: SkPathBuilder) => void,
): void {
  const builder = skia.PathBuilder.Make();
  addContours(builder);
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

function drawRoundTip(context: TipContext, hardness: number): void {
  if (hardness === 1) {
    context.canvas.drawCircle(0, 0, 0.5, context.paint);
    return;
  }
  const fractions = Array.from(
    { length: FALLOFF_STOP_COUNT + 1 },
    (_, index) => index / FALLOFF_STOP_COUNT,
  );
  const colors = fractions.map((fraction) =>
    encodeCoverage(Math.cos((fraction * Math.PI) / 2) ** 2),
  );
  const positions = fractions.map((fraction) => interpolateValue(hardness, 1, fraction));
  drawGradientDisc(context, 0.5, colors, positions);
}

function drawParticleTip({ canvas, paint, variant }: TipContext, tip: ParticleTip): void {
  for (let index = 0; index < tip.particleCount; index++) {
    const { bounds, alpha, tone } = createParticle(tip, variant, index);
    paint.setColor(encodeCoverage(alpha, tone));
    canvas.drawOval(bounds, paint);
  }
}

function drawBeamTip(context: TipContext): void {
  const colors = [1, 1, 0.14, 0.075, 0.035, 0.012, 0].map((alpha) => encodeCoverage(alpha));
  drawGradientDisc(context, 0.5, colors, [0, 0.06, 0.14, 0.3, 0.5, 0.75, 1]);
}

function drawStarRays(context: TipContext, radius: number, color: SkColor): void {
  const waist = radius * 0.01;
  context.paint.setColor(color);
  drawShape(context, (builder) =>
    builder
      .moveTo(0, -radius)
      .quadTo(waist, -waist, radius * 0.8, 0)
      .quadTo(waist, waist, 0, radius)
      .quadTo(-waist, waist, -radius * 0.8, 0)
      .quadTo(-waist, -waist, 0, -radius),
  );
}

function drawStarTip(context: TipContext): void {
  drawGradientDisc(
    context,
    0.36,
    [0.55, 0.22, 0.06, 0].map((alpha) => encodeCoverage(alpha)),
    null,
  );
  if (context.variant % 2 === 1) {
    context.canvas.rotate(45, 0, 0);
    drawStarRays(context, 0.26, encodeCoverage(0.8));
    context.canvas.rotate(-45, 0, 0);
  }
  drawStarRays(context, 0.5, encodeCoverage(1, 0.1));
  drawStarRays(context, 0.15, encodeCoverage(1, 0.85));
}

function drawLensTip(context: TipContext): void {
  const tone = 0.35 * getRandomValue(context.variant, 0, 0);
  const hueShift = getRandomValue(context.variant, 0, 1);
  const blur = interpolateValue(0.03, 0.3, getRandomValue(context.variant, 0, 2) ** 2);
  const colors = [0.6, 0.7, 1 - blur, 0].map((alpha) => encodeCoverage(alpha, tone, hueShift));
  drawGradientDisc(context, 0.5, colors, [0, 0.86 - blur, 1 - blur, 1]);
}

function drawTip(context: TipContext, tip: BrushTip): void {
  switch (tip.shape) {
    case "round":
      return drawRoundTip(context, tip.hardness);
    case "nib":
      return drawShape(context, (builder) => builder.addPoly(getNibOutline(tip), true));
    case "particles":
      return drawParticleTip(context, tip);
    case "beam":
      return drawBeamTip(context);
    case "star":
      return drawStarTip(context);
    case "lens":
      return drawLensTip(context);
  }
}

/** Records a tip of diameter 1 around the origin. `variant` seeds its random details. */
export function recordTipPicture(graphics: Graphics, tip: BrushTip, variant: number): SkPicture {
  const { skia } = graphics;
  return recordPicture(graphics, TIP_BOUNDS, (canvas) => {
    const paint = skia.Paint();
    paint.setColor(encodeCoverage(1));
    drawTip({ skia, canvas, paint, variant }, tip);
    paint.dispose();
  });
}
