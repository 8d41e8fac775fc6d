import { clampValue } from "../geometry/scalar";
import {
  getColorDistance,
  getMaximumDistance,
  getPixel,
  type PixelSource,
  TRANSPARENT_PIXEL,
} from "./pixel-source";

/** An antialiased edge is at most 2 px wide, so the line's solid color is at one of these offsets. */
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2].flatMap((offset) => [
  { x: offset, y: 0 },
  { x: 0, y: offset },
]);
/** Largest channel error at which a pixel still counts as a mix of two colors. */
const MIX_TOLERANCE = 16;

/** Returns `first * firstWeight + second * secondWeight` for each channel. */
function mixPixels(first: number, firstWeight: number, second: number, secondWeight: number) {
  let pixel = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const sum = ((first >> shift) & 0xff) * firstWeight + ((second >> shift) & 0xff) * secondWeight;
    pixel |= Math.round(sum) << shift;
  }
  return pixel;
}

interface EdgeBlend {
  readonly layer: PixelSource;
  /** The color of `layer` that the fill replaces. */
  readonly replacedPixel: number;
  readonly fillPixel: number;
  readonly threshold: number;
  /** Whether the fill also shows through what is transparent in an edge pixel. */
  readonly isBehind: boolean;
}

function getNeighborPixels(layer: PixelSource, x: number, y: number): Set<number> {
  const pixels = new Set<number>();
  for (const offset of NEIGHBOR_OFFSETS) {
    const neighborX = clampValue(x + offset.x, 0, layer.width - 1);
    const neighborY = clampValue(y + offset.y, 0, layer.height - 1);
    pixels.add(getPixel(layer, neighborX, neighborY));
  }
  return pixels;
}

function findFarthestPixel(pixels: readonly number[], origin: number): number | null {
  let farthestPixel: number | null = null;
  let largestDistance = 0;
  for (const pixel of pixels) {
    const distance = getColorDistance(pixel, origin);
    if (distance <= largestDistance) continue;
    farthestPixel = pixel;
    largestDistance = distance;
  }
  return farthestPixel;
}

/**
 * Treats `pixel` as a mix of the filled area's color and a neighboring line color, and exchanges
 * only the area's share. A pixel that is no such mix belongs wholly to the area or to the line.
 */
function recolorPixel(blend: EdgeBlend, pixel: number, x: number, y: number): number {
  const { layer, replacedPixel, fillPixel } = blend;
  const maximumDistance = getMaximumDistance(blend.threshold);
  const areaPixels: number[] = [];
  const linePixels: number[] = [];
  for (const nearbyPixel of getNeighborPixels(layer, x, y).add(pixel)) {
    const isLine = getColorDistance(nearbyPixel, replacedPixel) > maximumDistance;
    (isLine ? linePixels : areaPixels).push(nearbyPixel);
  }

  let largestContrast = 0;
  let result = areaPixels.includes(pixel) ? fillPixel : pixel;
  for (const linePixel of linePixels) {
    // The area's color at this edge can differ from the tapped color by up to the threshold.
    const areaPixel = findFarthestPixel(areaPixels, linePixel) ?? replacedPixel;
    const contrast = getColorDistance(linePixel, areaPixel);
    const lineWeight = getColorDistance(pixel, areaPixel) / contrast;
    if (contrast <= largestContrast || lineWeight >= 1) continue;
    const expectedPixel = mixPixels(linePixel, lineWeight, areaPixel, 1 - lineWeight);
    if (getColorDistance(pixel, expectedPixel) > MIX_TOLERANCE) continue;
    largestContrast = contrast;
    result = mixPixels(linePixel, lineWeight, fillPixel, 1 - lineWeight);
  }
  return result;
}

/** Returns the new value of a pixel where the fill meets a line, keeping the line's antialiasing. */
export function blendEdgePixel(blend: EdgeBlend, x: number, y: number): number {
  const pixel = getPixel(blend.layer, x, y);
  if (pixel === blend.replacedPixel) return blend.fillPixel;
  const recoloredPixel =
    blend.replacedPixel === TRANSPARENT_PIXEL ? pixel : recolorPixel(blend, pixel, x, y);
  const transparency = 1 - (recoloredPixel >>> 24) / 255;
  if (!blend.isBehind || transparency === 0) return recoloredPixel;
  return mixPixels(recoloredPixel, 1, blend.fillPixel, transparency);
}
