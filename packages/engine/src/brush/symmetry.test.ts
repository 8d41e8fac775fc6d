import { createStylusSamples } from "@filbert/dev/samples/strokes";
import { describe, expect, it } from "vitest";

import { createBrush, createRange, getSum, renderStroke } from "./testing/stroke-raster";

const samples = createStylusSamples(12, (fraction) => ({
  x: 25 + 40 * fraction,
  y: 25 + 35 * fraction ** 2,
  pressure: 0.5 + 0.5 * fraction,
}));

function renderSymmetricStroke({ brushId = "roundBrush", side = 200, ...symmetry }) {
  const center = { x: side / 2, y: side / 2 };
  const parameters = {
    brush: createBrush(brushId),
    size: 20,
    symmetry: { center, segmentCount: 2, ...symmetry },
  };
  return renderStroke(samples, parameters, { width: side, height: side });
}

/** Returns the alpha that differs from the mapped pixel's, as a fraction of all alpha. */
function getAsymmetry(raster, mapPixel) {
  const indexes = createRange(0, raster.width);
  const differences = indexes.flatMap((y) =>
    indexes.map((x) => Math.abs(raster.getAlpha(x, y) - raster.getAlpha(...mapPixel(x, y)))),
  );
  return getSum(differences) / getSum(raster.getAlphas());
}

describe.each([200, 201])("on a canvas of %d px", (side) => {
  it.each(["roundBrush", "softAirbrush", "broadNib", "chiselMarker"])(
    "mirrors %s across the vertical axis",
    (brushId) => {
      const raster = renderSymmetricStroke({ brushId, side, mode: "vertical" });

      expect(getAsymmetry(raster, (x, y) => [side - 1 - x, y])).toBeLessThan(0.015);
    },
  );

  it.each(["roundBrush", "softAirbrush"])("mirrors %s across the horizontal axis", (brushId) => {
    const raster = renderSymmetricStroke({ brushId, side, mode: "horizontal" });

    expect(getAsymmetry(raster, (x, y) => [x, side - 1 - y])).toBeLessThan(0.015);
  });
});

it("paints in all four quadrants with both axes", () => {
  const raster = renderSymmetricStroke({ mode: "both" });

  const alphas = [25, 175].flatMap((x) => [25, 175].map((y) => raster.getAlpha(x, y)));
  expect(alphas).toEqual([255, 255, 255, 255]);
});

it("mirrors across a moved center", () => {
  const raster = renderSymmetricStroke({ mode: "vertical", center: { x: 80, y: 100 } });

  expect([raster.getAlpha(135, 25), raster.getAlpha(175, 25)]).toEqual([255, 0]);
});

it.each([2, 5, 24])("repeats a stroke at %d equal angles around the center", (segmentCount) => {
  const raster = renderSymmetricStroke({ mode: "radial", segmentCount });

  const end = { x: 65 - 100, y: 60 - 100 };
  const alphas = createRange(0, segmentCount).map((index) => {
    const angle = Math.atan2(end.y, end.x) + (2 * Math.PI * index) / segmentCount;
    const radius = Math.hypot(end.x, end.y);
    return raster.getAlpha(100 + radius * Math.cos(angle), 100 + radius * Math.sin(angle));
  });
  expect(alphas).toEqual(Array(segmentCount).fill(255));
});
