import { expect } from "@playwright/test";
import sharp from "sharp";

import { launchApp, test } from "./support/app";
import {
  createCanvas,
  drawStroke,
  expectPixel,
  getButton,
  locateCanvas,
  pressButton,
  selectMenuItem,
  waitForClosedSheets,
  WHITE,
} from "./support/canvas";
import { selectFile } from "./support/import";

const RED = [200, 40, 30];
const BLUE = [30, 60, 200];

/** Returns a sharp pipeline whose left half is red and whose right half is blue. */
function createSplitImage(width: number, height: number) {
  const create = {
    width: width / 2,
    height,
    channels: 3,
    background: `rgb(${RED.join()})`,
  } as const;
  return sharp({ create }).extend({ right: width / 2, background: `rgb(${BLUE.join()})` });
}

test.beforeEach(({ page }) => launchApp(page));

test("a large Display P3 photo opens upright, in its own colors, at the free size limit", async ({
  page,
}) => {
  const photo = createSplitImage(4096, 512).withMetadata({ orientation: 6 }).withIccProfile("p3");
  await pressButton(page, "Import");

  await selectFile(page, "Photos", { name: "Harbor.jpg", buffer: await photo.jpeg().toBuffer() });

  await expect(page.getByText("Scaled down to 256 × 2048 px")).toBeVisible();
  const canvas = await locateCanvas(page, { width: 256, height: 2048 });
  await expectPixel(canvas, { x: 128, y: 800 }, RED);
  await expectPixel(canvas, { x: 128, y: 1250 }, BLUE);
  await pressButton(page, "Gallery");
  await expect(getButton(page, "Open Harbor")).toBeVisible();
});

test("an image that is added as a layer can be dragged at once", async ({ page }) => {
  const canvas = await createCanvas(page);
  await selectMenuItem(page, "Add image");
  await selectFile(page, "Files", {
    name: "Flag.png",
    buffer: await createSplitImage(256, 160).png().toBuffer(),
  });
  await expect(getButton(page, "Flip horizontally")).toBeEnabled();
  await waitForClosedSheets(page);

  await drawStroke(canvas, [
    { x: 256, y: 256 },
    { x: 256, y: 400 },
  ]);

  await expectPixel(canvas, { x: 200, y: 420 }, RED);
  await expectPixel(canvas, { x: 200, y: 220 }, WHITE);
});

test("a truncated image is refused, and the gallery stays empty", async ({ page }) => {
  const buffer = (await createSplitImage(512, 512).jpeg().toBuffer()).subarray(0, -200);
  await pressButton(page, "Import");

  await selectFile(page, "Files", { name: "Harbor.jpg", buffer });

  await expect(page.getByText("This image is incomplete")).toBeVisible();
  await launchApp(page);
  await expect(page.getByText("No artworks yet")).toBeVisible();
});
