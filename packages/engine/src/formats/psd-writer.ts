import type { BlendMode, Layer as PsdLayer } from "ag-psd";

import type { Background } from "../artwork/artwork";
import type { Layer, LayerBlendMode, Revision } from "../artwork/revision";
import type { CompositeOptions } from "../compositor/render-composite";
import { MAX_PSD_BYTE_COUNT } from "../import/psd/psd-header";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { countBytes } from "./bytes";
import { createWhiteChannels } from "./psd-channels";
import { getLayerChannels, serializePsd } from "./psd-file";
import { formatPsdMetadata } from "./psd-metadata";
import { compressBitmap, compressComposite } from "./psd-pixels";
import { PsdTooLargeError } from "./psd-too-large-error";

const FIRST_LAYER_ID = 1;
/** The reported progress after the composite. The layers follow. */
const COMPOSITE_PROGRESS = 0.3;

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

interface PsdOptions extends CompositeOptions, TaskOptions {
  /** The name of the layer that a white `background` adds under the others. */
  readonly backgroundName: string;
  /** The background that an import restores when the file has no white layer. */
  readonly artworkBackground?: Background;
  /** Defaults to the size of the largest file that can be imported. */
  readonly maxByteCount?: number;
}

function assertFileSize(
  byteCount: number,
  { maxByteCount = MAX_PSD_BYTE_COUNT }: PsdOptions,
): void {
  if (byteCount > maxByteCount) throw new PsdTooLargeError(maxByteCount);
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
  let byteCount = 0;
  try {
    for (const [index, layer] of revision.layers.entries()) {
      const task = getSubtaskOptions(options, index / layerCount, (index + 1) / layerCount);
      const pixels = await compressBitmap(tileCache, revision, layer.bitmap, task);
      psdLayers.push({ ...pixels, ...getLayerProperties(layer), id: index + FIRST_LAYER_ID });
      // The compressed layers displace cached tiles, so that the two do not add up.
      const layerByteCount = countBytes(getLayerChannels(pixels));
      tileCache.reserveBytes(layerByteCount);
      byteCount += layerByteCount;
      assertFileSize(byteCount, options);
    }
  } finally {
    tileCache.reserveBytes(-byteCount);
  }
  return psdLayers;
}

/**
 * Returns the consecutive chunks of a PSD with each layer of `revision` and with the composite,
 * which viewers show. Rejects with PsdTooLargeError as soon as it exceeds `options.maxByteCount`.
 */
export async function encodePsd(
  tileCache: TileCache,
  revision: Revision,
  options: PsdOptions,
): Promise<Uint8Array[]> {
  // Compositing can fill the tile cache, so it runs before the layers take up memory.
  const compositeTask = getSubtaskOptions(options, 0, COMPOSITE_PROGRESS);
  const strips = await compressComposite(tileCache, revision, { ...options, ...compositeTask });
  const layersTask = getSubtaskOptions(options, COMPOSITE_PROGRESS, 1);
  const children = await createPsdLayers(tileCache, revision, { ...options, ...layersTask });
  const referenceIndex = revision.layers.findIndex(({ reference }) => reference);
  const xmpMetadata = formatPsdMetadata({
    background: options.artworkBackground ?? options.background,
    hasBackgroundLayer: options.background === "white",
    referenceLayerId: referenceIndex === -1 ? null : referenceIndex + FIRST_LAYER_ID,
  });
  tileCache.evictStoredTiles();
  const { width, height } = revision;
  const chunks = serializePsd(
    { width, height, children, imageResources: { xmpMetadata } },
    { strips, hasAlpha: options.background === "transparent" },
  );
  assertFileSize(countBytes(chunks), options);
  return chunks;
}
