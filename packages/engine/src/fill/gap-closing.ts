import type { Point } from "../geometry/point";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import {
  containsPixel,
  createRectRegion,
  getRegionArea,
  intersectRegions,
  type Region,
  subtractRegion,
  unionRegions,
} from "./region";
import { splitRegion } from "./region-components";
import { dilateRegion, erodeRegion } from "./region-morphology";

/** Largest area of a corner relative to the square of its opening. It admits wedges down to 3°. */
const MAX_CORNER_AREA_RATIO = 4;

/** Returns the length of each connected part of `openingPixels` in `component`. */
function getOpeningLengths(component: Region, openingPixels: Region): number[] {
  return splitRegion(intersectRegions(component, openingPixels)).map(getRegionArea);
}

function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

/** Returns the core with the most pixels within `distance` of `target`, or null when none has any. */
async function findNearestCore(
  cores: readonly Region[],
  target: Region,
  distance: number,
  { signal }: TaskOptions,
): Promise<Region | null> {
  const neighborhood = await dilateRegion(target, distance, { signal });
  let nearestCore: Region | null = null;
  let largestArea = 0;
  for (const core of cores) {
    const area = getRegionArea(intersectRegions(core, neighborhood));
    if (area <= largestArea) continue;
    nearestCore = core;
    largestArea = area;
  }
  return nearestCore;
}

/**
 * Returns `ownArea` with its corners: the remainders that open more widely into it than into
 * `otherArea`, and that are too small for their opening to be a narrow area behind a gap.
 */
async function addCorners(
  ownArea: Region,
  otherArea: Region,
  remainder: Region,
  options: TaskOptions,
): Promise<Region> {
  const { signal } = options;
  const ownOpenings = intersectRegions(remainder, await dilateRegion(ownArea, 1, { signal }));
  const otherOpenings = intersectRegions(remainder, await dilateRegion(otherArea, 1, { signal }));
  const corners: Region[] = [];
  await processInSlices(
    splitRegion(remainder),
    (component) => {
      const lengths = getOpeningLengths(component, ownOpenings);
      const sumOfSquares = lengths.reduce((sum, length) => sum + length ** 2, 0);
      if (getRegionArea(component) > MAX_CORNER_AREA_RATIO * sumOfSquares) return;
      const otherLengths = getOpeningLengths(component, otherOpenings);
      if (getMaximum(lengths) >= getMaximum(otherLengths)) corners.push(component);
    },
    options,
  );
  return unionRegions([ownArea, unionRegions(corners)]);
}

/**
 * Trapped-ball segmentation: returns the part of `region` around `seed` that a ball wider than
 * `gapSize` can cover without leaving the region, with the corners that the ball does not fit into.
 * A core is a connected set of positions of the ball's center.
 */
export async function closeGaps(
  region: Region,
  seed: Point,
  gapSize: number,
  options: TaskOptions,
): Promise<Region> {
  const radius = Math.ceil(gapSize / 2);
  const centers = await erodeRegion(region, radius, getSubtaskOptions(options, 0, 0.4));
  // Where a corner is about as wide as the ball, pixel noise splits off cores of a few pixels.
  const cores = splitRegion(centers).filter((core) => getRegionArea(core) > radius);

  async function getCoreArea(core: Region): Promise<Region> {
    const otherCores = unionRegions(cores.filter((otherCore) => otherCore !== core));
    const ownArea = await dilateRegion(core, radius, getSubtaskOptions(options, 0.4, 0.6));
    const otherArea = await dilateRegion(otherCores, radius, getSubtaskOptions(options, 0.6, 0.8));
    const remainder = subtractRegion(subtractRegion(region, ownArea), otherArea);
    return addCorners(ownArea, otherArea, remainder, getSubtaskOptions(options, 0.8, 1));
  }

  const seedRegion = createRectRegion({ ...seed, width: 1, height: 1 });
  const seedCore = await findNearestCore(cores, seedRegion, radius, options);
  if (seedCore !== null) return getCoreArea(seedCore);

  // The ball does not cover the seed, which is in a corner or in a narrow area of its own.
  const coveredArea = await dilateRegion(unionRegions(cores), radius, { signal: options.signal });
  const remainders = splitRegion(subtractRegion(region, coveredArea));
  const narrowArea = remainders.find((remainder) => containsPixel(remainder, seed)) ?? seedRegion;
  const adjacentCore = await findNearestCore(cores, narrowArea, radius + 1, options);
  if (adjacentCore === null) return narrowArea;
  const adjacentArea = await getCoreArea(adjacentCore);
  return containsPixel(adjacentArea, seed) ? adjacentArea : narrowArea;
}
