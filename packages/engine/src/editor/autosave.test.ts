import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { decodeImage, readImagePixels } from "../graphics/images";
import { getArtworkPath } from "../storage/artwork-paths";
import { StorageFullError } from "../storage/file-store";
import { collectGarbage } from "../testing/collect-garbage";
import { paintRect } from "../testing/paint-rect";
import { readCompositePixel, readScreenPixels } from "../testing/pixels";
import {
  createTestArtwork,
  createTestEditor,
  createTestHost,
  openFileCopy,
  reopenEditor,
} from "../testing/test-editor";
import { TILE_BYTE_COUNT } from "../tiles/tile";
import { ArtworkEditor } from "./artwork-editor";
import { closeArtworkEditor, openArtworkEditor } from "./open-editors";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

function waitForSaveStatus(editor, expectedStatus) {
  return vi.waitFor(() => expect(editor.store.getState().saveStatus).toBe(expectedStatus));
}

function listFiles(editor, directory) {
  const path = getArtworkPath(editor.store.getState().artwork.id, directory);
  return editor.host.fileStore.getFilePaths(path);
}

async function readStoredPixel(editor) {
  return readCompositePixel(await openFileCopy(editor), 5, 5);
}

async function paintAndFlush(editor, cssColor) {
  paintRect(editor, CANVAS_RECT, cssColor);
  await editor.flush();
}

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

function installFakeClock() {
  vi.useFakeTimers({ shouldAdvanceTime: true, toFake: ["Date", "setTimeout", "clearTimeout"] });
}

afterEach(() => vi.useRealTimers());

describe("autosave", () => {
  it("stores an edit without being asked", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);

    paintRect(editor, CANVAS_RECT, "red");
    await waitForSaveStatus(editor, "saved");

    expect(await readStoredPixel(editor)).toEqual(RED);
  });

  it("stores an edit that is made during a save", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    const { fileStore } = editor.host;
    vi.spyOn(fileStore, "createFile").mockImplementationOnce((path, bytes) => {
      paintRect(editor, CANVAS_RECT, "blue");
      return fileStore.createFile(path, bytes);
    });

    paintRect(editor, CANVAS_RECT, "red");
    await waitForSaveStatus(editor, "saved");

    expect(await readStoredPixel(editor)).toEqual(BLUE);
  });

  it("refuses an edit after closing, which it could not store", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);

    await closeArtworkEditor(editor);

    expect(() => paintRect(editor, CANVAS_RECT, "red")).toThrow("is closed");
  });

  it("writes only a manifest for an undo", async () => {
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    await paintAndFlush(editor, "red");
    const createFile = vi.spyOn(editor.host.fileStore, "createFile");

    editor.undo();
    await waitForSaveStatus(editor, "saved");

    expect(createFile.mock.calls.map(([path]) => path.split("/")[2])).toEqual(["manifests"]);
  });

  it("updates the thumbnail after a pause", async () => {
    installFakeClock();
    const editor = await createTestEditor(graphics, CANVAS_RECT);
    paintRect(editor, CANVAS_RECT, "red");

    await vi.advanceTimersByTimeAsync(5000);

    const { id, thumbnailPath } = editor.store.getState().artwork;
    const bytes = editor.host.fileStore.readFileSync(getArtworkPath(id, thumbnailPath));
    const pixels = readImagePixels(graphics, decodeImage(graphics, bytes));
    expect([...pixels.subarray(0, 4)]).toEqual(RED);
  });
});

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
