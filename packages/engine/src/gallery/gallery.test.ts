import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, describe, expect, it, vi } from "vitest";

import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { getArtworkPath } from "../storage/artwork-paths";
import { writeJsonFile } from "../storage/json-file";
import { ArtworkDamagedError, ArtworkVersionError } from "../storage/storage-errors";
import { paintRect } from "../testing/paint-rect";
import { readCompositePixel } from "../testing/pixels";
import { createTestArtwork, createTestHost } from "../testing/test-editor";
import { deleteArtwork, duplicateArtwork, listArtworks, renameArtwork } from "./gallery";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };

async function paintArtwork(host, artworkId) {
  const editor = await openArtworkEditor(host, artworkId);
  paintRect(editor, CANVAS_RECT, "red");
  await closeArtworkEditor(editor);
}

async function createPaintedArtwork(host = createTestHost(graphics)) {
  const { id } = await createTestArtwork(host, CANVAS_RECT);
  await paintArtwork(host, id);
  return { host, id };
}

async function listTitles(host) {
  return (await listArtworks(host)).map((entry) => entry.artwork?.title ?? entry.status);
}

afterEach(() => vi.useRealTimers());

describe("listArtworks", () => {
  it("puts the most recently edited artwork first", async () => {
    const host = createTestHost(graphics);
    const older = await createTestArtwork(host, { ...CANVAS_RECT, title: "Older" });
    await createTestArtwork(host, { ...CANVAS_RECT, title: "Newer" });
    vi.setSystemTime(Date.now() + 1000);

    await paintArtwork(host, older.id);

    expect(await listTitles(host)).toEqual(["Older", "Newer"]);
  });

  it("lists a damaged artwork after the readable ones", async () => {
    const { host, id } = await createPaintedArtwork();
    await createTestArtwork(host, { ...CANVAS_RECT, title: "Intact" });

    await host.fileStore.deletePath(getArtworkPath(id, "manifests"));

    expect(await listTitles(host)).toEqual(["Intact", "damaged"]);
  });

  it("marks an artwork that a newer release saved", async () => {
    const { host, id } = await createPaintedArtwork();

    await writeNewerManifest(host, id);

    expect(await listTitles(host)).toEqual(["newerVersion"]);
  });
});

function writeNewerManifest(host, artworkId) {
  const path = getArtworkPath(artworkId, "manifests/99.json");
  return writeJsonFile(host.fileStore, path, { formatVersion: 2 });
}

describe("openArtworkEditor", () => {
  it("does not fall back past a manifest of a newer release", async () => {
    const { host, id } = await createPaintedArtwork();
    await writeNewerManifest(host, id);

    await expect(openArtworkEditor(host, id)).rejects.toThrow(ArtworkVersionError);
  });

  it("does not fall back to an older version after a read error", async () => {
    const { host, id } = await createPaintedArtwork();
    vi.spyOn(host.fileStore, "readFile").mockRejectedValueOnce(new Error("device is busy"));

    await expect(openArtworkEditor(host, id)).rejects.toThrow("device is busy");
  });

  it("leaves the files of a damaged artwork as they are", async () => {
    const { host, id } = await createPaintedArtwork();
    await host.fileStore.deletePath(getArtworkPath(id, "revisions"));
    const expectedFiles = new Map(host.fileStore.files);

    await expect(openArtworkEditor(host, id)).rejects.toThrow(ArtworkDamagedError);

    expect(host.fileStore.files).toEqual(expectedFiles);
  });

  it("rejects an id that is a path", async () => {
    const { host, id } = await createPaintedArtwork();

    await expect(openArtworkEditor(host, `../artworks/${id}`)).rejects.toThrow("not a valid id");
  });
});

describe("createArtwork", () => {
  it("creates one empty layer", async () => {
    const host = createTestHost(graphics);

    const { id } = await createTestArtwork(host, { ...CANVAS_RECT, layerName: "Sketch" });

    const { revision } = (await openArtworkEditor(host, id)).store.getState();
    expect(revision.layers).toMatchObject([{ name: "Sketch", bitmap: new Map() }]);
  });

  it.each([63, 4097, 100.5, NaN])("rejects the width %d", async (width) => {
    await expect(createTestArtwork(createTestHost(graphics), { width })).rejects.toThrow("width");
  });
});

describe("renameArtwork", () => {
  it("stores the title as typed", async () => {
    const { host, id } = await createPaintedArtwork();

    await renameArtwork(host, id, 'a/b: "c" 🎨 森');

    expect(await listTitles(host)).toEqual(['a/b: "c" 🎨 森']);
  });

  it("is not reverted by an editor that is open", async () => {
    const { host, id } = await createPaintedArtwork();
    const editor = await openArtworkEditor(host, id);

    await renameArtwork(host, id, "Harbor");
    paintRect(editor, CANVAS_RECT, "blue");
    await closeArtworkEditor(editor);

    expect(await listTitles(host)).toEqual(["Harbor"]);
  });
});

describe("duplicateArtwork", () => {
  it("makes a copy that outlives the original", async () => {
    const { host, id } = await createPaintedArtwork();

    const copy = await duplicateArtwork(host, id, "Copy");
    await deleteArtwork(host, id);

    const editor = await openArtworkEditor(host, copy.id);
    expect(readCompositePixel(editor, 5, 5)).toEqual([255, 0, 0, 255]);
  });

  it("copies the time-lapse", async () => {
    const { host, id } = await createPaintedArtwork();
    await host.fileStore.createFile(getArtworkPath(id, "timelapse/1.jpg"), Uint8Array.of(7));

    const copy = await duplicateArtwork(host, id, "Copy");

    const frame = await host.fileStore.readFile(getArtworkPath(copy.id, "timelapse/1.jpg"));
    expect(frame).toEqual(Uint8Array.of(7));
  });
});

describe("deleteArtwork", () => {
  it("removes every file, also of an artwork with unsaved work on a full disk", async () => {
    const { host, id } = await createPaintedArtwork();
    host.fileStore.isFull = true;
    await paintArtwork(host, id);

    await deleteArtwork(host, id);

    expect(host.fileStore.files.size).toBe(0);
  });
});
