import { getLayer, isLayerHidden, type Layer, type Revision } from "../artwork/revision";
import type { TaskOptions } from "../tasks/task";
import { buildBitmapInSlices } from "../tiles/build-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import type { TileSource } from "../tiles/tile-source";
import { createCompositeSource } from "./composite-source";
import { deleteLayer, getLayerIndex, updateLayer } from "./layer-commands";

/** Returns why the layer cannot be merged down, or null when it can. */
export function getMergeRestriction(
  revision: Revision,
  layerId: string,
): "bottomLayer" | "hiddenLayer" | null {
  const lower = revision.layers[getLayerIndex(revision, layerId) - 1];
  if (lower === undefined) return "bottomLayer";
  const hasHiddenLayer = isLayerHidden(revision, layerId) || isLayerHidden(revision, lower.id);
  return hasHiddenLayer ? "hiddenLayer" : null;
}

function mergeBitmaps(
  tileCache: TileCache,
  pair: Revision & { readonly layers: readonly [Layer, Layer] },
  options: TaskOptions,
): Promise<Bitmap> {
  const [lower, upper] = pair.layers;
  const fadedTileIndexes = lower.opacity < 1 ? lower.bitmap.keys() : [];
  const source: TileSource = {
    ...createCompositeSource(tileCache, pair, "transparent"),
    tileIndexes: new Set([...upper.bitmap.keys(), ...fadedTileIndexes]),
  };
  return buildBitmapInSlices(tileCache, pair, source, { ...options, base: lower.bitmap });
}

/** Merges a layer into the one below it, which keeps its name, blend mode and clipping. */
export async function mergeLayerDown(
  tileCache: TileCache,
  revision: Revision,
  layerId: string,
  options: TaskOptions = {},
): Promise<Revision> {
  const upper = getLayer(revision, layerId);
  const lower = revision.layers[getLayerIndex(revision, layerId) - 1];
  const restriction = getMergeRestriction(revision, layerId);
  if (lower === undefined || restriction !== null) {
    throw new Error(`layer ${layerId} cannot be merged down: ${restriction}`);
  }

  // A base's opacity applies to its whole clipping group, so it stays a property. Otherwise it
  // applies to the lower layer alone, and has to go into the pixels.
  const isIntoBase = upper.clipped && !lower.clipped;
  const layers = [
    { ...lower, blendMode: "normal", clipped: false, opacity: isIntoBase ? 1 : lower.opacity },
    { ...upper, clipped: isIntoBase },
  ] as const;
  return updateLayer(deleteLayer(revision, layerId), lower.id, {
    bitmap: await mergeBitmaps(tileCache, { ...revision, layers }, options),
    opacity: isIntoBase ? lower.opacity : 1,
    reference: lower.reference || upper.reference,
    assistJobId: lower.assistJobId ?? upper.assistJobId,
  });
}
