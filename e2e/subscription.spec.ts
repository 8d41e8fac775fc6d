import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import { getButton, pressButton } from "./support/canvas";
import { activatePro, expirePro } from "./support/subscription";

async function enterLargeWidth(page: Page) {
  await pressButton(page, "New");
  await page.getByRole("textbox", { name: "Width (px)" }).fill("3000");
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
});

test("acceptance 3: a free artist cannot create a canvas that is 3000 px wide", async ({
  page,
}) => {
  await enterLargeWidth(page);
  await expect(getButton(page, "Unlock larger canvases")).toBeVisible();

  await pressButton(page, "Create, Pro");

  await expect(page.getByRole("heading", { name: "Canvases up to 4096 px" })).toBeVisible();
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await expect(page.getByText("No artworks yet")).toBeVisible();
});

test("a purchase returns to the form with its size unlocked", async ({ page }) => {
  await enterLargeWidth(page);
  await pressButton(page, "Create, Pro");

  await pressButton(page, "Subscribe");

  await expect(getButton(page, "Create")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Width (px)" })).toHaveValue("3000");
});

test("expiry locks large canvases again", async ({ page }) => {
  await activatePro(page);
  await enterLargeWidth(page);
  await expect(getButton(page, "Create")).toBeVisible();

  await expirePro(page);

  await expect(getButton(page, "Create, Pro")).toBeVisible();
});
