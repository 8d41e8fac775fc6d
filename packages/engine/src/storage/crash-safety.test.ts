import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { paintRect } from "../testing/paint-rect";
import { getMaxDifference, readCompositePixels } from "../testing/pixels";
import { createTestEditor, openFileCopy } from "../testing/test-editor";
import { getArtworkPath } from "./artwork-paths";
import { listManifestSequences, readManifest } from "./manifests";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 300, height: 64 };

/** The directory of each file that saving a stroke over two tiles writes, in order. */
const WRITTEN_DIRECTORIES = [
  "tiles",
  "tiles",
  "bitmaps",
  "revisions",
  "manifests",
  "thumbnails",
  "manifests",
];
const COMMITTING_WRITE_INDEX = WRITTEN_DIRECTORIES.indexOf("manifests");

const FILE_FAULTS = {
  missing: (files, path) => files.delete(path),
  empty: (files, path) => files.set(path, new Uint8Array()),
  truncated: (files, path) => files.set(path, files.get(path).slice(0, -1)),
};

const FAULT_CASES = WRITTEN_DIRECTORIES.flatMap((directory, writeIndex) =>
  Object.keys(FILE_FAULTS).map((fault) => ({ directory, writeIndex, fault })),
);

/** Saves a red version, then paints it blue while `createFile` stands in for the file store's. */
async function saveTwoVersions(createFile) {
  const editor = await createTestEditor(graphics, CANVAS_RECT);
  const { fileStore } = editor.host;
  paintRect(editor, CANVAS_RECT, "red");
  await editor.flush();
  const before = readCompositePixels(editor);

  const writtenPaths = [];
  const spy = vi.spyOn(fileStore, "createFile").mockImplementation(async (path, bytes) => {
    fileStore.files.set(path, bytes);
    await createFile?.({ editor, path, writeIndex: writtenPaths.length });
    writtenPaths.push(path);
  });
  paintRect(editor, CANVAS_RECT, "blue");
  await editor.flush();
  spy.mockRestore();
  return { editor, writtenPaths, versions: { before, after: readCompositePixels(editor) } };
}

function getVersionName(editor, versions) {
  const pixels = readCompositePixels(editor);
  return Object.keys(versions).find((name) => getMaxDifference(pixels, versions[name]) === 0);
}

describe("a save", () => {
  it("writes each manifest after the files that it refers to", async () => {
    const { writtenPaths } = await saveTwoVersions();

    expect(writtenPaths.map((path) => path.split("/")[2])).toEqual(WRITTEN_DIRECTORIES);
  });

  it.each(FAULT_CASES)(
    "is all or nothing when a crash leaves write $writeIndex ($directory) $fault",
    async ({ writeIndex: failingIndex, fault }) => {
      let reopened;

      const { editor, versions } = await saveTwoVersions(async (write) => {
        if (write.writeIndex !== failingIndex) return;
        FILE_FAULTS[fault](write.editor.host.fileStore.files, write.path);
        reopened = await openFileCopy(write.editor);
        throw new Error("the process was killed");
      });
      await editor.discard();

      const expectedVersion = failingIndex <= COMMITTING_WRITE_INDEX ? "before" : "after";
      expect(getVersionName(reopened, versions)).toBe(expectedVersion);
    },
  );

  it.each(FAULT_CASES)(
    "is all or nothing when a later power loss leaves write $writeIndex ($directory) $fault",
    async ({ writeIndex, fault }) => {
      const { editor, writtenPaths, versions } = await saveTwoVersions();

      FILE_FAULTS[fault](editor.host.fileStore.files, writtenPaths[writeIndex]);

      const expectedVersion = writeIndex < COMMITTING_WRITE_INDEX ? "before" : "after";
      expect(getVersionName(await openFileCopy(editor), versions)).toBe(expectedVersion);
    },
  );

  it.each([...WRITTEN_DIRECTORIES.keys()])(
    "completes on retry after write %d fails",
    async (failingIndex) => {
      const { editor, versions } = await saveTwoVersions(async (write) => {
        if (write.writeIndex !== failingIndex) return;
        FILE_FAULTS.truncated(write.editor.host.fileStore.files, write.path);
        throw new Error("write failed");
      });

      await editor.flush();

      expect(getVersionName(await openFileCopy(editor), versions)).toBe("after");
    },
  );

  it("succeeds after a crash left a truncated manifest", async () => {
    const { editor, writtenPaths, versions } = await saveTwoVersions();
    FILE_FAULTS.truncated(editor.host.fileStore.files, writtenPaths.at(-1));
    const reopened = await openFileCopy(editor);

    reopened.undo();
    await reopened.flush();

    expect(getVersionName(await openFileCopy(reopened), versions)).toBe("before");
  });
});

describe("opening", () => {
  it("reports that it fell back from a version that lost a tile", async () => {
    const { editor, writtenPaths } = await saveTwoVersions();
    editor.host.fileStore.files.delete(writtenPaths[0]);

    const reopened = await openFileCopy(editor);

    expect(reopened.store.getState().isEarlierVersion).toBe(true);
  });

  it("reports that it fell back past two truncated manifests", async () => {
    const { editor, writtenPaths } = await saveTwoVersions();
    const manifestPaths = writtenPaths.filter((path) => path.includes("/manifests/"));
    for (const path of manifestPaths) FILE_FAULTS.truncated(editor.host.fileStore.files, path);

    const reopened = await openFileCopy(editor);

    expect(reopened.store.getState().isEarlierVersion).toBe(true);
  });

  it("only shortens the history when an undo file is missing", async () => {
    const { editor } = await saveTwoVersions();
    const { fileStore } = editor.host;
    const artworkId = editor.store.getState().artwork.id;
    const [sequence] = await listManifestSequences(fileStore, artworkId);
    const { history } = await readManifest(fileStore, artworkId, sequence);
    fileStore.files.delete(getArtworkPath(artworkId, history.undoStack[0]));

    const reopened = await openFileCopy(editor);

    expect(reopened.store.getState().history.undoStack).toHaveLength(1);
  });
});
