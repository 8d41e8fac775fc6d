import fc from "fast-check";
import { expect, test } from "vitest";

import { getPixel } from "../fill/pixel-source";
import { getRegionArea } from "../fill/region";
import { searchRegion } from "../fill/region-search";
import { createLineSource } from "../fill/testing/procedural-source";
import { TaskCanceledError } from "../tasks/task";
import { getAllTileIndexes } from "../tiles/tile-grid";
import { computeFlats } from "./compute-flats";

const SIZE = { width: 300, height: 200 };
const FILL_SETTINGS = { threshold: 20, gapSize: 0, expansion: 0 };

async function flatLines(isLine, { gapSize = 8, size = SIZE } = {}) {
  const flats = await computeFlats(createLineSource(size, isLine), gapSize);
  const tiles = getAllTileIndexes(size).map((tileIndex) => flats.getTilePixels(tileIndex));
  return { ...flats, getTilePixels: (tileIndex) => tiles[tileIndex] };
}

/** Returns the first position and the area of each color. */
function measureColors(flats) {
  const colors = new Map();
  for (let y = 0; y < flats.height; y++) {
    for (let x = 0; x < flats.width; x++) {
      const pixel = getPixel(flats, x, y);
      if (!colors.has(pixel)) colors.set(pixel, { pixel, point: { x, y }, area: 0 });
      colors.get(pixel).area++;
    }
  }
  return [...colors.values()];
}

function isOnRing(x, y, radius) {
  return Math.abs(Math.hypot(x - 200, y - 100) - radius) < 2;
}

function createBrokenRing(openingSize) {
  return (x, y) => isOnRing(x, y, 70) && !(x < 200 && y >= 95 && y < 95 + openingSize);
}

test("each cell of a grid gets its own color", async () => {
  const flats = await flatLines((x, y) => x % 20 < 2 || y % 20 < 2);

  expect(flats.regionCount).toBe(15 * 10);
  expect(measureColors(flats)).toHaveLength(15 * 10);
});

test("two regions meet in the middle of the line between them", async () => {
  const flats = await flatLines((x) => x >= 100 && x < 120);

  expect(measureColors(flats).map(({ area }) => area)).toEqual([110 * 200, 190 * 200]);
});

test("a diagonal line of one pixel separates two regions", async () => {
  const flats = await flatLines((x, y) => x === y, { gapSize: 0 });

  expect(flats.regionCount).toBe(2);
});

test.each([
  { openingSize: 1, gapSize: 0, expectedCount: 1 },
  { openingSize: 1, gapSize: 1, expectedCount: 2 },
  { openingSize: 12, gapSize: 12, expectedCount: 2 },
  { openingSize: 25, gapSize: 25, expectedCount: 2 },
  { openingSize: 16, gapSize: 12, expectedCount: 1 },
])(
  "an opening of $openingSize px leaves $expectedCount regions at a gap size of $gapSize",
  async ({ openingSize, gapSize, expectedCount }) => {
    const flats = await flatLines(createBrokenRing(openingSize), { gapSize });

    expect(flats.regionCount).toBe(expectedCount);
  },
);

test("regions meet inside a closed gap", async () => {
  const flats = await flatLines(createBrokenRing(10), { gapSize: 16 });

  expect(getPixel(flats, 127, 100)).toBe(getPixel(flats, 0, 0));
  expect(getPixel(flats, 133, 100)).toBe(getPixel(flats, 200, 100));
});

test("an enclosed area narrower than the gap size keeps its own color", async () => {
  const flats = await flatLines((x, y) => isOnRing(x, y, 60) || isOnRing(x, y, 70), {
    gapSize: 24,
  });

  expect(flats.regionCount).toBe(3);
});

test("the tip of a wedge has the color of the wedge", async () => {
  const flats = await flatLines((x, y) => y === 50 || Math.abs(y - 50 - x / 6) < 1, {
    gapSize: 16,
  });

  expect(getPixel(flats, 20, 51)).toBe(getPixel(flats, 290, 70));
});

test("a tiny region takes the color around it", async () => {
  const flats = await flatLines((x, y) => isOnRing(x, y, 70) || isOnRing(x, y, 4));

  expect(getPixel(flats, 200, 100)).toBe(getPixel(flats, 200, 60));
});

test("a tiny region on the line between two regions joins one of them whole", async () => {
  const flats = await flatLines(
    (x, y) => isOnRing(x, y, 4) || (Math.abs(x - 200) < 2 && Math.abs(y - 100) > 3),
  );

  expect(getPixel(flats, 198, 100)).toBe(getPixel(flats, 202, 100));
});

test("a layer that is all line has no regions", async () => {
  const flats = await flatLines(() => true);

  expect(flats.regionCount).toBe(0);
});

test("for any lines, every color is opaque and one fill covers exactly that color", async () => {
  const coordinate = fc.integer({ min: 0, max: 96 });
  const circle = fc.record({
    x: coordinate,
    y: coordinate,
    radius: fc.integer({ min: 2, max: 50 }),
  });
  const property = fc.asyncProperty(
    fc.array(circle, { minLength: 4, maxLength: 14 }),
    fc.integer({ min: 0, max: 30 }),
    async (circles, gapSize) => {
      const flats = await flatLines(
        (x, y) =>
          circles.some((ring) => Math.abs(Math.hypot(x - ring.x, y - ring.y) - ring.radius) < 1),
        { gapSize, size: { width: 96, height: 96 } },
      );

      for (const { pixel, point, area } of measureColors(flats)) {
        const { interior } = await searchRegion(flats, point, FILL_SETTINGS);
        expect([pixel >>> 24, getRegionArea(interior)]).toEqual([255, area]);
      }
    },
  );
  // These circles leave a segment that is one cell wide between another segment and a line.
  const narrowSegmentCircles = [
    { x: 39, y: 43, radius: 20 },
    { x: 0, y: 0, radius: 2 },
    { x: 8, y: 16, radius: 12 },
    { x: 0, y: 50, radius: 12 },
  ];
  await fc.assert(property, { seed: 1, numRuns: 30, examples: [[narrowSegmentCircles, 12]] });
});

test("an aborted signal cancels the computation", async () => {
  const lines = createLineSource(SIZE, createBrokenRing(0));

  const computation = computeFlats(lines, 8, { signal: AbortSignal.abort() });

  await expect(computation).rejects.toThrow(TaskCanceledError);
});
