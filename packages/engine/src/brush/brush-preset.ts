import type { BrushTuning } from "./brush-tuning";
import type { BrushMaterial } from "./materials/brush-material";
import type { BrushTip } from "./tips/brush-tip";

export const BRUSH_CATEGORIES = [
  "sketching",
  "inking",
  "painting",
  "airbrush",
  "texture",
  "calligraphy",
  "markers",
  "effects",
] as const;

export type BrushCategory = (typeof BRUSH_CATEGORIES)[number];

export interface BrushPreset<Id extends string = string> extends BrushTuning {
  readonly id: Id;
  readonly category: BrushCategory;
  readonly name: string;
  readonly proOnly: boolean;
  /** Diameter in pixels until the artist changes it. */
  readonly defaultSize: number;
  readonly tip: BrushTip;
  /** Clockwise rotation of the tip. */
  readonly angleDegrees: number;
  /** What is added to `angleDegrees`: nothing, the direction of travel, or a random angle. */
  readonly rotation: "fixed" | "direction" | "random";
  /** The fraction of the flow that is proportional to pressure. */
  readonly pressureFlow: number;
  /** The multiple of the diameter that a fully tilted stylus adds. */
  readonly tiltWidth: number;
  /** The fraction of the flow that a long stroke loses. */
  readonly depletion: number;
  readonly material: BrushMaterial;
  /** Whether a stroke covers the layer or multiplies it, as a dye or a glaze does. */
  readonly mixing: "paint" | "multiply";
}
