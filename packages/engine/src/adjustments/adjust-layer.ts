import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { inflateRect } from "../geometry/rect";
import { createPaint, drawGroup, drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { applyPaintInSlices } from "../paint/apply-paint";
import { drawSelectedEdit } from "../selection/draw-selected-edit";
import type { EditTarget } from "../selection/edit-target";
import type { TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect, getTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { type ContentImage, renderContentImage } from "../transform/content-image";
import { type Adjustments, hasColorAdjustment, isNeutral } from "./adjustments";
import { createColorShader } from "./color-shader";

/** Skia's Gaussian kernel extends three standard deviations. */
const BLUR_EXTENT_SIGMAS = 3;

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

function getBlurSigma({ blurRadius }: Adjustments): number {
  return blurRadius / 2;
}

function getBlurExtent(adjustments: Adjustments): number {
  return Math.ceil(BLUR_EXTENT_SIGMAS * getBlurSigma(adjustments));
}

function drawAdjustedImage(
  graphics: Graphics,
  canvas: SkCanvas,
  { image, bounds }: ContentImage,
  { adjustments, isSmooth }: { readonly adjustments: Adjustments; readonly isSmooth: boolean },
): void {
  const imageShader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    isSmooth ? FilterMode.Linear : FilterMode.Nearest,
    isSmooth ? MipmapMode.Linear : MipmapMode.None,
  );
  const colorShader = hasColorAdjustment(adjustments)
    ? createColorShader(graphics, imageShader, adjustments)
    : null;
  const sigma = getBlurSigma(adjustments);
  const blurFilter =
    sigma > 0 ? graphics.skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal) : null;
  const paint = createPaint(graphics);
  paint.setShader(colorShader ?? imageShader);
  paint.setImageFilter(blurFilter);
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.drawRect(inflateRect({ ...bounds, x: 0, y: 0 }, getBlurExtent(adjustments)), paint);
  canvas.restore();
  for (const resource of [paint, blurFilter, colorShader, imageShader]) resource?.dispose();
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
    drawAdjustedImage(graphics, canvas, content, { adjustments, isSmooth: true });
  }
  function drawAlphaLocked(): void {
    drawImage(graphics, canvas, image, { origin: bounds, isSmooth: true });
    const style = { blendMode: BlendMode.SrcATop, isOpaque: true, bounds: getCanvasRect(revision) };
    drawGroup(graphics, canvas, style, drawUnlocked);
  }

  const drawAdjusted = getLayer(revision, layerId).alphaLock ? drawAlphaLocked : drawUnlocked;
  drawSelectedEdit(tileCache, canvas, content, drawAdjusted);
}

/** Returns the content's own revision when the adjustments are neutral. */
export async function applyAdjustments(
  tileCache: TileCache,
  content: AdjustableContent,
  adjustments: Adjustments,
  options: TaskOptions = {},
): Promise<Revision> {
  const { revision, layerId, selection } = content;
  if (isNeutral(adjustments)) return revision;
  const { bitmap } = getLayer(revision, layerId);
  const blurExtent = getBlurExtent(adjustments);
  const tileIndexes = [...bitmap.keys()].flatMap((tileIndex) =>
    getTileIndexes(revision, inflateRect(getTileRect(revision, tileIndex), blurExtent)),
  );
  const source: TileSource = {
    tileIndexes: new Set(tileIndexes),
    // Without blur, a tile that is shared between positions is adjusted once and stays shared.
    getTileKey: blurExtent > 0 ? undefined : (tileIndex) => bitmap.get(tileIndex)?.id ?? "",
    drawTile: (canvas) =>
      drawAdjustedImage(tileCache.graphics, canvas, content, { adjustments, isSmooth: false }),
  };
  return applyPaintInSlices(
    tileCache,
    revision,
    { layerId, source, mode: "replace", opacity: 1, selection: selection?.mask ?? null },
    options,
  );
}
