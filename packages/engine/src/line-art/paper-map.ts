import { AlphaType, type SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { processRows } from "../fill/region";
import { getDoublingSteps } from "../fill/region-morphology";
import type { Point } from "../geometry/point";
import type { Rect, Size } from "../geometry/rect";
import { getReductionFactor, reduceImage } from "../graphics/downscale";
import { copyImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { createPixelImage, readSurfacePixels } from "../graphics/images";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { renderBitmapRegion } from "../tiles/draw-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";

/** The sketch's longer side has between this many cells and twice as many, unless it is small. */
const MIN_CELLS_PER_SIDE = 192;
/** A dark area that is wider than this fraction of the sketch's longer side is a shadow. */
const MAX_MARK_WIDTH_RATIO = 0.06;

interface PaperRequest {
  readonly size: Size;
  readonly bitmap: Bitmap;
  /** The part of the canvas that the sketch covers. */
  readonly bounds: Rect;
}

/** The paper as it is lit, without what is drawn on it, as a coarse grid. */
export interface PaperMap extends Size {
  /** From 0 to 255 in row-major order, and 0 where there is no paper. */
  readonly luminances: Uint8Array;
  /** The canvas position of the first cell's corner. */
  readonly origin: Point;
  /** The side of a grid cell in canvas pixels. */
  readonly cellSize: number;
}

export function getLuminance(red = 0, green = 0, blue = 0): number {
  return (red + green + blue) / 3;
}

/** Returns the mean color of each cell as unpremultiplied RGBA bytes. */
async function readCellColors(
  tileCache: TileCache,
  { size, bitmap }: PaperRequest,
  map: PaperMap,
  options: TaskOptions,
): Promise<Uint8Array> {
  const { graphics } = tileCache;
  const surface = graphics.createSurface(map.width, map.height);
  function reduceTile(tileIndex: number): void {
    const rect = getTileRect(size, tileIndex);
    const tileImage = renderBitmapRegion(tileCache, { size, bitmap, rect });
    const image = reduceImage(graphics, tileImage, map.cellSize);
    const origin = {
      x: (rect.x - map.origin.x) / map.cellSize,
      y: (rect.y - map.origin.y) / map.cellSize,
    };
    copyImage(graphics, surface.getCanvas(), image, origin);
    image.dispose();
  }
  try {
    await processInSlices([...bitmap.keys()], reduceTile, options);
    return readSurfacePixels(surface, map, AlphaType.Unpremul);
  } finally {
    surface.dispose();
  }
}

/** The dilation spreads `margin` cells right and down, and the erosion takes them back. */
async function applyClosing({ width, luminances }: PaperMap, margin: number, options: TaskOptions) {
  function dilateValues(offset: number): void {
    for (let index = luminances.length - 1; index >= offset; index--) {
      const value = luminances[index - offset] ?? 0;
      if (value > (luminances[index] ?? 0)) luminances[index] = value;
    }
  }
  function erodeValues(offset: number): void {
    for (let index = 0, end = luminances.length - offset; index < end; index++) {
      const value = luminances[index + offset] ?? 0;
      if (value < (luminances[index] ?? 0)) luminances[index] = value;
    }
  }
  const offsets = getDoublingSteps(margin).flatMap((step) => [step, step * width]);
  await processInSlices(offsets, dilateValues, getSubtaskOptions(options, 0, 0.5));
  await processInSlices(offsets, erodeValues, getSubtaskOptions(options, 0.5, 1));
}

/**
 * Removes the marks from a sketch by morphological closing, which unlike a blur keeps the edges of
 * shadows in position.
 */
export async function estimatePaper(
  tileCache: TileCache,
  request: PaperRequest,
  options: TaskOptions,
): Promise<PaperMap> {
  const { bounds } = request;
  const longerSide = Math.max(bounds.width, bounds.height);
  const cellSize = getReductionFactor(Math.min(1 / 2, MIN_CELLS_PER_SIDE / longerSide));
  const margin = Math.ceil((longerSide * MAX_MARK_WIDTH_RATIO) / cellSize);
  const origin = { x: bounds.x - (bounds.x % cellSize), y: bounds.y - (bounds.y % cellSize) };
  const width = Math.ceil(bounds.width / cellSize) + 1 + margin;
  const height = Math.ceil(bounds.height / cellSize) + 1 + margin;
  const map = { width, height, origin, cellSize, luminances: new Uint8Array(width * height) };

  const bytes = await readCellColors(tileCache, request, map, getSubtaskOptions(options, 0, 0.6));
  function convertRow(row: number): void {
    for (let index = row * width; index < (row + 1) * width; index++) {
      const offset = 4 * index;
      map.luminances[index] = getLuminance(bytes[offset], bytes[offset + 1], bytes[offset + 2]);
    }
  }
  await processRows(0, height, convertRow, getSubtaskOptions(options, 0.6, 0.7));
  await applyClosing(map, margin, getSubtaskOptions(options, 0.7, 1));
  return map;
}

/** Returns the paper's luminance at a canvas position inside the sketch, from 0 to 255. */
export function getPaperLuminance(map: PaperMap, { x, y }: Point): number {
  const column = Math.floor((x - map.origin.x) / map.cellSize);
  const row = Math.floor((y - map.origin.y) / map.cellSize);
  return map.luminances[row * map.width + column] ?? 0;
}

/** Returns one gray pixel per cell, transparent without paper. The caller disposes the image. */
export function createPaperImage(graphics: Graphics, map: PaperMap): SkImage {
  const pixels = new Int32Array(map.luminances).map((luminance) =>
    luminance === 0 ? TRANSPARENT_PIXEL : 0xff000000 | (luminance * 0x010101),
  );
  return createPixelImage(graphics, pixels, map);
}
