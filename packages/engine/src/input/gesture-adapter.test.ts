import { describe, expect, test } from "vitest";

import { adaptPanCallback, INITIAL_ADAPTER_STATE } from "./gesture-adapter";
import { INITIAL_INPUT_STATE, reduceInput } from "./pointer-machine";

// The sequences follow PanGestureHandler.kt and RNPanHandler.m of react-native-gesture-handler.

function createPose(pressure) {
  return pressure === undefined ? undefined : { pressure, altitudeAngle: 1, azimuthAngle: 2 };
}

function createTouch(type, id, x) {
  return { type, touches: [{ id, x, y: 0 }] };
}

function createBegin(pressure?) {
  return { type: "begin", pose: createPose(pressure) };
}

function createUpdate(pressure?) {
  return { type: "update", pose: createPose(pressure) };
}

function createSinglePointerUpdate(x, pressure?) {
  return { ...createUpdate(pressure), position: { x, y: 0 } };
}

/** Returns each command as "type", or as "type kind x pressure" if it has a sample. */
function runCallbacks(callbacks, { canFingerPaint = true } = {}) {
  let adapterState = INITIAL_ADAPTER_STATE;
  let inputState = INITIAL_INPUT_STATE;
  return callbacks
    .flatMap((callback, index) => {
      const transition = adaptPanCallback(adapterState, callback, index * 4);
      adapterState = transition.state;
      return transition.events;
    })
    .flatMap((event) => {
      const transition = reduceInput(inputState, event, { canFingerPaint });
      inputState = transition.state;
      return transition.commands;
    })
    .map(({ type, sample }) =>
      sample ? `${type} ${sample.kind} ${sample.x} ${sample.pressure}` : type,
    );
}

const STYLUS_DOWN = [createTouch("touchesDown", 0, 10), createBegin(0.2)];
const PALM_DOWN = [createTouch("touchesDown", 0, 300), createBegin()];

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

describe("a palm that lands before the stylus", () => {
  test("on Android, a stylus hidden by the palm leaves no mark", () => {
    const commands = runCallbacks([
      ...PALM_DOWN,
      createTouch("touchesDown", 1, 10),
      createUpdate(),
      createTouch("touchesMove", 1, 90),
      createUpdate(),
      createTouch("touchesUp", 1, 90),
      createTouch("touchesUp", 0, 300),
    ]);

    expect(commands).not.toContain("endStroke");
  });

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
