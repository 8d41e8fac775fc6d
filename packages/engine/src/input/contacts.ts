import type { Point } from "../geometry/point";
import type { InputEvent, PointerInputEvent, StylusPose } from "./input-event";

export const FINGER_POSE: StylusPose = { pressure: 1, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };

export interface Touch extends Point {
  readonly id: number;
}

export interface Contact {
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
  /** Whether the only contact outlived a cancel, after which it gets no touch callbacks. */
  readonly isContactUntracked: boolean;
  readonly pose: StylusPose;
  /** Whether a pose was reported since the gesture began or the stylus last lifted. */
  readonly isPoseReported: boolean;
  /** The pose of a stylus that only the probe gesture can read. It replaces the pan gesture's pose. */
  readonly probePose: StylusPose | undefined;
}

export interface AdapterTransition {
  readonly state: AdapterState;
  readonly events: readonly InputEvent[];
}

export function createPointerEvent(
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

export function flushMoves(state: AdapterState, timeMs: number): AdapterTransition {
  "worklet";
  const events = state.contacts
    .filter((contact) => contact.hasPendingMove)
    .map((contact) => createPointerEvent("move", contact, state.pose, timeMs));
  const contacts = state.contacts.map((contact) => ({ ...contact, hasPendingMove: false }));
  return { state: { ...state, contacts }, events };
}

export function findStylusCandidate({ contacts }: AdapterState): Contact | undefined {
  "worklet";
  return (
    contacts.find(({ kind }) => kind === "stylus") ??
    contacts.findLast(({ kind }) => kind === "unknown")
  );
}

export function cancelContacts(state: AdapterState): AdapterTransition {
  "worklet";
  return {
    state: { ...state, contacts: [], isContactUntracked: false },
    events: state.contacts.length > 0 ? [{ type: "cancel" }] : [],
  };
}

/** iOS reports every touch as canceled when it cancels a palm, although the stylus is still down. */
export function cancelPalmContacts(state: AdapterState): AdapterTransition {
  "worklet";
  const candidate = findStylusCandidate(state);
  if (candidate === undefined || state.contacts.length === 1) return cancelContacts(state);
  return {
    state: { ...state, contacts: [candidate], isContactUntracked: true },
    events: candidate.kind === "stylus" ? [] : [{ type: "cancel" }],
  };
}

export function addContacts(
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
  // The first contact is reported by `beginGesture`, which knows its type.
  const downEvents = state.hasBegun
    ? added.map((contact) => createPointerEvent("down", contact, state.pose, timeMs))
    : [];
  const previous = state.isContactUntracked ? cancelContacts(state) : { state, events: [] };
  return {
    state: { ...previous.state, contacts: [...previous.state.contacts, ...added] },
    events: [...previous.events, ...downEvents],
  };
}

export function moveContacts(state: AdapterState, touches: readonly Touch[]): AdapterState {
  "worklet";
  const contacts = state.contacts.map((contact): Contact => {
    const touch = touches.find(({ id }) => id === contact.id);
    if (touch === undefined) return contact;
    return { ...contact, position: { x: touch.x, y: touch.y }, hasPendingMove: true };
  });
  return { ...state, contacts };
}

export function removeContacts(
  state: AdapterState,
  touches: readonly Touch[],
  timeMs: number,
): AdapterTransition {
  "worklet";
  const liftedIds = touches.map((touch) => touch.id);
  const { contacts } = moveContacts(state, touches);
  const liftedContacts = contacts.filter(({ id }) => liftedIds.includes(id));
  return {
    state: {
      ...state,
      contacts: contacts.filter(({ id }) => !liftedIds.includes(id)),
      isPoseReported: state.isPoseReported && !liftedContacts.some(({ kind }) => kind === "stylus"),
    },
    events: liftedContacts.map((contact) => createPointerEvent("up", contact, state.pose, timeMs)),
  };
}
