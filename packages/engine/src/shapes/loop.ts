import { getDistance, type Point } from "../geometry/point";
import { getCyclicPoint, getPolylineLength } from "../geometry/polyline";

/** The fraction of the stroke at each end that may overshoot the point of closure. */
const MAX_OVERSHOOT_FRACTION = 0.3;
/** Cost of a trimmed length relative to the same length of gap. */
const OVERSHOOT_COST = 0.2;
/** The largest gap, as a fraction of the loop's length, that still counts as closed. */
const MAX_GAP_FRACTION = 0.15;

/**
 * Returns the part of an evenly sampled stroke that forms one closed loop, without the overshoot
 * at its ends, or null when the stroke is open.
 */
export function extractLoop(samples: readonly Point[]): Point[] | null {
  const spacing = getPolylineLength(samples) / (samples.length - 1);
  const maxTrimCount = samples.length * MAX_OVERSHOOT_FRACTION;
  let best = { cost: Infinity, gap: Infinity, headCount: 0, tailCount: 0 };
  for (let headCount = 0; headCount < maxTrimCount; headCount++) {
    for (let tailCount = 0; tailCount < maxTrimCount; tailCount++) {
      const gap = getDistance(
        getCyclicPoint(samples, headCount),
        getCyclicPoint(samples, -1 - tailCount),
      );
      const cost = gap + OVERSHOOT_COST * spacing * (headCount + tailCount);
      if (cost < best.cost) best = { cost, gap, headCount, tailCount };
    }
  }
  const loop = samples.slice(best.headCount, samples.length - best.tailCount);
  return best.gap <= MAX_GAP_FRACTION * spacing * loop.length ? loop : null;
}
