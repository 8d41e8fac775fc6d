import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  closeSheet,
  createCanvas,
  drawStroke,
  expectPixel,
  locateCanvas,
  pressButton,
  selectHexColor,
  setSlider,
  WHITE,
} from "./support/canvas";
import { readStableBox } from "./support/elements";
import { expectLayerNames, getLayersSheet, openLayers, selectLayerAction } from "./support/layers";
import { dragPointer, sendPointer } from "./support/pointer";
import { activatePro, expirePro, getPaywallHeading } from "./support/subscription";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

const FINGER = { kind: "finger" } as const;
const CENTER = { x: 256, y: 256 };

async function addLayers(page: Page, layerCount: number) {
  for (let index = 0; index < layerCount; index++) await pressButton(page, "Add layer");
}

async function readHandleY(page: Page, layerName: string) {
  return (await page.getByTestId(`drag-handle-${layerName}`).boundingBox())!.y;
}

test("a stroke beside Layers closes it and paints where the canvas was shown", async ({ page }) => {
  await launchApp(page);
  const canvas = await createCanvas(page);
  await openLayers(page);

  await drawStroke(canvas, [{ x: 100, y: 256 }, CENTER, { x: 400, y: 256 }]);

  await expect(getLayersSheet(page)).toBeHidden();
  await expectPixel(canvas, CENTER, BLACK);
});

test("acceptance 2: a free artist's fourth layer opens the Paywall and is not added", async ({
  page,
}) => {
  await launchApp(page);
  await createCanvas(page);
  await openLayers(page);
  await addLayers(page, 2);

  await pressButton(page, "Add layer, Pro");

  await expect(getPaywallHeading(page)).toBeVisible();
  await pressButton(page, "Close");
  await expect(getLayersSheet(page)).toContainText("3/3");
  await expectLayerNames(page, ["Layer 3", "Layer 2", "Layer 1"]);
});

test("acceptance 6: a clipped Multiply layer shows only over the lower layer's pixels", async ({
  page,
}) => {
  await launchApp(page);
  await activatePro(page);
  const canvas = await createCanvas(page);
  await setSlider(page, "Size", 0.5);
  await selectHexColor(page, "#ffff00");
  await drawStroke(
    canvas,
    [100, 256, 400].map((y) => ({ x: 256, y })),
  );

  await openLayers(page);
  await addLayers(page, 1);
  await page.getByRole("switch", { name: "Clip" }).click();
  await pressButton(page, "Blend mode, Normal");
  await page.getByRole("radio", { name: "Multiply" }).click();
  await closeSheet(page);
  await selectHexColor(page, "#00ffff");
  await drawStroke(
    canvas,
    [110, 256, 480].map((x) => ({ x, y: 256 })),
  );

  await expectPixel(canvas, CENTER, [0, 255, 0]);
  await expectPixel(canvas, { x: 350, y: 256 }, WHITE);
});

test("a five-layer artwork opens and paints after Pro expires", async ({ page }) => {
  await launchApp(page);
  await activatePro(page);
  await createCanvas(page);
  await openLayers(page);
  await addLayers(page, 4);
  await closeSheet(page);
  await pressButton(page, "Gallery");

  await expirePro(page);
  await pressButton(page, "Open Untitled");
  const canvas = await locateCanvas(page);
  await drawStroke(
    canvas,
    [110, 256, 400].map((x) => ({ x, y: 256 })),
  );

  await expectPixel(canvas, CENTER, BLACK);
  await openLayers(page);
  await expect(getLayersSheet(page)).toContainText("5/3");
});

test("an opacity drag shows at once and is one undo step", async ({ page }) => {
  await launchApp(page);
  const canvas = await createCanvas(page);
  await openLayers(page);
  await selectLayerAction(page, "Layer 1", "Fill with current color");
  const track = await readStableBox(page.getByRole("slider", { name: "Layer opacity" }));
  const points = [0.95, 0.8, 0.65, 0.5].map((fraction) => ({
    x: track.x + track.width * fraction,
    y: track.y + track.height / 2,
  }));

  await dragPointer(page, points, FINGER);
  await expectPixel(canvas, CENTER, [128, 128, 128]);
  await sendPointer(page, "up", points.at(-1)!, FINGER);
  await closeSheet(page);
  await pressButton(page, "Undo");

  await expectPixel(canvas, CENTER, BLACK);
});

test("dragging a row reorders the layers", async ({ page }) => {
  await launchApp(page);
  await createCanvas(page);
  await openLayers(page);
  await addLayers(page, 2);
  const {
    x,
    y: topY,
    width,
    height,
  } = await readStableBox(page.getByTestId("drag-handle-Layer 3"));
  const y = topY + 2 * height;
  // The rows move down only after the added one has been measured.
  await expect.poll(() => readHandleY(page, "Layer 1")).toBeCloseTo(y, 0);
  const points = Array.from({ length: 25 }, (_, index) => ({
    x: x + width / 2,
    y: y + height / 2 - (index * height) / 10,
  }));

  await dragPointer(page, points, FINGER);
  await expect.poll(() => readHandleY(page, "Layer 3")).toBeGreaterThan(topY + 1);
  await sendPointer(page, "up", points.at(-1)!, FINGER);
  await closeSheet(page);
  await openLayers(page);

  await expectLayerNames(page, ["Layer 1", "Layer 3", "Layer 2"]);
});
