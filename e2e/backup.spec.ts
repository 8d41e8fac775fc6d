import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import { createCanvas, drawStroke, pressButton, selectMenuItem } from "./support/canvas";
import { downloadFile, selectOption } from "./support/output";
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

async function restoreFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Restore"),
  ]);
  await chooser.setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}

/** A PSD holds every layer's pixels and properties, so equal files mean equal artworks. */
async function exportPsd(page: Page) {
  await activatePro(page);
  await selectMenuItem(page, "Export");
  await selectOption(page, "PSD");
  const { bytes } = await downloadFile(page, "Share");
  await pressButton(page, "Back");
  return bytes;
}

test.beforeEach(({ page }) => launchApp(page));

test("a backup restores two artworks with identical layers after a reinstall", async ({ page }) => {
  await createCanvas(page);
  await pressButton(page, "Gallery");
  const canvas = await createCanvas(page);
  await drawStroke(canvas, [
    { x: 100, y: 256 },
    { x: 400, y: 256 },
  ]);
  await pressButton(page, "Layers");
  await pressButton(page, "Add layer");
  await pressButton(page, "Close");
  await expect(page.getByRole("dialog", { includeHidden: true })).toBeHidden();
  await drawStroke(canvas, [
    { x: 256, y: 100 },
    { x: 256, y: 400 },
  ]);
  const expectedPsd = await exportPsd(page);
  await pressButton(page, "Gallery");

  await pressButton(page, "Backup and restore");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Backup/ })
    .click();
  const backup = await downloadFile(page, "Save backup");
  await reinstallApp(page);
  await restoreFile(page, backup.bytes);

  await expect(page.getByRole("button", { name: /^Open / })).toHaveCount(2);
  await pressButton(page, "Open Untitled 2");
  expect((await exportPsd(page)).equals(expectedPsd)).toBe(true);
});

test("a corrupt file is refused", async ({ page }) => {
  await restoreFile(page, Buffer.from("not a zip"));

  await expect(page.getByText("Backup can't be read.")).toBeVisible();
});
