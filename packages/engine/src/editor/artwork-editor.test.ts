import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { deleteLayer } from "../layers/layer-commands";
import { applyPaintInSlices } from "../paint/apply-paint";
import { createRectOperation, paintRect } from "../testing/paint-rect";
import { readCompositePixel } from "../testing/pixels";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { addLayer, updateActiveLayer } from "../testing/test-layers";

const graphics = await loadGraphics();

const LEFT_RECT = { x: 0, y: 0, width: 10, height: 10 };
const RIGHT_RECT = { x: 20, y: 0, width: 10, height: 10 };
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

function setOpacity(editor, opacity, options) {
  updateActiveLayer(editor, { opacity }, options);
}

function commitSelection(editor, bounds, undoGroup) {
  const selection = { mask: new Map(), bounds, outline: [] };
  editor.commit({ ...editor.store.getState().revision }, { selection, undoGroup });
}

function countUndoSteps(editor) {
  let stepCount = 0;
  for (; editor.store.getState().canUndo; stepCount++) editor.undo();
  return stepCount;
}

describe("history", () => {
  it("undoes a stroke", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, LEFT_RECT, "red");

    editor.undo();

    expect(readCompositePixel(editor, 5, 5)).toEqual(TRANSPARENT);
  });

  it("redoes an undone stroke", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, LEFT_RECT, "red");
    editor.undo();

    editor.redo();

    expect(readCompositePixel(editor, 5, 5)).toEqual(RED);
  });

  it("discards the redo steps at the next edit", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, LEFT_RECT, "red");
    editor.undo();

    paintRect(editor, RIGHT_RECT, "blue");

    expect(editor.store.getState().canRedo).toBe(false);
  });

  it("keeps 50 undo steps", async () => {
    const editor = await createTestEditor(graphics);

    for (let percent = 1; percent <= 60; percent++) setOpacity(editor, percent / 100);

    expect(countUndoSteps(editor)).toBe(50);
  });

  it("restores 50 undo steps when the artwork is reopened", async () => {
    const editor = await createTestEditor(graphics);
    for (let percent = 1; percent <= 60; percent++) setOpacity(editor, percent / 100);

    const reopened = await reopenEditor(editor);

    expect(countUndoSteps(reopened)).toBe(50);
  });

  it("restores the redo steps when the artwork is reopened", async () => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, LEFT_RECT, "red");
    editor.undo();
    const reopened = await reopenEditor(editor);

    reopened.redo();

    expect(readCompositePixel(reopened, 5, 5)).toEqual(RED);
  });

  it("makes one step of consecutive commits in one undo group", async () => {
    const editor = await createTestEditor(graphics);

    for (const opacity of [0.9, 0.8, 0.7]) setOpacity(editor, opacity, { undoGroup: "drag" });

    expect(countUndoSteps(editor)).toBe(1);
  });

  it("adds no step for an edit that changes nothing", async () => {
    const editor = await createTestEditor(graphics);

    setOpacity(editor, 1);

    expect(editor.store.getState().canUndo).toBe(false);
  });

  it("restores the selection that an undone edit replaced", async () => {
    const editor = await createTestEditor(graphics);
    const selection = { mask: new Map(), bounds: LEFT_RECT, outline: [] };
    editor.setSelection(selection);
    setOpacity(editor, 0.5, { selection: null });

    editor.undo();

    expect(editor.store.getState().selection).toBe(selection);
  });

  it("restores the selection from before a whole undo group", async () => {
    const editor = await createTestEditor(graphics);
    for (const bounds of [LEFT_RECT, RIGHT_RECT]) commitSelection(editor, bounds, "threshold");

    editor.undo();

    expect(editor.store.getState().selection).toBeNull();
  });

  it("does not store the steps that only changed the selection", async () => {
    const editor = await createTestEditor(graphics);
    commitSelection(editor, LEFT_RECT);
    setOpacity(editor, 0.5);
    commitSelection(editor, RIGHT_RECT);

    const reopened = await reopenEditor(editor);

    expect(countUndoSteps(reopened)).toBe(1);
  });
});

describe("strokeCount", () => {
  it("counts strokes and not layer actions", async () => {
    const editor = await createTestEditor(graphics);

    paintRect(editor, LEFT_RECT, "red");
    setOpacity(editor, 0.5);

    expect(editor.store.getState().artwork.strokeCount).toBe(1);
  });
});

describe("active layer", () => {
  it("moves to an inserted layer", async () => {
    const editor = await createTestEditor(graphics);

    addLayer(editor, "ink");

    expect(editor.store.getState().activeLayerId).toBe("ink");
  });

  it("moves to the layer below a deleted one", async () => {
    const editor = await createTestEditor(graphics);
    for (const layerId of ["flats", "shading", "ink"]) addLayer(editor, layerId);
    editor.setActiveLayer("shading");

    editor.commit(deleteLayer(editor.store.getState().revision, "shading"));

    expect(editor.store.getState().activeLayerId).toBe("flats");
  });

  it("is restored when the artwork is reopened", async () => {
    const editor = await createTestEditor(graphics);
    for (const layerId of ["flats", "ink"]) addLayer(editor, layerId);
    editor.setActiveLayer("flats");

    const reopened = await reopenEditor(editor);

    expect(reopened.store.getState().activeLayerId).toBe("flats");
  });
});

describe("runEdit", () => {
  it("keeps a stroke that is committed while the edit runs", async () => {
    const editor = await createTestEditor(graphics);
    const operation = createRectOperation(editor, LEFT_RECT, "red");
    const pendingStrokes = [() => paintRect(editor, RIGHT_RECT, "blue")];

    await editor.runEdit((revision) => {
      pendingStrokes.pop()?.();
      return applyPaintInSlices(editor.tileCache, revision, operation);
    });

    expect([5, 25].map((x) => readCompositePixel(editor, x, 5))).toEqual([RED, BLUE]);
  });

  it("is no longer busy after the edit rejects", async () => {
    const editor = await createTestEditor(graphics);

    await expect(editor.runEdit(() => Promise.reject(new Error("failed")))).rejects.toThrow();

    expect(editor.store.getState().isBusy).toBe(false);
  });
});
