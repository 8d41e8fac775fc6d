import type { Point } from "../geometry/point";
import type { Size } from "../geometry/rect";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import { countBoundaries, createRegion, type Region } from "./region";
import type { RowScanner } from "./row-scanner";

const RUNS_PER_CHECKPOINT = 128;

interface Run {
  readonly y: number;
  readonly startX: number;
  readonly endX: number;
}

/** Scanline flood fill: returns the matching pixels that are 4-connected to `seed`. */
export async function findConnectedRegion(
  { width, height }: Size,
  scanRow: RowScanner,
  seed: Point,
  options: TaskOptions,
): Promise<Region> {
  const rows = new Map<number, number[]>();
  const pendingRuns: Run[] = [];
  let top = seed.y;
  let area = 0;

  /** Adds the unvisited runs of row `y` that overlap the range from `rangeStartX` to `rangeEndX`. */
  function addRuns(y: number, rangeStartX: number, rangeEndX: number): void {
    if (y < 0 || y >= height) return;
    let row = rows.get(y);
    if (row === undefined) {
      row = [];
      rows.set(y, row);
      top = Math.min(top, y);
    }
    let x = rangeStartX;
    while (x < rangeEndX) {
      const boundaryIndex = countBoundaries(row, x);
      const nextBoundaryX = row[boundaryIndex] ?? width;
      if (boundaryIndex % 2 === 1) {
        // A run is maximal, so the pixel at its end does not match.
        x = nextBoundaryX + 1;
        continue;
      }
      const limitX = Math.min(nextBoundaryX, rangeEndX);
      x = scanRow(y, x, limitX, false);
      if (x === limitX) continue;
      const startX = x === rangeStartX ? scanRow(y, x, -1, true) + 1 : x;
      const endX = scanRow(y, x, width, true);
      row.splice(boundaryIndex, 0, startX, endX);
      pendingRuns.push({ y, startX, endX });
      area += endX - startX;
      x = endX + 1;
    }
  }

  const passCheckpoint = createCheckpoint(options);
  let runCount = 0;
  addRuns(seed.y, seed.x, seed.x + 1);
  for (let run = pendingRuns.pop(); run !== undefined; run = pendingRuns.pop()) {
    addRuns(run.y - 1, run.startX, run.endX);
    addRuns(run.y + 1, run.startX, run.endX);
    if (++runCount % RUNS_PER_CHECKPOINT === 0) await passCheckpoint(area / (width * height));
  }
  return createRegion(
    top,
    Array.from({ length: rows.size }, (_row, rowIndex) => rows.get(top + rowIndex) ?? []),
  );
}
