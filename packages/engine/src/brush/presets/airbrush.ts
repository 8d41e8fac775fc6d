import { createPressureCurve } from "../pressure-curve";
import { defineBrush, defineSpecks } from "./define-brush";

export const AIRBRUSH_BRUSHES = [
  defineBrush({
    id: "softAirbrush",
    category: "airbrush",
    name: "Soft airbrush",
    proOnly: false,
    defaultSize: 140,
    flow: 0.25,
    pressureCurve: createPressureCurve(0.15),
    tip: { shape: "round", hardness: 0 },
    pressureFlow: 0.8,
  }),
  defineBrush({
    id: "hardAirbrush",
    category: "airbrush",
    name: "Hard airbrush",
    proOnly: true,
    defaultSize: 72,
    spacing: 0.06,
    flow: 0.24,
    pressureCurve: createPressureCurve(0.2),
    tip: { shape: "round", hardness: 0.72 },
    pressureFlow: 0.85,
  }),
  defineBrush({
    id: "spray",
    category: "airbrush",
    name: "Spray",
    proOnly: true,
    defaultSize: 120,
    pressureCurve: createPressureCurve(0.2),
    tip: defineSpecks({
      particleCount: 260,
      particleSize: [0.008, 0.026],
      particleAlpha: [0.6, 1],
      layout: "cloud",
    }),
    rotation: "random",
    pressureFlow: 0.3,
  }),
];
