import { expect, test } from "vitest";

import { constrainFrame, createInitialFrame, moveFrame, resizeFrame } from "./window-frame";

const BOUNDS = { x: 60, y: 60, width: 300, height: 600 };
const FRAME = { x: 200, y: 100, width: 150, height: 200 };

test.each([
  [
    { x: -50, y: 30 },
    { x: 150, y: 130 },
  ],
  [
    { x: -900, y: -900 },
    { x: 60, y: 60 },
  ],
  [
    { x: 900, y: 900 },
    { x: 210, y: 460 },
  ],
])("moving by %j puts the window at %j", (distance, expectedOrigin) => {
  expect(moveFrame(FRAME, distance, BOUNDS)).toEqual({ ...FRAME, ...expectedOrigin });
});

test.each([
  [
    { x: -50, y: 30 },
    { x: 150, width: 200, height: 230 },
  ],
  [
    { x: 900, y: -900 },
    { x: 218, width: 132, height: 132 },
  ],
  [
    { x: -900, y: 900 },
    { x: 60, width: 290, height: 420 },
  ],
])("dragging the corner by %j resizes the window to %j", (distance, expectedFrame) => {
  expect(resizeFrame(FRAME, distance, BOUNDS)).toEqual({ ...FRAME, ...expectedFrame });
});

test("the window starts at the right edge, below the 44 pt row of status chips", () => {
  expect(constrainFrame(createInitialFrame(BOUNDS), BOUNDS)).toMatchObject({
    x: 208,
    y: 104,
    width: 152,
  });
});

test("the header stays inside bounds that are too small for the window", () => {
  expect(constrainFrame(FRAME, { ...BOUNDS, height: 80 })).toMatchObject({ y: 60, height: 132 });
});
