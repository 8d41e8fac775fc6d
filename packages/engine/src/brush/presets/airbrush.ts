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
    spacing: 0.08,
    flow: 0.24,
    pressureCurve: createPressureCurve(0.2),
    tip: { shape: "round", hardness: 0.65 },
    pressureFlow: 0.9,
  }),
  defineBrush({
    id: "spray",
    category: "airbrush",
    name: "Spray",
    proOnly: true,
    defaultSize: 120,
    pressureCurve: createPressureCurve(0.2),
    tip: defineSpecks({
      particleCount: 200,
      particleSize: [0.009, 0.026],
      particleAlpha: [0.7, 1],
      layout: "cloud",
    }),
    rotation: "random",
    pressureFlow: 0.3,
  }),
];
