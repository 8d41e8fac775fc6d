// Most of a sketch is blank paper, and finding it costs far less than running the line shader on it.
import { BlendMode, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { inflateRect, intersectRects, type Rect } from "../geometry/rect";
import { copyImage, drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { readImagePixels, renderImage } from "../graphics/images";
import { getMinBlankLuminance, type Sketch } from "./line-shader";
import { getLuminance, getPaperLuminance, type PaperMap } from "./paper-map";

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
  let minLuminance = Infinity;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const luminance = getLuminance(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
    minLuminance = Math.min(minLuminance, luminance);
  }
  return minLuminance;
}

/** Includes the neighboring cells, which bilinear sampling reads. Infinite where paper is missing. */
function getMaxPaperLuminance(paper: PaperMap, block: Rect): number {
  const { cellSize, origin } = paper;
  const rect = inflateRect(block, cellSize);
  let maxLuminance = 0;
  for (let y = Math.max(rect.y, origin.y); y < rect.y + rect.height; y += cellSize) {
    for (let x = Math.max(rect.x, origin.x); x < rect.x + rect.width; x += cellSize) {
      maxLuminance = Math.max(maxLuminance, getPaperLuminance(paper, { x, y }) || Infinity);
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
