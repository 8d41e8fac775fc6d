import { describe, expect, test } from "vitest";

import {
  createPose,
  createTouch,
  createUpdate,
  PALM_DOWN,
  runCallbacks,
} from "./testing/pan-callbacks";

function createProbeCallback(type, pressure) {
  return { type, pose: createPose(pressure) };
}

/** Android delivers a touch-down to the older gesture first, and later events to the newer one. */
function createHiddenStylusDown(x, pressure) {
  return [
    createTouch("touchesDown", 1, x),
    createUpdate(),
    createProbeCallback("probeBegin", pressure),
  ];
}

function createHiddenStylusUp(x) {
  return [{ type: "probeFinalize" }, createTouch("touchesUp", 1, x), createUpdate()];
}

const PALM_REJECTION = { canFingerPaint: false };

describe("on Android, a stylus that a palm hides from the pan gesture", () => {
  test("paints with the probe's pressure", () => {
    const commands = runCallbacks(
      [
        ...PALM_DOWN,
        ...createHiddenStylusDown(10, 0.3),
        createProbeCallback("probeUpdate", 0.7),
        createTouch("touchesMove", 1, 90),
        createUpdate(),
        ...createHiddenStylusUp(90),
      ],
      PALM_REJECTION,
    );

    expect(commands).toEqual([
      "beginStroke stylus 10 0.3",
      "extendStroke stylus 10 0.3",
      "extendStroke stylus 90 0.7",
      "endStroke",
    ]);
  });

  test("discards the palm's mark when fingers can paint", () => {
    const commands = runCallbacks([...PALM_DOWN, ...createHiddenStylusDown(10, 0.3)]);

    expect(commands.slice(1, 3)).toEqual(["cancelStroke", "beginStroke stylus 10 0.3"]);
  });

  test("paints again with the same pressure while the palm stays down", () => {
    const commands = runCallbacks(
      [
        ...PALM_DOWN,
        ...createHiddenStylusDown(10, 0.3),
        ...createHiddenStylusUp(10),
        ...createHiddenStylusDown(50, 0.3),
      ],
      PALM_REJECTION,
    );

    expect(commands).toContain("beginStroke stylus 50 0.3");
  });

  test("does not pass its pose to a palm contact that lands after it lifts", () => {
    const commands = runCallbacks(
      [
        ...PALM_DOWN,
        ...createHiddenStylusDown(10, 0.3),
        ...createHiddenStylusUp(10),
        createTouch("touchesDown", 1, 330),
        createUpdate(),
      ],
      PALM_REJECTION,
    );

    expect(commands.at(-1)).toBe("endStroke");
  });
});
