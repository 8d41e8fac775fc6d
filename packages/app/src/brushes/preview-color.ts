import type { BrushCategory } from "@filbert/engine/brush/brush-preset";

import { launchTheme } from "../styles/launch-theme";

/** Translucent and luminous media need a hue to be recognized. */
const CATEGORY_COLORS: Partial<Record<BrushCategory, string>> = {
  painting: launchTheme.colors.paintSample,
  markers: launchTheme.colors.markerSample,
  effects: launchTheme.colors.effectSample,
};

export function getPreviewColor(category: BrushCategory): string {
  return CATEGORY_COLORS[category] ?? launchTheme.colors.text;
}
