import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { sampleBitmap } from "../fill/sampling";
import { inflateRect, intersectRects, type Rect, type Size } from "../geometry/rect";
import { createBitmapSource } from "../paint/tile-sources";
import { findContentBounds } from "../selection/content-bounds";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect } from "../tiles/tile-grid";

/** A bitmap as one image, which can be resampled and blurred without seams between tiles. */
export interface ContentImage {
  readonly image: SkImage;
  /** The image's position on the canvas. */
  readonly bounds: Rect;
}

interface ContentImageRequest {
  readonly size: Size;
  readonly bitmap: Bitmap;
  /** Width of the transparent border to keep around the content, where the canvas has room. */
  readonly margin: number;
}

/** Returns null for a transparent bitmap. The caller disposes the image. */
export async function renderContentImage(
  tileCache: TileCache,
  { size, bitmap, margin }: ContentImageRequest,
  options: TaskOptions,
): Promise<ContentImage | null> {
  const pixels = sampleBitmap(tileCache, size, bitmap);
  const contentBounds = await findContentBounds(pixels, getSubtaskOptions(options, 0, 0.5));
  const bounds =
    contentBounds && intersectRects(inflateRect(contentBounds, margin), getCanvasRect(size));
  if (bounds === null) return null;

  const source = createBitmapSource(tileCache, size, bitmap);
  const surface = tileCache.graphics.createSurface(bounds.width, bounds.height);
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-bounds.x, -bounds.y);
    await processInSlices(
      [...source.tileIndexes],
      (tileIndex) => source.drawTile(canvas, tileIndex),
      getSubtaskOptions(options, 0.5, 1),
    );
    return { image: surface.makeImageSnapshot(), bounds };
  } finally {
    surface.dispose();
  }
}
