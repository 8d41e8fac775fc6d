import type { BlendMode, Layer as PsdLayer } from "ag-psd";

import type { Background } from "../artwork/artwork";
import type { Layer, LayerBlendMode, Revision } from "../artwork/revision";
import type { CompositeOptions } from "../compositor/render-composite";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { createWhiteChannels } from "./psd-channels";
import { serializePsd } from "./psd-file";
import { formatPsdMetadata } from "./psd-metadata";
import { compressBitmap, compressComposite } from "./psd-pixels";

const FIRST_LAYER_ID = 1;
/** The reported progress after the layers. The composite follows. */
const LAYERS_PROGRESS = 0.7;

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
    const pixels = await compressBitmap(tileCache, revision, layer.bitmap, task);
    psdLayers.push({ ...pixels, ...getLayerProperties(layer), id: index + FIRST_LAYER_ID });
  }
  return psdLayers;
}

/** Returns a PSD with each layer of `revision` and with the composite, which viewers show. */
export async function encodePsd(
  tileCache: TileCache,
  revision: Revision,
  options: PsdOptions,
): Promise<Uint8Array> {
  const layersTask = getSubtaskOptions(options, 0, LAYERS_PROGRESS);
  const children = await createPsdLayers(tileCache, revision, { ...options, ...layersTask });
  const compositeTask = getSubtaskOptions(options, LAYERS_PROGRESS, 1);
  const strips = await compressComposite(tileCache, revision, { ...options, ...compositeTask });
  const referenceIndex = revision.layers.findIndex(({ reference }) => reference);
  const xmpMetadata = formatPsdMetadata({
    background: options.artworkBackground ?? options.background,
    hasBackgroundLayer: options.background === "white",
    referenceLayerId: referenceIndex === -1 ? null : referenceIndex + FIRST_LAYER_ID,
  });
  // Serializing holds several copies of the file, which must not be in memory with a full cache.
  tileCache.evictStoredTiles();
  const { width, height } = revision;
  return serializePsd(
    { width, height, children, imageResources: { xmpMetadata } },
    { strips, hasAlpha: options.background === "transparent" },
  );
}
