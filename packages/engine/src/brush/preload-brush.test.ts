import { expect, it, vi } from "vitest";

import { preloadBrush } from "./preload-brush";
import { createBrush, createLineSamples, graphics, renderStroke } from "./testing/stroke-raster";

it("leaves no grain for the first stroke to generate", () => {
  const brush = createBrush("charcoal");
  preloadBrush(graphics, brush);
  const createNoise = vi.spyOn(graphics.skia.Shader, "MakeFractalNoise");

  renderStroke(createLineSamples(), { brush });

  expect(createNoise).not.toHaveBeenCalled();
});
