import { getDistance } from "../geometry/point";
import type { PointerSample } from "./input-event";

/** A pointer that stays within this distance of where it landed has not moved. */
export const TAP_SLOP_PT = 10;
export const TAP_TIMEOUT_MS = 250;

const HOLD_TIMEOUT_MS = 500;
/** Tremor of a hand that holds still. */
const HOLD_SLOP_PT = 5;
/** After a stalled frame, the first tick can precede queued moves, so it proves no stillness. */
const HOLD_MIN_TICK_COUNT = 4;
/** How far the first finger of a fast pinch can travel before the second one lands. */
const PINCH_LEAD_PT = 48;

/** The pointer that is painting. */
export interface TrackedStroke {
  readonly pointerId: number;
  readonly firstSample: PointerSample;
  readonly lastSample: PointerSample;
  /** Time of the last sample or tick. A pointer at rest sends no samples. */
  readonly lastTimeMs: number;
  /** Largest distance from `firstSample` so far. */
  readonly extentPt: number;
  /** Where the pointer came to rest. */
  readonly restSample: PointerSample;
  readonly restTickCount: number;
  readonly isHoldReported: boolean;
}

export function createTrackedStroke(pointerId: number, sample: PointerSample): TrackedStroke {
  "worklet";
  return {
    pointerId,
    firstSample: sample,
    lastSample: sample,
    lastTimeMs: sample.timeMs,
    extentPt: 0,
    restSample: sample,
    restTickCount: 0,
    isHoldReported: false,
  };
}

export function extendTrackedStroke(stroke: TrackedStroke, sample: PointerSample): TrackedStroke {
  "worklet";
  const extentPt = Math.max(stroke.extentPt, getDistance(stroke.firstSample, sample));
  const extended = { ...stroke, lastSample: sample, lastTimeMs: sample.timeMs, extentPt };
  if (getDistance(stroke.restSample, sample) <= HOLD_SLOP_PT) return extended;
  return { ...extended, restSample: sample, restTickCount: 0, isHoldReported: false };
}

export function recordTick(stroke: TrackedStroke, timeMs: number): TrackedStroke {
  "worklet";
  return { ...stroke, lastTimeMs: timeMs, restTickCount: stroke.restTickCount + 1 };
}

export function hasStrokeMoved(stroke: TrackedStroke): boolean {
  "worklet";
  return stroke.extentPt >= TAP_SLOP_PT;
}

/** Whether the pointer is clearly painting, as opposed to being the first finger of a gesture. */
export function isStrokeEstablished(stroke: TrackedStroke): boolean {
  "worklet";
  const durationMs = stroke.lastTimeMs - stroke.firstSample.timeMs;
  return durationMs < TAP_TIMEOUT_MS ? stroke.extentPt >= PINCH_LEAD_PT : hasStrokeMoved(stroke);
}

export function isHoldDue(stroke: TrackedStroke, timeMs: number): boolean {
  "worklet";
  return (
    !stroke.isHoldReported &&
    stroke.restTickCount >= HOLD_MIN_TICK_COUNT &&
    timeMs - stroke.restSample.timeMs >= HOLD_TIMEOUT_MS
  );
}
