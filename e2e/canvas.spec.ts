import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPixel,
  expectThumbnailPixel,
  getButton,
  locateCanvas,
  pressButton,
  selectMenuItem,
  setSlider,
  type TestCanvas,
  WHITE,
} from "./support/canvas";
import { runWithStoppedClock } from "./support/clock";
import { readElementPoint } from "./support/elements";
import { dragPointer, pinchFingers, sendPointer, tapFingers } from "./support/pointer";

const CENTER = { x: 256, y: 256 };

function createRow(y: number) {
  return [60, 160, 256, 350, 450].map((x) => ({ x, y }));
}

let canvas: TestCanvas;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  canvas = await createCanvas(page);
  await setSlider(page, "Size", 0.5);
});

test("acceptance 4: after a stylus stroke, a touch paints nothing until the artist allows it", async ({
  page,
}) => {
  await drawStroke(canvas, createRow(256));

  await drawStroke(canvas, createRow(360), { kind: "finger" });
  await pressButton(page, "Draw with finger");
  await drawStroke(canvas, createRow(450), { kind: "finger" });

  await expectPixel(canvas, { x: 256, y: 450 }, BLACK);
  await expectPixel(canvas, { x: 256, y: 360 }, WHITE);
  await expectPixel(canvas, CENTER, BLACK);
});

test("a palm that lands during a stylus stroke neither interrupts it nor presses a control", async ({
  page,
}) => {
  const row = createRow(256).map(canvas.mapToPage);
  const palmPoints = createRow(400).slice(1, 4).map(canvas.mapToPage);
  const eraserPoint = await readElementPoint(getButton(page, "Eraser"));

  await runWithStoppedClock(page, async () => {
    await dragPointer(page, row.slice(0, 2));
    await dragPointer(page, palmPoints, { kind: "finger" });
    await sendPointer(page, "up", palmPoints[2], { kind: "finger" });
    await sendPointer(page, "move", row[2]);
    await page.touchscreen.tap(eraserPoint.x, eraserPoint.y);
    await sendPointer(page, "move", row[4]);
    await sendPointer(page, "up", row[4]);
  });

  await expectPixel(canvas, { x: 350, y: 256 }, BLACK);
  await expectPixel(canvas, { x: 256, y: 330 }, WHITE);
  await expectPixel(canvas, { x: 256, y: 400 }, WHITE);
  await expect(getButton(page, "Brush")).toHaveAttribute("aria-selected", "true");
});

// On a phone, the next stroke can land before the interface has rendered the end of this one.
test("nothing covers the drawing surface during a stylus stroke", async ({ page }) => {
  await sendPointer(page, "down", canvas.mapToPage({ x: 60, y: 60 }));

  const tagName = await page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y).tagName,
    canvas.mapToPage(CENTER),
  );

  expect(tagName).toBe("CANVAS");
});

test("stylus pressure sets the width of a stroke", async () => {
  await drawStroke(canvas, createRow(150), { pressure: 1 });
  await drawStroke(canvas, createRow(350), { pressure: 0.2 });

  await expectPixel(canvas, { x: 256, y: 350 }, BLACK);
  await expectPixel(canvas, { x: 256, y: 350 + 22 }, WHITE);
  await expectPixel(canvas, { x: 256, y: 150 + 22 }, BLACK);
});

test("the eraser removes paint", async ({ page }) => {
  await drawStroke(canvas, createRow(256), { kind: "mouse" });
  await expectPixel(canvas, CENTER, BLACK);

  await pressButton(page, "Eraser");
  await drawStroke(canvas, [{ x: 256, y: 60 }, CENTER, { x: 256, y: 450 }]);

  await expectPixel(canvas, CENTER, WHITE);
  await expectPixel(canvas, { x: 330, y: 256 }, BLACK);
});

test("a pinch zooms without a mark or an undo step, and the view fits again", async ({ page }) => {
  await drawStroke(canvas, createRow(340), { kind: "finger" });
  const [left, innerLeft, , innerRight, right] = createRow(256).map(canvas.mapToPage);

  await pinchFingers(page, [innerLeft, innerRight], [left, right]);
  await expectPixel(canvas, { x: 256, y: 428 }, BLACK);
  await pressButton(page, "Fit to screen");

  await expectPixel(canvas, { x: 256, y: 340 }, BLACK);
  await expectPixel(canvas, { x: 160, y: 256 }, WHITE);
  await pressButton(page, "Undo");
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("a four-finger tap enters full screen, which a button exits", async ({ page }) => {
  await tapFingers(page, 4);
  await expect(getButton(page, "Brush")).toBeHidden();

  await pressButton(page, "Exit full screen");

  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("navigating away commits a pending transform", async ({ page }) => {
  await drawStroke(canvas, createRow(150));
  await drawStroke(canvas, createRow(256));
  await selectMenuItem(page, "Transform");
  await expect(getButton(page, "Rotate 90°")).toBeEnabled();
  await drawStroke(
    canvas,
    [200, 280, 350].map((y) => ({ x: 256, y })),
  );
  await expectPixel(canvas, { x: 256, y: 406 }, BLACK);

  await page.goBack();
  await pressButton(page, "Open Untitled");

  await expectPixel(await locateCanvas(page), { x: 256, y: 406 }, BLACK);
});

test("work painted on a full disk is kept, saved later and on screen after a restart", async ({
  page,
}) => {
  const saveError = page.getByRole("alert").filter({ hasText: "storage is full" });
  await page.evaluate(() => (window.devControls.storage.isFull = true));
  await drawStroke(canvas, createRow(256));
  await expect(saveError).toBeVisible();

  await pressButton(page, "Gallery");
  await expect(page.getByText("“Untitled” has unsaved changes.")).toBeVisible();
  await pressButton(page, "Open Untitled");
  await expect(saveError).toBeVisible();
  await page.evaluate(() => (window.devControls.storage.isFull = false));
  await expect(saveError).toBeHidden();
  await launchApp(page);

  await expectPixel(await locateCanvas(page), CENTER, BLACK);
  await expect(getButton(page, "Undo")).toBeEnabled();
});

test("the Gallery shows work that is saved after its canvas was left", async ({ page }) => {
  await page.evaluate(() => (window.devControls.storage.isFull = true));
  await drawStroke(canvas, createRow(256));
  await pressButton(page, "Gallery");
  await page.getByText("“Untitled” has unsaved changes.").waitFor();

  await page.evaluate(() => (window.devControls.storage.isFull = false));

  await expectThumbnailPixel(page, "Untitled", BLACK);
});
