import type { Layer as PsdLayer } from "ag-psd";

import { PsdError } from "./psd-error";
import { MAX_PSD_SIDE } from "./psd-header";
import { getBoundsRect } from "./rasters";

/** A layer can extend past the canvas, so it has limits of its own. */
const MAX_LAYER_SIDE = 30_000;
const MAX_LAYER_PIXEL_COUNT = 2 * MAX_PSD_SIDE ** 2;
/** Far more than an editor nests, and far less than overflows the stack. */
const MAX_GROUP_DEPTH = 100;

function validateLayerSizes(layer: PsdLayer): void {
  for (const bounds of [layer, layer.mask, layer.realMask]) {
    const { width, height } = getBoundsRect(bounds ?? {});
    if (Math.max(width, height) > MAX_LAYER_SIDE || width * height > MAX_LAYER_PIXEL_COUNT) {
      throw new PsdError("layerTooLarge", `layer or mask size ${width}×${height} is over a limit`);
    }
  }
}

function validateFeathers({ mask = {} }: PsdLayer): void {
  for (const featherPx of [mask.userMaskFeather ?? 0, mask.vectorMaskFeather ?? 0]) {
    if (Number.isNaN(featherPx) || featherPx < 0) {
      throw new PsdError("damaged", `mask feather must be at least 0, received ${featherPx}`);
    }
  }
}

/** Throws PsdError for a layer tree that ag-psd parsed, but that cannot be planned or drawn. */
export function validateLayers(layers: readonly PsdLayer[], depth = 0): void {
  if (depth > MAX_GROUP_DEPTH) {
    throw new PsdError("damaged", `groups are nested deeper than ${MAX_GROUP_DEPTH}`);
  }
  for (const layer of layers) {
    validateLayerSizes(layer);
    validateFeathers(layer);
    if (layer.children !== undefined) validateLayers(layer.children, depth + 1);
  }
}
