import { getColorDistance, getPixel, type PixelSource, TRANSPARENT_PIXEL } from "./pixel-source";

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
  /** Whether the fill also shows through what is transparent in an edge pixel. */
  readonly isBehind: boolean;
}

/**
 * Treats `pixel` as a mix of the replaced color and a neighboring line color, and exchanges only the
 * replaced color's share. A pixel that is no such mix belongs to the line and stays as it is.
 */
function recolorPixel(blend: EdgeBlend, pixel: number, x: number, y: number): number {
  const { layer, replacedPixel, fillPixel } = blend;
  const distance = getColorDistance(pixel, replacedPixel);
  let lineDistance = distance;
  let result = pixel;
  for (const offset of NEIGHBOR_OFFSETS) {
    const lineX = x + offset.x;
    const lineY = y + offset.y;
    if (lineX < 0 || lineX >= layer.width || lineY < 0 || lineY >= layer.height) continue;
    const neighbor = getPixel(layer, lineX, lineY);
    const neighborDistance = getColorDistance(neighbor, replacedPixel);
    if (neighborDistance <= lineDistance) continue;
    const lineWeight = distance / neighborDistance;
    const expectedPixel = mixPixels(neighbor, lineWeight, replacedPixel, 1 - lineWeight);
    if (getColorDistance(pixel, expectedPixel) > MIX_TOLERANCE) continue;
    lineDistance = neighborDistance;
    result = mixPixels(neighbor, lineWeight, fillPixel, 1 - lineWeight);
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
