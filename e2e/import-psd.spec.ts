import { expect, type Page } from "@playwright/test";

import {
  BLUE,
  createPixels,
  createPsdLayer,
  writeTestPsd,
} from "../packages/engine/src/import/psd/testing/write-psd";
import { launchApp, test } from "./support/app";
import { createCanvas, drawStroke, expectPixel, locateCanvas, pressButton } from "./support/canvas";
import { selectFile } from "./support/import";
import { expectLayerNames, openLayers } from "./support/layers";
import { exportPsd } from "./support/output";
import { activatePro } from "./support/subscription";

/** One layer more than the free tier allows. The layers are red and the composite is blue. */
const fourLayerPsd = writeTestPsd(
  ["Paper", "Flats", "Shade", "Ink"].map((name) => createPsdLayer(name)),
  { imageData: createPixels(BLUE).imageData },
);

async function importPsd(page: Page, buffer: Buffer) {
  await pressButton(page, "Import");
  await selectFile(page, "Files", { name: "Harbor.psd", buffer });
}

test.beforeEach(({ page }) => launchApp(page));

test("a PSD over the layer limit names the layers that it then merges", async ({ page }) => {
  await importPsd(page, fourLayerPsd);
  await expect(page.getByRole("dialog", { name: "This PSD needs 1 change" })).toContainText(
    "Paper, Flats",
  );

  await pressButton(page, "Import 3 layers");

  await openLayers(page);
  await expectLayerNames(page, ["Ink", "Shade", "Merged layers"]);
});

test("the flattened picture is the one that the file stores", async ({ page }) => {
  await importPsd(page, fourLayerPsd);

  await pressButton(page, "Import flattened picture");

  const canvas = await locateCanvas(page, { width: 64, height: 64 });
  await expectPixel(canvas, { x: 32, y: 32 }, [0, 0, 255]);
});

test("an exported PSD imports as an artwork that exports the same file", async ({ page }) => {
  await activatePro(page);
  await drawStroke(await createCanvas(page), [
    { x: 100, y: 200 },
    { x: 400, y: 300 },
  ]);
  const exportedBytes = await exportPsd(page);
  await pressButton(page, "Gallery");

  await importPsd(page, exportedBytes);

  expect((await exportPsd(page)).equals(exportedBytes)).toBe(true);
});
