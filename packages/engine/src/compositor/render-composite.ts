import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import type { Rect } from "../geometry/rect";
import { clipCanvas } from "../graphics/drawing";
import { renderImage } from "../graphics/images";
import type { TileCache } from "../tiles/tile-cache";
import { getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";
import { compositeTile } from "./composite-layers";

/** Returns the composite inside `rect` at full resolution. The caller disposes the image. */
export function renderCompositeRegion(
  tileCache: TileCache,
  revision: Revision,
  { background, rect }: { readonly background: Background; readonly rect: Rect },
): SkImage {
  return renderImage(tileCache.graphics, rect, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    for (const tileIndex of getTileIndexes(revision, rect)) {
      canvas.save();
      clipCanvas(canvas, getClippedTileRect(revision, tileIndex));
      compositeTile(tileCache, canvas, revision, { tileIndex, background });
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
  { background, tileIndex }: { readonly background: Background; readonly tileIndex: number },
): SkImage | null {
  if (!hasVisibleTile(revision, tileIndex)) return null;
  const rect = getClippedTileRect(revision, tileIndex);
  return renderCompositeRegion(tileCache, revision, { background, rect });
}
