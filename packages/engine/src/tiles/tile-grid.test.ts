import { expect, test } from "vitest";

import { getTileIndexes, getTileRect } from "./tile-grid";

const canvasSize = { width: 600, height: 600 };

test("tile indexes are row-major", () => {
  expect(getTileRect(canvasSize, 5)).toEqual({ x: 512, y: 256, width: 256, height: 256 });
});

test.each([
  { rect: { x: 0, y: 0, width: 256, height: 256 }, expectedIndexes: [0] },
  { rect: { x: 255, y: 255, width: 2, height: 2 }, expectedIndexes: [0, 1, 3, 4] },
  { rect: { x: 590, y: -50, width: 500, height: 60 }, expectedIndexes: [2] },
  { rect: { x: 600, y: 0, width: 10, height: 10 }, expectedIndexes: [] },
])("$rect overlaps tiles $expectedIndexes", ({ rect, expectedIndexes }) => {
  expect(getTileIndexes(canvasSize, rect)).toEqual(expectedIndexes);
});
