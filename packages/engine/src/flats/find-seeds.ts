import { getRegionArea, type Region } from "../fill/region";
import { splitRegion } from "../fill/region-components";
import { erodeRegion } from "../fill/region-morphology";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { fillRegion, getFirstPixel, getMapValue, type LabelMap, OPEN_LEVEL } from "./label-map";

/** Ball radii relative to the gap size. The smaller balls separate areas that are narrow. */
const RADIUS_RATIOS = [0, 1 / 8, 1 / 4, 1 / 2];
export const MAX_LEVEL = OPEN_LEVEL + RADIUS_RATIOS.length - 1;
/** A core that is thinner than this, relative to its ball's radius, is only a bulge in a strip. */
const MIN_THICKNESS_RATIO = 0.75;
/** Rasterization alone makes a strip's width vary by this much. */
const MIN_THICKNESS = 1;

export interface SeedSettings {
  /** Widest opening in a line, in pixels, that still separates two regions. */
  readonly gapSize: number;
  /** An enclosed area with fewer pixels gets no seed. */
  readonly minimumArea: number;
}

/** A connected set of positions of the center of a ball that touches no line. */
interface Core {
  readonly region: Region;
  readonly level: number;
  readonly radius: number;
  /** The cores of the next larger ball that lie inside this one. */
  readonly children: Core[];
}

function getBoundsDiagonal({ rows }: Region): number {
  let left = Infinity;
  let right = 0;
  for (const row of rows) {
    left = Math.min(left, row[0] ?? left);
    right = Math.max(right, row.at(-1) ?? right);
  }
  return Math.hypot(right - left, rows.length);
}

function isSignificant({ region, radius }: Core, minimumArea: number): boolean {
  const length = getBoundsDiagonal(region);
  const thickness = getRegionArea(region) / length;
  const coveredArea = (length + 2 * radius) * (thickness + 2 * radius);
  return coveredArea >= minimumArea && thickness >= MIN_THICKNESS + MIN_THICKNESS_RATIO * radius;
}

/** A core is split only if it contains several significant ones. Otherwise all of it is a seed. */
function selectSeeds(core: Core, minimumArea: number): Core[] {
  const innerSeeds = core.children.flatMap((child) => selectSeeds(child, minimumArea));
  if (innerSeeds.length > 1) return innerSeeds;
  return innerSeeds.length === 1 || isSignificant(core, minimumArea) ? [core] : [];
}

async function writeLevels(map: LabelMap, core: Core, { signal }: TaskOptions): Promise<void> {
  await fillRegion(map, core.region, -core.level, { signal });
  await processInSlices(core.children, (child) => writeLevels(map, child, { signal }), { signal });
}

/**
 * Trapped-ball segmentation of all of `openArea` at once. Returns one seed per region, and leaves
 * in `map` the level of each pixel outside the seeds.
 */
export async function findSeeds(
  map: LabelMap,
  openArea: Region,
  { gapSize, minimumArea }: SeedSettings,
  options: TaskOptions,
): Promise<Region[]> {
  const { signal } = options;
  const radii = [...new Set(RADIUS_RATIOS.map((ratio) => Math.ceil(gapSize * ratio)))];
  const cores: Core[] = [];

  // While the tree is built, each pixel holds the index of the innermost core that contains it.
  async function addCore(core: Core): Promise<void> {
    const parentIndex = getMapValue(map, getFirstPixel(core.region));
    if (core.level > OPEN_LEVEL) cores[parentIndex]?.children.push(core);
    await fillRegion(map, core.region, cores.length, options);
    cores.push(core);
  }

  for (const [index, radius] of radii.entries()) {
    const levelOptions = getSubtaskOptions(
      options,
      index / radii.length,
      (index + 1) / radii.length,
    );
    const centers = await erodeRegion(openArea, radius, { signal });
    await processInSlices(
      await splitRegion(centers, options),
      (region) => addCore({ region, radius, level: OPEN_LEVEL + index, children: [] }),
      levelOptions,
    );
  }

  const seedGroups: Core[][] = [];
  async function addSeeds(root: Core): Promise<void> {
    const seeds = selectSeeds(root, minimumArea);
    seedGroups.push(seeds);
    if (!seeds.includes(root)) await writeLevels(map, root, options);
  }
  const roots = cores.filter(({ level }) => level === OPEN_LEVEL);
  await processInSlices(roots, addSeeds, { signal });
  return seedGroups.flat().map(({ region }) => region);
}
