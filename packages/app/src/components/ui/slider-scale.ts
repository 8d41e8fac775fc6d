import { clampValue, interpolateValue } from "@filbert/engine/geometry/scalar";

/** Share of the track that one screen reader increment covers. */
const INCREMENT_FRACTION = 0.05;

export interface SliderScale {
  readonly minimum: number;
  readonly maximum: number;
  readonly step: number;
  /** Above 1, the low end of the range gets more of the track. The default of 1 is linear. */
  readonly exponent?: number;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Returns the position of `value` on the track, from 0 to 1. */
export function getTrackFraction(
  { minimum, maximum, exponent = 1 }: SliderScale,
  value: number,
): number {
  if (maximum <= minimum) return 0;
  return clampValue((value - minimum) / (maximum - minimum), 0, 1) ** (1 / exponent);
}

export function getSliderValue(scale: SliderScale, trackFraction: number): number {
  const { minimum, maximum, exponent = 1 } = scale;
  return snapToStep(
    scale,
    interpolateValue(minimum, maximum, clampValue(trackFraction, 0, 1) ** exponent),
  );
}

/** Returns the value one screen reader increment away, which is at least one step. */
export function incrementSliderValue(scale: SliderScale, value: number, direction: 1 | -1): number {
  const nextValue = getSliderValue(
    scale,
    getTrackFraction(scale, value) + direction * INCREMENT_FRACTION,
  );
  return nextValue === value ? snapToStep(scale, value + direction * scale.step) : nextValue;
}

function snapToStep({ minimum, maximum, step }: SliderScale, value: number): number {
  const snappedValue = minimum + Math.round((value - minimum) / step) * step;
  // toFixed removes binary rounding error, such as 0.30000000000000004.
  return clampValue(Number(snappedValue.toFixed(10)), minimum, maximum);
}
