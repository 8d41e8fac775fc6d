import { createStylusSamples } from "@filbert/dev/samples/strokes";
import { describe, expect, it } from "vitest";

import {
  createBrush,
  createLineSamples,
  createRange,
  getMean,
  getSteps,
  getSum,
  LINE_Y,
  renderStroke,
} from "../testing/stroke-raster";

function renderLine(brushId, fields = {}, parameters = {}) {
  return renderStroke(createLineSamples(fields), { brush: createBrush(brushId), ...parameters });
}

/** Differences between neighbors keep the grain and drop a stroke's slow changes of tone. */
function getSlopes(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}

function getCovariance(first, second) {
  return (
    getMean(first.map((value, index) => value * second[index])) - getMean(first) * getMean(second)
  );
}

function getCorrelation(first, second) {
  return (
    getCovariance(first, second) /
    Math.sqrt(getCovariance(first, first) * getCovariance(second, second))
  );
}

describe.each(["hbPencil", "softPencil", "graphiteStick", "charcoal", "chalk"])("%s", (brushId) => {
  it("catches the same grain in another stroke from the other direction", () => {
    const samples = createLineSamples({ pressure: 0.4 });
    const parameters = { brush: createBrush(brushId) };

    const first = renderStroke(samples, parameters).getLineAlphas();
    const second = renderStroke(samples.toReversed(), { ...parameters, seed: 2 }).getLineAlphas();

    // Unrelated grains would correlate by 0 ± 0.1.
    expect(getCorrelation(getSlopes(first), getSlopes(second))).toBeGreaterThan(0.3);
  });

  it("fills in with pressure", () => {
    const light = renderLine(brushId, { pressure: 0.2 }).getLineAlphas();
    const heavy = renderLine(brushId, { pressure: 1 }).getLineAlphas();

    expect(getMean(heavy)).toBeGreaterThan(1.5 * getMean(light));
  });

  it("shades a wider band with a tilted stylus", () => {
    const upright = renderLine(brushId).getColumnAlphas(200);
    const tilted = renderLine(brushId, { altitudeAngle: 0.3 }).getColumnAlphas(200);

    expect(tilted.filter(Boolean).length).toBeGreaterThan(1.5 * upright.filter(Boolean).length);
  });
});

describe("ink", () => {
  it.each(["fineLiner", "inkPen", "brushPen"])("%s has clean edges", (brushId) => {
    const alphas = renderLine(brushId).getColumnAlphas(200);

    expect(alphas).toContain(255);
    expect(alphas.filter((alpha) => alpha > 0 && alpha < 255).length).toBeLessThanOrEqual(2);
  });

  it.each(["inkPen", "brushPen", "dryInk"])("%s tapers at both ends with a finger", (brushId) => {
    const raster = renderLine(brushId, { kind: "finger" });

    expect(raster.getLineWidth(44)).toBeLessThan(raster.getLineWidth(200) / 2);
    expect(raster.getLineWidth(355)).toBeLessThan(raster.getLineWidth(200) / 2);
  });

  it.each(["broadNib", "pointedNib"])(
    "%s is thinner rising to the right than falling",
    (brushId) => {
      const [risingArea, fallingArea] = [-1, 1].map((slope) => {
        const raster = renderLine(brushId, (fraction) => ({
          x: 150 + 100 * fraction,
          y: LINE_Y + 100 * slope * (fraction - 0.5),
        }));
        return getSum(raster.getAlphas());
      });

      expect(risingArea).toBeLessThan(0.7 * fallingArea);
    },
  );
});

describe("paint", () => {
  it("watercolor is translucent", () => {
    const alphas = renderLine("watercolor").getLineAlphas();

    expect(Math.min(...alphas)).toBeGreaterThan(25);
    expect(Math.max(...alphas)).toBeLessThan(200);
  });

  it("watercolor darkens at its edge", () => {
    const raster = renderLine("watercolor");

    const columns = createRange(120, 280).map((x) => raster.getColumnAlphas(x).filter(Boolean));
    expect(getMean(columns.map((alphas) => alphas[1]))).toBeGreaterThan(
      1.3 * getMean(columns.map((alphas) => alphas[20])),
    );
  });

  it("watercolor granulates", () => {
    expect(getMean(getSteps(renderLine("watercolor").getLineAlphas()))).toBeGreaterThan(3);
  });

  it("gouache is opaque", () => {
    expect(Math.min(...renderLine("gouache", { pressure: 0.7 }).getLineAlphas())).toBe(255);
  });

  it("gouache is matte, with nearly even color", () => {
    const raster = renderLine("gouache", {}, { color: "#808080" });

    const reds = createRange(60, 100).map((y) => raster.getPixel(200, y)[0]);
    expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(20);
  });

  it("oil has streaks that run along the stroke", () => {
    const raster = renderLine("oilBristle", {}, { color: "#808080" });

    const across = createRange(55, 105).map((y) => raster.getPixel(200, y)[0]);
    const along = createRange(175, 225).map((x) => raster.getPixel(x, LINE_Y)[0]);
    expect(getMean(getSteps(across))).toBeGreaterThan(3 * getMean(getSteps(along)));
  });
});

describe("airbrush", () => {
  function renderPasses(passCount) {
    const samples = createStylusSamples(passCount + 1, (fraction) => ({
      x: Math.round(fraction * passCount) % 2 === 0 ? 150 : 250,
      y: LINE_Y,
    }));
    return renderStroke(samples, {
      brush: createBrush("softAirbrush", { flow: 0.01, stabilization: 0 }),
      size: 48,
      color: "#c86432",
    });
  }

  it("builds to the exact color at 1% flow", () => {
    expect(renderPasses(30).getPixel(200, LINE_Y)).toEqual([200, 100, 50, 255]);
  });

  it("falls off without bands at 1% flow", () => {
    const slope = renderPasses(16)
      .getColumnAlphas(200)
      .slice(LINE_Y + 4, LINE_Y + 19);

    expect(Math.min(...getSteps(slope))).toBeGreaterThan(0);
  });

  it("gives a thin line the density of a wide one, although its dabs are merged", () => {
    const [thinDensity, wideDensity] = [6, 60].map(
      (size) => renderLine("softAirbrush", {}, { size }).getLineWidth(200) / size,
    );

    expect(Math.abs(thinDensity / wideDensity - 1)).toBeLessThan(0.1);
  });
});

describe("flow", () => {
  function measureCoverage(brushId, flow, pressure = 1) {
    const parameters = { brush: createBrush(brushId, { flow }), size: 30 };
    return getMean(renderStroke(createLineSamples({ pressure }), parameters).getLineAlphas());
  }

  it.each(["softAirbrush", "hardAirbrush", "roundBrush"])("darkens %s as it rises", (brushId) => {
    const coverages = [0.05, 0.1, 0.19, 0.2, 0.25].map((flow) => measureCoverage(brushId, flow));

    expect(Math.min(...getSlopes(coverages))).toBeGreaterThan(0);
  });

  it.each(["gouache", "oilBristle"])("darkens a light stroke of %s as it rises", (brushId) => {
    const coverages = [0.05, 0.1, 0.2, 0.3].map((flow) => measureCoverage(brushId, flow, 0.35));

    expect(Math.min(...getSlopes(coverages))).toBeGreaterThan(0);
  });

  it.each(["watercolor", "feltTip"])("dilutes %s", (brushId) => {
    expect(measureCoverage(brushId, 0.4)).toBeLessThan(0.75 * measureCoverage(brushId, 1));
  });

  it.each(["brushPen", "dryInk", "gouache", "wetWash", "oilBristle", "flatAcrylic", "oilPastel"])(
    "of 0.04 leaves a faint layer of %s",
    (brushId) => {
      expect(measureCoverage(brushId, 0.04)).toBeGreaterThan(4);
    },
  );
});

describe("soft edges", () => {
  it.each(["softAirbrush", "wetWash", "glow", "softPencil", "spray", "bokeh"])(
    "of white %s have no dark fringe",
    (brushId) => {
      const raster = renderLine(brushId, {}, { color: "#ffffff", size: 40 });

      const pixels = createRange(0, raster.height).map((y) => raster.getPixel(200, y));
      expect(pixels).toEqual(pixels.map(([, , , alpha]) => [alpha, alpha, alpha, alpha]));
    },
  );
});

describe("glow", () => {
  it("has an opaque core that is nearly white", () => {
    const pixel = renderLine("glow", {}, { color: "#0000ff" }).getPixel(200, LINE_Y);

    expect(Math.min(...pixel)).toBeGreaterThan(220);
  });

  it("has a halo in the stroke color", () => {
    const [red, , blue, alpha] = renderLine("glow", {}, { color: "#0000ff" }).getPixel(
      200,
      LINE_Y + 14,
    );

    expect([red, blue]).toEqual([0, alpha]);
    expect(alpha).toBeGreaterThan(80);
  });
});
