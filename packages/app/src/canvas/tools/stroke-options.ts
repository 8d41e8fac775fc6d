import type { StrokeOptions } from "@filbert/engine/brush/stroke-options";

import { getActiveBrush } from "../../brushes/active-brush";
import { useColorStore } from "../../color/color-store";
import { useSettingsStore } from "../../settings/settings-store";
import { useCanvasStore } from "../canvas-store";

/** Collects the artist's current choices for a stroke that is about to begin. */
export function getStrokeOptions(viewScale: number): StrokeOptions {
  const { brushTool, symmetry } = useCanvasStore.getState();
  return {
    ...getActiveBrush(brushTool),
    tool: brushTool,
    color: useColorStore.getState().color,
    pressureSensitivity: useSettingsStore.getState().pressureSensitivity,
    viewScale,
    symmetry,
    seed: Math.floor(Math.random() * 2 ** 31),
  };
}
