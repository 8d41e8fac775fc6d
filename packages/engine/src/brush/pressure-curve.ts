import { clampValue } from "../geometry/scalar";

/** Control values of a cubic Bézier function of pressure, at pressures 0, 1/3, 2/3 and 1. */
export type PressureCurve = readonly [number, number, number, number];

/** The Settings value that multiplies stylus pressure, so that a light hand reaches full width. */
export const PRESSURE_SENSITIVITY_RANGE = { minimum: 0.5, maximum: 2.5, step: 0.05 } as const;
export const DEFAULT_PRESSURE_SENSITIVITY = 1;

/** Returns the fraction of the brush size that `pressure`, from 0 to 1, paints. */
export function evaluatePressureCurve(curve: PressureCurve, pressure: number): number {
  const remainder = 1 - pressure;
  return (
    curve[0] * remainder ** 3 +
    curve[1] * 3 * remainder ** 2 * pressure +
    curve[2] * 3 * remainder * pressure ** 2 +
    curve[3] * pressure ** 3
  );
}

/** `response` 0 gives a constant width, 0.5 is proportional and 1 stays thin until pressed hard. */
export function createPressureCurve(response: number): PressureCurve {
  function getControlValue(pressure: number): number {
    return clampValue(1 - 2 * response * (1 - pressure), 0, 1);
  }
  return [getControlValue(0), getControlValue(1 / 3), getControlValue(2 / 3), 1];
}

/** The inverse of `createPressureCurve`, rounded to hundredths. */
export function getPressureResponse(curve: PressureCurve): number {
  return Math.round(clampValue(1.5 * (1 - curve[2]), 0, 1) * 100) / 100;
}
