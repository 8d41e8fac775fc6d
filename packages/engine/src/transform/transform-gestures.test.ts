import { expect, test } from "vitest";

import { getPointBounds } from "../geometry/rect";
import {
  createPlacement,
  getCorners,
  isIdentityPlacement,
  isPixelExact,
  rotateQuarterTurn,
} from "./placement";
import { dragHandle, pinchPlacement } from "./transform-gestures";
import { findHandle } from "./transform-handles";

const bounds = { x: 100, y: 100, width: 200, height: 100 };
const placement = createPlacement(bounds);

function dragPointer([startX, startY], [endX, endY]) {
  const start = { x: startX, y: startY };
  return dragHandle(placement, findHandle(placement, start, 1), start, { x: endX, y: endY });
}

function getRoundedBox(result) {
  const { x, y, width, height } = getPointBounds(getCorners(result));
  return [x, y, width, height].map(Math.round);
}

test.each([
  {
    effect: "inside the box moves it",
    start: [200, 150],
    end: [230, 140],
    expectedBox: [130, 90, 200, 100],
  },
  {
    effect: "outside the box moves it",
    start: [10, 10],
    end: [40, 0],
    expectedBox: [130, 90, 200, 100],
  },
  {
    effect: "nearly straight down keeps the x position",
    start: [200, 150],
    end: [210, 450],
    expectedBox: [100, 400, 200, 100],
  },
  {
    effect: "a corner scales uniformly",
    start: [300, 200],
    end: [550, 200],
    expectedBox: [100, 100, 400, 200],
  },
  {
    effect: "an edge stretches",
    start: [100, 150],
    end: [50, 190],
    expectedBox: [50, 100, 250, 100],
  },
  {
    effect: "an edge past the other leaves 1 px",
    start: [300, 150],
    end: [0, 150],
    expectedBox: [100, 100, 1, 100],
  },
  {
    effect: "the top handle rotates",
    start: [200, 56],
    end: [400, 153],
    expectedBox: [150, 50, 100, 200],
  },
])("dragging $effect", ({ start, end, expectedBox }) => {
  expect(getRoundedBox(dragPointer(start, end))).toEqual(expectedBox);
});

test.each([
  { viewScale: 0.25, expectedKind: "scale" },
  { viewScale: 4, expectedKind: "move" },
])(
  "a touch 40 px from a corner at zoom $viewScale is a $expectedKind",
  ({ viewScale, expectedKind }) => {
    expect(findHandle(placement, { x: 340, y: 200 }, viewScale).kind).toBe(expectedKind);
  },
);

test("a box that is smaller than a fingertip can still be moved", () => {
  expect(findHandle(placement, { x: 210, y: 155 }, 0.1).kind).toBe("move");
});

test("a pinch scales and rotates about the point between the fingers", () => {
  const pinch = { startCenter: bounds, center: { x: 300, y: 50 }, scale: 2, rotation: Math.PI / 2 };

  expect(getRoundedBox(pinchPlacement(placement, pinch))).toEqual([100, 50, 200, 400]);
});

test("a two-finger move with tremor is pixel-exact", () => {
  const pinch = { startCenter: bounds, center: { x: 300, y: 50 }, scale: 1.02, rotation: 0.02 };

  expect(isPixelExact(pinchPlacement(placement, pinch))).toBe(true);
});

test("four quarter turns change nothing", () => {
  const rotated = [1, 2, 3, 4].reduce(rotateQuarterTurn, placement);

  expect(isIdentityPlacement(rotated, bounds)).toBe(true);
});
