import { expect, it } from "vitest";

import { getTimestampsUsByPicture } from "./timeline";

function countFramesByPicture(pictureCount) {
  return getTimestampsUsByPicture(pictureCount).map((timestampsUs) => timestampsUs.length);
}

it.each([
  [1, [180 + 120]],
  [3, [60, 60, 60 + 120]],
])("stretches %i pictures over 3 s and holds the last for 2 s", (pictureCount, expectedCounts) => {
  expect(countFramesByPicture(pictureCount)).toEqual(expectedCounts);
});

it("shows each picture of a long history for one frame", () => {
  expect(countFramesByPicture(500)).toEqual([...Array(499).fill(1), 1 + 120]);
});

it("omits no picture when the frames do not divide evenly", () => {
  expect(countFramesByPicture(179)).not.toContain(0);
});

it("spaces timestamps at 60 a second without drift", () => {
  const timestampsUs = getTimestampsUsByPicture(700).flat();

  expect(timestampsUs.slice(0, 4)).toEqual([0, 16_667, 33_333, 50_000]);
  expect(timestampsUs[600]).toBe(10_000_000);
});
