import { AlphaType } from "@shopify/react-native-skia/lib/module/skia/types";
import { type BlendMode, type Layer as PsdLayer, type PixelData, writePsdUint8Array } from "ag-psd";

import type { Background } from "../artwork/artwork";
import type { Layer, LayerBlendMode, Revision } from "../artwork/revision";
import { renderCompositeRegion } from "../compositor/render-composite";
import { intersectRects, type Rect, type Size, unionRects } from "../geometry/rect";
import { readImagePixels, readSurfacePixels, renderToSurface } from "../graphics/images";
import {
  createCheckpoint,
  getSubtaskOptions,
  processInSlices,
  type TaskOptions,
} from "../tasks/task";
import { type Bitmap, type Tile, TILE_SIZE } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import {
  getAllTileIndexes,
  getCanvasRect,
  getClippedTileRect,
  getTileIndexes,
  getTileRect,
} from "../tiles/tile-grid";
import {
  type CompressedChannels,
  compressChannels,
  createWhiteChannels,
  joinTileRows,
  type TileRow,
} from "./psd-channels";
import { formatPsdMetadata } from "./psd-metadata";

const BYTES_PER_PIXEL = 4;
const FIRST_LAYER_ID = 1;
/** RGBA (255, 255, 255, 0) as a little-endian integer. */
const TRANSPARENT_WHITE = 0x00ffffff;
/** The reported progress after the layers and after the composite. Serialization follows. */
const LAYERS_PROGRESS = 0.5;
const COMPOSITE_PROGRESS = 0.9;

export const PSD_BLEND_MODES: Record<LayerBlendMode, BlendMode> = {
  normal: "normal",
  multiply: "multiply",
  screen: "screen",
  overlay: "overlay",
  darken: "darken",
  lighten: "lighten",
  colorDodge: "color dodge",
  colorBurn: "color burn",
  hardLight: "hard light",
  softLight: "soft light",
  difference: "difference",
  exclusion: "exclusion",
  hue: "hue",
  saturation: "saturation",
  color: "color",
  luminosity: "luminosity",
};

interface PsdOptions extends TaskOptions {
  /** "white" adds a layer named `backgroundName` under the others. */
  readonly background: Background;
  readonly backgroundName: string;
  /** The background that an import restores when the file has no white layer. */
  readonly artworkBackground?: Background;
}

function readTileArea(tileCache: TileCache, tile: Tile | undefined, size: Size): Uint8Array {
  if (tile === undefined) return new Uint8Array(size.width * size.height * BYTES_PER_PIXEL);
  return renderToSurface(
    tileCache.graphics,
    size,
    (canvas) => canvas.drawImage(tileCache.getImage(tile), 0, 0),
    (surface) => readSurfacePixels(surface, size, AlphaType.Unpremul),
  );
}

/** Returns the part of the canvas that the bitmap's tiles span, or null when it has none. */
function getTileBounds(canvasSize: Size, bitmap: Bitmap): Rect | null {
  if (bitmap.size === 0) return null;
  const tileRects = [...bitmap.keys()].map((tileIndex) => getTileRect(canvasSize, tileIndex));
  return intersectRects(tileRects.reduce(unionRects), getCanvasRect(canvasSize));
}

async function compressLayer(
  tileCache: TileCache,
  canvasSize: Size,
  bitmap: Bitmap,
  task: TaskOptions,
): Promise<PsdLayer> {
  const bounds = getTileBounds(canvasSize, bitmap);
  if (bounds === null) return {};
  const passCheckpoint = createCheckpoint(task);
  const compressedTiles = new Map<string, CompressedChannels>();

  function compressTile(tileIndex: number): CompressedChannels {
    const tile = bitmap.get(tileIndex);
    const size = getClippedTileRect(canvasSize, tileIndex);
    const key = `${tile?.id ?? "transparent"} ${size.width}×${size.height}`;
    const channels =
      compressedTiles.get(key) ??
      compressChannels({ ...size, data: readTileArea(tileCache, tile, size) });
    compressedTiles.set(key, channels);
    return channels;
  }

  const { x: left, y: top } = bounds;
  const bottom = top + bounds.height;
  const tileRows: TileRow[] = [];
  for (let y = top; y < bottom; y += TILE_SIZE) {
    const height = Math.min(TILE_SIZE, bottom - y);
    const tiles: CompressedChannels[] = [];
    for (const tileIndex of getTileIndexes(canvasSize, { ...bounds, y, height })) {
      await passCheckpoint((y - top) / bounds.height);
      tiles.push(compressTile(tileIndex));
    }
    tileRows.push({ height, tiles });
  }
  return { left, top, right: left + bounds.width, bottom, rawData: joinTileRows(tileRows) };
}

function getLayerProperties(layer: Layer): PsdLayer {
  return {
    name: layer.name,
    opacity: layer.opacity,
    hidden: !layer.visible,
    blendMode: PSD_BLEND_MODES[layer.blendMode],
    clipping: layer.clipped,
    // PSD stores the lock twice, and editors differ in which one they read.
    transparencyProtected: layer.alphaLock,
    protected: { transparency: layer.alphaLock },
  };
}

async function createPsdLayers(
  tileCache: TileCache,
  revision: Revision,
  options: PsdOptions,
): Promise<PsdLayer[]> {
  const psdLayers: PsdLayer[] = [];
  if (options.background === "white") {
    const bounds = { left: 0, top: 0, right: revision.width, bottom: revision.height };
    const rawData = createWhiteChannels(revision);
    psdLayers.push({ ...bounds, rawData, name: options.backgroundName });
  }
  const layerCount = revision.layers.length;
  for (const [index, layer] of revision.layers.entries()) {
    const task = getSubtaskOptions(options, index / layerCount, (index + 1) / layerCount);
    const pixels = await compressLayer(tileCache, revision, layer.bitmap, task);
    tileCache.evictStoredTiles();
    psdLayers.push({ ...pixels, ...getLayerProperties(layer), id: index + FIRST_LAYER_ID });
  }
  return psdLayers;
}

/**
 * A PSD's composite is matted with white, for viewers that ignore its alpha. ag-psd mattes only
 * translucent pixels, which would leave black line art on black.
 */
function matteTransparentPixels({ buffer, byteOffset, length }: Uint8Array): void {
  const pixels = new Uint32Array(buffer, byteOffset, length / BYTES_PER_PIXEL);
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] === 0) pixels[index] = TRANSPARENT_WHITE;
  }
}

/** Composites tile by tile, which needs one full-size buffer where one Skia image needs four. */
async function readComposite(
  tileCache: TileCache,
  revision: Revision,
  options: PsdOptions,
): Promise<PixelData> {
  const { width, height } = revision;
  const data = new Uint8Array(width * height * BYTES_PER_PIXEL);

  function copyTile(tileIndex: number): void {
    const rect = getClippedTileRect(revision, tileIndex);
    const image = renderCompositeRegion(tileCache, revision, {
      background: options.background,
      rect,
    });
    const pixels = readImagePixels(tileCache.graphics, image, AlphaType.Unpremul);
    image.dispose();
    tileCache.evictStoredTiles();
    if (options.background === "transparent") matteTransparentPixels(pixels);
    const rowByteCount = rect.width * BYTES_PER_PIXEL;
    for (let rowIndex = 0; rowIndex < rect.height; rowIndex++) {
      const row = pixels.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount);
      data.set(row, ((rect.y + rowIndex) * width + rect.x) * BYTES_PER_PIXEL);
    }
  }

  await processInSlices(getAllTileIndexes(revision), copyTile, options);
  return { width, height, data };
}

/**
 * Returns a PSD with each layer of `revision` and with the composite, which viewers show. Tiles are
 * evicted once they are read, so that a full cache and the file are never in memory together.
 */
export async function encodePsd(
  tileCache: TileCache,
  revision: Revision,
  options: PsdOptions,
): Promise<Uint8Array> {
  const layersTask = getSubtaskOptions(options, 0, LAYERS_PROGRESS);
  const children = await createPsdLayers(tileCache, revision, { ...options, ...layersTask });
  const compositeTask = getSubtaskOptions(options, LAYERS_PROGRESS, COMPOSITE_PROGRESS);
  const imageData = await readComposite(tileCache, revision, { ...options, ...compositeTask });
  const referenceIndex = revision.layers.findIndex(({ reference }) => reference);
  const xmpMetadata = formatPsdMetadata({
    background: options.artworkBackground ?? options.background,
    hasBackgroundLayer: options.background === "white",
    referenceLayerId: referenceIndex === -1 ? null : referenceIndex + FIRST_LAYER_ID,
  });
  return writePsdUint8Array({
    width: revision.width,
    height: revision.height,
    children,
    imageData,
    imageResources: { xmpMetadata },
  });
}
