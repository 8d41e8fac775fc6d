import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useColorStore } from "../../color/color-store";
import { useCanvasStore } from "../canvas-store";

/** Larger than any phone's screen. The largest brush at the largest zoom would be 16,384 pt. */
const MAX_DIAMETER_PT = 1200;

export interface BrushPreviewProps {
  /** In screen points. */
  readonly diameter: number;
  readonly opacity: number;
}

/** Shows a dab as large as it would be painted at the current zoom. */
export function BrushPreview({ diameter, opacity }: BrushPreviewProps) {
  const color = useColorStore((state) => state.color);
  const isPainting = useCanvasStore((state) => state.brushTool === "paint");
  const side = Math.min(diameter, MAX_DIAMETER_PT);
  return (
    <View pointerEvents="none" style={styles.area}>
      <View style={[styles.outline, { width: side, height: side }]}>
        <View style={[styles.dab, { backgroundColor: isPainting ? color : "gray", opacity }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  area: { alignItems: "center", inset: 0, justifyContent: "center", position: "absolute" },
  outline: {
    borderRadius: theme.radius.pill,
    boxShadow: "0 0 0 1.5px white, 0 0 0 2.5px rgba(0, 0, 0, 0.5)",
  },
  dab: { borderRadius: theme.radius.pill, flex: 1 },
}));
