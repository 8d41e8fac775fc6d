import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import { closeSheet, createCanvas, drawStroke, pressButton } from "./support/canvas";
import { selectFile } from "./support/import";
import { downloadFile, exportPsd } from "./support/output";
import { activatePro } from "./support/subscription";

async function reinstallApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "indexeddb,local_storage",
  });
  await launchApp(page);
  await expect(page.getByText("No artworks yet")).toBeVisible();
}

test("acceptance 11: a backup restores two artworks with identical layers after a reinstall", async ({
  page,
}) => {
  await launchApp(page);
  await createCanvas(page);
  await pressButton(page, "Gallery");
  const canvas = await createCanvas(page);
  await drawStroke(canvas, [
    { x: 100, y: 256 },
    { x: 400, y: 256 },
  ]);
  await pressButton(page, "Layers");
  await pressButton(page, "Add layer");
  await closeSheet(page);
  await drawStroke(canvas, [
    { x: 256, y: 100 },
    { x: 256, y: 400 },
  ]);
  // A PSD holds every layer's pixels and properties, so equal files mean equal artworks.
  await activatePro(page);
  const expectedPsd = await exportPsd(page);
  await pressButton(page, "Gallery");

  await pressButton(page, "Backup and restore");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Backup/ })
    .click();
  const backup = await downloadFile(page, "Save backup");
  await reinstallApp(page);
  await selectFile(page, "Restore", { name: backup.name, buffer: backup.bytes });

  await expect(page.getByRole("button", { name: /^Open / })).toHaveCount(2);
  await pressButton(page, "Open Untitled 2");
  await activatePro(page);
  expect((await exportPsd(page)).equals(expectedPsd)).toBe(true);
});
