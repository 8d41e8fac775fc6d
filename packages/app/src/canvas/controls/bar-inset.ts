import type { Size } from "@filbert/engine/geometry/rect";
import { clampValue } from "@filbert/engine/geometry/scalar";

/**
 * Returns the smallest bottom inset of a viewport at which the canvas, fitted and centered in the
 * rest, is clear of a bar that covers the viewport's lowest `barExtent` points.
 */
export function getBarInset(viewportSize: Size, canvasSize: Size, barExtent: number): number {
  const fullWidthHeight = (viewportSize.width * canvasSize.height) / canvasSize.width;
  const freeHeight = viewportSize.height - fullWidthHeight;
  return clampValue(2 * barExtent - freeHeight, 0, barExtent);
}
