import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { applyFloodFill } from "../fill/flood-fill";
import { paintCircle } from "../fill/testing/paint-circle";
import { getEditTarget } from "../selection/edit-target";
import { selectRect } from "../selection/testing/select-rect";
import { getAlphaChannel, readLayerPixel, readLayerPixels } from "../testing/pixels";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { addFlatsLayer } from "./auto-flat";

const graphics = await loadGraphics();
const SIZE = { width: 300, height: 120 };
const RED_PIXEL = 0xff0000ff;

/** Returns an editor with two overlapping rings. */
async function createRingEditor(lineColor = "black") {
  const editor = await createTestEditor(graphics, SIZE);
  paintCircle(editor, { x: 190, y: 60, radius: 40, lineWidth: 4 }, lineColor);
  paintCircle(editor, { x: 240, y: 60, radius: 40, lineWidth: 4 }, lineColor);
  return editor;
}

async function commitFlats(editor, options) {
  const request = { newLayer: { id: editor.host.createId(), name: "Flats" }, gapSize: 4 };
  const result = await addFlatsLayer(editor.tileCache, getEditTarget(editor), request, options);
  editor.commit(result.revision);
  return result;
}

function readPackedPixels(editor) {
  return new Uint32Array(readLayerPixels(editor).slice().buffer);
}

test("the flats go on a new layer below the unchanged lines", async () => {
  const editor = await createRingEditor();
  const [lineLayer] = editor.store.getState().revision.layers;

  const { revision } = await commitFlats(editor);

  expect(revision.layers).toEqual([expect.objectContaining({ name: "Flats" }), lineLayer]);
});

test("the layer is still marked as flats after a restart", async () => {
  const editor = await createRingEditor();
  await commitFlats(editor);

  const { store } = await reopenEditor(editor);

  expect(store.getState().revision.layers[0].isFlats).toBe(true);
});

test("the flats have no holes", async () => {
  const editor = await createRingEditor();

  await commitFlats(editor);

  expect(new Set(getAlphaChannel(readLayerPixels(editor)))).toEqual(new Set([255]));
});

test.each(["black", "white", "rgba(0, 0, 255, 0.4)"])("%s lines enclose regions", async (color) => {
  const editor = await createRingEditor(color);

  const { regionCount } = await commitFlats(editor);

  expect(regionCount).toBe(4);
});

test.each([20, 170, 215, 260])("a fill at x = %i recolors one flat and nothing else", async (x) => {
  const editor = await createRingEditor();
  const { revision } = await commitFlats(editor);
  const pixels = readPackedPixels(editor);
  const flatPixel = pixels[60 * SIZE.width + x];
  const expectedPixels = pixels.map((pixel) => (pixel === flatPixel ? RED_PIXEL : pixel));
  const settings = { sampleMode: "activeLayer", threshold: 20, gapSize: 0, expansion: 2 };
  const request = {
    layerId: revision.layers[0].id,
    point: { x, y: 60 },
    color: "red",
    selection: null,
  };

  editor.commit(await applyFloodFill(editor.tileCache, revision, { ...settings, ...request }));

  expect(readPackedPixels(editor)).toEqual(expectedPixels);
});

test("the flats stay inside the selection", async () => {
  const editor = await createRingEditor();
  await selectRect(editor, { x: 0, y: 0, width: 200, height: 120 });

  await commitFlats(editor);

  expect([199, 200].map((x) => readLayerPixel(editor, x, 60)[3])).toEqual([255, 0]);
});

test("progress rises to 1", async () => {
  const editor = await createRingEditor();
  const fractions = [];

  await commitFlats(editor, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
