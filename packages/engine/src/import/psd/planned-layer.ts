import { createLayer, type Layer } from "../../artwork/revision";
import type { SourceContent } from "./layer-content";
import type { Mask } from "./masks";

export type LayerContent =
  | SourceContent
  | { readonly kind: "merged"; readonly groups: readonly PlannedGroup[] };

/** A layer of the imported artwork, before its pixels are decoded. */
export interface PlannedLayer extends Omit<Layer, "id" | "bitmap"> {
  readonly content: LayerContent;
  readonly masks: readonly Mask[];
}

/** A clipping group: an unclipped layer, then the layers that are clipped to it. */
export type PlannedGroup = readonly [base: PlannedLayer, ...clippedLayers: PlannedLayer[]];

/** Returns a visible Normal layer without masks. */
export function createPlannedLayer(name: string, content: LayerContent): PlannedLayer {
  const { id: _id, bitmap: _bitmap, ...properties } = createLayer({ id: "", name });
  return { ...properties, content, masks: [] };
}
