import type { Background } from "../artwork/artwork";
import {
  createLayer,
  getLayer,
  isLayerHidden,
  type Layer,
  type Revision,
} from "../artwork/revision";
import { getClippingGroups } from "../compositor/composite-layers";
import { createCompositeSource } from "../layers/composite-source";
import { insertLayer } from "../layers/layer-commands";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { buildBitmapInSlices } from "../tiles/build-bitmap";
import type { TileCache } from "../tiles/tile-cache";
import { splitSelectedPixels } from "./selected-pixels";
import type { Selection } from "./selection";

type LayerIdentity = Pick<Layer, "id" | "name">;

interface LayerCopyRequest {
  readonly layerId: string;
  readonly selection: Selection;
  readonly newLayer: LayerIdentity;
}

interface VisibleCopyRequest {
  readonly background: Background;
  /** Null takes the whole canvas. */
  readonly selection: Selection | null;
  readonly newLayer: LayerIdentity;
}

/** Adds a layer above `layerId`. Returns `revision` itself when the selected pixels are transparent. */
export async function copySelectedPixels(
  tileCache: TileCache,
  revision: Revision,
  request: LayerCopyRequest,
  options: TaskOptions = {},
): Promise<Revision> {
  const { inside: bitmap } = await splitSelectedPixels(tileCache, revision, request, options);
  if (bitmap.size === 0) return revision;
  const original = getLayer(revision, request.layerId);
  const { opacity, blendMode, clipped, assistJobId } = original;
  const copy = createLayer({
    ...request.newLayer,
    opacity,
    blendMode,
    clipped,
    assistJobId,
    bitmap,
  });
  // Inside the original's clipping group, the copy would be invisible once moved off the original.
  const group = getClippingGroups(revision.layers).find(({ base }) => base === original);
  const layerBelow = group?.clippedLayers.at(-1) ?? original;
  return insertLayer(revision, copy, { side: "above", layerId: layerBelow.id });
}

/** Adds the composite as the top layer. Returns `revision` itself when that would be transparent. */
export async function copyVisiblePixels(
  tileCache: TileCache,
  revision: Revision,
  { background, selection, newLayer }: VisibleCopyRequest,
  options: TaskOptions = {},
): Promise<Revision> {
  const compositeShare = selection === null ? 1 : 0.7;
  const source = createCompositeSource(tileCache, revision, background);
  let bitmap = await buildBitmapInSlices(
    tileCache,
    revision,
    source,
    getSubtaskOptions(options, 0, compositeShare),
  );
  if (selection !== null) {
    const { inside } = await splitSelectedPixels(
      tileCache,
      { ...revision, layers: [createLayer({ ...newLayer, bitmap })] },
      { layerId: newLayer.id, selection },
      getSubtaskOptions(options, compositeShare, 1),
    );
    bitmap = inside;
  }
  const topLayer = revision.layers.at(-1);
  if (bitmap.size === 0 || topLayer === undefined) return revision;
  const generatedLayer = revision.layers.findLast(
    ({ id, assistJobId }) => assistJobId !== null && !isLayerHidden(revision, id),
  );
  const copy = createLayer({
    ...newLayer,
    bitmap,
    assistJobId: generatedLayer?.assistJobId ?? null,
  });
  return insertLayer(revision, copy, { side: "above", layerId: topLayer.id });
}
