import type { BrushId } from "@filbert/engine/brush/brush-catalog";
import type { BrushCategory, BrushPreset } from "@filbert/engine/brush/brush-preset";

import { launchTheme } from "../styles/launch-theme";

/** Translucent and luminous media need a hue to be recognized. */
const CATEGORY_COLORS: Partial<Record<BrushCategory, string>> = {
  painting: launchTheme.colors.paintSample,
  markers: launchTheme.colors.markerSample,
  effects: launchTheme.colors.effectSample,
};

/** In the text color, these look like graphite, a fine liner and charcoal. */
const BRUSH_COLORS: Partial<Record<BrushId, string>> = {
  coloredPencil: launchTheme.colors.markerSample,
  ballpoint: launchTheme.colors.paintSample,
  oilPastel: launchTheme.colors.markerSample,
};

export function getPreviewColor({ id, category }: BrushPreset<BrushId>): string {
  return BRUSH_COLORS[id] ?? CATEGORY_COLORS[category] ?? launchTheme.colors.text;
}
