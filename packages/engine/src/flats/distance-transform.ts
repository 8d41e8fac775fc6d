import { getRegionRow, processRows, type Region } from "../fill/region";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { getValueIndex, type LabelMap } from "./label-map";

/** Over any distance on a canvas, with room to add any such distance in 16 bits. */
const UNREACHED_DISTANCE = 2 ** 15;

/** Gives each pixel from `start` to the exclusive `end` the label of its left or upper neighbor. */
function scanForward(map: LabelMap, distances: Uint16Array, start: number, end: number): void {
  const { values, stride } = map;
  let distance = distances[start - 1] ?? 0;
  let label = values[start - 1] ?? 0;
  for (let index = start; index < end; index++) {
    const upperDistance = distances[index - stride] ?? 0;
    if (upperDistance < distance) {
      distance = upperDistance;
      label = values[index - stride] ?? 0;
    }
    distances[index] = ++distance;
    values[index] = label;
  }
}

/** Replaces those labels where the right or lower neighbor's is nearer. */
function scanBackward(map: LabelMap, distances: Uint16Array, start: number, end: number): void {
  const { values, stride } = map;
  let distance = distances[end] ?? 0;
  for (let index = end - 1; index >= start; index--) {
    const lowerDistance = distances[index + stride] ?? 0;
    const isLowerNearer = lowerDistance < distance;
    const newDistance = (isLowerNearer ? lowerDistance : distance) + 1;
    distance = distances[index] ?? 0;
    if (newDistance < distance) {
      distance = newDistance;
      distances[index] = distance;
      values[index] = values[index + (isLowerNearer ? stride : 1)] ?? 0;
    }
  }
}

/**
 * Gives each pixel outside `labeledArea` the nearest label inside it, by the two-pass city-block
 * distance transform of Rosenfeld and Pfaltz. Each label's pixels stay connected.
 */
export async function spreadNearestLabels(
  map: LabelMap,
  labeledArea: Region,
  options: TaskOptions,
): Promise<void> {
  const { width, height } = map;
  const distances = new Uint16Array(map.values.length).fill(UNREACHED_DISTANCE);
  for (let y = 0; y < height; y++) {
    distances.fill(0, getValueIndex(map, 0, y), getValueIndex(map, width, y));
  }

  function scanRow(y: number, scanRun: typeof scanForward): void {
    const row = getRegionRow(labeledArea, y);
    const rowStart = getValueIndex(map, 0, y);
    for (let index = 0, startX = 0; index <= row.length; index += 2) {
      scanRun(map, distances, rowStart + startX, rowStart + (row[index] ?? width));
      startX = row[index + 1] ?? width;
    }
  }

  const forwardOptions = getSubtaskOptions(options, 0, 0.5);
  const backwardOptions = getSubtaskOptions(options, 0.5, 1);
  await processRows(0, height, (y) => scanRow(y, scanForward), forwardOptions);
  await processRows(0, height, (y) => scanRow(height - 1 - y, scanBackward), backwardOptions);
}
