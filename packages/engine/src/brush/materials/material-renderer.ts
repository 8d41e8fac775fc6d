import {
  BlendMode,
  type SkImage,
  type SkPaint,
  type SkShader,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../../geometry/rect";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { createImageShader } from "../../graphics/image-shader";
import { getBrushResources } from "../brush-resources";
import { drawInRegion } from "../buffer/dirty-region";
import { type TileSurface, TileSurfaces } from "../buffer/tile-surfaces";
import type { StrokeOptions } from "../stroke-options";
import { type ColorMap, NEUTRAL_GRAY } from "./color-map";
import { createMaterialFilter } from "./material-filter";

/** Turns a stroke's coverage into colored pixels, which it keeps until the coverage changes. */
export class MaterialRenderer {
  readonly shadedSurfaces: TileSurfaces;
  private readonly materialPaint: SkPaint;

  constructor(
    private readonly graphics: Graphics,
    size: Size,
    private readonly options: StrokeOptions,
    /** Replaces the stroke color. The renderer disposes it. */
    private readonly colorMap: ColorMap | null,
  ) {
    this.shadedSurfaces = new TileSurfaces(graphics, size);
    this.materialPaint = createPaint(graphics, { blendMode: BlendMode.Src });
    const color = colorMap === null ? graphics.skia.Color(options.color) : NEUTRAL_GRAY;
    const colorFilter = createMaterialFilter({ graphics, options, color });
    this.materialPaint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }

  shadeRegion(tileIndex: number, dabTile: TileSurface, region: readonly Rect[]): void {
    const { graphics, options } = this;
    const shadedTile = this.shadedSurfaces.getTile(tileIndex);
    const { textureCache } = getBrushResources(graphics);
    const texture = textureCache.getTexture(options.brush.material, dabTile.rect, options.seed);
    const dabImage = dabTile.surface.makeImageSnapshot();
    if (texture === null) {
      const { canvas, rect } = shadedTile;
      drawInRegion(canvas, region, () =>
        canvas.drawImage(dabImage, rect.x, rect.y, this.materialPaint),
      );
    } else {
      this.drawTexturedDabs(shadedTile, dabImage, texture, region);
    }
    dabImage.dispose();
    this.colorMap?.colorizeRegion(tileIndex, shadedTile, region);
  }

  dispose(): void {
    this.shadedSurfaces.dispose();
    this.materialPaint.dispose();
    this.colorMap?.dispose();
  }

  private drawTexturedDabs(
    tile: TileSurface,
    dabImage: SkImage,
    texture: SkShader,
    region: readonly Rect[],
  ): void {
    const { canvas, rect: tileRect } = tile;
    const dabShader = createImageShader(dabImage);
    const shader = this.graphics.skia.Shader.MakeBlend(BlendMode.Modulate, dabShader, texture);
    this.materialPaint.setShader(shader);
    canvas.translate(tileRect.x, tileRect.y);
    for (const rect of region) {
      const localRect = { ...rect, x: rect.x - tileRect.x, y: rect.y - tileRect.y };
      canvas.drawRect(localRect, this.materialPaint);
    }
    canvas.translate(-tileRect.x, -tileRect.y);
    // A surface copies its pixels at the next dab if a snapshot of it is still referenced.
    this.materialPaint.setShader(null);
    shader.dispose();
    dabShader.dispose();
  }
}
