import type { Size } from "@filbert/engine/geometry/rect";

/** White, black and three grays, in order of preference. */
const BACKDROP_LUMAS = [1, 0, 0.5, 0.75, 0.25] as const;
/** Paint whose luma is closer than this to the backdrop's counts as hidden. */
const MIN_LUMA_DIFFERENCE = 0.2;
/** A preferred backdrop may hide this much more of the paint's edges than the best one. */
const HIDDEN_FRACTION_TOLERANCE = 0.01;
/** Below this alpha, rounding dominates a premultiplied pixel's color. */
const MIN_PAINT_ALPHA = 8;

/** Returns the luma of each painted pixel that shows the backdrop or is beside one that does. */
function listEdgeLumas(pixels: Uint8Array, { width, height }: Size): number[] {
  function isTranslucent(x: number, y: number): boolean {
    const isInside = x >= 0 && x < width && y >= 0 && y < height;
    return isInside && pixels[4 * (y * width + x) + 3] !== 255;
  }

  function isEdge(x: number, y: number): boolean {
    return (
      isTranslucent(x, y) ||
      isTranslucent(x - 1, y) ||
      isTranslucent(x + 1, y) ||
      isTranslucent(x, y - 1) ||
      isTranslucent(x, y + 1)
    );
  }

  const lumas: number[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = 4 * (y * width + x);
      const alpha = pixels[offset + 3] ?? 0;
      if (alpha < MIN_PAINT_ALPHA || !isEdge(x, y)) continue;
      const [red = 0, green = 0, blue = 0] = pixels.subarray(offset, offset + 3);
      // The weights are those of Rec. 601.
      lumas.push((0.299 * red + 0.587 * green + 0.114 * blue) / alpha);
    }
  }
  return lumas;
}

/** Returns the gray, from 0 to 1, on which the paint in premultiplied RGBA `pixels` is visible. */
export function selectBackdropLuma(pixels: Uint8Array, size: Size): number {
  const edgeLumas = listEdgeLumas(pixels, size);
  const hiddenCounts = BACKDROP_LUMAS.map(
    (backdropLuma) =>
      edgeLumas.filter((luma) => Math.abs(luma - backdropLuma) < MIN_LUMA_DIFFERENCE).length,
  );
  const maxHiddenCount = Math.min(...hiddenCounts) + HIDDEN_FRACTION_TOLERANCE * edgeLumas.length;
  const backdropIndex = hiddenCounts.findIndex((hiddenCount) => hiddenCount <= maxHiddenCount);
  return BACKDROP_LUMAS[backdropIndex] ?? BACKDROP_LUMAS[0];
}
