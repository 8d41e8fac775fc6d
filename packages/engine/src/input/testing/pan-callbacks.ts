// The sequences follow PanGestureHandler.kt and RNPanHandler.m of react-native-gesture-handler.
import { adaptPanCallback, INITIAL_ADAPTER_STATE } from "../gesture-adapter";
import { runEvents } from "./input-events";

export function createPose(pressure) {
  return pressure === undefined ? undefined : { pressure, altitudeAngle: 1, azimuthAngle: 2 };
}

export function createTouch(type, id, x) {
  return { type, touches: [{ id, x, y: 0 }] };
}

export function createBegin(pressure?) {
  return { type: "begin", pose: createPose(pressure) };
}

export function createUpdate(pressure?) {
  return { type: "update", pose: createPose(pressure) };
}

export function createSinglePointerUpdate(x, pressure?) {
  return { ...createUpdate(pressure), position: { x, y: 0 } };
}

/** Returns each command as "type", or as "type kind x pressure" if it has a sample. */
export function runCallbacks(callbacks, options?) {
  let state = INITIAL_ADAPTER_STATE;
  const events = callbacks.flatMap((callback, index) => {
    const transition = adaptPanCallback(state, callback, index * 4);
    state = transition.state;
    return transition.events;
  });
  return runEvents(events, options).map(({ type, sample }) =>
    sample ? `${type} ${sample.kind} ${sample.x} ${sample.pressure}` : type,
  );
}

export const STYLUS_DOWN = [createTouch("touchesDown", 0, 10), createBegin(0.2)];
export const PALM_DOWN = [createTouch("touchesDown", 0, 300), createBegin()];
