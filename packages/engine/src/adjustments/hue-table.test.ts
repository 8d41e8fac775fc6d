import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, test } from "vitest";

import { readImagePixels, renderImage } from "../graphics/images";
import { getMaxDifference } from "../testing/pixels";
import { drawAdjustedImage } from "./adjusted-image";
import { NEUTRAL_ADJUSTMENTS } from "./adjustments";
import { renderHueTable } from "./hue-table";

const graphics = await loadGraphics();
const bounds = { x: 0, y: 0, width: 1, height: 1 };
const adjustments = { ...NEUTRAL_ADJUSTMENTS, hue: -80 };
const hueTable = await renderHueTable(graphics, adjustments.hue, {});

test.each([
  { color: "#3264c8", expectedPixel: [50, 200, 100, 255] },
  { color: "#3264c833", expectedPixel: [10, 40, 20, 51] },
  { color: "#00ff00", expectedPixel: [255, 170, 0, 255] },
  { color: "#ff00ff", expectedPixel: [0, 85, 255, 255] },
  { color: "#808080", expectedPixel: [128, 128, 128, 255] },
])("the table for −80° turns $color into $expectedPixel", ({ color, expectedPixel }) => {
  const image = renderImage(graphics, bounds, (canvas) => canvas.clear(graphics.skia.Color(color)));

  const result = renderImage(graphics, bounds, (canvas) =>
    drawAdjustedImage(
      graphics,
      canvas,
      { image, bounds },
      { adjustments, hueTable, sampling: "nearest" },
    ),
  );

  expect(getMaxDifference(readImagePixels(graphics, result), expectedPixel)).toBe(0);
});
