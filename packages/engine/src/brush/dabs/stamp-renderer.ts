import { BlendMode, type SkPaint } from "@shopify/react-native-skia/lib/module/skia/types";

import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import type { BrushPreset } from "../brush-preset";
import { getBrushResources } from "../brush-resources";
import type { StrokeBuffer } from "../buffer/stroke-buffer";
import { getDitherValue } from "../random";
import type { StrokeOptions } from "../stroke-options";
import type { TipCache } from "../tips/tip-cache";
import { getTipThickness } from "../tips/tip-thickness";
import type { Dab, DabRenderer } from "./dab";
import { getDabRegion } from "./dab-bounds";

/** Below this flow, source-over in 8 bits stalls far from full coverage, so dabs are added. */
const ADDITIVE_FLOW_LIMIT = 0.2;
/** Amplitude of the variation that keeps the rounding errors of faint dabs from forming rings. */
const DITHER_AMPLITUDE = 3 / 255;
/** Keeps the edge of a stroke whose dabs overlap many times from fading. */
const MIN_ADDITIVE_GAIN = 0.45;

/**
 * Returns the factor on each added dab's alpha with which one pass is as dense as one of blended
 * dabs. Without it, lowering the flow past `ADDITIVE_FLOW_LIMIT` would darken the stroke.
 */
function getAdditiveGain({ tip, flow, spacing }: BrushPreset): number {
  const tipLength = tip.shape === "round" ? (1 + tip.hardness) / 2 : getTipThickness(tip);
  const addedCoverage = (flow * tipLength) / spacing;
  const blendedCoverage = 1 - Math.exp(-addedCoverage);
  return Math.max(blendedCoverage / addedCoverage, MIN_ADDITIVE_GAIN);
}

/** Accumulates coverage by copying a cached image of the tip for each dab. */
export class StampRenderer implements DabRenderer {
  private readonly tipCache: TipCache;
  private readonly isAdditive: boolean;
  private readonly additiveGain: number;
  private readonly paint: SkPaint;
  private paintAlpha = 1;

  constructor(
    graphics: Graphics,
    private readonly buffer: StrokeBuffer,
    private readonly options: StrokeOptions,
  ) {
    const { flow, material } = options.brush;
    this.tipCache = getBrushResources(graphics).tipCache;
    this.isAdditive = material.kind === "flat" && flow < ADDITIVE_FLOW_LIMIT;
    this.additiveGain = getAdditiveGain(options.brush);
    this.paint = createPaint(graphics, {
      blendMode: this.isAdditive ? BlendMode.Plus : BlendMode.SrcOver,
    });
  }

  drawDabs(dabs: readonly Dab[]): void {
    const { options, paint } = this;
    const tiles = this.buffer.editTiles(getDabRegion(dabs, getTipThickness(options.brush.tip)));
    if (tiles.length === 0) return;
    for (const dab of dabs) {
      const alpha = this.getAlpha(dab);
      if (alpha !== this.paintAlpha) paint.setAlphaf(alpha);
      this.paintAlpha = alpha;
      const { image, x, y, side } = this.tipCache.getStamp(options.brush.tip, dab, options.seed);
      for (const { canvas, rect } of tiles) {
        const overlapsColumns = x < rect.x + rect.width && x + side > rect.x;
        const overlapsRows = y < rect.y + rect.height && y + side > rect.y;
        if (overlapsColumns && overlapsRows) canvas.drawImage(image, x, y, paint);
      }
    }
  }

  dispose(): void {
    this.paint.dispose();
  }

  private getAlpha(dab: Dab): number {
    // The smallest tip is one pixel wide, so a thinner line is drawn fainter.
    const alpha = dab.alpha * Math.min(dab.diameter, 1);
    if (!this.isAdditive) return Math.round(alpha * 255) / 255;
    const addedAlpha = alpha * this.additiveGain;
    const dither = 2 * getDitherValue(dab.index) - 1;
    return addedAlpha + dither * Math.min(addedAlpha, DITHER_AMPLITUDE);
  }
}
