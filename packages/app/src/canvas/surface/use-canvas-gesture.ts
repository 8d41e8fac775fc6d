import type { InputCommand } from "@filbert/engine/input/input-event";
import { measurePinch } from "@filbert/engine/view/pinch";
import { applyPinch, IDENTITY_VIEW, type ViewTransform } from "@filbert/engine/view/view-transform";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { isFingerRejected, useSettingsStore } from "../../settings/settings-store";
import { toggleCanvasMode } from "../canvas-store";
import type { ToolController } from "../tool-controller";
import { handleRejectedFinger, trackStylus } from "./palm-rejection";
import type { CanvasView } from "./use-canvas-view";
import { type InputGesture, useInputGesture } from "./use-input-gesture";

/** Applies pinches to the view on the UI thread, and sends other commands to the JavaScript thread. */
export function useCanvasGesture(
  controller: ToolController,
  { view, fitScale, isFitted }: CanvasView,
): InputGesture {
  const canToolPinch = useStore(controller.store, ({ tool }) => tool.beginPinch !== undefined);
  const pinchStartView = useSharedValue(IDENTITY_VIEW);
  const isViewPinch = useSharedValue(false);

  function dispatchCommand(command: InputCommand, commandView: ViewTransform): void {
    trackStylus(command);
    switch (command.type) {
      case "undo":
        return controller.undo();
      case "redo":
        return controller.redo();
      case "toggleFullScreen":
        return toggleCanvasMode("isFullScreen");
      case "rejectFinger":
        return handleRejectedFinger();
      case "beginPinch":
        return controller.beginPinch(command.start, commandView, () => isViewPinch.set(true));
      case "updatePinch":
        return controller.updatePinch(command.start, command.current, commandView);
      case "endPinch":
        return controller.endPinch();
      default:
        return controller.handleStrokeCommand(command, commandView);
    }
  }

  function handleCommand(command: InputCommand): void {
    "worklet";
    if (command.type === "beginPinch") {
      pinchStartView.set(view.get());
      // The view waits until a tool that can capture the pinch has declined it.
      isViewPinch.set(!canToolPinch);
    } else if (command.type === "updatePinch" && isViewPinch.get()) {
      const pinch = measurePinch(command.start, command.current);
      view.set(applyPinch(pinchStartView.get(), pinch, fitScale));
      isFitted.set(false);
      return;
    }
    scheduleOnRN(dispatchCommand, command, view.get());
  }

  return useInputGesture(!useSettingsStore(isFingerRejected), handleCommand);
}
