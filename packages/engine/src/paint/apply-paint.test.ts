import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { createRectSource, paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readLayerPixel,
  readLayerPixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, createRectMask, paintSoftDisc, updateActiveLayer } from "../testing/test-layers";

const graphics = await loadGraphics();

const SIZE = { width: 300, height: 100 };
const CANVAS_RECT = { x: 0, y: 0, ...SIZE };
const LEFT_RECT = { x: 0, y: 0, width: 50, height: 100 };
const PAINT_MODES = ["paint", "erase", "multiply", "replace"];

function getActiveBitmap(editor) {
  return editor.store.getState().revision.layers.at(-1).bitmap;
}

describe("modes", () => {
  it.each([
    { mode: "paint", expectedPixel: [128, 255, 128, 255] },
    { mode: "erase", expectedPixel: [128, 128, 0, 128] },
    { mode: "multiply", expectedPixel: [128, 255, 0, 255] },
    { mode: "replace", expectedPixel: [128, 255, 128, 255] },
  ])("$mode applies cyan at half opacity to yellow", async ({ mode, expectedPixel }) => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, CANVAS_RECT, "yellow");

    paintRect(editor, CANVAS_RECT, "cyan", { mode, opacity: 0.5 });

    expect(getMaxDifference(readLayerPixel(editor, 5, 5), expectedPixel)).toBeLessThanOrEqual(2);
  });

  it("replace removes the pixels that the source leaves transparent", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, CANVAS_RECT, "yellow");

    paintRect(editor, LEFT_RECT, "cyan", { mode: "replace" });

    expect(readLayerPixel(editor, 100, 5)).toEqual([0, 0, 0, 0]);
  });
});

describe("selection", () => {
  it.each(PAINT_MODES)("%s changes nothing outside it", async (mode) => {
    const editor = await createTestEditor(graphics, SIZE);
    const outsideRect = { x: 50, y: 0, width: 250, height: 100 };
    paintSoftDisc(editor, { x: 150, y: 50, radius: 150 }, "orange");
    const expectedPixels = readLayerPixels(editor, undefined, outsideRect);

    paintRect(editor, CANVAS_RECT, "blue", { mode, selection: createRectMask(editor, LEFT_RECT) });

    const pixels = readLayerPixels(editor, undefined, outsideRect);
    expect(getMaxDifference(pixels, expectedPixels)).toBe(0);
  });

  it("scales the paint by its coverage", async () => {
    const editor = await createTestEditor(graphics, SIZE);

    paintRect(editor, CANVAS_RECT, "blue", { selection: createRectMask(editor, LEFT_RECT, 0.2) });

    expect(readLayerPixel(editor, 5, 5)).toEqual([0, 0, 51, 51]);
  });
});

describe("alpha lock", () => {
  it.each(PAINT_MODES)("%s leaves every alpha value as it was", async (mode) => {
    const editor = await createTestEditor(graphics, SIZE);
    paintSoftDisc(editor, { x: 0, y: 50, radius: 290 }, "orange");
    const expectedAlphas = getAlphaChannel(readLayerPixels(editor));
    updateActiveLayer(editor, { alphaLock: true });

    paintSoftDisc(editor, { x: 150, y: 0, radius: 160 }, "blue", { mode, opacity: 0.9 });

    expect(getMaxDifference(getAlphaChannel(readLayerPixels(editor)), expectedAlphas)).toBe(0);
  });

  it.each([
    { mode: "paint", expectedPixel: [0, 51, 51, 51] },
    { mode: "multiply", expectedPixel: [0, 51, 0, 51] },
    { mode: "replace", expectedPixel: [0, 51, 51, 51] },
  ])("$mode recolors a translucent pixel", async ({ mode, expectedPixel }) => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, CANVAS_RECT, "rgba(255, 255, 0, 0.2)");
    updateActiveLayer(editor, { alphaLock: true });

    paintRect(editor, CANVAS_RECT, "cyan", { mode });

    expect(readLayerPixel(editor, 5, 5)).toEqual(expectedPixel);
  });
});

describe("hidden layers", () => {
  it("paints nothing on a hidden layer", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    updateActiveLayer(editor, { visible: false });
    const { revision } = editor.store.getState();

    paintRect(editor, CANVAS_RECT, "red");

    expect(editor.store.getState().revision).toBe(revision);
  });

  it("paints nothing on a layer that is clipped to a hidden layer", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    updateActiveLayer(editor, { visible: false });
    addLayer(editor, "shading", { clipped: true });

    paintRect(editor, CANVAS_RECT, "red");

    expect(getActiveBitmap(editor).size).toBe(0);
  });
});

describe("tiles", () => {
  it.each(PAINT_MODES)("%s keeps the pixels outside the source's changed rect", async (mode) => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, CANVAS_RECT, "red");
    const source = {
      ...createRectSource(editor, LEFT_RECT, "blue"),
      getChangedRect: () => LEFT_RECT,
    };

    paintRect(editor, LEFT_RECT, "blue", { source, mode, opacity: 0.5 });

    expect(readLayerPixel(editor, 50, 5)).toEqual([255, 0, 0, 255]);
  });

  it("drops a tile that is erased completely", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, LEFT_RECT, "red");

    paintRect(editor, LEFT_RECT, "white", { mode: "erase" });

    expect(getActiveBitmap(editor).size).toBe(0);
  });

  it("keeps the tiles that a stroke does not touch", async () => {
    const editor = await createTestEditor(graphics, SIZE);
    paintRect(editor, CANVAS_RECT, "red");
    const untouchedTile = getActiveBitmap(editor).get(1);

    paintRect(editor, LEFT_RECT, "blue");

    expect(getActiveBitmap(editor).get(1)).toBe(untouchedTile);
  });
});
