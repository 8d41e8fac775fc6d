import { createLayer, getLayer, type Layer, type Revision } from "../artwork/revision";
import { createPixelTileSource } from "../fill/draw-pixels";
import { sampleBitmap } from "../fill/sampling";
import { insertLayer } from "../layers/layer-commands";
import { applyPaintInSlices } from "../paint/apply-paint";
import type { EditTarget } from "../selection/edit-target";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { computeFlats } from "./compute-flats";

interface AutoFlatRequest {
  readonly newLayer: Pick<Layer, "id" | "name">;
  /** Widest opening in a line, in pixels, that still separates two regions. */
  readonly gapSize: number;
}

/** Adds a layer of flat colors below the target's line layer, within its selection. */
export async function addFlatsLayer(
  tileCache: TileCache,
  { revision, layerId, selection }: EditTarget,
  { newLayer, gapSize }: AutoFlatRequest,
  options: TaskOptions = {},
): Promise<{ readonly revision: Revision; readonly regionCount: number }> {
  const lines = sampleBitmap(tileCache, revision, getLayer(revision, layerId).bitmap);
  const flats = await computeFlats(lines, gapSize, getSubtaskOptions(options, 0, 0.65));
  const source = createPixelTileSource(tileCache.graphics, flats);
  const flattedRevision = await applyPaintInSlices(
    tileCache,
    insertLayer(revision, createLayer({ ...newLayer, isFlats: true }), { side: "below", layerId }),
    {
      layerId: newLayer.id,
      source,
      mode: "replace",
      opacity: 1,
      selection: selection?.mask ?? null,
    },
    getSubtaskOptions(options, 0.65, 1),
  );
  return { revision: flattedRevision, regionCount: flats.regionCount };
}
