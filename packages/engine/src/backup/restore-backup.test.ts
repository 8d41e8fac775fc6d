import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it, vi } from "vitest";
import { z } from "zod";

import { editCanvas } from "../crop/edit-canvas";
import { openArtworkEditor } from "../editor/open-editors";
import { listArtworks } from "../gallery/gallery";
import { getArtworkPath, getTilePath } from "../storage/artwork-paths";
import { readStoredSnapshot } from "../storage/artwork-snapshot";
import { TaskCanceledError } from "../tasks/task";
import { readLayerPixels } from "../testing/pixels";
import { copyTestHost, createTestHost } from "../testing/test-editor";
import { listFrames } from "../timelapse/frames";
import { BackupCorruptError, BackupVersionError } from "./backup-format";
import { addPaintedArtwork, createBackup, restoreArchive } from "./testing/test-gallery";

const graphics = await loadGraphics();
const originalHost = createTestHost(graphics);
const harborId = await addPaintedArtwork(originalHost, "Harbor");
await addPaintedArtwork(originalHost, "Fox");
const { archive } = await createBackup(originalHost, { preferences: { edge: "right" } });
const topLayer = (await readStoredSnapshot(originalHost.fileStore, harborId)).layers[1];
const topTilePath = getArtworkPath(harborId, getTilePath(topLayer.tiles[0][1]));

function restoreWithPreferences(bytes, host = createTestHost(graphics), task = {}) {
  const preferencesSchema = z.object({ edge: z.string() });
  return restoreArchive(bytes, host, { preferencesSchema, ...task });
}

async function findArtwork(host, title) {
  return (await listArtworks(host)).find(({ artwork }) => artwork.title === title).artwork;
}

async function readLayers(host, title) {
  const editor = await openArtworkEditor(host, (await findArtwork(host, title)).id);
  return editor.store.getState().revision.layers.map(({ id, bitmap: _bitmap, ...properties }) => ({
    ...properties,
    pixels: readLayerPixels(editor, id).join(),
  }));
}

function flipEntryBit(path) {
  const entries = unzipSync(archive);
  entries[path][100] ^= 1;
  return zipSync(entries);
}

function editEntryText(path, editText) {
  const entries = unzipSync(archive);
  return zipSync({ ...entries, [path]: strToU8(editText(strFromU8(entries[path]))) });
}

function editManifest(pattern, replacement) {
  return editEntryText("manifest.json", (text) => text.replaceAll(pattern, replacement));
}

function replaceManifest(manifest) {
  return editEntryText("manifest.json", () => JSON.stringify(manifest));
}

function omitEntries(pathPart) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => !name.includes(pathPart) }));
}

/** Calls `listener` just before the file store writes its `writeNumber`th file. */
function interceptWrite({ fileStore }, writeNumber, listener) {
  const createFile = fileStore.createFile.bind(fileStore);
  const spy = vi.spyOn(fileStore, "createFile").mockImplementation((path, bytes) => {
    if (spy.mock.calls.length === writeNumber) listener();
    return createFile(path, bytes);
  });
}

describe("an intact backup", () => {
  it("restores each layer's properties and pixels", async () => {
    const host = createTestHost(graphics);

    await restoreWithPreferences(archive, host);

    expect(await readLayers(host, "Harbor")).toEqual(
      await readLayers(copyTestHost(originalHost), "Harbor"),
    );
  });

  it("restores the time-lapse", async () => {
    const host = createTestHost(graphics);

    await restoreWithPreferences(archive, host);

    expect(await listFrames(host.fileStore, await findArtwork(host, "Fox"))).toHaveLength(1);
  });

  it("returns the preferences", async () => {
    expect((await restoreWithPreferences(archive)).preferences).toEqual({ edge: "right" });
  });

  it("adds copies beside the artworks that it was made from", async () => {
    const host = copyTestHost(originalHost);

    await restoreWithPreferences(archive, host);

    const titles = (await listArtworks(host)).map(({ artwork }) => artwork.title);
    expect(titles).toEqual(["Fox", "Fox", "Harbor", "Harbor"]);
  });

  it("restores after being zipped again: deflated, reordered, nested, with macOS metadata", async () => {
    const entries = Object.entries(unzipSync(archive)).reverse();
    const rezippedArchive = zipSync({
      __MACOSX: { "My backup": { "._manifest.json": Uint8Array.of(0, 5, 22, 7) } },
      "My backup": { ".DS_Store": Uint8Array.of(0), ...Object.fromEntries(entries) },
    });

    expect(await restoreWithPreferences(rezippedArchive)).toMatchObject({ artworkCount: 2 });
  });

  it("restores after its manifest was saved with a byte order mark", async () => {
    const editedArchive = editEntryText("manifest.json", (text) => `\ufeff${text}\r\n`);

    expect(await restoreWithPreferences(editedArchive)).toMatchObject({ artworkCount: 2 });
  });
});

describe("a damaged backup", () => {
  it.each([
    ["is not a zip", () => strToU8("not a zip")],
    ["is truncated", () => archive.slice(0, -30)],
    ["has no manifest", () => omitEntries("manifest.json")],
    ["has a manifest that is not JSON", () => editManifest("{", "")],
    ["has another app's manifest", () => replaceManifest({ version: 3 })],
    ["has a canvas over the size limit", () => editManifest('"width":64', '"width":5000')],
    ["has a path as an artwork id", () => editManifest(harborId, "../other")],
    ["has invalid preferences", () => editManifest('"right"', "1")],
    ["has no intact artwork", () => omitEntries("/tiles/")],
  ])("is corrupt when it %s", async (_description, createArchive) => {
    await expect(restoreWithPreferences(createArchive())).rejects.toThrow(BackupCorruptError);
  });

  it("is told apart from a backup of a newer version", async () => {
    const newerArchive = replaceManifest({ format: "filbert-backup", version: 2 });

    await expect(restoreWithPreferences(newerArchive)).rejects.toThrow(BackupVersionError);
  });

  it("names an artwork without an intact tile and restores the rest", async () => {
    const result = await restoreWithPreferences(omitEntries(`${harborId}/tiles/`));

    expect(result).toMatchObject({ artworkCount: 1, damagedTitles: ["Harbor"] });
  });

  describe.each([
    ["a missing tile", () => omitEntries(topTilePath)],
    ["a tile that changed before being zipped again", () => flipEntryBit(topTilePath)],
    ["a missing bitmap record", () => omitEntries(topLayer.bitmapPath)],
  ])("with %s", (_description, createArchive) => {
    it("names the artwork and the layer", async () => {
      const { incompleteArtworks } = await restoreWithPreferences(createArchive());

      expect(incompleteArtworks).toMatchObject([{ title: "Harbor", damagedLayerNames: ["線画"] }]);
    });

    it("restores the artwork's other layer", async () => {
      const host = createTestHost(graphics);
      const [expectedLayer] = await readLayers(copyTestHost(originalHost), "Harbor");

      await restoreWithPreferences(createArchive(), host);

      expect((await readLayers(host, "Harbor"))[0]).toEqual(expectedLayer);
    });
  });

  it("restores the time-lapse of an artwork whose file list is missing", async () => {
    const host = createTestHost(graphics);

    await restoreWithPreferences(omitEntries("files.json"), host);

    expect(await listFrames(host.fileStore, await findArtwork(host, "Fox"))).toHaveLength(1);
  });

  it("names an artwork that lacks a layer record", async () => {
    const manifest = JSON.parse(strFromU8(unzipSync(archive)["manifest.json"]));
    const layers = manifest.layers.filter(
      (layer) => layer.artworkId !== harborId || layer.index > 0,
    );

    const result = await restoreWithPreferences(replaceManifest({ ...manifest, layers }));

    expect(result).toMatchObject({ artworkCount: 1, damagedTitles: ["Harbor"] });
  });

  it("restores an artwork without its missing time-lapse frame", async () => {
    const result = await restoreWithPreferences(omitEntries(`${harborId}/timelapse/`));

    expect(result).toMatchObject({ artworkCount: 2, damagedFrameCount: 1 });
  });

  it("refuses an artwork that lists a path outside its directory", async () => {
    const editedArchive = editEntryText(`artworks/${harborId}/files.json`, (text) =>
      text.replace("timelapse/", "timelapse/../../"),
    );

    expect((await restoreWithPreferences(editedArchive)).damagedTitles).toEqual(["Harbor"]);
  });
});

describe("an interrupted restore", () => {
  // Each artwork takes nine writes.
  const writeNumbers = [1, 2, 7, 9, 10, 18];

  it.each(writeNumbers)("changes nothing when canceled at write %i", async (writeNumber) => {
    const host = copyTestHost(originalHost);
    const controller = new AbortController();
    interceptWrite(host, writeNumber, () => controller.abort());

    const restoring = restoreWithPreferences(archive, host, { signal: controller.signal });

    await expect(restoring).rejects.toThrow(TaskCanceledError);
    expect(host.fileStore.files).toEqual(originalHost.fileStore.files);
  });
});

it("restores an artwork whose canvas was extended", async () => {
  const sourceHost = copyTestHost(originalHost);
  const rect = { x: -240, y: 10, width: 300, height: 70 };
  await editCanvas(await openArtworkEditor(sourceHost, harborId), { kind: "crop", rect });
  const backup = await createBackup(sourceHost, { preferences: { edge: "right" } });
  const host = createTestHost(graphics);

  await restoreWithPreferences(backup.archive, host);

  expect(await findArtwork(host, "Harbor")).toMatchObject({ width: 300, height: 70 });
  expect(await readLayers(host, "Harbor")).toEqual(await readLayers(sourceHost, "Harbor"));
});
