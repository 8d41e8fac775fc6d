import { describe, expect, test } from "vitest";

import { createTicks, finger, getCommandTypes, secondFinger, stylus } from "./testing/input-events";

const PALM_REJECTION = { canFingerPaint: false };
const HOLD = [finger.down(0, 0, 0), ...createTicks(0, 500)];

describe("with palm rejection on", () => {
  test("a held finger is followed until it lifts", () => {
    const events = [...HOLD, finger.move(40, 0, 600), finger.up(40, 0, 700)];

    expect(getCommandTypes(events, PALM_REJECTION)).toEqual([
      "holdFinger",
      "extendStroke",
      "endStroke",
    ]);
  });

  test("a held finger that has moved can rest for any time", () => {
    const events = [...HOLD, finger.move(40, 0, 600), ...createTicks(600, 9000)];

    expect(getCommandTypes(events, PALM_REJECTION)).not.toContain("cancelStroke");
  });

  test.each([
    { name: "drifts as it settles", events: [finger.move(6, 0, 30)] },
    { name: "has two contacts", events: [secondFinger.down(40, 0, 30)] },
    {
      name: "had a second contact",
      events: [secondFinger.down(40, 0, 10), secondFinger.up(40, 0, 30)],
    },
  ])("a resting palm that $name gives no command", ({ events }) => {
    const rest = [finger.down(0, 0, 0), ...events, ...createTicks(30, 2000), finger.up(6, 0, 2000)];

    expect(getCommandTypes(rest, PALM_REJECTION)).toEqual([]);
  });

  test.each([
    { name: "three seconds without movement", events: createTicks(500, 3000) },
    { name: "a second contact", events: [secondFinger.down(40, 0, 600)] },
    { name: "the system", events: [{ type: "cancel" }] },
  ])("a hold is canceled by $name", ({ events }) => {
    const types = getCommandTypes([...HOLD, ...events, finger.up(0, 0, 3100)], PALM_REJECTION);

    expect(types).toEqual(["holdFinger", "cancelStroke"]);
  });

  test("a stylus cancels a hold and paints", () => {
    const types = getCommandTypes([...HOLD, stylus.down(90, 90, 600)], PALM_REJECTION);

    expect(types).toEqual(["holdFinger", "cancelStroke", "beginStroke"]);
  });
});
