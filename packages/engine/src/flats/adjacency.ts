import { processRows } from "../fill/region";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import type { LabelRow } from "./label-rows";

const LABELS_PER_CHECKPOINT = 256;

/** For each label, the labels of the regions that it shares an edge with. */
export type Adjacency = Map<number, Set<number>>;

function connectLabels(adjacency: Adjacency, first: number, second: number): void {
  const neighbors = adjacency.get(first);
  if (neighbors === undefined || neighbors.has(second)) return;
  neighbors.add(second);
  adjacency.get(second)?.add(first);
}

/** Connects the runs of `lower` to each other and to those of `upper`, whose own are connected. */
function connectRows(adjacency: Adjacency, upper: LabelRow, lower: LabelRow): void {
  const { labels: upperLabels, endXs: upperEndXs } = upper;
  const { labels, endXs } = lower;
  let upperIndex = 0;
  let leftLabel = 0;
  for (let index = 0; index < labels.length; index++) {
    const label = labels[index] ?? 0;
    const rightLabel = labels[index + 1] ?? label;
    const endX = endXs[index] ?? 0;
    if (rightLabel !== label) connectLabels(adjacency, label, rightLabel);
    for (let upperEndX = 0; upperEndX < endX;) {
      const upperLabel = upperLabels[upperIndex] ?? label;
      const isConnected =
        upperLabel === label || upperLabel === leftLabel || upperLabel === rightLabel;
      if (!isConnected) connectLabels(adjacency, label, upperLabel);
      upperEndX = upperEndXs[upperIndex] ?? endX;
      if (upperEndX <= endX) upperIndex++;
    }
    leftLabel = label;
  }
}

/** `rows` hold the labels from 1 to `labelCount`. */
export async function findAdjacency(
  rows: readonly LabelRow[],
  labelCount: number,
  options: TaskOptions,
): Promise<Adjacency> {
  const adjacency: Adjacency = new Map();
  for (let label = 1; label <= labelCount; label++) adjacency.set(label, new Set());

  function connectRow(y: number): void {
    const row = rows[y];
    if (row !== undefined) connectRows(adjacency, rows[y - 1] ?? row, row);
  }

  await processRows(0, rows.length, connectRow, options);
  return adjacency;
}

interface MergedRegions {
  /** For each label, the label of the region that it is part of. */
  readonly regionLabels: ReadonlyMap<number, number>;
  readonly adjacency: Adjacency;
}

/** Merges each of `tinyLabels` into the region that the fewest lines separate it from. */
export async function mergeTinyRegions(
  adjacency: Adjacency,
  tinyLabels: ReadonlySet<number>,
  options: TaskOptions,
): Promise<MergedRegions> {
  // Labels ascend from the top left, so in reverse an object takes a speck before its surroundings.
  const keptLabels = [...adjacency.keys()].filter((label) => !tinyLabels.has(label)).reverse();
  const regionLabels = new Map(keptLabels.map((label) => [label, label]));
  const mergedAdjacency: Adjacency = new Map(keptLabels.map((label) => [label, new Set()]));
  const passCheckpoint = createCheckpoint(options);
  // Breadth-first search: the iterator also visits the entries that the loop adds.
  for (const [label, regionLabel] of regionLabels) {
    if (label % LABELS_PER_CHECKPOINT === 0)
      await passCheckpoint(regionLabels.size / adjacency.size);
    for (const neighbor of adjacency.get(label) ?? []) {
      const neighborRegion = regionLabels.get(neighbor);
      if (neighborRegion === undefined) regionLabels.set(neighbor, regionLabel);
      else if (neighborRegion !== regionLabel)
        connectLabels(mergedAdjacency, regionLabel, neighborRegion);
    }
  }
  return { regionLabels, adjacency: mergedAdjacency };
}
