import type { StrokeOptions } from "../stroke-options";
import { getTaperScale, type Taper } from "./taper";

/** How dabs become pixels. */
export type DabMethod = "stamp" | "sweep" | "smudge";

/** With more spacing than this, or than a nib's thickness, the separate dabs are meant to be seen. */
const MAX_SWEEP_SPACING = 0.1;

// Steps are in pixels, and spacings are fractions of the brush size.
const SWEEP_STEPS = { inTaper: 4, betweenTapers: 24, untapered: 4096 };
const MIN_STAMP_STEP = 1;
const MIN_STAMP_SPACING = 0.015;
const MIN_SMUDGE_STEP = 1;
const MIN_SMUDGE_SPACING = 0.05;

/** Dabs are swept when they would merge into one opaque shape with a sharp edge. */
export function getDabMethod({ brush, tool }: StrokeOptions): DabMethod {
  if (tool === "smudge") return "smudge";
  const { tip, spacing, flow, jitter, scatter, pressureFlow, tiltWidth, depletion } = brush;
  const isSharp = tip.shape === "nib" || (tip.shape === "round" && tip.hardness === 1);
  const isUniform = [jitter, scatter, pressureFlow, tiltWidth, depletion].every(
    (value) => value === 0,
  );
  const maxSpacing = Math.min(MAX_SWEEP_SPACING, tip.shape === "nib" ? tip.thickness : 1);
  return isSharp && isUniform && flow === 1 && spacing <= maxSpacing ? "sweep" : "stamp";
}

/** Returns the distance below which closer dabs would cost time and look the same. */
export function getMinStep(
  method: DabMethod,
  size: number,
  diameter: number,
  taper: Taper,
  distance: number,
): number {
  switch (method) {
    case "sweep":
      if (taper.startLength === 0) return SWEEP_STEPS.untapered;
      return getTaperScale(taper, distance) < 1 ? SWEEP_STEPS.inTaper : SWEEP_STEPS.betweenTapers;
    case "smudge":
      return Math.max(MIN_SMUDGE_STEP, size * MIN_SMUDGE_SPACING);
    case "stamp": {
      const maxJoinedStep = Math.max(diameter, 2) / 3;
      return Math.min(Math.max(MIN_STAMP_STEP, size * MIN_STAMP_SPACING), maxJoinedStep);
    }
  }
}
