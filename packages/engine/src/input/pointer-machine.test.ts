import { describe, expect, test } from "vitest";

import {
  createTicks,
  finger,
  getCommandTypes,
  runEvents,
  secondFinger,
  stylus,
} from "./testing/input-events";

describe("strokes", () => {
  test("a tap is a stroke of one sample", () => {
    const events = [finger.down(5, 5, 0), finger.up(5, 5, 60)];

    expect(getCommandTypes(events)).toEqual(["beginStroke", "endStroke"]);
  });

  test("a stroke reaches the position where the pointer lifted", () => {
    const commands = runEvents([
      finger.down(0, 0, 0),
      finger.move(20, 0, 16),
      finger.up(35, 0, 32),
    ]);

    expect(commands.map((command) => command.sample?.x)).toEqual([0, 20, 35, undefined]);
  });

  test.each([
    { name: "has not moved", x: 4, timeMs: 400 },
    { name: "has moved briefly", x: 30, timeMs: 80 },
  ])("a second finger cancels a stroke that $name", ({ x, timeMs }) => {
    const events = [
      finger.down(0, 0, 0),
      finger.move(x, 0, timeMs),
      secondFinger.down(90, 0, timeMs),
    ];

    expect(getCommandTypes(events).at(-1)).toBe("cancelStroke");
  });

  test.each([
    { name: "slow", x: 15, timeMs: 400 },
    { name: "fast", x: 200, timeMs: 80 },
  ])("a second finger keeps a $name stroke that is under way", ({ x, timeMs }) => {
    const events = [
      finger.down(0, 0, 0),
      finger.move(x, 0, timeMs),
      secondFinger.down(90, 90, timeMs),
      secondFinger.move(150, 150, timeMs + 10),
      finger.up(x, 0, timeMs + 20),
      secondFinger.up(150, 150, timeMs + 30),
    ];

    expect(getCommandTypes(events)).toEqual(["beginStroke", "extendStroke", "endStroke"]);
  });

  test.each([
    { name: "a second finger", event: secondFinger.down(90, 90, 400) },
    { name: "a system cancel", event: { type: "cancel" } },
  ])("$name keeps a short stroke that has come to rest", ({ event }) => {
    const events = [finger.down(0, 0, 0), finger.move(30, 0, 100), ...createTicks(100, 400), event];

    expect(getCommandTypes(events)).not.toContain("cancelStroke");
  });

  test("a system cancel keeps a stroke that is under way", () => {
    const events = [finger.down(0, 0, 0), finger.move(200, 0, 300), { type: "cancel" }];

    expect(getCommandTypes(events).at(-1)).toBe("endStroke");
  });

  test("a system cancel keeps a short stylus stroke", () => {
    const events = [stylus.down(0, 0, 0), stylus.move(20, 0, 60), { type: "cancel" }];

    expect(getCommandTypes(events).at(-1)).toBe("endStroke");
  });
});

describe("palm rejection", () => {
  test("a palm neither interrupts nor bends a stylus stroke", () => {
    const commands = runEvents([
      stylus.down(0, 0, 0),
      finger.down(200, 200, 5),
      stylus.move(10, 0, 16),
      finger.move(260, 260, 20),
      finger.up(260, 260, 30),
      stylus.up(20, 0, 32),
    ]);

    expect(commands.map((command) => command.sample?.x)).toEqual([0, 10, 20, undefined]);
  });

  test("a stylus discards the mark of a palm that landed first", () => {
    const events = [finger.down(0, 0, 0), finger.move(80, 0, 300), stylus.down(9, 9, 400)];

    expect(getCommandTypes(events).slice(2)).toEqual(["cancelStroke", "beginStroke"]);
  });

  test("two palm contacts around a stylus tap are not an undo tap", () => {
    const events = [
      finger.down(200, 200, 0),
      secondFinger.down(230, 200, 5),
      stylus.down(0, 0, 20),
      stylus.up(0, 0, 80),
      finger.up(200, 200, 100),
      secondFinger.up(230, 200, 100),
    ];

    expect(getCommandTypes(events, { canFingerPaint: false })).toEqual([
      "beginStroke",
      "endStroke",
    ]);
  });

  test("a palm that rests and lifts gives no command", () => {
    const events = [finger.down(0, 0, 0), ...createTicks(0, 1000), finger.up(0, 0, 1000)];

    expect(getCommandTypes(events, { canFingerPaint: false })).toEqual([]);
  });

  test("a rejected finger that drags is reported and paints nothing", () => {
    const events = [finger.down(0, 0, 0), finger.move(80, 0, 300), finger.up(80, 0, 400)];

    expect(getCommandTypes(events, { canFingerPaint: false })).toEqual(["rejectFinger"]);
  });
});

describe("holds", () => {
  function getHolds(events) {
    return runEvents(events).filter((command) => command.type === "holdStroke");
  }
  const drag = [finger.down(0, 0, 0), finger.move(100, 0, 100)];

  test("stillness from touch-down is one hold without movement", () => {
    const events = [finger.down(0, 0, 0), ...createTicks(0, 2000)];

    expect(getHolds(events)).toMatchObject([{ hasMoved: false }]);
  });

  test.each([
    { stillMs: 499, expectedCount: 0 },
    { stillMs: 500, expectedCount: 1 },
  ])(
    "lifting after $stillMs ms of stillness gives $expectedCount holds",
    ({ stillMs, expectedCount }) => {
      const events = [...drag, ...createTicks(100, 550), finger.up(100, 0, 100 + stillMs)];

      expect(getHolds(events)).toHaveLength(expectedCount);
    },
  );

  test("tremor does not restart the hold timeout", () => {
    const events = [
      ...drag,
      ...createTicks(100, 400),
      finger.move(102, 2, 400),
      ...createTicks(400, 600),
    ];

    expect(getHolds(events)).toMatchObject([{ hasMoved: true }]);
  });

  test("a pointer that moves on can hold again", () => {
    const events = [
      ...drag,
      ...createTicks(100, 600),
      finger.move(200, 0, 700),
      ...createTicks(700, 1200),
    ];

    expect(getHolds(events)).toHaveLength(2);
  });

  test("a stalled frame is not a hold", () => {
    const events = [...drag, { type: "tick", timeMs: 900 }, finger.up(100, 0, 901)];

    expect(getHolds(events)).toEqual([]);
  });
});
