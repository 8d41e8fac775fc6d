import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { paintCircle } from "../fill/testing/paint-circle";
import { readImagePixels, renderImage } from "../graphics/images";
import { updateLayer } from "../layers/layer-commands";
import { getEditTarget } from "../selection/edit-target";
import { selectRect } from "../selection/testing/select-rect";
import { paintRect } from "../testing/paint-rect";
import { getMaxDifference, readLayerPixel, readLayerPixels } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { applyAdjustments, drawAdjustmentPreview, loadAdjustableContent } from "./adjust-layer";
import { NEUTRAL_ADJUSTMENTS } from "./adjustments";

const graphics = await loadGraphics();
const size = { width: 400, height: 300 };
const canvasRect = { x: 0, y: 0, ...size };
const disc = { x: 256, y: 150, radius: 40 };

async function adjustLayer(editor, changes) {
  const content = await loadAdjustableContent(editor.tileCache, getEditTarget(editor));
  editor.commit(
    await applyAdjustments(editor.tileCache, content, { ...NEUTRAL_ADJUSTMENTS, ...changes }),
  );
  content.image.dispose();
}

function readChannel(editor, channelIndex) {
  return readLayerPixels(editor).filter((_value, index) => index % 4 === channelIndex);
}

test.each([
  { color: "#ff0000", changes: { hue: 120 }, expectedColor: [0, 255, 0] },
  { color: "#ff0000", changes: { hue: -60 }, expectedColor: [255, 0, 255] },
  { color: "#3264c8", changes: { hue: 180 }, expectedColor: [200, 150, 50] },
  { color: "#3264c8", changes: { hue: 40 }, expectedColor: [100, 50, 200] },
  { color: "#3264c8", changes: { hue: -80 }, expectedColor: [50, 200, 100] },
  { color: "#808080", changes: { hue: 90, saturation: 100 }, expectedColor: [128, 128, 128] },
  { color: "#c86432", changes: { saturation: -100 }, expectedColor: [125, 125, 125] },
  { color: "#649678", changes: { saturation: 100 }, expectedColor: [75, 175, 115] },
  { color: "#c86432", changes: { brightness: -50 }, expectedColor: [100, 50, 25] },
  { color: "#c86432", changes: { brightness: 100 }, expectedColor: [255, 255, 255] },
  { color: "#c86432", changes: { isInverted: true }, expectedColor: [55, 155, 205] },
  {
    color: "#c86432",
    changes: { isInverted: true, brightness: 20 },
    expectedColor: [95, 175, 215],
  },
  { color: "#ff0000", changes: { isInverted: true, hue: 60 }, expectedColor: [0, 0, 255] },
])("$changes turns $color into $expectedColor", async ({ color, changes, expectedColor }) => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, { x: 10, y: 10, width: 20, height: 20 }, color);

  await adjustLayer(editor, changes);

  expect(readLayerPixel(editor, 10, 10)).toEqual([...expectedColor, 255]);
});

test("neutral values add no revision", async () => {
  const editor = await createTestEditor(graphics, size);
  paintCircle(editor, disc, "red");
  const { revision } = editor.store.getState();

  await adjustLayer(editor, {});

  expect(editor.store.getState().revision).toBe(revision);
});

test("color adjustments keep every alpha value", async () => {
  const editor = await createTestEditor(graphics, size);
  paintCircle(editor, disc, "#c8643290");
  const expectedAlphas = readChannel(editor, 3);

  await adjustLayer(editor, { hue: 40, saturation: 30, brightness: 50, isInverted: true });

  expect(getMaxDifference(readChannel(editor, 3), expectedAlphas)).toBe(0);
});

test("an adjustment stays inside the selection", async () => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, canvasRect, "black");
  await selectRect(editor, { x: 0, y: 0, width: 300, height: 300 });

  await adjustLayer(editor, { isInverted: true, blurRadius: 10 });

  expect([299, 300].map((x) => readLayerPixel(editor, x, 100)[0])).toEqual([255, 0]);
});

test("blur follows the Gaussian across a tile edge into an empty tile", async () => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, { ...canvasRect, width: 256 }, "black");

  await adjustLayer(editor, { blurRadius: 40 });

  // 255 × the normal distribution's tail at (x + 0.5 − 256) / 20.
  const expectedAlphas = [216, 130, 125, 42];
  const alphas = [235, 255, 256, 275].map((x) => readLayerPixel(editor, x, 150)[3]);
  expect(getMaxDifference(alphas, expectedAlphas)).toBeLessThanOrEqual(3);
});

test("a wide blur in a selection takes in the pixels around it", async () => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, { ...canvasRect, width: 256 }, "black");
  await selectRect(editor, { x: 270, y: 140, width: 20, height: 20 });

  await adjustLayer(editor, { blurRadius: 40 });

  expect(Math.abs(readLayerPixel(editor, 275, 150)[3] - 42)).toBeLessThanOrEqual(3);
});

test("a wide blur also applies the color adjustments", async () => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, canvasRect, "#ff0000");

  await adjustLayer(editor, { blurRadius: 100, hue: 120, brightness: -20 });

  expect(readLayerPixel(editor, 399, 299)).toEqual([0, 204, 0, 255]);
});

test("blur leaves no dark fringe", async () => {
  const editor = await createTestEditor(graphics, size);
  paintCircle(editor, disc, "white");

  await adjustLayer(editor, { blurRadius: 20 });

  expect(getMaxDifference(readChannel(editor, 0), readChannel(editor, 3))).toBe(0);
});

test.each([1, 3, 100])("a %i px blur leaves no transparent border", async (blurRadius) => {
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, canvasRect, "teal");

  await adjustLayer(editor, { blurRadius });

  expect(new Set(readChannel(editor, 3))).toEqual(new Set([255]));
});

test.each([false, true])("the preview matches the result (alpha lock: %s)", async (alphaLock) => {
  const editor = await createTestEditor(graphics, size);
  paintCircle(editor, disc, "orange");
  const { revision, layerId } = getEditTarget(editor);
  editor.commit(updateLayer(revision, layerId, { alphaLock }));
  await selectRect(editor, { x: 240, y: 0, width: 100, height: 160 });
  const adjustments = { ...NEUTRAL_ADJUSTMENTS, hue: 90, blurRadius: 8 };
  const content = await loadAdjustableContent(editor.tileCache, getEditTarget(editor));

  const preview = renderImage(graphics, size, (canvas) =>
    drawAdjustmentPreview(editor.tileCache, canvas, content, adjustments),
  );
  await adjustLayer(editor, adjustments);

  expect(
    getMaxDifference(readImagePixels(graphics, preview), readLayerPixels(editor)),
  ).toBeLessThanOrEqual(2);
});
