// With palm rejection on, one finger that holds still is a deliberate touch. Touch events have no
// contact size, so a palm is recognized by its behavior: it has several contacts, its center drifts
// as it settles, or it rests for longer than a finger does.
import type { InputEvent } from "./input-event";
import { countTick, extendTrackedStroke, HOLD_SLOP_PT, type TrackedStroke } from "./stroke-tracker";

const RESTING_PALM_TIMEOUT_MS = 3000;

/** Returns `candidate` after `event`, or null once it cannot be a held finger. */
export function updateHoldCandidate(
  candidate: TrackedStroke | null,
  event: InputEvent,
): TrackedStroke | null {
  "worklet";
  if (candidate === null) return null;
  if (event.type === "tick") return countTick(candidate);
  if (event.type !== "move" || event.pointerId !== candidate.pointerId) return null;
  const extended = extendTrackedStroke(candidate, event.sample);
  return extended.extentPt <= HOLD_SLOP_PT ? extended : null;
}

export function isRestingPalm(hold: TrackedStroke, timeMs: number): boolean {
  "worklet";
  const durationMs = timeMs - hold.firstSample.timeMs;
  return hold.extentPt <= HOLD_SLOP_PT && durationMs >= RESTING_PALM_TIMEOUT_MS;
}
