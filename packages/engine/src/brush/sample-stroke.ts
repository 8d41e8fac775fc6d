import type { Rect } from "../geometry/rect";
import { interpolateValue } from "../geometry/scalar";
import type { PointerSample } from "../input/input-event";

const SAMPLE_COUNT = 48;
const SAMPLE_INTERVAL_MS = 16;

/** Returns a stylus stroke along an S-curve inside `bounds`, whose pressure rises and falls. */
export function createSampleStroke(bounds: Rect): PointerSample[] {
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / SAMPLE_COUNT;
    return {
      kind: "stylus",
      x: bounds.x + bounds.width * fraction,
      y: bounds.y + (bounds.height * (1 - Math.sin(2 * Math.PI * fraction))) / 2,
      timeMs: index * SAMPLE_INTERVAL_MS,
      pressure: interpolateValue(0.2, 1, Math.sin(Math.PI * fraction)),
      altitudeAngle: Math.PI / 2,
      azimuthAngle: 0,
    };
  });
}
