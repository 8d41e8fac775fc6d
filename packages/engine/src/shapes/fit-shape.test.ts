import { expect, test } from "vitest";

import { getDistance } from "../geometry/point";
import { closePolyline, resamplePolyline } from "../geometry/polyline";
import { rotatePoint } from "../geometry/rotation";
import { fitShape } from "./fit-shape";
import { getShapeOutline } from "./shape";

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function createArc({ turnCount = 1, radiusX = 100, radiusY = 100, segmentCount = 80 } = {}) {
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * turnCount * index) / segmentCount;
    return { x: 300 + radiusX * Math.cos(angle), y: 200 + radiusY * Math.sin(angle) };
  });
}

function addTremor(points) {
  return resamplePolyline(points, 150).map(({ x, y }, index) => ({
    x: x + 1.5 * Math.sin(index / 3),
    y: y + 1.5 * Math.sin(index / 4),
  }));
}

function matchPoint(x, y) {
  return { x: expect.closeTo(x, -0.8), y: expect.closeTo(y, -0.8) };
}

const rectangle = closePolyline(createPoints([0, 0], [300, 0], [300, 150], [0, 150]));

test.each([
  ["a straight stroke", "line", createPoints([0, 0], [300, 120])],
  ["a near-circle", "circle", createArc({ radiusY: 92 })],
  ["a circle that overshoots", "circle", createArc({ turnCount: 1.2 })],
  ["a circle with a small gap", "circle", createArc({ turnCount: 0.92 })],
  ["an oval", "ellipse", createArc({ radiusY: 40 })],
  ["a 15:1 oval", "ellipse", createArc({ radiusX: 150, radiusY: 10 })],
  [
    "a 15:1 rectangle",
    "rectangle",
    closePolyline(createPoints([0, 0], [450, 0], [458, 30], [0, 30])),
  ],
  ["three corners", "triangle", createArc({ segmentCount: 3 })],
  ["a rotated rectangle", "rectangle", rectangle.map((point) => rotatePoint(point, 0.5))],
  ["a trapezoid", "polygon", closePolyline(createPoints([80, 0], [220, 0], [300, 150], [0, 150]))],
])("%s snaps to kind %s", (_, expectedKind, points) => {
  expect(fitShape(addTremor(points))?.kind).toBe(expectedKind);
});

test.each([
  ["pentagon", 5, createArc({ segmentCount: 5 })],
  ["hexagon", 6, createArc({ segmentCount: 6 })],
  ["pentagram", 5, createArc({ segmentCount: 5, turnCount: 2 })],
])("a %s keeps its %i vertices", (_, expectedCount, points) => {
  expect(fitShape(addTremor(points)).vertices).toHaveLength(expectedCount);
});

test.each([
  ["no points", []],
  ["one repeated point", createPoints([5, 5], [5, 5])],
  ["a half circle", createArc({ turnCount: 0.5 })],
  ["a zigzag", createPoints([0, 0], [50, 80], [100, 0], [150, 80])],
  ["a bend of more than 8% of the bounding box", createPoints([0, 0], [150, 30], [300, 0])],
])("%s stays freehand", (_, points) => {
  expect(fitShape(points)).toBeNull();
});

test("an ellipse has the center and radii of the stroke", () => {
  const shape = fitShape(addTremor(createArc({ radiusY: 50 })));

  expect(shape).toMatchObject({
    center: matchPoint(300, 200),
    majorRadius: expect.closeTo(100, -0.8),
    minorRadius: expect.closeTo(50, -0.8),
  });
});

test("a rectangle has the corners of the stroke", () => {
  const shape = fitShape(addTremor(rectangle));

  expect(shape.vertices).toEqual(rectangle.slice(0, 4).map(({ x, y }) => matchPoint(x, y)));
});

test("a slightly tilted rectangle becomes level", () => {
  const shape = fitShape(rectangle.map((point) => rotatePoint(point, 0.05)));

  expect(shape.vertices[0].y).toBe(shape.vertices[1].y);
});

test("the outline of a circle has a constant radius", () => {
  const circle = fitShape(addTremor(createArc()));

  const radii = getShapeOutline(circle).map((point) => getDistance(point, circle.center));

  expect(Math.max(...radii) - Math.min(...radii)).toBeCloseTo(0);
});
