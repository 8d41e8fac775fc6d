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

/** Truth table of a set operation. Bit `isInFirst + 2 * isInSecond` is set for an included pixel. */
export const SetOperation = { union: 0b1110, intersection: 0b1000, difference: 0b0010 } as const;
export type SetOperation = (typeof SetOperation)[keyof typeof SetOperation];

const NO_OFFSET: Point = { x: 0, y: 0 };
/** Greater than every coordinate. Unlike Infinity, it keeps the arithmetic in integers. */
const END_OF_ROW = 1 << 24;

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
    return combineRows(getRegionRow(first, y), operation, secondRow, secondOffset.x);
  }
  return buildRegion(top, bottom, getRow, options);
}

export function intersectRegions(first: Region, second: Region, { signal }: TaskOptions) {
  return combineRegions(first, SetOperation.intersection, second, { signal });
}

export function subtractRegion(first: Region, second: Region, { signal }: TaskOptions) {
  return combineRegions(first, SetOperation.difference, second, { signal });
}

/** Unites halves recursively, because adding rows one at a time takes quadratic time. */
function unionRows(rows: readonly RegionRow[]): RegionRow {
  if (rows.length < 2) return rows[0] ?? [];
  const middle = rows.length >> 1;
  return combineRows(
    unionRows(rows.slice(0, middle)),
    SetOperation.union,
    unionRows(rows.slice(middle)),
    0,
  );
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
