import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import type { Rect } from "../geometry/rect";
import { clipCanvas, copyImage } from "../graphics/drawing";
import { renderImage } from "../graphics/images";
import type { TileCache } from "../tiles/tile-cache";
import { getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";
import { compositeTile } from "./composite-layers";

/** Holds positions that are already composited. */
export interface CompositeCache {
  /** Returns null unless it has exactly that composite. The image is borrowed. */
  findImage(revision: Revision, background: Background, tileIndex: number): SkImage | null;
}

export interface CompositeOptions {
  readonly background: Background;
  /** Pass the editor's screen, so that the layers are not read and blended again. */
  readonly cache?: CompositeCache;
}

/** Returns the composite inside `rect` at full resolution. The caller disposes the image. */
export function renderCompositeRegion(
  tileCache: TileCache,
  revision: Revision,
  { background, cache, rect }: CompositeOptions & { readonly rect: Rect },
): SkImage {
  return renderImage(tileCache.graphics, rect, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    for (const tileIndex of getTileIndexes(revision, rect)) {
      const tileRect = getClippedTileRect(revision, tileIndex);
      const cachedImage = cache?.findImage(revision, background, tileIndex);
      canvas.save();
      clipCanvas(canvas, tileRect);
      if (cachedImage) copyImage(tileCache.graphics, canvas, cachedImage, tileRect);
      else compositeTile(tileCache, canvas, revision, { tileIndex, background });
      canvas.restore();
    }
  });
}

export function hasVisibleTile(revision: Revision, tileIndex: number): boolean {
  return revision.layers.some((layer) => layer.visible && layer.bitmap.has(tileIndex));
}

/** Returns one position of the composite, cropped to the canvas, or null if no layer draws there. */
export function renderCompositeTile(
  tileCache: TileCache,
  revision: Revision,
  { tileIndex, ...options }: CompositeOptions & { readonly tileIndex: number },
): SkImage | null {
  if (!hasVisibleTile(revision, tileIndex)) return null;
  const rect = getClippedTileRect(revision, tileIndex);
  return renderCompositeRegion(tileCache, revision, { ...options, rect });
}
