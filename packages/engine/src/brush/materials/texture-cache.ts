import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Point } from "../../geometry/point";
import { type DrawCallback, drawImage } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { createImageShader } from "../../graphics/image-shader";
import { renderImage } from "../../graphics/images";
import { getRandomValue } from "../random";
import type { BrushMaterial, GrainName, WashMaterial } from "./brush-material";
import { drawBroadNoise, drawGrain, GRAIN_SIZE } from "./grains";

/** Mottling is the broad noise enlarged by this factor, so it repeats after as many tiles. */
const MOTTLING_SCALE = 4;
/** Pixels around the mottling's period, which let its enlargement repeat without a seam. */
const MOTTLING_MARGIN = 1;

/** The opaque, tile-sized images that dabs are multiplied by. Each is generated on first use. */
export class TextureCache {
  private readonly images = new Map<string, SkImage>();
  private readonly shaders = new Map<SkImage, SkShader>();

  constructor(private readonly graphics: Graphics) {}

  /** Returns a borrowed shader in the tile's own coordinates, or null for a material without grain. */
  getTexture(material: BrushMaterial, tileOrigin: Point, seed: number): SkShader | null {
    if (!("grain" in material)) return null;
    const image =
      material.kind === "wash"
        ? this.getWashImage(material, tileOrigin, seed)
        : this.getGrainImage(material.grain);
    const shader = this.shaders.get(image) ?? createImageShader(image);
    this.shaders.set(image, shader);
    return shader;
  }

  private getWashImage(material: WashMaterial, tileOrigin: Point, seed: number): SkImage {
    if (material.mottling === 0) return this.getPaperImage(material.grain);

    // Each stroke starts elsewhere, or a glaze would repeat the pattern of the wash below it.
    function getMottlingOffset(position: number, axis: number): number {
      const start = Math.floor(MOTTLING_SCALE * getRandomValue(seed, 0, axis)) * GRAIN_SIZE;
      return (start + position) % (MOTTLING_SCALE * GRAIN_SIZE);
    }
    const offset = { x: getMottlingOffset(tileOrigin.x, 0), y: getMottlingOffset(tileOrigin.y, 1) };
    return this.getMottledPaperImage(material.grain, offset);
  }

  /** Returns a borrowed image: white, with the depth in blue. */
  getGrainImage(name: GrainName): SkImage {
    return this.getImage(name, GRAIN_SIZE, (canvas) => drawGrain(this.graphics, canvas, name));
  }

  /** The grain, with the broad noise in green. */
  private getPaperImage(name: GrainName): SkImage {
    return this.getImage(`${name} paper`, GRAIN_SIZE, (canvas) => {
      drawBroadNoise(this.graphics, canvas, "green");
      this.modulateByImage(canvas, this.getGrainImage(name));
    });
  }

  /** The paper, with the mottling from `offset` in red. */
  private getMottledPaperImage(name: GrainName, offset: Point): SkImage {
    const { graphics } = this;
    return this.getImage(`${name} paper ${offset.x} ${offset.y}`, GRAIN_SIZE, (canvas) => {
      const noise = this.getImage("mottling", GRAIN_SIZE + 2 * MOTTLING_MARGIN, (noiseCanvas) =>
        drawBroadNoise(graphics, noiseCanvas, "red"),
      );
      const origin = -MOTTLING_MARGIN;
      canvas.save();
      canvas.translate(-offset.x, -offset.y);
      canvas.scale(MOTTLING_SCALE, MOTTLING_SCALE);
      canvas.drawImageOptions(noise, origin, origin, FilterMode.Linear, MipmapMode.None);
      canvas.restore();
      this.modulateByImage(canvas, this.getPaperImage(name));
    });
  }

  private modulateByImage(canvas: SkCanvas, image: SkImage): void {
    drawImage(this.graphics, canvas, image, { blendMode: BlendMode.Modulate });
  }

  private getImage(key: string, side: number, draw: DrawCallback): SkImage {
    const image =
      this.images.get(key) ?? renderImage(this.graphics, { width: side, height: side }, draw);
    this.images.set(key, image);
    return image;
  }
}
