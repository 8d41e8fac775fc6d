import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { createPaint, drawImageWithPaint } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { renderImage } from "../graphics/images";
import { getPlacementMatrix, isPixelExact, type Placement } from "./placement";

/** The Catmull-Rom cubic, which keeps edges sharp. */
const CUBIC = { b: 0, c: 0.5 };
/** Below this scale, a cubic filter skips source pixels and thin lines break up. */
const MIN_CUBIC_SCALE = 0.5;

/** `cubic` keeps pixels sharp, `bilinear` suffices for a mask, and `trilinear` suits any zoom. */
export type ResamplingFilter = "cubic" | "bilinear" | "trilinear";

/**
 * Box-filters `image` by powers of two along each axis on which `placement` shrinks it below
 * `MIN_CUBIC_SCALE`. Returns null when there is no such axis. The caller disposes the result.
 */
export function prefilterImage(
  graphics: Graphics,
  image: SkImage,
  placement: Placement,
): SkImage | null {
  const { size, scaleX, scaleY } = placement;
  const width = image.width();
  const height = image.height();
  const stepX = Math.abs(size.width * scaleX) < width * MIN_CUBIC_SCALE ? 0.5 : 1;
  const stepY = Math.abs(size.height * scaleY) < height * MIN_CUBIC_SCALE ? 0.5 : 1;
  const halvedSize = { width: Math.ceil(width * stepX), height: Math.ceil(height * stepY) };
  if (halvedSize.width === width && halvedSize.height === height) return null;

  // Bilinear sampling is a box filter only at exactly half size, also for an odd length.
  const paint = createPaint(graphics);
  paint.setAntiAlias(true);
  const halvedImage = renderImage(graphics, halvedSize, (canvas) => {
    canvas.scale(stepX, stepY);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
  });
  paint.dispose();
  const reducedImage = prefilterImage(graphics, halvedImage, placement);
  if (reducedImage === null) return halvedImage;
  halvedImage.dispose();
  return reducedImage;
}

function getPrefilterFactor(length: number, reducedLength: number): number {
  return 2 ** Math.ceil(Math.log2(length / reducedLength));
}

/** Draws `image` over the box of `placement`. */
export function drawPlacedImage(
  graphics: Graphics,
  canvas: SkCanvas,
  { image, placement }: { readonly image: SkImage; readonly placement: Placement },
  filter: ResamplingFilter,
): void {
  const paint = createPaint(graphics);
  paint.setAntiAlias(!isPixelExact(placement));
  canvas.save();
  canvas.concat(getPlacementMatrix(placement));
  canvas.scale(
    getPrefilterFactor(placement.size.width, image.width()),
    getPrefilterFactor(placement.size.height, image.height()),
  );
  if (filter === "trilinear" || isPixelExact(placement)) {
    drawImageWithPaint(canvas, image, paint, { isSmooth: filter === "trilinear" });
  } else if (filter === "cubic") {
    canvas.drawImageCubic(image, 0, 0, CUBIC.b, CUBIC.c, paint);
  } else {
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
  }
  canvas.restore();
  paint.dispose();
}
