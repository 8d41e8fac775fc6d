import { expect, test } from "vitest";

import { parseRegion } from "../fill/testing/ascii-region";
import { traceOutline } from "./trace-outline";

test("a pixel staircase becomes one slanted edge", async () => {
  const triangle = parseRegion(Array.from({ length: 100 }, (_line, y) => "#".repeat(y + 1)));

  const [polygon] = await traceOutline(triangle, {});

  expect(polygon).toHaveLength(3);
});

test("a grainy region gets a coarser outline", async () => {
  const lines = Array.from({ length: 1000 }, (_line, y) => (y % 5 < 3 ? "###..".repeat(200) : ""));

  const polygonCount = (await traceOutline(parseRegion(lines), {})).length;

  expect(polygonCount).toBeGreaterThan(0);
  expect(polygonCount).toBeLessThan(200 ** 2 / 4);
});
