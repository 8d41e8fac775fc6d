import { expect, it } from "vitest";

import { createPressureCurve, evaluatePressureCurve, getPressureResponse } from "./pressure-curve";

it.each([
  { response: 0, expectedWidth: 1 },
  { response: 0.5, expectedWidth: 0.5 },
  { response: 1, expectedWidth: 0.25 },
])("response $response maps half pressure to $expectedWidth", ({ response, expectedWidth }) => {
  expect(evaluatePressureCurve(createPressureCurve(response), 0.5)).toBeCloseTo(expectedWidth);
});

it.each([0, 0.13, 0.5, 0.87, 1])("recovers response %d from its curve", (response) => {
  expect(getPressureResponse(createPressureCurve(response))).toBe(response);
});
