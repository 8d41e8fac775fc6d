import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";

/** The part of the canvas's state that outlives the process. */
export const useCanvasPreferences = createPersistedStore({
  key: "canvas",
  schema: z.object({
    isShapeSnapEnabled: z.boolean(),
    isGestureHintEnabled: z.boolean(),
    /** The artwork that the next launch returns to. */
    openArtworkId: z.string().nullable(),
  }),
  initialState: { isShapeSnapEnabled: true, isGestureHintEnabled: true, openArtworkId: null },
});

export function dismissGestureHint(): void {
  if (!useCanvasPreferences.getState().isGestureHintEnabled) return;
  useCanvasPreferences.setState({ isGestureHintEnabled: false });
}

export function recordOpenArtwork(openArtworkId: string | null): void {
  if (useCanvasPreferences.getState().openArtworkId === openArtworkId) return;
  useCanvasPreferences.setState({ openArtworkId });
}
