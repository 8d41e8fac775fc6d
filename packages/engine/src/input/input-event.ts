import type { Point } from "../geometry/point";
import type { PointPair } from "../view/pinch";

/** A mouse counts as a finger. */
type PointerKind = "finger" | "stylus";

export interface StylusPose {
  /** From 0 to 1. */
  readonly pressure: number;
  /** Angle to the screen in radians: 0 is parallel and π/2 is perpendicular. */
  readonly altitudeAngle: number;
  /** Direction of the tilt in radians, clockwise from the positive x axis. */
  readonly azimuthAngle: number;
}

/** One reading of a pointer. The position is in screen points. */
export interface PointerSample extends Point, StylusPose {
  readonly kind: PointerKind;
  readonly timeMs: number;
}

export interface PointerInputEvent {
  readonly type: "down" | "move" | "up";
  readonly pointerId: number;
  readonly sample: PointerSample;
}

/** Input of the pointer state machine. */
export type InputEvent =
  | PointerInputEvent
  /** The system took every pointer away. */
  | { readonly type: "cancel" }
  /** Sent periodically while a pointer is down, because a still pointer sends no events. */
  | { readonly type: "tick"; readonly timeMs: number };

/** Output of the pointer state machine. */
export type InputCommand =
  | { readonly type: "beginStroke"; readonly sample: PointerSample }
  | { readonly type: "extendStroke"; readonly sample: PointerSample }
  | { readonly type: "holdStroke"; readonly sample: PointerSample; readonly hasMoved: boolean }
  | { readonly type: "endStroke" }
  | { readonly type: "cancelStroke" }
  | { readonly type: "beginPinch"; readonly start: PointPair }
  | { readonly type: "updatePinch"; readonly start: PointPair; readonly current: PointPair }
  | { readonly type: "endPinch" }
  | { readonly type: "undo" }
  | { readonly type: "redo" }
  | { readonly type: "toggleFullScreen" }
  /** A finger tried to paint while palm rejection was on. */
  | { readonly type: "rejectFinger" };
