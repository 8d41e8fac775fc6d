import { expect, test } from "vitest";

import { getBarInset } from "./bar-inset";

const VIEWPORT_SIZE = { width: 300, height: 600 };
const BAR_EXTENT_PT = 100;

test.each([
  { name: "a canvas that ends above the bar stays still", height: 300, expectedInset: 0 },
  {
    name: "a canvas that the bar overlaps by 20 pt moves up 20 pt",
    height: 440,
    expectedInset: 40,
  },
  { name: "a canvas that fills the height shrinks by the bar", height: 900, expectedInset: 100 },
])("$name", ({ height, expectedInset }) => {
  expect(getBarInset(VIEWPORT_SIZE, { width: 300, height }, BAR_EXTENT_PT)).toBe(expectedInset);
});
