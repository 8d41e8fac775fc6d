import type { Point } from "../geometry/point";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { getCanvasRect } from "../tiles/tile-grid";
import { findConnectedRegion } from "./flood-search";
import { closeGaps } from "./gap-closing";
import { getPixel, type PixelSource } from "./pixel-source";
import { createRectRegion, EMPTY_REGION, type Region } from "./region";
import { dilateRegion } from "./region-morphology";
import { intersectRegions, subtractRegion } from "./region-operations";
import { createRowScanner, findMismatches } from "./row-scanner";

export interface RegionSearchSettings {
  /** Largest color distance from the seed pixel, as a percentage of 255. */
  readonly threshold: number;
  /** Widest opening, in pixels, that the search does not pass through. */
  readonly gapSize: number;
  /** Distance, in pixels, by which the result extends under the surrounding line. */
  readonly expansion: number;
}

interface RegionSearchResult {
  /** The pixel at which the search started. */
  readonly seed: Point;
  /** The pixels that match the seed color. */
  readonly interior: Region;
  /** The line pixels within `expansion` of `interior`. */
  readonly rim: Region;
}

/** Finds the area that a fill at `point` covers. It is empty for a point outside `source`. */
export async function searchRegion(
  source: PixelSource,
  point: Point,
  { threshold, gapSize, expansion }: RegionSearchSettings,
  options: TaskOptions = {},
): Promise<RegionSearchResult> {
  const seed = { x: Math.floor(point.x), y: Math.floor(point.y) };
  const isInside = seed.x >= 0 && seed.x < source.width && seed.y >= 0 && seed.y < source.height;
  if (!isInside) return { seed, interior: EMPTY_REGION, rim: EMPTY_REGION };

  const scanRow = createRowScanner(source, getPixel(source, seed.x, seed.y), threshold);
  const floodOptions = getSubtaskOptions(options, 0, 0.5);
  let interior = await findConnectedRegion(source, scanRow, seed, floodOptions);
  if (gapSize > 0) {
    interior = await closeGaps(interior, seed, gapSize, getSubtaskOptions(options, 0.5, 0.9));
  }
  if (expansion === 0) return { seed, interior, rim: EMPTY_REGION };

  const expanded = await dilateRegion(interior, expansion, getSubtaskOptions(options, 0.9, 0.95));
  const exterior = await subtractRegion(createRectRegion(getCanvasRect(source)), interior, options);
  // Only line pixels are kept, so expansion does not cross a thin line or a closed gap.
  const border = await intersectRegions(expanded, exterior, options);
  const rim = await findMismatches(border, scanRow, getSubtaskOptions(options, 0.95, 1));
  return { seed, interior, rim };
}
