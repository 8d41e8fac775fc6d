import type { Page } from "@playwright/test";

export async function activatePro(page: Page) {
  await page.evaluate(() => window.devControls!.billing.activatePlan("monthly"));
}

export async function expirePro(page: Page) {
  await page.evaluate(() => window.devControls!.billing.expirePlan());
}

export function getPaywallHeading(page: Page) {
  return page.getByRole("heading", { name: "Filbert Pro" });
}
