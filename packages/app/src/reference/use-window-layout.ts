import type { Rect } from "@filbert/engine/geometry/rect";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { useToolController } from "../canvas/artwork-editor-context";
import { useCanvasStore } from "../canvas/canvas-store";
import { useCanvasLayout } from "../canvas/controls/use-canvas-layout";

interface WindowLayout {
  /** The area that the window can be moved in, in screen points. */
  readonly bounds: Rect;
  /** Layers, Adjust and Crop shrink the canvas so much that the window would cover it. */
  readonly isHidden: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  // Another tool's narrower viewport would push the window onto the artwork.
  const { top, right, bottom, left } = useCanvasLayout("paint").viewportInsets;
  const toolId = useStore(useToolController().store, (state) => state.toolId);
  const isLayersOpen = useCanvasStore((state) => state.openSheet === "layers");
  return {
    bounds: { x: left, y: top, width: width - left - right, height: height - top - bottom },
    isHidden: isLayersOpen || toolId === "adjust" || toolId === "crop",
  };
}
