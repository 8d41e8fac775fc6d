import { expect, it } from "vitest";

import { getSegmentDistance } from "../geometry/polyline";
import { createGuide } from "./guide";
import { getCanvasSegment, listGuideLines } from "./guide-lines";

const CANVAS_SIZE = { width: 600, height: 800 };

function listSegments(changes) {
  const guide = { ...createGuide(CANVAS_SIZE), ...changes };
  return listGuideLines(guide, CANVAS_SIZE).map((line) => getCanvasSegment(line, CANVAS_SIZE));
}

function countSegmentsThrough(segments, x, y) {
  return segments.filter((segment) => getSegmentDistance({ x, y }, segment) < 0.001).length;
}

it.each([
  [0, 0],
  [600, 0],
  [0, 800],
  [600, 800],
])("a grid whose origin is far outside reaches the corner (%i, %i)", (x, y) => {
  const segments = listSegments({ spacing: 100, origin: { x: -5000, y: 9000 } });

  expect(countSegmentsThrough(segments, x, y)).toBe(2);
});

it("a grid has no line inside a cell", () => {
  expect(countSegmentsThrough(listSegments({ spacing: 100 }), 350, 450)).toBe(0);
});

it("isometric lines meet in threes at the corners of equilateral triangles", () => {
  const segments = listSegments({ kind: "isometric", spacing: 60, origin: { x: 0, y: 0 } });

  expect(countSegmentsThrough(segments, 60, 60 / Math.sqrt(3))).toBe(3);
});

it("a vanishing point on the canvas has a line every 10°", () => {
  const segments = listSegments({ kind: "onePoint", vanishingPoint: { x: 250, y: 310 } });

  expect(countSegmentsThrough(segments, 250, 310)).toBe(18);
});

it.each([900, 5000, 1_000_000])(
  "a vanishing point at x = %i has 11 to 36 lines near the canvas",
  (x) => {
    const { length } = listSegments({ kind: "onePoint", vanishingPoint: { x, y: 310 } });

    expect(length).toBeGreaterThanOrEqual(11);
    expect(length).toBeLessThanOrEqual(36);
  },
);

it("two vanishing points at one position both have their lines", () => {
  const point = { x: 250, y: 310 };
  const segments = listSegments({ kind: "twoPoint", horizon: [point, point] });

  expect(countSegmentsThrough(segments, 250, 310)).toBe(36);
});
