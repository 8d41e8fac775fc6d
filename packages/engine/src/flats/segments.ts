import { processRows, type Region } from "../fill/region";
import { reduceRegion } from "../fill/region-morphology";
import type { Point } from "../geometry/point";
import type { Size } from "../geometry/rect";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { findSeeds, type SeedSettings } from "./find-seeds";
import {
  BLOCKED_VALUE,
  createLabelMap,
  fillRegion,
  getFirstPixel,
  getValueIndex,
  type LabelMap,
  OPEN_LEVEL,
} from "./label-map";
import { type LabelRow, readLabelRow } from "./label-rows";
import { growLabels } from "./watershed";

/** Gaps are closed on a grid of cells, of which at least this many fit into the widest gap. */
const CELLS_PER_GAP = 6;
/** A line at 45° or steeper is within this many cells of the nearest whole cell in its row. */
const MAX_EXTENSION_CELLS = 2;

/** The parts into which closing gaps divides the areas between lines. */
interface Segments {
  readonly cellSize: number;
  /** The segment label of each cell. A cell that a line touches has none. */
  readonly cells: LabelMap;
  /** One canvas pixel of each segment, at the index of its label minus 1. */
  readonly points: readonly Point[];
}

export async function findSegments(
  { width, height }: Size,
  openArea: Region,
  { gapSize, minimumArea }: SeedSettings,
  options: TaskOptions,
): Promise<Segments> {
  const { signal } = options;
  const cellSize = Math.max(1, Math.floor(gapSize / CELLS_PER_GAP));
  const cells = createLabelMap({
    width: Math.floor(width / cellSize),
    height: Math.floor(height / cellSize),
  });
  const seeds = await findSeeds(
    cells,
    await reduceRegion(openArea, cellSize, { signal }),
    { gapSize: Math.floor(gapSize / cellSize), minimumArea: minimumArea / cellSize ** 2 },
    getSubtaskOptions(options, 0, 0.7),
  );

  const points: Point[] = [];
  function labelSeed(seed: Region): Promise<void> {
    const { x, y } = getFirstPixel(seed);
    points.push({ x: x * cellSize, y: y * cellSize });
    return fillRegion(cells, seed, points.length, options);
  }
  await processInSlices(seeds, labelSeed, { signal });
  await growLabels(cells, getSubtaskOptions(options, 0.7, 1));
  return { cellSize, cells, points };
}

/** Returns the last open pixel from `index` toward `limit` if a line follows it, or else `index`. */
function extendToLine(values: Int32Array, index: number, limit: number): number {
  const step = limit > index ? 1 : -1;
  const openValue = -OPEN_LEVEL;
  let nextIndex = index + step;
  while (values[nextIndex] === openValue && nextIndex !== limit) nextIndex += step;
  return values[nextIndex] === BLOCKED_VALUE ? nextIndex - step : index;
}

/**
 * Writes to `map` the cells of the segments for which `regionLabels` has a label. A run that ends
 * just short of a line is extended to it, which leaves fewer pixels to the slower watershed.
 */
export function copySegments(
  map: LabelMap,
  { cells, cellSize }: Segments,
  regionLabels: ReadonlyMap<number, number>,
  { signal }: TaskOptions,
): Promise<void> {
  const { values } = map;
  const maxExtension = MAX_EXTENSION_CELLS * cellSize;

  function copyRun(cellY: number, { labels, endXs }: LabelRow, runIndex: number): void {
    const label = regionLabels.get(labels[runIndex] ?? BLOCKED_VALUE);
    if (label === undefined) return;
    const startX = (endXs[runIndex - 1] ?? 0) * cellSize;
    const endX = (endXs[runIndex] ?? 0) * cellSize;
    // The pixels of the next run are still open, so the extension would cross them.
    const touchesNextRun = (labels[runIndex + 1] ?? BLOCKED_VALUE) !== BLOCKED_VALUE;
    for (let y = cellY * cellSize; y < (cellY + 1) * cellSize; y++) {
      const first = getValueIndex(map, startX, y);
      const last = first + endX - startX - 1;
      const start = extendToLine(values, first, first - maxExtension);
      const end = touchesNextRun ? last : extendToLine(values, last, last + maxExtension);
      values.fill(label, start, end + 1);
    }
  }

  function copyRow(cellY: number): void {
    const row = readLabelRow(cells, cellY);
    for (let runIndex = 0; runIndex < row.labels.length; runIndex++) copyRun(cellY, row, runIndex);
  }
  return processRows(0, cells.height, copyRow, { signal });
}
