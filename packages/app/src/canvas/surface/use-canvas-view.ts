import type { Rect, Size } from "@filbert/engine/geometry/rect";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import {
  fitView,
  IDENTITY_VIEW,
  mirrorView,
  type ViewTransform,
} from "@filbert/engine/view/view-transform";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useIsLandscape } from "../../components/ui/use-is-landscape";
import { useCropBounds } from "../../crop/crop-session";
import { useCanvasStore } from "../canvas-store";

export interface CanvasView {
  readonly view: SharedValue<ViewTransform>;
  readonly fitScale: number;
  /** False once a pinch has moved the view away from the fit. */
  readonly isFitted: SharedValue<boolean>;
  /** The area that no control covers, or null before the first layout. */
  readonly viewport: Rect | null;
  changeViewport(viewport: Rect): void;
  fitToScreen(): void;
}

export function useCanvasView(canvasSize: Size): CanvasView {
  const view = useSharedValue(IDENTITY_VIEW);
  const isFitted = useSharedValue(true);
  const [viewport, setViewport] = useState<Rect | null>(null);
  // A layout event can precede the effects of the render that caused it, whose `viewport` is stale.
  const latestViewportRef = useRef(viewport);
  const isMirrored = useCanvasStore((state) => state.isMirrored);
  const cropBounds = useCropBounds();
  const isCropping = cropBounds !== null;
  const bounds = cropBounds ?? getCanvasRect(canvasSize);

  function fitToViewport(rect: Rect): void {
    view.set(fitView(bounds, rect, isMirrored));
    isFitted.set(true);
  }

  function fitToScreen(): void {
    if (latestViewportRef.current !== null) fitToViewport(latestViewportRef.current);
  }

  // Turning the phone or resizing the canvas could leave a zoomed canvas off the screen, and the
  // crop handles are on its edges.
  const isLandscape = useIsLandscape();
  const restoreFit = useEffectEvent(fitToScreen);
  useEffect(
    () => restoreFit(),
    [isLandscape, isCropping, bounds.x, bounds.y, bounds.width, bounds.height],
  );

  const applyMirroring = useEffectEvent((shouldMirror: boolean) => {
    if (viewport === null || view.get().isMirrored === shouldMirror) return;
    view.set(mirrorView(view.get(), viewport));
  });
  useEffect(() => applyMirroring(isMirrored), [isMirrored]);

  return {
    view,
    isFitted,
    viewport,
    fitScale: viewport ? fitView(bounds, viewport, false).scale : 1,
    changeViewport(nextViewport) {
      // A screen that another one covers can be laid out without an area.
      if (nextViewport.width <= 0 || nextViewport.height <= 0) return;
      if (isFitted.get()) fitToViewport(nextViewport);
      latestViewportRef.current = nextViewport;
      setViewport(nextViewport);
    },
    fitToScreen,
  };
}
