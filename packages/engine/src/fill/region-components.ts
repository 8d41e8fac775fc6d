import type { TaskOptions } from "../tasks/task";
import { forEachRun, processRows, type Region } from "./region";

function findRoot(parents: Int32Array, runIndex: number): number {
  let index = runIndex;
  while (parents[index] !== index) {
    // Path halving.
    const grandparent = parents[parents[index] ?? index] ?? index;
    parents[index] = grandparent;
    index = grandparent;
  }
  return index;
}

/** Returns a union-find forest over the region's runs, which are indexed in row-major order. */
async function connectRuns({ rows }: Region, options: TaskOptions): Promise<Int32Array> {
  const runCount = rows.reduce((count, row) => count + row.length / 2, 0);
  const parents = new Int32Array(runCount).map((_parent, runIndex) => runIndex);
  let upperRunIndex = 0;
  function connectRowToNext(rowIndex: number): void {
    const upperRow = rows[rowIndex] ?? [];
    const lowerRow = rows[rowIndex + 1] ?? [];
    const lowerRunIndex = upperRunIndex + upperRow.length / 2;
    let upperIndex = 0;
    let lowerIndex = 0;
    while (upperIndex < upperRow.length && lowerIndex < lowerRow.length) {
      const upperEndX = upperRow[upperIndex + 1] ?? 0;
      const lowerEndX = lowerRow[lowerIndex + 1] ?? 0;
      if ((upperRow[upperIndex] ?? 0) < lowerEndX && (lowerRow[lowerIndex] ?? 0) < upperEndX) {
        const lowerRoot = findRoot(parents, lowerRunIndex + lowerIndex / 2);
        parents[lowerRoot] = findRoot(parents, upperRunIndex + upperIndex / 2);
      }
      if (upperEndX < lowerEndX) upperIndex += 2;
      else lowerIndex += 2;
    }
    upperRunIndex = lowerRunIndex;
  }
  await processRows(0, rows.length, connectRowToNext, options);
  return parents;
}

/** Splits `region` into its 4-connected components by two-pass labeling of runs. */
export async function splitRegion(region: Region, { signal }: TaskOptions): Promise<Region[]> {
  const parents = await connectRuns(region, { signal });
  const components = new Map<number, { top: number; rows: number[][] }>();
  let runIndex = 0;
  function addRun(y: number, startX: number, endX: number): void {
    const root = findRoot(parents, runIndex++);
    let component = components.get(root);
    if (component === undefined) {
      component = { top: y, rows: [] };
      components.set(root, component);
    }
    (component.rows[y - component.top] ??= []).push(startX, endX);
  }
  await forEachRun(region, addRun, { signal });
  return [...components.values()];
}
