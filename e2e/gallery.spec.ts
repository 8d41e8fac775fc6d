import { expect, type Page } from "@playwright/test";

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
  WHITE,
} from "./support/canvas";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

async function createBlankArtwork(page: Page) {
  await createCanvas(page);
  await pressButton(page, "Gallery");
}

async function selectArtworkAction(page: Page, title: string, action: string) {
  await pressButton(page, `Actions for ${title}`);
  await pressButton(page, action);
}

test.beforeEach(({ page }) => launchApp(page));

test("acceptance 1: a fresh install leads from the empty state to a blank canvas with one layer", async ({
  page,
}) => {
  await expect(page.getByText("No artworks yet")).toBeVisible();

  await pressButton(page, "New");
  await page.getByRole("radio", { name: "2048 × 2048" }).click();
  await pressButton(page, "Create");

  const canvas = await locateCanvas(page, { width: 2048, height: 2048 });
  await expectPixel(canvas, { x: 1024, y: 1024 }, WHITE);
  await pressButton(page, "Layers");
  await expect(page.getByRole("dialog", { name: "Layers" }).getByText("1/3")).toBeVisible();
});

test("the thumbnail shows what was painted", async ({ page }) => {
  const canvas = await createCanvas(page, { width: 128, height: 128 });
  await drawStroke(canvas, [
    { x: 64, y: 4 },
    { x: 64, y: 124 },
  ]);

  await pressButton(page, "Gallery");

  await expectThumbnailPixel(page, "Untitled", BLACK);
});

test("a new title survives a restart", async ({ page }) => {
  await createBlankArtwork(page);

  await selectArtworkAction(page, "Untitled", "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill(" 港 / <dusk> 🎨 ");
  await pressButton(page, "Save");
  await getButton(page, "Open 港 / <dusk> 🎨").waitFor();
  await launchApp(page);

  await expect(getButton(page, "Open 港 / <dusk> 🎨")).toBeVisible();
});

test("sorting by oldest first puts an artwork before its duplicate", async ({ page }) => {
  await createBlankArtwork(page);
  await selectArtworkAction(page, "Untitled", "Duplicate");
  await getButton(page, "Open Copy of Untitled").waitFor();

  await pressButton(page, "Sort");
  await pressButton(page, "Oldest first");

  await expect(page.getByRole("button", { name: /^Open / })).toHaveText([
    /^Untitled/,
    /^Copy of Untitled/,
  ]);
});
