import {
  BlendMode,
  type SkColor,
  type SkPaint,
  StrokeCap,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Point } from "../../geometry/point";
import { getPointBounds, inflateRect, type Rect, type Size } from "../../geometry/rect";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getTileIndexes } from "../../tiles/tile-grid";
import { drawInRegion } from "../buffer/dirty-region";
import { type TileSurface, TileSurfaces } from "../buffer/tile-surfaces";

/** The gray that takes a map's color unchanged. A lighter or darker gray lightens or darkens it. */
export const NEUTRAL_GRAY = Float32Array.of(0.5, 0.5, 0.5, 1);

/** The opaque color of a stroke's paint at each pixel, for a brush that picks up color. */
export class ColorMap {
  private readonly surfaces: TileSurfaces;
  private readonly linePaint: SkPaint;
  private readonly copyPaint: SkPaint;
  private readonly tonePaint: SkPaint;
  private readonly alphaPaint: SkPaint;
  private lineWidth = 0;

  constructor(
    graphics: Graphics,
    private readonly size: Size,
    initialColor: SkColor,
  ) {
    this.surfaces = new TileSurfaces(graphics, size, ({ canvas }) => canvas.clear(initialColor));
    this.linePaint = graphics.skia.Paint();
    this.linePaint.setStrokeCap(StrokeCap.Round);
    this.copyPaint = createPaint(graphics, { blendMode: BlendMode.Src });
    this.tonePaint = createPaint(graphics, { blendMode: BlendMode.HardLight });
    this.alphaPaint = createPaint(graphics, { blendMode: BlendMode.DstIn });
  }

  setLineWidth(width: number): void {
    this.lineWidth = width;
    this.linePaint.setStrokeWidth(width);
  }

  drawLine(start: Point, end: Point, color: SkColor): void {
    const bounds = inflateRect(getPointBounds([start, end]), this.lineWidth / 2 + 1);
    this.linePaint.setColor(color);
    for (const tileIndex of getTileIndexes(this.size, bounds)) {
      const { canvas } = this.surfaces.getTile(tileIndex);
      canvas.drawLine(start.x, start.y, end.x, end.y, this.linePaint);
    }
  }

  /** Gives the gray pixels of `tile` in `region` the map's colors, keeping their tone and alpha. */
  colorizeRegion(tileIndex: number, tile: TileSurface, region: readonly Rect[]): void {
    const { surface, canvas, rect } = tile;
    const grayImage = surface.makeImageSnapshot();
    const colorImage = this.surfaces.getTile(tileIndex).surface.makeImageSnapshot();
    drawInRegion(canvas, region, () => {
      canvas.drawImage(colorImage, rect.x, rect.y, this.copyPaint);
      canvas.drawImage(grayImage, rect.x, rect.y, this.tonePaint);
      canvas.drawImage(grayImage, rect.x, rect.y, this.alphaPaint);
    });
    grayImage.dispose();
    colorImage.dispose();
  }

  dispose(): void {
    const { surfaces, linePaint, copyPaint, tonePaint, alphaPaint } = this;
    for (const resource of [surfaces, linePaint, copyPaint, tonePaint, alphaPaint]) {
      resource.dispose();
    }
  }
}
