import { expect, test } from "vitest";

import { getSliderValue, getTrackFraction, incrementSliderValue } from "./slider-scale";

const FRACTION_SCALE = { minimum: 0, maximum: 1, step: 0.1 };
const SIZE_SCALE = { minimum: 1, maximum: 513, step: 1, exponent: 3 };

test.each([
  [-0.5, 0],
  [0.32, 0.3],
  [1.5, 1],
])("track position %d gives the step %d", (trackFraction, expectedValue) => {
  expect(getSliderValue(FRACTION_SCALE, trackFraction)).toBe(expectedValue);
});

test("half of a cubic track covers an eighth of the range", () => {
  expect(getSliderValue(SIZE_SCALE, 0.5)).toBe(65);
});

test("the thumb of a cubic track is drawn where its value was picked", () => {
  expect(getTrackFraction(SIZE_SCALE, 65)).toBeCloseTo(0.5);
});

test("an increment moves by one step where the track is nearly flat", () => {
  expect(incrementSliderValue(SIZE_SCALE, 1, 1)).toBe(2);
});

test("an increment stops at the maximum", () => {
  expect(incrementSliderValue(FRACTION_SCALE, 1, 1)).toBe(1);
});
