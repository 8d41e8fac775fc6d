// Most of a sketch is blank paper, and finding it costs far less than running the line shader on it.
import { BlendMode, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { intersectRects, type Rect } from "../geometry/rect";
import { copyImage, drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { readImagePixels, renderImage } from "../graphics/images";
import { getMinBlankLuminance, type Sketch } from "./line-shader";
import type { PaperMap } from "./paper-map";

const BLOCK_SIDE = 32;

/** Returns the image whose pixels are the minima of pairs of rows. Takes ownership of `image`. */
function mergeRowPairs(graphics: Graphics, image: SkImage): SkImage {
  const size = { width: image.width(), height: image.height() / 2 };
  const mergedImage = renderImage(graphics, size, (canvas) => {
    canvas.scale(1, 1 / 2);
    copyImage(graphics, canvas, image, { x: 0, y: 1 / 2 });
    drawImage(graphics, canvas, image, {
      origin: { x: 0, y: -1 / 2 },
      blendMode: BlendMode.Darken,
    });
  });
  image.dispose();
  return mergedImage;
}

/** Returns one row of RGBA pixels for each row of blocks in `tileRect`: each column's minimum. */
function readColumnMinima(graphics: Graphics, sketch: Sketch, tileRect: Rect): Uint8Array {
  const origin = { x: sketch.bounds.x - tileRect.x, y: sketch.bounds.y - tileRect.y };
  // Darken is a minimum only for opaque pixels, and black under a pixel can only lower it.
  let image = renderImage(graphics, tileRect, (canvas) => {
    canvas.clear(graphics.skia.Color("black"));
    drawImage(graphics, canvas, sketch.image, { origin });
  });
  while (image.height() > tileRect.height / BLOCK_SIDE) image = mergeRowPairs(graphics, image);
  const pixels = readImagePixels(graphics, image);
  image.dispose();
  return pixels;
}

function getMinLuminance(pixels: Uint8Array): number {
  let minSum = 3 * 255;
  for (let offset = 0, { length } = pixels; offset < length; offset += 4) {
    const sum = (pixels[offset] ?? 0) + (pixels[offset + 1] ?? 0) + (pixels[offset + 2] ?? 0);
    if (sum < minSum) minSum = sum;
  }
  return minSum / 3;
}

/** Includes the neighboring cells, which bilinear sampling reads. Infinite where paper is missing. */
function getMaxPaperLuminance(
  { cellSize, origin, width, luminances }: PaperMap,
  block: Rect,
): number {
  const left = Math.max(0, Math.floor((block.x - origin.x) / cellSize) - 1);
  const top = Math.max(0, Math.floor((block.y - origin.y) / cellSize) - 1);
  const right = Math.ceil((block.x + block.width - origin.x) / cellSize);
  const bottom = Math.ceil((block.y + block.height - origin.y) / cellSize);
  let maxLuminance = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const luminance = luminances[row * width + column] ?? 0;
      if (luminance === 0) return Infinity;
      if (luminance > maxLuminance) maxLuminance = luminance;
    }
  }
  return maxLuminance;
}

/** Returns the blocks of `tileRect` outside which `drawLines` draws only transparent pixels. */
export function findMarkedBlocks(
  graphics: Graphics,
  sketch: Sketch,
  tileRect: Rect,
  strength: number,
): Rect[] {
  const columnMinima = readColumnMinima(graphics, sketch, tileRect);
  const blocks: Rect[] = [];
  let offset = 0;
  for (let y = tileRect.y; y < tileRect.y + tileRect.height; y += BLOCK_SIDE) {
    for (let x = tileRect.x; x < tileRect.x + tileRect.width; x += BLOCK_SIDE) {
      const block = { x, y, width: BLOCK_SIDE, height: BLOCK_SIDE };
      const luminance = getMinLuminance(columnMinima.subarray(offset, offset + 4 * BLOCK_SIDE));
      const paperLuminance = getMaxPaperLuminance(sketch.paper, block);
      if (luminance < getMinBlankLuminance(sketch.levels, strength, paperLuminance)) {
        blocks.push(block);
      }
      offset += 4 * BLOCK_SIDE;
    }
  }
  return blocks.flatMap((block) => intersectRects(block, sketch.bounds) ?? []);
}
