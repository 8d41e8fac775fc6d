import {
  BlendMode,
  FilterMode,
  type SkCanvas,
  type SkImage,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { copyImage, createPaint, recordPicture } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getImageSize } from "../graphics/images";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { getCanvasRect } from "../tiles/tile-grid";

/** Skia lowers the resolution of a picture shader whose area is over this side squared. */
const BLOCK_SIDE = 2048;

function splitIntoBlocks({ width, height }: Size): Rect[] {
  const blocks: Rect[] = [];
  for (let y = 0; y < height; y += BLOCK_SIDE) {
    for (let x = 0; x < width; x += BLOCK_SIDE) {
      blocks.push({
        x,
        y,
        width: Math.min(BLOCK_SIDE, width - x),
        height: Math.min(BLOCK_SIDE, height - y),
      });
    }
  }
  return blocks;
}

/**
 * The phone's surfaces have no color space, so drawing an image on one ignores its profile. A
 * picture shader rasterizes its picture in sRGB, which applies the profile.
 */
function drawSrgbBlock(graphics: Graphics, canvas: SkCanvas, image: SkImage, block: Rect): void {
  const bounds = getCanvasRect(block);
  const picture = recordPicture(graphics, bounds, (pictureCanvas) =>
    copyImage(graphics, pictureCanvas, image, { x: -block.x, y: -block.y }),
  );
  const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
  const paint = createPaint(graphics, { blendMode: BlendMode.Src });
  paint.setShader(shader);
  canvas.save();
  canvas.translate(block.x, block.y);
  canvas.drawRect(bounds, paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
  picture.dispose();
}

/** Returns a raster copy of `image` in sRGB. The caller disposes both. */
export async function convertToSrgb(
  graphics: Graphics,
  image: SkImage,
  task: TaskOptions,
): Promise<SkImage> {
  const surface = graphics.createSurface(image.width(), image.height());
  const canvas = surface.getCanvas();
  try {
    const blocks = splitIntoBlocks(getImageSize(image));
    await processInSlices(blocks, (block) => drawSrgbBlock(graphics, canvas, image, block), task);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Replaces the pixels under `image` with its colors in sRGB. */
export function drawSrgbImage(graphics: Graphics, canvas: SkCanvas, image: SkImage): void {
  for (const block of splitIntoBlocks(getImageSize(image))) {
    drawSrgbBlock(graphics, canvas, image, block);
  }
}
