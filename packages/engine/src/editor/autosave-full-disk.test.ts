import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { StorageFullError } from "../storage/file-store";
import { collectGarbage } from "../testing/collect-garbage";
import { paintRect } from "../testing/paint-rect";
import { readCompositePixel, readScreenPixels } from "../testing/pixels";
import { createTestArtwork, createTestEditor, createTestHost } from "../testing/test-editor";
import { TILE_BYTE_COUNT } from "../tiles/tile";
import { ArtworkEditor } from "./artwork-editor";
import { closeArtworkEditor, openArtworkEditor } from "./open-editors";
import {
  BLUE,
  CANVAS_RECT,
  installFakeClock,
  paintAndFlush,
  readStoredPixel,
  RED,
} from "./testing/saved-artwork";

const graphics = await loadGraphics();

/** Returns an editor that has saved red, and holds blue that it could not save. */
async function createEditorWithFullDisk() {
  const editor = await createTestEditor(graphics, CANVAS_RECT);
  await paintAndFlush(editor, "red");
  editor.host.fileStore.isFull = true;
  await paintAndFlush(editor, "blue");
  return editor;
}

async function openEditorWithFullDisk({ budgetTileCount }) {
  const host = createTestHost(graphics);
  const { id } = await createTestArtwork(host, CANVAS_RECT);
  host.fileStore.isFull = true;
  return ArtworkEditor.loadArtwork(host, id, budgetTileCount * TILE_BYTE_COUNT);
}

afterEach(() => vi.useRealTimers());

describe("a full disk", () => {
  it("is reported", async () => {
    const editor = await createEditorWithFullDisk();

    expect(editor.store.getState().saveStatus).toBe("storageFull");
  });

  it("keeps the previous version", async () => {
    const editor = await createEditorWithFullDisk();

    expect(await readStoredPixel(editor)).toEqual(RED);
  });

  it("is retried without another edit", async () => {
    installFakeClock();
    const editor = await createEditorWithFullDisk();

    editor.host.fileStore.isFull = false;
    await vi.advanceTimersByTimeAsync(5000);

    expect(await readStoredPixel(editor)).toEqual(BLUE);
  });

  it("keeps the unsaved work when the artwork is closed and opened again", async () => {
    const editor = await createEditorWithFullDisk();

    await closeArtworkEditor(editor);
    const reopened = await openArtworkEditor(editor.host, editor.store.getState().artwork.id);

    expect(readCompositePixel(reopened, 5, 5)).toEqual(BLUE);
  });

  it("keeps only the unsaved tiles of a closed artwork in memory", async () => {
    const editor = await createEditorWithFullDisk();
    readScreenPixels(editor);

    await closeArtworkEditor(editor);

    expect(editor.tileCache.byteCount).toBe(TILE_BYTE_COUNT);
  });

  it("shows the unsaved work when the artwork is closed and opened again", async () => {
    const editor = await createEditorWithFullDisk();
    readScreenPixels(editor);

    await closeArtworkEditor(editor);
    const reopened = await openArtworkEditor(editor.host, editor.store.getState().artwork.id);

    expect([...readScreenPixels(reopened).subarray(0, 4)]).toEqual(BLUE);
  });

  it("shortens the undo history to keep accepting strokes", async () => {
    const editor = await openEditorWithFullDisk({ budgetTileCount: 8 });

    for (let index = 0; index < 6; index++) {
      await paintAndFlush(editor, "blue");
      await collectGarbage();
      await editor.flush();
    }

    expect(editor.store.getState().history.undoStack).toHaveLength(2);
  });

  it("refuses a stroke once unsaved tiles take half of the tile budget", async () => {
    const editor = await openEditorWithFullDisk({ budgetTileCount: 2 });
    await paintAndFlush(editor, "blue");

    expect(() => paintRect(editor, CANVAS_RECT, "red")).toThrow(StorageFullError);
  });

  it("accepts strokes again once there is room", async () => {
    const editor = await openEditorWithFullDisk({ budgetTileCount: 2 });
    await paintAndFlush(editor, "blue");
    editor.host.fileStore.isFull = false;
    await editor.flush();

    await paintAndFlush(editor, "red");

    expect(await readStoredPixel(editor)).toEqual(RED);
  });

  it("saves and frees a closed artwork once there is room", async () => {
    installFakeClock();
    const editor = await createEditorWithFullDisk();
    await closeArtworkEditor(editor);

    editor.host.fileStore.isFull = false;
    await vi.advanceTimersByTimeAsync(5000);

    expect(await readStoredPixel(editor)).toEqual(BLUE);
    expect(editor.tileCache.byteCount).toBe(0);
  });
});
