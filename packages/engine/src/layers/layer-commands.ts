import { getLayer, type Layer, MAX_LAYER_COUNT, type Revision } from "../artwork/revision";

export function getLayerIndex(revision: Revision, layerId: string): number {
  return revision.layers.indexOf(getLayer(revision, layerId));
}

/** Every change to the layer list passes through here, so the bottom layer is never clipped. */
function replaceLayers(revision: Revision, layers: readonly Layer[]): Revision {
  if (layers.length < 1 || layers.length > MAX_LAYER_COUNT) {
    throw new RangeError(
      `layer count must be between 1 and ${MAX_LAYER_COUNT}, received ${layers.length}`,
    );
  }
  return {
    ...revision,
    layers: layers.map((layer, index) =>
      index === 0 && layer.clipped ? { ...layer, clipped: false } : layer,
    ),
  };
}

function hasEqualProperties(first: Layer, second: Layer): boolean {
  const secondValues = new Map<string, unknown>(Object.entries(second));
  return Object.entries(first).every(([key, value]) => secondValues.get(key) === value);
}

/** Returns `revision` itself when `changes` equal the layer's properties. */
export function updateLayer(
  revision: Revision,
  layerId: string,
  changes: Partial<Omit<Layer, "id">>,
): Revision {
  const original = getLayer(revision, layerId);
  const updated = { ...original, ...changes };
  if (!(updated.opacity >= 0 && updated.opacity <= 1)) {
    throw new RangeError(`opacity must be between 0 and 1, received ${updated.opacity}`);
  }
  if (hasEqualProperties(original, updated)) return revision;
  const layers = revision.layers.map((layer) => {
    if (layer === original) return updated;
    return updated.reference && layer.reference ? { ...layer, reference: false } : layer;
  });
  return replaceLayers(revision, layers);
}

/** A layer inserted inside a clipping group joins it, so that the group keeps its base. */
function insertAtIndex(layers: readonly Layer[], layer: Layer, index: number): Layer[] {
  const isInsideGroup = index > 0 && layers[index]?.clipped === true;
  const inserted = isInsideGroup ? { ...layer, clipped: true } : layer;
  return [...layers.slice(0, index), inserted, ...layers.slice(index)];
}

export function insertLayer(
  revision: Revision,
  layer: Layer,
  position: { readonly side: "above" | "below"; readonly layerId: string },
): Revision {
  const index = getLayerIndex(revision, position.layerId) + (position.side === "above" ? 1 : 0);
  return replaceLayers(revision, insertAtIndex(revision.layers, layer, index));
}

/** Inserts a copy directly above the layer. The copy shares the original's tiles. */
export function duplicateLayer(
  revision: Revision,
  layerId: string,
  identity: Pick<Layer, "id" | "name">,
): Revision {
  const original = getLayer(revision, layerId);
  const copy = { ...original, ...identity, reference: false };
  const layers = revision.layers.flatMap((layer) => (layer === original ? [layer, copy] : [layer]));
  return replaceLayers(revision, layers);
}

export function deleteLayer(revision: Revision, layerId: string): Revision {
  const deleted = getLayer(revision, layerId);
  const layers = revision.layers.filter((layer) => layer !== deleted);
  return replaceLayers(revision, layers);
}

/** `targetIndex` counts from the bottom, in the resulting list. */
export function moveLayer(revision: Revision, layerId: string, targetIndex: number): Revision {
  const moved = getLayer(revision, layerId);
  const target = revision.layers[targetIndex];
  if (target === undefined) {
    const lastIndex = revision.layers.length - 1;
    throw new RangeError(`targetIndex must be between 0 and ${lastIndex}, received ${targetIndex}`);
  }
  if (target === moved) return revision;
  const otherLayers = revision.layers.filter((layer) => layer !== moved);
  return replaceLayers(revision, insertAtIndex(otherLayers, moved, targetIndex));
}

/** An added layer becomes active. If the active layer was removed, the one below it does. */
export function getNextActiveLayerId(
  previous: Revision,
  next: Revision,
  activeLayerId: string,
): string {
  const previousIds = new Set(previous.layers.map(({ id }) => id));
  const indexBelow = Math.max(0, getLayerIndex(previous, activeLayerId) - 1);
  const activeLayer =
    next.layers.find(({ id }) => !previousIds.has(id)) ??
    next.layers.find(({ id }) => id === activeLayerId) ??
    next.layers[Math.min(indexBelow, next.layers.length - 1)];
  if (activeLayer === undefined) throw new Error("next.layers must not be empty");
  return activeLayer.id;
}
