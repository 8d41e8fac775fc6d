import { View, type ViewProps } from "react-native";

import { useCanvasStore } from "../canvas-store";

/**
 * Keeps touches from its children during a stylus stroke, so that a palm presses no control.
 * It stays active until the JavaScript thread has committed the stroke, so it must cover controls
 * only: over the drawing surface, it would take the next stroke.
 */
export function PalmGuard({ style, children }: Pick<ViewProps, "style" | "children">) {
  const isStylusDown = useCanvasStore((state) => state.isStylusDown);
  return (
    <View collapsable={false} pointerEvents={isStylusDown ? "box-only" : "box-none"} style={style}>
      {children}
    </View>
  );
}
