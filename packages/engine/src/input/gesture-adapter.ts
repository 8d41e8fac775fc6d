import type { Point } from "../geometry/point";
import {
  type AdapterState,
  type AdapterTransition,
  addContacts,
  cancelContacts,
  cancelPalmContacts,
  type Contact,
  createPointerEvent,
  findStylusCandidate,
  FINGER_POSE,
  flushMoves,
  moveContacts,
  removeContacts,
  type Touch,
} from "./contacts";
import type { StylusPose } from "./input-event";

/** Gives a stylus without a pressure sensor a medium pressure. */
const DEFAULT_STYLUS_POSE: StylusPose = { ...FINGER_POSE, pressure: 0.5 };

interface PanUpdate {
  readonly type: "update";
  readonly pose: StylusPose | undefined;
  /** Undefined unless exactly one pointer is down, because the pan position is an average. */
  readonly position: Point | undefined;
}

/** One callback of react-native-gesture-handler's pan gesture, the stylus probe or the hold timer. */
export type PanCallback =
  | {
      readonly type: "touchesDown" | "touchesMove" | "touchesUp";
      readonly touches: readonly Touch[];
    }
  | { readonly type: "begin"; readonly pose: StylusPose | undefined }
  | PanUpdate
  | { readonly type: "probeBegin" | "probeUpdate"; readonly pose: StylusPose | undefined }
  | { readonly type: "touchesCancel" | "finalize" | "probeFinalize" | "tick" };

export const INITIAL_ADAPTER_STATE: AdapterState = {
  contacts: [],
  hasBegun: false,
  isContactUntracked: false,
  pose: DEFAULT_STYLUS_POSE,
  isPoseReported: false,
  probePose: undefined,
};

function resolvePose(reported: StylusPose | undefined, previous: StylusPose): StylusPose {
  "worklet";
  if (reported === undefined) return previous;
  // iOS divides by the maximum force, which is 0 without a pressure sensor.
  const pressure = Number.isFinite(reported.pressure) ? reported.pressure : previous.pressure;
  const { altitudeAngle, azimuthAngle } = reported;
  return { pressure: Math.min(pressure, 1), altitudeAngle, azimuthAngle };
}

/**
 * A pose identifies a stylus. `pointerType` does not: Android keeps the previous gesture's value
 * while a palm rests outside the gesture's view.
 */
function beginGesture(
  state: AdapterState,
  reportedPose: StylusPose | undefined,
  timeMs: number,
): AdapterTransition {
  "worklet";
  const pose = resolvePose(reportedPose, state.pose);
  const contacts = state.contacts.map((contact, index): Contact => {
    if (reportedPose === undefined) return contact;
    return { ...contact, kind: index === 0 ? "stylus" : "finger" };
  });
  return {
    state: { ...state, contacts, hasBegun: true, pose, isPoseReported: reportedPose !== undefined },
    events: contacts.map((contact) => createPointerEvent("down", contact, pose, timeMs)),
  };
}

function updatePose(
  state: AdapterState,
  reportedPose: StylusPose | undefined,
  timeMs: number,
): AdapterTransition {
  "worklet";
  if (reportedPose === undefined) return flushMoves(state, timeMs);
  const pose = resolvePose(reportedPose, state.pose);
  // Both platforms repeat the last pose after the stylus lifts, so only a change proves contact.
  const hasPoseChanged =
    !state.isPoseReported ||
    pose.pressure !== state.pose.pressure ||
    pose.altitudeAngle !== state.pose.altitudeAngle ||
    pose.azimuthAngle !== state.pose.azimuthAngle;
  const source = findStylusCandidate(state);
  if (!hasPoseChanged || pose.pressure === 0 || source === undefined) {
    return flushMoves({ ...state, pose, isPoseReported: true }, timeMs);
  }

  const stylus: Contact = { ...source, kind: "stylus", hasPendingMove: true };
  const contacts = state.contacts.map((contact): Contact =>
    contact === source ? stylus : { ...contact, kind: "finger" },
  );
  const flushed = flushMoves({ ...state, contacts, pose, isPoseReported: true }, timeMs);
  if (source.kind === "stylus") return flushed;
  const downEvent = createPointerEvent("down", stylus, pose, timeMs);
  return { state: flushed.state, events: [downEvent, ...flushed.events] };
}

function updateGesture(state: AdapterState, update: PanUpdate, timeMs: number): AdapterTransition {
  "worklet";
  const { position } = update;
  const pose = state.probePose ?? update.pose;
  if (!state.isContactUntracked) return updatePose(state, pose, timeMs);
  if (position === undefined) return cancelContacts(state);
  const touches = state.contacts.map(({ id }) => ({ id, ...position }));
  return updatePose(moveContacts(state, touches), pose, timeMs);
}

function applyCallback(
  state: AdapterState,
  callback: PanCallback,
  timeMs: number,
): AdapterTransition {
  "worklet";
  switch (callback.type) {
    case "touchesDown":
      return addContacts(state, callback.touches, timeMs);
    case "touchesMove":
      return { state: moveContacts(state, callback.touches), events: [] };
    case "touchesUp":
      return removeContacts(state, callback.touches, timeMs);
    case "begin":
      return beginGesture(state, callback.pose, timeMs);
    case "update":
      return updateGesture(state, callback, timeMs);
    case "probeBegin":
      return updatePose(
        { ...state, probePose: callback.pose, isPoseReported: false },
        callback.pose,
        timeMs,
      );
    case "probeUpdate":
      return { state: { ...state, probePose: callback.pose }, events: [] };
    case "probeFinalize":
      return { state: { ...state, probePose: undefined }, events: [] };
    case "tick":
      return { state, events: [{ type: "tick", timeMs }] };
    case "touchesCancel":
      return cancelPalmContacts(state);
    case "finalize":
      return { state: INITIAL_ADAPTER_STATE, events: cancelContacts(state).events };
  }
}

/**
 * Joins the two halves of the pan gesture into per-pointer events. A touch callback has each
 * pointer's position, and the pan callback that follows it has the stylus pose.
 * A move therefore waits for its pan callback, or for the next callback if none comes.
 */
export function adaptPanCallback(
  state: AdapterState,
  callback: PanCallback,
  timeMs: number,
): AdapterTransition {
  "worklet";
  if (callback.type === "update") return applyCallback(state, callback, timeMs);
  const flushed = flushMoves(state, timeMs);
  const next = applyCallback(flushed.state, callback, timeMs);
  return { state: next.state, events: [...flushed.events, ...next.events] };
}
