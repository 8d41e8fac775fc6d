import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import sharp from "sharp";

import { pressButton, selectMenuItem } from "./canvas";

/** Presses the button that saves or shares a file, and returns what the preview downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the [red, green, blue, alpha] of one pixel of an encoded image. */
export async function readImagePixel(bytes: Buffer, { x, y }: { x: number; y: number }) {
  const image = sharp(bytes).extract({ left: x, top: y, width: 1, height: 1 });
  return [...(await image.ensureAlpha().raw().toBuffer())];
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

/** Exports the open artwork as a PSD, which needs Pro, and returns to the canvas. */
export async function exportPsd(page: Page) {
  await selectMenuItem(page, "Export");
  await selectOption(page, "PSD");
  const { bytes } = await downloadFile(page, "Share");
  await pressButton(page, "Back");
  return bytes;
}
