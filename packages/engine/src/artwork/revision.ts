import type { Size } from "../geometry/rect";
import type { Bitmap } from "../tiles/tile";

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
  readonly bitmap: Bitmap;
}

/** One immutable state of an artwork. Every edit maps a revision to the next one. */
export interface Revision extends Size {
  /** Ordered from bottom to top. */
  readonly layers: readonly Layer[];
}
