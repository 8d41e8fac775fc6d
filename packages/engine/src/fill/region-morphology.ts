import type { Point } from "../geometry/point";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { buildRegion, getRegionBottom, getRegionRow, type Region } from "./region";
import { combineRegions, SetOperation } from "./region-operations";

/** Returns doubling steps whose subset sums are exactly the integers from 0 to `length`. */
function getDoublingSteps(length: number): number[] {
  const steps: number[] = [];
  for (let sum = 0; sum < length; sum = 2 * sum + 1) steps.push(Math.min(sum + 1, length - sum));
  return steps;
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
    ...sideSteps.map((step) => ({ x: step, y: 0 })),
    ...sideSteps.map((step) => ({ x: 0, y: step })),
    ...diagonalSteps.map((step) => ({ x: step, y: step })),
    ...diagonalSteps.map((step) => ({ x: -step, y: step })),
  ];
  const { signal } = options;
  // The offsets are relative to the octagon's top left vertex.
  let result = await buildRegion(
    region.top - radius,
    getRegionBottom(region) - radius,
    (y) => getRegionRow(region, y + radius).map((x) => x - halfSideLength),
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
