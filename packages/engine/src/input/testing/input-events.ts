import { INITIAL_INPUT_STATE, reduceInput } from "../pointer-machine";

function createPointer(pointerId, kind) {
  function createEvent(type, x, y, timeMs) {
    const sample = { x, y, timeMs, kind, pressure: 1, altitudeAngle: 1, azimuthAngle: 0 };
    return { type, pointerId, sample };
  }
  return {
    down: (x, y, timeMs) => createEvent("down", x, y, timeMs),
    move: (x, y, timeMs) => createEvent("move", x, y, timeMs),
    up: (x, y, timeMs) => createEvent("up", x, y, timeMs),
  };
}

export const stylus = createPointer(9, "stylus");
export const fingers = [0, 1, 2, 3, 4].map((pointerId) => createPointer(pointerId, "finger"));
export const [finger, secondFinger] = fingers;

export function runEvents(events, { canFingerPaint = true } = {}) {
  let state = INITIAL_INPUT_STATE;
  return events.flatMap((event) => {
    const transition = reduceInput(state, event, { canFingerPaint });
    state = transition.state;
    return transition.commands;
  });
}

export function getCommandTypes(events, options?) {
  return runEvents(events, options).map((command) => command.type);
}

export function createTicks(startTimeMs, endTimeMs) {
  const tickCount = Math.floor((endTimeMs - startTimeMs) / 50);
  return Array.from({ length: tickCount }, (_, index) => ({
    type: "tick",
    timeMs: startTimeMs + (index + 1) * 50,
  }));
}
