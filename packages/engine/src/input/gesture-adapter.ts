import type { Point } from "../geometry/point";
import type { InputEvent, PointerInputEvent, StylusPose } from "./input-event";

const FINGER_POSE: StylusPose = { pressure: 1, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };
/** Gives a stylus without a pressure sensor a medium pressure. */
const DEFAULT_STYLUS_POSE: StylusPose = { ...FINGER_POSE, pressure: 0.5 };

interface Touch extends Point {
  readonly id: number;
}

/** One callback of react-native-gesture-handler's pan gesture, or the hold timer. */
export type PanCallback =
  | {
      readonly type: "touchesDown" | "touchesMove" | "touchesUp";
      readonly touches: readonly Touch[];
    }
  | { readonly type: "begin" | "update"; readonly pose: StylusPose | undefined }
  | { readonly type: "touchesCancel" | "finalize" | "tick" };

interface Contact {
  readonly id: number;
  /** "unknown" acts as a finger, but can turn out to be a stylus that a palm was hiding. */
  readonly kind: "stylus" | "finger" | "unknown";
  readonly start: Point;
  readonly position: Point;
  /** Whether `position` has yet to be reported. */
  readonly hasPendingMove: boolean;
}

export interface AdapterState {
  /** In landing order. */
  readonly contacts: readonly Contact[];
  readonly hasBegun: boolean;
  readonly pose: StylusPose;
}

interface AdapterTransition {
  readonly state: AdapterState;
  readonly events: readonly InputEvent[];
}

export const INITIAL_ADAPTER_STATE: AdapterState = {
  contacts: [],
  hasBegun: false,
  pose: DEFAULT_STYLUS_POSE,
};

function createPointerEvent(
  type: PointerInputEvent["type"],
  contact: Contact,
  pose: StylusPose,
  timeMs: number,
): InputEvent {
  "worklet";
  const { x, y } = type === "down" ? contact.start : contact.position;
  const kind = contact.kind === "stylus" ? "stylus" : "finger";
  const contactPose = kind === "stylus" ? pose : FINGER_POSE;
  return { type, pointerId: contact.id, sample: { ...contactPose, x, y, kind, timeMs } };
}

function resolvePose(reported: StylusPose | undefined, previous: StylusPose): StylusPose {
  "worklet";
  if (reported === undefined) return previous;
  // iOS divides by the maximum force, which is 0 without a pressure sensor.
  const pressure = Number.isFinite(reported.pressure) ? reported.pressure : previous.pressure;
  const { altitudeAngle, azimuthAngle } = reported;
  return { pressure: Math.min(pressure, 1), altitudeAngle, azimuthAngle };
}

function flushMoves(state: AdapterState, timeMs: number): AdapterTransition {
  "worklet";
  const events = state.contacts
    .filter((contact) => contact.hasPendingMove)
    .map((contact) => createPointerEvent("move", contact, state.pose, timeMs));
  const contacts = state.contacts.map((contact) => ({ ...contact, hasPendingMove: false }));
  return { state: { ...state, contacts }, events };
}

function addContacts(
  state: AdapterState,
  touches: readonly Touch[],
  timeMs: number,
): AdapterTransition {
  "worklet";
  const hasStylus = state.contacts.some((contact) => contact.kind === "stylus");
  const added = touches.map(({ id, x, y }): Contact => ({
    id,
    kind: hasStylus ? "finger" : "unknown",
    start: { x, y },
    position: { x, y },
    hasPendingMove: false,
  }));
  return {
    state: { ...state, contacts: [...state.contacts, ...added] },
    // The first contact is reported by `beginGesture`, which knows its type.
    events: state.hasBegun
      ? added.map((contact) => createPointerEvent("down", contact, state.pose, timeMs))
      : [],
  };
}

function moveContacts(state: AdapterState, touches: readonly Touch[]): AdapterState {
  "worklet";
  const contacts = state.contacts.map((contact): Contact => {
    const touch = touches.find(({ id }) => id === contact.id);
    if (touch === undefined) return contact;
    return { ...contact, position: { x: touch.x, y: touch.y }, hasPendingMove: true };
  });
  return { ...state, contacts };
}

function removeContacts(
  state: AdapterState,
  touches: readonly Touch[],
  timeMs: number,
): AdapterTransition {
  "worklet";
  const liftedIds = touches.map((touch) => touch.id);
  const { contacts } = moveContacts(state, touches);
  return {
    state: { ...state, contacts: contacts.filter(({ id }) => !liftedIds.includes(id)) },
    events: contacts
      .filter(({ id }) => liftedIds.includes(id))
      .map((contact) => createPointerEvent("up", contact, state.pose, timeMs)),
  };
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
    state: { contacts, hasBegun: true, pose },
    events: contacts.map((contact) => createPointerEvent("down", contact, pose, timeMs)),
  };
}

function updatePose(state: AdapterState, pose: StylusPose, timeMs: number): AdapterTransition {
  "worklet";
  // Both platforms repeat the last pose after the stylus lifts, so only a change proves contact.
  const hasPoseChanged =
    pose.pressure !== state.pose.pressure ||
    pose.altitudeAngle !== state.pose.altitudeAngle ||
    pose.azimuthAngle !== state.pose.azimuthAngle;
  const source =
    state.contacts.find(({ kind }) => kind === "stylus") ??
    state.contacts.findLast(({ kind }) => kind === "unknown");
  if (!hasPoseChanged || pose.pressure === 0 || source === undefined) {
    return flushMoves({ ...state, pose }, timeMs);
  }

  const stylus: Contact = { ...source, kind: "stylus", hasPendingMove: true };
  const contacts = state.contacts.map((contact): Contact =>
    contact === source ? stylus : { ...contact, kind: "finger" },
  );
  const flushed = flushMoves({ ...state, contacts, pose }, timeMs);
  if (source.kind === "stylus") return flushed;
  const downEvent = createPointerEvent("down", stylus, pose, timeMs);
  return { state: flushed.state, events: [downEvent, ...flushed.events] };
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
      return updatePose(state, resolvePose(callback.pose, state.pose), timeMs);
    case "tick":
      return { state, events: [{ type: "tick", timeMs }] };
    case "touchesCancel":
    case "finalize":
      return {
        state: INITIAL_ADAPTER_STATE,
        events: state.contacts.length > 0 ? [{ type: "cancel" }] : [],
      };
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
