import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  closeSheet,
  createCanvas,
  drawStroke,
  expectPagePixel,
  expectPixel,
  getButton,
  locateCanvas,
  pressButton,
  readPagePixel,
  setSlider,
  WHITE,
} from "./support/canvas";
import { readElementPoint } from "./support/elements";
import { type Point, sendStroke } from "./support/pointer";
import { getPaywallHeading } from "./support/subscription";

const CENTER = { x: 256, y: 256 };
const CENTER_LINE = [{ x: 60, y: 256 }, CENTER, { x: 452, y: 256 }];
const PREVIEW_INK = [26, 26, 30];

async function dragStylus(page: Page, points: Point[]) {
  // In a browser, Gesture Handler reports no position for the move that leaves a control.
  const { x, y } = points.at(-1)!;
  await sendStroke(page, [...points, { x, y: y - 1 }]);
}

async function openInkPenEditor(page: Page) {
  await pressButton(page, "Brush");
  await pressButton(page, "Edit Ink pen");
}

function getScatterSlider(page: Page) {
  return page.getByRole("slider", { name: "Scatter" });
}

async function saveMaximumScatter(page: Page) {
  const start = await readElementPoint(getScatterSlider(page));
  await dragStylus(page, [start, { ...start, x: start.x + 40 }, { ...start, x: start.x + 180 }]);
  await pressButton(page, "Save");
  await page.getByText("Edited").waitFor();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createCanvas(page);
});

test("a brush from the library paints the next stroke", async ({ page }) => {
  const canvas = await locateCanvas(page);
  const pointBesideInkLine = { x: 256, y: 270 };
  await drawStroke(canvas, CENTER_LINE);
  await expectPixel(canvas, CENTER, BLACK);
  await expectPixel(canvas, pointBesideInkLine, WHITE);

  await pressButton(page, "Brush");
  await page.getByRole("tab", { name: "Painting" }).click();
  await page.getByRole("radio", { name: "Round brush" }).click();
  await closeSheet(page);
  await drawStroke(canvas, CENTER_LINE);

  await expectPixel(canvas, pointBesideInkLine, BLACK);
});

test("a locked brush leads to the Paywall and can be selected after the purchase", async ({
  page,
}) => {
  await pressButton(page, "Brush");

  await page.getByRole("radio", { name: "Brush pen, Pro" }).click();
  await expect(getPaywallHeading(page)).toBeVisible();
  await pressButton(page, "Subscribe");
  await page.getByRole("radio", { name: "Brush pen", exact: true }).click();

  await expect(page.getByRole("radio", { name: "Brush pen" })).toBeChecked();
});

test("the editor's preview shows a stroke that is drawn in it", async ({ page }) => {
  await openInkPenEditor(page);
  const middle = await readElementPoint(
    page.getByRole("img", { name: "Brush preview" }),
    0.7,
    0.15,
  );
  await expectPagePixel(page, middle, WHITE);

  await dragStylus(
    page,
    [-80, 0, 80].map((offset) => ({ ...middle, x: middle.x + offset })),
  );

  await expectPagePixel(page, middle, PREVIEW_INK);
});

test("the editor's preview follows a slider", async ({ page }) => {
  await openInkPenEditor(page);
  const middle = await readElementPoint(page.getByRole("img", { name: "Brush preview" }));
  await expectPagePixel(page, middle, PREVIEW_INK);

  await setSlider(page, "Flow", 0.02);

  await expect
    .poll(async () => Math.min(...(await readPagePixel(page, middle))))
    .toBeGreaterThan(180);
});

test("a saved override survives a restart", async ({ page }) => {
  await openInkPenEditor(page);
  await saveMaximumScatter(page);

  await launchApp(page);
  await openInkPenEditor(page);

  await expect(getScatterSlider(page)).toHaveAttribute("aria-valuetext", "100%");
});

test("dragging to the square's top right corner picks the pure hue", async ({ page }) => {
  await pressButton(page, "Color");
  const square = page.getByRole("slider", { name: "Saturation and brightness" });
  const points = [
    await readElementPoint(square),
    await readElementPoint(square, 0.7, 0.3),
    await readElementPoint(square, 1.02, -0.1),
  ];

  await dragStylus(page, points);
  await closeSheet(page);

  await expect(getButton(page, "Color")).toHaveAttribute("aria-valuetext", "#ff0000");
});
