import {
  BlendMode,
  type SkPaint,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";
import type { Layer as PsdLayer, LayerMaskData, LayerVectorMask } from "ag-psd";

import { areSizesEqual, inflateRect, type Size, unionRects } from "../../geometry/rect";
import { clipCanvas, createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getCanvasRect } from "../../tiles/tile-grid";
import { getSourceContent } from "./layer-content";
import { type Painter, RasterPainter } from "./raster-painter";
import { getMaskRaster, type Raster } from "./rasters";
import { drawVectorMask } from "./vector-mask";

/** The cost of blurring one tile grows with the square of the feather. */
export const MAX_FEATHER_PX = 100;
/** The distance, in standard deviations, beyond which a Gaussian blur has no visible effect. */
const BLUR_EXTENT = 3;

export interface Mask {
  /** From 0, which hides nothing, to 1. */
  readonly density: number;
  readonly featherPx: number;
  /** The coverage, from 0 to 1, outside `raster`. */
  readonly defaultCoverage: number;
  readonly raster: Raster | null;
  readonly outline: LayerVectorMask | null;
}

/** Returns the record of the mask that the artist painted, rather than one rendered from a path. */
export function getPaintedMaskData({ mask, realMask }: PsdLayer): LayerMaskData | undefined {
  return realMask ?? (mask?.fromVectorData ? undefined : mask);
}

function getPaintedMask(layer: PsdLayer): Mask | null {
  const maskData = getPaintedMaskData(layer);
  if (maskData === undefined || maskData.disabled) return null;
  const defaultCoverage = (maskData.defaultColor ?? 0) / 255;
  const raster = getMaskRaster(layer);
  if (raster === null && defaultCoverage === 1) return null;
  return {
    density: layer.mask?.userMaskDensity ?? 1,
    featherPx: layer.mask?.userMaskFeather ?? 0,
    defaultCoverage,
    raster,
    outline: null,
  };
}

function getVectorMask(layer: PsdLayer): Mask | null {
  if (layer.vectorMask === undefined || layer.vectorMask.disable) return null;
  // The stored pixels of a shape already have its outline, and its stroke extends past that.
  if (layer.vectorFill !== undefined && getSourceContent(layer).kind === "raster") return null;
  return {
    density: layer.mask?.vectorMaskDensity ?? 1,
    featherPx: layer.mask?.vectorMaskFeather ?? 0,
    defaultCoverage: 0,
    raster: null,
    outline: layer.vectorMask,
  };
}

/** Returns the enabled masks of a layer or a group. */
export function getMasks(layer: PsdLayer): Mask[] {
  return [getPaintedMask(layer), getVectorMask(layer)].filter((mask) => mask !== null);
}

/** Returns a paint that multiplies the destination's alpha by the source's gray level. */
function createMaskPaint(graphics: Graphics, density: number, sigma: number): SkPaint {
  const paint = createPaint(graphics, { blendMode: BlendMode.DstIn });
  const colorRows = Array.from({ length: 15 }, () => 0);
  const alphaRow = [density, 0, 0, 0, 1 - density];
  const colorFilter = graphics.skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow]);
  if (sigma === 0) {
    paint.setColorFilter(colorFilter);
  } else {
    const blurFilter = graphics.skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal);
    const imageFilter = graphics.skia.ImageFilter.MakeColorFilter(colorFilter, blurFilter);
    paint.setImageFilter(imageFilter);
    imageFilter.dispose();
    blurFilter.dispose();
  }
  colorFilter.dispose();
  return paint;
}

/** Returns a painter that erases what `mask` hides. */
export function createMaskPainter(
  graphics: Graphics,
  mask: Mask,
  scale: number,
  documentSize: Size,
): Painter {
  const rasterPainter = mask.raster && new RasterPainter(graphics, mask.raster, scale);
  const sigma = Math.min(mask.featherPx, MAX_FEATHER_PX);
  const margin = Math.ceil(BLUR_EXTENT * sigma);
  const paint = createMaskPaint(graphics, mask.density, sigma);
  const documentRect = getCanvasRect(documentSize);
  const rasterRect = mask.raster?.rect;
  const coversDocument =
    rasterRect && areSizesEqual(rasterRect, unionRects(rasterRect, documentRect));
  const gray = mask.defaultCoverage;
  return {
    prepareRect: async (rect) => rasterPainter?.prepareRect(inflateRect(rect, margin)),
    drawRect(canvas, rect) {
      canvas.saveLayer(paint);
      // The default coverage must not bleed in from outside the document. The color filter
      // unpremultiplies, so what stays transparent has no weight in the blur.
      if (coversDocument) clipCanvas(canvas, rasterRect);
      canvas.drawColor(Float32Array.of(gray, gray, gray, 1));
      if (mask.outline) drawVectorMask(graphics, canvas, mask.outline);
      rasterPainter?.drawRect(canvas, inflateRect(rect, margin));
      canvas.restore();
    },
    dispose() {
      rasterPainter?.dispose();
      paint.dispose();
    },
  };
}
