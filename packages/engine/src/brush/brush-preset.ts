import type { BrushTuning } from "./brush-tuning";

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
}
