import { describe, expect, test } from "vitest";

import {
  createBegin,
  createSinglePointerUpdate,
  createTouch,
  createUpdate,
  PALM_DOWN,
  runCallbacks,
  STYLUS_DOWN,
} from "./testing/pan-callbacks";

describe("a palm that lands before the stylus", () => {
  test("on Android, the stylus paints after the system cancels the palm", () => {
    const commands = runCallbacks([
      ...PALM_DOWN,
      { type: "touchesCancel" },
      { type: "finalize" },
      ...STYLUS_DOWN,
    ]);

    expect(commands.slice(1)).toEqual(["cancelStroke", "beginStroke stylus 10 0.2"]);
  });

  test("on iOS, a stylus that a palm outside the canvas hid at touch-down still paints", () => {
    const commands = runCallbacks(
      [createTouch("touchesDown", 0, 10), createBegin(), createUpdate(0.6)],
      { canFingerPaint: false },
    );

    expect(commands[0]).toBe("beginStroke stylus 10 0.6");
  });

  test("an upright stylus at half pressure, which is the default pose, paints", () => {
    const pose = { pressure: 0.5, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };

    const commands = runCallbacks(
      [...PALM_DOWN, createTouch("touchesDown", 1, 10), { type: "update", pose }],
      { canFingerPaint: false },
    );

    expect(commands[0]).toBe("beginStroke stylus 10 0.5");
  });

  test("on iOS, the stylus paints from where it landed once its pose is reported", () => {
    const commands = runCallbacks(
      [
        ...PALM_DOWN,
        createTouch("touchesDown", 1, 10),
        createTouch("touchesMove", 1, 40),
        createUpdate(0.6),
      ],
      { canFingerPaint: false },
    );

    expect(commands).toEqual(["beginStroke stylus 10 0.6", "extendStroke stylus 40 0.6"]);
  });
});

describe("on iOS, a palm that is canceled while the pan gesture continues", () => {
  const PALM_THEN_STYLUS_DOWN = [...PALM_DOWN, createTouch("touchesDown", 1, 10)];
  const CANCEL_DURING_STROKE = [
    ...PALM_THEN_STYLUS_DOWN,
    createUpdate(0.6),
    { type: "touchesCancel" },
  ];

  test("the stroke follows the pan position until the gesture ends", () => {
    const commands = runCallbacks([
      ...CANCEL_DURING_STROKE,
      createSinglePointerUpdate(40, 0.7),
      { type: "finalize" },
    ]);

    expect(commands.slice(-2)).toEqual(["extendStroke stylus 40 0.7", "endStroke"]);
  });

  test("a stylus whose pose is first reported after the cancel paints from where it landed", () => {
    const commands = runCallbacks(
      [...PALM_THEN_STYLUS_DOWN, { type: "touchesCancel" }, createSinglePointerUpdate(40, 0.7)],
      { canFingerPaint: false },
    );

    expect(commands).toEqual(["beginStroke stylus 10 0.7", "extendStroke stylus 40 0.7"]);
  });

  test("a remaining finger paints nothing", () => {
    const commands = runCallbacks([
      ...PALM_DOWN,
      createTouch("touchesDown", 1, 10),
      { type: "touchesCancel" },
      createSinglePointerUpdate(90),
      { type: "finalize" },
    ]);

    expect(commands.slice(1)).toEqual(["cancelStroke"]);
  });

  test("the stroke does not jump to a palm that lands again", () => {
    const commands = runCallbacks(
      [
        ...CANCEL_DURING_STROKE,
        createTouch("touchesDown", 0, 300),
        createUpdate(0.8),
        createTouch("touchesMove", 0, 310),
        createSinglePointerUpdate(310, 0.1),
      ],
      { canFingerPaint: false },
    );

    expect(commands.slice(1)).toEqual(["extendStroke stylus 10 0.6", "endStroke"]);
  });
});
