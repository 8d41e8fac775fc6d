import { expect, test } from "vitest";

import { dragCropRect, resizeCropRect } from "./crop-rect";

const CANVAS_RECT = { x: 0, y: 0, width: 400, height: 200 };

/** Returns [x, y, width, height] after a drag on a 400×200 canvas. */
function dragRect([startX, startY], [endX, endY], options = {}) {
  const drag = {
    startRect: CANVAS_RECT,
    startPoint: { x: startX, y: startY },
    canvasSize: CANVAS_RECT,
    viewScale: 1,
    isRatioLocked: false,
    ...options,
  };
  const { x, y, width, height } = dragCropRect(drag, { x: endX, y: endY });
  return [x, y, width, height];
}

test.each([
  ["a corner crops two sides", [0, 0], [50, 30], [50, 30, 350, 170]],
  ["an edge crops one side", [395, 60], [295, 90], [0, 0, 300, 200]],
  ["an edge outward extends", [200, -10], [200, -60], [0, -50, 400, 250]],
  ["the interior moves by whole pixels", [200, 100], [230.4, 79.6], [30, -20, 400, 200]],
  ["far outside moves", [-100, 0], [-50, 0], [50, 0, 400, 200]],
  ["past the opposite edge stops at 64 px", [0, 100], [900, 100], [336, 0, 64, 200]],
  ["far outward stops at 4096 px", [400, 100], [9000, 100], [0, 0, 4096, 200]],
])("dragging %s", (_name, start, end, expectedRect) => {
  expect(dragRect(start, end)).toEqual(expectedRect);
});

test.each([
  ["a corner keeps the opposite corner", [0, 0], [150, 0], [100, 50, 300, 150]],
  ["an edge keeps the center line", [400, 100], [200, 100], [0, 50, 200, 100]],
  ["inward stops when the short side is 64 px", [400, 200], [0, 0], [0, 0, 128, 64]],
  ["outward stops when the long side is 4096 px", [400, 200], [9000, 9000], [0, 0, 4096, 2048]],
])("with the ratio locked, dragging %s", (_name, start, end, expectedRect) => {
  expect(dragRect(start, end, { isRatioLocked: true })).toEqual(expectedRect);
});

test.each([
  { viewScale: 1, expectedWidth: 400 },
  { viewScale: 4, expectedWidth: 396 },
])(
  "an edge snaps to the canvas within 6 pt at scale $viewScale",
  ({ viewScale, expectedWidth }) => {
    const startRect = { ...CANVAS_RECT, width: 300 };

    expect(dragRect([300, 100], [396, 100], { startRect, viewScale })[2]).toBe(expectedWidth);
  },
);

test("a rectangle smaller than a fingertip can be moved", () => {
  expect(dragRect([200, 100], [600, 100], { viewScale: 0.05 })).toEqual([400, 0, 400, 200]);
});

test("a typed size keeps the center", () => {
  const size = { width: 100, height: 300 };

  expect(resizeCropRect(CANVAS_RECT, size)).toEqual({ x: 150, y: -50, ...size });
});
