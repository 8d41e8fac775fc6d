import type { TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import {
  getColorDistance,
  getMaximumDistance,
  type PixelSource,
  TRANSPARENT_PIXEL,
} from "./pixel-source";
import { buildRegion, getRegionBottom, getRegionRow, type Region, type RegionRow } from "./region";

/**
 * Scans row `y` from `startX` toward the exclusive `limitX`, in either direction, over pixels whose
 * match with the seed color equals `isMatch`. Returns the x of the first other pixel, or `limitX`.
 */
export type RowScanner = (y: number, startX: number, limitX: number, isMatch: boolean) => number;

/** `threshold` is the largest color distance that matches, as a percentage of 255. */
export function createRowScanner(
  source: PixelSource,
  seedPixel: number,
  threshold: number,
): RowScanner {
  const maximumDistance = getMaximumDistance(threshold);
  const tileSize = TILE_SIZE;
  const columnCount = Math.ceil(source.width / tileSize);
  const isTransparentMatch = getColorDistance(TRANSPARENT_PIXEL, seedPixel) <= maximumDistance;

  // Hermes has no JIT, so the distance is computed only where the pixel value changes.
  function scanPixels(pixels: Int32Array, start: number, limit: number, isMatch: boolean): number {
    const step = limit > start ? 1 : -1;
    let previousPixel = isMatch ? seedPixel : null;
    for (let index = start; index !== limit; index += step) {
      if (pixels[index] === previousPixel) continue;
      previousPixel = pixels[index] ?? TRANSPARENT_PIXEL;
      // No premultiplied channel exceeds alpha, so alpha is the distance from transparency.
      const distance =
        seedPixel === TRANSPARENT_PIXEL
          ? previousPixel >>> 24
          : getColorDistance(previousPixel, seedPixel);
      const isPixelMatch = distance <= maximumDistance;
      if (isPixelMatch !== isMatch) return index;
    }
    return limit;
  }

  return function scanRow(y, startX, limitX, isMatch) {
    const tileY = y % tileSize;
    const firstTileIndex = ((y - tileY) / tileSize) * columnCount;
    let x = startX;
    while (x !== limitX) {
      const left = x - (x % tileSize);
      const tileLimitX =
        limitX > x ? Math.min(limitX, left + tileSize) : Math.max(limitX, left - 1);
      const pixels = source.getTilePixels(firstTileIndex + left / tileSize);
      if (pixels !== null) {
        const offset = tileY * tileSize - left;
        x = scanPixels(pixels, offset + x, offset + tileLimitX, isMatch) - offset;
      } else if (isTransparentMatch === isMatch) {
        x = tileLimitX;
      }
      if (x !== tileLimitX) break;
    }
    return x;
  };
}

/** Returns the pixels of `region` that do not match the scanner's seed color. */
export function findMismatches(
  region: Region,
  scanRow: RowScanner,
  options: TaskOptions,
): Promise<Region> {
  function getRow(y: number): RegionRow {
    const sourceRow = getRegionRow(region, y);
    const row: number[] = [];
    for (let index = 0; index < sourceRow.length; index += 2) {
      const limitX = sourceRow[index + 1] ?? 0;
      let startX = scanRow(y, sourceRow[index] ?? 0, limitX, true);
      while (startX < limitX) {
        const endX = scanRow(y, startX, limitX, false);
        row.push(startX, endX);
        startX = scanRow(y, endX, limitX, true);
      }
    }
    return row;
  }
  return buildRegion(region.top, getRegionBottom(region), getRow, options);
}
