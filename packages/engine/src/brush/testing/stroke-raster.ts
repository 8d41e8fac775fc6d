import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createStrokeOptions, createStylusSamples } from "@filbert/dev/samples/strokes";

import { readImagePixels, renderImage } from "../../graphics/images";
import { getBrushPreset } from "../brush-catalog";
import { Stroke } from "../stroke";

export const graphics = await loadGraphics();

/** Two tiles wide. */
export const TEST_SIZE = { width: 400, height: 160 };
export const LINE_Y = 80;

export function createBrush(brushId, overrides = {}) {
  return { ...getBrushPreset(brushId), ...overrides };
}

/** Samples 10 px apart from x = 40 to x = 360. `fields` is an object or a function of the fraction. */
export function createLineSamples(fields = {}) {
  return createStylusSamples(33, (fraction) => ({
    x: 40 + 320 * fraction,
    y: LINE_Y,
    ...(typeof fields === "function" ? fields(fraction) : fields),
  }));
}

export function createRange(start, end) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

/** Returns the absolute differences between consecutive values. */
export function getSteps(values) {
  return values.slice(1).map((value, index) => Math.abs(value - values[index]));
}

/** Premultiplied RGBA pixels. */
export class Raster {
  constructor(pixels, { width, height } = TEST_SIZE) {
    Object.assign(this, { pixels, width, height });
  }

  getPixel(x, y) {
    const offset = (Math.floor(y) * this.width + Math.floor(x)) * 4;
    return [...this.pixels.subarray(offset, offset + 4)];
  }

  getAlpha(x, y) {
    return this.getPixel(x, y)[3];
  }

  getAlphas() {
    return this.pixels.filter((_, index) => index % 4 === 3);
  }

  /** The alphas along the middle of the line that `createLineSamples` gives. */
  getLineAlphas() {
    return createRange(120, 280).map((x) => this.getAlpha(x, LINE_Y));
  }

  getColumnAlphas(x) {
    return createRange(0, this.height).map((y) => this.getAlpha(x, y));
  }

  /** The painted length of a column, counting partial coverage. */
  getLineWidth(x) {
    return getSum(this.getColumnAlphas(x)) / 255;
  }
}

export function createTestStroke(parameters, size = TEST_SIZE) {
  return new Stroke({ graphics, size, getTileImage: () => null }, createStrokeOptions(parameters));
}

export function readStroke({ buffer }) {
  const image = renderImage(graphics, buffer.size, (canvas) => {
    for (const tileIndex of buffer.tileIndexes) buffer.drawTile(canvas, tileIndex);
  });
  const raster = new Raster(readImagePixels(graphics, image), buffer.size);
  image.dispose();
  return raster;
}

export function finishStroke(stroke) {
  stroke.finish();
  const raster = readStroke(stroke);
  stroke.dispose();
  return raster;
}

export function renderStroke(samples, parameters, size = TEST_SIZE) {
  const stroke = createTestStroke(parameters, size);
  for (const sample of samples) stroke.addSamples([sample]);
  return finishStroke(stroke);
}
