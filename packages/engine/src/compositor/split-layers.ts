import { getClippingBase, type Layer, type Revision } from "../artwork/revision";
import { getLayerIndex } from "../layers/layer-commands";

export interface LayerSplit {
  /** The layers under the edited layer's clipping group. */
  readonly below: Revision;
  /** That group, and the layers above it up to the last group that is not Normal. */
  readonly middleLayers: readonly Layer[];
  /** The remaining groups. Source-over is associative, so they can be composited in advance. */
  readonly above: Revision;
}

/** Separates the layers whose composite cannot change while one layer is being edited. */
export function splitLayers(revision: Revision, layerId: string): LayerSplit {
  const { layers } = revision;
  const editedIndex = getLayerIndex(revision, layerId);
  const startIndex = layers.indexOf(getClippingBase(revision, layerId));
  const lastBlendedIndex = layers.findLastIndex(
    (layer) => layer.visible && !layer.clipped && layer.blendMode !== "normal",
  );
  let endIndex = Math.max(editedIndex, lastBlendedIndex) + 1;
  while (layers[endIndex]?.clipped) endIndex++;

  return {
    below: { ...revision, layers: layers.slice(0, startIndex) },
    middleLayers: layers.slice(startIndex, endIndex),
    above: { ...revision, layers: layers.slice(endIndex) },
  };
}
