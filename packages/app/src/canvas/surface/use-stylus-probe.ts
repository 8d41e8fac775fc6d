import type { AdapterState } from "@filbert/engine/input/contacts";
import type { PanCallback } from "@filbert/engine/input/gesture-adapter";
import { GestureStateManager, type PanGesture, usePanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

/**
 * Android reads the stylus pose from a gesture's first contact, which can be a palm. This second
 * gesture fails at once for every contact except a stylus that lands beside another contact. A failed
 * gesture starts again at the next touch-down, so that stylus is its first contact.
 */
export function useStylusProbe(
  adapterState: SharedValue<AdapterState>,
  handleCallback: (callback: PanCallback) => void,
  testID: string,
): PanGesture {
  return usePanGesture({
    testID,
    minDistance: 0,
    onBegin: ({ handlerTag, stylusData }) => {
      const isHiddenStylus = stylusData !== undefined && adapterState.get().contacts.length > 1;
      if (isHiddenStylus) handleCallback({ type: "probeBegin", pose: stylusData });
      else GestureStateManager.fail(handlerTag);
    },
    onUpdate: ({ stylusData }) => handleCallback({ type: "probeUpdate", pose: stylusData }),
    // A pan gesture ends by itself only when the last contact on the whole screen lifts.
    onTouchesUp: ({ handlerTag, changedTouches }) => {
      const stylus = adapterState.get().contacts.find(({ kind }) => kind === "stylus");
      const isStylusDown =
        stylus !== undefined && changedTouches.every(({ id }) => id !== stylus.id);
      if (!isStylusDown) GestureStateManager.fail(handlerTag);
    },
    onFinalize: () => handleCallback({ type: "probeFinalize" }),
  });
}
