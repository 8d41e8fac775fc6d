import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { afterEach, expect, it, vi } from "vitest";

import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { getArtworkDirectory, getArtworkPath, getTilePath } from "../storage/artwork-paths";
import { readStoredSnapshot } from "../storage/artwork-snapshot";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { listFrames } from "../timelapse/frames";
import { recoverArtwork } from "./recover-artwork";

const graphics = await loadGraphics();

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Stores one layer whose left tile is painted red, and whose right tile is then painted blue. */
async function createStoredArtwork() {
  const editor = await createTestEditor(graphics, { title: "Harbor", width: 512, height: 64 });
  for (const [x, cssColor] of [
    [0, "red"],
    [256, "blue"],
  ]) {
    vi.setSystemTime(Date.now() + 1000);
    paintRect(editor, { x, y: 0, width: 256, height: 64 }, cssColor);
    await editor.flush();
  }
  await closeArtworkEditor(editor);
  const { host } = editor;
  const { id } = editor.store.getState().artwork;
  const [{ tiles, bitmapPath }] = (await readStoredSnapshot(host.fileStore, id)).layers;
  return {
    host,
    id,
    redTilePath: getArtworkPath(id, getTilePath(tiles[0][1])),
    bitmapPath: getArtworkPath(id, bitmapPath),
  };
}

function recoverCopy(host, id) {
  return recoverArtwork(host, id, { defaultTitle: "Untitled", createCopyTitle: () => "Copy" });
}

async function readTileColors(host, artwork) {
  const editor = await openArtworkEditor(host, artwork.id);
  return [readLayerPixel(editor, 5, 5), readLayerPixel(editor, 300, 5)];
}

function failReads(fileStore, failingPath) {
  const readFile = fileStore.readFile.bind(fileStore);
  vi.spyOn(fileStore, "readFile").mockImplementation((path) =>
    path === failingPath ? Promise.reject(new Error("I/O error")) : readFile(path),
  );
}

afterEach(() => vi.useRealTimers());

it.each([
  ["missing", (fileStore, path) => fileStore.files.delete(path)],
  ["corrupt", (fileStore, path) => fileStore.files.get(path).fill(7, 100, 110)],
  ["unreadable", failReads],
])("keeps the other tiles when one is %s", async (_fault, damageFile) => {
  const { host, id, redTilePath } = await createStoredArtwork();
  damageFile(host.fileStore, redTilePath);

  const { artwork } = await recoverCopy(host, id);

  expect(await readTileColors(host, artwork)).toEqual([TRANSPARENT, BLUE]);
});

it("names the layer that lost a tile", async () => {
  const { host, id, redTilePath } = await createStoredArtwork();
  await host.fileStore.deletePath(redTilePath);

  expect((await recoverCopy(host, id)).damagedLayerNames).toEqual(["Layer 1"]);
});

it("leaves the original's files as they are", async () => {
  const { host, id, redTilePath } = await createStoredArtwork();
  await host.fileStore.deletePath(redTilePath);
  const expectedFiles = new Map(host.fileStore.files);

  const { artwork } = await recoverCopy(host, id);

  await host.fileStore.deletePath(getArtworkDirectory(artwork.id));
  expect(host.fileStore.files).toEqual(expectedFiles);
});

it("takes a layer whose bitmap record is missing from the revision before", async () => {
  const { host, id, bitmapPath } = await createStoredArtwork();
  await host.fileStore.deletePath(bitmapPath);

  const { artwork } = await recoverCopy(host, id);

  expect(await readTileColors(host, artwork)).toEqual([RED, TRANSPARENT]);
});

it("takes the newest revision when no manifest exists", async () => {
  const { host, id } = await createStoredArtwork();
  await host.fileStore.deletePath(getArtworkPath(id, "manifests"));

  const { artwork } = await recoverCopy(host, id);

  expect(await readTileColors(host, artwork)).toEqual([RED, BLUE]);
});

it("takes the newest revision when only an older manifest exists", async () => {
  const { host, id } = await createStoredArtwork();
  const [, ...newerPaths] = host.fileStore.getFilePaths(getArtworkPath(id, "manifests"));
  for (const path of newerPaths) await host.fileStore.deletePath(path);

  const { artwork } = await recoverCopy(host, id);

  expect(await readTileColors(host, artwork)).toEqual([RED, BLUE]);
});

it("keeps the time-lapse when no manifest exists", async () => {
  const { host, id } = await createStoredArtwork();
  await host.fileStore.createFile(getArtworkPath(id, "timelapse/10.jpg"), Uint8Array.of(7));
  await host.fileStore.deletePath(getArtworkPath(id, "manifests"));

  const { artwork } = await recoverCopy(host, id);

  expect(await listFrames(host.fileStore, artwork)).toHaveLength(1);
});

it("refuses an artwork without a readable revision", async () => {
  const { host, id } = await createStoredArtwork();
  await host.fileStore.deletePath(getArtworkPath(id, "revisions"));

  await expect(recoverCopy(host, id)).rejects.toThrow(ArtworkDamagedError);
});
