import {
  BlendMode,
  type SkColor,
  type SkPaint,
  VertexMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Point } from "../../geometry/point";
import { getPointBounds, type Rect, type Size } from "../../geometry/rect";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getTileIndexes } from "../../tiles/tile-grid";
import { drawInRegion } from "../buffer/dirty-region";
import { type TileSurface, TileSurfaces } from "../buffer/tile-surfaces";

/** The gray that takes a map's color unchanged. A lighter or darker gray lightens or darkens it. */
export const NEUTRAL_GRAY = Float32Array.of(0.5, 0.5, 0.5, 1);

export interface ColorVertex extends Point {
  readonly color: SkColor;
}

/** The opaque color of a stroke's paint at each pixel, for a brush that picks up color. */
export class ColorMap {
  private readonly surfaces: TileSurfaces;
  private readonly meshPaint: SkPaint;
  private readonly copyPaint: SkPaint;
  private readonly tonePaint: SkPaint;
  private readonly alphaPaint: SkPaint;

  constructor(
    private readonly graphics: Graphics,
    private readonly size: Size,
    initialColor: SkColor,
  ) {
    this.surfaces = new TileSurfaces(graphics, size, ({ canvas }) => canvas.clear(initialColor));
    this.meshPaint = createPaint(graphics);
    this.copyPaint = createPaint(graphics, { blendMode: BlendMode.Src });
    this.tonePaint = createPaint(graphics, { blendMode: BlendMode.HardLight });
    this.alphaPaint = createPaint(graphics, { blendMode: BlendMode.DstIn });
  }

  /** Blends a triangle strip onto the map, interpolating the colors of its vertices. */
  drawTriangleStrip(vertices: ColorVertex[]): void {
    const colors = vertices.map(({ color }) => color);
    const mesh = this.graphics.skia.MakeVertices(VertexMode.TriangleStrip, vertices, null, colors);
    for (const tileIndex of getTileIndexes(this.size, getPointBounds(vertices))) {
      // Dst takes the vertex colors rather than the paint's color.
      this.surfaces.getTile(tileIndex).canvas.drawVertices(mesh, BlendMode.Dst, this.meshPaint);
    }
    mesh.dispose();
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
    const { surfaces, meshPaint, copyPaint, tonePaint, alphaPaint } = this;
    for (const resource of [surfaces, meshPaint, copyPaint, tonePaint, alphaPaint]) {
      resource.dispose();
    }
  }
}
