// Compresses a layer or the composite tile by tile, so that neither is ever uncompressed in memory.
import { AlphaType } from "@shopify/react-native-skia/lib/module/skia/types";
import type { Layer as PsdLayer } from "ag-psd";

import type { Revision } from "../artwork/revision";
import { type CompositeOptions, renderCompositeRegion } from "../compositor/render-composite";
import { type Rect, type Size, unionRects } from "../geometry/rect";
import { readImagePixels, readSurfacePixels, renderToSurface } from "../graphics/images";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import { type Bitmap, type Tile, TILE_SIZE } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect, getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";
import { type CompressedPixels, compressPixels, createLayerData, joinTiles } from "./psd-channels";

function readUnpremultipliedPixels(
  tileCache: TileCache,
  tile: Tile | undefined,
  size: Size,
): Uint8Array {
  return renderToSurface(
    tileCache.graphics,
    size,
    (canvas) => {
      if (tile !== undefined) canvas.drawImage(tileCache.getImage(tile), 0, 0);
    },
    (surface) => readSurfacePixels(surface, size, AlphaType.Unpremul),
  );
}

/** Puts white under the color of premultiplied RGBA pixels, and keeps their alpha. */
function addWhiteMatte({ buffer, byteOffset, length }: Uint8Array): void {
  const pixels = new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] ?? 0;
    const transparency = ~pixel >>> 24;
    if (transparency > 0) pixels[index] = pixel + transparency * 0x010101;
  }
}

/** Returns one strip for each row of tiles in `bounds`, whose origin is a tile's corner. */
async function compressStrips(
  canvasSize: Size,
  bounds: Rect,
  compressTile: (tileIndex: number) => CompressedPixels,
  task: TaskOptions,
): Promise<CompressedPixels[]> {
  const passCheckpoint = createCheckpoint(task);
  const strips: CompressedPixels[] = [];
  for (let offset = 0; offset < bounds.height; offset += TILE_SIZE) {
    const height = Math.min(TILE_SIZE, bounds.height - offset);
    const tiles: CompressedPixels[] = [];
    for (const tileIndex of getTileIndexes(canvasSize, {
      ...bounds,
      y: bounds.y + offset,
      height,
    })) {
      await passCheckpoint(offset / bounds.height);
      tiles.push(compressTile(tileIndex));
    }
    strips.push(joinTiles(tiles, height));
  }
  return strips;
}

/** Returns the pixels of a PSD layer, cropped to the bitmap's tiles. */
export async function compressBitmap(
  tileCache: TileCache,
  canvasSize: Size,
  bitmap: Bitmap,
  task: TaskOptions,
): Promise<PsdLayer> {
  if (bitmap.size === 0) return {};
  // An empty or repeated tile is compressed once.
  const compressedTiles = new Map<string, CompressedPixels>();

  function compressTile(tileIndex: number): CompressedPixels {
    const tile = bitmap.get(tileIndex);
    const size = getClippedTileRect(canvasSize, tileIndex);
    const key = `${tile?.id ?? "transparent"} ${size.width}×${size.height}`;
    const pixels =
      compressedTiles.get(key) ??
      compressPixels({ ...size, data: readUnpremultipliedPixels(tileCache, tile, size) });
    compressedTiles.set(key, pixels);
    return pixels;
  }

  const tileRects = [...bitmap.keys()].map((index) => getClippedTileRect(canvasSize, index));
  const bounds = tileRects.reduce(unionRects);
  const rawData = createLayerData(await compressStrips(canvasSize, bounds, compressTile, task));
  const { x, y, width, height } = bounds;
  return { left: x, top: y, right: x + width, bottom: y + height, rawData };
}

/** Returns the composite's strips. A PSD mattes their color with white, for viewers that ignore alpha. */
export function compressComposite(
  tileCache: TileCache,
  revision: Revision,
  options: CompositeOptions & TaskOptions,
): Promise<CompressedPixels[]> {
  function compressTile(tileIndex: number): CompressedPixels {
    const rect = getClippedTileRect(revision, tileIndex);
    const image = renderCompositeRegion(tileCache, revision, { ...options, rect });
    const data = readImagePixels(tileCache.graphics, image);
    image.dispose();
    if (options.background === "transparent") addWhiteMatte(data);
    return compressPixels({ ...rect, data });
  }

  return compressStrips(revision, getCanvasRect(revision), compressTile, options);
}
