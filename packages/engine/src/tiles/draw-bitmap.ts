import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { createPaint, drawImageWithPaint } from "../graphics/drawing";
import { readImagePixels, renderImage } from "../graphics/images";
import type { Bitmap, Tile } from "./tile";
import type { TileCache } from "./tile-cache";
import { getCanvasRect, getTileIndexes, getTileRect } from "./tile-grid";

interface BitmapOptions {
  /** The size of the canvas that `bitmap` belongs to. */
  readonly size: Size;
  readonly bitmap: Bitmap;
  /** Only the tiles that overlap this rectangle are drawn. It does not clip them. */
  readonly rect?: Rect;
  readonly paint?: SkPaint;
  /** Filters the pixels, for a canvas that is scaled or rotated. */
  readonly isSmooth?: boolean;
}

/** Draws a bitmap in artwork coordinates. */
export function drawBitmap(tileCache: TileCache, canvas: SkCanvas, options: BitmapOptions): void {
  const { size, bitmap, rect = getCanvasRect(size), isSmooth } = options;
  const paint = options.paint ?? createPaint(tileCache.graphics);
  for (const tileIndex of getTileIndexes(size, rect)) {
    const tile = bitmap.get(tileIndex);
    if (tile === undefined) continue;
    const origin = getTileRect(size, tileIndex);
    drawImageWithPaint(canvas, tileCache.getImage(tile), paint, { origin, isSmooth });
  }
  if (paint !== options.paint) paint.dispose();
}

/** Returns the pixels inside `rect` as one image, which the caller disposes. */
export function renderBitmapRegion(
  tileCache: TileCache,
  options: Pick<BitmapOptions, "size" | "bitmap"> & { readonly rect: Rect },
): SkImage {
  return renderImage(tileCache.graphics, options.rect, (canvas) => {
    canvas.translate(-options.rect.x, -options.rect.y);
    drawBitmap(tileCache, canvas, options);
  });
}

/** Returns the tile's premultiplied RGBA bytes. */
export function readTilePixels(tileCache: TileCache, tile: Tile): Uint8Array {
  return readImagePixels(tileCache.graphics, tileCache.getImage(tile));
}
