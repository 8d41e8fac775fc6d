import { expect, it } from "vitest";

import { clipCanvas } from "../../graphics/drawing";
import { readSurfacePixels, renderToSurface } from "../../graphics/images";
import { BRUSH_PRESETS } from "../brush-catalog";
import { getSum, graphics } from "../testing/stroke-raster";
import { TipCache } from "../tips/tip-cache";
import { getTipThickness } from "../tips/tip-thickness";
import { getDabRegion } from "./dab-bounds";

const size = { width: 200, height: 200 };
const dab = { index: 0, x: 100.4, y: 99.6, diameter: 190, alpha: 1, angle: 0, isMirrored: false };
const tipCache = new TipCache(graphics);

function hasPixelsOutsideRegion(tip, angle) {
  const { image, x, y } = tipCache.getStamp(tip, { ...dab, angle }, 1);
  function drawRemainder(canvas) {
    canvas.drawImage(image, x, y);
    for (const rect of getDabRegion([{ ...dab, angle }], getTipThickness(tip))) {
      canvas.save();
      clipCanvas(canvas, rect);
      canvas.clear(graphics.skia.Color("transparent"));
      canvas.restore();
    }
  }
  return renderToSurface(graphics, size, drawRemainder, (surface) =>
    readSurfacePixels(surface, size).some(Boolean),
  );
}

it.each(BRUSH_PRESETS)("the region of a $name dab holds all of its pixels", ({ tip }) => {
  const angles = [0, 0.8, Math.PI / 2, 2.7];

  expect(angles.filter((angle) => hasPixelsOutsideRegion(tip, angle))).toEqual([]);
});

it("the region of a large, diagonal, flat dab is under half of its bounds", () => {
  const region = getDabRegion([{ ...dab, diameter: 512, angle: Math.PI / 4 }], 0.25);

  expect(getSum(region.map(({ width, height }) => width * height))).toBeLessThan(512 ** 2 / 2);
});
