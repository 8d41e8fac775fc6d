import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { beforeAll, describe, expect, it } from "vitest";

import { addPaintedArtwork, createBackup, restoreArchive } from "../backup/testing/test-gallery";
import { createLayer } from "../artwork/revision";
import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { duplicateArtwork, renameArtwork } from "../gallery/gallery";
import { importArtwork } from "../gallery/import-artwork";
import { recoverArtwork } from "../gallery/recover-artwork";
import { saveReferenceImage } from "../gallery/reference-image";
import { renderImage } from "../graphics/images";
import { hasJpegTrailer } from "../graphics/jpeg";
import { hasPngTrailer } from "../graphics/png";
import { createColorSource } from "../paint/tile-sources";
import { fillDiskAtEachWrite } from "../testing/full-disk";
import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import {
  copyTestHost,
  createTestArtwork,
  createTestHost,
  openFileCopy,
} from "../testing/test-editor";
import { buildBitmap } from "../tiles/build-bitmap";
import { listFrames } from "../timelapse/frames";
import { startTimelapseRecording, STROKES_PER_FRAME } from "../timelapse/recorder";
import { StorageFullError } from "./file-store";

const graphics = await loadGraphics();
const originalHost = createTestHost(graphics);
const artworkId = await addPaintedArtwork(originalHost, "Harbor");
const { archive } = await createBackup(originalHost);

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };

function importRedArtwork(host) {
  const properties = { ...CANVAS_RECT, title: "Fox", background: "white" };
  return importArtwork(host, properties, async (tileCache) => {
    const source = createColorSource(tileCache, CANVAS_RECT, "red");
    const bitmap = buildBitmap(tileCache, CANVAS_RECT, source);
    return [createLayer({ id: "red", name: "Red", bitmap })];
  });
}

describe.each([
  ["creating", (host) => createTestArtwork(host, CANVAS_RECT)],
  ["renaming", (host) => renameArtwork(host, artworkId, "Fox")],
  ["duplicating", (host) => duplicateArtwork(host, artworkId, "Copy")],
  ["importing", importRedArtwork],
  ["restoring", (host) => restoreArchive(archive, host)],
  // The copy is complete without the last two writes, which update its thumbnail.
  ["recovering", (host) => recoverArtwork(host, artworkId, { createCopyTitle: () => "Copy" }), 2],
  [
    "saving a reference image",
    (host) =>
      saveReferenceImage(
        host,
        artworkId,
        renderImage(graphics, CANVAS_RECT, () => {}),
      ),
  ],
])("a disk that fills at any write while %s", (_name, runOperation, optionalWriteCount = 0) => {
  let runs;
  beforeAll(async () => {
    const allRuns = await fillDiskAtEachWrite(() => copyTestHost(originalHost), runOperation);
    runs = allRuns.slice(0, allRuns.length - optionalWriteCount);
  });

  it("is named as the cause", () => {
    for (const { error } of runs) expect(error).toBeInstanceOf(StorageFullError);
  });

  it("leaves the files as they were", () => {
    for (const { files } of runs) expect(files).toEqual(originalHost.fileStore.files);
  });

  it("does not prevent a retry once there is room", async () => {
    for (const { context } of runs) await expect(runOperation(context)).resolves.not.toBeNull();
  });
});

describe("a disk that fills at any write of a stroke, its thumbnail or its time-lapse frame", () => {
  const RED = [255, 0, 0, 255];
  const BLUE = [0, 0, 255, 255];
  const FILE_CHECKS = {
    png: hasPngTrailer,
    jpg: hasJpegTrailer,
    json: (bytes) => JSON.parse(new TextDecoder().decode(bytes)) !== null,
  };

  /** Returns a red artwork whose next stroke is due a time-lapse frame. */
  async function openRedArtwork() {
    const host = copyTestHost(originalHost);
    const editor = await openArtworkEditor(host, artworkId);
    for (let count = 1; count < STROKES_PER_FRAME; count++) paintRect(editor, CANVAS_RECT, "red");
    await editor.flush();
    startTimelapseRecording(editor);
    return { ...host, editor };
  }

  async function paintBlue({ editor, fileStore }) {
    paintRect(editor, CANVAS_RECT, "blue");
    await editor.flush();
    // Listing waits for the capture.
    await listFrames(fileStore, editor.store.getState().artwork);
  }

  let runs;
  beforeAll(async () => {
    runs = await fillDiskAtEachWrite(openRedArtwork, async (context) => {
      await paintBlue(context);
      context.saveStatus = context.editor.store.getState().saveStatus;
      context.storedPixel = readLayerPixel(await openFileCopy(context.editor), 5, 5);
    });
  });

  it("is reported, with the previous version stored, unless the stroke was saved", () => {
    const unsavedContexts = runs
      .map(({ context }) => context)
      .filter(({ storedPixel }) => storedPixel.join() !== BLUE.join());

    // A stroke writes a tile, a bitmap, a revision and a manifest.
    expect(unsavedContexts.length).toBeGreaterThanOrEqual(4);
    for (const context of unsavedContexts) {
      expect(context).toMatchObject({ saveStatus: "storageFull", storedPixel: RED });
    }
  });

  it("leaves no truncated file", () => {
    const files = runs.flatMap((run) => [...run.files]);

    expect(files.filter(([path, bytes]) => !FILE_CHECKS[path.split(".")[1]](bytes))).toEqual([]);
  });

  it("saves the stroke and its thumbnail once there is room", async () => {
    for (const { context } of runs) {
      await closeArtworkEditor(context.editor);

      const reopened = await openFileCopy(context.editor);
      expect(readLayerPixel(reopened, 5, 5)).toEqual(BLUE);
      expect(reopened.store.getState().isThumbnailCurrent).toBe(true);
    }
  });
});
