import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { strFromU8, unzipSync } from "fflate";
import { beforeEach, expect, it, vi } from "vitest";

import { TaskCanceledError } from "../tasks/task";
import { createTestHost } from "../testing/test-editor";
import { addPaintedArtwork, createBackup } from "./testing/test-gallery";

const graphics = await loadGraphics();
let host;
let artworkId;

beforeEach(async () => {
  host = createTestHost(graphics);
  artworkId = await addPaintedArtwork(host, "Harbor");
});

it("writes a manifest with the version, artworks, layers and settings", async () => {
  const { archive } = await createBackup(host, {
    preferences: { settings: { sliderEdge: "right" } },
  });

  expect(JSON.parse(strFromU8(unzipSync(archive)["manifest.json"]))).toMatchObject({
    version: 1,
    artworks: [{ id: artworkId, title: "Harbor" }],
    layers: [
      { artworkId, name: "Layer 1" },
      { artworkId, name: "線画" },
    ],
    settings: { sliderEdge: "right" },
  });
});

it("stores tile files as they are", async () => {
  const { archive } = await createBackup(host);

  const [path, bytes] = Object.entries(unzipSync(archive)).find(([name]) =>
    name.includes("/tiles/"),
  );
  expect(bytes).toEqual(host.fileStore.files.get(path));
});

it("leaves out the undo history", async () => {
  const { archive } = await createBackup(host);

  const paths = Object.keys(unzipSync(archive));
  expect(paths.filter((path) => /\/(tiles|revisions)\//.test(path))).toHaveLength(2);
});

it.each([
  ["revisions", "Harbor"],
  ["manifests", null],
])("reports an artwork without %s as %j and continues", async (directory, expectedTitle) => {
  await addPaintedArtwork(host, "Fox");
  await host.fileStore.deletePath(`artworks/${artworkId}/${directory}`);

  expect(await createBackup(host)).toMatchObject({
    artworkCount: 1,
    damagedTitles: [expectedTitle],
  });
});

it.each([
  ["timelapse", []],
  ["thumbnails", []],
  ["tiles", [{ title: "Harbor", damagedLayerNames: ["Layer 1", "線画"] }]],
])("keeps an artwork whose %s files are unreadable", async (directory, incompleteArtworks) => {
  const readFile = host.fileStore.readFile.bind(host.fileStore);
  vi.spyOn(host.fileStore, "readFile").mockImplementation((path) =>
    readFile(path.replace(`/${directory}/`, "/missing/")),
  );

  expect(await createBackup(host)).toMatchObject({ artworkCount: 1, incompleteArtworks });
});

it("reports an artwork whose tiles do not match their checksums", async () => {
  for (const path of host.fileStore.getFilePaths(`artworks/${artworkId}/tiles`)) {
    host.fileStore.files.get(path)[100] ^= 1;
  }

  expect((await createBackup(host)).incompleteArtworks).toMatchObject([{ title: "Harbor" }]);
});

it("stops when canceled", async () => {
  await expect(createBackup(host, { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCanceledError,
  );
});
