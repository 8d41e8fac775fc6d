import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { sampleBitmap } from "../fill/sampling";
import { updateLayer } from "../layers/layer-commands";
import { applyPaintInSlices } from "../paint/apply-paint";
import { findContentBounds } from "../selection/content-bounds";
import { drawSelectedEdit } from "../selection/draw-selected-edit";
import type { EditTarget } from "../selection/edit-target";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { renderContentImage } from "../transform/content-image";
import { drawLines, type Sketch } from "./line-shader";
import { findMarkedBlocks } from "./marked-blocks";
import { createPaperImage, estimatePaper } from "./paper-map";
import { hasPaintedAreas, hasPaper, measureLevels, sampleSketch } from "./sketch-levels";

export const DEFAULT_LINE_STRENGTH = 50;

export interface SketchContent extends EditTarget, Sketch {
  /** Whether the layer has areas of color, which extraction removes like paper. */
  readonly isPainted: boolean;
}

/** Returns null for a layer without paper. The caller passes the result to `disposeSketch`. */
export async function loadSketch(
  tileCache: TileCache,
  target: EditTarget,
  options: TaskOptions = {},
): Promise<SketchContent | null> {
  const size = target.revision;
  const { bitmap } = getLayer(target.revision, target.layerId);
  const pixels = sampleBitmap(tileCache, size, bitmap);
  const bounds = await findContentBounds(pixels, getSubtaskOptions(options, 0, 0.1));
  if (bounds === null) return null;
  const samples = await sampleSketch(pixels, bounds, getSubtaskOptions(options, 0.1, 0.3));
  if (!hasPaper(samples)) return null;

  const request = { size, bitmap, bounds, margin: 0 };
  const paper = await estimatePaper(tileCache, request, getSubtaskOptions(options, 0.3, 0.8));
  const levels = measureLevels(samples, paper);
  const content = await renderContentImage(tileCache, request, getSubtaskOptions(options, 0.8, 1));
  if (content === null) return null;
  const paperImage = createPaperImage(tileCache.graphics, paper);
  return { ...target, ...content, paper, paperImage, levels, isPainted: hasPaintedAreas(samples) };
}

export function disposeSketch({ image, paperImage }: Sketch): void {
  image.dispose();
  paperImage.dispose();
}

/** Draws the layer as `extractLines` would leave it, in a few calls that the GPU can replay. */
export function drawExtractionPreview(
  tileCache: TileCache,
  canvas: SkCanvas,
  sketch: SketchContent,
  strength: number,
): void {
  drawSelectedEdit(tileCache, canvas, sketch, () =>
    drawLines(tileCache.graphics, canvas, sketch, { strength, isSmooth: true }),
  );
}

/** Replaces the sketch with its lines on transparency, within the selection. */
export async function extractLines(
  tileCache: TileCache,
  sketch: SketchContent,
  strength: number,
  options: TaskOptions = {},
): Promise<Revision> {
  const { graphics } = tileCache;
  const { revision, layerId, selection } = sketch;
  const { bitmap, alphaLock } = getLayer(revision, layerId);
  const source: TileSource = {
    tileIndexes: new Set(bitmap.keys()),
    drawTile(canvas, tileIndex) {
      const rects = findMarkedBlocks(graphics, sketch, getTileRect(revision, tileIndex), strength);
      drawLines(graphics, canvas, sketch, { strength, isSmooth: false, rects });
    },
  };
  // Alpha lock would keep the paper opaque.
  const extractedRevision = await applyPaintInSlices(
    tileCache,
    updateLayer(revision, layerId, { alphaLock: false }),
    { layerId, source, mode: "replace", opacity: 1, selection: selection?.mask ?? null },
    options,
  );
  return updateLayer(extractedRevision, layerId, { alphaLock });
}

/**
 * Extracts lines at the default strength. Returns the target's own revision if it has no paper, and
 * null if that would erase paint.
 */
export async function removePaper(
  tileCache: TileCache,
  target: EditTarget,
  options: TaskOptions = {},
): Promise<Revision | null> {
  const sketch = await loadSketch(tileCache, target, getSubtaskOptions(options, 0, 0.3));
  if (sketch === null) return target.revision;
  try {
    if (sketch.isPainted) return null;
    const extractOptions = getSubtaskOptions(options, 0.3, 1);
    return await extractLines(tileCache, sketch, DEFAULT_LINE_STRENGTH, extractOptions);
  } finally {
    disposeSketch(sketch);
  }
}
