import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Point } from "../geometry/point";
import type { Rect } from "../geometry/rect";
import { createMatrixFilter } from "./color-filters";
import type { Graphics } from "./graphics";

export type DrawCallback = (canvas: SkCanvas) => void;

export interface DrawStyle {
  /** Defaults to source-over. */
  readonly blendMode?: BlendMode;
  readonly opacity?: number;
  /** Draws each pixel that has any alpha as its opaque, unpremultiplied color. */
  readonly isOpaque?: boolean;
}

/** Draws some content, as one unit, in the given style. */
export type Drawable = (style: DrawStyle) => void;

/** Returns a paint without antialiasing, which would leave seams between adjacent tiles. */
export function createPaint(graphics: Graphics, style: DrawStyle = {}): SkPaint {
  const paint = graphics.skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(style.blendMode ?? BlendMode.SrcOver);
  paint.setAlphaf(style.opacity ?? 1);
  if (style.isOpaque) {
    const colorFilter = createMatrixFilter(graphics, { alpha: { alpha: 255 } });
    paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
  return paint;
}

interface ImageOptions extends DrawStyle {
  readonly origin?: Point;
  /** Samples trilinearly rather than by nearest neighbor. */
  readonly isSmooth?: boolean;
}

export function drawImage(
  graphics: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  options: ImageOptions = {},
): void {
  const paint = createPaint(graphics, options);
  drawImageWithPaint(canvas, image, paint, options);
  paint.dispose();
}

/** Replaces the pixels under `image`, which is several times faster than blending with them. */
export function copyImage(
  graphics: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  origin?: Point,
): void {
  drawImage(graphics, canvas, image, { origin, blendMode: BlendMode.Src });
}

export function drawImageWithPaint(
  canvas: SkCanvas,
  image: SkImage,
  paint: SkPaint,
  { origin = { x: 0, y: 0 }, isSmooth }: Pick<ImageOptions, "origin" | "isSmooth">,
): void {
  if (isSmooth) {
    canvas.drawImageOptions(image, origin.x, origin.y, FilterMode.Linear, MipmapMode.Linear, paint);
  } else {
    canvas.drawImage(image, origin.x, origin.y, paint);
  }
}

/** Runs `draw` on a transparent buffer, then blends that buffer onto `canvas`. */
export function drawGroup(
  graphics: Graphics,
  canvas: SkCanvas,
  options: DrawStyle & { readonly bounds: Rect },
  draw: () => void,
): void {
  const { x, y, width, height } = options.bounds;
  const paint = createPaint(graphics, options);
  const saveCount = canvas.saveLayer(paint, graphics.skia.XYWHRect(x, y, width, height));
  paint.dispose();
  draw();
  canvas.restoreToCount(saveCount);
}

export function clipCanvas(canvas: SkCanvas, rect: Rect): void {
  canvas.clipRect(rect, ClipOp.Intersect, false);
}

/** The caller disposes the picture. It retains the images that it draws. */
export function recordPicture({ skia }: Graphics, bounds: Rect, draw: DrawCallback): SkPicture {
  const recorder = skia.PictureRecorder();
  try {
    draw(recorder.beginRecording(bounds));
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}
