import type { Size } from "../geometry/rect";
import { TILE_SIZE } from "../tiles/tile";

/** The packed value of a fully transparent pixel. */
export const TRANSPARENT_PIXEL = 0;

/** A tiled raster. A pixel is premultiplied RGBA, packed with red in the lowest byte. */
export interface PixelSource extends Size {
  /** Returns the tile's pixels in row-major order, or null when it is fully transparent. */
  getTilePixels(tileIndex: number): Int32Array | null;
}

export function getPixel(source: PixelSource, x: number, y: number): number {
  const columnCount = Math.ceil(source.width / TILE_SIZE);
  const tileIndex = Math.floor(y / TILE_SIZE) * columnCount + Math.floor(x / TILE_SIZE);
  const pixelIndex = (y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE);
  return source.getTilePixels(tileIndex)?.[pixelIndex] ?? TRANSPARENT_PIXEL;
}

/** Returns the largest difference among the four channels, from 0 to 255. */
export function getColorDistance(first: number, second: number): number {
  return Math.max(
    Math.abs((first & 0xff) - (second & 0xff)),
    Math.abs(((first >> 8) & 0xff) - ((second >> 8) & 0xff)),
    Math.abs(((first >> 16) & 0xff) - ((second >> 16) & 0xff)),
    Math.abs((first >>> 24) - (second >>> 24)),
  );
}

/** Converts `threshold`, a percentage, to the largest color distance that matches. */
export function getMaximumDistance(threshold: number): number {
  return (threshold * 255) / 100;
}
