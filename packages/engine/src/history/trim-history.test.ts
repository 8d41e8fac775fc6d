import { describe, expect, it } from "vitest";

import { createLayer } from "../artwork/revision";
import { trimHistory } from "./trim-history";

const [FIRST, SECOND, THIRD, FOURTH] = ["first", "second", "third", "fourth"].map((id) => ({ id }));

function createRevision(...tiles) {
  const layer = createLayer({ id: "layer", name: "Layer", bitmap: new Map(tiles.entries()) });
  return { width: 1024, height: 1024, layers: [layer] };
}

function trimToTileCount(history, tileCount) {
  return trimHistory(history, tileCount, () => 1);
}

describe("trimHistory", () => {
  it("drops the oldest undo steps first", () => {
    const undoStack = [FIRST, SECOND, THIRD].map((tile) => createRevision(tile));
    const history = { undoStack, current: createRevision(FOURTH), redoStack: [] };

    expect(trimToTileCount(history, 2).undoStack).toEqual(undoStack.slice(1));
  });

  it("does not count the tiles that the current revision needs", () => {
    const undoStack = [createRevision(FIRST), createRevision(FIRST, SECOND)];
    const history = { undoStack, current: createRevision(FIRST, SECOND, THIRD), redoStack: [] };

    expect(trimToTileCount(history, 0)).toBe(history);
  });

  it("prefers undo steps to redo steps", () => {
    const [undone, current, redone] = [FIRST, SECOND, THIRD].map((tile) => createRevision(tile));
    const history = { undoStack: [undone], current, redoStack: [redone] };

    expect(trimToTileCount(history, 1)).toEqual({ ...history, redoStack: [] });
  });
});
