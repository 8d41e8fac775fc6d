import { expect } from "@playwright/test";
import sharp from "sharp";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPixel,
  expectThumbnailPixel,
  locateCanvas,
  pressButton,
  selectMenuItem,
  setSlider,
  type TestCanvas,
  WHITE,
} from "./support/canvas";
import { downloadFile, selectOption } from "./support/output";

const HANDLE_COLOR = [32, 116, 74];
/** It starts between two grid lines, where the guide does not cover the paint. */
const SLANTED_STROKE = [0, 1, 2, 3].map((index) => ({ x: 100 + 100 * index, y: 112 + 20 * index }));

let canvas: TestCanvas;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  canvas = await createCanvas(page);
  await setSlider(page, "Size", 0.37);
  await selectMenuItem(page, "Guides");
});

test("a stroke follows the grid only while snapping is on", async ({ page }) => {
  await pressButton(page, "Done");
  await drawStroke(canvas, SLANTED_STROKE);
  await expectPixel(canvas, { x: 300, y: 152 }, BLACK);
  await pressButton(page, "Undo");

  await pressButton(page, "Turn on snapping");
  await drawStroke(canvas, SLANTED_STROKE);

  await expectPixel(canvas, { x: 300, y: 112 }, BLACK);
  await expectPixel(canvas, { x: 300, y: 152 }, WHITE);
});

test("after a restart, a stroke snaps toward the moved vanishing point", async ({ page }) => {
  await selectOption(page, "1-point");
  await pressButton(page, "Snap strokes to the guide");
  await drawStroke(canvas, [
    { x: 256, y: 205 },
    { x: 400, y: 100 },
  ]);
  await pressButton(page, "Done");
  // Edits are saved in order, so a later dot in the thumbnail shows that the guide is saved.
  await drawStroke(canvas, [{ x: 256, y: 256 }]);
  await pressButton(page, "Gallery");
  await expectThumbnailPixel(page, "Untitled", BLACK);

  await launchApp(page);
  await pressButton(page, "Open Untitled");
  canvas = await locateCanvas(page);
  await drawStroke(
    canvas,
    [0, 1, 2, 3].map((index) => ({ x: 100 + 100 * index, y: 400 - 60 * index })),
  );

  await expectPixel(canvas, { x: 200, y: 300 }, BLACK);
  await expectPixel(canvas, { x: 300, y: 280 }, WHITE);
});

test("undo moves a dragged horizon back", async ({ page }) => {
  await selectOption(page, "2-point");
  await drawStroke(canvas, [
    { x: 256, y: 205 },
    { x: 256, y: 100 },
  ]);
  await expectPixel(canvas, { x: 256, y: 100 }, HANDLE_COLOR);

  await pressButton(page, "Undo");

  await expectPixel(canvas, { x: 256, y: 205 }, HANDLE_COLOR);
});

test("an export does not include the guide", async ({ page }) => {
  await selectOption(page, "Isometric");
  await selectMenuItem(page, "Export");

  const { bytes } = await downloadFile(page, "Share");

  const { channels } = await sharp(bytes).stats();
  expect(channels.slice(0, 3).map(({ min }) => min)).toEqual(WHITE);
});
