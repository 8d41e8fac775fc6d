import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addPaintedArtwork, createBackup, restoreArchive } from "../backup/testing/test-gallery";
import { editCanvas } from "../crop/edit-canvas";
import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { recoverArtwork } from "../gallery/recover-artwork";
import { createGuide } from "../guides/guide";
import {
  createMutatedFilesArbitrary,
  fileDamageArbitrary,
  jsonEditArbitrary,
  PROPERTY_OPTIONS,
} from "../testing/file-mutations";
import { paintRect } from "../testing/paint-rect";
import { getMaxDifference, readCompositePixels } from "../testing/pixels";
import { createTestArtwork, createTestHost, openFileCopy } from "../testing/test-editor";
import { ArtworkDamagedError, ArtworkVersionError } from "./storage-errors";

const graphics = await loadGraphics();

const SQUARE = { x: 0, y: 0, width: 64, height: 64 };

/** Stores an artwork that is two tiles wide, with two layers, a guide, undo steps and a redo step. */
async function createOriginalArtwork() {
  const host = createTestHost(graphics);
  const id = await addPaintedArtwork(host, "Harbor");
  const editor = await openArtworkEditor(host, id);
  await editCanvas(editor, { kind: "crop", rect: { x: -230, y: 0, width: 300, height: 64 } });
  const { revision } = editor.store.getState();
  editor.commit({ ...revision, layers: [...revision.layers], guide: createGuide(revision) });
  paintRect(editor, SQUARE, "red");
  editor.undo();
  const pixels = readCompositePixels(editor);
  await closeArtworkEditor(editor);
  return { id, pixels, files: host.fileStore.files };
}

const original = await createOriginalArtwork();
const otherHost = createTestHost(graphics);
await createTestArtwork(otherHost, SQUARE);

/** Checks `predicate` on galleries that hold the mutated artwork and an intact one. */
function checkMutations(mutationArbitrary, predicate) {
  const filesArbitrary = createMutatedFilesArbitrary(original.files, mutationArbitrary);
  const property = fc.asyncProperty(filesArbitrary, (files) => {
    const fileStore = new MemoryFileStore([...otherHost.fileStore.files, ...files]);
    return predicate(createTestHost(graphics, fileStore)).catch(ignoreRefusal);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** The app explains these two errors to the artist, so each property accepts them. */
function ignoreRefusal(error) {
  const isRefusal = error instanceof ArtworkDamagedError || error instanceof ArtworkVersionError;
  if (!isRefusal || !error.message.includes(original.id)) throw error;
}

it("an artwork with damaged files opens with its pixels, or reports the damage", async () => {
  const newestManifestPath = [...original.files.keys()].findLast((path) =>
    path.includes("/manifests/"),
  );
  await checkMutations(fileDamageArbitrary, async (host) => {
    // A deleted manifest cannot be told from a save that never happened.
    fc.pre(host.fileStore.files.has(newestManifestPath));
    const editor = await openArtworkEditor(host, original.id);

    const isIntact = Buffer.from(readCompositePixels(editor)).equals(original.pixels);

    const { isEarlierVersion, hasDamagedTiles } = editor.store.getState();
    await editor.discard();
    expect(isIntact || isEarlierVersion || hasDamagedTiles).toBe(true);
  });
});

describe.each([
  ["damaged files", fileDamageArbitrary],
  ["edited records", jsonEditArbitrary],
])("an artwork with %s is refused, or", (_name, mutationArbitrary) => {
  async function undoAndPaint(host) {
    const editor = await openArtworkEditor(host, original.id);
    editor.undo();
    paintRect(editor, SQUARE, "blue");
    const pixels = readCompositePixels(editor);
    await closeArtworkEditor(editor);
    return { editor, pixels };
  }

  it("saves further edits", async () => {
    await checkMutations(mutationArbitrary, async (host) => {
      const { editor, pixels } = await undoAndPaint(host);

      const reopening = openFileCopy(editor);

      await expect(reopening).resolves.toBeDefined();
      const reopened = await reopening;
      expect(getMaxDifference(readCompositePixels(reopened), pixels)).toBe(0);
      await reopened.discard();
    });
  });

  it("is edited without changing another artwork", async () => {
    await checkMutations(mutationArbitrary, async (host) => {
      await undoAndPaint(host).catch(ignoreRefusal);

      const otherFiles = [...host.fileStore.files].filter(([path]) => !path.includes(original.id));
      expect(otherFiles).toEqual([...otherHost.fileStore.files]);
    });
  });

  it("is recovered as a copy without damage", async () => {
    await checkMutations(mutationArbitrary, async (host) => {
      const options = { defaultTitle: "Untitled", createCopyTitle: () => "Copy" };
      const { artwork } = await recoverArtwork(host, original.id, options);

      const editor = await openArtworkEditor(host, artwork.id);
      readCompositePixels(editor);
      await editor.discard();
      expect(editor.store.getState().hasDamagedTiles).toBe(false);
    });
  });

  it("is backed up in a form that restores", async () => {
    await checkMutations(mutationArbitrary, async (host) => {
      const { archive, artworkCount } = await createBackup(host);

      const result = await restoreArchive(archive, createTestHost(graphics));

      expect(result).toMatchObject({ artworkCount, damagedTitles: [] });
    });
  });
});
