import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { readPsd, writePsdBuffer } from "ag-psd";
import { expect, it } from "vitest";

import { BLEND_MODES } from "../../artwork/revision";
import { concatenateBytes } from "../../formats/bytes";
import { encodePsd } from "../../formats/psd-writer";
import { getMaxDifference, readLayerPixels } from "../../testing/pixels";
import { createTestEditor } from "../../testing/test-editor";
import { addLayer, paintSoftDisc } from "../../testing/test-layers";
import { getLayerNames, importTestPsd, planTestImport } from "./testing/test-psd";

const graphics = await loadGraphics();
const canvasSize = { width: 300, height: 280 };

async function exportPsd(editor, background = "transparent") {
  const { artwork, revision } = editor.store.getState();
  const options = {
    background,
    backgroundName: "Background",
    artworkBackground: artwork.background,
  };
  return concatenateBytes(await encodePsd(editor.tileCache, revision, options));
}

function getLayerProperties(editor) {
  return editor.store
    .getState()
    .revision.layers.map(({ id: _id, bitmap: _bitmap, ...rest }) => rest);
}

async function createEditorWithEveryProperty() {
  const editor = await createTestEditor(graphics, canvasSize);
  for (const blendMode of BLEND_MODES) addLayer(editor, blendMode, { blendMode });
  addLayer(editor, "lines", { name: "線画 🎨", opacity: 0.5, reference: true, alphaLock: true });
  addLayer(editor, "shade", { clipped: true, visible: false });
  return editor;
}

it("lists no change", async () => {
  const bytes = await exportPsd(await createEditorWithEveryProperty());

  expect((await planTestImport(bytes)).changes).toEqual([]);
});

it("restores every property of every layer", async () => {
  const editor = await createEditorWithEveryProperty();

  const importedEditor = await importTestPsd(graphics, await exportPsd(editor, "white"));

  expect(getLayerProperties(importedEditor)).toEqual(getLayerProperties(editor));
});

it("restores translucent pixels exactly", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  paintSoftDisc(editor, { x: 200, y: 200, radius: 150 }, "#d0731f");

  const importedEditor = await importTestPsd(graphics, await exportPsd(editor));

  expect(getMaxDifference(readLayerPixels(importedEditor), readLayerPixels(editor))).toBe(0);
});

it.each([
  ["white", "white"],
  ["white", "transparent"],
  ["transparent", "transparent"],
])("restores a %s background that was exported as %s", async (background, exportedBackground) => {
  const editor = await createTestEditor(graphics, { ...canvasSize, background });

  const plan = await planTestImport(await exportPsd(editor, exportedBackground), {
    maxLayerCount: 1,
  });

  expect(plan).toMatchObject({ background, canvasSize, changes: [] });
});

it("keeps the background as a layer once another editor has painted on it", async () => {
  const editor = await createTestEditor(graphics, canvasSize);
  const psd = readPsd(await exportPsd(editor, "white"), { useImageData: true });
  psd.children[0].imageData.data[0] = 0;

  const plan = await planTestImport(writePsdBuffer(psd));

  expect(getLayerNames(plan)).toEqual(["Background", "Layer 1"]);
});
