import type { Point } from "../geometry/point";
import type { Rect } from "../geometry/rect";

/** Ascending x boundaries of one row's runs: start, exclusive end, start, exclusive end, and so on. */
export type RegionRow = readonly number[];

/** A run-length encoded set of pixels. `rows[0]` is the row at y = `top`. */
export interface Region {
  readonly top: number;
  readonly rows: readonly RegionRow[];
}

/** Truth table of a set operation. Bit `isInFirst + 2 * isInSecond` is set for an included pixel. */
export const SetOperation = { union: 0b1110, intersection: 0b1000, difference: 0b0010 } as const;
export type SetOperation = (typeof SetOperation)[keyof typeof SetOperation];

export const EMPTY_REGION: Region = { top: 0, rows: [] };
const EMPTY_ROW: RegionRow = [];
const NO_OFFSET: Point = { x: 0, y: 0 };
/** Greater than every coordinate. Unlike Infinity, it keeps the arithmetic in integers. */
const END_OF_ROW = 1 << 24;

function getRegionRow(region: Region, y: number): RegionRow {
  return y < region.top ? EMPTY_ROW : (region.rows[y - region.top] ?? EMPTY_ROW);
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

export function forEachRun(
  region: Region,
  visitRun: (y: number, startX: number, endX: number) => void,
): void {
  region.rows.forEach((row, rowIndex) => {
    for (let index = 0; index < row.length; index += 2) {
      visitRun(region.top + rowIndex, row[index] ?? 0, row[index + 1] ?? 0);
    }
  });
}

export function getRegionArea(region: Region): number {
  let area = 0;
  forEachRun(region, (_y, startX, endX) => {
    area += endX - startX;
  });
  return area;
}

/** Returns null for an empty region. */
export function getRegionBounds({ top, rows }: Region): Rect | null {
  let left = END_OF_ROW;
  let right = -END_OF_ROW;
  for (const row of rows) {
    left = Math.min(left, row[0] ?? left);
    right = Math.max(right, row.at(-1) ?? right);
  }
  return left < right ? { x: left, y: top, width: right - left, height: rows.length } : null;
}

/** Counts the boundaries at or before `x` by binary search. The count is odd inside a run. */
export function countBoundaries(row: RegionRow, x: number): number {
  let low = 0;
  let high = row.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((row[middle] ?? END_OF_ROW) <= x) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function containsPixel(region: Region, { x, y }: Point): boolean {
  return countBoundaries(getRegionRow(region, y), x) % 2 === 1;
}

/** Sweeps over the boundaries of both rows. An odd index means that the sweep is inside a run. */
function combineRows(
  first: RegionRow,
  operation: SetOperation,
  second: RegionRow,
  secondOffsetX: number,
): RegionRow {
  const row: number[] = [];
  // Only a union has pixels outside `first`, so the other operations skip the rest of `second`.
  const isUnion = operation === SetOperation.union;
  let firstIndex = 0;
  let firstX = first[0] ?? END_OF_ROW;
  let secondIndex = isUnion ? 0 : countBoundaries(second, firstX - secondOffsetX - 1);
  let secondX = (second[secondIndex] ?? END_OF_ROW - secondOffsetX) + secondOffsetX;
  let inclusionBit = 0;
  for (;;) {
    const x = firstX < secondX ? firstX : secondX;
    if ((isUnion ? x : firstX) === END_OF_ROW) return row;
    if (x === firstX) firstX = first[++firstIndex] ?? END_OF_ROW;
    if (x === secondX) {
      secondX = (second[++secondIndex] ?? END_OF_ROW - secondOffsetX) + secondOffsetX;
    }
    if (((operation >> ((firstIndex & 1) + 2 * (secondIndex & 1))) & 1) === inclusionBit) continue;
    inclusionBit ^= 1;
    row.push(x);
  }
}

/** Applies `operation` to `first` and to `second` translated by `secondOffset`. */
export function combineRegions(
  first: Region,
  operation: SetOperation,
  second: Region,
  secondOffset = NO_OFFSET,
): Region {
  let top = first.top;
  let bottom = top + first.rows.length;
  if (operation === SetOperation.union) {
    top = Math.min(top, second.top + secondOffset.y);
    bottom = Math.max(bottom, second.top + secondOffset.y + second.rows.length);
  }
  const rows: RegionRow[] = [];
  for (let y = top; y < bottom; y++) {
    const secondRow = getRegionRow(second, y - secondOffset.y);
    rows.push(combineRows(getRegionRow(first, y), operation, secondRow, secondOffset.x));
  }
  return createRegion(top, rows);
}

export function intersectRegions(first: Region, second: Region): Region {
  return combineRegions(first, SetOperation.intersection, second);
}

export function subtractRegion(first: Region, second: Region): Region {
  return combineRegions(first, SetOperation.difference, second);
}

/** Unites halves recursively, because adding rows one at a time takes quadratic time. */
function unionRows(rows: readonly RegionRow[]): RegionRow {
  if (rows.length < 2) return rows[0] ?? EMPTY_ROW;
  const middle = rows.length >> 1;
  return combineRows(
    unionRows(rows.slice(0, middle)),
    SetOperation.union,
    unionRows(rows.slice(middle)),
    0,
  );
}

export function unionRegions(regions: readonly Region[]): Region {
  const top = regions.reduce((minimum, region) => Math.min(minimum, region.top), END_OF_ROW);
  const rowGroups: (RegionRow[] | undefined)[] = [];
  for (const region of regions) {
    region.rows.forEach((row, rowIndex) =>
      (rowGroups[region.top - top + rowIndex] ??= []).push(row),
    );
  }
  return createRegion(
    top,
    Array.from(rowGroups, (rowGroup) => unionRows(rowGroup ?? [])),
  );
}
