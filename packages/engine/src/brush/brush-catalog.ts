import type { BrushPreset } from "./brush-preset";
import { AIRBRUSH_BRUSHES } from "./presets/airbrush";
import { CALLIGRAPHY_BRUSHES } from "./presets/calligraphy";
import { EFFECT_BRUSHES } from "./presets/effects";
import { INKING_BRUSHES } from "./presets/inking";
import { MARKER_BRUSHES } from "./presets/markers";
import { PAINTING_BRUSHES } from "./presets/painting";
import { SKETCHING_BRUSHES } from "./presets/sketching";
import { TEXTURE_BRUSHES } from "./presets/texture";

const PRESETS = [
  ...SKETCHING_BRUSHES,
  ...INKING_BRUSHES,
  ...PAINTING_BRUSHES,
  ...AIRBRUSH_BRUSHES,
  ...TEXTURE_BRUSHES,
  ...CALLIGRAPHY_BRUSHES,
  ...MARKER_BRUSHES,
  ...EFFECT_BRUSHES,
];

export type BrushId = (typeof PRESETS)[number]["id"];

/** Every brush, in the order of the Brush Library. */
export const BRUSH_PRESETS: readonly BrushPreset<BrushId>[] = PRESETS;

export function getBrushPreset(brushId: BrushId): BrushPreset<BrushId> {
  const preset = BRUSH_PRESETS.find(({ id }) => id === brushId);
  if (preset === undefined) throw new Error(`brushId must name a preset, received ${brushId}`);
  return preset;
}
