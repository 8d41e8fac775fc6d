import type { SkCanvas, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import { interpolateValue } from "../geometry/scalar";
import type { Graphics } from "../graphics/graphics";
import { renderImage } from "../graphics/images";
import type { PointerSample } from "../input/input-event";
import type { BrushPreset } from "./brush-preset";
import { DEFAULT_PRESSURE_SENSITIVITY } from "./pressure-curve";
import { Stroke } from "./stroke";

const SAMPLE_COUNT = 48;
const SAMPLE_INTERVAL_MS = 16;
/** Canvas pixels per point at which a brush's default size is shown: a fitted canvas on a phone. */
const CANVAS_PIXELS_PER_POINT = 2;
/** Largest brush size, as a fraction of the image's height. */
const MAX_SIZE_FRACTION = 0.6;

/** Returns a stylus stroke along an S-curve inside `bounds`, whose pressure rises and falls. */
export function createSampleStroke(bounds: Rect): PointerSample[] {
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / SAMPLE_COUNT;
    return {
      kind: "stylus",
      x: bounds.x + bounds.width * fraction,
      y: bounds.y + (bounds.height * (1 - Math.sin(2 * Math.PI * fraction))) / 2,
      timeMs: index * SAMPLE_INTERVAL_MS,
      pressure: interpolateValue(0.2, 1, Math.sin(Math.PI * fraction)),
      altitudeAngle: Math.PI / 2,
      azimuthAngle: 0,
    };
  });
}

/** The size and the samples are in points. */
interface StrokeImageOptions extends Size {
  readonly brush: BrushPreset;
  readonly color: string;
  readonly pixelRatio: number;
  /** Defaults to the sample stroke. */
  readonly samples?: readonly PointerSample[];
}

/** Renders one stroke on a transparent image, which the caller disposes. */
export function renderStrokeImage(graphics: Graphics, options: StrokeImageOptions): SkImage {
  const { brush, color, width, height, pixelRatio } = options;
  const brushSize = Math.min(
    brush.defaultSize / CANVAS_PIXELS_PER_POINT,
    height * MAX_SIZE_FRACTION,
  );
  const margin = Math.max(brushSize * 0.6, height * 0.2);
  const bounds = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const samples = options.samples ?? createSampleStroke(bounds);
  const size = { width: Math.ceil(width * pixelRatio), height: Math.ceil(height * pixelRatio) };
  const stroke = new Stroke(
    { graphics, size, getTileImage: () => null },
    {
      brush,
      tool: "paint",
      color,
      size: brushSize * pixelRatio,
      opacity: 1,
      pressureSensitivity: DEFAULT_PRESSURE_SENSITIVITY,
      viewScale: 1 / pixelRatio,
      symmetry: null,
      seed: 1,
    },
  );
  function drawStroke(canvas: SkCanvas): void {
    for (const tileIndex of stroke.buffer.tileIndexes) stroke.buffer.drawTile(canvas, tileIndex);
  }
  try {
    stroke.addSamples(
      samples.map((sample) => ({ ...sample, x: sample.x * pixelRatio, y: sample.y * pixelRatio })),
    );
    stroke.finish();
    return renderImage(graphics, size, drawStroke);
  } finally {
    stroke.dispose();
  }
}
