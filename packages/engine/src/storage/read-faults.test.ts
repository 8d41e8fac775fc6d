import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { renderComposite } from "../compositor/scaled-composite";
import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { mergeLayerDown } from "../layers/merge-layers";
import { paintRect } from "../testing/paint-rect";
import { readCompositePixel, readScreenPixels } from "../testing/pixels";
import { createTestEditor, openFileCopy } from "../testing/test-editor";
import { addLayer } from "../testing/test-layers";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };
const CORNER_RECT = { x: 60, y: 60, width: 4, height: 4 };
const RED = [255, 0, 0, 255];

/** Returns an editor whose only tile is red, and is on disk but not in memory. */
async function createRedEditor() {
  const editor = await createTestEditor(graphics, CANVAS_RECT);
  paintRect(editor, CANVAS_RECT, "red");
  await editor.flush();
  editor.tileCache.evictStoredTiles();
  return editor;
}

function failNextTileRead({ host }) {
  vi.spyOn(host.fileStore, "readFileSync").mockImplementationOnce(() => {
    throw new Error("too many open files");
  });
}

function mapTileListings({ host: { fileStore } }, mapEntries) {
  const listDirectory = fileStore.listDirectory.bind(fileStore);
  vi.spyOn(fileStore, "listDirectory").mockImplementation(async (path) => {
    const entries = await listDirectory(path);
    return path.endsWith("/tiles") ? mapEntries(entries) : entries;
  });
}

function clearByteCounts(entries) {
  return entries.map((entry) => ({ ...entry, byteCount: 0 }));
}

describe("a tile that is briefly unreadable", () => {
  it("refuses a stroke that would replace its pixels", async () => {
    const editor = await createRedEditor();
    failNextTileRead(editor);

    expect(() => paintRect(editor, CORNER_RECT, "blue")).toThrow("could not be read");
  });

  it("refuses a merge that would replace its pixels", async () => {
    const editor = await createRedEditor();
    addLayer(editor, "upper");
    paintRect(editor, CORNER_RECT, "blue");
    failNextTileRead(editor);

    const merge = mergeLayerDown(editor.tileCache, editor.store.getState().revision, "upper");

    await expect(merge).rejects.toThrow("could not be read");
  });

  it("is not rendered as a hole for an export", async () => {
    const editor = await createRedEditor();
    failNextTileRead(editor);
    const { revision } = editor.store.getState();

    const render = renderComposite(editor.tileCache, revision, { background: "white" });

    await expect(render).rejects.toThrow("could not be read");
  });

  it("is reported when the screen cannot show it", async () => {
    const editor = await createRedEditor();
    failNextTileRead(editor);

    readScreenPixels(editor);

    expect(editor.store.getState().hasDamagedTiles).toBe(true);
  });

  it("keeps its pixels under a later stroke", async () => {
    const editor = await createRedEditor();
    failNextTileRead(editor);
    readScreenPixels(editor);

    paintRect(editor, CORNER_RECT, "blue");

    expect(readCompositePixel(editor, 5, 5)).toEqual(RED);
  });

  it("returns to the screen with the next edit", async () => {
    const editor = await createRedEditor();
    failNextTileRead(editor);
    readScreenPixels(editor);

    addLayer(editor, "empty");

    expect([...readScreenPixels(editor).subarray(0, 4)]).toEqual(RED);
  });
});

describe("a faulty directory listing", () => {
  it.each([
    { fault: "reports sizes of 0", mapEntries: clearByteCounts },
    { fault: "omits files", mapEntries: () => [] },
  ])("that $fault does not make cleanup delete the newest version", async ({ mapEntries }) => {
    const editor = await createRedEditor();
    mapTileListings(editor, mapEntries);

    await closeArtworkEditor(editor);

    expect(readCompositePixel(await openFileCopy(editor), 5, 5)).toEqual(RED);
  });

  it("that reports sizes of 0 does not open an older version", async () => {
    const editor = await createRedEditor();
    await closeArtworkEditor(editor);
    mapTileListings(editor, clearByteCounts);

    const reopened = await openArtworkEditor(editor.host, editor.store.getState().artwork.id);

    expect(readCompositePixel(reopened, 5, 5)).toEqual(RED);
  });
});
