import type { Point } from "../geometry/point";
import type { Rect } from "../geometry/rect";
import { createCheckpoint, type TaskOptions } from "../tasks/task";

/** Ascending x boundaries of one row's runs: start, exclusive end, start, exclusive end, and so on. */
export type RegionRow = readonly number[];

/** A run-length encoded set of pixels. `rows[0]` is the row at y = `top`. */
export interface Region {
  readonly top: number;
  readonly rows: readonly RegionRow[];
}

export const EMPTY_REGION: Region = { top: 0, rows: [] };
const EMPTY_ROW: RegionRow = [];
const ROWS_PER_CHECKPOINT = 64;

export function getRegionRow(region: Region, y: number): RegionRow {
  return y < region.top ? EMPTY_ROW : (region.rows[y - region.top] ?? EMPTY_ROW);
}

/** Returns the y after the last row. */
export function getRegionBottom({ top, rows }: Region): number {
  return top + rows.length;
}

/** Returns the region of `rows` without their leading and trailing empty rows. */
export function createRegion(top: number, rows: readonly RegionRow[]): Region {
  let startIndex = 0;
  let endIndex = rows.length;
  while (rows[startIndex]?.length === 0) startIndex++;
  while (endIndex > startIndex && rows[endIndex - 1]?.length === 0) endIndex--;
  return { top: top + startIndex, rows: rows.slice(startIndex, endIndex) };
}

export function createRectRegion({ x, y, width, height }: Rect): Region {
  const row = [x, x + width];
  return { top: y, rows: Array.from({ length: height }, () => row) };
}

/** A row of a grainy area has hundreds of runs, so every pass over a region yields between rows. */
export async function processRows(
  top: number,
  bottom: number,
  processRow: (y: number) => void,
  options: TaskOptions,
): Promise<void> {
  const passCheckpoint = createCheckpoint(options);
  for (let y = top; y < bottom; y++) {
    if (y % ROWS_PER_CHECKPOINT === 0) await passCheckpoint((y - top) / (bottom - top));
    processRow(y);
  }
}

export async function buildRegion(
  top: number,
  bottom: number,
  getRow: (y: number) => RegionRow,
  options: TaskOptions,
): Promise<Region> {
  const rows: RegionRow[] = [];
  await processRows(top, bottom, (y) => rows.push(getRow(y)), options);
  return createRegion(top, rows);
}

export function forEachRun(
  region: Region,
  visitRun: (y: number, startX: number, endX: number) => void,
  options: TaskOptions,
): Promise<void> {
  function visitRow(y: number): void {
    const row = getRegionRow(region, y);
    for (let index = 0; index < row.length; index += 2) {
      visitRun(y, row[index] ?? 0, row[index + 1] ?? 0);
    }
  }
  return processRows(region.top, getRegionBottom(region), visitRow, options);
}

export function getRegionArea({ rows }: Region): number {
  let area = 0;
  for (const row of rows) {
    for (let index = 0; index < row.length; index += 2) {
      area += (row[index + 1] ?? 0) - (row[index] ?? 0);
    }
  }
  return area;
}

/** Counts the boundaries at or before `x` by binary search. The count is odd inside a run. */
export function countBoundaries(row: RegionRow, x: number): number {
  let low = 0;
  let high = row.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((row[middle] ?? 0) <= x) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function containsPixel(region: Region, { x, y }: Point): boolean {
  return countBoundaries(getRegionRow(region, y), x) % 2 === 1;
}
