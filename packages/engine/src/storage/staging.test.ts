import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, it } from "vitest";

import { listArtworks, stageBlankArtwork } from "../gallery/gallery";
import { createTestArtwork, createTestHost } from "../testing/test-editor";
import { deleteStagedArtworks } from "./staging";

const graphics = await loadGraphics();

const PROPERTIES = {
  title: "Harbor",
  layerName: "Ink",
  width: 64,
  height: 64,
  background: "white",
};

it("a staged artwork is not listed", async () => {
  const host = createTestHost(graphics);

  await stageBlankArtwork(host, PROPERTIES);

  expect(await listArtworks(host)).toEqual([]);
});

it("the next launch deletes a staged artwork and keeps a published one", async () => {
  const host = createTestHost(graphics);
  await createTestArtwork(host, PROPERTIES);
  const expectedFiles = new Map(host.fileStore.files);
  await stageBlankArtwork(host, PROPERTIES);

  await deleteStagedArtworks(host.fileStore);

  expect(host.fileStore.files).toEqual(expectedFiles);
});
