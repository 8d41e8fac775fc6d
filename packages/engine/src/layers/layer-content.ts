import { getLayer, isLayerHidden, type Revision } from "../artwork/revision";
import { applyPaintInSlices } from "../paint/apply-paint";
import type { PaintOperation } from "../paint/paint-operation";
import { createColorSource } from "../paint/tile-sources";
import type { TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { updateLayer } from "./layer-commands";

type ContentOptions = TaskOptions & Pick<PaintOperation, "layerId" | "selection">;

/** Paints `color` over the layer, within its selection and alpha lock. */
export function fillLayer(
  tileCache: TileCache,
  revision: Revision,
  { layerId, selection, color, ...task }: ContentOptions & { readonly color: string },
): Promise<Revision> {
  const source = createColorSource(tileCache, revision, color);
  const operation: PaintOperation = { layerId, selection, source, mode: "paint", opacity: 1 };
  return applyPaintInSlices(tileCache, revision, operation, task);
}

/** Erases the selection or the whole layer. A hidden or alpha-locked layer is left as it is. */
export async function clearLayer(
  tileCache: TileCache,
  revision: Revision,
  { layerId, selection, ...task }: ContentOptions,
): Promise<Revision> {
  const { alphaLock, bitmap } = getLayer(revision, layerId);
  if (alphaLock || bitmap.size === 0 || isLayerHidden(revision, layerId)) return revision;
  if (selection === null) {
    return updateLayer(revision, layerId, { bitmap: new Map(), assistJobId: null });
  }
  const source = createColorSource(tileCache, revision, "white");
  const operation: PaintOperation = { layerId, selection, source, mode: "erase", opacity: 1 };
  return applyPaintInSlices(tileCache, revision, operation, task);
}
