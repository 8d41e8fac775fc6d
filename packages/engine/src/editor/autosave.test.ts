import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { decodeImage, readImagePixels } from "../graphics/images";
import { getArtworkPath } from "../storage/artwork-paths";
import { paintRect } from "../testing/paint-rect";
import { createTestEditor } from "../testing/test-editor";
import { closeArtworkEditor } from "./open-editors";
import {
  BLUE,
  CANVAS_RECT,
  installFakeClock,
  paintAndFlush,
  readStoredPixel,
  RED,
} from "./testing/saved-artwork";

const graphics = await loadGraphics();

function waitForSaveStatus(editor, expectedStatus) {
  return vi.waitFor(() => expect(editor.store.getState().saveStatus).toBe(expectedStatus));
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
