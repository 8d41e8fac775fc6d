import type { SkCanvas, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { createPaint, drawImageWithPaint } from "../graphics/drawing";
import { TILE_BYTE_COUNT } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";

export interface TileDrawOptions {
  readonly isSmooth: boolean;
  readonly excludedIndexes?: ReadonlySet<number>;
}

/** Owns composited images by tile index, and counts them against the tile cache's budget. */
export class TileImages {
  private readonly images = new Map<number, SkImage>();

  /** Each image is `reductionFactor` times smaller than the tile that it stands for. */
  constructor(
    private readonly tileCache: TileCache,
    private readonly reductionFactor = 1,
  ) {}

  getImage(tileIndex: number): SkImage | null {
    return this.images.get(tileIndex) ?? null;
  }

  /** Returns the indexes that have an image, least recently set first. */
  getTileIndexes(): number[] {
    return [...this.images.keys()];
  }

  /** Takes ownership of `image`, and disposes the one that it replaces. */
  setImage(tileIndex: number, image: SkImage | null): void {
    const previousCount = this.images.size;
    this.images.get(tileIndex)?.dispose();
    this.images.delete(tileIndex);
    if (image !== null) this.images.set(tileIndex, image);
    const imageByteCount = TILE_BYTE_COUNT / this.reductionFactor ** 2;
    this.tileCache.reserveBytes((this.images.size - previousCount) * imageByteCount);
  }

  deleteImages(): void {
    for (const tileIndex of this.images.keys()) this.setImage(tileIndex, null);
  }

  /**
   * Draws in artwork coordinates. Tile edges are not antialiased, so that neighbors cover each
   * device pixel exactly once, and a tile's mipmaps equal that part of the whole image's mipmaps.
   */
  drawImages(canvas: SkCanvas, size: Size, { isSmooth, excludedIndexes }: TileDrawOptions): void {
    const factor = this.reductionFactor;
    const paint = createPaint(this.tileCache.graphics);
    canvas.save();
    canvas.scale(factor, factor);
    for (const [tileIndex, image] of this.images) {
      if (excludedIndexes?.has(tileIndex)) continue;
      const { x, y } = getTileRect(size, tileIndex);
      const origin = { x: x / factor, y: y / factor };
      drawImageWithPaint(canvas, image, paint, { origin, isSmooth });
    }
    canvas.restore();
    paint.dispose();
  }
}
