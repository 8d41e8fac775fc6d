import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useCanvasStore } from "../canvas-store";

/** Takes the touches that land during a stylus stroke, so that a palm presses no control. */
export function PalmBlocker() {
  const isStylusDown = useCanvasStore((state) => state.isStylusDown);
  return (
    <View
      collapsable={false}
      pointerEvents={isStylusDown ? "auto" : "none"}
      style={styles.overlay}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, gesture handlers receive touches through a view without a background drawable,
  // and the color "transparent" creates none.
  overlay: { backgroundColor: "rgba(255, 255, 255, 0)", inset: 0, position: "absolute" },
});
