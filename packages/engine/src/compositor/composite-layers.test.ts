import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it } from "vitest";

import { paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readCompositePixel,
  readCompositePixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { addLayer, paintSoftDisc, updateActiveLayer } from "../testing/test-layers";

const graphics = await loadGraphics();

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };
const LEFT_RECT = { ...CANVAS_RECT, width: 32 };

async function createEditorWithLayers(layers, options) {
  const editor = await createTestEditor(graphics, { ...CANVAS_RECT, ...options });
  for (const [index, { color, rect = CANVAS_RECT, ...properties }] of layers.entries()) {
    addLayer(editor, `layer-${index}`, properties);
    paintRect(editor, rect, color);
  }
  return editor;
}

function expectPixel(editor, x, expectedPixel) {
  const pixel = readCompositePixel(editor, x, 5);
  expect(getMaxDifference(pixel, expectedPixel), `pixel ${pixel.join()}`).toBeLessThanOrEqual(1);
}

describe("blend modes", () => {
  // From the W3C compositing formulas, for the backdrop (0.8, 0.4, 0.2) and source (0.4, 0.6, 0.8).
  it.each([
    ["normal", [102, 153, 204]],
    ["multiply", [82, 61, 41]],
    ["screen", [224, 194, 214]],
    ["overlay", [194, 122, 82]],
    ["darken", [102, 102, 51]],
    ["lighten", [204, 153, 204]],
    ["colorDodge", [255, 255, 255]],
    ["colorBurn", [128, 0, 0]],
    ["hardLight", [163, 133, 173]],
    ["softLight", [196, 114, 89]],
    ["difference", [102, 51, 153]],
    ["exclusion", [143, 133, 173]],
    ["hue", [65, 142, 218]],
    ["saturation", [178, 110, 76]],
    ["color", [86, 137, 188]],
    ["luminosity", [220, 118, 67]],
  ])("%s follows the W3C formula", async (blendMode, expectedColor) => {
    const editor = await createEditorWithLayers([
      { color: "#cc6633" },
      { color: "#6699cc", blendMode },
    ]);

    expectPixel(editor, 5, [...expectedColor, 255]);
  });

  it("blends the bottom layer with a white background", async () => {
    const layers = [{ color: "red", blendMode: "difference" }];

    const editor = await createEditorWithLayers(layers, { background: "white" });

    expectPixel(editor, 5, [0, 255, 255, 255]);
  });

  it("reveals the white background where a layer is erased", async () => {
    const editor = await createEditorWithLayers([{ color: "red" }], { background: "white" });

    paintRect(editor, LEFT_RECT, "black", { mode: "erase" });

    expectPixel(editor, 5, [255, 255, 255, 255]);
  });
});

describe("clipping", () => {
  it("shows a clipped layer only where its base has alpha", async () => {
    const editor = await createEditorWithLayers([
      { color: "red", rect: LEFT_RECT },
      { color: "blue", clipped: true },
    ]);

    expectPixel(editor, 5, [0, 0, 255, 255]);
    expectPixel(editor, 40, [0, 0, 0, 0]);
  });

  it("clips consecutive layers to the nearest unclipped one", async () => {
    const editor = await createEditorWithLayers([
      { color: "red" },
      { color: "lime", rect: LEFT_RECT, clipped: true },
      { color: "blue", clipped: true },
    ]);

    expectPixel(editor, 40, [0, 0, 255, 255]);
  });

  it("applies the base's blend mode and opacity to the whole group", async () => {
    const editor = await createEditorWithLayers([
      { color: "yellow" },
      { color: "red", blendMode: "multiply", opacity: 0.5 },
      { color: "cyan", clipped: true },
    ]);

    expectPixel(editor, 5, [128, 255, 0, 255]);
  });

  it("hides the clipped layers along with their base", async () => {
    const editor = await createEditorWithLayers([
      { color: "red" },
      { color: "blue", clipped: true },
    ]);
    editor.setActiveLayer("layer-0");

    updateActiveLayer(editor, { visible: false });

    expectPixel(editor, 5, [0, 0, 0, 0]);
  });

  it.each(["normal", "multiply"])("does not thicken a soft edge in %s mode", async (blendMode) => {
    const editor = await createEditorWithLayers([]);
    paintSoftDisc(editor, { x: 32, y: 32, radius: 30 }, "red");
    const expectedAlphas = getAlphaChannel(readCompositePixels(editor));

    addLayer(editor, "shading", { clipped: true, blendMode });
    paintRect(editor, CANVAS_RECT, "blue");

    expect(getMaxDifference(getAlphaChannel(readCompositePixels(editor)), expectedAlphas)).toBe(0);
  });
});
