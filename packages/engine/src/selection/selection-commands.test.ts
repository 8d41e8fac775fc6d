import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { paintRect } from "../testing/paint-rect";
import { readLayerPixel, readLayerPixels } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { invertSelection } from "./selection-commands";
import { selectRect, selectTestShape } from "./testing/select-rect";

const graphics = await loadGraphics();
const size = { width: 900, height: 800 };
const canvasRect = { x: 0, y: 0, ...size };
const leftRect = { x: 100, y: 100, width: 200, height: 50 };
const rightRect = { x: 200, y: 100, width: 200, height: 50 };
/** Outside both rectangles, in the left one, in both, and in the right one. */
const probeXs = [50, 150, 250, 350];

function readProbeAlphas(editor) {
  return probeXs.map((x) => readLayerPixel(editor, x, 120)[3]);
}

function createPolygon(...coordinates) {
  return { kind: "polygon", points: coordinates.map(([x, y]) => ({ x, y })) };
}

test.each([
  { mode: "replace", expectedAlphas: [0, 0, 255, 255] },
  { mode: "add", expectedAlphas: [0, 255, 255, 255] },
  { mode: "subtract", expectedAlphas: [0, 255, 0, 0] },
])("paint stays inside the selection that mode $mode makes", async ({ mode, expectedAlphas }) => {
  const editor = await createTestEditor(graphics, size);
  await selectRect(editor, leftRect);

  await selectRect(editor, rightRect, mode);
  paintRect(editor, canvasRect, "black");

  expect(readProbeAlphas(editor)).toEqual(expectedAlphas);
});

test("an inverted selection covers the rest of the canvas", async () => {
  const editor = await createTestEditor(graphics, size);
  const selection = await selectRect(editor, leftRect);

  editor.setSelection(await invertSelection(editor.tileCache, size, selection));
  paintRect(editor, canvasRect, "black");

  expect(readProbeAlphas(editor)).toEqual([255, 0, 0, 255]);
});

test("a pixel that the lasso's edge halves has half coverage", async () => {
  const editor = await createTestEditor(graphics, size);

  await selectTestShape(editor, createPolygon([10, 10], [400, 400], [10, 400]));
  paintRect(editor, canvasRect, "black");

  expect(readLayerPixel(editor, 300, 300)[3]).toBeCloseTo(128, -1);
});

test("a lasso around whole tiles covers its geometric area", async () => {
  const editor = await createTestEditor(graphics, size);

  await selectTestShape(editor, createPolygon([100, 100], [800, 120], [780, 700], [80, 680]));
  paintRect(editor, canvasRect, "black");

  const coveredArea = readLayerPixels(editor).reduce((sum, value) => sum + value, 0) / 255;
  expect(coveredArea).toBeCloseTo(700 * 580 + 20 * 20, -2);
});

test.each([
  { name: "an empty polygon", shape: createPolygon() },
  { name: "a straight line", shape: createPolygon([5, 5], [300, 200], [5, 5]) },
  { name: "a loop outside the canvas", shape: createPolygon([-5, -5], [-90, -5], [-90, -90]) },
])("$name selects nothing", async ({ shape }) => {
  const editor = await createTestEditor(graphics, size);

  expect(await selectTestShape(editor, shape)).toBeNull();
});

test("the outline of a rectangle is its four corners", async () => {
  const editor = await createTestEditor(graphics, size);

  const { outline } = await selectRect(editor, leftRect);

  expect(outline).toEqual([createPolygon([100, 100], [300, 100], [300, 150], [100, 150]).points]);
});

test("a hole in the selection has its own outline", async () => {
  const editor = await createTestEditor(graphics, size);
  await selectRect(editor, canvasRect);

  const { outline } = await selectRect(editor, leftRect, "subtract");

  expect(outline).toHaveLength(2);
});

test("select by color takes the connected pixels of that color", async () => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, leftRect, "red");
  paintRect(editor, { ...leftRect, y: 300 }, "red");
  const settings = { sampleMode: "visibleLayers", threshold: 10, gapSize: 0 };

  const { bounds } = await selectTestShape(editor, { kind: "color", point: leftRect, ...settings });

  expect(bounds).toEqual(leftRect);
});
