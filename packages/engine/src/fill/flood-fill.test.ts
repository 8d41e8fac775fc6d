import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { createLayer, getLayer } from "../artwork/revision";
import { insertLayer, updateLayer } from "../layers/layer-commands";
import { getEditTarget } from "../selection/edit-target";
import { selectRect } from "../selection/testing/select-rect";
import { TaskCanceledError } from "../tasks/task";
import { paintRect } from "../testing/paint-rect";
import {
  getMaxDifference,
  readCompositePixels,
  readLayerPixel,
  readLayerPixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { applyFloodFill } from "./flood-fill";
import { MissingReferenceLayerError } from "./sampling";
import { paintCircle } from "./testing/paint-circle";

const graphics = await loadGraphics();
const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const canvasRect = { x: 0, y: 0, width: 512, height: 512 };
const disc = { x: 256, y: 256, radius: 80 };
const ring = { ...disc, lineWidth: 6 };

async function fillAtCenter(editor, overrides = {}, options = {}) {
  const { revision, layerId, selection } = getEditTarget(editor);
  const settings = { sampleMode: "activeLayer", threshold: 20, gapSize: 0, expansion: 2 };
  const request = {
    ...settings,
    layerId,
    point: disc,
    color: "red",
    selection: selection?.mask ?? null,
  };
  editor.commit(
    await applyFloodFill(editor.tileCache, revision, { ...request, ...overrides }, options),
  );
}

function updateActiveLayer(editor, changes) {
  const { revision, layerId } = getEditTarget(editor);
  editor.commit(updateLayer(revision, layerId, changes));
}

/** Returns an editor whose active layer is empty and lies under a layer with a ring. */
async function createLayeredEditor(lineLayerChanges) {
  const editor = await createTestEditor(graphics);
  paintCircle(editor, ring, "#303060");
  updateActiveLayer(editor, lineLayerChanges);
  const { revision, layerId } = getEditTarget(editor);
  editor.commit(
    insertLayer(revision, createLayer({ id: "color", name: "Color" }), { side: "below", layerId }),
  );
  return editor;
}

/** Renders the ring over a red disc, which is what a perfect fill of the ring looks like. */
async function renderExpectedPixels(paperColor = "transparent") {
  const editor = await createTestEditor(graphics);
  paintRect(editor, canvasRect, paperColor);
  paintCircle(editor, disc, "red");
  paintCircle(editor, ring, "#303060");
  return readLayerPixels(editor);
}

test.each(["transparent", "white"])(
  "a line on %s keeps its pixels and gets no halo",
  async (paperColor) => {
    const editor = await createTestEditor(graphics);
    paintRect(editor, canvasRect, paperColor);
    paintCircle(editor, ring, "#303060");

    await fillAtCenter(editor);

    const expectedPixels = await renderExpectedPixels(paperColor);
    expect(getMaxDifference(readLayerPixels(editor), expectedPixels)).toBeLessThanOrEqual(3);
  },
);

test("a second paper color within the threshold leaves no halo", async () => {
  const editor = await createTestEditor(graphics);
  paintRect(editor, canvasRect, "white");
  paintCircle(editor, disc, "#ffffd0");
  paintCircle(editor, { ...disc, radius: 20 }, "white");
  paintCircle(editor, ring, "#303060");

  await fillAtCenter(editor);

  const expectedPixels = await renderExpectedPixels("white");
  expect(getMaxDifference(readLayerPixels(editor), expectedPixels)).toBeLessThanOrEqual(3);
});

test("a speck on uneven paper leaves no unfilled pixel at its corner", async () => {
  const editor = await createTestEditor(graphics);
  paintRect(editor, canvasRect, "white");
  paintRect(editor, { x: 100, y: 100, width: 1, height: 1 }, "black");
  paintRect(editor, { x: 101, y: 101, width: 1, height: 1 }, "#fcfcfc");
  paintRect(editor, { x: 102, y: 101, width: 1, height: 1 }, "#fafafa");

  await fillAtCenter(editor);

  expect(readLayerPixel(editor, 101, 101)).toEqual(RED);
});

test("a second fill leaves no trace of the first color along the line", async () => {
  const editor = await createTestEditor(graphics);
  paintCircle(editor, ring, "#303060");
  await fillAtCenter(editor, { color: "lime" });

  await fillAtCenter(editor);

  expect(
    getMaxDifference(readLayerPixels(editor), await renderExpectedPixels()),
  ).toBeLessThanOrEqual(3);
});

test.each([false, true])(
  "recoloring a shape keeps its soft edge (alpha lock: %s)",
  async (alphaLock) => {
    const editor = await createTestEditor(graphics);
    paintCircle(editor, disc, "blue");
    updateActiveLayer(editor, { alphaLock });
    const expectedEditor = await createTestEditor(graphics);
    paintCircle(expectedEditor, disc, "red");

    await fillAtCenter(editor);

    expect(
      getMaxDifference(readLayerPixels(editor), readLayerPixels(expectedEditor)),
    ).toBeLessThanOrEqual(1);
  },
);

test.each(["visibleLayers", "referenceLayer"])(
  "sampling %s colors under line art",
  async (sampleMode) => {
    const editor = await createLayeredEditor({ reference: true });

    await fillAtCenter(editor, { sampleMode });

    expect(
      getMaxDifference(readCompositePixels(editor), await renderExpectedPixels()),
    ).toBeLessThanOrEqual(1);
  },
);

test("a fill by the reference layer covers earlier paint up to the line", async () => {
  const editor = await createLayeredEditor({ reference: true });
  paintRect(editor, { x: 300, y: 250, width: 34, height: 12 }, "lime");

  await fillAtCenter(editor, { sampleMode: "referenceLayer" });

  expect(
    getMaxDifference(readCompositePixels(editor), await renderExpectedPixels()),
  ).toBeLessThanOrEqual(1);
});

test.each([
  { sampleMode: "activeLayer", visible: true },
  { sampleMode: "visibleLayers", visible: false },
])(
  "sampling $sampleMode ignores another layer (visible: $visible)",
  async ({ sampleMode, visible }) => {
    const editor = await createLayeredEditor({ visible });

    await fillAtCenter(editor, { sampleMode });

    expect(readLayerPixel(editor, 0, 0)).toEqual(RED);
  },
);

test("sampling the reference layer fails when no layer is marked", async () => {
  const editor = await createLayeredEditor({});

  const result = fillAtCenter(editor, { sampleMode: "referenceLayer" });

  await expect(result).rejects.toThrow(MissingReferenceLayerError);
});

test("a fill stays inside the selection", async () => {
  const editor = await createTestEditor(graphics);
  await selectRect(editor, { x: 200, y: 200, width: 100, height: 100 });

  await fillAtCenter(editor);

  expect([299, 300].map((x) => readLayerPixel(editor, x, 250))).toEqual([RED, TRANSPARENT]);
});

test("filling a blank 4096 px canvas stores one tile", async () => {
  const editor = await createTestEditor(graphics, { width: 4096, height: 4096 });

  await fillAtCenter(editor);

  const { revision, layerId } = getEditTarget(editor);
  const { bitmap } = getLayer(revision, layerId);
  expect([bitmap.size, new Set(bitmap.values()).size]).toEqual([256, 1]);
});

test("an aborted fill rejects with TaskCanceledError", async () => {
  const editor = await createTestEditor(graphics);

  const result = fillAtCenter(editor, {}, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(TaskCanceledError);
});
