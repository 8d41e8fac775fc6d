import { BRUSH_PRESETS, type BrushId, getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import {
  applyBrushTuning,
  type BrushOverride,
  brushOverrideSchema,
  type BrushTuning,
  getBrushTuning,
} from "@filbert/engine/brush/brush-tuning";
import { useMemo } from "react";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";

export const useBrushOverrideStore = createPersistedStore<{ overrides: BrushOverride[] }>({
  key: "brush-overrides",
  schema: z.object({ overrides: z.array(brushOverrideSchema) }),
  initialState: { overrides: [] },
});

function findOverride(
  overrides: readonly BrushOverride[],
  brushId: BrushId,
): BrushOverride | undefined {
  return overrides.find((override) => override.brushId === brushId);
}

/** Returns the preset with the artist's override applied. */
export function getTunedBrush(brushId: BrushId): BrushPreset<BrushId> {
  const { overrides } = useBrushOverrideStore.getState();
  return applyBrushTuning(getBrushPreset(brushId), findOverride(overrides, brushId));
}

export function useTunedBrush(brushId: BrushId): BrushPreset<BrushId> {
  const override = useBrushOverrideStore(({ overrides }) => findOverride(overrides, brushId));
  return useMemo(() => applyBrushTuning(getBrushPreset(brushId), override), [brushId, override]);
}

export function isTuningEqual(first: BrushTuning, second: BrushTuning): boolean {
  return JSON.stringify(getBrushTuning(first)) === JSON.stringify(getBrushTuning(second));
}

/** Stores `tuning` for the brush. The preset's own values remove its override instead. */
export function saveBrushOverride(brushId: BrushId, tuning: BrushTuning): void {
  const overrides = useBrushOverrideStore
    .getState()
    .overrides.filter((override) => override.brushId !== brushId);
  if (!isTuningEqual(tuning, getBrushPreset(brushId))) {
    overrides.push({ ...getBrushTuning(tuning), brushId, updatedAt: new Date().toISOString() });
  }
  useBrushOverrideStore.setState({ overrides });
}

/** Takes an imported override for each brush that has none. */
export function mergeBrushOverrides(importedOverrides: readonly BrushOverride[]): void {
  useBrushOverrideStore.setState(({ overrides }) => ({
    overrides: BRUSH_PRESETS.flatMap(
      ({ id }) => findOverride(overrides, id) ?? findOverride(importedOverrides, id) ?? [],
    ),
  }));
}
