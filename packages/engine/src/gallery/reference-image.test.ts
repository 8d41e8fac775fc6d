import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";

import { createBackup, restoreArchive } from "../backup/testing/test-gallery";
import { readImagePixels, renderImage } from "../graphics/images";
import { StorageFullError } from "../storage/file-store";
import { createTestEditor, createTestHost } from "../testing/test-editor";
import { duplicateArtwork, listArtworks } from "./gallery";
import {
  deleteReferenceImage,
  findReferenceImagePath,
  loadReferenceImage,
  saveReferenceImage,
} from "./reference-image";

const graphics = await loadGraphics();

function createImage(cssColor) {
  const color = graphics.skia.Color(cssColor);
  return renderImage(graphics, { width: 1, height: 1 }, (canvas) => canvas.clear(color));
}

async function createArtworkWithReference() {
  const editor = await createTestEditor(graphics, { width: 64, height: 64 });
  const { host } = editor;
  const { id } = editor.store.getState().artwork;
  return { editor, host, id, path: await saveReferenceImage(host, id, createImage("red")) };
}

async function readReferencePixel(host, artworkId) {
  const path = await findReferenceImagePath(host.fileStore, artworkId);
  return [...readImagePixels(graphics, await loadReferenceImage(host, path))];
}

test("the image survives closing the artwork", async () => {
  const { editor, host, id } = await createArtworkWithReference();

  await editor.close();

  expect(await readReferencePixel(host, id)).toEqual([255, 0, 0, 255]);
});

test("a new image replaces the previous file", async () => {
  const { host, id, path } = await createArtworkWithReference();

  await saveReferenceImage(host, id, createImage("blue"));

  expect(await readReferencePixel(host, id)).toEqual([0, 0, 255, 255]);
  expect(host.fileStore.files.has(path)).toBe(false);
});

test("a full disk keeps the previous image", async () => {
  const { host, id } = await createArtworkWithReference();
  host.fileStore.isFull = true;

  await expect(saveReferenceImage(host, id, createImage("blue"))).rejects.toThrow(StorageFullError);

  expect(await readReferencePixel(host, id)).toEqual([255, 0, 0, 255]);
});

test("a truncated file is refused", async () => {
  const { host, path } = await createArtworkWithReference();
  const { files } = host.fileStore;
  files.set(path, files.get(path).slice(0, -4));

  await expect(loadReferenceImage(host, path)).rejects.toThrow("is not a complete PNG");
});

test("a deleted image is not found", async () => {
  const { host, id } = await createArtworkWithReference();

  await deleteReferenceImage(host.fileStore, id);

  expect(await findReferenceImagePath(host.fileStore, id)).toBeNull();
});

test("a duplicate keeps the image", async () => {
  const { host, id } = await createArtworkWithReference();

  const copy = await duplicateArtwork(host, id, "Copy");

  expect(await readReferencePixel(host, copy.id)).toEqual([255, 0, 0, 255]);
});

test("a backup keeps the image", async () => {
  const { archive } = await createBackup((await createArtworkWithReference()).host);
  const host = createTestHost(graphics);

  await restoreArchive(archive, host);

  const [{ id }] = await listArtworks(host);
  expect(await readReferencePixel(host, id)).toEqual([255, 0, 0, 255]);
});

test("a restore counts an image that is missing from the backup", async () => {
  const { archive } = await createBackup((await createArtworkWithReference()).host);
  const entries = unzipSync(archive, { filter: ({ name }) => !name.includes("/reference/") });

  const result = await restoreArchive(zipSync(entries), createTestHost(graphics));

  expect(result).toMatchObject({ artworkCount: 1, damagedFrameCount: 0, damagedReferenceCount: 1 });
});
