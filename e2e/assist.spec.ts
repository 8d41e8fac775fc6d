import { setAssistControls } from "@filbert/dev/backend/control-client";
import { DEV_MODERATOR_TOKEN } from "@filbert/dev/backend/moderator-token";
import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  closeSheet,
  createCanvas,
  drawStroke,
  expectPixel,
  getButton,
  locateCanvas,
  pressButton,
  readPagePixel,
  selectMenuItem,
  WHITE,
} from "./support/canvas";
import { getLayersSheet, openLayers } from "./support/layers";
import { activatePro, expirePro, getPaywallHeading } from "./support/subscription";

const LINE = [
  { x: 150, y: 256 },
  { x: 400, y: 256 },
];

async function configureBackend(page, assistControls) {
  const { apiUrl, subscriptionId } = await page.evaluate(() => ({
    apiUrl: window.devControls.apiUrl,
    subscriptionId: window.devControls.billing.subscriptionId,
  }));
  await setAssistControls(apiUrl, subscriptionId, assistControls);
}

async function openStudioAssist(page, assistControls = {}) {
  await launchApp(page);
  await activatePro(page);
  await configureBackend(page, assistControls);
  const canvas = await createCanvas(page);
  await drawStroke(canvas, LINE);
  await selectMenuItem(page, "Studio Assist");
  await page.getByRole("radio", { name: "Colorize" }).click();
  return canvas;
}

async function generateFirstImage(page) {
  await pressButton(page, "Generate");
  await pressButton(page, "Send");
}

async function fetchReports(page) {
  const apiUrl = await page.evaluate(() => window.devControls.apiUrl);
  const response = await page.request.get(`${apiUrl}/moderation/reports`, {
    headers: { Authorization: `Bearer ${DEV_MODERATOR_TOKEN}` },
  });
  return (await response.json()).reports;
}

test("acceptance 7: the 80th image becomes a layer, and the next is refused", async ({ page }) => {
  const canvas = await openStudioAssist(page, { assistUsed: 79 });

  await generateFirstImage(page);
  await pressButton(page, "Add as layer");

  await openLayers(page);
  await expect(getLayersSheet(page)).toContainText("2/24");
  await closeSheet(page);
  await expect
    .poll(() => readPagePixel(page, canvas.mapToPage({ x: 256, y: 100 })))
    .not.toEqual(WHITE);
  await selectMenuItem(page, "Studio Assist");
  await expect(page.getByText("0 images left", { exact: true })).toBeVisible();
  await page.getByRole("textbox", { name: "Prompt" }).fill("A heron");
  await pressButton(page, "Generate");
  await expect(
    page.getByText("You've used all of this month's Studio Assist images."),
  ).toBeVisible();
});

test("acceptance 8: a report is stored with the job's id", async ({ page }) => {
  await openStudioAssist(page);
  const jobResponse = page.waitForResponse((response) => response.status() === 202);
  await generateFirstImage(page);
  const { id: jobId } = await (await jobResponse).json();

  await pressButton(page, "Report");
  await page.getByRole("radio", { name: "Other" }).click();
  await pressButton(page, "Send report");

  await expect
    .poll(() => fetchReports(page))
    .toContainEqual(expect.objectContaining({ jobId, reason: "other" }));
});

test("acceptance 12: offline, Generate is disabled and drawing still works", async ({ page }) => {
  await openStudioAssist(page);

  await page.evaluate(() => window.devControls.network.setOffline(true));

  await expect(page.getByText("Needs a connection.")).toBeVisible();
  await expect(getButton(page, "Generate")).toBeDisabled();
  await pressButton(page, "Back");
  const canvas = await locateCanvas(page);
  await drawStroke(
    canvas,
    LINE.map(({ x }) => ({ x, y: 100 })),
  );
  await expectPixel(canvas, { x: 256, y: 100 }, BLACK);
});

test("a blocked request says so and costs nothing", async ({ page }) => {
  await openStudioAssist(page, { outcome: "blocked" });

  await generateFirstImage(page);

  await expect(page.getByText("This request can't be generated.")).toBeVisible();
  await expect(page.getByText("80 images left")).toBeVisible();
});

test("a job is delivered after leaving the screen and returning", async ({ page }) => {
  await openStudioAssist(page, { outcome: "pending" });
  await generateFirstImage(page);
  await expect(page.getByText("Generating your image…")).toBeVisible();

  await pressButton(page, "Back");
  await configureBackend(page, { outcome: "done" });
  await selectMenuItem(page, "Studio Assist");

  await expect(getButton(page, "Add as layer")).toBeVisible();
});

test("after Pro expires, Generate leads to the Paywall", async ({ page }) => {
  await openStudioAssist(page);

  await expirePro(page);
  await pressButton(page, "Generate, Pro");

  await expect(getPaywallHeading(page)).toBeVisible();
});

test("Delete my data without keeping artworks empties the Gallery", async ({ page }) => {
  await launchApp(page);
  await createCanvas(page);
  await pressButton(page, "Gallery");
  await pressButton(page, "Settings");

  await pressButton(page, "Delete my data");
  await page.getByRole("switch", { name: "Keep my artworks" }).click();
  await pressButton(page, "Delete");

  await expect(page.getByText("Your data was deleted.")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByText("No artworks yet")).toBeVisible();
});
