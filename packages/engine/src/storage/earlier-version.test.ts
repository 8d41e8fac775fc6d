import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { createBackup } from "../backup/testing/test-gallery";
import { closeArtworkEditor, openArtworkEditor } from "../editor/open-editors";
import { duplicateArtwork, renameArtwork } from "../gallery/gallery";
import { recoverArtwork } from "../gallery/recover-artwork";
import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor, openFileCopy, reopenEditor } from "../testing/test-editor";
import { getArtworkPath, getTilePath } from "./artwork-paths";
import { ArtworkDamagedError } from "./storage-errors";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 300, height: 64 };

/** Paints two tiles blue and deletes the left one's file, so that the blank version opens. */
async function openEarlierVersion() {
  const original = await createTestEditor(graphics, CANVAS_RECT);
  paintRect(original, CANVAS_RECT, "blue");
  await original.flush();
  const { artwork, revision } = original.store.getState();
  const tilePath = getTilePath(revision.layers[0].bitmap.get(0).id);
  await original.host.fileStore.deletePath(getArtworkPath(artwork.id, tilePath));
  const editor = await openFileCopy(original);
  return { editor, host: editor.host, id: artwork.id };
}

describe("an artwork that opened at an earlier version", () => {
  it("is recovered with the rest of its latest changes, also after a flush", async () => {
    const { editor, host, id } = await openEarlierVersion();
    await editor.flush();

    const { artwork } = await recoverArtwork(host, id, { createCopyTitle: () => "Copy" });

    const copy = await openArtworkEditor(host, artwork.id);
    expect(readLayerPixel(copy, 290, 5)).toEqual([0, 0, 255, 255]);
  });

  it("keeps its files as they are when it is closed without an edit", async () => {
    const { editor, host } = await openEarlierVersion();
    const expectedPaths = [...host.fileStore.files.keys()];

    editor.setGuideSnap(true);
    await closeArtworkEditor(editor);

    expect([...host.fileStore.files.keys()]).toEqual(expectedPaths);
  });

  it("refuses a new title, whose save would replace the latest changes", async () => {
    const { editor, host, id } = await openEarlierVersion();
    await closeArtworkEditor(editor);

    await expect(renameArtwork(host, id, "Fox")).rejects.toThrow(ArtworkDamagedError);
  });

  it("refuses to be duplicated without the latest changes", async () => {
    const { host, id } = await openEarlierVersion();

    await expect(duplicateArtwork(host, id, "Copy")).rejects.toThrow(ArtworkDamagedError);
  });

  it("is reported as outdated by a backup", async () => {
    const { editor, host } = await openEarlierVersion();

    const { outdatedTitles } = await createBackup(host);

    expect(outdatedTitles).toEqual([editor.store.getState().artwork.title]);
  });

  it("saves an edit", async () => {
    const { editor } = await openEarlierVersion();

    paintRect(editor, CANVAS_RECT, "red");

    expect(readLayerPixel(await reopenEditor(editor), 5, 5)).toEqual([255, 0, 0, 255]);
  });
});
