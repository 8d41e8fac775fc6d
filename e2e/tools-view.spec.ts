import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPagePixel,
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
import { sendHeldStroke, sendPointer, tapFingers } from "./support/pointer";
import { activatePro } from "./support/subscription";

const RED = [255, 0, 0];
const CENTER = { x: 256, y: 256 };
const FINGER = { kind: "finger" } as const;

function getPolarPoint(radius: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return { x: CENTER.x + radius * Math.cos(angle), y: CENTER.y + radius * Math.sin(angle) };
}

/** A circle of radius 150 that deviates by 5 px and leaves the last 20° open. */
const ROUGH_CIRCLE = Array.from({ length: 18 }, (_, index) =>
  getPolarPoint(index % 2 === 0 ? 155 : 145, index * 20),
);

function createColumn(x: number) {
  return [150, 200, 256, 310, 360].map((y) => ({ x, y }));
}

let canvas: TestCanvas;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  canvas = await createCanvas(page);
  await setSlider(page, "Size", 0.37);
});

test("acceptance 5: a held rough circle becomes a clean one, which finger taps undo and restore", async ({
  page,
}) => {
  const pagePoints = ROUGH_CIRCLE.map(canvas.mapToPage);
  const gapPoint = getPolarPoint(150, 350);

  await sendHeldStroke(page, pagePoints);
  await expect(page.getByText("Circle · drag to resize")).toBeVisible();
  await sendPointer(page, "up", pagePoints.at(-1));
  await expectPixel(canvas, gapPoint, BLACK);

  await tapFingers(page, 2);
  await expectPixel(canvas, getPolarPoint(150, 90), WHITE);

  await tapFingers(page, 3);
  await expectPixel(canvas, gapPoint, BLACK);
});

test("on a zoomed, rotated and mirrored view, a snapped line follows the drag", async ({
  page,
}) => {
  const transformedCanvas = await transformView(canvas);
  const endPoint = transformedCanvas.mapToPage({ x: 340, y: 350 });

  await sendHeldStroke(page, createColumn(180).map(transformedCanvas.mapToPage));
  await expect(page.getByText("Line · drag to resize")).toBeVisible();
  await sendPointer(page, "move", endPoint);
  await sendPointer(page, "up", endPoint);

  await expectPagePixel(page, endPoint, BLACK);
  await pressButton(page, "Turn off mirror view");
  await pressButton(page, "Fit to screen");
  await expectPixel(canvas, { x: 220, y: 200 }, BLACK);
  await expectPixel(canvas, { x: 180, y: 310 }, WHITE);
});

test("the eyedropper samples the true color of a gray, transformed view and returns to the eraser", async ({
  page,
}) => {
  await selectHexColor(page, "#ff0000");
  await drawStroke(canvas, createColumn(200));
  await selectHexColor(page, "#0000ff");
  const transformedCanvas = await transformView(canvas);
  await selectMenuItem(page, "Grayscale");
  // The luminosity of red is 0.3.
  await expectPixel(transformedCanvas, { x: 200, y: 230 }, [77, 77, 77]);

  await pressButton(page, "Eraser");
  await pressButton(page, "Eyedropper");
  await drawStroke(transformedCanvas, [CENTER, { x: 200, y: 230 }]);

  await expect(getButton(page, "Color")).toHaveAttribute("aria-valuetext", "#ff0000");
  await expect(getButton(page, "Eraser")).toHaveAttribute("aria-selected", "true");
  await pressButton(page, "Turn off grayscale");
  await expectPixel(transformedCanvas, { x: 200, y: 230 }, RED);
});

test("a finger held still picks a color and leaves no mark", async ({ page }) => {
  const pagePoint = canvas.mapToPage(CENTER);

  await sendPointer(page, "down", pagePoint, FINGER);
  await expect(page.getByText("#FFFFFF")).toBeVisible();
  await sendPointer(page, "up", pagePoint, FINGER);

  await expect(getButton(page, "Color")).toHaveAttribute("aria-valuetext", "#ffffff");
  await expectPixel(canvas, CENTER, WHITE);
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("on a transformed view, symmetry mirrors a stroke about the moved center", async ({
  page,
}) => {
  await activatePro(page);
  const transformedCanvas = await transformView(canvas);
  await selectMenuItem(page, "Symmetry");
  await drawStroke(transformedCanvas, [CENTER, { x: 236, y: 256 }]);
  await pressButton(page, "Done");

  await drawStroke(transformedCanvas, createColumn(180));

  await expectPixel(transformedCanvas, { x: 292, y: 256 }, BLACK);
  await expectPixel(transformedCanvas, { x: 332, y: 256 }, WHITE);
});
