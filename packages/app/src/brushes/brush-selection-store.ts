import { BRUSH_PRESETS, type BrushId } from "@filbert/engine/brush/brush-catalog";
import { BRUSH_SIZE_RANGE } from "@filbert/engine/brush/brush-tuning";
import type { BrushTool } from "@filbert/engine/brush/stroke-options";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";
import { addRecentItem } from "../state/recent-items";

const MAX_RECENT_BRUSH_COUNT = 8;

/** Each is free, so that it can replace a Pro brush after a subscription expires. */
export const DEFAULT_BRUSH_IDS: Record<BrushTool, BrushId> = {
  paint: "inkPen",
  erase: "roundBrush",
  smudge: "softAirbrush",
};

const brushIdSchema = z.enum(BRUSH_PRESETS.map(({ id }) => id));

const sliderValuesSchema = z
  .object({
    size: z.number().min(BRUSH_SIZE_RANGE.minimum).max(BRUSH_SIZE_RANGE.maximum),
    opacity: z.number().min(0).max(1),
  })
  .partial();

const toolSelectionSchema = z.object({
  brushId: brushIdSchema,
  /** Newest first. */
  recentBrushIds: z.array(brushIdSchema),
  /** Kept per tool, so that a large eraser does not enlarge the same brush for painting. */
  sliderValues: z.partialRecord(brushIdSchema, sliderValuesSchema),
});

export type SliderValues = z.infer<typeof sliderValuesSchema>;
export type ToolSelection = z.infer<typeof toolSelectionSchema>;

function createToolSelection(tool: BrushTool): ToolSelection {
  const brushId = DEFAULT_BRUSH_IDS[tool];
  return { brushId, recentBrushIds: [brushId], sliderValues: {} };
}

export const useBrushSelectionStore = createPersistedStore<Record<BrushTool, ToolSelection>>({
  key: "brush-selection",
  schema: z.object({
    paint: toolSelectionSchema,
    erase: toolSelectionSchema,
    smudge: toolSelectionSchema,
  }),
  initialState: {
    paint: createToolSelection("paint"),
    erase: createToolSelection("erase"),
    smudge: createToolSelection("smudge"),
  },
});

export function selectBrush(tool: BrushTool, brushId: BrushId): void {
  const selection = useBrushSelectionStore.getState()[tool];
  const recentBrushIds = addRecentItem(selection.recentBrushIds, brushId, MAX_RECENT_BRUSH_COUNT);
  useBrushSelectionStore.setState({ [tool]: { ...selection, brushId, recentBrushIds } });
}

export function saveSliderValues(tool: BrushTool, brushId: BrushId, changes: SliderValues): void {
  const selection = useBrushSelectionStore.getState()[tool];
  const sliderValues = {
    ...selection.sliderValues,
    [brushId]: { ...selection.sliderValues[brushId], ...changes },
  };
  useBrushSelectionStore.setState({ [tool]: { ...selection, sliderValues } });
}
