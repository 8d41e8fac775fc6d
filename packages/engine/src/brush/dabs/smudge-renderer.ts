import {
  BlendMode,
  type SkImage,
  type SkPaint,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { intersectRects, type Rect } from "../../geometry/rect";
import { interpolateValue } from "../../geometry/scalar";
import { clipCanvas, createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import { getCanvasRect, getTileIndexes } from "../../tiles/tile-grid";
import { getBrushResources } from "../brush-resources";
import type { StrokeBuffer } from "../buffer/stroke-buffer";
import { drawTileSurface } from "../buffer/tile-surfaces";
import { getDitherValue } from "../random";
import type { StrokeOptions } from "../stroke-options";
import type { Stamp } from "../tips/tip-cache";
import type { Dab, DabRenderer } from "./dab";

/** How far behind a dab its source lies, in distances to the previous dab. */
const REACH_RANGE = [0.25, 1.75] as const;
/** Keeps a brush that paints with a low flow, such as an airbrush, a useful smudger. */
const FLOW_EXPONENT = 0.25;

/**
 * Drags pixels along the stroke. The buffer starts as a copy of the layer, and each dab mixes in the
 * pixels behind it: result = destination × (1 − mask) + source × mask.
 */
export class SmudgeRenderer implements DabRenderer {
  private readonly maskPaint: SkPaint;
  private readonly removePaint: SkPaint;
  private readonly addPaint: SkPaint;

  constructor(
    private readonly graphics: Graphics,
    private readonly buffer: StrokeBuffer,
    private readonly options: StrokeOptions,
  ) {
    const opacity = options.opacity * options.brush.flow ** FLOW_EXPONENT;
    this.maskPaint = createPaint(graphics, { blendMode: BlendMode.DstIn, opacity });
    this.removePaint = createPaint(graphics, { blendMode: BlendMode.DstOut, opacity });
    this.addPaint = createPaint(graphics, { blendMode: BlendMode.Plus });
  }

  drawDabs(dabs: readonly Dab[], previousDab: Dab | null): void {
    let start = previousDab;
    for (const end of dabs) {
      if (start !== null) this.dragPixels(start, end);
      start = end;
    }
  }

  dispose(): void {
    for (const paint of [this.maskPaint, this.removePaint, this.addPaint]) paint.dispose();
  }

  private dragPixels(start: Dab, end: Dab): void {
    const { graphics, buffer, options } = this;
    // Equal offsets would repeat a sharp edge at equal distances, as bands.
    const reach = interpolateValue(...REACH_RANGE, getDitherValue(end.index));
    const offsetX = Math.round(end.x) - Math.round(interpolateValue(end.x, start.x, reach));
    const offsetY = Math.round(end.y) - Math.round(interpolateValue(end.y, start.y, reach));
    const stamp = getBrushResources(graphics).tipCache.getStamp(
      options.brush.tip,
      end,
      options.seed,
    );
    const sourceStamp = { ...stamp, x: stamp.x - offsetX, y: stamp.y - offsetY };
    // Nothing lies beyond the canvas, so no transparency is dragged in from there.
    const sourceRect = intersectRects(
      { x: sourceStamp.x, y: sourceStamp.y, width: stamp.side, height: stamp.side },
      getCanvasRect(buffer.size),
    );
    if (sourceRect === null) return;

    const patch = this.copyMaskedPixels(sourceRect, sourceStamp);
    const destinationRect = { ...sourceRect, x: sourceRect.x + offsetX, y: sourceRect.y + offsetY };
    for (const { canvas } of buffer.editTiles([destinationRect])) {
      canvas.save();
      clipCanvas(canvas, destinationRect);
      canvas.drawImage(stamp.image, stamp.x, stamp.y, this.removePaint);
      canvas.drawImage(patch, destinationRect.x, destinationRect.y, this.addPaint);
      canvas.restore();
    }
    patch.dispose();
  }

  private copyMaskedPixels(rect: Rect, mask: Stamp): SkImage {
    const { size, dabSurfaces } = this.buffer;
    return renderImage(this.graphics, rect, (canvas) => {
      canvas.translate(-rect.x, -rect.y);
      for (const tileIndex of getTileIndexes(size, rect)) {
        drawTileSurface(canvas, dabSurfaces.getTile(tileIndex));
      }
      canvas.drawImage(mask.image, mask.x, mask.y, this.maskPaint);
    });
  }
}
