import { BlendMode } from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, type Revision } from "../artwork/revision";
import { sampleBitmap } from "../fill/sampling";
import type { Size } from "../geometry/rect";
import { createBitmapSource } from "../paint/tile-sources";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import type { Bitmap, Tile } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { blendBitmap } from "./blend-bitmap";
import type { Selection } from "./selection";

interface SelectedPixels {
  readonly layerId: string;
  readonly selection: Selection;
}

/** Returns the tiles of `mask` that have any pixel without full coverage. */
export async function findPartialTiles(
  tileCache: TileCache,
  size: Size,
  mask: Bitmap,
  options: TaskOptions,
): Promise<Bitmap> {
  const source = sampleBitmap(tileCache, size, mask);
  const solidTiles = new Set<Tile>();
  await processInSlices(
    [...mask],
    ([tileIndex, tile]) => {
      if (solidTiles.has(tile)) return;
      if (source.getTilePixels(tileIndex)?.every((pixel) => pixel >>> 24 === 255))
        solidTiles.add(tile);
    },
    options,
  );
  return new Map([...mask].filter(([, tile]) => !solidTiles.has(tile)));
}

/** Divides a layer's pixels along the selection. A tile that is wholly on one side is not copied. */
export async function splitSelectedPixels(
  tileCache: TileCache,
  revision: Revision,
  { layerId, selection: { mask } }: SelectedPixels,
  options: TaskOptions,
): Promise<{ readonly inside: Bitmap; readonly outside: Bitmap }> {
  const { bitmap } = getLayer(revision, layerId);
  const partialMask = await findPartialTiles(
    tileCache,
    revision,
    mask,
    getSubtaskOptions(options, 0, 0.2),
  );
  const blend = {
    size: revision,
    bitmap,
    source: createBitmapSource(tileCache, revision, partialMask),
  };
  const inside = new Map(
    await blendBitmap(
      tileCache,
      { ...blend, blendMode: BlendMode.DstIn },
      getSubtaskOptions(options, 0.2, 0.6),
    ),
  );
  const outside = new Map(
    await blendBitmap(
      tileCache,
      { ...blend, blendMode: BlendMode.DstOut },
      getSubtaskOptions(options, 0.6, 1),
    ),
  );
  for (const [tileIndex, tile] of bitmap) {
    if (!mask.has(tileIndex) || partialMask.has(tileIndex)) continue;
    inside.set(tileIndex, tile);
    outside.delete(tileIndex);
  }
  return { inside, outside };
}
