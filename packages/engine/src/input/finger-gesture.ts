import { getDistance, type Point } from "../geometry/point";
import type { PointPair } from "../view/pinch";
import type { InputCommand, PointerInputEvent } from "./input-event";
import { TAP_SLOP_PT, TAP_TIMEOUT_MS } from "./stroke-tracker";

const TAP_COMMANDS: Readonly<Record<number, InputCommand>> = {
  1: { type: "rejectFinger" },
  2: { type: "undo" },
  3: { type: "redo" },
  4: { type: "toggleFullScreen" },
};

interface Finger {
  readonly pointerId: number;
  readonly start: Point;
  readonly current: Point;
}

/** Fingers that do not paint, from the first touch-down to the last lift. */
export interface FingerGesture {
  /** The fingers that are down, in landing order. The first two drive a pinch. */
  readonly fingers: readonly Finger[];
  readonly startTimeMs: number;
  readonly maxFingerCount: number;
  readonly hasMoved: boolean;
  readonly isPinching: boolean;
}

export interface GestureTransition {
  /** Null after the last finger has lifted. */
  readonly gesture: FingerGesture | null;
  readonly commands: readonly InputCommand[];
}

export function createFingerGesture(startTimeMs: number, finger: Finger): FingerGesture {
  "worklet";
  const hasMoved = getDistance(finger.start, finger.current) >= TAP_SLOP_PT;
  const fingers = [hasMoved ? { ...finger, start: finger.current } : finger];
  return { fingers, startTimeMs, maxFingerCount: 1, hasMoved, isPinching: false };
}

/** Ends a running pinch, so that the next one is measured from where `fingers` are now. */
function replaceFingers(gesture: FingerGesture, fingers: readonly Finger[]): GestureTransition {
  "worklet";
  return {
    gesture: {
      ...gesture,
      fingers: gesture.hasMoved
        ? fingers.map((finger) => ({ ...finger, start: finger.current }))
        : fingers,
      maxFingerCount: Math.max(gesture.maxFingerCount, fingers.length),
      isPinching: false,
    },
    commands: gesture.isPinching ? [{ type: "endPinch" }] : [],
  };
}

function moveFinger(gesture: FingerGesture, pointerId: number, point: Point): GestureTransition {
  "worklet";
  const fingers = gesture.fingers.map((finger) =>
    finger.pointerId === pointerId ? { ...finger, current: point } : finger,
  );
  const hasMoved =
    gesture.hasMoved ||
    fingers.some((finger) => getDistance(finger.start, finger.current) >= TAP_SLOP_PT);
  const [first, second] = fingers;
  if (!hasMoved || first === undefined || second === undefined) {
    return { gesture: { ...gesture, fingers, hasMoved }, commands: [] };
  }

  const start: PointPair = [first.start, second.start];
  const current: PointPair = [first.current, second.current];
  const update: InputCommand = { type: "updatePinch", start, current };
  return {
    gesture: { ...gesture, fingers, hasMoved, isPinching: true },
    commands: gesture.isPinching ? [update] : [{ type: "beginPinch", start }, update],
  };
}

function liftFinger(gesture: FingerGesture, pointerId: number, timeMs: number): GestureTransition {
  "worklet";
  const fingers = gesture.fingers.filter((finger) => finger.pointerId !== pointerId);
  if (fingers.length > 0) return replaceFingers(gesture, fingers);

  if (gesture.hasMoved) {
    const isSingleFinger = gesture.maxFingerCount === 1;
    return { gesture: null, commands: isSingleFinger ? [{ type: "rejectFinger" }] : [] };
  }
  const command = TAP_COMMANDS[gesture.maxFingerCount];
  const isTap = timeMs - gesture.startTimeMs < TAP_TIMEOUT_MS;
  return { gesture: null, commands: isTap && command !== undefined ? [command] : [] };
}

export function reduceFingerGesture(
  gesture: FingerGesture,
  { type, pointerId, sample }: PointerInputEvent,
): GestureTransition {
  "worklet";
  const point = { x: sample.x, y: sample.y };
  if (type === "down") {
    return replaceFingers(gesture, [
      ...gesture.fingers,
      { pointerId, start: point, current: point },
    ]);
  }
  if (!gesture.fingers.some((finger) => finger.pointerId === pointerId)) {
    return { gesture, commands: [] };
  }
  return type === "move"
    ? moveFinger(gesture, pointerId, point)
    : liftFinger(gesture, pointerId, sample.timeMs);
}
