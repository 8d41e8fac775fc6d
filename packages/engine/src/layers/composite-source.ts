import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import { compositeTile } from "../compositor/composite-layers";
import type { TileCache } from "../tiles/tile-cache";
import { getAllTileIndexes } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";

/** The visible layers of `revision`, blended over `background`. */
export function createCompositeSource(
  tileCache: TileCache,
  revision: Revision,
  background: Background,
): TileSource {
  return {
    tileIndexes: new Set(getAllTileIndexes(revision)),
    drawTile(canvas, tileIndex) {
      compositeTile(tileCache, canvas, revision, { tileIndex, background });
    },
    getTileKey: (tileIndex) =>
      revision.layers.map(({ bitmap }) => bitmap.get(tileIndex)?.id).join(),
  };
}
