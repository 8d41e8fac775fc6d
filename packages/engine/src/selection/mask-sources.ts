import { drawTilePixels } from "../fill/draw-pixels";
import type { Region } from "../fill/region";
import { forEachTileRun, isWholeTile, splitRegionByTile } from "../fill/region-tiles";
import type { Point } from "../geometry/point";
import { getPointBounds, inflateRect, type Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import type { TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import { getAllTileIndexes, getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";

const WHITE_PIXEL = -1;

function getWindingNumber(polygon: readonly Point[], { x, y }: Point): number {
  let windingNumber = 0;
  polygon.forEach((end, index) => {
    const start = polygon.at(index - 1) ?? end;
    if (start.y <= y === end.y <= y) return;
    const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (crossingX < x) windingNumber += Math.sign(end.y - start.y);
  });
  return windingNumber;
}

/** Draws the antialiased coverage of a polygon. A loop that overlaps itself stays selected. */
export function createPolygonMaskSource(
  { skia }: Graphics,
  size: Size,
  polygon: readonly Point[],
): TileSource {
  const edgeTileIndexes = new Set(
    polygon.flatMap((end, index) => {
      const edgeBounds = getPointBounds([polygon.at(index - 1) ?? end, end]);
      return getTileIndexes(size, inflateRect(edgeBounds, 1));
    }),
  );
  const innerTileIndexes = getAllTileIndexes(size).filter(
    (tileIndex) => getWindingNumber(polygon, getTileRect(size, tileIndex)) !== 0,
  );
  return {
    tileIndexes: new Set([...edgeTileIndexes, ...innerTileIndexes]),
    getTileKey: (tileIndex) => (edgeTileIndexes.has(tileIndex) ? String(tileIndex) : "solid"),
    drawTile(canvas) {
      const path = skia.Path.Polygon([...polygon], true);
      const paint = skia.Paint();
      paint.setColor(skia.Color("white"));
      paint.setAntiAlias(true);
      canvas.drawPath(path, paint);
      paint.dispose();
      path.dispose();
    },
  };
}

export async function createRegionMaskSource(
  graphics: Graphics,
  size: Size,
  region: Region,
  options: TaskOptions,
): Promise<TileSource> {
  const runsByTile = await splitRegionByTile(size, region, options);
  return {
    tileIndexes: new Set(runsByTile.keys()),
    getTileKey: (tileIndex) =>
      isWholeTile(runsByTile.get(tileIndex)) ? "solid" : String(tileIndex),
    drawTile(canvas, tileIndex) {
      const pixels = new Int32Array(TILE_SIZE ** 2);
      forEachTileRun(runsByTile.get(tileIndex), (start, end) =>
        pixels.fill(WHITE_PIXEL, start, end),
      );
      drawTilePixels(graphics, canvas, pixels, getTileRect(size, tileIndex));
    },
  };
}
