import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import { renderImage } from "../graphics/images";
import type { PointerSample } from "../input/input-event";
import type { BrushPreset } from "./brush-preset";
import { DEFAULT_PRESSURE_SENSITIVITY } from "./pressure-curve";
import { createSampleStroke } from "./sample-stroke";
import { Stroke } from "./stroke";

/** Canvas pixels per point at which a brush's default size is shown: a fitted canvas on a phone. */
const CANVAS_PIXELS_PER_POINT = 2;
/** Largest brush size, as a fraction of the image's height. */
const MAX_SIZE_FRACTION = 0.6;

/** The size is in points. */
interface StrokePreviewOptions extends Size {
  readonly brush: BrushPreset;
  readonly color: string;
  readonly pixelRatio: number;
  readonly pressureSensitivity?: number;
}

/** Returns the brush size in points. */
function getPreviewBrushSize({ brush, height }: StrokePreviewOptions): number {
  return Math.min(brush.defaultSize / CANVAS_PIXELS_PER_POINT, height * MAX_SIZE_FRACTION);
}

/** One stroke on a transparent image rather than on an artwork. */
export class StrokePreview {
  private readonly stroke: Stroke;
  private readonly pixelRatio: number;

  constructor(
    private readonly graphics: Graphics,
    options: StrokePreviewOptions,
  ) {
    const { brush, color, width, height, pixelRatio } = options;
    const size = { width: Math.ceil(width * pixelRatio), height: Math.ceil(height * pixelRatio) };
    this.pixelRatio = pixelRatio;
    this.stroke = new Stroke(
      { graphics, size, getTileImage: () => null },
      {
        brush,
        tool: "paint",
        color,
        size: getPreviewBrushSize(options) * pixelRatio,
        opacity: 1,
        pressureSensitivity: options.pressureSensitivity ?? DEFAULT_PRESSURE_SENSITIVITY,
        viewScale: 1 / pixelRatio,
        symmetry: null,
        seed: 1,
      },
    );
  }

  /** Sample positions are in points. */
  addSamples(samples: readonly PointerSample[]): void {
    const scale = this.pixelRatio;
    this.stroke.addSamples(
      samples.map((sample) => ({ ...sample, x: sample.x * scale, y: sample.y * scale })),
    );
  }

  finish(): void {
    this.stroke.finish();
  }

  /** Returns the stroke so far. The caller disposes the image. */
  renderImage(): SkImage {
    const { buffer } = this.stroke;
    return renderImage(this.graphics, buffer.size, (canvas) => {
      for (const tileIndex of buffer.tileIndexes) buffer.drawTile(canvas, tileIndex);
    });
  }

  dispose(): void {
    this.stroke.dispose();
  }
}

/** Renders `samples`, or else the sample stroke. The caller disposes the image. */
export function renderStrokeImage(
  graphics: Graphics,
  options: StrokePreviewOptions & { readonly samples?: readonly PointerSample[] },
): SkImage {
  const { width, height } = options;
  const margin = Math.max(getPreviewBrushSize(options) * 0.6, height * 0.2);
  const bounds = { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
  const preview = new StrokePreview(graphics, options);
  try {
    preview.addSamples(options.samples ?? createSampleStroke(bounds));
    preview.finish();
    return preview.renderImage();
  } finally {
    preview.dispose();
  }
}
