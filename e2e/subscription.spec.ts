import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import { getButton } from "./support/canvas";
import { activatePro, expirePro, getPaywallHeading } from "./support/subscription";

async function configureStore(page: Page, fields: object) {
  await page.evaluate((values) => {
    Object.assign(window.devControls.billing, values);
  }, fields);
}

async function enterLargeCanvas(page: Page) {
  await getButton(page, "New").click();
  await page.getByRole("textbox", { name: "Width (px)" }).fill("3000");
}

async function openPaywall(page: Page) {
  await enterLargeCanvas(page);
  await getButton(page, "Create, Pro").click();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
});

test("a free artist cannot create a canvas that is 3000 px wide", async ({ page }) => {
  await enterLargeCanvas(page);
  await expect(getButton(page, "Unlock larger canvases")).toBeVisible();

  await getButton(page, "Create, Pro").click();

  await expect(page.getByRole("heading", { name: "Canvases up to 4096 px" })).toBeVisible();
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await expect(page.getByText("No artworks yet")).toBeVisible();
});

test("a purchase returns to the form with its size unlocked", async ({ page }) => {
  await openPaywall(page);

  await getButton(page, "Subscribe").click();

  await expect(getButton(page, "Create")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Width (px)" })).toHaveValue("3000");
});

test("canceling the payment shows no message", async ({ page }) => {
  await configureStore(page, { purchaseOutcome: "canceled" });
  await openPaywall(page);

  await getButton(page, "Subscribe").click();
  await getButton(page, "Close").click();

  await expect(getButton(page, "Create, Pro")).toBeVisible();
  await expect(page.getByRole("alertdialog")).toBeHidden();
});

test("a failed payment is reported on the Paywall", async ({ page }) => {
  await configureStore(page, { purchaseOutcome: "failed" });
  await openPaywall(page);

  await getButton(page, "Subscribe").click();

  await expect(page.getByRole("alertdialog")).toContainText("The purchase didn't go through");
  await getButton(page, "Done").click();
  await expect(getPaywallHeading(page)).toBeVisible();
});

test("Restore unlocks a plan from another device", async ({ page }) => {
  await configureStore(page, { hasRestorablePlan: true });
  await openPaywall(page);

  await getButton(page, "Restore").click();

  await expect(getButton(page, "Create")).toBeVisible();
});

test("expiry locks large canvases again", async ({ page }) => {
  await activatePro(page);
  await enterLargeCanvas(page);
  await expect(getButton(page, "Create")).toBeVisible();

  await expirePro(page);

  await expect(getButton(page, "Create, Pro")).toBeVisible();
});
