import type { BrushCategory } from "@filbert/engine/brush/brush-preset";

import { launchTheme } from "../styles/launch-theme";

/** Translucent and luminous media need a hue to be recognized. Each reads on light and on dark. */
const CATEGORY_COLORS: Partial<Record<BrushCategory, string>> = {
  painting: "#3f7fd9",
  markers: "#ee7d31",
  effects: "#b45cf0",
};

export function getPreviewColor(category: BrushCategory): string {
  return CATEGORY_COLORS[category] ?? launchTheme.colors.text;
}
