import { type BrushId, getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import type { BrushTool } from "@filbert/engine/brush/stroke-options";

import { getTierLimits, useTierLimits } from "../subscription/entitlement-store";
import { isFeatureLocked, type TierLimits } from "../subscription/tier-limits";
import { getTunedBrush, useTunedBrush } from "./brush-override-store";
import {
  DEFAULT_BRUSH_IDS,
  saveSliderValues,
  type SliderValues,
  type ToolSelection,
  useBrushSelectionStore,
} from "./brush-selection-store";

const DEFAULT_OPACITIES: Record<BrushTool, number> = { paint: 1, erase: 1, smudge: 0.7 };

/** What a tool paints with. For smudge, `opacity` is the strength. */
interface ActiveBrush {
  readonly brush: BrushPreset<BrushId>;
  readonly size: number;
  readonly opacity: number;
}

export function isBrushLocked(limits: TierLimits, brushId: BrushId): boolean {
  return getBrushPreset(brushId).proOnly && isFeatureLocked(limits, "brushes");
}

export function getActiveBrush(tool: BrushTool): ActiveBrush {
  const selection = useBrushSelectionStore.getState()[tool];
  const brush = getTunedBrush(resolveBrushId(tool, selection, getTierLimits()));
  return createActiveBrush(tool, selection, brush);
}

export function useActiveBrush(tool: BrushTool): ActiveBrush {
  const selection = useBrushSelectionStore((selections) => selections[tool]);
  const brush = useTunedBrush(resolveBrushId(tool, selection, useTierLimits()));
  return createActiveBrush(tool, selection, brush);
}

export function updateActiveBrush(tool: BrushTool, changes: SliderValues): void {
  saveSliderValues(tool, getActiveBrush(tool).brush.id, changes);
}

/** A locked brush stays stored, so that it is selected again after a renewal. */
function resolveBrushId(tool: BrushTool, { brushId }: ToolSelection, limits: TierLimits): BrushId {
  return isBrushLocked(limits, brushId) ? DEFAULT_BRUSH_IDS[tool] : brushId;
}

function createActiveBrush(
  tool: BrushTool,
  selection: ToolSelection,
  brush: BrushPreset<BrushId>,
): ActiveBrush {
  const { size = brush.defaultSize, opacity = DEFAULT_OPACITIES[tool] } =
    selection.sliderValues[brush.id] ?? {};
  return { brush, size, opacity };
}
