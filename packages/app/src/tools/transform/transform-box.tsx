import type { Placement } from "@filbert/engine/transform/placement";
import { getBoxPolyline, getHandlePoints } from "@filbert/engine/transform/transform-handles";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { OverlayPoints } from "../controls/overlay-points";

interface TransformBoxProps {
  readonly placement: SharedValue<Placement | null>;
  readonly view: SharedValue<ViewTransform>;
}

/** Skia elements in canvas coordinates: the box around the floating pixels, and its handles. */
export function TransformBox({ placement, view }: TransformBoxProps) {
  const polyline = useDerivedValue(() => {
    const current = placement.get();
    return current === null ? [] : getBoxPolyline(current, view.get().scale);
  });
  const handlePoints = useDerivedValue(() => {
    const current = placement.get();
    return current === null ? [] : getHandlePoints(current, view.get().scale);
  });
  return (
    <>
      <OverlayPoints points={polyline} mode="polygon" widthPt={1} view={view} />
      <OverlayPoints points={handlePoints} mode="points" widthPt={10} view={view} />
    </>
  );
}
