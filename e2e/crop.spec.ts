import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPixel,
  getButton,
  locateCanvas,
  pressButton,
  selectMenuItem,
  setSlider,
  WHITE,
} from "./support/canvas";
import { pinchFingers } from "./support/pointer";

test("a rotated and cropped canvas reopens, and each edit undoes in one step", async ({ page }) => {
  await launchApp(page);
  const canvas = await createCanvas(page, { width: 512, height: 256 });
  await setSlider(page, "Size", 0.45);
  await drawStroke(canvas, [
    { x: 40, y: 60 },
    { x: 100, y: 60 },
    { x: 160, y: 60 },
  ]);

  await selectMenuItem(page, "Crop and rotate");
  await pressButton(page, "Rotate 90°");
  await expect(getButton(page, "256 × 512 px")).toBeVisible();
  const rotatedCanvas = await locateCanvas(page, { width: 256, height: 512 });
  await drawStroke(rotatedCanvas, [
    { x: 128, y: 512 },
    { x: 128, y: 400 },
    { x: 128, y: 300 },
  ]);
  await getButton(page, "256 × 300 px").waitFor();
  await pressButton(page, "Apply");
  await pressButton(page, "Gallery");
  await pressButton(page, "Open Untitled");

  const croppedCanvas = await locateCanvas(page, { width: 256, height: 300 });
  await expectPixel(croppedCanvas, { x: 196, y: 100 }, BLACK);
  await expectPixel(croppedCanvas, { x: 4, y: 296 }, WHITE);
  await pressButton(page, "Undo");
  await expectPixel(rotatedCanvas, { x: 196, y: 100 }, BLACK);
  await pressButton(page, "Undo");
  await expectPixel(canvas, { x: 100, y: 60 }, BLACK);
});

test("cropping fits a zoomed canvas, so that its edges can be dragged", async ({ page }) => {
  await launchApp(page);
  const canvas = await createCanvas(page);
  await pinchFingers(
    page,
    [180, 220].map((x) => ({ x, y: 400 })),
    [120, 280].map((x) => ({ x, y: 400 })),
  );

  await selectMenuItem(page, "Crop and rotate");
  await getButton(page, "512 × 512 px").waitFor();
  await drawStroke(
    canvas,
    [512, 400, 300].map((y) => ({ x: 256, y })),
  );

  await expect(getButton(page, "512 × 300 px")).toBeVisible();
});
