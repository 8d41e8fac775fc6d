import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import { preloadBrush } from "@filbert/engine/brush/preload-brush";
import { useEffect } from "react";

import { useServices } from "../services/services-context";

/** Preloads `brush` after the current render, before the artist can start a stroke with it. */
export function useBrushPreload(brush: BrushPreset): void {
  const { graphics } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => preloadBrush(graphics, brush), 0);
    return () => clearTimeout(timer);
  }, [graphics, brush]);
}
