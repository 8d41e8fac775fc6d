import type { Point } from "@filbert/engine/geometry/point";
import type { Rect, Size } from "@filbert/engine/geometry/rect";
import type { InputCommand } from "@filbert/engine/input/input-event";
import { measurePinch, type Pinch } from "@filbert/engine/view/pinch";
import {
  IDENTITY_VIEW,
  mapScreenToCanvas,
  type ViewTransform,
} from "@filbert/engine/view/view-transform";
import { type DerivedValue, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { useToolController } from "../canvas/artwork-editor-context";
import { type InputGesture, useInputGesture } from "../canvas/surface/use-input-gesture";
import type { EyedropperSampler } from "../canvas/tools/eyedropper-sampler";
import { useServices } from "../services/services-context";
import { isFingerRejected, useSettingsStore } from "../settings/settings-store";
import { FITTED_VIEW, getContentTransform, pinchContent } from "./reference-view";

interface ContentGesture {
  readonly gesture: InputGesture;
  readonly transform: DerivedValue<ViewTransform>;
}

/** A drag pans and a pinch zooms. With the eyedropper, or after a hold, a drag picks a color. */
export function useContentGesture(
  contentRect: DerivedValue<Rect>,
  contentSize: Size,
  { samplePointer, selectSample, clearSample }: EyedropperSampler,
): ContentGesture {
  const { haptics } = useServices();
  const controller = useToolController();
  const isEyedropper = useStore(controller.store, ({ toolId }) => toolId === "eyedropper");
  const isPalmRejectionOn = useSettingsStore(isFingerRejected);
  const view = useSharedValue(FITTED_VIEW);
  const transform = useDerivedValue(() =>
    getContentTransform(view.get(), contentSize, contentRect.get()),
  );
  const startTransform = useSharedValue(IDENTITY_VIEW);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const isSampling = useSharedValue(false);

  function playTick(): void {
    haptics.playTick();
  }

  function finishSampling(): void {
    selectSample();
    if (isEyedropper) controller.exitTool();
  }

  function samplePoint(point: Point): void {
    "worklet";
    const screenPoint = { x: contentRect.get().x + point.x, y: contentRect.get().y + point.y };
    scheduleOnRN(samplePointer, { ...mapScreenToCanvas(transform.get(), point), screenPoint });
  }

  function applyPinch(pinch: Omit<Pinch, "rotation">): void {
    "worklet";
    view.set(pinchContent(startTransform.get(), pinch, contentSize, contentRect.get()));
  }

  function handleCommand(command: InputCommand): void {
    "worklet";
    switch (command.type) {
      case "beginStroke":
        startTransform.set(transform.get());
        startPoint.set(command.sample);
        isSampling.set(isEyedropper);
        if (isEyedropper) samplePoint(command.sample);
        return;
      case "holdStroke":
        if (command.hasMoved || isSampling.get()) return;
        // A resting palm cannot be told from a held finger, and must not change the color.
        if (isPalmRejectionOn && command.sample.kind === "finger") return;
        isSampling.set(true);
        scheduleOnRN(playTick);
        return samplePoint(command.sample);
      case "extendStroke":
        if (isSampling.get()) return samplePoint(command.sample);
        return applyPinch({ startCenter: startPoint.get(), center: command.sample, scale: 1 });
      case "endStroke":
        if (isSampling.get()) scheduleOnRN(finishSampling);
        return;
      case "cancelStroke":
        return scheduleOnRN(clearSample);
      case "beginPinch":
        return startTransform.set(transform.get());
      case "updatePinch":
        return applyPinch(measurePinch(command.start, command.current));
      default:
        return;
    }
  }

  // Nothing is painted here, so fingers pan and zoom while palm rejection is on.
  return { transform, gesture: useInputGesture(true, handleCommand, "reference-gesture") };
}
