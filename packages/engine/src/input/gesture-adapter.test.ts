import { describe, expect, test } from "vitest";

import {
  createBegin,
  createTouch,
  createUpdate,
  PALM_DOWN,
  runCallbacks,
  STYLUS_DOWN,
} from "./testing/pan-callbacks";

describe("one stylus", () => {
  test("the first sample takes its type and pressure from the begin callback", () => {
    expect(runCallbacks(STYLUS_DOWN)).toEqual(["beginStroke stylus 10 0.2"]);
  });

  test("a move takes the pressure of the update that follows it", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesMove", 0, 20),
      createUpdate(0.7),
    ]);

    expect(commands.at(-1)).toBe("extendStroke stylus 20 0.7");
  });

  test("a move that no update follows is not lost", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesMove", 0, 20),
      createTouch("touchesMove", 0, 30),
      createUpdate(0.7),
    ]);

    expect(commands.slice(1)).toEqual(["extendStroke stylus 20 0.2", "extendStroke stylus 30 0.7"]);
  });

  test("an update without a pose keeps the last pressure", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesMove", 0, 20),
      createUpdate(),
    ]);

    expect(commands.at(-1)).toBe("extendStroke stylus 20 0.2");
  });

  test("pressing harder without moving gives a sample", () => {
    const commands = runCallbacks([...STYLUS_DOWN, createUpdate(0.2), createUpdate(0.9)]);

    expect(commands.slice(1)).toEqual(["extendStroke stylus 10 0.9"]);
  });

  test.each([
    { pressure: Number.NaN, expectedPressure: 0.5 },
    { pressure: 1.3, expectedPressure: 1 },
  ])(
    "a reported pressure of $pressure becomes $expectedPressure",
    ({ pressure, expectedPressure }) => {
      const commands = runCallbacks([createTouch("touchesDown", 0, 10), createBegin(pressure)]);

      expect(commands).toEqual([`beginStroke stylus 10 ${expectedPressure}`]);
    },
  );

  test("a finger does not inherit the type of the previous gesture", () => {
    const commands = runCallbacks([
      ...STYLUS_DOWN,
      createTouch("touchesUp", 0, 10),
      { type: "finalize" },
      ...PALM_DOWN,
    ]);

    expect(commands.at(-1)).toBe("beginStroke finger 300 1");
  });
});

describe("several fingers", () => {
  const touches = [0, 1, 2].map((id) => ({ id, x: id * 50, y: 0 }));

  test("on iOS, fingers that land in one callback are counted", () => {
    const commands = runCallbacks([
      { type: "touchesDown", touches },
      createBegin(),
      { type: "touchesUp", touches },
      { type: "finalize" },
    ]);

    expect(commands.slice(1)).toEqual(["cancelStroke", "redo"]);
  });

  test("canceled fingers are not a tap", () => {
    const commands = runCallbacks([
      { type: "touchesDown", touches },
      createBegin(),
      { type: "touchesCancel" },
      { type: "finalize" },
    ]);

    expect(commands.slice(1)).toEqual(["cancelStroke"]);
  });
});
