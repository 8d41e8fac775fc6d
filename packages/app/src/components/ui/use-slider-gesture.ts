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

interface SliderGestureOptions {
  readonly scale: SliderScale;
  readonly value: number;
  readonly trackLength: number;
  readonly isVertical: boolean;
  readonly isDisabled: boolean;
  readonly onChange?: (value: number) => void;
  readonly onCommit?: (value: number) => void;
}

/** Returns the gesture of a slider's track and the dragged value, which is null outside a drag. */
export function useSliderGesture({
  scale,
  value,
  trackLength,
  isVertical,
  isDisabled,
  onChange,
  onCommit,
}: SliderGestureOptions) {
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
      const offset = getTravelPosition(event) - getTrackFraction(scale, value) * travelLength;
      dragRef.current = {
        thumbOffset: Math.abs(offset) <= THUMB_TARGET_PT / 2 ? offset : 0,
        value,
      };
    },
    onUpdate: (event) => {
      const nextValue = getSliderValue(
        scale,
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
      const nextValue = getSliderValue(scale, getTravelPosition(event) / travelLength);
      onChange?.(nextValue);
      onCommit?.(nextValue);
    },
  });

  return { gesture: useCompetingGestures(pan, tap), draggedValue };
}
