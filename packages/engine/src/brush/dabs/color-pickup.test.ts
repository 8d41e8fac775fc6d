import { createStrokeOptions, createStylusSamples } from "@filbert/dev/samples/strokes";
import { expect, it } from "vitest";

import { renderImage } from "../../graphics/images";
import { TILE_SIZE } from "../../tiles/tile";
import { Stroke } from "../stroke";
import {
  createBrush,
  createRange,
  finishStroke,
  getSteps,
  graphics,
  LINE_Y,
  readStroke,
} from "../testing/stroke-raster";

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };

/** Returns red − blue along a blue oil stroke over red paint. A bristle's tone cancels out. */
function measureRedness(size, sampleCount) {
  const red = graphics.skia.Color("#c04040");
  const layerImage = renderImage(graphics, SIZE, (canvas) => canvas.clear(red));
  const stroke = new Stroke(
    { graphics, size: SIZE, getTileImage: () => layerImage },
    createStrokeOptions({ brush: createBrush("oilBristle"), size, color: "#4040c0" }),
  );
  const samples = createStylusSamples(sampleCount, (fraction) => ({ x: 90 * fraction, y: LINE_Y }));
  for (const sample of samples) {
    stroke.addSamples([sample]);
    readStroke(stroke);
  }
  const raster = finishStroke(stroke);
  const pixels = createRange(20, 70).map((x) => raster.getPixel(x, LINE_Y));
  return pixels.map((pixel) => pixel[0] - pixel[2]);
}

it("a wide stroke takes up color without steps", () => {
  expect(Math.max(...getSteps(measureRedness(140, 5)))).toBeLessThan(10);
});

it("a thin, slow stroke leaves no dashes of unmixed color", () => {
  expect(Math.min(...measureRedness(4, 45))).toBeGreaterThan(0);
});
