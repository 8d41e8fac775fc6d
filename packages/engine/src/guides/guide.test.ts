import { expect, it } from "vitest";

import { createGuide, getSpacingRange, resetGuide } from "./guide";

it.each([
  [64, { minimum: 2, maximum: 32 }],
  [4096, { minimum: 32, maximum: 2048 }],
])("a canvas whose longer side is %i px has the spacing range %o", (height, expectedRange) => {
  expect(getSpacingRange({ width: 64, height })).toEqual(expectedRange);
});

it("a reset changes only the geometry of the current kind", () => {
  const canvasSize = { width: 1000, height: 1000 };
  const guide = {
    ...createGuide(canvasSize),
    kind: "onePoint",
    spacing: 10,
    vanishingPoint: { x: -70, y: 3000 },
  };

  expect(resetGuide(guide, canvasSize)).toEqual({ ...guide, vanishingPoint: { x: 500, y: 400 } });
});
