import { expect, type Locator } from "@playwright/test";

/** Returns an element's box once it is on the screen and has stopped moving. */
export async function readStableBox(locator: Locator) {
  // A sheet is mounted below the screen, and is motionless there until it has been measured.
  await expect(locator).toBeInViewport();
  const element = (await locator.elementHandle())!;
  await element.waitForElementState("stable");
  return (await element.boundingBox())!;
}

/** Returns the page point at a fraction of an element's stable box, by default its center. */
export async function readElementPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
  const { x, y, width, height } = await readStableBox(locator);
  return { x: x + width * xFraction, y: y + height * yFraction };
}
