import type { BrushPreset } from "../brush-preset";
import { createPressureCurve } from "../pressure-curve";

const DEFAULT_PARAMETERS = {
  spacing: 0.1,
  flow: 1,
  taper: 0,
  jitter: 0,
  scatter: 0,
  pressureCurve: createPressureCurve(0.35),
  stabilization: 1,
} satisfies Partial<BrushPreset>;

type OptionalParameter = keyof typeof DEFAULT_PARAMETERS;

export function defineBrush<const Id extends string>(
  parameters: Omit<BrushPreset<Id>, OptionalParameter> & Partial<BrushPreset<Id>>,
): BrushPreset<Id> {
  return { ...DEFAULT_PARAMETERS, ...parameters };
}
