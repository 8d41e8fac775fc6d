import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { initializeCanvas, readPsd } from "ag-psd";
import { expect, it } from "vitest";

import { BLEND_MODES } from "../artwork/revision";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import { getMaxDifference, readCompositePixels, readLayerPixels } from "../testing/pixels";
import { createTestEditor, reopenEditor } from "../testing/test-editor";
import { addLayer } from "../testing/test-layers";
import { concatenateBytes } from "./bytes";
import { PsdTooLargeError } from "./psd-too-large-error";
import { encodePsd } from "./psd-writer";

const graphics = await loadGraphics();
// Not a multiple of the tile size, so that edge tiles are cropped.
const canvasSize = { width: 600, height: 300 };
const cornerRect = { x: 0, y: 0, width: 10, height: 10 };

initializeCanvas(undefined, (width, height) => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height * 4),
}));

async function exportPsd(editor, options = {}) {
  const chunks = await encodePsd(editor.tileCache, editor.store.getState().revision, {
    background: "transparent",
    backgroundName: "Background",
    ...options,
  });
  return readPsd(concatenateBytes(chunks), { useImageData: true });
}

it("keeps the order of layers and their names in any script", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  addLayer(editor, "second", { name: "線画 🎨" });
  addLayer(editor, "third", { name: "ظل" });

  const { children } = await exportPsd(editor);

  expect(children.map(({ name }) => name)).toEqual(["Layer 1", "線画 🎨", "ظل"]);
});

it.each([
  [{ opacity: 0.4 }, { opacity: 0.4 }],
  [{ visible: false }, { hidden: true }],
  [{ clipped: true }, { clipping: true }],
  [{ alphaLock: true }, { transparencyProtected: true, protected: { transparency: true } }],
])("writes the layer property %j as %j", async (properties, expectedProperties) => {
  const editor = await createTestEditor(graphics, { width: 64, height: 64 });
  addLayer(editor, "top", properties);

  const { children } = await exportPsd(editor);

  expect(children[1]).toMatchObject(expectedProperties);
});

it("writes each blend mode under its Photoshop name", async () => {
  const editor = await createTestEditor(graphics, { width: 64, height: 64 });
  for (const blendMode of BLEND_MODES) addLayer(editor, blendMode, { blendMode });

  const { children } = await exportPsd(editor);

  const expectedNames = BLEND_MODES.map((mode) => mode.replace(/[A-Z]/, " $&").toLowerCase());
  expect(children.slice(1).map(({ blendMode }) => blendMode)).toEqual(expectedNames);
});

it("keeps every pixel of a layer that has empty tiles between painted ones", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintRect(editor, { x: 3, y: 200, width: 40, height: 70 }, "#d03010");
  paintRect(editor, { x: 500, y: 280, width: 100, height: 20 }, "#1060c0");

  const { children } = await exportPsd(editor);

  expect(getMaxDifference(children[0].imageData.data, readLayerPixels(editor))).toBe(0);
});

it("crops a layer to its tiles", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintRect(editor, { x: 520, y: 10, width: 10, height: 10 }, "red");

  const { children } = await exportPsd(editor);

  expect(children[0]).toMatchObject({ left: 512, top: 0, right: 600, bottom: 256 });
});

it("writes translucent paint unpremultiplied", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintRect(editor, cornerRect, "rgba(255, 0, 0, 0.4)");

  const { children } = await exportPsd(editor);

  expect([...children[0].imageData.data.subarray(0, 4)]).toEqual([255, 0, 0, 102]);
});

it("adds an opaque white layer at the bottom for a white background", async () => {
  const editor = await createTestEditor(graphics, canvasSize);

  const { children } = await exportPsd(editor, { background: "white" });

  expect(children[0]).toMatchObject({ name: "Background", right: 600, bottom: 300 });
  expect(new Set(children[0].imageData.data)).toEqual(new Set([255]));
});

it("includes the composite", async () => {
  const editor = await createTestEditor(graphics, { ...canvasSize, background: "white" });
  paintRect(editor, { x: 100, y: 100, width: 500, height: 180 }, "#f0c020");
  addLayer(editor, "top", { blendMode: "multiply", opacity: 0.6 });
  paintRect(editor, { x: 200, y: 50, width: 100, height: 250 }, "#2080f0");

  const { imageData } = await exportPsd(editor, { background: "white" });

  expect(getMaxDifference(imageData.data, readCompositePixels(editor))).toBe(0);
});

it("stores white under the composite's transparent pixels", async () => {
  const editor = await createTestEditor(graphics, canvasSize);

  const { imageData } = await exportPsd(editor);

  expect([...imageData.data.subarray(-4)]).toEqual([255, 255, 255, 0]);
});

it("keeps the color of a translucent composite", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintRect(editor, cornerRect, "rgba(255, 0, 0, 0.4)");

  const { imageData } = await exportPsd(editor);

  expect([...imageData.data.subarray(0, 4)]).toEqual([255, 0, 0, 102]);
});

it("refuses a file over the size limit", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintRect(editor, cornerRect, "red");

  await expect(exportPsd(editor, { maxByteCount: 1000 })).rejects.toThrow(PsdTooLargeError);
});

it("keeps the pixels of a layer that follows an empty one", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  addLayer(editor, "top");
  paintRect(editor, cornerRect, "red");

  const { children } = await exportPsd(editor);

  expect([...children[1].imageData.data.subarray(0, 4)]).toEqual([255, 0, 0, 255]);
});

it("stops when canceled", async () => {
  const editor = await createTestEditor(graphics, canvasSize);

  await expect(exportPsd(editor, { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCanceledError,
  );
});

it("does not keep the tiles that it read in memory", async () => {
  const paintedEditor = await createTestEditor(graphics, canvasSize);
  paintRect(paintedEditor, cornerRect, "red");
  const editor = await reopenEditor(paintedEditor);
  const initialByteCount = editor.tileCache.byteCount;

  await exportPsd(editor);

  expect(editor.tileCache.byteCount).toBe(initialByteCount);
});
