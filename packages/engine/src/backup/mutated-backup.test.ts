import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { openArtworkEditor } from "../editor/open-editors";
import { deleteArtwork, listArtworks } from "../gallery/gallery";
import {
  createMutatedFilesArbitrary,
  fileDamageArbitrary,
  jsonEditArbitrary,
  PROPERTY_OPTIONS,
} from "../testing/file-mutations";
import { readCompositePixels } from "../testing/pixels";
import { copyTestHost, createTestHost } from "../testing/test-editor";
import { BackupCorruptError, BackupVersionError } from "./backup-format";
import { addPaintedArtwork, createBackup, restoreArchive } from "./testing/test-gallery";

const graphics = await loadGraphics();
const originalHost = createTestHost(graphics);
await addPaintedArtwork(originalHost, "Harbor");
await addPaintedArtwork(originalHost, "Fox");
const { archive } = await createBackup(originalHost);

async function readArtworkContents(host) {
  const contents = [];
  for (const { id } of await listArtworks(host)) {
    const editor = await openArtworkEditor(host, id);
    const pixels = Buffer.from(readCompositePixels(editor)).toString("base64");
    const { artwork, revision } = editor.store.getState();
    contents.push({ title: artwork.title, pixels, layerCount: revision.layers.length });
    await editor.discard();
  }
  return contents;
}

const [originalContent] = await readArtworkContents(copyTestHost(originalHost));

/** Returns null for the two refusals that the app explains to the artist. */
function restoreOrRefuse(bytes, host) {
  return restoreArchive(bytes, host).catch((error) => {
    if (error instanceof BackupCorruptError || error instanceof BackupVersionError) return null;
    throw error;
  });
}

/** Mutates the unpacked files and zips them again, so that every CRC is valid. */
function createRezippedArbitrary(mutationArbitrary) {
  const files = new Map(Object.entries(unzipSync(archive)));
  return createMutatedFilesArbitrary(files, mutationArbitrary).map((mutatedFiles) =>
    zipSync(Object.fromEntries(mutatedFiles), { level: 0 }),
  );
}

const changedByteArbitrary = fc
  .tuple(fc.noBias(fc.nat(archive.length - 1)), fc.nat(255))
  .map(([offset, value]) => archive.with(offset, value));

const ARCHIVE_ARBITRARIES = {
  "a changed byte": changedByteArbitrary,
  "damaged files": createRezippedArbitrary(fileDamageArbitrary),
  "edited records": createRezippedArbitrary(jsonEditArbitrary),
};

function checkArchives(name, predicate) {
  return fc.assert(fc.asyncProperty(ARCHIVE_ARBITRARIES[name], predicate), PROPERTY_OPTIONS);
}

describe("a restore", () => {
  it.each(["a changed byte", "damaged files"])(
    "of a backup with %s gives the original pixels, or reports the damage",
    async (name) => {
      await checkArchives(name, async (bytes) => {
        const host = createTestHost(graphics);

        const result = await restoreOrRefuse(bytes, host);

        for (const { title, pixels } of await readArtworkContents(host)) {
          const isReported = result.incompleteArtworks.some((artwork) => artwork.title === title);
          expect(pixels === originalContent.pixels || isReported).toBe(true);
        }
      });
    },
  );

  it("of a backup with edited records adds only artworks that open with every layer", async () => {
    await checkArchives("edited records", async (bytes) => {
      const host = createTestHost(graphics);

      const result = await restoreOrRefuse(bytes, host);

      const layerCounts = (await readArtworkContents(host)).map(({ layerCount }) => layerCount);
      expect(layerCounts).toEqual(
        Array(result?.artworkCount ?? 0).fill(originalContent.layerCount),
      );
    });
  });

  it.each(Object.keys(ARCHIVE_ARBITRARIES))(
    "of a backup with %s changes no file outside the artworks that it adds",
    async (name) => {
      await checkArchives(name, async (bytes) => {
        const host = copyTestHost(originalHost);
        const originalIds = (await listArtworks(host)).map(({ id }) => id);

        await restoreOrRefuse(bytes, host);

        const addedEntries = (await listArtworks(host)).filter(
          ({ id }) => !originalIds.includes(id),
        );
        for (const { id } of addedEntries) await deleteArtwork(host, id);
        expect([...host.fileStore.files]).toEqual([...originalHost.fileStore.files]);
      });
    },
  );
});
