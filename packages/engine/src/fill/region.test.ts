import { expect, test } from "vitest";

import {
  containsPixel,
  createRectRegion,
  getRegionBounds,
  intersectRegions,
  subtractRegion,
  unionRegions,
} from "./region";
import { splitRegion } from "./region-components";
import { dilateRegion, erodeRegion } from "./region-morphology";
import { formatRegion, parseRegion } from "./testing/ascii-region";

const first = parseRegion(["###..", "###.."]);
const second = parseRegion([".....", "..###", "..###"]);

test("a union has the pixels of either region", () => {
  expect(formatRegion(unionRegions([second, first]))).toEqual(["###..", "#####", "..###"]);
});

test("an intersection has the pixels of both regions", () => {
  const bounds = getRegionBounds(intersectRegions(first, second));

  expect(bounds).toEqual({ x: 2, y: 1, width: 1, height: 1 });
});

test("a difference has the pixels of only the first region", () => {
  expect(formatRegion(subtractRegion(first, second))).toEqual(["###", "##."]);
});

test("branches that join in a later row are one component", () => {
  const lines = ["#.#.#", "#.###", "###.."];

  expect(splitRegion(parseRegion(lines)).map(formatRegion)).toEqual([lines]);
});

test("pixels that touch diagonally are separate components", () => {
  expect(splitRegion(parseRegion(["#.", ".#"]))).toHaveLength(2);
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
