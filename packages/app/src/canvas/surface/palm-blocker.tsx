import { View } from "react-native";
import { GestureDetector, useManualGesture } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";

import { useCanvasStore } from "../canvas-store";

/** Takes the touches that land during a stylus stroke, so that a palm presses no control. */
export function PalmBlocker() {
  const isStylusDown = useCanvasStore((state) => state.isStylusDown);
  // On Android, a transparent view stops the gesture handlers below it only if it has one itself.
  const inertGesture = useManualGesture();
  return (
    <View pointerEvents={isStylusDown ? "auto" : "none"} style={styles.overlay}>
      <GestureDetector gesture={inertGesture}>
        <View collapsable={false} style={styles.target} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { inset: 0, position: "absolute" },
  target: { flex: 1 },
});
