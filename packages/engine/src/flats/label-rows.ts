import { processRows } from "../fill/region";
import type { TaskOptions } from "../tasks/task";
import { getValueIndex, type LabelMap } from "./label-map";

/** One row of a label map as runs. Each run starts where the previous one ends. */
export interface LabelRow {
  readonly labels: readonly number[];
  readonly endXs: readonly number[];
}

export function readLabelRow(map: LabelMap, y: number): LabelRow {
  const { values } = map;
  const rowStart = getValueIndex(map, 0, y);
  const limit = rowStart + map.width;
  const labels: number[] = [];
  const endXs: number[] = [];
  for (let index = rowStart; index < limit;) {
    const label = values[index] ?? 0;
    while (index < limit && values[index] === label) index++;
    labels.push(label);
    endXs.push(index - rowStart);
  }
  return { labels, endXs };
}

export async function readLabelRows(map: LabelMap, options: TaskOptions): Promise<LabelRow[]> {
  const rows: LabelRow[] = [];
  await processRows(0, map.height, (y) => rows.push(readLabelRow(map, y)), options);
  return rows;
}
