import type { Point } from "../geometry/point";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { containsPixel, createRectRegion, getRegionArea, type Region } from "./region";
import { splitRegion } from "./region-components";
import { dilateRegion, erodeRegion } from "./region-morphology";
import { intersectRegions, subtractRegion, unionRegions } from "./region-operations";

/** Largest area of a corner relative to the square of its opening. It admits wedges down to 3°. */
const MAX_CORNER_AREA_RATIO = 4;

/** Returns the length of each connected part of `openingPixels` in `component`. */
async function getOpeningLengths(
  component: Region,
  openingPixels: Region,
  options: TaskOptions,
): Promise<number[]> {
  const openings = await intersectRegions(component, openingPixels, options);
  return (await splitRegion(openings, options)).map(getRegionArea);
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
  async function measureCore(core: Region): Promise<void> {
    const area = getRegionArea(await intersectRegions(core, neighborhood, { signal }));
    if (area <= largestArea) return;
    nearestCore = core;
    largestArea = area;
  }
  await processInSlices(cores, measureCore, { signal });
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
  async function findOpenings(area: Region): Promise<Region> {
    return intersectRegions(remainder, await dilateRegion(area, 1, { signal }), options);
  }
  const ownOpenings = await findOpenings(ownArea);
  const otherOpenings = await findOpenings(otherArea);
  const corners: Region[] = [];
  await processInSlices(
    await splitRegion(remainder, options),
    async (component) => {
      const lengths = await getOpeningLengths(component, ownOpenings, options);
      const sumOfSquares = lengths.reduce((sum, length) => sum + length ** 2, 0);
      if (getRegionArea(component) > MAX_CORNER_AREA_RATIO * sumOfSquares) return;
      const otherLengths = await getOpeningLengths(component, otherOpenings, options);
      if (getMaximum(lengths) >= getMaximum(otherLengths)) corners.push(component);
    },
    options,
  );
  return unionRegions([ownArea, await unionRegions(corners, options)], options);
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
  const cores = (await splitRegion(centers, options)).filter(
    (core) => getRegionArea(core) > radius,
  );

  async function getCoreArea(core: Region): Promise<Region> {
    const otherCores = cores.filter((otherCore) => otherCore !== core);
    const otherCenters = await unionRegions(otherCores, options);
    const ownArea = await dilateRegion(core, radius, getSubtaskOptions(options, 0.4, 0.6));
    const otherArea = await dilateRegion(
      otherCenters,
      radius,
      getSubtaskOptions(options, 0.6, 0.8),
    );
    const outerArea = await subtractRegion(region, ownArea, options);
    const remainder = await subtractRegion(outerArea, otherArea, options);
    return addCorners(ownArea, otherArea, remainder, getSubtaskOptions(options, 0.8, 1));
  }

  const seedRegion = createRectRegion({ ...seed, width: 1, height: 1 });
  const seedCore = await findNearestCore(cores, seedRegion, radius, options);
  if (seedCore !== null) return getCoreArea(seedCore);

  // The ball does not cover the seed, which is in a corner or in a narrow area of its own.
  const coreCenters = await unionRegions(cores, options);
  const coveredArea = await dilateRegion(coreCenters, radius, { signal: options.signal });
  const remainders = await splitRegion(await subtractRegion(region, coveredArea, options), options);
  const narrowArea = remainders.find((remainder) => containsPixel(remainder, seed)) ?? seedRegion;
  const adjacentCore = await findNearestCore(cores, narrowArea, radius + 1, options);
  if (adjacentCore === null) return narrowArea;
  const adjacentArea = await getCoreArea(adjacentCore);
  return containsPixel(adjacentArea, seed) ? adjacentArea : narrowArea;
}
