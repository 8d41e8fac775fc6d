import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { renderImage } from "@filbert/engine/graphics/images";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { expect, test } from "vitest";

import { sampleColor, sampleImageColor } from "./sample-color";

const graphics = await loadGraphics();

test.each([
  { name: "translucent paint", background: "white", x: 9.9, expectedColor: "#ff6666" },
  { name: "translucent paint", background: "transparent", x: 9.9, expectedColor: "#ff0000" },
  { name: "an empty pixel", background: "white", x: 10, expectedColor: "#ffffff" },
  { name: "an empty tile", background: "white", x: 400, expectedColor: "#ffffff" },
  { name: "an empty pixel", background: "transparent", x: 10, expectedColor: null },
  { name: "a point off the canvas", background: "white", x: -0.5, expectedColor: null },
  { name: "a point far off the canvas", background: "white", x: 900, expectedColor: null },
])(
  "$name on a $background canvas samples as $expectedColor",
  async ({ background, x, expectedColor }) => {
    const editor = await createTestEditor(graphics, { background });
    paintRect(editor, { x: 0, y: 0, width: 10, height: 10 }, "#ff000099");

    expect(sampleColor(editor, { x, y: 5 }).color).toBe(expectedColor);
  },
);

test.each([
  { x: 9.9, expectedColor: "#1c7ed6" },
  { x: 10, expectedColor: null },
])("x = $x of a 10 px image samples as $expectedColor", ({ x, expectedColor }) => {
  const image = renderImage(graphics, { width: 10, height: 10 }, (canvas) =>
    canvas.clear(graphics.skia.Color("#1c7ed6")),
  );

  expect(sampleImageColor(graphics, image, { x, y: 5 }).color).toBe(expectedColor);
});
