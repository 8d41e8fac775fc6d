import type { Size } from "../geometry/rect";
import type { TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import { forEachRun, type Region } from "./region";

/** Pairs of start and exclusive end indexes into one tile's row-major pixels. */
export type TileRuns = readonly number[];

/** Returns the runs of `region` by tile index. */
export async function splitRegionByTile(
  size: Size,
  region: Region,
  { signal }: TaskOptions,
): Promise<ReadonlyMap<number, TileRuns>> {
  const columnCount = Math.ceil(size.width / TILE_SIZE);
  const runsByTile = new Map<number, number[]>();
  function addRun(y: number, startX: number, endX: number): void {
    const firstTileIndex = Math.floor(y / TILE_SIZE) * columnCount;
    for (let left = startX - (startX % TILE_SIZE); left < endX; left += TILE_SIZE) {
      const tileIndex = firstTileIndex + left / TILE_SIZE;
      const offset = (y % TILE_SIZE) * TILE_SIZE - left;
      const start = offset + Math.max(startX, left);
      const end = offset + Math.min(endX, left + TILE_SIZE);
      const runs = runsByTile.get(tileIndex);
      if (runs === undefined) runsByTile.set(tileIndex, [start, end]);
      else if (runs.at(-1) === start) runs[runs.length - 1] = end;
      else runs.push(start, end);
    }
  }
  await forEachRun(region, addRun, { signal });
  return runsByTile;
}

export function isWholeTile(runs: TileRuns = []): boolean {
  return runs[0] === 0 && runs[1] === TILE_SIZE ** 2;
}

export function forEachTileRun(
  runs: TileRuns = [],
  visitRun: (start: number, end: number) => void,
): void {
  for (let index = 0; index < runs.length; index += 2) {
    visitRun(runs[index] ?? 0, runs[index + 1] ?? 0);
  }
}
