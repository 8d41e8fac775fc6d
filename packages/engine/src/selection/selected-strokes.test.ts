import { paintStroke } from "@filbert/dev/samples/strokes";
import { expect, test } from "vitest";

import {
  createBrush,
  createLineSamples,
  graphics,
  LINE_Y,
  TEST_SIZE,
} from "../brush/testing/stroke-raster";
import { paintRect } from "../testing/paint-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor } from "../testing/test-editor";
import { selectRect } from "./testing/select-rect";

/** The last pixel before the selection, its first and last pixels, and the first pixel after it. */
const PROBE_XS = [249, 250, 269, 270];

function readProbePixels(editor) {
  return PROBE_XS.map((x) => readLayerPixel(editor, x, LINE_Y).join());
}

test.each(["paint", "erase", "smudge"])(
  "a %s stroke changes only selected pixels",
  async (tool) => {
    const editor = await createTestEditor(graphics, TEST_SIZE);
    paintRect(editor, { x: 0, y: 0, ...TEST_SIZE }, "blue");
    paintRect(editor, { x: 0, y: 0, width: 245, height: TEST_SIZE.height }, "red");
    await selectRect(editor, { x: 250, y: 0, width: 20, height: TEST_SIZE.height });
    const startPixels = readProbePixels(editor);

    paintStroke(editor, createLineSamples(), {
      tool,
      brush: createBrush("softAirbrush"),
      size: 60,
    });

    const changes = readProbePixels(editor).map((pixel, index) => pixel !== startPixels[index]);
    expect(changes).toEqual([false, true, true, false]);
  },
);
