import type { Symmetry } from "@filbert/engine/brush/symmetry";
import type { Size } from "@filbert/engine/geometry/rect";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Circle, Group, Points, rect } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { launchTheme } from "../../styles/launch-theme";
import { useCanvasStore } from "../canvas-store";

const { accentFill: GUIDE_COLOR, onFill: HALO_COLOR } = launchTheme.colors;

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

/** The axes. A light halo keeps them visible on dark paint. */
export function SymmetryGuides({ canvasSize, view }: ViewProps & { readonly canvasSize: Size }) {
  const symmetry = useCanvasStore((state) => state.symmetry);
  const lineWidth = useDerivedValue(() => 1 / view.get().scale);
  const haloWidth = useDerivedValue(() => 3 / view.get().scale);
  if (symmetry === null) return null;

  const { center } = symmetry;
  const rayLength = Math.hypot(canvasSize.width, canvasSize.height);
  const points = getRayAngles(symmetry).flatMap((angle) => [
    center,
    { x: center.x + rayLength * Math.sin(angle), y: center.y - rayLength * Math.cos(angle) },
  ]);
  return (
    <Group clip={rect(0, 0, canvasSize.width, canvasSize.height)}>
      <Points
        points={points}
        mode="lines"
        color={HALO_COLOR}
        opacity={0.45}
        strokeWidth={haloWidth}
      />
      <Points
        points={points}
        mode="lines"
        color={GUIDE_COLOR}
        opacity={0.7}
        strokeWidth={lineWidth}
      />
    </Group>
  );
}

export function SymmetryCenterHandle({ view }: ViewProps) {
  const center = useCanvasStore((state) => state.symmetry?.center);
  const inverseScale = useDerivedValue(() => [{ scale: 1 / view.get().scale }]);
  if (center === undefined) return null;
  return (
    <Group transform={[{ translateX: center.x }, { translateY: center.y }]}>
      <Group transform={inverseScale}>
        <Circle cx={0} cy={0} r={12} color={HALO_COLOR} />
        <Circle cx={0} cy={0} r={10} color={GUIDE_COLOR} />
        <Circle cx={0} cy={0} r={3} color={HALO_COLOR} />
      </Group>
    </Group>
  );
}
