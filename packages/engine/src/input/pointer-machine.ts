import { createFingerGesture, type FingerGesture, reduceFingerGesture } from "./finger-gesture";
import type { InputCommand, InputEvent, PointerInputEvent } from "./input-event";
import {
  createTrackedStroke,
  extendTrackedStroke,
  hasStrokeMoved,
  isHoldDue,
  isStrokeEstablished,
  recordTick,
  type TrackedStroke,
} from "./stroke-tracker";

/** A pointer that the state does not name, such as a resting palm, is ignored until it lifts. */
export type InputState =
  | { readonly phase: "idle" }
  | { readonly phase: "stroke"; readonly stroke: TrackedStroke }
  | { readonly phase: "gesture"; readonly gesture: FingerGesture };

interface InputOptions {
  /** False while palm rejection or stylus-only drawing is on. */
  readonly canFingerPaint: boolean;
}

interface InputTransition {
  readonly state: InputState;
  readonly commands: readonly InputCommand[];
}

export const INITIAL_INPUT_STATE: InputState = { phase: "idle" };

function prependCommands(
  commands: readonly InputCommand[],
  transition: InputTransition,
): InputTransition {
  "worklet";
  return { state: transition.state, commands: [...commands, ...transition.commands] };
}

function beginStroke({ pointerId, sample }: PointerInputEvent): InputTransition {
  "worklet";
  return {
    state: { phase: "stroke", stroke: createTrackedStroke(pointerId, sample) },
    commands: [{ type: "beginStroke", sample }],
  };
}

function reduceIdle(event: InputEvent, options: InputOptions): InputTransition {
  "worklet";
  if (event.type !== "down") return { state: INITIAL_INPUT_STATE, commands: [] };
  const { pointerId, sample } = event;
  if (sample.kind === "stylus" || options.canFingerPaint) return beginStroke(event);
  const gesture = createFingerGesture(sample.timeMs, { pointerId, start: sample, current: sample });
  return { state: { phase: "gesture", gesture }, commands: [] };
}

function reduceGesture(gesture: FingerGesture, event: InputEvent): InputTransition {
  "worklet";
  const abortCommands: InputCommand[] = gesture.isPinching ? [{ type: "endPinch" }] : [];
  if (event.type === "tick") return { state: { phase: "gesture", gesture }, commands: [] };
  if (event.type === "cancel") return { state: INITIAL_INPUT_STATE, commands: abortCommands };
  if (event.type === "down" && event.sample.kind === "stylus") {
    return prependCommands(abortCommands, beginStroke(event));
  }
  const next = reduceFingerGesture(gesture, event);
  return {
    state: next.gesture ? { phase: "gesture", gesture: next.gesture } : INITIAL_INPUT_STATE,
    commands: next.commands,
  };
}

function addPointerToStroke(stroke: TrackedStroke, event: PointerInputEvent): InputTransition {
  "worklet";
  const { pointerId, firstSample, lastSample } = stroke;
  const unchanged: InputTransition = { state: { phase: "stroke", stroke }, commands: [] };
  if (firstSample.kind === "stylus") return unchanged;
  // A touch that precedes the stylus was the palm.
  if (event.sample.kind === "stylus") {
    return prependCommands([{ type: "cancelStroke" }], beginStroke(event));
  }
  if (isStrokeEstablished(stroke)) return unchanged;

  const firstFinger = { pointerId, start: firstSample, current: lastSample };
  const gesture = createFingerGesture(firstSample.timeMs, firstFinger);
  return prependCommands([{ type: "cancelStroke" }], reduceGesture(gesture, event));
}

function detectHold(stroke: TrackedStroke, timeMs: number): InputTransition {
  "worklet";
  if (!isHoldDue(stroke, timeMs)) return { state: { phase: "stroke", stroke }, commands: [] };
  return {
    state: { phase: "stroke", stroke: { ...stroke, isHoldReported: true } },
    commands: [{ type: "holdStroke", sample: stroke.lastSample, hasMoved: hasStrokeMoved(stroke) }],
  };
}

function reduceStroke(stroke: TrackedStroke, event: InputEvent): InputTransition {
  "worklet";
  if (event.type === "tick") return detectHold(recordTick(stroke, event.timeMs), event.timeMs);
  if (event.type === "cancel") {
    // An incoming call or a system gesture must not discard what was painted.
    const isPainting = stroke.firstSample.kind === "stylus" || isStrokeEstablished(stroke);
    const type = isPainting ? "endStroke" : "cancelStroke";
    return { state: INITIAL_INPUT_STATE, commands: [{ type }] };
  }
  if (event.type === "down") return addPointerToStroke(stroke, event);
  if (event.pointerId !== stroke.pointerId) {
    return { state: { phase: "stroke", stroke }, commands: [] };
  }

  const { sample } = event;
  const extended = extendTrackedStroke(stroke, sample);
  const extendCommand: InputCommand = { type: "extendStroke", sample };
  if (event.type === "move") {
    return { state: { phase: "stroke", stroke: extended }, commands: [extendCommand] };
  }
  const isAtLastSample = sample.x === stroke.lastSample.x && sample.y === stroke.lastSample.y;
  return {
    state: INITIAL_INPUT_STATE,
    commands: [
      ...(isAtLastSample ? [] : [extendCommand]),
      // The hold timeout can elapse between the last tick and the lift.
      ...detectHold(extended, sample.timeMs).commands,
      { type: "endStroke" },
    ],
  };
}

/** The pointer state machine: tells strokes, holds, palms, pinches and multi-finger taps apart. */
export function reduceInput(
  state: InputState,
  event: InputEvent,
  options: InputOptions,
): InputTransition {
  "worklet";
  switch (state.phase) {
    case "idle":
      return reduceIdle(event, options);
    case "stroke":
      return reduceStroke(state.stroke, event);
    case "gesture":
      return reduceGesture(state.gesture, event);
  }
}
