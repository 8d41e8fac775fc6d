import { expect } from "@playwright/test";
import { readPsd } from "ag-psd";
import sharp from "sharp";

import { launchApp, test } from "./support/app";
import {
  closeSheet,
  createCanvas,
  drawStroke,
  pressButton,
  selectMenuItem,
  setSlider,
} from "./support/canvas";
import { downloadFile, exportPsd, readImagePixel } from "./support/output";
import { activatePro } from "./support/subscription";

const LINE = [
  { x: 100, y: 256 },
  { x: 400, y: 256 },
];

test.beforeEach(({ page }) => launchApp(page));

test("acceptance 9: a free PNG of a 2048 px canvas is 1080 px and opaque", async ({ page }) => {
  await createCanvas(page, { width: 2048, height: 2048, background: "Transparent" });
  await selectMenuItem(page, "Export");

  const { bytes } = await downloadFile(page, "Save to photos");

  expect(await sharp(bytes).metadata()).toMatchObject({ format: "png", width: 1080, height: 1080 });
  expect(await sharp(bytes).stats()).toMatchObject({ isOpaque: true });
});

test("a Pro PNG keeps the stroke and leaves out the background", async ({ page }) => {
  await activatePro(page);
  await drawStroke(await createCanvas(page), LINE);
  await selectMenuItem(page, "Export");

  await page.getByRole("switch", { name: "Transparent background" }).click();
  const { bytes } = await downloadFile(page, "Share");

  expect(await readImagePixel(bytes, { x: 256, y: 256 })).toEqual([0, 0, 0, 255]);
  expect(await readImagePixel(bytes, { x: 256, y: 100 })).toEqual([0, 0, 0, 0]);
});

test("acceptance 10: a PSD of three layers has their names and opacities", async ({ page }) => {
  await activatePro(page);
  await drawStroke(await createCanvas(page), LINE);
  await pressButton(page, "Layers");
  await pressButton(page, "Add layer");
  await pressButton(page, "Add layer");
  await setSlider(page, "Layer opacity", 0.5);
  await closeSheet(page);

  const bytes = await exportPsd(page);

  expect(readPsd(bytes, { useRawData: true }).children).toMatchObject([
    { name: "Layer 1", opacity: 1 },
    { name: "Layer 2", opacity: 1 },
    { name: "Layer 3", opacity: expect.closeTo(0.5, 1) },
  ]);
});
