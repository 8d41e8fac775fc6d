import fc from "fast-check";
import { expect, test } from "vitest";

import { TaskCanceledError } from "../tasks/task";
import { containsPixel, createRectRegion } from "./region";
import { splitRegion } from "./region-components";
import { dilateRegion, erodeRegion, reduceRegion } from "./region-morphology";
import { intersectRegions, subtractRegion, unionRegions } from "./region-operations";
import { formatRegion, parseRegion } from "./testing/ascii-region";
import { getRegionBounds } from "./testing/region-bounds";

const first = parseRegion(["###..", "###.."]);
const second = parseRegion([".....", "..###", "..###"]);

test("a union has the pixels of either region", async () => {
  expect(formatRegion(await unionRegions([second, first], {}))).toEqual([
    "###..",
    "#####",
    "..###",
  ]);
});

test("an intersection has the pixels of both regions", async () => {
  const bounds = getRegionBounds(await intersectRegions(first, second, {}));

  expect(bounds).toEqual({ x: 2, y: 1, width: 1, height: 1 });
});

test("a difference has the pixels of only the first region", async () => {
  expect(formatRegion(await subtractRegion(first, second, {}))).toEqual(["###", "##."]);
});

test("a set operation stops when its task is aborted", async () => {
  const result = subtractRegion(first, second, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(TaskCanceledError);
});

test("branches that join in a later row are one component", async () => {
  const lines = ["#.#.#", "#.###", "###.."];

  expect((await splitRegion(parseRegion(lines), {})).map(formatRegion)).toEqual([lines]);
});

test("pixels that touch diagonally are separate components", async () => {
  expect(await splitRegion(parseRegion(["#.", ".#"]), {})).toHaveLength(2);
});

test.each([1, 2, 5, 8, 17])(
  "dilation by %i px contains the disk of that radius",
  async (radius) => {
    const offsets = Array.from({ length: 2 * radius + 1 }, (_offset, index) => index - radius);
    const diskPixels = offsets
      .flatMap((x) => offsets.map((y) => ({ x, y })))
      .filter(({ x, y }) => Math.hypot(x, y) <= radius);

    const dilated = await dilateRegion(parseRegion(["#"]), radius, {});

    expect(diskPixels.filter((pixel) => !containsPixel(dilated, pixel))).toEqual([]);
  },
);

test("dilation rounds corners", async () => {
  const dilated = await dilateRegion(parseRegion(["#"]), 2, {});

  expect(formatRegion(dilated)).toEqual([".###.", "#####", "#####", "#####", ".###."]);
});

test("erosion moves each side of a rectangle inward by the radius", async () => {
  const region = createRectRegion({ x: 10, y: 20, width: 50, height: 40 });

  const eroded = await erodeRegion(region, 7, {});

  expect(eroded).toEqual(createRectRegion({ x: 17, y: 27, width: 36, height: 26 }));
});

test("a reduction keeps the cells that are wholly inside", async () => {
  const region = parseRegion(["######", "####.#", ".#####", "######", "######"]);

  expect(formatRegion(await reduceRegion(region, 2, {}))).toEqual(["##.", ".##"]);
});

test.each([
  ["union", (left, right) => unionRegions([left, right], {}), ["##", "#.", ".#"]],
  ["intersection", (left, right) => intersectRegions(left, right, {}), ["##"]],
  ["difference", (left, right) => subtractRegion(left, right, {}), ["#."]],
])("the %s of any two rows follows its truth table", async (_name, combineRegions, truePairs) => {
  const row = fc.string({ unit: fc.constantFrom("#", "."), minLength: 12, maxLength: 12 });
  const property = fc.asyncProperty(row, row, async (left, right) => {
    const expectedRow = left.replaceAll(/./g, (pixel, x) =>
      truePairs.includes(pixel + right[x]) ? "#" : ".",
    );

    const region = await combineRegions(parseRegion([left]), parseRegion([right]));

    expect(region.rows).toEqual(parseRegion([expectedRow]).rows);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
