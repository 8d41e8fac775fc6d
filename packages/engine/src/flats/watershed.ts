import { forEachRun } from "../fill/region";
import { erodeRegion } from "../fill/region-morphology";
import { subtractRegion, unionRegions } from "../fill/region-operations";
import { createCheckpoint, processInSlices, type TaskOptions } from "../tasks/task";
import { MAX_LEVEL, type Seed } from "./find-seeds";
import { fillRegion, FRAME_VALUE, getValueIndex, type LabelMap } from "./label-map";

const PIXELS_PER_BATCH = 8192;

/** For each label, the labels of the regions that it shares an edge with. */
export type Adjacency = Map<number, Set<number>>;

/** Labeled pixels in first-in, first-out order. Those before `readIndex` have been visited. */
interface PixelQueue {
  readonly valueIndexes: number[];
  readIndex: number;
}

/** Returns a queue of the pixels on the outlines of `seeds`. */
async function createQueue(
  map: LabelMap,
  seeds: readonly Seed[],
  { signal }: TaskOptions,
): Promise<PixelQueue> {
  const regions = seeds.map(({ region }) => region);
  const area = await unionRegions(regions, { signal });
  const outline = await subtractRegion(area, await erodeRegion(area, 1, { signal }), { signal });
  const valueIndexes: number[] = [];
  function enqueueRun(y: number, startX: number, endX: number): void {
    const rowStart = getValueIndex(map, 0, y);
    for (let x = startX; x < endX; x++) valueIndexes.push(rowStart + x);
  }
  await forEachRun(outline, enqueueRun, { signal });
  return { valueIndexes, readIndex: 0 };
}

function compactQueue(queue: PixelQueue): void {
  if (queue.readIndex < queue.valueIndexes.length / 2) return;
  queue.valueIndexes.splice(0, queue.readIndex);
  queue.readIndex = 0;
}

/** Spreads labels from the queue of the highest level that has any. Returns the level reached. */
function floodBatch(
  { values, stride }: LabelMap,
  queues: readonly PixelQueue[],
  adjacency: Adjacency,
): number {
  let level = MAX_LEVEL;

  function visitNeighbor(index: number, label: number): void {
    const value = values[index] ?? FRAME_VALUE;
    if (value < 0) {
      values[index] = label;
      queues[-value]?.valueIndexes.push(index);
      if (-value > level) level = -value;
    } else if (value !== FRAME_VALUE) {
      adjacency.get(label)?.add(value);
    }
  }

  for (let count = 0; count < PIXELS_PER_BATCH && level > 0; count++) {
    const queue = queues[level];
    if (queue === undefined || queue.readIndex === queue.valueIndexes.length) {
      level--;
      continue;
    }
    const index = queue.valueIndexes[queue.readIndex++] ?? 0;
    const label = values[index] ?? FRAME_VALUE;
    // Hermes has no JIT, so a neighbor with the same label costs no call.
    if (values[index - 1] !== label) visitNeighbor(index - 1, label);
    if (values[index + 1] !== label) visitNeighbor(index + 1, label);
    if (values[index - stride] !== label) visitNeighbor(index - stride, label);
    if (values[index + stride] !== label) visitNeighbor(index + stride, label);
  }
  return level;
}

/**
 * Meyer's watershed: labels the seeds from 1, and grows them until every pixel has a label. Wide
 * areas are flooded before narrow ones and lines last, so regions meet in gaps and under lines.
 * An area without a seed is flooded whole by the first region to reach it.
 */
export async function growSeeds(
  map: LabelMap,
  seeds: readonly Seed[],
  options: TaskOptions,
): Promise<Adjacency> {
  const adjacency: Adjacency = new Map();
  function labelSeed({ region }: Seed): Promise<void> {
    const label = adjacency.size + 1;
    adjacency.set(label, new Set());
    return fillRegion(map, region, label, options);
  }
  await processInSlices(seeds, labelSeed, { signal: options.signal });

  const queues: PixelQueue[] = [];
  for (let level = 0; level <= MAX_LEVEL; level++) {
    const levelSeeds = seeds.filter((seed) => seed.level === level);
    queues.push(await createQueue(map, levelSeeds, options));
  }

  const passCheckpoint = createCheckpoint(options);
  let lowestLevel = MAX_LEVEL;
  while (lowestLevel > 0) {
    await passCheckpoint(1 - lowestLevel / MAX_LEVEL);
    lowestLevel = Math.min(lowestLevel, floodBatch(map, queues, adjacency));
    queues.forEach(compactQueue);
  }
  return adjacency;
}
