import { mapScreenToCanvas } from "@filbert/engine/view/view-transform";
import { expect, test } from "vitest";

import { FITTED_VIEW, getContentTransform, pinchContent } from "./reference-view";

const CONTENT_SIZE = { width: 800, height: 400 };
const WINDOW_SIZE = { width: 200, height: 200 };
const WINDOW_CENTER = { x: 100, y: 100 };
const FITTED_TRANSFORM = getContentTransform(FITTED_VIEW, CONTENT_SIZE, WINDOW_SIZE);

function pinchFittedView({ scale, startCenter = WINDOW_CENTER, center = startCenter }) {
  const pinch = { scale, startCenter, center };
  const view = pinchContent(FITTED_TRANSFORM, pinch, CONTENT_SIZE, WINDOW_SIZE);
  return getContentTransform(view, CONTENT_SIZE, WINDOW_SIZE);
}

test("the fitted view centers the whole content", () => {
  expect(FITTED_TRANSFORM).toMatchObject({ origin: { x: 0, y: 50 }, scale: 0.25 });
});

test("a pinch keeps the same content point under the fingers", () => {
  const center = { x: 80, y: 120 };

  const transform = pinchFittedView({ scale: 4, startCenter: { x: 50, y: 100 }, center });

  expect(mapScreenToCanvas(transform, center)).toEqual({
    x: expect.closeTo(200),
    y: expect.closeTo(200),
  });
});

test("zooming out stops at the fitted view", () => {
  expect(pinchFittedView({ scale: 0.2, center: { x: 0, y: 0 } })).toEqual(FITTED_TRANSFORM);
});

test("zooming in stops at 8 points a pixel", () => {
  expect(pinchFittedView({ scale: 1000 }).scale).toBe(8);
});

test("panning stops at the content's edges", () => {
  const transform = pinchFittedView({ scale: 4, center: { x: 5000, y: -5000 } });

  expect(transform.origin).toEqual({ x: 0, y: -200 });
});
