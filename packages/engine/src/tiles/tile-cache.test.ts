import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { renderImage } from "../graphics/images";
import { getArtworkPath, getTilePath } from "../storage/artwork-paths";
import { StorageFullError } from "../storage/file-store";
import { yieldToEventLoop } from "../tasks/task";
import { collectGarbage } from "../testing/collect-garbage";
import { createTestHost } from "../testing/test-editor";
import { buildBitmapInSlices } from "./build-bitmap";
import { readTilePixels } from "./draw-bitmap";
import { TILE_BYTE_COUNT } from "./tile";
import { TileCache } from "./tile-cache";

const graphics = await loadGraphics();

const ARTWORK_ID = "artwork";

function createCache(budgetTileCount) {
  const host = createTestHost(graphics);
  return { ...host, cache: new TileCache(host, ARTWORK_ID, budgetTileCount * TILE_BYTE_COUNT) };
}

function addColorTile(cache, cssColor) {
  const color = graphics.skia.Color(cssColor);
  const size = { width: 256, height: 256 };
  return cache.addTile(renderImage(graphics, size, (canvas) => canvas.clear(color)));
}

async function storeColorTile(cache, cssColor) {
  const tile = addColorTile(cache, cssColor);
  await cache.storeTile(tile);
  return tile;
}

function readFirstPixel(cache, tile) {
  return [...readTilePixels(cache, tile).subarray(0, 4)];
}

function buildLargeBitmap(cache, onTile = () => {}) {
  const source = {
    tileIndexes: new Set(Array(16).keys()),
    drawTile(canvas) {
      onTile();
      canvas.drawColor(graphics.skia.Color("red"));
    },
  };
  return buildBitmapInSlices(cache, { width: 1024, height: 1024 }, source);
}

describe("paging", () => {
  it("reads an evicted tile back with identical pixels", async () => {
    const { cache } = createCache(4);
    const tile = await storeColorTile(cache, "rgba(200, 90, 17, 0.03)");
    const expectedPixel = readFirstPixel(cache, tile);

    cache.evictStoredTiles();

    expect(cache.byteCount).toBe(0);
    expect(readFirstPixel(cache, tile)).toEqual(expectedPixel);
  });

  it("keeps the most recently used tile when it has to evict one", async () => {
    const { cache, fileStore } = createCache(2);
    const recentTile = await storeColorTile(cache, "red");
    await storeColorTile(cache, "lime");
    cache.getImage(recentTile);
    await storeColorTile(cache, "blue");
    const readFileSync = vi.spyOn(fileStore, "readFileSync");

    cache.getImage(recentTile);

    expect(readFileSync).not.toHaveBeenCalled();
  });

  it("evicts tiles to make room for reserved bytes", async () => {
    const { cache } = createCache(2);
    await storeColorTile(cache, "red");
    await storeColorTile(cache, "blue");

    cache.reserveBytes(TILE_BYTE_COUNT);

    expect(cache.byteCount).toBe(cache.budgetBytes);
  });

  it("does not evict a tile while it is being encoded", async () => {
    const { cache } = createCache(4);
    const tile = addColorTile(cache, "red");
    const write = cache.storeTile(tile);

    cache.evictStoredTiles();
    await write;

    expect(readFirstPixel(cache, tile)).toEqual([255, 0, 0, 255]);
  });

  it("keeps the tiles that a full disk refuses, even over budget", async () => {
    const { cache, fileStore } = createCache(1);
    fileStore.isFull = true;

    const [firstTile] = ["red", "lime", "blue"].map((color) => addColorTile(cache, color));
    await yieldToEventLoop();

    expect(readFirstPixel(cache, firstTile)).toEqual([255, 0, 0, 255]);
  });

  it.each([0, 100, -1])(
    "reports a tile whose file has one wrong bit at byte %i",
    async (offset) => {
      const { cache, fileStore } = createCache(4);
      const tile = await storeColorTile(cache, "red");
      const path = getArtworkPath(ARTWORK_ID, getTilePath(tile.id));
      const bytes = fileStore.readFileSync(path);
      fileStore.files.set(path, bytes.with(offset, bytes.at(offset) ^ 1));
      cache.evictStoredTiles();
      cache.onTileDamaged = vi.fn();

      cache.getImage(tile);

      expect(cache.onTileDamaged).toHaveBeenCalledTimes(1);
    },
  );
});

describe("back-pressure", () => {
  it("stays within the budget while a larger bitmap is built", async () => {
    const { cache } = createCache(4);
    const byteCounts = [];

    await buildLargeBitmap(cache, () => byteCounts.push(cache.byteCount));

    expect(Math.max(...byteCounts)).toBe(cache.budgetBytes);
  });

  it("fails the operation when tiles can be neither kept nor written", async () => {
    const { cache, fileStore } = createCache(4);
    fileStore.isFull = true;

    await expect(buildLargeBitmap(cache)).rejects.toThrow(StorageFullError);
  });
});

describe("lifetime", () => {
  it("frees exactly the tiles that nothing refers to", async () => {
    const { cache } = createCache(16);
    const referencedTile = addColorTile(cache, "red");
    addColorTile(cache, "blue");
    await collectGarbage();

    cache.deleteUnreferencedTiles();

    expect(cache.getTileIds()).toEqual([referencedTile.id]);
  });
});
