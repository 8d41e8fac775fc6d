import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { readImagePixels, renderImage } from "@filbert/engine/graphics/images";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { expect, test } from "vitest";

import {
  deleteReferenceImage,
  findReferenceImagePath,
  loadReferenceImage,
  saveReferenceImage,
} from "./reference-files";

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
