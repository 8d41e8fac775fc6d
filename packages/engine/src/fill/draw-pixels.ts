import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import { createPixelImage } from "../graphics/images";
import { getAllTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import type { PixelSource } from "./pixel-source";

export function drawTilePixels(
  graphics: Graphics,
  canvas: SkCanvas,
  pixels: Int32Array,
  rect: Rect,
): void {
  const image = createPixelImage(graphics, pixels, rect);
  canvas.drawImage(image, rect.x, rect.y);
  image.dispose();
}

export function createPixelTileSource(graphics: Graphics, source: PixelSource): TileSource {
  return {
    tileIndexes: new Set(getAllTileIndexes(source)),
    drawTile(canvas, tileIndex) {
      const pixels = source.getTilePixels(tileIndex);
      if (pixels !== null) drawTilePixels(graphics, canvas, pixels, getTileRect(source, tileIndex));
    },
  };
}
