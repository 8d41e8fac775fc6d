import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { paintCircle } from "../fill/testing/paint-circle";
import { createPixelImage } from "../graphics/images";
import { createImageSource } from "../paint/tile-sources";
import { getEditTarget } from "../selection/edit-target";
import { selectRect } from "../selection/testing/select-rect";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readLayerPixel,
  readLayerPixels,
  readScreenPixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { updateActiveLayer } from "../testing/test-layers";
import {
  DEFAULT_LINE_STRENGTH,
  drawExtractionPreview,
  extractLines,
  loadSketch,
  removePaper,
} from "./extract-lines";

const graphics = await loadGraphics();
const SIZE = { width: 300, height: 64 };
const CANVAS_RECT = { x: 0, y: 0, ...SIZE };
const BLACK = [0, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

const LIGHTINGS = {
  "even light": () => [255, 255, 255],
  "dim, warm light": () => [150, 125, 85],
  "a gradient": (x) => Array(3).fill(250 - x / 2.2),
  "a soft shadow": (x) => Array(3).fill(240 - 120 / (1 + Math.exp((130 - x) / 8))),
};

function isLine(x) {
  return x % 60 >= 40 && x % 60 < 43;
}

/** Returns an editor with a photo of vertical lines that reflect `reflectance` of the light. */
async function createSketchEditor({
  getLight = LIGHTINGS["even light"],
  reflectance = 0.35,
  rect = CANVAS_RECT,
} = {}) {
  const editor = await createTestEditor(graphics, SIZE);
  const pixels = new Int32Array(rect.width * rect.height).map((_pixel, index) => {
    const x = rect.x + (index % rect.width);
    const [red, green, blue] = getLight(x).map((value) => value * (isLine(x) ? reflectance : 1));
    return red | (green << 8) | (blue << 16) | (0xff << 24);
  });
  const source = createImageSource(graphics, SIZE, createPixelImage(graphics, pixels, rect), rect);
  paintRect(editor, rect, "white", { source });
  return editor;
}

async function commitExtraction(editor, strength = DEFAULT_LINE_STRENGTH) {
  const sketch = await loadSketch(editor.tileCache, getEditTarget(editor));
  editor.commit(await extractLines(editor.tileCache, sketch, strength));
}

function readRowAlphas(editor, y) {
  return getAlphaChannel(readLayerPixels(editor, undefined, { ...CANVAS_RECT, y, height: 1 }));
}

const expectedAlphas = Array.from({ length: SIZE.width }, (_alpha, x) => (isLine(x) ? 255 : 0));

test.each(Object.keys(LIGHTINGS))("only the lines remain of a photo in %s", async (name) => {
  const editor = await createSketchEditor({ getLight: LIGHTINGS[name] });

  await commitExtraction(editor);

  expect([...readRowAlphas(editor, 30)]).toEqual(expectedAlphas);
});

test.each(Object.keys(LIGHTINGS))("a photo in %s is not taken for a painting", async (name) => {
  const editor = await createSketchEditor({ getLight: LIGHTINGS[name] });

  expect(await removePaper(editor.tileCache, getEditTarget(editor))).not.toBeNull();
});

test("a photo smaller than the canvas leaves no frame", async () => {
  const rect = { x: 13, y: 9, width: 275, height: 41 };
  const editor = await createSketchEditor({ getLight: LIGHTINGS["a gradient"], rect });

  await commitExtraction(editor);

  expect([9, 49].map((y) => [...readRowAlphas(editor, y)])).toEqual([
    expectedAlphas,
    expectedAlphas,
  ]);
});

test("faint pencil becomes black", async () => {
  const editor = await createSketchEditor({ reflectance: 0.7 });

  await commitExtraction(editor);

  expect(readLayerPixel(editor, 41, 30)).toEqual(BLACK);
});

test("a one-pixel mark on blank paper is kept in every row", async () => {
  const editor = await createTestEditor(graphics, { width: 1024, height: 64 });
  paintRect(editor, { x: 0, y: 0, width: 1024, height: 64 }, "white");
  const marks = Array.from({ length: 64 }, (_mark, y) => ({ x: (y % 32) * 33, y }));
  for (const mark of marks) paintRect(editor, { ...mark, width: 1, height: 1 }, "black");

  await commitExtraction(editor);

  expect(marks.map(({ x, y }) => readLayerPixel(editor, x, y))).toEqual(marks.map(() => BLACK));
});

test("a wide area of ink stays solid", async () => {
  const editor = await createSketchEditor();
  paintRect(editor, { x: 101, y: 0, width: 90, height: 64 }, "#222");

  await commitExtraction(editor);

  expect(new Set(readRowAlphas(editor, 30).slice(101, 191))).toEqual(new Set([255]));
});

test("the strength decides whether a faint mark is kept", async () => {
  const editor = await createSketchEditor();
  paintRect(editor, { x: 10, y: 0, width: 3, height: 64 }, "#ccc");

  await commitExtraction(editor, 0);
  const weakAlpha = readLayerPixel(editor, 11, 30)[3];
  editor.undo();
  await commitExtraction(editor, 100);

  expect(weakAlpha).toBe(0);
  expect(readLayerPixel(editor, 11, 30)[3]).toBeGreaterThan(128);
});

test("the paper outside the selection remains", async () => {
  const editor = await createSketchEditor();
  await selectRect(editor, { ...CANVAS_RECT, width: 20 });

  await commitExtraction(editor);

  expect([19, 20].map((x) => readLayerPixel(editor, x, 30))).toEqual([
    TRANSPARENT,
    [255, 255, 255, 255],
  ]);
});

test("a layer with alpha lock loses its paper", async () => {
  const editor = await createSketchEditor();
  updateActiveLayer(editor, { alphaLock: true });

  await commitExtraction(editor);

  expect(readLayerPixel(editor, 10, 30)).toEqual(TRANSPARENT);
});

test("a layer with alpha lock stays locked", async () => {
  const editor = await createSketchEditor();
  updateActiveLayer(editor, { alphaLock: true });

  await commitExtraction(editor);

  expect(editor.store.getState().revision.layers[0].alphaLock).toBe(true);
});

test("the preview shows what is applied", async () => {
  const editor = await createSketchEditor({ getLight: LIGHTINGS["a soft shadow"] });
  const sketch = await loadSketch(editor.tileCache, getEditTarget(editor));
  editor.previewLayer(sketch.layerId, (canvas) =>
    drawExtractionPreview(editor.tileCache, canvas, sketch, 10),
  );
  const previewPixels = readScreenPixels(editor);

  await commitExtraction(editor, 10);

  expect(getMaxDifference(previewPixels, readLayerPixels(editor))).toBeLessThanOrEqual(1);
});

test.each(["black", "gold"])(
  "%s lines that are already on transparency are kept",
  async (color) => {
    const editor = await createTestEditor(graphics, SIZE);
    paintCircle(editor, { x: 32, y: 32, radius: 28, lineWidth: 4 }, color);
    const target = getEditTarget(editor);

    expect(await removePaper(editor.tileCache, target)).toBe(target.revision);
  },
);

test("an aborted signal cancels the extraction", async () => {
  const editor = await createSketchEditor();
  const options = { signal: AbortSignal.abort() };

  const extraction = removePaper(editor.tileCache, getEditTarget(editor), options);

  await expect(extraction).rejects.toThrow(TaskCanceledError);
});
