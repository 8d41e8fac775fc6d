import { describe, expect, test } from "vitest";

import { finger, fingers, getCommandTypes, runEvents, secondFinger } from "./testing/input-events";

function createTap({ fingerCount, durationMs = 100, driftPt = 0 }) {
  const tapFingers = fingers.slice(0, fingerCount);
  return [
    ...tapFingers.map((pointer, index) => pointer.down(index * 50, 0, index * 5)),
    ...tapFingers.map((pointer, index) => pointer.move(index * 50, driftPt, 40)),
    ...tapFingers.map((pointer, index) => pointer.up(index * 50, driftPt, durationMs)),
  ];
}

describe.each([true, false])("gestures with canFingerPaint %s", (canFingerPaint) => {
  function getGestureTypes(events) {
    return getCommandTypes(events, { canFingerPaint }).filter(
      (type) => type !== "beginStroke" && type !== "cancelStroke",
    );
  }

  test.each([
    { fingerCount: 2, expectedTypes: ["undo"] },
    { fingerCount: 3, expectedTypes: ["redo"] },
    { fingerCount: 4, expectedTypes: ["toggleFullScreen"] },
    { fingerCount: 5, expectedTypes: [] },
  ])("a tap of $fingerCount fingers gives $expectedTypes", ({ fingerCount, expectedTypes }) => {
    expect(getGestureTypes(createTap({ fingerCount }))).toEqual(expectedTypes);
  });

  test.each([
    { durationMs: 249, driftPt: 9.9, isTap: true },
    { durationMs: 250, driftPt: 0, isTap: false },
    { durationMs: 100, driftPt: 10, isTap: false },
  ])("$durationMs ms with $driftPt pt of drift is a tap: $isTap", ({ isTap, ...tap }) => {
    expect(getGestureTypes(createTap({ fingerCount: 2, ...tap })).includes("undo")).toBe(isTap);
  });

  test("a cancel is never a tap", () => {
    const events = [finger.down(0, 0, 0), secondFinger.down(50, 0, 5), { type: "cancel" }];

    expect(getGestureTypes(events)).toEqual([]);
  });

  test("the finger that remains after a pinch paints nothing", () => {
    const events = [
      finger.down(0, 0, 0),
      secondFinger.down(50, 0, 5),
      secondFinger.move(100, 0, 50),
      secondFinger.up(100, 0, 60),
      finger.move(0, 90, 80),
      finger.up(0, 90, 100),
    ];

    expect(getGestureTypes(events)).toEqual(["beginPinch", "updatePinch", "endPinch"]);
  });

  test("a finger that lands again starts a pinch from the current positions", () => {
    const events = [
      finger.down(0, 0, 0),
      secondFinger.down(50, 0, 5),
      finger.move(0, 40, 50),
      secondFinger.up(50, 0, 60),
      secondFinger.down(70, 40, 200),
      secondFinger.move(72, 40, 220),
    ];

    expect(runEvents(events, { canFingerPaint }).at(-1).start).toEqual([
      { x: 0, y: 40 },
      { x: 70, y: 40 },
    ]);
  });
});
