import {
  AlphaType,
  ColorType,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import type { TaskOptions } from "../tasks/task";
import { TILE_SIZE } from "../tiles/tile";
import { getAllTileIndexes, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import type { PixelSource } from "./pixel-source";
import { forEachRun, type Region } from "./region";

/** Pairs of start and exclusive end indexes into one tile's row-major pixels. */
export type TileRuns = readonly number[];

/** Returns the runs of `region` by tile index. */
export async function splitRegionByTile(
  size: Size,
  region: Region,
  { signal }: TaskOptions,
): Promise<ReadonlyMap<number, TileRuns>> {
  const columnCount = Math.ceil(size.width / TILE_SIZE);
  const runsByTile = new Map<number, number[]>();
  function addRun(y: number, startX: number, endX: number): void {
    const firstTileIndex = Math.floor(y / TILE_SIZE) * columnCount;
    for (let left = startX - (startX % TILE_SIZE); left < endX; left += TILE_SIZE) {
      const tileIndex = firstTileIndex + left / TILE_SIZE;
      const offset = (y % TILE_SIZE) * TILE_SIZE - left;
      const start = offset + Math.max(startX, left);
      const end = offset + Math.min(endX, left + TILE_SIZE);
      const runs = runsByTile.get(tileIndex);
      if (runs === undefined) runsByTile.set(tileIndex, [start, end]);
      else if (runs.at(-1) === start) runs[runs.length - 1] = end;
      else runs.push(start, end);
    }
  }
  await forEachRun(region, addRun, { signal });
  return runsByTile;
}

export function isWholeTile(runs: TileRuns = []): boolean {
  return runs[0] === 0 && runs[1] === TILE_SIZE ** 2;
}

export function forEachTileRun(
  runs: TileRuns = [],
  visitRun: (start: number, end: number) => void,
): void {
  for (let index = 0; index < runs.length; index += 2) {
    visitRun(runs[index] ?? 0, runs[index + 1] ?? 0);
  }
}

/** `pixels` are packed and in row-major order. The caller disposes the image. */
export function createPixelImage(
  { skia }: Graphics,
  pixels: Int32Array,
  { width, height }: Size,
): SkImage {
  const info = { width, height, alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };
  const data = skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = skia.Image.MakeImage(info, data, width * pixels.BYTES_PER_ELEMENT);
  data.dispose();
  if (image === null) throw new Error(`Image.MakeImage failed for ${width}×${height} pixels`);
  return image;
}

export function drawTilePixels(
  graphics: Graphics,
  canvas: SkCanvas,
  pixels: Int32Array,
  rect: Rect,
): void {
  const image = createPixelImage(graphics, pixels, rect);
  canvas.drawImage(image, rect.x, rect.y);
  image.dispose();
}

export function createPixelTileSource(graphics: Graphics, source: PixelSource): TileSource {
  return {
    tileIndexes: new Set(getAllTileIndexes(source)),
    drawTile(canvas, tileIndex) {
      const pixels = source.getTilePixels(tileIndex);
      if (pixels !== null) drawTilePixels(graphics, canvas, pixels, getTileRect(source, tileIndex));
    },
  };
}
