import {
  BlendMode,
  type SkColor,
  type SkPaint,
  type SkShader,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../../geometry/rect";
import { createPaint } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { getBrushResources } from "../brush-resources";
import { type TileSurface, TileSurfaces } from "../buffer/tile-surfaces";
import type { StrokeOptions } from "../stroke-options";
import { getMaterialProgram, type MaterialProgram } from "./material-programs";
import { createRepeatingShader } from "./shader-cache";

/** Source-over in 8 bits stalls a few levels below full coverage, which this gain makes up. */
const COVERAGE_GAIN = 255 / 249;

/** Tiles lie on a grid, so a tile that repeats from the origin also appears at its own position. */
function createTileShader({ surface }: TileSurface): SkShader {
  const image = surface.makeImageSnapshot();
  const shader = createRepeatingShader(image);
  image.dispose();
  return shader;
}

/** Turns a stroke's coverage into colored pixels, which it keeps until the coverage changes. */
export class MaterialRenderer {
  readonly shadedSurfaces: TileSurfaces;
  private readonly program: MaterialProgram | null;
  private readonly paint: SkPaint;
  private readonly colorShader: SkShader;
  private readonly grainShader: SkShader | null;

  constructor(
    private readonly graphics: Graphics,
    size: Size,
    options: StrokeOptions,
    /** Replaces the stroke color with a color per pixel. */
    private readonly colorSurfaces: TileSurfaces | null,
  ) {
    const { material } = options.brush;
    const color = graphics.skia.Color(options.color);
    const { shaderCache } = getBrushResources(graphics);
    this.shadedSurfaces = new TileSurfaces(graphics, size);
    this.program = getMaterialProgram(options);
    this.paint = createPaint(graphics, { blendMode: BlendMode.Src });
    this.colorShader = graphics.skia.Shader.MakeColor(color);
    this.grainShader = "grain" in material ? shaderCache.createGrainShader(material.grain) : null;
    if (material.kind === "flat") this.setTintFilter(color, material.opacity);
  }

  shadeRect(tileIndex: number, dabTile: TileSurface, rect: Rect): void {
    const shader = this.createShader(tileIndex, dabTile);
    this.paint.setShader(shader);
    this.shadedSurfaces.getTile(tileIndex).canvas.drawRect(rect, this.paint);
    // A surface copies its pixels at the next dab if a snapshot of it is still referenced.
    this.paint.setShader(null);
    shader.dispose();
  }

  dispose(): void {
    this.shadedSurfaces.dispose();
    this.paint.dispose();
    this.colorShader.dispose();
    this.grainShader?.dispose();
  }

  private createShader(tileIndex: number, dabTile: TileSurface): SkShader {
    const dabShader = createTileShader(dabTile);
    if (this.program === null) return dabShader;

    const tileColorShader =
      this.colorSurfaces && createTileShader(this.colorSurfaces.getTile(tileIndex));
    const children = [dabShader, tileColorShader ?? this.colorShader];
    if (this.grainShader !== null) children.push(this.grainShader);
    const effect = getBrushResources(this.graphics).shaderCache.getEffect(this.program.source);
    const shader = effect.makeShaderWithChildren(this.program.uniforms, children);
    dabShader.dispose();
    tileColorShader?.dispose();
    return shader;
  }

  private setTintFilter(color: SkColor, opacity: number): void {
    const colorRows = [...color.subarray(0, 3)].flatMap((channel) => [0, 0, 0, 0, channel]);
    const alphaRow = [0, 0, 0, opacity * COVERAGE_GAIN, 0];
    const colorFilter = this.graphics.skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow]);
    this.paint.setColorFilter(colorFilter);
    colorFilter.dispose();
  }
}
