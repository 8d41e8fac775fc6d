import { expect, it } from "vitest";

import { addRectToRegion } from "./dirty-region";

const square = { x: 0, y: 0, width: 50, height: 50 };

it("keeps distant rectangles apart", () => {
  const distantSquare = { ...square, x: 200, y: 200 };

  expect(addRectToRegion([square], distantSquare)).toEqual([square, distantSquare]);
});

it("merges the rectangles that a new one connects", () => {
  const region = [square, { ...square, x: 100 }];

  expect(addRectToRegion(region, { ...square, x: 50 })).toEqual([{ ...square, width: 150 }]);
});
