import { canvasSideSchema } from "@filbert/engine/artwork/artwork";

import type { TierLimits } from "../../subscription/tier-limits";

/** Returns the side that `text` spells, such as "2,048 px", or null if no tier allows it. */
export function parseCanvasSide(text: string): number | null {
  // NFKC maps full-width digits and non-breaking spaces to ASCII.
  const match = /^(\d+|\d[,. ']\d{3})\s*(?:px)?$/i.exec(text.normalize("NFKC").trim());
  return canvasSideSchema.safeParse(Number(match?.[1]?.replace(/\D/, ""))).data ?? null;
}

/** Returns whether a size exceeds `limits`. A side that is not yet valid counts as the minimum. */
export function isCanvasSizeLocked(
  limits: TierLimits,
  width: number | null,
  height: number | null,
): boolean {
  const widthPx = width ?? limits.minCanvasSidePx;
  const heightPx = height ?? limits.minCanvasSidePx;
  return (
    Math.max(widthPx, heightPx) > limits.maxCanvasSidePx ||
    widthPx * heightPx > limits.maxCanvasPixelCount
  );
}
