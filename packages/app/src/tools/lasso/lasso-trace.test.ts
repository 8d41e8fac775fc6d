import { expect, test } from "vitest";

import { getTracePolygon } from "./lasso-trace";

const points = [
  { x: 100.2, y: 100.2 },
  { x: 115, y: 100 },
  { x: 117.8, y: 117.8 },
];

test.each(["freehand", "rectangle"])("a %s tap with tremor selects nothing", (shape) => {
  expect(getTracePolygon({ points, viewScale: 1 / 6 }, shape)).toEqual([]);
});

test("a small loop on a zoomed view is selected", () => {
  expect(getTracePolygon({ points, viewScale: 4 }, "freehand")).toEqual([...points, points[0]]);
});

test("a rectangle lies on pixel edges", () => {
  const [topLeft, , bottomRight] = getTracePolygon({ points, viewScale: 1 }, "rectangle");

  expect([topLeft, bottomRight]).toEqual([
    { x: 100, y: 100 },
    { x: 118, y: 118 },
  ]);
});
