import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, it } from "vitest";

import { addPaintedArtwork } from "../backup/testing/test-gallery";
import { createTestHost } from "../testing/test-editor";
import { artworkSnapshotSchema, readStoredSnapshot } from "./artwork-snapshot";

const host = createTestHost(await loadGraphics());
const artworkId = await addPaintedArtwork(host, "Harbor");

it.each([
  ["a path outside the artwork", ({ files }) => files.push({ path: "../x.png", byteCount: 1 })],
  ["a tile without a file", ({ files }) => files.splice(0)],
  ["a tile outside the canvas", ({ layers }) => (layers[0].tiles[0][0] = 1)],
  ["two tiles at one index", ({ layers }) => layers[0].tiles.push(layers[1].tiles[0])],
  ["a repeated layer id", ({ layers }) => layers.push(layers[0])],
  ["an oversized canvas", ({ artwork }) => (artwork.width = 1e12)],
])("artworkSnapshotSchema rejects %s", async (_description, damageSnapshot) => {
  const snapshot = artworkSnapshotSchema.parse(await readStoredSnapshot(host.fileStore, artworkId));

  damageSnapshot(snapshot);

  expect(artworkSnapshotSchema.safeParse(snapshot).success).toBe(false);
});
