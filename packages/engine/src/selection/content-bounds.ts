import { type PixelSource, TRANSPARENT_PIXEL } from "../fill/pixel-source";
import { createRowScanner } from "../fill/row-scanner";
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
