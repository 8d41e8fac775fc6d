import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, it, vi } from "vitest";

import { readImagePixels, renderImage } from "./images";

const graphics = await loadGraphics();

describe("renderImage", () => {
  it.each([5, 256, 524])("reuses one surface for images of side %d", (side) => {
    const createSurface = vi.fn((width, height) => graphics.createSurface(width, height));
    const countingGraphics = { ...graphics, createSurface };

    for (let index = 0; index < 3; index++) {
      renderImage(countingGraphics, { width: side, height: side }, () => {}).dispose();
    }

    expect(createSurface).toHaveBeenCalledTimes(1);
  });

  it("shows nothing of the previous image on a reused surface", () => {
    const red = graphics.skia.Color("red");
    renderImage(graphics, { width: 400, height: 400 }, (canvas) => canvas.clear(red)).dispose();

    const image = renderImage(graphics, { width: 300, height: 2 }, () => {});

    expect(new Set(readImagePixels(graphics, image))).toEqual(new Set([0]));
  });
});
