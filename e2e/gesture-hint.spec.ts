import { expect } from "@playwright/test";

import { launchApp, test } from "./support/app";
import { BLACK, createCanvas, expectPagePixel } from "./support/canvas";
import { readElementPoint } from "./support/elements";
import { sendStroke } from "./support/pointer";

test.use({ isGestureHintEnabled: true });

test("a first stroke that starts on the gesture hint paints and dismisses it", async ({ page }) => {
  await launchApp(page);
  await createCanvas(page, { width: 128, height: 288 });
  const hintText = page.getByText("Two-finger tap");
  const start = await readElementPoint(hintText, 0, 0);
  const end = { x: start.x + 120, y: start.y };

  await sendStroke(page, [start, end], { kind: "finger" });

  await expectPagePixel(page, { x: start.x + 60, y: start.y }, BLACK);
  await expect(hintText).toBeHidden();
});
