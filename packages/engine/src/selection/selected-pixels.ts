import { BlendMode } from "@shopify/react-native-skia/lib/module/skia/types";

import { createLayer, getLayer, type Layer, type Revision } from "../artwork/revision";
import { insertLayer } from "../layers/layer-commands";
import { createBitmapSource } from "../paint/tile-sources";
import type { TaskOptions } from "../tasks/task";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { blendBitmap } from "./blend-bitmap";
import type { Selection } from "./selection";

interface SelectedPixels {
  readonly layerId: string;
  readonly selection: Selection;
}

export function extractSelectedPixels(
  tileCache: TileCache,
  revision: Revision,
  { layerId, selection }: SelectedPixels,
  options: TaskOptions,
): Promise<Bitmap> {
  const { bitmap } = getLayer(revision, layerId);
  const source = createBitmapSource(tileCache, revision, selection.mask);
  return blendBitmap(
    tileCache,
    { size: revision, bitmap, source, blendMode: BlendMode.DstIn },
    options,
  );
}

/** Adds a layer above `layerId`. Returns `revision` itself when the selected pixels are transparent. */
export async function copySelectedPixels(
  tileCache: TileCache,
  revision: Revision,
  request: SelectedPixels & { readonly newLayer: Pick<Layer, "id" | "name"> },
  options: TaskOptions = {},
): Promise<Revision> {
  const { layerId, newLayer } = request;
  const bitmap = await extractSelectedPixels(tileCache, revision, request, options);
  if (bitmap.size === 0) return revision;
  const { opacity, blendMode, clipped, assistJobId } = getLayer(revision, layerId);
  const layer = createLayer({ ...newLayer, opacity, blendMode, clipped, assistJobId, bitmap });
  return insertLayer(revision, layer, { side: "above", layerId });
}
