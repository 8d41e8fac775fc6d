import {
  adaptPanCallback,
  INITIAL_ADAPTER_STATE,
  type PanCallback,
} from "@filbert/engine/input/gesture-adapter";
import type { InputCommand } from "@filbert/engine/input/input-event";
import { INITIAL_INPUT_STATE, reduceInput } from "@filbert/engine/input/pointer-machine";
import { useEffect } from "react";
import { Platform } from "react-native";
import {
  type ComposedGesture,
  type PanGesture,
  usePanGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { reportFatalError } from "../../launch/fatal-errors";
import { useStylusProbe } from "./use-stylus-probe";

const TICK_INTERVAL_MS = 40;

export type InputGesture = PanGesture | ComposedGesture;

type Timer = SharedValue<ReturnType<typeof setInterval> | null>;

function stopTimer(timer: Timer): void {
  "worklet";
  const timerId = timer.get();
  if (timerId !== null) clearInterval(timerId);
  timer.set(null);
}

/** Runs the pointer state machine on the UI thread. `handleCommand` must be a worklet. */
export function useInputGesture(
  canFingerPaint: boolean,
  handleCommand: (command: InputCommand) => void,
  testID = "canvas-gesture",
): InputGesture {
  const adapterState = useSharedValue(INITIAL_ADAPTER_STATE);
  const inputState = useSharedValue(INITIAL_INPUT_STATE);
  const tickTimer: Timer = useSharedValue<Timer["value"]>(null);

  function processCallback(callback: PanCallback): void {
    "worklet";
    const adapted = adaptPanCallback(adapterState.get(), callback, performance.now());
    adapterState.set(adapted.state);
    for (const event of adapted.events) {
      const { state, commands } = reduceInput(inputState.get(), event, { canFingerPaint });
      inputState.set(state);
      for (const command of commands) handleCommand(command);
    }
  }

  function handleCallback(callback: PanCallback): void {
    "worklet";
    try {
      processCallback(callback);
    } catch (error) {
      // In a release build, an error that leaves a worklet terminates the app.
      scheduleOnRN(reportFatalError, error);
    }
  }

  useEffect(() => () => scheduleOnUI(stopTimer, tickTimer), [tickTimer]);

  // `maxPointers` is unset, because exceeding it cancels the gesture when a palm lands.
  const pan = usePanGesture({
    testID,
    minDistance: 0,
    onTouchesDown: (event) =>
      handleCallback({ type: "touchesDown", touches: event.changedTouches }),
    onTouchesMove: (event) =>
      handleCallback({ type: "touchesMove", touches: event.changedTouches }),
    onTouchesUp: (event) => handleCallback({ type: "touchesUp", touches: event.changedTouches }),
    onTouchesCancel: () => handleCallback({ type: "touchesCancel" }),
    onBegin: (event) => {
      handleCallback({ type: "begin", pose: event.stylusData });
      stopTimer(tickTimer);
      tickTimer.set(setInterval(() => handleCallback({ type: "tick" }), TICK_INTERVAL_MS));
    },
    onUpdate: ({ x, y, numberOfPointers, stylusData }) => {
      const position = numberOfPointers === 1 ? { x, y } : undefined;
      handleCallback({ type: "update", pose: stylusData, position });
    },
    onFinalize: () => {
      stopTimer(tickTimer);
      handleCallback({ type: "finalize" });
    },
  });
  const stylusProbe = useStylusProbe(adapterState, handleCallback, `${testID}-probe`);
  const panWithProbe = useSimultaneousGestures(pan, stylusProbe);
  return Platform.OS === "android" ? panWithProbe : pan;
}
