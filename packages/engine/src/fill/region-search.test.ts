import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { containsPixel, getRegionArea } from "./region";
import { searchRegion } from "./region-search";
import { createLineSource, createProceduralSource } from "./testing/procedural-source";
import { getRegionBounds } from "./testing/region-bounds";

const size = { width: 400, height: 300 };
const plainSettings = { threshold: 25, gapSize: 0, expansion: 0 };
const boxCenter = { x: 250, y: 230 };

/** A line around the 100×100 px square at (200, 180), which spans four tiles. */
function isBoxLine(x, y, thickness = 4) {
  const distance = Math.max(Math.abs(x - 249.5), Math.abs(y - 229.5));
  return distance > 50 && distance < 50 + thickness;
}

/** A triangle that is 60 px high at x = 20 and narrows to a 17° corner at (220, 100). */
function isInWedge(x, y) {
  return x >= 20 && Math.abs(y - 100) <= (220 - x) * 0.15;
}

function countConnectedPixels(isOpen, seed) {
  const visited = new Set();
  const stack = [seed];
  while (stack.length > 0) {
    const { x, y } = stack.pop();
    if (!isOpen(x, y) || visited.has(`${x},${y}`)) continue;
    visited.add(`${x},${y}`);
    stack.push({ x: x - 1, y }, { x: x + 1, y }, { x, y: y - 1 }, { x, y: y + 1 });
  }
  return visited.size;
}

describe("flood search", () => {
  test("stops at a closed line", async () => {
    const source = createLineSource(size, isBoxLine);

    const { interior } = await searchRegion(source, boxCenter, plainSettings);

    expect(getRegionBounds(interior)).toEqual({ x: 200, y: 180, width: 100, height: 100 });
  });

  test("covers empty tiles up to the canvas edge", async () => {
    const source = createLineSource(size, () => false);

    const { interior } = await searchRegion(source, boxCenter, plainSettings);

    expect(getRegionArea(interior)).toBe(400 * 300);
  });

  test("finds nothing from a point outside the canvas", async () => {
    const source = createLineSource(size, () => false);

    const { interior } = await searchRegion(source, { x: -0.5, y: 10 }, plainSettings);

    expect(getRegionArea(interior)).toBe(0);
  });

  test.each([
    { channel: "red", pixel: 0xff000033, threshold: 20, expectedWidth: 400 },
    { channel: "green", pixel: 0xff003400, threshold: 20, expectedWidth: 100 },
    { channel: "blue", pixel: 0xff010000, threshold: 0, expectedWidth: 100 },
    { channel: "alpha", pixel: 0xcb000000, threshold: 20, expectedWidth: 100 },
    { channel: "every channel", pixel: 0xcc333333, threshold: 20, expectedWidth: 400 },
    { channel: "every channel", pixel: 0xffffffff, threshold: 100, expectedWidth: 400 },
  ])(
    "a difference in $channel at threshold $threshold gives width $expectedWidth",
    async ({ pixel, threshold, expectedWidth }) => {
      const source = createProceduralSource(size, (x) => (x < 100 ? 0xff000000 : pixel));

      const result = await searchRegion(source, { x: 0, y: 0 }, { ...plainSettings, threshold });

      expect(getRegionBounds(result.interior).width).toBe(expectedWidth);
    },
  );

  test("agrees with a pixel-by-pixel flood fill on noise", async () => {
    const noise = fc.array(fc.nat(9), { minLength: 400, maxLength: 400 });
    const property = fc.asyncProperty(noise, async (values) => {
      function isOpen(x, y) {
        const isInPatch = x >= 246 && x < 266 && y >= 0 && y < 20;
        return isInPatch && (y === 10 || values[y * 20 + x - 246] > 3);
      }
      const source = createLineSource({ width: 300, height: 20 }, (x, y) => !isOpen(x, y));
      const seed = { x: 250, y: 10 };

      const { interior } = await searchRegion(source, seed, plainSettings);

      expect(getRegionArea(interior)).toBe(countConnectedPixels(isOpen, seed));
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe("gap closing", () => {
  const settings = { ...plainSettings, gapSize: 16 };

  function createOpenBox(openingWidth) {
    return createLineSource(
      size,
      (x, y) => isBoxLine(x, y) && !(y < 200 && x >= 240 && x < 240 + openingWidth),
    );
  }

  test.each([
    { openingWidth: 16, isOutsideFilled: false },
    { openingWidth: 18, isOutsideFilled: true },
  ])("a $openingWidth px opening leaks: $isOutsideFilled", async (testCase) => {
    const source = createOpenBox(testCase.openingWidth);

    const { interior } = await searchRegion(source, boxCenter, settings);

    expect(containsPixel(interior, { x: 248, y: 160 })).toBe(testCase.isOutsideFilled);
  });

  test.each([0, 20, 45, 70, 135, 200])("closes a gap in a circle at %i°", async (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const source = createLineSource(size, (x, y) => {
      const along = (x - 150) * Math.cos(angle) + (y - 150) * Math.sin(angle);
      const across = (y - 150) * Math.cos(angle) - (x - 150) * Math.sin(angle);
      return Math.abs(Math.hypot(along, across) - 80) < 1.5 && (along < 0 || Math.abs(across) >= 8);
    });

    const { interior } = await searchRegion(source, { x: 150, y: 150 }, settings);

    expect(getRegionArea(interior) / (Math.PI * 78.5 ** 2)).toBeCloseTo(1, 2);
  });

  test.each([
    { location: "the middle", seed: { x: 60, y: 100 } },
    { location: "the corner", seed: { x: 210, y: 100 } },
  ])("a tap in $location fills a sharp corner completely", async ({ seed }) => {
    const source = createLineSource(size, (x, y) => !isInWedge(x, y));

    const { interior } = await searchRegion(source, seed, settings);

    expect(getRegionArea(interior)).toBe(countConnectedPixels(isInWedge, seed));
  });

  test("fills a corner whose lines do not meet up to the gap", async () => {
    const source = createLineSource(size, (x, y) => !isInWedge(x, y) && x < 205);

    const { interior } = await searchRegion(source, { x: 60, y: 100 }, settings);

    expect(getRegionBounds(interior)).toMatchObject({ x: 20, width: 185 });
  });

  test("does not leak through gaps into an area narrower than the gap size", async () => {
    const source = createLineSource(size, (x, y) => x === 110 || (x === 100 && y % 60 > 7));

    const { interior } = await searchRegion(source, { x: 50, y: 100 }, settings);

    expect(containsPixel(interior, { x: 105, y: 100 })).toBe(false);
  });

  test("fills a tapped area that is narrower than the gap size", async () => {
    const source = createLineSource(size, (x) => x === 100 || x === 110);

    const { interior } = await searchRegion(source, { x: 105, y: 100 }, settings);

    expect(getRegionArea(interior)).toBe(9 * 300);
  });
});

describe("expansion", () => {
  test.each([
    { thickness: 4, expectedBounds: { x: 198, y: 178, width: 104, height: 104 } },
    { thickness: 1, expectedBounds: { x: 199, y: 179, width: 102, height: 102 } },
  ])("2 px stays under a $thickness px line", async ({ thickness, expectedBounds }) => {
    const source = createLineSource(size, (x, y) => isBoxLine(x, y, thickness));

    const { rim } = await searchRegion(source, boxCenter, { ...plainSettings, expansion: 2 });

    expect(getRegionBounds(rim)).toEqual(expectedBounds);
  });
});
