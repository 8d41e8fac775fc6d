import type { BrushPreset } from "../brush-preset";
import type { PigmentMaterial } from "../materials/brush-material";
import { createPressureCurve } from "../pressure-curve";
import type { ParticleTip } from "../tips/brush-tip";

const DEFAULT_BRUSH = {
  spacing: 0.1,
  flow: 1,
  taper: 0,
  jitter: 0,
  scatter: 0,
  pressureCurve: createPressureCurve(0.35),
  stabilization: 1,
  tip: { shape: "round", hardness: 1 },
  angleDegrees: 0,
  rotation: "fixed",
  pressureFlow: 0,
  tiltWidth: 0,
  depletion: 0,
  material: { kind: "flat", opacity: 1 },
  mixing: "paint",
} satisfies Partial<BrushPreset>;

const DEFAULT_BRISTLES = {
  shape: "particles",
  particleAlpha: [0.2, 1],
  particleLength: 0.16,
  layout: "oval",
  thickness: 0.55,
  toneVariation: 0,
  variesPerDab: false,
} satisfies Partial<ParticleTip>;

const DEFAULT_SPECKS = {
  ...DEFAULT_BRISTLES,
  particleLength: 0,
  layout: "disc",
  thickness: 1,
  variesPerDab: true,
} satisfies Partial<ParticleTip>;

const DEFAULT_PIGMENT = {
  kind: "pigment",
  grain: "smooth",
  threshold: 0,
  grainDepth: 0,
  softness: 1,
  opacity: 1,
  dust: 0,
  relief: 0,
  pickup: 0,
} satisfies PigmentMaterial;

/** `Value`, with the fields that `Defaults` supplies made optional. */
type WithDefaults<Value, Defaults> = Omit<Value, keyof Defaults> & Partial<Value>;

export function defineBrush<const Id extends string>(
  parameters: WithDefaults<BrushPreset<Id>, typeof DEFAULT_BRUSH>,
): BrushPreset<Id> {
  return { ...DEFAULT_BRUSH, ...parameters };
}

export function defineBristles(
  parameters: WithDefaults<ParticleTip, typeof DEFAULT_BRISTLES>,
): ParticleTip {
  return { ...DEFAULT_BRISTLES, ...parameters };
}

export function defineSpecks(
  parameters: WithDefaults<ParticleTip, typeof DEFAULT_SPECKS>,
): ParticleTip {
  return { ...DEFAULT_SPECKS, ...parameters };
}

export function definePigment(parameters: Partial<PigmentMaterial>): PigmentMaterial {
  return { ...DEFAULT_PIGMENT, ...parameters };
}
