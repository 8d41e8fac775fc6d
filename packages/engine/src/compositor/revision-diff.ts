import type { Layer, Revision } from "../artwork/revision";
import { getClippingGroups } from "./composite-layers";

/** Keys each layer by everything except its pixels that affects how it composites. */
function getLayersByAppearance(revision: Revision, other: Revision): Map<string, Layer> {
  const otherIds = new Set(other.layers.map(({ id }) => id));
  const sharedLayers = revision.layers.filter(({ id }) => otherIds.has(id));
  const layers = new Map<string, Layer>();
  for (const { base, clippedLayers } of getClippingGroups(revision.layers)) {
    for (const layer of [base, ...clippedLayers]) {
      if (!layer.visible) continue;
      const rank = sharedLayers.indexOf(layer);
      layers.set([layer.id, base.id, rank, layer.opacity, layer.blendMode].join(), layer);
    }
  }
  return layers;
}

/** Returns the positions where the composites of two revisions of equal size can differ. */
export function getChangedTileIndexes(previous: Revision, next: Revision): Set<number> {
  const tileIndexes = new Set<number>();

  function addUnmatchedTiles(layers: Map<string, Layer>, otherLayers: Map<string, Layer>): void {
    for (const [key, { bitmap }] of layers) {
      const otherBitmap = otherLayers.get(key)?.bitmap;
      if (bitmap === otherBitmap) continue;
      for (const [tileIndex, tile] of bitmap) {
        if (otherBitmap?.get(tileIndex) !== tile) tileIndexes.add(tileIndex);
      }
    }
  }

  const previousLayers = getLayersByAppearance(previous, next);
  const nextLayers = getLayersByAppearance(next, previous);
  addUnmatchedTiles(previousLayers, nextLayers);
  addUnmatchedTiles(nextLayers, previousLayers);
  return tileIndexes;
}
