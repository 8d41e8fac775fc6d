import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";
import { addRecentItem } from "../state/recent-items";
import { hexColorSchema, parseHexColor } from "./hex-color";

export const COLOR_PAGES = ["picker", "sliders", "palettes"] as const;

const INITIAL_COLOR = "#000000";
const MAX_RECENT_COLOR_COUNT = 7;

const colorStateSchema = z.object({
  color: hexColorSchema,
  /** Newest first. */
  recentColors: z.array(hexColorSchema),
  page: z.enum(COLOR_PAGES),
});

type ColorState = z.infer<typeof colorStateSchema>;

export const useColorStore = createPersistedStore<ColorState>({
  key: "color",
  schema: colorStateSchema,
  initialState: { color: INITIAL_COLOR, recentColors: [INITIAL_COLOR], page: "picker" },
});

/** Changes the current color without adding to the recent colors, for a choice in progress. */
export function setColor(hexColor: string): void {
  const color = parseHexColor(hexColor);
  if (color === null) throw new Error(`hexColor must have 3 or 6 hex digits, received ${hexColor}`);
  useColorStore.setState({ color });
}

export function recordRecentColor(): void {
  useColorStore.setState(({ color, recentColors }) => ({
    recentColors: addRecentItem(recentColors, color, MAX_RECENT_COLOR_COUNT),
  }));
}

export function selectColor(hexColor: string): void {
  setColor(hexColor);
  recordRecentColor();
}

/** Returns the newest recent color other than the current one, or the current one if none is. */
export function getPreviousColor({ color, recentColors }: ColorState): string {
  return recentColors.find((recentColor) => recentColor !== color) ?? color;
}
