import {
  BlendMode,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { getPointBounds, inflateRect, type Size } from "../geometry/rect";
import { updateLayer } from "../layers/layer-commands";
import { blendBitmap } from "../selection/blend-bitmap";
import type { EditTarget } from "../selection/edit-target";
import { splitSelectedPixels } from "../selection/selected-pixels";
import type { Selection } from "../selection/selection";
import { createSelection } from "../selection/selection-commands";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { drawBitmap } from "../tiles/draw-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileIndexes } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { type ContentImage, renderContentImage } from "./content-image";
import { getCorners, type Placement, transferPlacement } from "./placement";
import { drawPlacedImage, prefilterImage } from "./resampling";

/** Pixels that are being transformed. They keep their original values until `placeContent`. */
export interface FloatingContent extends EditTarget, ContentImage {
  /** The layer's pixels without the floating ones. */
  readonly remainder: Bitmap;
}

/** Returns null when the target has no pixels. The caller disposes the result's image. */
export async function liftContent(
  tileCache: TileCache,
  target: EditTarget,
  options: TaskOptions = {},
): Promise<FloatingContent | null> {
  const { revision, layerId, selection } = target;
  const { inside, outside } =
    selection === null
      ? { inside: getLayer(revision, layerId).bitmap, outside: new Map() }
      : await splitSelectedPixels(
          tileCache,
          revision,
          { layerId, selection },
          getSubtaskOptions(options, 0, 0.7),
        );
  const request = { size: revision, bitmap: inside, margin: 0 };
  const content = await renderContentImage(tileCache, request, getSubtaskOptions(options, 0.7, 1));
  return content && { ...target, ...content, remainder: outside };
}

/** Draws the layer as `placeContent` would leave it, for `previewLayer`. */
export function drawFloatingContent(
  tileCache: TileCache,
  canvas: SkCanvas,
  { revision, remainder, image }: FloatingContent,
  placement: Placement,
): void {
  drawBitmap(tileCache, canvas, { size: revision, bitmap: remainder, isSmooth: true });
  drawPlacedImage(tileCache.graphics, canvas, { image, placement }, "trilinear");
}

interface ImagePlacement {
  readonly size: Size;
  /** What the image is drawn over. */
  readonly bitmap: Bitmap;
  readonly image: SkImage;
  readonly placement: Placement;
}

async function placeImage(
  tileCache: TileCache,
  { size, bitmap, image, placement }: ImagePlacement,
  options: TaskOptions,
): Promise<Bitmap> {
  const { graphics } = tileCache;
  const reducedImage = prefilterImage(graphics, image, placement);
  const placedImage = { image: reducedImage ?? image, placement };
  const source: TileSource = {
    tileIndexes: new Set(
      getTileIndexes(size, inflateRect(getPointBounds(getCorners(placement)), 1)),
    ),
    drawTile: (canvas) => drawPlacedImage(graphics, canvas, placedImage, "cubic"),
  };
  try {
    return await blendBitmap(
      tileCache,
      { size, bitmap, source, blendMode: BlendMode.SrcOver },
      options,
    );
  } finally {
    reducedImage?.dispose();
  }
}

/** Resamples the floating pixels once, and returns the revision in which they are at `placement`. */
export async function placeContent(
  tileCache: TileCache,
  { revision, layerId, remainder, image }: FloatingContent,
  placement: Placement,
  options: TaskOptions = {},
): Promise<Revision> {
  const request = { size: revision, bitmap: remainder, image, placement };
  return updateLayer(revision, layerId, { bitmap: await placeImage(tileCache, request, options) });
}

/** Returns the selection after it has followed its pixels to `placement`. */
export async function placeSelection(
  tileCache: TileCache,
  { revision: size, selection, bounds }: FloatingContent,
  placement: Placement,
  options: TaskOptions = {},
): Promise<Selection | null> {
  if (selection === null) return null;
  const imageOptions = getSubtaskOptions(options, 0, 0.2);
  const mask = await renderContentImage(
    tileCache,
    { size, bitmap: selection.mask, margin: 0 },
    imageOptions,
  );
  if (mask === null) return null;
  try {
    const maskPlacement = transferPlacement(placement, bounds, mask.bounds);
    const placedMask = await placeImage(
      tileCache,
      { size, bitmap: new Map(), image: mask.image, placement: maskPlacement },
      getSubtaskOptions(options, 0.2, 0.8),
    );
    return await createSelection(tileCache, size, placedMask, getSubtaskOptions(options, 0.8, 1));
  } finally {
    mask.image.dispose();
  }
}
