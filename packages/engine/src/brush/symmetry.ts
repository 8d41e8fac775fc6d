import type { Point } from "../geometry/point";

export const RADIAL_SEGMENT_RANGE = { minimum: 2, maximum: 24 } as const;

export interface Symmetry {
  /** `vertical` mirrors left and right across a vertical axis. `radial` rotates around the center. */
  readonly mode: "vertical" | "horizontal" | "both" | "radial";
  /** In canvas coordinates. The middle of the canvas is (width / 2, height / 2). */
  readonly center: Point;
  /** Number of copies in `radial` mode. */
  readonly segmentCount: number;
}
