import { SAMPLE_MODES } from "@filbert/engine/fill/sampling";
import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";

export const LASSO_SHAPES = ["freehand", "rectangle", "color"] as const;

export const SEARCH_SETTING_MAXIMUMS = { threshold: 100, gapSize: 48, expansion: 8 } as const;

const toolPreferencesSchema = z.object({
  lassoShape: z.enum(LASSO_SHAPES),
  sampleMode: z.enum(SAMPLE_MODES),
  threshold: z.int().min(0).max(SEARCH_SETTING_MAXIMUMS.threshold),
  gapSize: z.int().min(0).max(SEARCH_SETTING_MAXIMUMS.gapSize),
  expansion: z.int().min(0).max(SEARCH_SETTING_MAXIMUMS.expansion),
});

export const useToolPreferences = createPersistedStore<z.infer<typeof toolPreferencesSchema>>({
  key: "tools",
  schema: toolPreferencesSchema,
  initialState: {
    lassoShape: "freehand",
    sampleMode: "activeLayer",
    threshold: 20,
    gapSize: 0,
    expansion: 2,
  },
});
