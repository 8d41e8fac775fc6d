import { expect, it } from "vitest";

import { createRange, graphics } from "../testing/stroke-raster";
import { TipCache } from "./tip-cache";

const tip = { shape: "round", hardness: 1 };
const dab = { index: 0, x: 10, y: 10, diameter: 20, alpha: 1, angle: 0, isMirrored: false };

it("reuses an image at another whole-pixel position", () => {
  const cache = new TipCache(graphics);
  const { image } = cache.getStamp(tip, dab, 1);

  const stamp = cache.getStamp(tip, { ...dab, x: 300 }, 1);

  expect(stamp.image).toBe(image);
});

it("has a new image of a soft tip for every 2.5% of diameter", () => {
  const cache = new TipCache(graphics);
  const softTip = { ...tip, hardness: 0 };

  const images = [100, 102.5, 105.1, 107.7].map(
    (diameter) => cache.getStamp(softTip, { ...dab, diameter }, 1).image,
  );

  expect(new Set(images).size).toBe(4);
});

it("stays within 32 MiB when asked for 48 MiB of images", () => {
  const cache = new TipCache(graphics);
  const nib = { shape: "nib", thickness: 0.1 };

  for (const index of createRange(0, 48))
    cache.getStamp(nib, { ...dab, diameter: 512, angle: index / 10 }, 1);

  expect(cache.byteCount).toBeLessThanOrEqual(32 * 1024 * 1024);
});
