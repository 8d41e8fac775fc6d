import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { drawBitmap } from "../tiles/draw-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getAllTileIndexes, getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";

export function createBitmapSource(tileCache: TileCache, size: Size, bitmap: Bitmap): TileSource {
  return {
    tileIndexes: new Set(bitmap.keys()),
    drawTile(canvas, tileIndex) {
      drawBitmap(tileCache, canvas, { size, bitmap, rect: getTileRect(size, tileIndex) });
    },
    getTileKey: (tileIndex) => bitmap.get(tileIndex)?.id ?? "",
  };
}

/** A CSS color over the whole canvas. */
export function createColorSource(tileCache: TileCache, size: Size, cssColor: string): TileSource {
  const color = tileCache.graphics.skia.Color(cssColor);
  return {
    tileIndexes: new Set(getAllTileIndexes(size)),
    drawTile: (canvas) => canvas.drawColor(color),
    getTileKey: () => cssColor,
  };
}

/** `image` scaled to `destination`. The caller disposes the image after the source's last use. */
export function createImageSource(
  graphics: Graphics,
  size: Size,
  image: SkImage,
  destination: Rect,
): TileSource {
  return {
    tileIndexes: new Set(getTileIndexes(size, destination)),
    drawTile(canvas) {
      canvas.translate(destination.x, destination.y);
      canvas.scale(destination.width / image.width(), destination.height / image.height());
      drawImage(graphics, canvas, image, { isSmooth: true });
    },
  };
}
