import { expect, it } from "vitest";

import { Stabilizer } from "./stabilizer";

it.each([
  { level: 0, expectedX: 100 },
  { level: 1, expectedX: 95 },
  { level: 3, expectedX: 75 },
])("level $level averages the last level × 2 points", ({ level, expectedX }) => {
  const stabilizer = new Stabilizer(level);

  const points = Array.from({ length: 11 }, (_, index) =>
    stabilizer.addPoint({ x: index * 10, y: 0, width: 1, pressure: 1, tilt: 0 }),
  );

  expect(points.at(-1).x).toBeCloseTo(expectedX);
});
