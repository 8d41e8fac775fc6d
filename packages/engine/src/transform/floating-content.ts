import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { updateLayer } from "../layers/layer-commands";
import type { EditTarget } from "../selection/edit-target";
import { findPartialTiles, splitSelectedPixels } from "../selection/selected-pixels";
import type { Selection } from "../selection/selection";
import { createSelection } from "../selection/selection-commands";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { drawBitmap } from "../tiles/draw-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { type ContentImage, renderContentImage } from "./content-image";
import { placeImage } from "./place-image";
import { type Placement, transferPlacement } from "./placement";
import { drawPlacedImage } from "./resampling";

/** Pixels that are being transformed. They keep their original values until `placeContent`. */
export interface FloatingContent extends EditTarget, ContentImage {
  /** The floating pixels where they were lifted. */
  readonly sourceTiles: Bitmap;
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
  return content && { ...target, ...content, sourceTiles: inside, remainder: outside };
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

/** Resamples the floating pixels once, and returns the revision in which they are at `placement`. */
export async function placeContent(
  tileCache: TileCache,
  content: FloatingContent,
  placement: Placement,
  options: TaskOptions = {},
): Promise<Revision> {
  const { revision, layerId, remainder } = content;
  const bitmap = await placeImage(
    tileCache,
    { ...content, size: revision, destination: remainder, placement, filter: "cubic" },
    options,
  );
  return updateLayer(revision, layerId, { bitmap });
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
    const { signal } = options;
    const partialTiles = await findPartialTiles(tileCache, size, selection.mask, { signal });
    const placedMask = await placeImage(
      tileCache,
      {
        ...mask,
        size,
        destination: new Map(),
        sourceTiles: selection.mask,
        partialTiles,
        placement: transferPlacement(placement, bounds, mask.bounds),
        filter: "bilinear",
      },
      getSubtaskOptions(options, 0.2, 0.8),
    );
    return await createSelection(tileCache, size, placedMask, getSubtaskOptions(options, 0.8, 1));
  } finally {
    mask.image.dispose();
  }
}
