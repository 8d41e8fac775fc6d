import { BlendMode } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { drawGroup } from "../graphics/drawing";
import { createBitmapSource } from "../paint/tile-sources";
import type { TaskOptions } from "../tasks/task";
import { buildBitmapInSlices } from "../tiles/build-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";

interface BitmapBlend {
  readonly size: Size;
  readonly bitmap: Bitmap;
  readonly source: TileSource;
  /** Adds the source, removes what it covers, or keeps only what it covers. */
  readonly blendMode: BlendMode.SrcOver | BlendMode.DstOut | BlendMode.DstIn;
}

/** Blends a source onto a bitmap that is not a layer, or regardless of the layer's alpha lock. */
export function blendBitmap(
  tileCache: TileCache,
  { size, bitmap, source, blendMode }: BitmapBlend,
  options: TaskOptions,
): Promise<Bitmap> {
  const destination = createBitmapSource(tileCache, size, bitmap);
  const tileIndexes = [...source.tileIndexes].filter(
    (tileIndex) => blendMode === BlendMode.SrcOver || bitmap.has(tileIndex),
  );
  const blendedSource: TileSource = {
    tileIndexes: new Set(tileIndexes),
    getTileKey: (tileIndex) =>
      [bitmap.get(tileIndex)?.id, source.getTileKey?.(tileIndex) ?? tileIndex].join(),
    drawTile(canvas, tileIndex) {
      destination.drawTile(canvas, tileIndex);
      const style = { blendMode, bounds: getTileRect(size, tileIndex) };
      drawGroup(tileCache.graphics, canvas, style, () => source.drawTile(canvas, tileIndex));
    },
  };
  const base = blendMode === BlendMode.DstIn ? undefined : bitmap;
  return buildBitmapInSlices(tileCache, size, blendedSource, { ...options, base });
}
