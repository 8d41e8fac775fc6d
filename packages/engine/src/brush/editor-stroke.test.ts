import {
  createStrokeOptions,
  createStylusSamples,
  paintStroke,
} from "@filbert/dev/samples/strokes";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { paintRect } from "../testing/paint-rect";
import { getMaxDifference, readLayerPixel, readLayerPixels } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { EditorStroke } from "./editor-stroke";
import {
  createBrush,
  createLineSamples,
  createRange,
  getMean,
  getSteps,
  graphics,
  LINE_Y,
  Raster,
  renderStroke,
  TEST_SIZE,
} from "./testing/stroke-raster";

const CANVAS_RECT = { x: 0, y: 0, ...TEST_SIZE };
const brush = createBrush("roundBrush");
let editor;

beforeEach(async () => {
  editor = await createTestEditor(graphics, TEST_SIZE);
});

afterEach(() => editor.discard());

describe("paint and erase", () => {
  it("paints in the stroke color", () => {
    paintStroke(editor, createLineSamples(), { brush, color: "#ff0000" });

    expect(readLayerPixel(editor, 200, LINE_Y)).toEqual([255, 0, 0, 255]);
  });

  it("commits a stroke as one undo step", () => {
    paintStroke(editor, createLineSamples(), { brush });

    editor.undo();

    expect(readLayerPixels(editor).some(Boolean)).toBe(false);
  });

  it.each(["inkPen", "broadNib", "softAirbrush"])(
    "commits every pixel that %s paints",
    (brushId) => {
      const samples = createLineSamples((fraction) => ({ y: 40 + 80 * fraction }));
      const parameters = { brush: createBrush(brushId), size: 20 };

      paintStroke(editor, samples, parameters);

      const expectedPixels = renderStroke(samples, parameters).pixels;
      expect(getMaxDifference(readLayerPixels(editor), expectedPixels)).toBe(0);
    },
  );

  it("leaves no undo step when canceled", () => {
    const stroke = new EditorStroke(editor, createStrokeOptions({ brush }));
    stroke.addSamples(createLineSamples());

    stroke.cancel();

    expect(editor.store.getState().canUndo).toBe(false);
  });

  it("leaves no undo step when the stroke misses the canvas", () => {
    paintStroke(editor, createLineSamples({ y: -200 }), { brush });

    expect(editor.store.getState().canUndo).toBe(false);
  });

  it("does not darken past its opacity where it crosses itself", () => {
    const samples = createLineSamples();

    paintStroke(editor, [...samples, ...samples.toReversed()], { brush, opacity: 0.4 });

    expect(readLayerPixel(editor, 200, LINE_Y)[3]).toBe(102);
  });

  it("erases by the stroke's opacity", () => {
    paintRect(editor, CANVAS_RECT, "#ff0000");

    paintStroke(editor, createLineSamples(), { brush, tool: "erase", opacity: 0.6 });

    expect(readLayerPixel(editor, 200, LINE_Y)).toEqual([102, 0, 0, 102]);
  });
});

describe("mixing", () => {
  it.each(["watercolor", "feltTip", "highlighter", "chiselMarker"])(
    "%s in yellow over cyan only removes light",
    (brushId) => {
      paintRect(editor, CANVAS_RECT, "#00ffff");

      paintStroke(editor, createLineSamples(), { brush: createBrush(brushId), color: "#ffff00" });

      const [red, green, blue] = readLayerPixel(editor, 200, LINE_Y);
      expect([red, green]).toEqual([0, 255]);
      expect(blue).toBeLessThan(200);
    },
  );

  it.each(["feltTip", "highlighter", "chiselMarker"])(
    "%s darkens where strokes overlap",
    (brushId) => {
      function paintAndReadRedOnWhite() {
        paintStroke(editor, createLineSamples(), { brush: createBrush(brushId), color: "#60c0e0" });
        const [red, , , alpha] = readLayerPixel(editor, 200, LINE_Y);
        return red + 255 - alpha;
      }

      const firstRed = paintAndReadRedOnWhite();
      const secondRed = paintAndReadRedOnWhite();

      expect(secondRed).toBeLessThan(firstRed - 30);
    },
  );

  it("a white colored pencil adds a highlight to dark paint", () => {
    paintRect(editor, CANVAS_RECT, "#000000");

    paintStroke(editor, createLineSamples(), {
      brush: createBrush("coloredPencil"),
      color: "#ffffff",
    });

    const raster = new Raster(readLayerPixels(editor));
    const reds = createRange(120, 280).map((x) => raster.getPixel(x, LINE_Y)[0]);
    expect(getMean(reds)).toBeGreaterThan(128);
  });

  it("oil carries the color that it crosses along the stroke", () => {
    paintRect(editor, { ...CANVAS_RECT, x: 160, width: 80 }, "#ff0000");

    paintStroke(editor, createLineSamples(), {
      brush: createBrush("oilBristle"),
      color: "#0000ff",
    });

    const [redBefore, greenBefore] = readLayerPixel(editor, 100, LINE_Y);
    const [redAfter, greenAfter] = readLayerPixel(editor, 270, LINE_Y);
    expect(redBefore - greenBefore).toBe(0);
    expect(redAfter - greenAfter).toBeGreaterThan(50);
  });
});

describe("smudge", () => {
  const parameters = {
    brush: createBrush("softAirbrush"),
    tool: "smudge",
    size: 60,
    color: "#00ff00",
    opacity: 0.9,
  };
  const PAINTED_RECT = { ...CANVAS_RECT, width: 245 };

  it("drags color and alpha across a tile border", () => {
    paintRect(editor, PAINTED_RECT, "#ff0000");

    paintStroke(editor, createLineSamples(), parameters);

    const [red, , , alpha] = readLayerPixel(editor, 270, LINE_Y);
    expect(alpha).toBeGreaterThan(100);
    expect(red).toBe(alpha);
  });

  it("drags farther at a higher strength", () => {
    paintRect(editor, PAINTED_RECT, "#ff0000");

    paintStroke(editor, createLineSamples({ y: 40 }), { ...parameters, opacity: 0.3 });
    paintStroke(editor, createLineSamples({ y: 120 }), parameters);

    expect(readLayerPixel(editor, 270, 120)[3]).toBeGreaterThan(
      readLayerPixel(editor, 270, 40)[3] + 80,
    );
  });

  it("drags farther at a higher flow", () => {
    paintRect(editor, PAINTED_RECT, "#ff0000");
    const [lowFlowBrush, highFlowBrush] = [0.05, 1].map((flow) =>
      createBrush("softAirbrush", { flow }),
    );

    paintStroke(editor, createLineSamples({ y: 40 }), { ...parameters, brush: lowFlowBrush });
    paintStroke(editor, createLineSamples({ y: 120 }), { ...parameters, brush: highFlowBrush });

    expect(readLayerPixel(editor, 270, 120)[3]).toBeGreaterThan(
      readLayerPixel(editor, 270, 40)[3] + 80,
    );
  });

  it("turns a sharp edge into a gradient without bands", () => {
    paintRect(editor, PAINTED_RECT, "#ff0000");

    paintStroke(editor, createLineSamples(), { ...parameters, opacity: 0.6 });

    const raster = new Raster(readLayerPixels(editor));
    const steps = getSteps(createRange(250, 280).map((x) => raster.getAlpha(x, LINE_Y)));
    expect(Math.max(...steps)).toBeLessThan(3 * getMean(steps));
  });

  it("adds no color to an empty layer", () => {
    paintStroke(editor, createLineSamples(), parameters);

    expect(readLayerPixels(editor).some(Boolean)).toBe(false);
  });

  it("leaves an even color as it is, also when it enters from outside the canvas", () => {
    paintRect(editor, CANVAS_RECT, "#c86432");
    const expectedPixels = readLayerPixels(editor);
    const samples = createStylusSamples(30, (fraction) => ({
      x: 450 - 500 * fraction,
      y: 200 - 240 * fraction,
    }));

    paintStroke(editor, samples, parameters);

    expect(getMaxDifference(readLayerPixels(editor), expectedPixels)).toBeLessThanOrEqual(1);
  });

  it("keeps an opaque layer opaque", () => {
    paintRect(editor, CANVAS_RECT, "#ffffff");
    paintRect(editor, PAINTED_RECT, "#203040");

    paintStroke(editor, createLineSamples(), { ...parameters, opacity: 0.5 });

    expect(new Set(new Raster(readLayerPixels(editor)).getAlphas())).toEqual(new Set([255]));
  });
});
