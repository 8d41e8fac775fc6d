import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { paintCircle } from "../fill/testing/paint-circle";
import { updateLayer } from "../layers/layer-commands";
import { getEditTarget } from "../selection/edit-target";
import { selectRect } from "../selection/testing/select-rect";
import { paintRect } from "../testing/paint-rect";
import {
  getAlphaChannel,
  getMaxDifference,
  readLayerPixel,
  readLayerPixels,
} from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { liftContent, placeContent, placeSelection } from "./floating-content";
import { createPlacement, flipPlacement, rotateQuarterTurn } from "./placement";
import { dragHandle } from "./transform-gestures";

const graphics = await loadGraphics();
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const square = { x: 200, y: 200, width: 100, height: 100 };

async function transformContent(editor, getPlacement) {
  const content = await liftContent(editor.tileCache, getEditTarget(editor));
  const placement = getPlacement(createPlacement(content.bounds));
  const selection = await placeSelection(editor.tileCache, content, placement);
  editor.commit(await placeContent(editor.tileCache, content, placement), { selection });
  content.image.dispose();
}

function moveContent(editor, offset) {
  return transformContent(editor, (placement) =>
    dragHandle(placement, { kind: "move" }, { x: 0, y: 0 }, offset),
  );
}

function readAlphas(editor, rect) {
  return getAlphaChannel(readLayerPixels(editor, undefined, rect));
}

/** Returns an editor with a red square whose top left pixel is blue. */
async function createMarkedEditor() {
  const editor = await createTestEditor(graphics);
  paintRect(editor, square, "red");
  paintRect(editor, { ...square, width: 1, height: 1 }, "blue");
  return editor;
}

test("without a selection, the box fits the layer's pixels", async () => {
  const editor = await createMarkedEditor();

  const { bounds } = await liftContent(editor.tileCache, getEditTarget(editor));

  expect(bounds).toEqual(square);
});

test("a selection of transparent pixels lifts nothing", async () => {
  const editor = await createMarkedEditor();
  await selectRect(editor, { x: 0, y: 0, width: 100, height: 100 });

  expect(await liftContent(editor.tileCache, getEditTarget(editor))).toBeNull();
});

test("a move by a fractional distance is pixel-exact", async () => {
  const editor = await createTestEditor(graphics);
  paintCircle(editor, { x: 250, y: 250, radius: 40.3, lineWidth: 3 }, "#3a7bd580");
  const expectedPixels = readLayerPixels(editor, undefined, square);

  await moveContent(editor, { x: 120.4, y: -70.7 });

  const movedPixels = readLayerPixels(editor, undefined, { ...square, x: 320, y: 129 });
  expect(getMaxDifference(movedPixels, expectedPixels)).toBe(0);
});

test("only the selected pixels move", async () => {
  const editor = await createMarkedEditor();
  await selectRect(editor, { ...square, x: 250 });

  await moveContent(editor, { x: 100, y: 0 });

  expect([249, 250, 350].map((x) => readLayerPixel(editor, x, 250))).toEqual([
    RED,
    TRANSPARENT,
    RED,
  ]);
});

test("a selection that covers a whole tile moves that tile's pixels", async () => {
  const editor = await createMarkedEditor();
  await selectRect(editor, { x: 0, y: 0, width: 280, height: 280 });

  await moveContent(editor, { x: 150, y: 0 });

  expect([200, 350].map((x) => readLayerPixel(editor, x, 200))).toEqual([TRANSPARENT, BLUE]);
});

test("the selection follows its pixels", async () => {
  const editor = await createMarkedEditor();
  await selectRect(editor, { ...square, x: 250 });

  await transformContent(editor, (placement) => flipPlacement(placement, "horizontal"));

  expect(editor.store.getState().selection.bounds).toEqual(square);
});

test("the selection stays aligned with its pixels after a quarter turn about a half pixel", async () => {
  const editor = await createTestEditor(graphics, { width: 128, height: 128 });
  paintRect(editor, { x: 4, y: 20, width: 17, height: 12 }, "red");
  await selectRect(editor, { x: 4, y: 20, width: 47, height: 80 });

  await transformContent(editor, rotateQuarterTurn);

  const { bounds, selection } = await liftContent(editor.tileCache, getEditTarget(editor));
  expect(selection.bounds.y).toBe(bounds.y);
});

test("the tiles inside a rotated selection share one tile", async () => {
  const size = { width: 1024, height: 768 };
  const editor = await createTestEditor(graphics, size);
  paintRect(editor, { x: 500, y: 380, width: 10, height: 10 }, "red");
  await selectRect(editor, { x: 0, y: 0, ...size });

  await transformContent(editor, (start) => ({ ...start, rotation: 0.2 }));

  const { mask } = editor.store.getState().selection;
  const sharedIndexes = [...mask.keys()].filter((index) => mask.get(index) === mask.get(5));
  expect(sharedIndexes).toEqual([5, 6]);
});

test("a layer with alpha lock moves", async () => {
  const editor = await createMarkedEditor();
  const { revision, layerId } = getEditTarget(editor);
  editor.commit(updateLayer(revision, layerId, { alphaLock: true }));

  await moveContent(editor, { x: 150, y: 0 });

  expect([200, 350].map((x) => readLayerPixel(editor, x, 200))).toEqual([TRANSPARENT, BLUE]);
});

test.each([
  {
    name: "a horizontal flip",
    getPlacement: (start) => flipPlacement(start, "horizontal"),
    x: 299,
    y: 200,
  },
  {
    name: "a vertical flip",
    getPlacement: (start) => flipPlacement(start, "vertical"),
    x: 200,
    y: 299,
  },
  { name: "a quarter turn", getPlacement: rotateQuarterTurn, x: 299, y: 200 },
])("$name takes the top left pixel to $x, $y", async ({ getPlacement, x, y }) => {
  const editor = await createMarkedEditor();

  await transformContent(editor, getPlacement);

  expect(readLayerPixel(editor, x, y)).toEqual(BLUE);
});

test("scaled and rotated pixels have no seam between tiles", async () => {
  const editor = await createMarkedEditor();

  await transformContent(editor, (start) => ({
    ...start,
    scaleX: 2.3,
    scaleY: 1.7,
    rotation: 0.4,
  }));

  expect(new Set(readAlphas(editor, square))).toEqual(new Set([255]));
});

test("a rotated edge is antialiased", async () => {
  const editor = await createMarkedEditor();

  await transformContent(editor, (start) => ({ ...start, rotation: 0.1 }));

  expect(
    new Set(readAlphas(editor, { x: 210, y: 190, width: 80, height: 20 })).size,
  ).toBeGreaterThan(8);
});

test("shrinking averages thin lines instead of dropping them", async () => {
  const editor = await createTestEditor(graphics);
  for (let x = 100; x <= 420; x += 4)
    paintRect(editor, { x, y: 250, width: 1, height: 4 }, "black");

  await transformContent(editor, (start) => ({ ...start, scaleX: 0.1 }));

  const alphas = readAlphas(editor, { x: 250, y: 252, width: 20, height: 1 });
  expect(getMaxDifference(alphas, new Uint8Array(20).fill(64))).toBeLessThanOrEqual(6);
});
