import { getDistance } from "@filbert/engine/geometry/point";
import { expect, test } from "vitest";

import { dragSnappedShape, snapShape } from "./snapped-shape";

const ORIGIN = { x: 0, y: 0 };
const CIRCLE_POINTS = Array.from({ length: 61 }, (_, index) => ({
  x: 100 * Math.cos((index * Math.PI) / 30),
  y: 100 * Math.sin((index * Math.PI) / 30),
}));

test("dragging outward enlarges a circle about its center", () => {
  const circle = snapShape(CIRCLE_POINTS, { x: 100, y: 0 });

  const { outline } = dragSnappedShape(circle, { x: 0, y: 150, viewScale: 1 });

  const radiusErrors = outline.map((point) => Math.abs(getDistance(ORIGIN, point) - 150));
  expect(Math.max(...radiusErrors)).toBeLessThan(1.5);
});

test("tremor, measured on the screen, does not resize a shape", () => {
  const circle = snapShape(CIRCLE_POINTS, { x: 100, y: 0 });

  expect(dragSnappedShape(circle, { x: 130, y: 0, viewScale: 0.2 })).toBe(circle);
});

test("a shape that was held at its center grows by a bounded amount", () => {
  const outline = [ORIGIN, { x: 60, y: 80 }, { x: -60, y: 80 }, { x: -60, y: -80 }, ORIGIN];
  const triangle = { kind: "triangle", fittedOutline: outline, outline, holdPoint: ORIGIN };

  const dragged = dragSnappedShape(triangle, { x: 25, y: 0, viewScale: 1 });

  expect(dragged.outline[1]).toEqual({ x: 90, y: 120 });
});
