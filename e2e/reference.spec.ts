import { expect, type Locator, type Page } from "@playwright/test";
import sharp from "sharp";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPagePixel,
  expectPixel,
  pressButton,
  selectMenuItem,
  setSlider,
  waitForClosedSheets,
} from "./support/canvas";
import { readElementPoint, readStableBox } from "./support/elements";
import { selectFile } from "./support/import";
import { pinchFingers, type Point, sendStroke } from "./support/pointer";

const BLUE = [28, 126, 214];
const STROKE_POINTS = [156, 256, 356].map((x) => ({ x, y: 256 }));
/** The left third is orange and the rest is blue. */
const REFERENCE_SVG = `<svg width="90" height="90">
  <rect width="90" height="90" fill="#1c7ed6"/><rect width="30" height="90" fill="#d9480f"/>
</svg>`;

async function openReferenceSheet(page: Page) {
  await launchApp(page);
  const canvas = await createCanvas(page);
  await setSlider(page, "Size", 0.45);
  await selectMenuItem(page, "Reference");
  return canvas;
}

async function dragFromCenter(locator: Locator, distance: Point) {
  const start = await readElementPoint(locator);
  const points = [0, 0.5, 1].map((fraction) => ({
    x: start.x + distance.x * fraction,
    y: start.y + distance.y * fraction,
  }));
  await sendStroke(locator.page(), points, { kind: "finger" });
}

test("the window follows the artwork, and can be moved and resized", async ({ page }) => {
  const canvas = await openReferenceSheet(page);
  await pressButton(page, "Whole artwork");
  const content = page.getByRole("img", { name: "Whole artwork" });
  const { x, y, width, height } = await readStableBox(content);
  await waitForClosedSheets(page);

  await drawStroke(canvas, STROKE_POINTS);
  await dragFromCenter(page.getByLabel("Move reference"), { x: -40, y: 30 });
  await expect.poll(() => content.boundingBox()).toEqual({ x: x - 40, y: y + 30, width, height });
  await dragFromCenter(page.getByLabel("Resize reference"), { x: -50, y: 20 });

  await expect
    .poll(() => content.boundingBox())
    .toMatchObject({ width: width + 50, height: height + 20 });
  await expectPagePixel(page, await readElementPoint(content), BLACK);
});

test("the eyedropper picks a color from a zoomed reference image", async ({ page }) => {
  const canvas = await openReferenceSheet(page);
  const buffer = await sharp(Buffer.from(REFERENCE_SVG)).png().toBuffer();
  await selectFile(page, "Choose from Photos", { name: "sky.png", buffer });
  await waitForClosedSheets(page);
  const { x, y } = await readElementPoint(page.getByRole("img", { name: "Reference image" }));
  const leftPoint = { x: x - 50, y };
  await expectPagePixel(page, leftPoint, [217, 72, 15]);

  await pinchFingers(
    page,
    [
      { x: x - 15, y },
      { x: x + 15, y },
    ],
    [
      { x: x - 60, y },
      { x: x + 60, y },
    ],
  );
  await expectPagePixel(page, leftPoint, BLUE);
  await pressButton(page, "Eyedropper");
  await page.getByText("Touch the canvas to pick a color.").waitFor();
  await sendStroke(page, [leftPoint]);
  await drawStroke(canvas, STROKE_POINTS);

  await expectPixel(canvas, { x: 256, y: 256 }, BLUE);
});
