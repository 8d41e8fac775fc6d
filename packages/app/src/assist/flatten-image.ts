import { fitSize } from "@filbert/engine/geometry/rect";
import { drawImage } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { getImageSize, readImagePixels, renderImage } from "@filbert/engine/graphics/images";
import type { SkColor, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { selectBackdropLuma } from "./backdrop-luma";

const THUMBNAIL_SIDE_PX = 256;

// Hermes has no JIT, so a thumbnail is scanned instead of the image.
function selectBackdropColor(graphics: Graphics, image: SkImage): SkColor {
  const size = fitSize(getImageSize(image), THUMBNAIL_SIDE_PX);
  const thumbnail = renderImage(graphics, size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    drawImage(graphics, canvas, image, { isSmooth: true });
  });
  const luma = selectBackdropLuma(readImagePixels(graphics, thumbnail), size);
  thumbnail.dispose();
  return Float32Array.of(luma, luma, luma, 1);
}

/**
 * Returns `image` on a backdrop that contrasts with its paint, because the image model receives no
 * alpha. The caller disposes both images.
 */
export function flattenImage(graphics: Graphics, image: SkImage): SkImage {
  const backdropColor = selectBackdropColor(graphics, image);
  return renderImage(graphics, getImageSize(image), (canvas) => {
    canvas.clear(backdropColor);
    drawImage(graphics, canvas, image);
  });
}
