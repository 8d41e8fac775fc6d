import { BlendMode, type SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { drawGroup, drawImage } from "../graphics/drawing";
import { drawBitmap } from "../tiles/draw-bitmap";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect } from "../tiles/tile-grid";
import type { ContentImage } from "../transform/content-image";
import type { EditTarget } from "./edit-target";

/** Draws what `drawEdited` draws inside the content's selection, and the content outside it. */
export function drawSelectedEdit(
  tileCache: TileCache,
  canvas: SkCanvas,
  { revision, selection, image, bounds }: EditTarget & ContentImage,
  drawEdited: () => void,
): void {
  if (selection === null) {
    drawEdited();
    return;
  }
  const { graphics } = tileCache;
  const { mask } = selection;
  function blendGroup(blendMode: BlendMode, draw: () => void): void {
    drawGroup(graphics, canvas, { blendMode, bounds: getCanvasRect(revision) }, draw);
  }
  function drawMask(): void {
    drawBitmap(tileCache, canvas, { size: revision, bitmap: mask, isSmooth: true });
  }

  // original × (1 − mask) + edited × mask
  drawImage(graphics, canvas, image, { origin: bounds, isSmooth: true });
  blendGroup(BlendMode.DstOut, drawMask);
  blendGroup(BlendMode.Plus, () => {
    drawEdited();
    blendGroup(BlendMode.DstIn, drawMask);
  });
}
