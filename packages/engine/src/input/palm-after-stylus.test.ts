import { describe, expect, test } from "vitest";

import { createTouch, createUpdate, runCallbacks, STYLUS_DOWN } from "./testing/pan-callbacks";

describe("a palm that lands after the stylus", () => {
  test("the stroke follows the stylus, not the average position", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesDown", 1, 300),
      createUpdate(0.2),
      {
        type: "touchesMove",
        touches: [
          { id: 1, x: 320, y: 0 },
          { id: 0, x: 20, y: 0 },
        ],
      },
      createUpdate(0.4),
      createTouch("touchesUp", 1, 320),
      createTouch("touchesUp", 0, 20),
    ]);

    expect(commands.slice(1)).toEqual(["extendStroke stylus 20 0.4", "endStroke"]);
  });

  test("on iOS, the stroke continues while the palm freezes the pressure", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesDown", 1, 300),
      createTouch("touchesMove", 0, 20),
      createUpdate(0.2),
    ]);

    expect(commands.slice(1)).toEqual(["extendStroke stylus 20 0.2"]);
  });

  test("the stale pose after the stylus lifts does not turn a palm contact into a stylus", () => {
    const commands = runCallbacks(
      [
        ...STYLUS_DOWN,
        createTouch("touchesDown", 1, 300),
        createTouch("touchesUp", 0, 10),
        createUpdate(0.1),
        createTouch("touchesDown", 0, 330),
        createUpdate(0.1),
        createTouch("touchesMove", 0, 335),
        createUpdate(0.1),
      ],
      { canFingerPaint: false },
    );

    expect(commands).toEqual(["beginStroke stylus 10 0.2", "endStroke"]);
  });

  test("the stylus paints again while the palm stays down", () => {
    const commands = runCallbacks(
      [
        ...STYLUS_DOWN,
        createTouch("touchesDown", 1, 300),
        createTouch("touchesUp", 0, 10),
        createUpdate(0.1),
        createTouch("touchesDown", 0, 50),
        createUpdate(0.3),
      ],
      { canFingerPaint: false },
    );

    expect(commands[2]).toBe("beginStroke stylus 50 0.3");
  });

  test("a stylus of constant pressure paints again while the palm stays down", () => {
    const commands = runCallbacks(
      [
        ...STYLUS_DOWN,
        createTouch("touchesDown", 1, 300),
        createTouch("touchesUp", 0, 10),
        createTouch("touchesDown", 0, 50),
        createUpdate(0.2),
      ],
      { canFingerPaint: false },
    );

    expect(commands[2]).toBe("beginStroke stylus 50 0.2");
  });

  test("on iOS, canceling the palm cancels every touch and the stroke so far is kept", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesDown", 1, 300),
      createTouch("touchesMove", 0, 120),
      { type: "touchesCancel" },
      { type: "finalize" },
    ]);

    expect(commands.slice(1)).toEqual(["extendStroke stylus 120 0.2", "endStroke"]);
  });
});
