import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { getArtworkPath } from "../storage/artwork-paths";
import { readCompositePixel } from "../testing/pixels";
import { createTestEditor, openFileCopy, reopenEditor } from "../testing/test-editor";
import { closeArtworkEditor } from "./open-editors";
import {
  CANVAS_RECT,
  installFakeClock,
  paintAndFlush,
  readStoredPixel,
  RED,
} from "./testing/saved-artwork";

const graphics = await loadGraphics();

function listFiles(editor, directory) {
  const path = getArtworkPath(editor.store.getState().artwork.id, directory);
  return editor.host.fileStore.getFilePaths(path);
}

afterEach(() => vi.useRealTimers());

describe("cleanup", () => {
  async function paintAndUndo(editor, cssColors) {
    for (const cssColor of cssColors) {
      await paintAndFlush(editor, cssColor);
      editor.undo();
    }
  }

  it("deletes the tiles of discarded redo steps on close", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    await paintAndUndo(editor, ["red", "lime", "cyan"]);
    await paintAndFlush(editor, "blue");

    await closeArtworkEditor(editor);

    expect(listFiles(editor, "tiles")).toHaveLength(1);
  });

  it("frees the pixels of a discarded redo step in a pause, although it is still referenced", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    await paintAndFlush(editor, "red");
    const redTile = editor.store.getState().revision.layers[0].bitmap.get(0);
    editor.undo();
    await paintAndFlush(editor, "blue");

    await vi.advanceTimersByTimeAsync(5000);

    expect(editor.tileCache.isInMemory(redTile)).toBe(false);
  });

  it("keeps the undo history on close", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    for (const cssColor of ["red", "lime", "blue"]) await paintAndFlush(editor, cssColor);
    await closeArtworkEditor(editor);
    const reopened = await openFileCopy(editor);

    reopened.undo();
    reopened.undo();

    expect(readCompositePixel(reopened, 5, 5)).toEqual(RED);
  });

  it("keeps a version that survives the loss of the last minute's writes", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    const { files } = editor.host.fileStore;
    await paintAndFlush(editor, "red");
    const durablePaths = new Set(files.keys());
    vi.setSystemTime(Date.now() + 61_000);
    editor.undo();
    await paintAndUndo(editor, ["lime", "cyan", "blue"]);
    await closeArtworkEditor(editor);

    const recentPaths = [...files.keys()].filter((path) => !durablePaths.has(path));
    for (const path of recentPaths) files.delete(path);

    expect(await readStoredPixel(editor)).toEqual(RED);
  });

  it("deletes old manifests while the artwork stays open", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    for (const cssColor of ["red", "lime", "blue"]) await paintAndFlush(editor, cssColor);
    vi.setSystemTime(Date.now() + 61_000);

    await vi.advanceTimersByTimeAsync(5000);

    expect(listFiles(editor, "manifests")).toHaveLength(2);
  });

  it("deletes old manifests of an artwork that is only ever open for seconds", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    for (const cssColor of ["red", "lime", "blue"]) await paintAndFlush(editor, cssColor);

    await vi.advanceTimersByTimeAsync(5000);

    expect(listFiles(editor, "manifests")).toHaveLength(3);
  });

  it("can store a revision that a tool held outside the history during a cleanup", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    await paintAndFlush(editor, "red");
    const heldRevision = editor.store.getState().revision;
    editor.undo();
    await paintAndUndo(editor, ["lime", "cyan"]);
    vi.setSystemTime(Date.now() + 61_000);
    await vi.advanceTimersByTimeAsync(5000);

    editor.commit(heldRevision);

    expect(readCompositePixel(await reopenEditor(editor), 5, 5)).toEqual(RED);
  });
});
