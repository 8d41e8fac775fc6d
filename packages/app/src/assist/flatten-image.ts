import { fitSize } from "@filbert/engine/geometry/rect";
import { drawImage } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { getImageSize, readImagePixels, renderImage } from "@filbert/engine/graphics/images";
import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

const THUMBNAIL_SIDE_PX = 256;
/** Below this alpha, rounding dominates a premultiplied pixel's color. */
const MIN_PAINT_ALPHA = 8;
/** From 0 to 1. Paint with a higher luma has too little contrast with white. */
const MAX_LUMA_ON_WHITE = 0.8;

// Hermes has no JIT, so a thumbnail is scanned instead of the image.
function readThumbnailPixels(graphics: Graphics, image: SkImage): DataView {
  const size = fitSize(getImageSize(image), THUMBNAIL_SIDE_PX);
  const thumbnail = renderImage(graphics, size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    drawImage(graphics, canvas, image, { isSmooth: true });
  });
  const { buffer, byteOffset, byteLength } = readImagePixels(graphics, thumbnail);
  thumbnail.dispose();
  return new DataView(buffer, byteOffset, byteLength);
}

function hasOnlyPalePaint(pixels: DataView): boolean {
  let hasPaint = false;
  for (let offset = 0; offset < pixels.byteLength; offset += 4) {
    const alpha = pixels.getUint8(offset + 3);
    if (alpha < MIN_PAINT_ALPHA) continue;
    // The weights are those of Rec. 601.
    const premultipliedLuma =
      0.299 * pixels.getUint8(offset) +
      0.587 * pixels.getUint8(offset + 1) +
      0.114 * pixels.getUint8(offset + 2);
    if (premultipliedLuma / alpha <= MAX_LUMA_ON_WHITE) return false;
    hasPaint = true;
  }
  return hasPaint;
}

/**
 * Returns `image` on white, or on black if all of its paint is pale, because the image model
 * receives no alpha. The caller disposes both images.
 */
export function flattenImage(graphics: Graphics, image: SkImage): SkImage {
  const backdrop = hasOnlyPalePaint(readThumbnailPixels(graphics, image)) ? "black" : "white";
  return renderImage(graphics, getImageSize(image), (canvas) => {
    canvas.clear(graphics.skia.Color(backdrop));
    drawImage(graphics, canvas, image);
  });
}
