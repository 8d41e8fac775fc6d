import type { Symmetry } from "@filbert/engine/brush/symmetry";
import type { Segment } from "@filbert/engine/geometry/polyline";
import type { Size } from "@filbert/engine/geometry/rect";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Group, rect } from "@shopify/react-native-skia";
import type { SharedValue } from "react-native-reanimated";

import { useCanvasStore } from "../canvas-store";
import { OverlayHandle, OverlayLines } from "../surface/overlay-marks";

/** Returns the direction of each ray from the center, in radians clockwise from straight up. */
function getRayAngles({ mode, segmentCount }: Symmetry): number[] {
  const rayCount = { vertical: 2, horizontal: 2, both: 4, radial: segmentCount }[mode];
  const firstAngle = mode === "horizontal" ? Math.PI / 2 : 0;
  return Array.from(
    { length: rayCount },
    (_, index) => firstAngle + (2 * Math.PI * index) / rayCount,
  );
}

interface ViewProps {
  readonly view: SharedValue<ViewTransform>;
}

export function SymmetryGuides({ canvasSize, view }: ViewProps & { readonly canvasSize: Size }) {
  const symmetry = useCanvasStore((state) => state.symmetry);
  if (symmetry === null) return null;

  const { center } = symmetry;
  const rayLength = Math.hypot(canvasSize.width, canvasSize.height);
  const rays = getRayAngles(symmetry).map((angle): Segment => [
    center,
    { x: center.x + rayLength * Math.sin(angle), y: center.y - rayLength * Math.cos(angle) },
  ]);
  return (
    <Group clip={rect(0, 0, canvasSize.width, canvasSize.height)}>
      <OverlayLines segments={rays} view={view} />
    </Group>
  );
}

export function SymmetryCenterHandle({ view }: ViewProps) {
  const center = useCanvasStore((state) => state.symmetry?.center);
  return center === undefined ? null : <OverlayHandle position={center} view={view} />;
}
