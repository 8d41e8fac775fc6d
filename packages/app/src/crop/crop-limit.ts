import type { Size } from "@filbert/engine/geometry/rect";

import { isCanvasSizeLocked } from "../gallery/new-canvas/canvas-size";
import type { TierLimits } from "../subscription/tier-limits";

/** Only a side that grows counts, so a large artwork can still be cropped after Pro expires. */
export function isCropLocked(
  limits: TierLimits,
  canvasSize: Size,
  { width, height }: Size,
): boolean {
  return isCanvasSizeLocked(
    limits,
    width > canvasSize.width ? width : null,
    height > canvasSize.height ? height : null,
  );
}
