import { expect, type Page } from "@playwright/test";

import { launchApp, test } from "./support/app";
import {
  BLACK,
  createCanvas,
  drawStroke,
  expectPagePixel,
  getButton,
  pressButton,
  selectMenuItem,
  WHITE,
} from "./support/canvas";
import { readStableBox } from "./support/elements";
import { downloadFile } from "./support/output";
import type { Point } from "./support/pointer";
import { activatePro } from "./support/subscription";

const CANVAS_SIDE = 512;

async function expectReplayPixel(page: Page, { x, y }: Point, expectedColor: number[]) {
  const box = await readStableBox(page.getByRole("img", { name: "Replay" }));
  const scale = box.width / CANVAS_SIDE;
  await expectPagePixel(page, { x: box.x + x * scale, y: box.y + y * scale }, expectedColor);
}

test.beforeEach(({ page }) => launchApp(page));

test("the replay runs from the tenth stroke to the current picture", async ({ page }) => {
  const canvas = await createCanvas(page);
  const dots = Array.from({ length: 11 }, (_, index) => ({ x: 56 + 40 * index, y: 256 }));
  for (const dot of dots) await drawStroke(canvas, [dot]);

  await selectMenuItem(page, "Time-lapse");
  await getButton(page, "Play").waitFor();
  await expectReplayPixel(page, dots[10], BLACK);

  await page.getByRole("slider", { name: "Position" }).click({ position: { x: 20, y: 20 } });
  await expectReplayPixel(page, dots[10], WHITE);
  await expectReplayPixel(page, dots[9], BLACK);
});

test("Pro exports the replay as a video with even dimensions", async ({ page }) => {
  await activatePro(page);
  await createCanvas(page, { width: 301, height: 201 });
  await selectMenuItem(page, "Time-lapse");

  await pressButton(page, "Export video");
  const { bytes } = await downloadFile(page, "Save to photos");

  const videoSize = await page.evaluate(async (base64) => {
    const video = document.createElement("video");
    video.src = `data:video/mp4;base64,${base64}`;
    await video.play();
    return [video.videoWidth, video.videoHeight];
  }, bytes.toString("base64"));
  expect(videoSize).toEqual([300, 200]);
});
