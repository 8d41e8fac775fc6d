import type { SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { clipCanvas } from "../graphics/drawing";
import { readSurfacePixels, renderToSurface } from "../graphics/images";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { type Bitmap, type Tile, TILE_SIZE } from "./tile";
import type { TileCache } from "./tile-cache";
import { getClippedTileRect } from "./tile-grid";
import type { TileSource } from "./tile-source";

const TILE_DIMENSIONS = { width: TILE_SIZE, height: TILE_SIZE };

/** Coprime to TILE_SIZE, so that the sampled pixels spread over every column. */
const SAMPLING_STRIDE = 97;

function hasVisiblePixel(pixels: Int32Array, stride: number): boolean {
  for (let index = 0; index < pixels.length; index += stride) {
    if (pixels[index] !== 0) return true;
  }
  return false;
}

function isTransparent(surface: SkSurface): boolean {
  const bytes = readSurfacePixels(surface, TILE_DIMENSIONS);
  const pixels = new Int32Array(bytes.buffer, bytes.byteOffset, TILE_SIZE * TILE_SIZE);
  // Hermes has no JIT, so a sparse pass, which finds almost any stroke, precedes the full one.
  return !hasVisiblePixel(pixels, SAMPLING_STRIDE) && !hasVisiblePixel(pixels, 1);
}

class BitmapBuilder {
  readonly bitmap: Map<number, Tile>;
  private readonly tilesByKey = new Map<string, Tile | null>();

  constructor(
    private readonly tileCache: TileCache,
    private readonly size: Size,
    private readonly source: TileSource,
    base: Bitmap | undefined,
  ) {
    this.bitmap = new Map(base);
  }

  buildTile(tileIndex: number): void {
    const { width, height } = getClippedTileRect(this.size, tileIndex);
    const key = `${width}:${height}:${this.source.getTileKey?.(tileIndex) ?? tileIndex}`;
    if (!this.tilesByKey.has(key)) this.tilesByKey.set(key, this.renderTile(tileIndex));
    const tile = this.tilesByKey.get(key);
    if (tile) this.bitmap.set(tileIndex, tile);
    else this.bitmap.delete(tileIndex);
  }

  private renderTile(tileIndex: number): Tile | null {
    const rect = getClippedTileRect(this.size, tileIndex);
    const canBeTransparent = this.source.canBeTransparent?.(tileIndex) ?? true;
    const image = renderToSurface(
      this.tileCache.graphics,
      TILE_DIMENSIONS,
      (canvas) => {
        canvas.translate(-rect.x, -rect.y);
        clipCanvas(canvas, rect);
        this.source.drawTile(canvas, tileIndex);
      },
      (surface) =>
        canBeTransparent && isTransparent(surface) ? null : surface.makeImageSnapshot(),
    );
    return image && this.tileCache.addTile(image);
  }
}

/** Renders `source` into tiles. `base` supplies the positions outside `source.tileIndexes`. */
export function buildBitmap(
  tileCache: TileCache,
  size: Size,
  source: TileSource,
  base?: Bitmap,
): Bitmap {
  tileCache.assertCapacity(source.tileIndexes.size);
  const builder = new BitmapBuilder(tileCache, size, source, base);
  for (const tileIndex of source.tileIndexes) builder.buildTile(tileIndex);
  return builder.bitmap;
}

/** Like buildBitmap, but yields between time slices and waits for tile writes when over budget. */
export async function buildBitmapInSlices(
  tileCache: TileCache,
  size: Size,
  source: TileSource,
  options: TaskOptions & { readonly base?: Bitmap } = {},
): Promise<Bitmap> {
  const builder = new BitmapBuilder(tileCache, size, source, options.base);
  await processInSlices(
    [...source.tileIndexes],
    async (tileIndex) => {
      await source.prepareTile?.(tileIndex);
      await tileCache.waitForCapacity();
      builder.buildTile(tileIndex);
    },
    options,
  );
  return builder.bitmap;
}
