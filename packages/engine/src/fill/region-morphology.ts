import type { Point } from "../geometry/point";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { buildRegion, getRegionBottom, getRegionRow, type Region, type RegionRow } from "./region";
import { combineRegions, SetOperation } from "./region-operations";

/** Returns doubling steps whose subset sums are exactly the integers from 0 to `length`. */
export function getDoublingSteps(length: number): number[] {
  const steps: number[] = [];
  for (let sum = 0; sum < length; sum = 2 * sum + 1) steps.push(Math.min(sum + 1, length - sum));
  return steps;
}

/** Moves both ends of each run outward by `margin`, or inward when it is negative. */
function widenRuns(sourceRow: RegionRow, margin: number): RegionRow {
  const row: number[] = [];
  for (let index = 0; index < sourceRow.length; index += 2) {
    const startX = (sourceRow[index] ?? 0) - margin;
    const endX = (sourceRow[index + 1] ?? 0) + margin;
    if (startX >= endX) continue;
    if (startX <= (row.at(-1) ?? -Infinity)) row[row.length - 1] = endX;
    else row.push(startX, endX);
  }
  return row;
}

/**
 * Combines `region` with itself at every offset in an octagon that contains the disk of `radius`.
 * The octagon is the Minkowski sum of four line segments, so this takes O(log radius) passes.
 */
async function applyOctagon(
  region: Region,
  operation: SetOperation,
  radius: number,
  options: TaskOptions,
): Promise<Region> {
  const diagonalLength = Math.floor(radius * (2 - Math.SQRT2));
  const halfSideLength = radius - diagonalLength;
  const sideSteps = getDoublingSteps(2 * halfSideLength);
  const diagonalSteps = getDoublingSteps(diagonalLength);
  const offsets: Point[] = [
    ...sideSteps.map((step) => ({ x: 0, y: step })),
    ...diagonalSteps.map((step) => ({ x: step, y: step })),
    ...diagonalSteps.map((step) => ({ x: -step, y: step })),
  ];
  const { signal } = options;
  const margin = operation === SetOperation.union ? halfSideLength : -halfSideLength;
  // The first pass applies the octagon's top side, and the offsets are relative to that side.
  let result = await buildRegion(
    region.top - radius,
    getRegionBottom(region) - radius,
    (y) => widenRuns(getRegionRow(region, y + radius), margin),
    { signal },
  );
  await processInSlices(
    offsets,
    async (secondOffset) => {
      result = await combineRegions(result, operation, result, { secondOffset, signal });
    },
    options,
  );
  return result;
}

export function dilateRegion(region: Region, radius: number, options: TaskOptions) {
  return applyOctagon(region, SetOperation.union, radius, options);
}

export function erodeRegion(region: Region, radius: number, options: TaskOptions) {
  return applyOctagon(region, SetOperation.intersection, radius, options);
}

/** Returns, in cell coordinates, the square cells of `cellSize` that lie wholly inside `region`. */
export function reduceRegion(region: Region, cellSize: number, options: TaskOptions) {
  function getCellRow(cellY: number): RegionRow {
    let commonRow = getRegionRow(region, cellY * cellSize);
    for (let y = cellY * cellSize + 1; y < (cellY + 1) * cellSize; y++) {
      commonRow = SetOperation.intersection(commonRow, getRegionRow(region, y), 0);
    }
    const row: number[] = [];
    for (let index = 0; index < commonRow.length; index += 2) {
      const startX = Math.ceil((commonRow[index] ?? 0) / cellSize);
      const endX = Math.floor((commonRow[index + 1] ?? 0) / cellSize);
      if (startX < endX) row.push(startX, endX);
    }
    return row;
  }
  const bottom = Math.floor(getRegionBottom(region) / cellSize);
  return buildRegion(Math.ceil(region.top / cellSize), bottom, getCellRow, options);
}
