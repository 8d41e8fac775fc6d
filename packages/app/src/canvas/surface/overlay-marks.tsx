import type { Point } from "@filbert/engine/geometry/point";
import type { Segment } from "@filbert/engine/geometry/polyline";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Circle, Group, Points } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { launchTheme } from "../../styles/launch-theme";

const { accentFill: MARK_COLOR, onFill: HALO_COLOR } = launchTheme.colors;

interface OverlayLinesProps {
  /** In canvas coordinates. */
  readonly segments: readonly Segment[];
  readonly view: SharedValue<ViewTransform>;
  readonly opacity?: number;
  /** In canvas pixels. It keeps dense lines from covering an artwork that is zoomed out. */
  readonly maxWidth?: number;
}

/** Lines that are 1 pt wide at any zoom. A light halo keeps them visible on dark paint. */
export function OverlayLines({
  segments,
  view,
  opacity = 1,
  maxWidth = Infinity,
}: OverlayLinesProps) {
  const lineWidth = useDerivedValue(() => Math.min(1 / view.get().scale, maxWidth));
  const haloWidth = useDerivedValue(() => 3 * lineWidth.get());
  const points = segments.flat();
  return (
    <>
      <Points
        points={points}
        mode="lines"
        color={HALO_COLOR}
        opacity={0.45 * opacity}
        strokeWidth={haloWidth}
      />
      <Points
        points={points}
        mode="lines"
        color={MARK_COLOR}
        opacity={0.7 * opacity}
        strokeWidth={lineWidth}
      />
    </>
  );
}

interface OverlayHandleProps {
  /** In canvas coordinates. */
  readonly position: Point;
  readonly view: SharedValue<ViewTransform>;
  readonly isSecondary?: boolean;
}

export function OverlayHandle({ position, view, isSecondary = false }: OverlayHandleProps) {
  const inverseScale = useDerivedValue(() => [{ scale: 1 / view.get().scale }]);
  const radiusPt = isSecondary ? 6 : 10;
  return (
    <Group transform={[{ translateX: position.x }, { translateY: position.y }]}>
      <Group transform={inverseScale}>
        <Circle cx={0} cy={0} r={radiusPt + 2} color={HALO_COLOR} />
        <Circle cx={0} cy={0} r={radiusPt} color={MARK_COLOR} />
        {!isSecondary && <Circle cx={0} cy={0} r={3} color={HALO_COLOR} />}
      </Group>
    </Group>
  );
}
