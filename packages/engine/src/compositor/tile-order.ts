import type { Revision } from "../artwork/revision";
import type { TileCache } from "../tiles/tile-cache";

/**
 * Moves the positions that need an evicted tile to the end. In any other order, each tile that is
 * read evicts one that a later position needs, and a pass over a full cache reads every tile again.
 */
export function sortByResidency(
  tileCache: TileCache,
  { layers }: Revision,
  tileIndexes: Iterable<number>,
): number[] {
  const residentIndexes: number[] = [];
  const otherIndexes: number[] = [];
  for (const tileIndex of tileIndexes) {
    const isResident = layers.every(({ visible, bitmap }) => {
      const tile = bitmap.get(tileIndex);
      return !visible || tile === undefined || tileCache.isInMemory(tile);
    });
    (isResident ? residentIndexes : otherIndexes).push(tileIndex);
  }
  return [...residentIndexes, ...otherIndexes];
}
