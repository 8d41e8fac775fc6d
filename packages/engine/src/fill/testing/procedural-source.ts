import { TILE_SIZE } from "../../tiles/tile";
import { getAllTileIndexes, getTileRect } from "../../tiles/tile-grid";

const BLACK_PIXEL = 0xff000000;

/** Returns a PixelSource whose packed pixel at (x, y) is `getPixelValue(x, y)`. */
export function createProceduralSource(size, getPixelValue) {
  const tiles = getAllTileIndexes(size).map((tileIndex) => {
    const { x, y } = getTileRect(size, tileIndex);
    const pixels = new Int32Array(TILE_SIZE ** 2).map((_pixel, index) =>
      getPixelValue(x + (index % TILE_SIZE), y + Math.floor(index / TILE_SIZE)),
    );
    return pixels.some(Boolean) ? pixels : null;
  });
  return { ...size, getTilePixels: (tileIndex) => tiles[tileIndex] };
}

/** Returns black line art on transparency. */
export function createLineSource(size, isLine) {
  return createProceduralSource(size, (x, y) => (isLine(x, y) ? BLACK_PIXEL : 0));
}
