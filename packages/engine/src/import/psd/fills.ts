// Photoshop stores no pixels for the shape and fill layers of 16-bit and 32-bit files, or of files
// saved without "Maximize compatibility", so those are drawn from their description.
import {
  BlendMode,
  type SkColor,
  type SkPaint,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";
import type { Color, EffectSolidGradient, ExtraGradientInfo, Layer as PsdLayer } from "ag-psd";

import type { Size } from "../../geometry/rect";
import { clampValue } from "../../geometry/scalar";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import type { Painter } from "./raster-painter";
import { encodeGamma } from "./rasters";

const MAX_GRADIENT_SCALE = 1000;

interface GradientStop {
  readonly color: SkColor;
  /** From 0 to 1. */
  readonly location: number;
}

interface GradientFill extends ExtraGradientInfo {
  readonly kind: "gradient";
  readonly colorStops: readonly GradientStop[];
  readonly opacityStops: readonly GradientStop[];
}

export type Fill = GradientFill | { readonly kind: "color"; readonly color: SkColor };

/** Returns red, green and blue from 0 to 1, or null for HSB and Lab. */
function getRgbChannels(color: Color): number[] | null {
  if ("r" in color) return [color.r, color.g, color.b].map((channel) => channel / 255);
  if ("fr" in color) return [color.fr, color.fg, color.fb];
  if (!("k" in color)) return null;
  const inks = "c" in color ? [color.c, color.m, color.y] : [0, 0, 0];
  return inks.map((ink) => (1 - ink / 255) * (1 - color.k / 255));
}

/** A 32-bit file can have channels over 1. Returns null for a damaged one that is not a number. */
function createColor(channels: readonly number[]): SkColor | null {
  if (channels.some(Number.isNaN)) return null;
  return Float32Array.from(channels, (channel) => clampValue(channel, 0, 1));
}

function convertColor(color: Color, isLinear: boolean): SkColor | null {
  const channels = getRgbChannels(color);
  return channels && createColor([...(isLinear ? channels.map(encodeGamma) : channels), 1]);
}

/** Returns null when there is no stop, or one whose color cannot be converted. */
function convertStops<Stop extends { readonly location: number }>(
  sourceStops: readonly Stop[],
  getColor: (stop: Stop) => SkColor | null,
): GradientStop[] | null {
  const stops: GradientStop[] = [];
  for (const stop of sourceStops) {
    const color = getColor(stop);
    if (color === null) return null;
    stops.push({ color, location: stop.location });
  }
  return stops.length > 0 ? stops : null;
}

function convertGradient(gradient: EffectSolidGradient, isLinear: boolean): GradientFill | null {
  const colorStops = convertStops(gradient.colorStops, ({ color }) =>
    convertColor(color, isLinear),
  );
  const opacityStops = convertStops(gradient.opacityStops, ({ opacity }) =>
    createColor([0, 0, 0, opacity]),
  );
  if (colorStops === null || opacityStops === null) return null;
  return { ...gradient, kind: "gradient", colorStops, opacityStops };
}

/** Skia makes no shader from a negative radius or from coordinates that overflow a float. */
function hasValidGeometry({ angle = 0, scale = 1 }: ExtraGradientInfo): boolean {
  return Number.isFinite(angle) && scale > 0 && scale <= MAX_GRADIENT_SCALE;
}

/** Returns null when the layer has no fill, or one that cannot be drawn, such as a pattern. */
export function getFill({ vectorFill, vectorStroke, rawData }: PsdLayer): Fill | null {
  if (vectorStroke?.fillEnabled === false) return null;
  const isLinear = rawData?.bitsPerChannel === 32;
  if (vectorFill?.type === "solid") {
    return hasValidGeometry(vectorFill) ? convertGradient(vectorFill, isLinear) : null;
  }
  const color = vectorFill?.type === "color" ? convertColor(vectorFill.color, isLinear) : null;
  return color && { kind: "color", color };
}

/** Spans the document. Angle and diamond gradients are drawn as radial ones. */
function createGradientPaint(
  graphics: Graphics,
  { style = "linear", angle = 0, scale = 1, reverse }: GradientFill,
  stops: readonly GradientStop[],
  { width, height }: Size,
): SkPaint {
  // Native Skia needs at least two stops.
  const sortedStops = (stops.length === 1 ? [...stops, ...stops] : stops)
    .map(({ color, location }) => ({ color, location: reverse ? 1 - location : location }))
    .sort((first, second) => first.location - second.location);
  const colors = sortedStops.map(({ color }) => color);
  const locations = sortedStops.map(({ location }) => location);
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const radius = (scale / 2) * Math.min(width / Math.abs(cosine), height / Math.abs(sine));
  const center = { x: width / 2, y: height / 2 };
  const start = { x: center.x - radius * cosine, y: center.y + radius * sine };
  const end = { x: center.x + radius * cosine, y: center.y - radius * sine };
  const { Shader } = graphics.skia;

  function createShader() {
    switch (style) {
      case "linear":
        return Shader.MakeLinearGradient(start, end, colors, locations, TileMode.Clamp);
      case "reflected":
        return Shader.MakeLinearGradient(center, end, colors, locations, TileMode.Mirror);
      default:
        return Shader.MakeRadialGradient(center, radius, colors, locations, TileMode.Clamp);
    }
  }

  const shader = createShader();
  const paint = createPaint(graphics);
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

export function createFillPainter(graphics: Graphics, fill: Fill, documentSize: Size): Painter {
  if (fill.kind === "color") return { drawRect: (canvas) => canvas.drawColor(fill.color) };
  const colorPaint = createGradientPaint(graphics, fill, fill.colorStops, documentSize);
  const opacityPaint = createGradientPaint(graphics, fill, fill.opacityStops, documentSize);
  opacityPaint.setBlendMode(BlendMode.DstIn);
  return {
    drawRect(canvas) {
      canvas.drawPaint(colorPaint);
      canvas.drawPaint(opacityPaint);
    },
    dispose() {
      colorPaint.dispose();
      opacityPaint.dispose();
    },
  };
}
