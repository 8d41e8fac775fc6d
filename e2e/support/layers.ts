import { expect, type Page } from "@playwright/test";

import { pressButton } from "./canvas";

export function getLayersSheet(page: Page) {
  return page.getByRole("dialog", { name: "Layers", exact: true });
}

/** Opens the sheet, and waits until its lowest control has slid onto the screen. */
export async function openLayers(page: Page) {
  await pressButton(page, "Layers");
  await expect(page.getByRole("switch", { name: "Clip" })).toBeInViewport({ ratio: 1 });
}

/** Expects the open list to show `expectedNames`, top layer first. */
export async function expectLayerNames(page: Page, expectedNames: string[]) {
  const rows = getLayersSheet(page).getByRole("radio");
  await expect
    .poll(() => rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)))
    .toEqual(expectedNames);
}

export async function selectLayerAction(page: Page, layerName: string, actionName: string) {
  await pressButton(page, `Actions for ${layerName}`);
  await pressButton(page, actionName);
}
