import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkColor,
  type SkPaint,
  type SkShader,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../../geometry/rect";
import { clipCanvas, createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getBrushResources } from "../brush-resources";
import { type TileSurface, TileSurfaces } from "../buffer/tile-surfaces";
import type { BrushMaterial } from "./brush-material";
import { getMaterialProgram } from "./material-programs";

/** Source-over in 8 bits stalls a few levels below full coverage, which this gain makes up. */
const COVERAGE_GAIN = 255 / 249;

function createTileShader({ surface }: TileSurface): SkShader {
  const image = surface.makeImageSnapshot();
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  image.dispose();
  return shader;
}

/** Turns a stroke's coverage into colored pixels, which it keeps until the coverage changes. */
export class MaterialRenderer {
  readonly shadedSurfaces: TileSurfaces;
  private readonly paint: SkPaint;
  private readonly grainShaders: SkShader[] = [];

  constructor(
    private readonly graphics: Graphics,
    size: Size,
    private readonly material: BrushMaterial,
    private readonly color: SkColor,
    /** Replaces `color` with a color per pixel. */
    private readonly colorSurfaces: TileSurfaces | null,
  ) {
    this.shadedSurfaces = new TileSurfaces(graphics, size);
    this.paint = createPaint(graphics, { blendMode: BlendMode.Src });
    const { shaderCache } = getBrushResources(graphics);
    if (material.kind === "flat") this.setTintFilter(material.opacity);
    if (material.kind === "pigment" || material.kind === "wash") {
      this.grainShaders.push(shaderCache.createGrainShader(material.grain, FilterMode.Nearest));
    }
    if (material.kind === "wash") {
      this.grainShaders.push(shaderCache.createGrainShader(material.grain, FilterMode.Linear));
    }
  }

  shadeRect(tileIndex: number, dabTile: TileSurface, rect: Rect): void {
    const { canvas } = this.shadedSurfaces.getTile(tileIndex);
    const shader = this.createShader(tileIndex, dabTile);
    this.paint.setShader(shader);
    canvas.save();
    clipCanvas(canvas, rect);
    canvas.translate(dabTile.rect.x, dabTile.rect.y);
    canvas.drawPaint(this.paint);
    canvas.restore();
    // A surface copies its pixels at the next dab if a snapshot of it is still referenced.
    this.paint.setShader(null);
    shader.dispose();
  }

  dispose(): void {
    for (const resource of [this.shadedSurfaces, this.paint, ...this.grainShaders])
      resource.dispose();
  }

  private createShader(tileIndex: number, dabTile: TileSurface): SkShader {
    const dabShader = createTileShader(dabTile);
    const program = getMaterialProgram(this.material);
    if (program === null) return dabShader;

    const colorShader = this.colorSurfaces
      ? createTileShader(this.colorSurfaces.getTile(tileIndex))
      : this.graphics.skia.Shader.MakeColor(this.color);
    const effect = getBrushResources(this.graphics).shaderCache.getEffect(program.source);
    const shader = effect.makeShaderWithChildren(
      [dabTile.rect.x, dabTile.rect.y, ...program.uniforms],
      [dabShader, colorShader, ...this.grainShaders],
    );
    dabShader.dispose();
    colorShader.dispose();
    return shader;
  }

  private setTintFilter(opacity: number): void {
    const colorRows = [...this.color.subarray(0, 3)].flatMap((channel) => [0, 0, 0, 0, channel]);
    const alphaRow = [0, 0, 0, opacity * COVERAGE_GAIN, 0];
    const colorFilter = this.graphics.skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow]);
    this.paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
}
