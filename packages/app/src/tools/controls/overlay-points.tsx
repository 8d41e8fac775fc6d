import type { Point } from "@filbert/engine/geometry/point";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Group, Points } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { launchTheme } from "../../styles/launch-theme";

const BORDER_WIDTH_PT = 1.25;

interface OverlayPointsProps {
  /** In canvas coordinates. */
  readonly points: SharedValue<Point[]>;
  /** `polygon` joins the points with a line, and `points` draws a disc at each. */
  readonly mode: "polygon" | "points";
  readonly widthPt: number;
  readonly view: SharedValue<ViewTransform>;
}

/** Marks of a constant screen size, with a white border so that they show on any color. */
export function OverlayPoints({ points, mode, widthPt, view }: OverlayPointsProps) {
  const innerWidth = useDerivedValue(() => widthPt / view.get().scale);
  const outerWidth = useDerivedValue(() => (widthPt + 2 * BORDER_WIDTH_PT) / view.get().scale);
  return (
    <Group style="stroke" strokeCap="round">
      <Points
        points={points}
        mode={mode}
        strokeWidth={outerWidth}
        color={launchTheme.colors.onFill}
      />
      <Points
        points={points}
        mode={mode}
        strokeWidth={innerWidth}
        color={launchTheme.colors.accentFill}
      />
    </Group>
  );
}
