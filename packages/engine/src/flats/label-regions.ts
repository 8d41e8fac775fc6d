import { createRectRegion, getRegionArea, processRows, type Region } from "../fill/region";
import { splitRegion } from "../fill/region-components";
import { reduceRegion } from "../fill/region-morphology";
import type { Point } from "../geometry/point";
import type { Size } from "../geometry/rect";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { getCanvasRect } from "../tiles/tile-grid";
import { findSeeds, type SeedSettings } from "./find-seeds";
import {
  createLabelMap,
  fillRegion,
  forEachValueRun,
  getFirstPixel,
  getMapValue,
  getValueIndex,
  type LabelMap,
  LINE_LEVEL,
  OPEN_LEVEL,
} from "./label-map";
import { type Adjacency, growLabels } from "./watershed";

/** Gaps are closed on a grid of cells, of which at least this many fit into the widest gap. */
const CELLS_PER_GAP = 6;

/** The parts into which closing gaps divides the areas between lines. */
interface Segments {
  readonly cellSize: number;
  /** The segment label of each cell. A cell that a line touches has none. */
  readonly cells: LabelMap;
  /** One canvas pixel of each segment, at the index of its label minus 1. */
  readonly points: readonly Point[];
  readonly adjacency: Adjacency;
}

/** A connected area between lines. */
interface Component {
  readonly region: Region;
  readonly label: number;
  readonly segmentLabels: number[];
}

async function findSegments(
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
  const adjacency = await growLabels(cells, seeds.length, getSubtaskOptions(options, 0.7, 1));
  return { cellSize, cells, points, adjacency };
}

/** Writes to `map` the cells of the segments for which `regionLabels` has a label. */
function copySegments(
  map: LabelMap,
  { cells, cellSize }: Segments,
  regionLabels: ReadonlyMap<number, number>,
  { signal }: TaskOptions,
): Promise<void> {
  function copyRow(row: number): void {
    forEachValueRun(cells, { x: 0, y: row, width: cells.width }, (segmentLabel, start, end) => {
      const label = regionLabels.get(segmentLabel);
      if (label === undefined) return;
      for (let y = row * cellSize; y < (row + 1) * cellSize; y++) {
        const rowStart = getValueIndex(map, 0, y);
        map.values.fill(label, rowStart + start * cellSize, rowStart + end * cellSize);
      }
    });
  }
  return processRows(0, cells.height, copyRow, { signal });
}

/**
 * Labels every pixel with its region. Each connected part of `openArea` is one region, or one per
 * segment if it has several. Lines and tiny parts go to the nearest region.
 */
export async function labelRegions(
  size: Size,
  openArea: Region,
  settings: SeedSettings,
  options: TaskOptions,
): Promise<{ readonly map: LabelMap; readonly adjacency: Adjacency }> {
  const { signal } = options;
  const segments = await findSegments(size, openArea, settings, getSubtaskOptions(options, 0, 0.3));
  const map = createLabelMap(size);
  await fillRegion(map, createRectRegion(getCanvasRect(size)), -LINE_LEVEL, options);

  const components = new Map<number, Component>();
  function labelComponent(region: Region): Promise<void> {
    const isTiny = getRegionArea(region) < settings.minimumArea;
    if (isTiny) return fillRegion(map, region, -OPEN_LEVEL, options);
    const label = components.size + 1;
    components.set(label, { region, label, segmentLabels: [] });
    return fillRegion(map, region, label, options);
  }
  const componentOptions = getSubtaskOptions(options, 0.4, 0.5);
  await processInSlices(await splitRegion(openArea, options), labelComponent, componentOptions);
  for (const [index, point] of segments.points.entries()) {
    components.get(getMapValue(map, point))?.segmentLabels.push(index + 1);
  }

  const regionLabels = new Map<number, number>();
  let labelCount = components.size;
  async function divideComponent({ region, label, segmentLabels }: Component): Promise<void> {
    if (segmentLabels.length < 2) return;
    for (const [index, segmentLabel] of segmentLabels.entries()) {
      regionLabels.set(segmentLabel, index === 0 ? label : ++labelCount);
    }
    await fillRegion(map, region, -OPEN_LEVEL, options);
  }
  await processInSlices([...components.values()], divideComponent, { signal });
  await copySegments(map, segments, regionLabels, options);

  const adjacency = await growLabels(map, labelCount, getSubtaskOptions(options, 0.5, 1));
  // Segments that met on the grid already touched before their regions grew.
  for (const [segmentLabel, label] of regionLabels) {
    for (const neighbor of segments.adjacency.get(segmentLabel) ?? []) {
      const neighborLabel = regionLabels.get(neighbor);
      if (neighborLabel !== undefined) adjacency.get(label)?.add(neighborLabel);
    }
  }
  return { map, adjacency };
}
