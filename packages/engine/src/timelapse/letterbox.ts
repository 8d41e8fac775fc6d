import type { SkCanvas, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { clipCanvas, drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getCanvasRect } from "../tiles/tile-grid";

/** Fits `image` in `size`. A frame from before a crop or rotation is centered between black bars. */
export function drawLetterboxedImage(
  graphics: Graphics,
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
): void {
  const scale = Math.min(size.width / image.width(), size.height / image.height());
  canvas.save();
  clipCanvas(canvas, getCanvasRect(size));
  canvas.drawColor(graphics.skia.Color("black"));
  canvas.translate(
    (size.width - image.width() * scale) / 2,
    (size.height - image.height() * scale) / 2,
  );
  canvas.scale(scale, scale);
  drawImage(graphics, canvas, image, { isSmooth: true });
  canvas.restore();
}
