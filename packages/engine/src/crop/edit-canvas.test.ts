import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { createRevisionMapping } from "../artwork/canvas-basis";
import { fillLayer } from "../layers/layer-content";
import { selectRect } from "../selection/testing/select-rect";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import {
  getMaxDifference,
  readCompositePixels,
  readLayerPixel,
  readLayerPixels,
  readScreenPixels,
} from "../testing/pixels";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { addLayer, paintSoftDisc, updateActiveLayer } from "../testing/test-layers";
import { editCanvas } from "./edit-canvas";

const graphics = await loadGraphics();
const SIZE = { width: 301, height: 270 };
const ROTATE = { kind: "rotate" };

function createCrop(x, y, width, height) {
  return { kind: "crop", rect: { x, y, width, height } };
}

/** The pixels are translucent and asymmetric, and cross every tile boundary and canvas edge. */
async function createPaintedEditor() {
  const editor = await createTestEditor(graphics, SIZE);
  paintSoftDisc(editor, { x: 60, y: 90, radius: 260 }, "#d9480f");
  paintSoftDisc(editor, { x: 270, y: 240, radius: 90 }, "#1c7ed6");
  return editor;
}

function getRevision(editor) {
  return editor.store.getState().revision;
}

function getTiles(editor) {
  return new Set(getRevision(editor).layers.flatMap(({ bitmap }) => [...bitmap.values()]));
}

describe("pixels", () => {
  const margins = { left: 7, top: 300, right: 92, bottom: 30, background: "#0000" };

  it.each([
    ["a horizontal flip", { kind: "flipHorizontal" }, (image) => image.flop()],
    ["a vertical flip", { kind: "flipVertical" }, (image) => image.flip()],
    ["a rotation", ROTATE, (image) => image.rotate(90)],
    [
      "a crop",
      createCrop(13, 5, 281, 260),
      (image) => image.extract({ left: 13, top: 5, width: 281, height: 260 }),
    ],
    [
      "a crop at the origin",
      createCrop(0, 0, 280, 270),
      (image) => image.extract({ left: 0, top: 0, width: 280, height: 270 }),
    ],
    ["an extension", createCrop(-7, -300, 400, 600), (image) => image.extend(margins)],
  ])("of %s equal sharp's", async (_name, edit, editImage) => {
    const editor = await createPaintedEditor();
    const image = sharp(readLayerPixels(editor), { raw: { ...SIZE, channels: 4 } });
    const expectedPixels = await editImage(image).raw().toBuffer();

    await editCanvas(editor, edit);

    expect(getMaxDifference(readLayerPixels(editor), expectedPixels)).toBe(0);
  });

  it("move on every layer, also one that is hidden and alpha locked", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, { x: 0, y: 0, width: 1, height: 1 }, "red");
    updateActiveLayer(editor, { visible: false, alphaLock: true });
    addLayer(editor, "top");
    paintRect(editor, { x: 0, y: 0, width: 1, height: 1 }, "blue");

    await editCanvas(editor, ROTATE);

    expect(getRevision(editor).layers.map(({ id }) => readLayerPixel(editor, 269, 0, id))).toEqual([
      [255, 0, 0, 255],
      [0, 0, 255, 255],
    ]);
  });

  it("that were cropped do not return when the canvas is extended", async () => {
    const editor = await createPaintedEditor();
    await editCanvas(editor, createCrop(0, 0, 100, 100));

    await editCanvas(editor, createCrop(0, 0, 200, 200));

    expect(readLayerPixel(editor, 100, 50)).toEqual([0, 0, 0, 0]);
  });

  it("on screen follow a change of size", async () => {
    const editor = await createPaintedEditor();
    readScreenPixels(editor);

    await editCanvas(editor, createCrop(-300, 20, 620, 200));

    expect(getMaxDifference(readScreenPixels(editor), readCompositePixels(editor))).toBe(0);
  });
});

describe("tiles", () => {
  it("are reused by an extension to the right and bottom", async () => {
    const editor = await createPaintedEditor();
    const tiles = getTiles(editor);

    await editCanvas(editor, createCrop(0, 0, 900, 900));

    expect(getTiles(editor)).toEqual(tiles);
  });

  it("of a solid fill stay shared", async () => {
    const editor = await createTestEditor(graphics, { width: 1024, height: 768 });
    const fill = { layerId: editor.store.getState().activeLayerId, selection: null, color: "red" };
    editor.commit(await fillLayer(editor.tileCache, getRevision(editor), fill));

    await editCanvas(editor, ROTATE);

    expect(getTiles(editor).size).toBe(1);
  });

  it("of a duplicated layer stay shared", async () => {
    const editor = await createPaintedEditor();
    addLayer(editor, "copy", { bitmap: getRevision(editor).layers[0].bitmap });

    await editCanvas(editor, ROTATE);

    expect(getTiles(editor).size).toBe(4);
  });
});

describe("an edit", () => {
  it("is one undo step", async () => {
    const editor = await createPaintedEditor();
    const revision = getRevision(editor);
    await editCanvas(editor, ROTATE);

    editor.undo();

    expect(getRevision(editor)).toBe(revision);
  });

  it("deselects until it is undone", async () => {
    const editor = await createPaintedEditor();
    const selection = await selectRect(editor, { x: 0, y: 0, width: 20, height: 20 });

    await editCanvas(editor, ROTATE);
    const editedSelection = editor.store.getState().selection;
    editor.undo();

    expect([editedSelection, editor.store.getState().selection]).toEqual([null, selection]);
  });

  it("survives reopening", async () => {
    const editor = await createPaintedEditor();
    await editCanvas(editor, createCrop(-300, 20, 620, 200));

    const reopenedEditor = await reopenEditor(editor);

    expect(reopenedEditor.store.getState().artwork).toMatchObject({ width: 620, height: 200 });
    expect(getMaxDifference(readLayerPixels(reopenedEditor), readLayerPixels(editor))).toBe(0);
  });

  it("can be undone after reopening", async () => {
    const editor = await createPaintedEditor();
    const expectedPixels = readLayerPixels(editor);
    await editCanvas(editor, createCrop(10, 10, 64, 64));
    const reopenedEditor = await reopenEditor(editor);

    reopenedEditor.undo();

    expect(getMaxDifference(readLayerPixels(reopenedEditor), expectedPixels)).toBe(0);
  });

  it("changes nothing when canceled", async () => {
    const editor = await createPaintedEditor();
    const revision = getRevision(editor);

    const edit = editCanvas(editor, ROTATE, { signal: AbortSignal.abort() });

    await expect(edit).rejects.toThrow(TaskCanceledError);
    expect(getRevision(editor)).toBe(revision);
  });

  it.each([createCrop(0, 0, 63, 100), createCrop(0, 0, 100, 4097), createCrop(0.5, 0, 100, 100)])(
    "refuses the rectangle $rect",
    async (edit) => {
      await expect(editCanvas(await createTestEditor(graphics), edit)).rejects.toThrow(RangeError);
    },
  );

  it("records where a point moves, so that guides follow the pixels", async () => {
    const editor = await createPaintedEditor();
    const revision = getRevision(editor);

    await editCanvas(editor, ROTATE);

    const mapPoint = createRevisionMapping(revision, getRevision(editor));
    expect(mapPoint({ x: 10, y: 20 })).toEqual({ x: 250, y: 10 });
  });
});
