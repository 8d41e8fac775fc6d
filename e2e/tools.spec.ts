import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPixel,
  getButton,
  pressButton,
  selectHexColor,
  selectMenuItem,
  setSlider,
  type TestCanvas,
  transformView,
  WHITE,
} from "./support/canvas";
import { pinchFingers } from "./support/pointer";
import { activatePro } from "./support/subscription";

const RED = [255, 0, 0];
const CYAN = [0, 255, 255];
const CENTER = { x: 256, y: 256 };

let canvas: TestCanvas;

/** Selects the rectangle from (196, 226) to (316, 286) and fills it with the current color. */
async function fillRectangle() {
  await pressButton(canvas.page, "Lasso");
  await pressButton(canvas.page, "Rectangle");
  await drawStroke(canvas, [
    { x: 196, y: 226 },
    { x: 316, y: 286 },
  ]);
  await pressButton(canvas.page, "Fill");
  await drawStroke(canvas, [CENTER]);
}

async function openTransform() {
  await pressButton(canvas.page, "Transform");
  await expect(getButton(canvas.page, "Rotate 90°")).toBeEnabled();
}

// Every flow runs on a zoomed, rotated and mirrored view.
test.beforeEach(async ({ page }) => {
  await launchApp(page);
  canvas = await transformView(await createCanvas(page));
});

test("a fill follows the threshold after the tap, as one undo step", async ({ page }) => {
  const leftPoint = { x: 180, y: 256 };
  const rightPoint = { x: 340, y: 256 };
  await fillRectangle();
  await pressButton(page, "Deselect");
  await selectHexColor(page, "f00");

  await drawStroke(canvas, [leftPoint]);
  await expectPixel(canvas, rightPoint, RED);
  await expectPixel(canvas, CENTER, BLACK);

  await setSlider(page, "Threshold", 0.98);
  await expectPixel(canvas, CENTER, RED);

  await pressButton(page, "Undo");
  await expectPixel(canvas, leftPoint, WHITE);
  await expectPixel(canvas, CENTER, BLACK);
});

test("a brush stroke stays inside a freehand lasso", async ({ page }) => {
  await setSlider(page, "Size", 0.37);
  await pressButton(page, "Lasso");
  await drawStroke(canvas, [
    { x: 120, y: 150 },
    { x: 250, y: 150 },
    { x: 250, y: 350 },
    { x: 120, y: 350 },
  ]);

  await pressButton(page, "Brush");
  await drawStroke(
    canvas,
    [400, 300, 200, 100].map((x) => ({ x, y: 200 })),
  );

  await expectPixel(canvas, { x: 230, y: 200 }, BLACK);
  await expectPixel(canvas, { x: 270, y: 200 }, WHITE);
});

test("Cancel discards a Transform pinch", async ({ page }) => {
  const belowCenter = { x: 256, y: 298 };
  await fillRectangle();
  await pressButton(page, "Lasso");

  await openTransform();
  await pinchFingers(
    page,
    [206, 306].map((x) => canvas.mapToPage({ x, y: 256 })),
    [206, 306].map((y) => canvas.mapToPage({ x: 256, y })),
  );
  await expectPixel(canvas, belowCenter, BLACK);
  await pressButton(page, "Cancel");
  await expectPixel(canvas, belowCenter, WHITE);
});

test("a change of tool commits a Transform stretch", async ({ page }) => {
  await fillRectangle();
  await pressButton(page, "Lasso");
  await openTransform();
  await drawStroke(
    canvas,
    [316, 416].map((x) => ({ x, y: 256 })),
  );
  await pressButton(page, "Brush");
  await pressButton(page, "Deselect");
  await expectPixel(canvas, { x: 400, y: 256 }, BLACK);
  await expectPixel(canvas, { x: 210, y: 256 }, BLACK);
});

test("Adjust applies a hue rotation", async ({ page }) => {
  const sheet = page.getByRole("dialog", { name: "Adjust" });
  await activatePro(page);
  await selectHexColor(page, "f00");
  await fillRectangle();

  await selectMenuItem(page, "Adjust");
  await setSlider(page, "Hue", 0.98);
  await pressButton(page, "Apply");
  await expect(sheet).toBeHidden();
  await expectPixel(canvas, CENTER, CYAN);
});
