import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { MemoryPickedFile } from "@filbert/dev/fakes/output/document-picker";
import { beforeEach, describe, expect, it } from "vitest";
import { z } from "zod";

import { restoreBackup } from "../backup/restore-backup";
import { createBackup } from "../backup/testing/test-gallery";
import { openArtworkEditor } from "../editor/open-editors";
import { duplicateArtwork, listArtworks } from "../gallery/gallery";
import { getArtworkPath } from "../storage/artwork-paths";
import { paintRect } from "../testing/paint-rect";
import { createTestEditor, createTestHost, reopenEditor } from "../testing/test-editor";
import { getVisibleGuide, updateGuide } from "./guide-commands";

const SETTINGS = { kind: "onePoint", vanishingPoint: { x: -300, y: 40 } };

const graphics = await loadGraphics();
let editor;

function commitGuide(changes) {
  editor.commit(updateGuide(editor.store.getState().revision, changes));
}

function readGuide({ store }) {
  return getVisibleGuide(store.getState().revision);
}

async function readThumbnail() {
  await editor.flush();
  const { id, thumbnailPath } = editor.store.getState().artwork;
  return editor.host.fileStore.readFile(getArtworkPath(id, thumbnailPath));
}

beforeEach(async () => {
  editor = await createTestEditor(graphics, { width: 64, height: 64 });
  commitGuide(SETTINGS);
});

describe("a guide is kept", () => {
  it("by a stroke", () => {
    paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "#000000");

    expect(readGuide(editor)).toMatchObject(SETTINGS);
  });

  it("by turning it off and on", () => {
    commitGuide({ isVisible: false });
    commitGuide({ isVisible: true });

    expect(readGuide(editor)).toMatchObject(SETTINGS);
  });

  it("by a restart", async () => {
    expect(readGuide(await reopenEditor(editor))).toMatchObject(SETTINGS);
  });

  it("by a duplicate", async () => {
    const { id } = await duplicateArtwork(editor.host, editor.store.getState().artwork.id, "Copy");

    expect(readGuide(await openArtworkEditor(editor.host, id))).toMatchObject(SETTINGS);
  });

  it("by a backup", async () => {
    const { archive } = await createBackup(editor.host);
    const host = createTestHost(graphics);

    await restoreBackup(host, new MemoryPickedFile(archive), { preferencesSchema: z.object({}) });

    const [{ id }] = await listArtworks(host);
    expect(readGuide(await openArtworkEditor(host, id))).toMatchObject(SETTINGS);
  });
});

it("undo reverts a change to the guide, also after a restart", async () => {
  commitGuide({ kind: "grid" });
  const reopenedEditor = await reopenEditor(editor);

  reopenedEditor.undo();

  expect(readGuide(reopenedEditor)).toMatchObject(SETTINGS);
});

it("equal settings add no undo step", () => {
  commitGuide(structuredClone(SETTINGS));

  expect(editor.store.getState().history.undoStack).toHaveLength(1);
});

it("the thumbnail is the same with and without a guide", async () => {
  const thumbnailWithGuide = await readThumbnail();

  editor.undo();

  expect(await readThumbnail()).toEqual(thumbnailWithGuide);
});

it("settings that could not be stored are refused", () => {
  expect(() => commitGuide({ spacing: 0 })).toThrow("spacing");
});

describe("snapping", () => {
  it("stays on through an undo", () => {
    editor.setGuideSnap(true);

    editor.undo();

    expect(editor.store.getState()).toMatchObject({
      canUndo: false,
      artwork: { isGuideSnapEnabled: true },
    });
  });

  it("is saved with the artwork", async () => {
    await editor.flush();
    editor.setGuideSnap(true);

    const { store } = await reopenEditor(editor);

    expect(store.getState().artwork.isGuideSnapEnabled).toBe(true);
  });
});
