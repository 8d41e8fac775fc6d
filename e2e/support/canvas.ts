import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { readElementPoint, readStableBox } from "./elements";
import { pinchFingers, type Point, type PointerOptions, sendStroke } from "./pointer";

export const BLACK = [0, 0, 0];
export const WHITE = [255, 255, 255];

export interface TestCanvas {
  page: Page;
  /** Converts canvas pixels to page coordinates. */
  mapToPage(point: Point): Point;
  /** Measures the fit again, which changes while a sheet such as Layers is open. */
  updateLayout(): Promise<void>;
}

async function readViewport(page: Page) {
  const viewport = page.getByTestId("canvas-viewport");
  await viewport.waitFor();
  return (await viewport.boundingBox())!;
}

/** Waits for the fitted Canvas screen, for example after opening an artwork or restarting the app. */
export async function locateCanvas(
  page: Page,
  { width = 512, height = 512 } = {},
): Promise<TestCanvas> {
  await page.getByRole("img", { name: "Canvas", exact: true }).locator("canvas").waitFor();
  let viewport = await readViewport(page);
  return {
    page,
    mapToPage({ x, y }) {
      const scale = Math.min(viewport.width / width, viewport.height / height);
      return {
        x: viewport.x + viewport.width / 2 + (x - width / 2) * scale,
        y: viewport.y + viewport.height / 2 + (y - height / 2) * scale,
      };
    },
    async updateLayout() {
      viewport = await readViewport(page);
    },
  };
}

/** Creates a canvas, starting from the Gallery. */
export async function createCanvas(
  page: Page,
  { width = 512, height = 512, background = "White" } = {},
) {
  await pressButton(page, "New");
  await page.getByRole("textbox", { name: "Width" }).fill(String(width));
  await page.getByRole("textbox", { name: "Height" }).fill(String(height));
  await page.getByRole("radio", { name: background }).click();
  await pressButton(page, "Create");
  return locateCanvas(page, { width, height });
}

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string) {
  await getButton(page, name).click();
}

/** Waits until every sheet has slid away, because a closing sheet still covers the canvas. */
export async function waitForClosedSheets(page: Page) {
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}

export async function closeSheet(page: Page) {
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await waitForClosedSheets(page);
}

/** Presses a control of the canvas's More sheet, and waits until the sheet has slid away. */
export async function selectMenuItem(page: Page, name: string) {
  await pressButton(page, "More");
  await pressButton(page, name);
  await expect(page.getByRole("dialog", { name: "More", includeHidden: true })).toBeHidden();
}

/** Draws through `points`, given in canvas pixels, by default with a stylus at full pressure. */
export async function drawStroke(canvas: TestCanvas, points: Point[], options?: PointerOptions) {
  await canvas.updateLayout();
  await sendStroke(canvas.page, points.map(canvas.mapToPage), options);
}

/** Returns the [red, green, blue] that the screen shows at a point of the page. */
export async function readPagePixel(page: Page, { x, y }: Point) {
  const clip = { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 };
  const bytes = await sharp(await page.screenshot({ clip, scale: "css" }))
    .raw()
    .toBuffer();
  return [...bytes.subarray(0, 3)];
}

/** Waits until each channel that `readColor` returns is within 5 of `expectedColor`. */
async function expectColor(readColor: () => Promise<number[]>, expectedColor: number[]) {
  await expect.poll(readColor).toEqual(expectedColor.map((channel) => expect.closeTo(channel, -1)));
}

export async function expectPagePixel(page: Page, point: Point, expectedColor: number[]) {
  await expectColor(() => readPagePixel(page, point), expectedColor);
}

/** Like `expectPagePixel`, for a point in canvas pixels. */
export async function expectPixel(canvas: TestCanvas, point: Point, expectedColor: number[]) {
  await expectColor(async () => {
    await canvas.updateLayout();
    return readPagePixel(canvas.page, canvas.mapToPage(point));
  }, expectedColor);
}

/** Expects the color at the center of an artwork's thumbnail in the Gallery. */
export async function expectThumbnailPixel(page: Page, title: string, expectedColor: number[]) {
  // The frame is measured, because a new thumbnail replaces the image element in it.
  const frame = getButton(page, `Open ${title}`).locator("div").first();
  await expectColor(async () => readPagePixel(page, await readElementPoint(frame)), expectedColor);
}

/** Presses a slider at `fraction` of its track, from the left or from the bottom. */
export async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole("slider", { name, exact: true });
  const { width, height } = await readStableBox(slider);
  const position =
    width > height
      ? { x: width * fraction, y: height / 2 }
      : { x: width / 2, y: height * (1 - fraction) };
  await slider.click({ position });
}

export async function selectHexColor(page: Page, hexColor: string) {
  await pressButton(page, "Color");
  await page.getByRole("textbox", { name: "Hex" }).fill(hexColor);
  await page.keyboard.press("Enter");
  await closeSheet(page);
}

/** Mirrors the view, zooms it by 1.25 and turns it 90° clockwise. Returns the canvas as shown. */
export async function transformView({ page, mapToPage }: TestCanvas): Promise<TestCanvas> {
  const viewport = await readViewport(page);
  const x = viewport.x + viewport.width / 2;
  const y = viewport.y + viewport.height / 2;
  await selectMenuItem(page, "Mirror view");
  await pinchFingers(
    page,
    [
      { x: x - 40, y },
      { x: x + 40, y },
    ],
    [
      { x, y: y - 50 },
      { x, y: y + 50 },
    ],
  );
  return {
    page,
    // A view that is not fitted does not follow the layout.
    async updateLayout() {},
    mapToPage(point) {
      const fitted = mapToPage(point);
      return { x: x - 1.25 * (fitted.y - y), y: y - 1.25 * (fitted.x - x) };
    },
  };
}
