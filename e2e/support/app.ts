import { test as baseTest, expect, type Page } from "@playwright/test";

export function disableGestureHint() {
  // An init script also runs on about:blank, where reading localStorage throws.
  if (location.protocol === "about:") return;
  const state = { isGestureHintEnabled: false };
  localStorage.canvas ??= JSON.stringify({ formatVersion: 1, state });
}

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ isGestureHintEnabled: boolean }>({
  // The hint of a fresh install covers pixels that tests read.
  isGestureHintEnabled: [false, { option: true }],
  page: async ({ page, isGestureHintEnabled }, runTest) => {
    if (!isGestureHintEnabled) await page.addInitScript(disableGestureHint);
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Starts the app as from its icon. A second call is a restart, which keeps stored data. */
export async function launchApp(page: Page) {
  await page.goto("/");
  await page.waitForFunction(() => window.devControls !== undefined);
}
