import type { Size } from "../geometry/rect";
import type { Bitmap } from "../tiles/tile";
import type { CanvasGeometry } from "./canvas-basis";

export const MAX_LAYER_COUNT = 24;

export const BLEND_MODES = [
  "normal",
  "multiply",
  "screen",
  "overlay",
  "darken",
  "lighten",
  "colorDodge",
  "colorBurn",
  "hardLight",
  "softLight",
  "difference",
  "exclusion",
  "hue",
  "saturation",
  "color",
  "luminosity",
] as const;

export type LayerBlendMode = (typeof BLEND_MODES)[number];

export interface Layer {
  readonly id: string;
  readonly name: string;
  /** From 0 to 1. */
  readonly opacity: number;
  readonly blendMode: LayerBlendMode;
  readonly visible: boolean;
  readonly alphaLock: boolean;
  readonly clipped: boolean;
  /** Whether fill can sample this layer while another is active. At most one layer is marked. */
  readonly reference: boolean;
  /** The Studio Assist job that generated the layer's pixels, for reporting them. */
  readonly assistJobId: string | null;
  /** Set by Auto-flat. Its areas meet without a line, so fill matches their colors exactly. */
  readonly isFlats?: boolean;
  readonly bitmap: Bitmap;
}

/** One immutable state of an artwork. Every edit maps a revision to the next one. */
export interface Revision extends Size, CanvasGeometry {
  /** Ordered from bottom to top. */
  readonly layers: readonly Layer[];
}

export function getLayer(revision: Revision, layerId: string): Layer {
  const layer = revision.layers.find(({ id }) => id === layerId);
  if (layer === undefined) throw new Error(`revision has no layer with id ${layerId}`);
  return layer;
}

/** Returns an empty, visible Normal layer, with `properties` overriding those defaults. */
export function createLayer(properties: Pick<Layer, "id" | "name"> & Partial<Layer>): Layer {
  return {
    opacity: 1,
    blendMode: "normal",
    visible: true,
    alphaLock: false,
    clipped: false,
    reference: false,
    assistJobId: null,
    bitmap: new Map(),
    ...properties,
  };
}

/** Returns a revision that shows only the pixels of one layer, whatever its properties. */
export function isolateLayer(revision: Revision, layerId: string): Revision {
  const { name, bitmap } = getLayer(revision, layerId);
  return { ...revision, layers: [createLayer({ id: layerId, name, bitmap })] };
}

/** Returns the nearest unclipped layer at or below the given one. */
export function getClippingBase(revision: Revision, layerId: string): Layer {
  const layer = getLayer(revision, layerId);
  const candidates = revision.layers.slice(0, revision.layers.indexOf(layer) + 1);
  return candidates.findLast(({ clipped }) => !clipped) ?? layer;
}

/** A layer is also hidden when the layer that it is clipped to is. */
export function isLayerHidden(revision: Revision, layerId: string): boolean {
  return !getLayer(revision, layerId).visible || !getClippingBase(revision, layerId).visible;
}
