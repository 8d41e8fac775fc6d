import { getLayer, type Revision } from "../artwork/revision";
import { hasVisibleTile, renderCompositeRegion } from "../compositor/render-composite";
import type { Size } from "../geometry/rect";
import { readImagePixels } from "../graphics/images";
import { readTilePixels } from "../tiles/draw-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { PixelSource } from "./pixel-source";

export const SAMPLE_MODES = ["activeLayer", "visibleLayers", "referenceLayer"] as const;

/** Which pixels bound a fill or a selection by color. */
export type SampleMode = (typeof SAMPLE_MODES)[number];

export class MissingReferenceLayerError extends Error {
  constructor() {
    super("sampleMode is referenceLayer, but no layer has its reference flag set");
    this.name = "MissingReferenceLayerError";
  }
}

/** Reads each tile on first use, so a small search on a large canvas reads few tiles. */
function createLazySource(
  { width, height }: Size,
  readTile: (tileIndex: number) => Uint8Array | null,
): PixelSource {
  const tiles: (Int32Array | null)[] = [];
  return {
    width,
    height,
    getTilePixels(tileIndex) {
      const cachedPixels = tiles[tileIndex];
      if (cachedPixels !== undefined) return cachedPixels;
      const bytes = readTile(tileIndex);
      const pixels = bytes && new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
      tiles[tileIndex] = pixels;
      return pixels;
    },
  };
}

export function sampleBitmap(tileCache: TileCache, size: Size, bitmap: Bitmap): PixelSource {
  return createLazySource(size, (tileIndex) => {
    const tile = bitmap.get(tileIndex);
    return tile === undefined ? null : readTilePixels(tileCache, tile);
  });
}

function sampleVisibleLayers(tileCache: TileCache, revision: Revision): PixelSource {
  return createLazySource(revision, (tileIndex) => {
    if (!hasVisibleTile(revision, tileIndex)) return null;
    const rect = getTileRect(revision, tileIndex);
    const image = renderCompositeRegion(tileCache, revision, { background: "transparent", rect });
    const bytes = readImagePixels(tileCache.graphics, image);
    image.dispose();
    return bytes;
  });
}

export function sampleRevision(
  tileCache: TileCache,
  revision: Revision,
  { sampleMode, layerId }: { readonly sampleMode: SampleMode; readonly layerId: string },
): PixelSource {
  if (sampleMode === "visibleLayers") return sampleVisibleLayers(tileCache, revision);
  const layer =
    sampleMode === "activeLayer"
      ? getLayer(revision, layerId)
      : revision.layers.find(({ reference }) => reference);
  if (layer === undefined) throw new MissingReferenceLayerError();
  return sampleBitmap(tileCache, revision, layer.bitmap);
}
