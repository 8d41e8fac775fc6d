import type { Rect } from "@filbert/engine/geometry/rect";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View, type ViewProps } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useReferenceStore } from "./reference-store";
import { constrainFrame, type moveFrame } from "./window-frame";

const STEP_PT = 44;
/** A screen reader drags the handle in these steps. */
const STEPS = [
  { name: "left", x: -STEP_PT, y: 0 },
  { name: "right", x: STEP_PT, y: 0 },
  { name: "up", x: 0, y: -STEP_PT },
  { name: "down", x: 0, y: STEP_PT },
] as const;

interface FrameHandleProps {
  readonly label: string;
  readonly preferredFrame: SharedValue<Rect>;
  readonly bounds: Rect;
  /** Must be a worklet. */
  readonly dragFrame: typeof moveFrame;
  readonly style: ViewProps["style"];
  readonly children: ReactNode;
}

function storeFrame(frame: Rect): void {
  useReferenceStore.setState({ frame });
}

/** A part of the window that moves or resizes it, on the UI thread. */
export function FrameHandle({
  label,
  preferredFrame,
  bounds,
  dragFrame,
  style,
  children,
}: FrameHandleProps) {
  const { t } = useTranslation();
  const drag = useSharedValue({ startFrame: bounds, startX: 0, startY: 0 });
  // The handle moves with the window, so only absolute positions are stable.
  const gesture = usePanGesture({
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

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = STEPS.find(({ name }) => name === nativeEvent.actionName);
    if (step === undefined) return;
    const frame = dragFrame(constrainFrame(preferredFrame.get(), bounds), step, bounds);
    preferredFrame.set(frame);
    storeFrame(frame);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="group"
        aria-label={label}
        accessibilityActions={STEPS.map(({ name }) => ({
          name,
          label: t(`reference.drag.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
