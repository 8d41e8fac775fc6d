import type { Revision } from "../artwork/revision";
import type { Bitmap, Tile } from "../tiles/tile";
import type { History } from "./history";

/**
 * Keeps the steps nearest to the current revision, undo before redo, while the tiles that only
 * those steps need fit in `maxByteCount`. Returns `history` itself when all of them fit.
 */
export function trimHistory(
  history: History<Revision>,
  maxByteCount: number,
  getByteCount: (tile: Tile) => number,
): History<Revision> {
  const countedItems = new Set<Bitmap | Tile>();

  function countNewBytes(revision: Revision): number {
    let byteCount = 0;
    for (const { bitmap } of revision.layers) {
      if (countedItems.has(bitmap)) continue;
      countedItems.add(bitmap);
      for (const tile of bitmap.values()) {
        if (!countedItems.has(tile)) byteCount += getByteCount(tile);
        countedItems.add(tile);
      }
    }
    return byteCount;
  }

  countNewBytes(history.current);
  let totalByteCount = 0;

  function trimStack(stack: readonly Revision[]): Revision[] {
    const lastDroppedIndex = stack.findLastIndex((revision) => {
      totalByteCount += countNewBytes(revision);
      return totalByteCount > maxByteCount;
    });
    return stack.slice(lastDroppedIndex + 1);
  }

  const undoStack = trimStack(history.undoStack);
  const redoStack = trimStack(history.redoStack);
  return totalByteCount > maxByteCount ? { ...history, undoStack, redoStack } : history;
}
