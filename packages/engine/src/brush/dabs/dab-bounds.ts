import type { Rect } from "../../geometry/rect";
import { clampValue } from "../../geometry/scalar";
import type { Dab } from "./dab";

/** A dab's radius as a fraction of its diameter, with a margin for the size of its cached image. */
const RADIUS_FRACTION = 0.51;
/** The same for the ends of the outermost bristles, which reach slightly past the tip's circle. */
const BRISTLE_RADIUS_FRACTION = 0.53;
/** In pixels, for antialiasing and rounded positions. */
const EDGE_MARGIN = 1;
/** In pixels. It divides the tile size, so that no band lies in two rows of tiles. */
const BAND_HEIGHT = 64;
/** Below this diameter in pixels, bands save less time than they take. */
const MIN_BANDED_DIAMETER = 128;

/**
 * Returns the whole-pixel bounds of `dabs`. `thickness` is the tip's extent along its x axis, as a
 * fraction of the diameter.
 */
export function getDabBounds(dabs: readonly Dab[], thickness = 1): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, diameter, angle } of dabs) {
    const radius = diameter * RADIUS_FRACTION;
    const cosine = Math.abs(Math.cos(angle));
    const sine = Math.abs(Math.sin(angle));
    const extentX = radius * Math.min(cosine * thickness + sine, 1) + EDGE_MARGIN;
    const extentY = radius * Math.min(sine * thickness + cosine, 1) + EDGE_MARGIN;
    left = Math.min(left, Math.floor(x - extentX));
    top = Math.min(top, Math.floor(y - extentY));
    right = Math.max(right, Math.ceil(x + extentX));
    bottom = Math.max(bottom, Math.ceil(y + extentY));
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Narrows `band` to the dabs. Each lies in a circle, and in a strip that is `thickness` wide. */
function narrowBand(band: Rect, dabs: readonly Dab[], thickness: number): Rect {
  let left = Infinity;
  let right = -Infinity;
  for (const { x, y, diameter, angle } of dabs) {
    const radius = diameter * BRISTLE_RADIUS_FRACTION + EDGE_MARGIN;
    const distance = clampValue(y, band.y, band.y + band.height) - y;
    if (Math.abs(distance) >= radius) continue;
    const circleExtent = Math.sqrt(radius ** 2 - distance ** 2);
    const slope = -Math.tan(angle);
    const stripCenter = slope * (band.y + band.height / 2 - y);
    const stripExtent =
      Math.abs((radius * thickness + EDGE_MARGIN) / Math.cos(angle)) +
      Math.abs((slope * band.height) / 2);
    left = Math.min(left, x + Math.max(-circleExtent, stripCenter - stripExtent));
    right = Math.max(right, x + Math.min(circleExtent, stripCenter + stripExtent));
  }
  const x = Math.max(Math.floor(left), band.x);
  return { ...band, x, width: Math.min(Math.ceil(right), band.x + band.width) - x };
}

/** Returns rectangles that cover `dabs`: their bounds, or for large dabs tighter horizontal bands. */
export function getDabRegion(dabs: readonly Dab[], thickness: number): Rect[] {
  const bounds = getDabBounds(dabs, thickness);
  if (dabs.every(({ diameter }) => diameter < MIN_BANDED_DIAMETER)) return [bounds];
  const bottom = bounds.y + bounds.height;
  const bands: Rect[] = [];
  let { y } = bounds;
  while (y < bottom) {
    const nextY = Math.min((Math.floor(y / BAND_HEIGHT) + 1) * BAND_HEIGHT, bottom);
    bands.push(narrowBand({ ...bounds, y, height: nextY - y }, dabs, thickness));
    y = nextY;
  }
  return bands.filter(({ width }) => width > 0);
}
