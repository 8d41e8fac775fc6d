import type { Rect, Size } from "../geometry/rect";
import { copyImage } from "../graphics/drawing";
import type { TaskOptions } from "../tasks/task";
import { buildBitmapInSlices } from "../tiles/build-bitmap";
import type { Bitmap, Tile } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getClippedTileRect, getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { type CanvasMapping, getMappingMatrix, mapPoint, mapRect } from "./canvas-edit";

interface BitmapMapping extends CanvasMapping {
  readonly sourceSize: Size;
  readonly targetSize: Size;
}

interface SourceTile {
  readonly tile: Tile;
  /** The part of the source canvas that the tile covers. */
  readonly rect: Rect;
}

/** Returns the source tiles that overlap each tile index of the target canvas: at most four. */
function groupSourceTiles(bitmap: Bitmap, mapping: BitmapMapping): Map<number, SourceTile[]> {
  const groups = new Map<number, SourceTile[]>();
  for (const [sourceIndex, tile] of bitmap) {
    const rect = getClippedTileRect(mapping.sourceSize, sourceIndex);
    for (const targetIndex of getTileIndexes(mapping.targetSize, mapRect(mapping, rect))) {
      groups.set(targetIndex, [...(groups.get(targetIndex) ?? []), { tile, rect }]);
    }
  }
  return groups;
}

/** Whether the tile lands upright, whole and aligned on `targetIndex`, so its pixels are unchanged. */
function isTileReusable(
  { rect }: SourceTile,
  mapping: BitmapMapping,
  targetIndex: number,
): boolean {
  if (mapping.xAxis.x !== 1 || mapping.yAxis.y !== 1) return false;
  const { x, y, width, height } = mapRect(mapping, rect);
  const target = getClippedTileRect(mapping.targetSize, targetIndex);
  return x === target.x && y === target.y && width <= target.width && height <= target.height;
}

function createMappedSource(
  tileCache: TileCache,
  groups: ReadonlyMap<number, SourceTile[]>,
  mapping: BitmapMapping,
): TileSource {
  return {
    tileIndexes: new Set(groups.keys()),
    drawTile(canvas, tileIndex) {
      canvas.concat(getMappingMatrix(mapping));
      for (const { tile, rect } of groups.get(tileIndex) ?? []) {
        copyImage(tileCache.graphics, canvas, tileCache.getImage(tile), rect);
      }
    },
    // The same tiles at the same offsets give the same pixels, so a solid fill stays a few tiles.
    getTileKey(tileIndex) {
      const target = getTileRect(mapping.targetSize, tileIndex);
      const parts = (groups.get(tileIndex) ?? []).map(({ tile, rect }) => {
        const { x, y } = mapPoint(mapping, rect);
        return `${tile.id}:${x - target.x}:${y - target.y}`;
      });
      return parts.join();
    },
  };
}

/** Returns `bitmap` on the target canvas, without resampling. Pixels outside it are dropped. */
export function mapBitmap(
  tileCache: TileCache,
  bitmap: Bitmap,
  mapping: BitmapMapping,
  options: TaskOptions,
): Promise<Bitmap> {
  const groups = groupSourceTiles(bitmap, mapping);
  const base = new Map<number, Tile>();
  for (const [targetIndex, sourceTiles] of groups) {
    const reusable = sourceTiles.find((source) => isTileReusable(source, mapping, targetIndex));
    if (reusable === undefined) continue;
    base.set(targetIndex, reusable.tile);
    groups.delete(targetIndex);
  }
  const source = createMappedSource(tileCache, groups, mapping);
  return buildBitmapInSlices(tileCache, mapping.targetSize, source, { ...options, base });
}
