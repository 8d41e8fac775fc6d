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
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  function getReducedLength(length: number, placedLength: number): number {
    return Math.abs(placedLength) < length * MIN_CUBIC_SCALE ? Math.ceil(length / 2) : length;
  }
  const width = getReducedLength(source.width, size.width * scaleX);
  const height = getReducedLength(source.height, size.height * scaleY);
  if (width === source.width && height === source.height) return null;

  const target = { x: 0, y: 0, width, height };
  const halvedImage = renderImage(graphics, target, (canvas) =>
    canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None),
  );
  const reducedImage = prefilterImage(graphics, halvedImage, placement);
  if (reducedImage === null) return halvedImage;
  halvedImage.dispose();
  return reducedImage;
}

/** Draws `image` over the box of `placement`. `trilinear` suits a view at any zoom. */
export function drawPlacedImage(
  graphics: Graphics,
  canvas: SkCanvas,
  { image, placement }: { readonly image: SkImage; readonly placement: Placement },
  filter: "trilinear" | "cubic",
): void {
  const paint = createPaint(graphics);
  paint.setAntiAlias(!isPixelExact(placement));
  canvas.save();
  canvas.concat(getPlacementMatrix(placement));
  canvas.scale(placement.size.width / image.width(), placement.size.height / image.height());
  if (filter === "cubic" && !isPixelExact(placement)) {
    canvas.drawImageCubic(image, 0, 0, CUBIC.b, CUBIC.c, paint);
  } else {
    drawImageWithPaint(canvas, image, paint, { isSmooth: filter === "trilinear" });
  }
  canvas.restore();
  paint.dispose();
}
