import type { BrushPreset } from "./brush-preset";
import type { Symmetry } from "./symmetry";

export type BrushTool = "paint" | "erase" | "smudge";

/** Everything that is fixed from the first sample of a stroke to its last. */
export interface StrokeOptions {
  readonly brush: BrushPreset;
  readonly tool: BrushTool;
  /** An opaque CSS color. */
  readonly color: string;
  /** Largest diameter, in canvas pixels. */
  readonly size: number;
  /** From 0 to 1. Limits the whole stroke; for smudge it scales the strength. */
  readonly opacity: number;
  /** Multiplies stylus pressure. */
  readonly pressureSensitivity: number;
  /** Screen points per canvas pixel, since finger speed is measured on the screen. */
  readonly viewScale: number;
  readonly symmetry: Symmetry | null;
  /** An integer. Equal seeds and samples give equal pixels. */
  readonly seed: number;
}
