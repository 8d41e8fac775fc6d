import { processRows } from "../fill/region";
import { createCheckpoint, getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { MAX_LEVEL } from "./find-seeds";
import { BLOCKED_VALUE, getValueIndex, type LabelMap } from "./label-map";

const PIXELS_PER_BATCH = 8192;

/** Labeled pixels in first-in, first-out order. Those before `readIndex` have been visited. */
interface PixelQueue {
  readonly level: number;
  readonly valueIndexes: number[];
  readIndex: number;
}

/**
 * Queues a labeled neighbor of each unlabeled pixel, at that pixel's level. Returns the number of
 * unlabeled pixels in the row.
 */
function enqueueRow(map: LabelMap, y: number, queues: readonly PixelQueue[]): number {
  const { values, stride, width } = map;
  const end = getValueIndex(map, width, y);
  let unlabeledCount = 0;
  for (let index = end - width; index < end; index++) {
    const value = values[index] ?? 0;
    if (value >= 0) continue;
    unlabeledCount++;
    const valueIndexes = queues[-value]?.valueIndexes ?? [];
    if ((values[index - 1] ?? 0) > 0) valueIndexes.push(index - 1);
    else if ((values[index + 1] ?? 0) > 0) valueIndexes.push(index + 1);
    else if ((values[index - stride] ?? 0) > 0) valueIndexes.push(index - stride);
    else if ((values[index + stride] ?? 0) > 0) valueIndexes.push(index + stride);
  }
  return unlabeledCount;
}

/**
 * Labels the neighbors of a batch of `queue`, stopping early when one has a higher level. Returns
 * the number of pixels taken from `queue`.
 */
function floodBatch(
  { values, stride }: LabelMap,
  queue: PixelQueue,
  queues: readonly PixelQueue[],
): number {
  const { valueIndexes, level, readIndex: batchStart } = queue;
  let batchEnd = batchStart + PIXELS_PER_BATCH;

  function labelPixel(index: number, label: number): void {
    const pixelLevel = -(values[index] ?? BLOCKED_VALUE);
    values[index] = label;
    queues[pixelLevel]?.valueIndexes.push(index);
    if (pixelLevel > level) batchEnd = 0;
  }

  let readIndex = batchStart;
  for (; readIndex < batchEnd; readIndex++) {
    const index = valueIndexes[readIndex];
    if (index === undefined) break;
    const label = values[index] ?? BLOCKED_VALUE;
    // Hermes has no JIT, so a neighbor that has a label costs no call.
    if ((values[index - 1] ?? 0) < 0) labelPixel(index - 1, label);
    if ((values[index + 1] ?? 0) < 0) labelPixel(index + 1, label);
    if ((values[index - stride] ?? 0) < 0) labelPixel(index - stride, label);
    if ((values[index + stride] ?? 0) < 0) labelPixel(index + stride, label);
  }

  const removedCount = 2 * readIndex >= valueIndexes.length ? readIndex : 0;
  valueIndexes.splice(0, removedCount);
  queue.readIndex = readIndex - removedCount;
  return readIndex - batchStart;
}

/**
 * Meyer's watershed: grows the labels over every pixel that they can reach.
 * Higher levels are flooded first, so regions meet where a gap is narrowest.
 */
export async function growLabels(map: LabelMap, options: TaskOptions): Promise<void> {
  const queues = Array.from({ length: MAX_LEVEL + 1 }, (_queue, level): PixelQueue => ({
    level,
    valueIndexes: [],
    readIndex: 0,
  }));
  let unlabeledCount = 0;
  await processRows(
    0,
    map.height,
    (y) => (unlabeledCount += enqueueRow(map, y, queues)),
    getSubtaskOptions(options, 0, 0.4),
  );

  const passCheckpoint = createCheckpoint(getSubtaskOptions(options, 0.4, 1));
  let visitCount = 0;
  for (;;) {
    const queue = queues.findLast(({ valueIndexes }) => valueIndexes.length > 0);
    if (queue === undefined) return;
    visitCount += floodBatch(map, queue, queues);
    await passCheckpoint(Math.min(1, visitCount / unlabeledCount));
  }
}
