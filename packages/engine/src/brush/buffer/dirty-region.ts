import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { type Rect, unionRects } from "../../geometry/rect";
import { clipCanvas } from "../../graphics/drawing";

/** One more rectangle takes about as long to process as this many more pixels. */
const RECT_OVERHEAD_PIXEL_COUNT = 1000;

function getCost({ width, height }: Rect): number {
  return width * height + RECT_OVERHEAD_PIXEL_COUNT;
}

/**
 * Returns rectangles that cover `region` and `rect`, merged wherever that is cheaper to process. A
 * thin line that crosses a tile stays a few small rectangles rather than most of the tile.
 */
export function addRectToRegion(region: readonly Rect[], rect: Rect): Rect[] {
  const neighbor = region.find(
    (other) => getCost(unionRects(other, rect)) <= getCost(other) + getCost(rect),
  );
  if (neighbor === undefined) return [...region, rect];
  return addRectToRegion(
    region.filter((other) => other !== neighbor),
    unionRects(neighbor, rect),
  );
}

/** Runs `draw` clipped to each rectangle in turn. They can overlap, so it must replace the pixels. */
export function drawInRegion(canvas: SkCanvas, region: readonly Rect[], draw: () => void): void {
  for (const rect of region) {
    canvas.save();
    clipCanvas(canvas, rect);
    draw();
    canvas.restore();
  }
}
