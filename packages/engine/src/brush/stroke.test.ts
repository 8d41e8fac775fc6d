import { createStylusSamples } from "@filbert/dev/samples/strokes";
import { describe, expect, it } from "vitest";

import { getMaxDifference } from "../testing/pixels";
import { createPressureCurve } from "./pressure-curve";
import {
  createBrush,
  createLineSamples,
  createRange,
  createTestStroke,
  finishStroke,
  getMean,
  getSteps,
  LINE_Y,
  readStroke,
  renderStroke,
} from "./testing/stroke-raster";

const brush = createBrush("roundBrush", {
  pressureCurve: createPressureCurve(0.5),
  stabilization: 0,
});

function createFingerLine(pixelsPerSecond) {
  return createLineSamples((fraction) => ({
    kind: "finger",
    timeMs: (320_000 * fraction) / pixelsPerSecond,
  }));
}

describe("width", () => {
  it.each([
    { pressure: 0.25, pressureSensitivity: 1, expectedWidth: 10 },
    { pressure: 1, pressureSensitivity: 1, expectedWidth: 40 },
    { pressure: 0.25, pressureSensitivity: 2, expectedWidth: 20 },
    { pressure: 0.9, pressureSensitivity: 2, expectedWidth: 40 },
  ])(
    "is $expectedWidth of 40 px at pressure $pressure and sensitivity $pressureSensitivity",
    ({ pressure, pressureSensitivity, expectedWidth }) => {
      const raster = renderStroke(createLineSamples({ pressure }), {
        brush,
        size: 40,
        pressureSensitivity,
      });

      expect(raster.getLineWidth(200)).toBeCloseTo(expectedWidth, 0);
    },
  );

  it.each([
    { speed: 300, viewScale: 1, expectedWidth: 36 },
    { speed: 1500, viewScale: 1, expectedWidth: 20 },
    { speed: 2400, viewScale: 1, expectedWidth: 12 },
    { speed: 1500, viewScale: 0.5, expectedWidth: 30 },
  ])(
    "is $expectedWidth of 40 px for a finger at $speed px/s and view scale $viewScale",
    ({ speed, viewScale, expectedWidth }) => {
      const raster = renderStroke(createFingerLine(speed), { brush, size: 40, viewScale });

      expect(raster.getLineWidth(200)).toBeCloseTo(expectedWidth, 0);
    },
  );

  it("starts a finger flick without a blob", () => {
    const raster = renderStroke(createFingerLine(2400), { brush, size: 40 });

    expect(raster.getLineWidth(41)).toBeLessThan(13);
  });

  it.each(["roundBrush", "hardAirbrush", "softAirbrush"])(
    "has no steps in a slow pressure ramp of %s",
    (brushId) => {
      const samples = createLineSamples((fraction) => ({ pressure: 0.7 + 0.3 * fraction }));

      const raster = renderStroke(samples, { brush: createBrush(brushId), size: 60 });

      const widths = createRange(90, 310).map((x) => raster.getLineWidth(x));
      expect(Math.max(...getSteps(widths))).toBeLessThan(0.8);
    },
  );
});

it("leaves gaps between the dabs of a nib that is thinner than its spacing", () => {
  const nib = createBrush("broadNib", { spacing: 0.1, angleDegrees: 0 });

  const raster = renderStroke(createLineSamples(), { brush: nib, size: 80 });

  expect(raster.getLineAlphas()).toContain(0);
});

describe("path", () => {
  it("catches up to where the pen lifted at the strongest stabilization", () => {
    const raster = renderStroke(createLineSamples(), {
      brush: { ...brush, stabilization: 10 },
      size: 4,
    });

    expect([raster.getAlpha(360, LINE_Y), raster.getAlpha(363, LINE_Y)]).toEqual([255, 0]);
  });

  it("follows the arc between the sparse samples of a fast circle", () => {
    function getCirclePoint(turns) {
      return {
        x: 200 + 70 * Math.cos(2 * Math.PI * turns),
        y: 80 + 70 * Math.sin(2 * Math.PI * turns),
      };
    }

    const raster = renderStroke(createStylusSamples(9, getCirclePoint), { brush, size: 5 });

    // A chord would pass 5.3 px inside each of these points.
    const midpoints = createRange(1, 7).map((index) => getCirclePoint((index + 0.5) / 8));
    expect(midpoints.map(({ x, y }) => raster.getAlpha(x, y))).toEqual(Array(6).fill(255));
  });

  it("paints a tap as one round dot, also with a tapered brush", () => {
    const samples = createStylusSamples(3, (fraction) => ({ x: 200 + fraction, y: LINE_Y }));

    const raster = renderStroke(samples, { brush: createBrush("inkPen"), size: 20 });

    const area = (getMean(raster.getAlphas()) * raster.width * raster.height) / 255;
    expect(area / (Math.PI * 10 ** 2)).toBeCloseTo(1, 1);
  });

  it("paints a short ink stroke longer than it is wide", () => {
    const samples = createStylusSamples(4, (fraction) => ({ x: 190 + 20 * fraction, y: LINE_Y }));

    const raster = renderStroke(samples, { brush: createBrush("inkPen"), size: 24 });

    expect(raster.getLineWidth(200)).toBeGreaterThan(2);
    expect(raster.getLineWidth(200)).toBeLessThan(15);
  });

  it.each(["finger", "stylus"])(
    "paints a continuous %s line when all timestamps are equal",
    (kind) => {
      const raster = renderStroke(createLineSamples({ kind, timeMs: 0 }), { brush, size: 20 });

      expect(Math.min(...raster.getLineAlphas())).toBe(255);
    },
  );

  it("skips a sample that is not finite", () => {
    const samples = createLineSamples();
    samples[16] = { ...samples[16], pressure: NaN };

    const raster = renderStroke(samples, { brush, size: 20 });

    expect(raster.getLineWidth(300)).toBeCloseTo(20, 0);
  });
});

describe("preview", () => {
  it.each(["inkPen", "softPencil", "watercolor", "sumiBrush", "glow"])(
    "of %s does not change when the stroke ends, apart from its end",
    (brushId) => {
      const stroke = createTestStroke({ brush: createBrush(brushId), size: 24 });
      stroke.addSamples(createLineSamples());
      const preview = readStroke(stroke);

      const result = finishStroke(stroke);

      const columns = createRange(0, 250);
      expect(
        getMaxDifference(
          columns.flatMap((x) => result.getColumnAlphas(x)),
          columns.flatMap((x) => preview.getColumnAlphas(x)),
        ),
      ).toBe(0);
    },
  );

  it.each(["charcoal", "flatAcrylic", "chiselMarker", "highlighter"])(
    "of %s, colored frame by frame, equals the stroke colored at once",
    (brushId) => {
      const samples = createStylusSamples(14, (fraction) => ({
        x: 200 + 110 * fraction,
        y: 80 + 40 * Math.sin(5 * fraction),
      }));
      const parameters = { brush: createBrush(brushId), size: 48 };
      const stroke = createTestStroke(parameters);

      for (const sample of samples) {
        stroke.addSamples([sample]);
        readStroke(stroke);
      }

      expect(
        getMaxDifference(finishStroke(stroke).pixels, renderStroke(samples, parameters).pixels),
      ).toBe(0);
    },
  );
});

describe("replaceWithPolyline", () => {
  function renderRectangle() {
    const stroke = createTestStroke({ brush: { ...brush, taper: 1, stabilization: 10 }, size: 16 });
    stroke.addSamples(createLineSamples({ pressure: 0.5 }));
    const corners = [
      [100, 30],
      [300, 30],
      [300, 130],
      [100, 130],
      [100, 30],
    ];
    stroke.replaceWithPolyline(corners.map(([x, y]) => ({ x, y })));
    return finishStroke(stroke);
  }

  it("removes the freehand line", () => {
    expect(renderRectangle().getAlpha(200, LINE_Y)).toBe(0);
  });

  it("paints every side at the freehand line's width, with no taper", () => {
    const raster = renderRectangle();

    expect([106, 200, 294].map((x) => Math.round(raster.getLineWidth(x)))).toEqual([16, 16, 16]);
  });

  it("reaches each corner exactly", () => {
    const raster = renderRectangle();

    expect([raster.getAlpha(301, 28), raster.getAlpha(295, 34)]).toEqual([255, 0]);
  });
});
