import { type PixelSource, TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { createRowScanner } from "../fill/row-scanner";
import type { Point } from "../geometry/point";
import { type Rect, unionRects } from "../geometry/rect";
import { createCheckpoint, type TaskOptions } from "../tasks/task";

/** Returns the smallest rectangle around the pixels that are not transparent, or null for none. */
export async function findContentBounds(
  source: PixelSource,
  options: TaskOptions,
): Promise<Rect | null> {
  const scanRow = createRowScanner(source, TRANSPARENT_PIXEL, 0);
  const passCheckpoint = createCheckpoint(options);
  let bounds: Rect | null = null;
  for (let y = 0; y < source.height; y++) {
    await passCheckpoint(y / source.height);
    const x = scanRow(y, 0, source.width, true);
    if (x === source.width) continue;
    const rowRect = { x, y, width: scanRow(y, source.width - 1, x, true) + 1 - x, height: 1 };
    bounds = unionRects(bounds ?? rowRect, rowRect);
  }
  return bounds;
}

/** `points` must not be empty. */
export function getPointBounds(points: readonly Point[]): Rect {
  return points.map(({ x, y }): Rect => ({ x, y, width: 0, height: 0 })).reduce(unionRects);
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
