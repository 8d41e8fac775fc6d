import { BlendMode, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { TILE_SIZE } from "../tiles/tile";
import { createPaint } from "./drawing";
import type { Graphics } from "./graphics";
import { createImageShader } from "./image-shader";
import { renderImage } from "./images";

/** Returns the part `rect` of `image` scaled bilinearly to `size`, extending its edge pixels. */
export function sampleImage(graphics: Graphics, image: SkImage, size: Size, rect: Rect): SkImage {
  const shader = createImageShader(image, "bilinear");
  const paint = createPaint(graphics, { blendMode: BlendMode.Src });
  paint.setShader(shader);
  const result = renderImage(graphics, rect, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawPaint(paint);
  });
  paint.dispose();
  shader.dispose();
  return result;
}

/** Averages square blocks whose side, `factor`, is a power of two. Takes ownership of `image`. */
export function reduceImage(graphics: Graphics, image: SkImage, factor: number): SkImage {
  if (factor === 1) return image;
  const size = { width: image.width() / 2, height: image.height() / 2 };
  const rect = { x: 0, y: 0, width: Math.ceil(size.width), height: Math.ceil(size.height) };
  const halvedImage = sampleImage(graphics, image, size, rect);
  image.dispose();
  return reduceImage(graphics, halvedImage, factor / 2);
}

/** Returns the largest power of two by which a tile can be reduced without going below `scale`. */
export function getReductionFactor(scale: number): number {
  return Math.min(TILE_SIZE, 2 ** Math.floor(Math.log2(1 / scale)));
}
