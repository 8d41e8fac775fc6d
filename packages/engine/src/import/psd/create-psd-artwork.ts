import type { Artwork } from "../../artwork/artwork";
import type { EngineHost } from "../../editor/engine-host";
import { importArtwork } from "../../gallery/import-artwork";
import type { TaskOptions } from "../../tasks/task";
import { LayerDecoder } from "./layer-decoder";
import type { PsdImportPlan } from "./plan-import";

export type PsdImportMode = "layers" | "flattened";

/** Adds the planned artwork to the gallery. Rejects with PsdError when its pixels are damaged. */
export function createPsdArtwork(
  host: EngineHost,
  plan: PsdImportPlan,
  { title, mode, ...task }: TaskOptions & { readonly title: string; readonly mode: PsdImportMode },
): Promise<Artwork> {
  const layers = mode === "layers" ? plan.layers : [plan.flattenedLayer];
  return importArtwork(
    host,
    { ...plan.canvasSize, title, background: plan.background },
    (tileCache, buildTask) =>
      new LayerDecoder(tileCache, plan, host.createId).decodeLayers(layers, buildTask),
    task,
  );
}
