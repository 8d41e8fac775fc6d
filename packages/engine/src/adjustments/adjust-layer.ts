import { BlendMode, type SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { inflateRect, intersectRects } from "../geometry/rect";
import { drawGroup, drawImage } from "../graphics/drawing";
import { applyPaintInSlices } from "../paint/apply-paint";
import { drawSelectedEdit } from "../selection/draw-selected-edit";
import type { EditTarget } from "../selection/edit-target";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect, getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { type ContentImage, renderContentImage } from "../transform/content-image";
import { drawAdjustedImage } from "./adjusted-image";
import { type Adjustments, getBlurExtent, isNeutral } from "./adjustments";
import { renderHueTable } from "./hue-table";
import { drawReducedBlur, getBlurReductionFactor, reduceContent } from "./reduced-blur";

/** For fewer pixels, rendering a hue table takes longer than it saves. */
const MIN_HUE_TABLE_PIXEL_COUNT = 1_000_000;

export interface AdjustableContent extends EditTarget, ContentImage {}

/** Returns null for an empty layer. The caller disposes the result's image. */
export async function loadAdjustableContent(
  tileCache: TileCache,
  target: EditTarget,
  options: TaskOptions = {},
): Promise<AdjustableContent | null> {
  const { bitmap } = getLayer(target.revision, target.layerId);
  // Blur repeats the image's outermost pixels, which must be transparent except at a canvas edge.
  const request = { size: target.revision, bitmap, margin: 1 };
  const content = await renderContentImage(tileCache, request, options);
  return content && { ...target, ...content };
}

/** Draws the layer as `applyAdjustments` would leave it, in a few calls that the GPU can replay. */
export function drawAdjustmentPreview(
  tileCache: TileCache,
  canvas: SkCanvas,
  content: AdjustableContent,
  adjustments: Adjustments,
): void {
  const { graphics } = tileCache;
  const { revision, layerId, image, bounds } = content;
  function drawUnlocked(): void {
    drawAdjustedImage(graphics, canvas, content, { adjustments, sampling: "trilinear" });
  }
  function drawAlphaLocked(): void {
    drawImage(graphics, canvas, image, { origin: bounds, isSmooth: true });
    const style = { blendMode: BlendMode.SrcATop, isOpaque: true, bounds: getCanvasRect(revision) };
    drawGroup(graphics, canvas, style, drawUnlocked);
  }

  const drawAdjusted = getLayer(revision, layerId).alphaLock ? drawAlphaLocked : drawUnlocked;
  drawSelectedEdit(tileCache, canvas, content, drawAdjusted);
}

/** Replaces the selected pixels that `adjustments` can change with what `drawTile` draws. */
function replacePixels(
  tileCache: TileCache,
  { revision, layerId, selection }: EditTarget,
  {
    adjustments,
    drawTile,
  }: { readonly adjustments: Adjustments; readonly drawTile: TileSource["drawTile"] },
  options: TaskOptions,
): Promise<Revision> {
  const { bitmap } = getLayer(revision, layerId);
  const blurExtent = getBlurExtent(adjustments);
  const tileIndexes = [...bitmap.keys()].flatMap((tileIndex) =>
    getTileIndexes(revision, inflateRect(getTileRect(revision, tileIndex), blurExtent)),
  );
  const source: TileSource = {
    tileIndexes: new Set(tileIndexes),
    // Without blur, a tile that is shared between positions is adjusted once and stays shared.
    getTileKey: blurExtent > 0 ? undefined : (tileIndex) => bitmap.get(tileIndex)?.id ?? "",
    drawTile,
  };
  return applyPaintInSlices(
    tileCache,
    revision,
    { layerId, source, mode: "replace", opacity: 1, selection: selection?.mask ?? null },
    options,
  );
}

async function applyWithReducedBlur(
  tileCache: TileCache,
  content: AdjustableContent,
  adjustments: Adjustments,
  options: TaskOptions,
): Promise<Revision> {
  const { graphics } = tileCache;
  const { revision, selection, bounds } = content;
  const rect = intersectRects(
    bounds,
    inflateRect(selection?.bounds ?? bounds, getBlurExtent(adjustments)),
  );
  if (rect === null) return revision;
  const reduceOptions = getSubtaskOptions(options, 0, 0.3);
  const reduced = await reduceContent(graphics, content, { adjustments, rect }, reduceOptions);
  function drawTile(canvas: SkCanvas, tileIndex: number): void {
    const { blurRadius } = adjustments;
    drawReducedBlur(graphics, canvas, reduced, {
      blurRadius,
      rect: getTileRect(revision, tileIndex),
    });
  }
  try {
    const blurOptions = getSubtaskOptions(options, 0.3, 1);
    return await replacePixels(tileCache, content, { adjustments, drawTile }, blurOptions);
  } finally {
    reduced.image.dispose();
  }
}

async function applyAtFullResolution(
  tileCache: TileCache,
  content: AdjustableContent,
  adjustments: Adjustments,
  options: TaskOptions,
): Promise<Revision> {
  const { graphics } = tileCache;
  const { width, height } = content.selection?.bounds ?? content.bounds;
  const hueTable =
    adjustments.hue !== 0 && width * height >= MIN_HUE_TABLE_PIXEL_COUNT
      ? await renderHueTable(graphics, adjustments.hue, { signal: options.signal })
      : undefined;
  function drawTile(canvas: SkCanvas): void {
    drawAdjustedImage(graphics, canvas, content, {
      adjustments,
      hueTable,
      sampling: "nearest",
      blendMode: BlendMode.Src,
    });
  }
  try {
    return await replacePixels(tileCache, content, { adjustments, drawTile }, options);
  } finally {
    hueTable?.dispose();
  }
}

/** Returns the content's own revision when the adjustments are neutral. */
export async function applyAdjustments(
  tileCache: TileCache,
  content: AdjustableContent,
  adjustments: Adjustments,
  options: TaskOptions = {},
): Promise<Revision> {
  if (isNeutral(adjustments)) return content.revision;
  if (getBlurReductionFactor(adjustments) > 1) {
    return applyWithReducedBlur(tileCache, content, adjustments, options);
  }
  return applyAtFullResolution(tileCache, content, adjustments, options);
}
