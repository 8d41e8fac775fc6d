import { expect, test } from "vitest";

import { loadGraphics } from "./node-graphics";

const graphics = await loadGraphics();
const { skia } = graphics;
const surface = graphics.createSurface(1, 1);
const canvas = surface.getCanvas();
const origin = { x: 0, y: 0 };

test.each([
  ["a color channel above 1", () => canvas.clear(Float32Array.of(1.5, 0, 0, 1)), "between 0 and 1"],
  [
    "a gradient of one color",
    () => skia.Shader.MakeRadialGradient(origin, 1, [skia.Color("red")], null, 0),
    "needs 2 colors",
  ],
  [
    "an undefined paint",
    () => canvas.drawImage(surface.makeImageSnapshot(), 0, 0, undefined),
    "must be omitted",
  ],
  [
    "plain layer bounds",
    () => canvas.saveLayer(skia.Paint(), { ...origin, width: 1, height: 1 }),
    "XYWHRect",
  ],
  ["a subarray", () => skia.Data.fromBytes(new Uint8Array(4).subarray(1)), "subarray"],
])("CanvasKit refuses %s", (_, callSkia, expectedMessage) => {
  expect(callSkia).toThrow(expectedMessage);
});
