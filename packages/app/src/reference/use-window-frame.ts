import type { Rect } from "@filbert/engine/geometry/rect";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useReferenceStore } from "./reference-store";
import { constrainFrame, getInitialFrame, moveFrame, resizeFrame } from "./window-frame";

interface WindowFrame {
  readonly frame: DerivedValue<Rect>;
  readonly moveGesture: PanGesture;
  readonly resizeGesture: PanGesture;
}

function storeFrame(frame: Rect): void {
  useReferenceStore.setState({ frame });
}

function useFrameGesture(
  preferredFrame: SharedValue<Rect>,
  bounds: Rect,
  dragFrame: typeof moveFrame,
): PanGesture {
  const drag = useSharedValue({ startFrame: bounds, startX: 0, startY: 0 });
  // The gesture's view moves with the window, so only absolute positions are stable.
  return usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      const startFrame = constrainFrame(preferredFrame.get(), bounds);
      drag.set({ startFrame, startX: absoluteX, startY: absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const { startFrame, startX, startY } = drag.get();
      const distance = { x: absoluteX - startX, y: absoluteY - startY };
      preferredFrame.set(dragFrame(startFrame, distance, bounds));
    },
    onDeactivate: () => scheduleOnRN(storeFrame, preferredFrame.get()),
  });
}

/** The window stays inside `bounds`, and returns to where the artist put it when they grow again. */
export function useWindowFrame(bounds: Rect): WindowFrame {
  const preferredFrame = useSharedValue(
    useReferenceStore.getState().frame ?? getInitialFrame(bounds),
  );
  return {
    frame: useDerivedValue(() => constrainFrame(preferredFrame.get(), bounds)),
    moveGesture: useFrameGesture(preferredFrame, bounds, moveFrame),
    resizeGesture: useFrameGesture(preferredFrame, bounds, resizeFrame),
  };
}
