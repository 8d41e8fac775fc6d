import { getLayer, type Revision } from "../artwork/revision";
import { updateLayer } from "../layers/layer-commands";
import type { TaskOptions } from "../tasks/task";
import { buildBitmap, buildBitmapInSlices } from "../tiles/build-bitmap";
import type { TileCache } from "../tiles/tile-cache";
import type { PaintOperation } from "./paint-operation";
import { createPaintedSource } from "./painted-source";

/** Returns `revision` itself when the operation cannot change a tile, as on a hidden layer. */
export function applyPaint(
  tileCache: TileCache,
  revision: Revision,
  operation: PaintOperation,
): Revision {
  const source = createPaintedSource(tileCache, revision, operation);
  if (source.tileIndexes.size === 0) return revision;
  const base = getLayer(revision, operation.layerId).bitmap;
  const bitmap = buildBitmap(tileCache, revision, source, base);
  return updateLayer(revision, operation.layerId, { bitmap });
}

/** Like applyPaint, for operations that can cover the whole canvas. */
export async function applyPaintInSlices(
  tileCache: TileCache,
  revision: Revision,
  operation: PaintOperation,
  options: TaskOptions = {},
): Promise<Revision> {
  const source = createPaintedSource(tileCache, revision, operation);
  if (source.tileIndexes.size === 0) return revision;
  const base = getLayer(revision, operation.layerId).bitmap;
  const bitmap = await buildBitmapInSlices(tileCache, revision, source, { ...options, base });
  return updateLayer(revision, operation.layerId, { bitmap });
}
