import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { createLayer } from "../artwork/revision";
import { openArtworkEditor } from "../editor/open-editors";
import { decodeImage, readImagePixels } from "../graphics/images";
import { createColorSource } from "../paint/tile-sources";
import { getArtworkPath } from "../storage/artwork-paths";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { TaskCanceledError } from "../tasks/task";
import { createTestHost } from "../testing/test-editor";
import { buildBitmap } from "../tiles/build-bitmap";
import { listArtworks } from "./gallery";
import { importArtwork } from "./import-artwork";

const graphics = await loadGraphics();
const PROPERTIES = { title: "Harbor", width: 300, height: 200, background: "white" };

function importRedArtwork(host, { onBuild, task } = {}) {
  async function buildLayers(tileCache) {
    await onBuild?.();
    const bitmap = buildBitmap(
      tileCache,
      PROPERTIES,
      createColorSource(tileCache, PROPERTIES, "red"),
    );
    return [
      createLayer({ id: "bottom", name: "Red", bitmap }),
      createLayer({ id: "top", name: "Empty" }),
    ];
  }

  return importArtwork(host, PROPERTIES, buildLayers, task);
}

test("an imported artwork opens on its top layer with nothing to undo", async () => {
  const host = createTestHost(graphics);

  const editor = await openArtworkEditor(host, (await importRedArtwork(host)).id);

  expect(editor.store.getState()).toMatchObject({ activeLayerId: "top", canUndo: false });
});

test("an imported artwork's thumbnail shows its layers", async () => {
  const host = createTestHost(graphics);

  const { id, thumbnailPath } = await importRedArtwork(host);

  const thumbnail = decodeImage(
    graphics,
    await host.fileStore.readFile(getArtworkPath(id, thumbnailPath)),
  );
  expect([...readImagePixels(graphics, thumbnail).subarray(0, 4)]).toEqual([255, 0, 0, 255]);
});

test("the gallery does not list an artwork while it is being imported", async () => {
  const host = createTestHost(graphics);
  let entries;

  await importRedArtwork(host, { onBuild: async () => (entries = await listArtworks(host)) });

  expect(entries).toEqual([]);
});

test("an imported artwork that loses a tile does not open as the blank canvas before it", async () => {
  const host = createTestHost(graphics);
  const { id } = await importRedArtwork(host);

  await host.fileStore.deletePath(getArtworkPath(id, "tiles"));

  await expect(openArtworkEditor(host, id)).rejects.toThrow(ArtworkDamagedError);
});

test("an import that is canceled while it saves leaves no file", async () => {
  const host = createTestHost(graphics);
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(importRedArtwork(host, { task })).rejects.toThrow(TaskCanceledError);
  expect(host.fileStore.files.size).toBe(0);
});
