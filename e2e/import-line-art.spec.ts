import { expect } from "@playwright/test";
import sharp from "sharp";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  drawStroke,
  expectPixel,
  getButton,
  locateCanvas,
  pressButton,
  selectHexColor,
  selectMenuItem,
  setSlider,
  type TestCanvas,
  WHITE,
} from "./support/canvas";
import { selectFile } from "./support/import";

/** A box with a 20 px opening in its top side, on paper that darkens toward the right. */
const SKETCH_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
  <linearGradient id="light">
    <stop offset="0.55" stop-color="rgb(220, 210, 180)" />
    <stop offset="1" stop-color="rgb(130, 120, 100)" />
  </linearGradient>
  <rect width="512" height="512" fill="url(#light)" />
  <path d="M246 176H176V336H336V176H266" fill="none" stroke="#555" stroke-width="12" />
</svg>`;
const PAPER = [220, 210, 180];
const RED = [255, 0, 0];
const BACKGROUND_FLAT = [236, 236, 236];
const INSIDE_POINT = { x: 256, y: 256 };
const LINE_POINT = { x: 176, y: 256 };
const OUTSIDE_POINT = { x: 420, y: 256 };

let canvas: TestCanvas;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await pressButton(page, "Import");
  const buffer = await sharp(Buffer.from(SKETCH_SVG)).png().toBuffer();
  await selectFile(page, "Photos", { name: "Sketch.png", buffer });
  canvas = await locateCanvas(page);
});

test("Extract line art previews, then applies, black lines without the paper", async ({ page }) => {
  await selectMenuItem(page, "Extract line art");
  await expectPixel(canvas, OUTSIDE_POINT, WHITE);

  await pressButton(page, "Apply");

  await expect(getButton(page, "Apply")).toBeHidden();
  await expectPixel(canvas, OUTSIDE_POINT, WHITE);
  await expectPixel(canvas, LINE_POINT, BLACK);
  await pressButton(page, "Undo");
  await expectPixel(canvas, INSIDE_POINT, PAPER);
});

test("an area that Auto-flat closed is recolored with one tap", async ({ page }) => {
  await selectHexColor(page, "f00");
  await selectMenuItem(page, "Auto-flat");
  await expect(page.getByText("No enclosed areas")).toBeVisible();
  await setSlider(page, "Close gaps", 0.7);
  await expect(page.getByText("2 areas")).toBeVisible();

  await pressButton(page, "Recolor");
  await drawStroke(canvas, [INSIDE_POINT]);

  await expectPixel(canvas, INSIDE_POINT, RED);
  await expectPixel(canvas, OUTSIDE_POINT, BACKGROUND_FLAT);
});
