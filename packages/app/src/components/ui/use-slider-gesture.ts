import { useRef, useState } from "react";
import { useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";

import type { Point } from "@filbert/engine/geometry/point";

import { launchTheme } from "../../styles/launch-theme";
import { getSliderValue, getTrackFraction, type SliderScale } from "./slider-scale";

const { sliderTrack: TRACK_THICKNESS_PT, control: THUMB_TARGET_PT } = launchTheme.size;

const ACTIVATION_OFFSET_PT: [number, number] = [-6, 6];
const FAILURE_OFFSET_PT: [number, number] = [-8, 8];
// Gesture Handler warns about an offset option whose value is undefined.
const UNREACHABLE_OFFSET_PT: [number, number] = [-10_000, 10_000];

export interface SliderInput extends SliderScale {
  readonly value: number;
  /** A vertical track fills its parent's height and has its maximum at the top. */
  readonly isVertical?: boolean;
  readonly isDisabled?: boolean;
  /** Called for each new value during a drag, and before `onCommit` for a tap. */
  readonly onChange?: (value: number) => void;
  /** Called once when a drag or tap ends. */
  readonly onCommit?: (value: number) => void;
}

/** Reports a value that was chosen without a drag. */
export function commitSliderValue({ onChange, onCommit }: SliderInput, value: number): void {
  onChange?.(value);
  onCommit?.(value);
}

/** Returns the gesture of a slider's track and the dragged value, which is null outside a drag. */
export function useSliderGesture(input: SliderInput, trackLength: number) {
  const { value, isVertical, isDisabled, onChange, onCommit } = input;
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const dragRef = useRef({ thumbOffset: 0, value });
  const travelLength = Math.max(trackLength - TRACK_THICKNESS_PT, 1);

  function getTravelPosition(point: Point): number {
    return (isVertical ? trackLength - point.y : point.x) - TRACK_THICKNESS_PT / 2;
  }

  // The callbacks set React state and use a ref, so they run on the JavaScript thread.
  const pan = usePanGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    activeOffsetX: ACTIVATION_OFFSET_PT,
    activeOffsetY: isVertical ? ACTIVATION_OFFSET_PT : UNREACHABLE_OFFSET_PT,
    // A vertical swipe fails a horizontal slider, which leaves it to the scroll view around it.
    failOffsetY: isVertical ? UNREACHABLE_OFFSET_PT : FAILURE_OFFSET_PT,
    onBegin: (event) => {
      // A drag that starts on the thumb keeps its offset, so that the value does not jump.
      const offset = getTravelPosition(event) - getTrackFraction(input, value) * travelLength;
      dragRef.current = {
        thumbOffset: Math.abs(offset) <= THUMB_TARGET_PT / 2 ? offset : 0,
        value,
      };
    },
    onUpdate: (event) => {
      const nextValue = getSliderValue(
        input,
        (getTravelPosition(event) - dragRef.current.thumbOffset) / travelLength,
      );
      setDraggedValue(nextValue);
      if (nextValue === dragRef.current.value) return;
      dragRef.current.value = nextValue;
      onChange?.(nextValue);
    },
    onDeactivate: () => {
      setDraggedValue(null);
      onCommit?.(dragRef.current.value);
    },
  });

  const tap = useTapGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    maxDistance: 10,
    onActivate: (event) => {
      commitSliderValue(input, getSliderValue(input, getTravelPosition(event) / travelLength));
    },
  });

  return { gesture: useCompetingGestures(pan, tap), draggedValue };
}
