import type { Point } from "../geometry/point";
import { processInSlices, type TaskOptions } from "../tasks/task";
import {
  buildRegion,
  countBoundaries,
  getRegionBottom,
  getRegionRow,
  type Region,
  type RegionRow,
} from "./region";

const NO_OFFSET: Point = { x: 0, y: 0 };
/** Greater than every coordinate. Unlike Infinity, it keeps the arithmetic in integers. */
const END_OF_ROW = 1 << 24;

function intersectRows(first: RegionRow, second: RegionRow, secondOffsetX: number): RegionRow {
  const row: number[] = [];
  const firstLength = first.length;
  const secondLength = second.length;
  let firstIndex = 0;
  // Skips the runs of a much longer row that end before `first` starts. A run starts at an even index.
  let secondIndex =
    secondLength > 2 * firstLength
      ? countBoundaries(second, (first[0] ?? 0) - secondOffsetX) & ~1
      : 0;
  while (firstIndex < firstLength && secondIndex < secondLength) {
    const firstStartX = first[firstIndex] ?? 0;
    const firstEndX = first[firstIndex + 1] ?? 0;
    const secondStartX = (second[secondIndex] ?? 0) + secondOffsetX;
    const secondEndX = (second[secondIndex + 1] ?? 0) + secondOffsetX;
    if (firstStartX < secondEndX && secondStartX < firstEndX) {
      row.push(
        firstStartX > secondStartX ? firstStartX : secondStartX,
        firstEndX < secondEndX ? firstEndX : secondEndX,
      );
    }
    if (firstEndX <= secondEndX) firstIndex += 2;
    if (secondEndX <= firstEndX) secondIndex += 2;
  }
  return row;
}

function invertRow(row: RegionRow): RegionRow {
  return [-END_OF_ROW].concat(row, END_OF_ROW);
}

function subtractRow(first: RegionRow, second: RegionRow, secondOffsetX: number): RegionRow {
  return intersectRows(first, invertRow(second), secondOffsetX);
}

/** De Morgan's law. Dropping the two outermost boundaries inverts the intersection. */
function unionRowPair(first: RegionRow, second: RegionRow, secondOffsetX: number): RegionRow {
  return intersectRows(invertRow(first), invertRow(second), secondOffsetX).slice(1, -1);
}

export const SetOperation = {
  union: unionRowPair,
  intersection: intersectRows,
  difference: subtractRow,
} as const;
export type SetOperation = (typeof SetOperation)[keyof typeof SetOperation];

/** Applies `operation` to `first` and to `second` translated by `secondOffset`. */
export function combineRegions(
  first: Region,
  operation: SetOperation,
  second: Region,
  { secondOffset = NO_OFFSET, ...options }: TaskOptions & { readonly secondOffset?: Point },
): Promise<Region> {
  let top = first.top;
  let bottom = getRegionBottom(first);
  if (operation === SetOperation.union) {
    top = Math.min(top, second.top + secondOffset.y);
    bottom = Math.max(bottom, getRegionBottom(second) + secondOffset.y);
  }
  function getRow(y: number): RegionRow {
    const secondRow = getRegionRow(second, y - secondOffset.y);
    return operation(getRegionRow(first, y), secondRow, secondOffset.x);
  }
  return buildRegion(top, bottom, getRow, options);
}

export function intersectRegions(first: Region, second: Region, { signal }: TaskOptions) {
  return combineRegions(first, SetOperation.intersection, second, { signal });
}

export function subtractRegion(first: Region, second: Region, { signal }: TaskOptions) {
  return combineRegions(first, SetOperation.difference, second, { signal });
}

/** Merges halves recursively, because adding rows one at a time takes quadratic time. */
function unionRows(rows: readonly RegionRow[]): RegionRow {
  if (rows.length < 2) return rows[0] ?? [];
  const middle = rows.length >> 1;
  return unionRowPair(unionRows(rows.slice(0, middle)), unionRows(rows.slice(middle)), 0);
}

export async function unionRegions(regions: readonly Region[], { signal }: TaskOptions) {
  const top = regions.reduce((minimum, region) => Math.min(minimum, region.top), END_OF_ROW);
  const rowGroups: (RegionRow[] | undefined)[] = [];
  function groupRows(region: Region): void {
    region.rows.forEach((row, rowIndex) =>
      (rowGroups[region.top - top + rowIndex] ??= []).push(row),
    );
  }
  await processInSlices(regions, groupRows, { signal });
  const bottom = top + rowGroups.length;
  return buildRegion(top, bottom, (y) => unionRows(rowGroups[y - top] ?? []), { signal });
}
