import { createStylusSamples } from "@filbert/dev/samples/strokes";
import { describe, expect, it } from "vitest";

import { BRUSH_PRESETS } from "./brush-catalog";
import { brushOverrideSchema, getBrushTuning } from "./brush-tuning";
import { createPressureCurve } from "./pressure-curve";
import { createRange, getSum, renderStroke } from "./testing/stroke-raster";

const CANVAS_SIZE = { width: 88, height: 48 };

function renderWave(brush, { pressure = 0.6, ...parameters } = {}) {
  const samples = createStylusSamples(24, (fraction) => ({
    x: 12 + 64 * fraction,
    y: 24 + 10 * Math.sin(3 * Math.PI * fraction),
    pressure,
  }));
  return renderStroke(
    samples,
    { brush, size: Math.min(brush.defaultSize, 12), ...parameters },
    CANVAS_SIZE,
  ).getAlphas();
}

/** Returns the alpha that differs, as a fraction of the heavier mark's alpha. */
function getRelativeDifference(first, second) {
  const difference = getSum(first.map((alpha, index) => Math.abs(alpha - second[index])));
  return difference / Math.max(getSum(first), getSum(second));
}

it("has 33 brushes with distinct ids", () => {
  expect(new Set(BRUSH_PRESETS.map(({ id }) => id)).size).toBe(33);
});

it("has 12 free brushes", () => {
  expect(BRUSH_PRESETS.filter(({ proOnly }) => !proOnly)).toHaveLength(12);
});

it.each(BRUSH_PRESETS.filter(({ scatter }) => scatter < 0.1))(
  "$name paints an unbroken line at 1 px",
  (brush) => {
    const samples = createStylusSamples(5, (fraction) => ({
      x: 88 * fraction,
      y: 20 + 6 * fraction,
    }));

    const raster = renderStroke(samples, { brush, size: 1 }, CANVAS_SIZE);

    const widths = createRange(30, 58).map((x) => raster.getLineWidth(x));
    expect(Math.min(...widths)).toBeGreaterThan(0.4 * Math.max(...widths));
  },
);

describe.each(BRUSH_PRESETS)("$name", (brush) => {
  it("has defaults that can be saved as an override", () => {
    const override = {
      ...getBrushTuning(brush),
      brushId: brush.id,
      updatedAt: "2027-01-01T00:00:00Z",
    };

    expect(brushOverrideSchema.parse(override)).toEqual(override);
  });

  it("paints the same pixels from the same seed", () => {
    expect(getRelativeDifference(renderWave(brush), renderWave(brush))).toBe(0);
  });

  it.each([{ size: 1 }, { pressure: 0.15 }])("leaves a visible mark at %o", (parameters) => {
    expect(Math.max(...renderWave(brush, parameters))).toBeGreaterThan(16);
  });

  it("leaves a mark for a tap at 1 px", () => {
    const tap = createStylusSamples(1, () => ({ x: 20, y: 20 }));

    expect(getSum(renderStroke(tap, { brush, size: 1 }, CANVAS_SIZE).getAlphas())).toBeGreaterThan(
      32,
    );
  });

  it.each([
    ["spacing", 0.1, 1.5],
    ["flow", 0.08, 1],
    ["taper", 0, 1],
    ["jitter", 0, 1],
    ["scatter", 0, 1],
    ["pressureCurve", createPressureCurve(0), createPressureCurve(1)],
    ["stabilization", 0, 10],
  ])("changes visibly with %s", (parameter, lowValue, highValue) => {
    const lowAlphas = renderWave({ ...brush, [parameter]: lowValue });
    const highAlphas = renderWave({ ...brush, [parameter]: highValue });

    expect(getRelativeDifference(lowAlphas, highAlphas)).toBeGreaterThan(0.15);
  });
});
