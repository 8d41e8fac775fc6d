import { BlendMode } from "@shopify/react-native-skia/lib/module/skia/types";

import {
  areSizesEqual,
  getPointBounds,
  inflateRect,
  intersectRects,
  type Rect,
  type Size,
  unionRects,
} from "../geometry/rect";
import { blendBitmap } from "../selection/blend-bitmap";
import type { TaskOptions } from "../tasks/task";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import type { ContentImage } from "./content-image";
import { getCorners, getSourceBounds, type Placement } from "./placement";
import { drawPlacedImage, prefilterImage, type ResamplingFilter } from "./resampling";

/** How far a filter reads, in pixels of the source or of the result, whichever are larger. */
const FILTER_REACH = 5;

interface ImagePlacement extends ContentImage {
  readonly size: Size;
  /** What the image is drawn over. */
  readonly destination: Bitmap;
  /** The tiles that the image was made from. */
  readonly sourceTiles: Bitmap;
  /** For a mask, those of `sourceTiles` that are not opaque. What the others cover shares one tile. */
  readonly partialTiles?: Bitmap;
  readonly placement: Placement;
  readonly filter: ResamplingFilter;
}

/** Returns `destination` with the image resampled onto it, skipping the tiles that stay empty. */
export async function placeImage(
  tileCache: TileCache,
  request: ImagePlacement,
  options: TaskOptions,
): Promise<Bitmap> {
  const { graphics } = tileCache;
  const { size, image, bounds, sourceTiles, partialTiles = sourceTiles, placement } = request;

  function getSourceRect(tileIndex: number): Rect {
    const rect = inflateRect(getTileRect(size, tileIndex), FILTER_REACH);
    return inflateRect(getSourceBounds(placement, bounds, rect), FILTER_REACH);
  }
  function hasPixels(tileIndex: number): boolean {
    const rect = intersectRects(getSourceRect(tileIndex), bounds);
    return rect !== null && getTileIndexes(size, rect).some((index) => sourceTiles.has(index));
  }
  function isSolid(tileIndex: number): boolean {
    const rect = getSourceRect(tileIndex);
    const isInsideImage = areSizesEqual(unionRects(bounds, rect), bounds);
    return (
      isInsideImage &&
      getTileIndexes(size, rect).every(
        (index) => sourceTiles.has(index) && !partialTiles.has(index),
      )
    );
  }

  const reducedImage = prefilterImage(graphics, image, placement);
  const placedImage = { image: reducedImage ?? image, placement };
  const source: TileSource = {
    tileIndexes: new Set(
      getTileIndexes(size, inflateRect(getPointBounds(getCorners(placement)), 1)).filter(hasPixels),
    ),
    getTileKey: (tileIndex) => (isSolid(tileIndex) ? "solid" : String(tileIndex)),
    drawTile: (canvas) => drawPlacedImage(graphics, canvas, placedImage, request.filter),
  };
  try {
    const blend = {
      size,
      bitmap: request.destination,
      source,
      blendMode: BlendMode.SrcOver,
    } as const;
    return await blendBitmap(tileCache, blend, options);
  } finally {
    reducedImage?.dispose();
  }
}
