import type { BrushPreset } from "./brush-preset";
import { defineBrush } from "./presets/define-brush";

const PRESETS = [
  defineBrush({
    id: "hbPencil",
    category: "sketching",
    name: "HB pencil",
    proOnly: false,
    defaultSize: 8,
  }),
  defineBrush({
    id: "softPencil",
    category: "sketching",
    name: "6B pencil",
    proOnly: false,
    defaultSize: 16,
  }),
  defineBrush({
    id: "mechanicalPencil",
    category: "sketching",
    name: "Mechanical pencil",
    proOnly: true,
    defaultSize: 4,
  }),
  defineBrush({
    id: "graphiteStick",
    category: "sketching",
    name: "Graphite stick",
    proOnly: true,
    defaultSize: 56,
  }),
  defineBrush({
    id: "coloredPencil",
    category: "sketching",
    name: "Colored pencil",
    proOnly: true,
    defaultSize: 16,
  }),
  defineBrush({
    id: "fineLiner",
    category: "inking",
    name: "Fine liner",
    proOnly: false,
    defaultSize: 6,
  }),
  defineBrush({
    id: "inkPen",
    category: "inking",
    name: "Ink pen",
    proOnly: false,
    defaultSize: 14,
  }),
  defineBrush({
    id: "brushPen",
    category: "inking",
    name: "Brush pen",
    proOnly: true,
    defaultSize: 36,
  }),
  defineBrush({
    id: "dryInk",
    category: "inking",
    name: "Dry ink",
    proOnly: true,
    defaultSize: 32,
  }),
  defineBrush({
    id: "ballpoint",
    category: "inking",
    name: "Ballpoint",
    proOnly: true,
    defaultSize: 5,
  }),
  defineBrush({
    id: "roundBrush",
    category: "painting",
    name: "Round brush",
    proOnly: false,
    defaultSize: 48,
  }),
  defineBrush({
    id: "gouache",
    category: "painting",
    name: "Gouache",
    proOnly: false,
    defaultSize: 64,
  }),
  defineBrush({
    id: "watercolor",
    category: "painting",
    name: "Watercolor",
    proOnly: true,
    defaultSize: 80,
  }),
  defineBrush({
    id: "wetWash",
    category: "painting",
    name: "Wet wash",
    proOnly: true,
    defaultSize: 160,
  }),
  defineBrush({
    id: "oilBristle",
    category: "painting",
    name: "Oil bristle",
    proOnly: true,
    defaultSize: 72,
  }),
  defineBrush({
    id: "flatAcrylic",
    category: "painting",
    name: "Flat acrylic",
    proOnly: true,
    defaultSize: 72,
  }),
  defineBrush({
    id: "softAirbrush",
    category: "airbrush",
    name: "Soft airbrush",
    proOnly: false,
    defaultSize: 160,
  }),
  defineBrush({
    id: "hardAirbrush",
    category: "airbrush",
    name: "Hard airbrush",
    proOnly: true,
    defaultSize: 80,
  }),
  defineBrush({
    id: "spray",
    category: "airbrush",
    name: "Spray",
    proOnly: true,
    defaultSize: 120,
  }),
  defineBrush({
    id: "charcoal",
    category: "texture",
    name: "Charcoal",
    proOnly: false,
    defaultSize: 48,
  }),
  defineBrush({ id: "chalk", category: "texture", name: "Chalk", proOnly: true, defaultSize: 48 }),
  defineBrush({
    id: "oilPastel",
    category: "texture",
    name: "Oil pastel",
    proOnly: true,
    defaultSize: 44,
  }),
  defineBrush({
    id: "sponge",
    category: "texture",
    name: "Sponge",
    proOnly: true,
    defaultSize: 110,
  }),
  defineBrush({
    id: "halftone",
    category: "texture",
    name: "Halftone",
    proOnly: true,
    defaultSize: 110,
  }),
  defineBrush({
    id: "broadNib",
    category: "calligraphy",
    name: "Broad nib",
    proOnly: false,
    defaultSize: 40,
  }),
  defineBrush({
    id: "pointedNib",
    category: "calligraphy",
    name: "Pointed nib",
    proOnly: true,
    defaultSize: 26,
  }),
  defineBrush({
    id: "sumiBrush",
    category: "calligraphy",
    name: "Sumi brush",
    proOnly: true,
    defaultSize: 72,
  }),
  defineBrush({
    id: "feltTip",
    category: "markers",
    name: "Felt tip",
    proOnly: false,
    defaultSize: 18,
  }),
  defineBrush({
    id: "highlighter",
    category: "markers",
    name: "Highlighter",
    proOnly: false,
    defaultSize: 56,
  }),
  defineBrush({
    id: "chiselMarker",
    category: "markers",
    name: "Chisel marker",
    proOnly: true,
    defaultSize: 48,
  }),
  defineBrush({ id: "glow", category: "effects", name: "Glow", proOnly: false, defaultSize: 72 }),
  defineBrush({
    id: "sparkle",
    category: "effects",
    name: "Sparkle",
    proOnly: true,
    defaultSize: 80,
  }),
  defineBrush({ id: "bokeh", category: "effects", name: "Bokeh", proOnly: true, defaultSize: 90 }),
];

export type BrushId = (typeof PRESETS)[number]["id"];

/** Every brush, in the order of the Brush Library. */
export const BRUSH_PRESETS: readonly BrushPreset<BrushId>[] = PRESETS;

export function getBrushPreset(brushId: BrushId): BrushPreset<BrushId> {
  const preset = BRUSH_PRESETS.find(({ id }) => id === brushId);
  if (preset === undefined) throw new Error(`brushId must name a preset, received ${brushId}`);
  return preset;
}
