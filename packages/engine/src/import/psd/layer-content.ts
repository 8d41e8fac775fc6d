import type { Layer as PsdLayer } from "ag-psd";

import { type Fill, getFill } from "./fills";
import { getLayerRaster, type Raster } from "./rasters";

/** What one layer of a PSD shows before its masks are applied. */
export type SourceContent =
  | Fill
  | { readonly kind: "raster"; readonly raster: Raster }
  | { readonly kind: "empty" };

export function hasSoftOutline({ mask = {} }: PsdLayer): boolean {
  const { vectorMaskFeather = 0, vectorMaskDensity = 1 } = mask;
  return vectorMaskFeather > 0 || vectorMaskDensity < 1;
}

function hasSoftPaintedMask({ mask = {} }: PsdLayer): boolean {
  const { userMaskFeather = 0, userMaskDensity = 1 } = mask;
  return userMaskFeather > 0 || userMaskDensity < 1;
}

export function getSourceContent(layer: PsdLayer): SourceContent {
  const raster = getLayerRaster(layer);
  const fill = getFill(layer);
  if (raster === null) return fill ?? { kind: "empty" };
  // A fill's stored pixels end at its mask's edge, although a soft mask lets it show beyond that.
  const hasSoftMask = hasSoftOutline(layer) || hasSoftPaintedMask(layer);
  if (fill?.kind === "color" && hasSoftMask && !layer.vectorStroke?.strokeEnabled) return fill;
  return { kind: "raster", raster };
}

/** Whether the layer shows something that is neither stored as pixels nor drawn as a fill. */
export function hasMissingPixels(layer: PsdLayer): boolean {
  if (layer.children !== undefined || getLayerRaster(layer) !== null) return false;
  if (getFill(layer) !== null) return layer.vectorStroke?.strokeEnabled === true;
  return (layer.vectorFill ?? layer.text ?? layer.placedLayer) !== undefined;
}
