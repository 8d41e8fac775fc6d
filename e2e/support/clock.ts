import type { Page } from "@playwright/test";

/** Waits for a whole frame, in which the page handles its queued input and layout events. */
async function waitForFrame(page: Page) {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Stops `performance.now()`, which timestamps the app's input, while `sendGesture` runs. A delay
 * between two events then neither turns a stroke into a hold nor exceeds the tap timeout.
 */
export async function runWithStoppedClock(page: Page, sendGesture: () => Promise<void>) {
  await waitForFrame(page);
  await page.evaluate(() => {
    const timeMs = performance.now();
    performance.now = () => timeMs;
  });
  await sendGesture();
  await waitForFrame(page);
  await page.evaluate(() => Reflect.deleteProperty(performance, "now"));
}
