import { getDistance } from "../../geometry/point";
import { clampValue } from "../../geometry/scalar";
import type { PointerSample } from "../../input/input-event";
import type { StrokeOptions } from "../stroke-options";
import type { PathPoint } from "./path-point";
import { SampleDynamics } from "./sample-dynamics";
import { Spline } from "./spline";
import { Stabilizer } from "./stabilizer";

/** Bounds, in screen points, of the movement that still counts as a tap. */
const TAP_RADIUS_RANGE = { minimum: 0.5, maximum: 4 };

/** Turns pointer samples into a smooth center line: dynamics, then stabilizer, then spline. */
export class StrokePath {
  private readonly dynamics: SampleDynamics;
  private readonly stabilizer: Stabilizer;
  private readonly spline = new Spline();
  private readonly tapRadius: number;
  /** The points so far, while they are all within `tapRadius` of the first one. */
  private tapPoints: PathPoint[] | null = [];

  constructor(options: StrokeOptions) {
    const { brush, size, viewScale } = options;
    this.dynamics = new SampleDynamics(options);
    this.stabilizer = new Stabilizer(brush.stabilization);
    const { minimum, maximum } = TAP_RADIUS_RANGE;
    this.tapRadius = clampValue(size / 3, minimum / viewScale, maximum / viewScale);
  }

  /** Returns the next points of the center line. There are none while the stroke is a tap. */
  addSample(sample: PointerSample): PathPoint[] {
    const point = this.dynamics.convertSample(sample);
    const { tapPoints } = this;
    if (tapPoints === null) return this.smoothPoint(point);
    if (getDistance(tapPoints[0] ?? point, point) <= this.tapRadius) {
      tapPoints.push(point);
      return [];
    }
    this.tapPoints = null;
    // A finger has no speed at touch-down, and the full width there would start a flick with a blob.
    const startPoints =
      sample.kind === "finger" ? tapPoints.map(({ x, y }) => ({ ...point, x, y })) : tapPoints;
    return [...startPoints, point].flatMap((startPoint) => this.smoothPoint(startPoint));
  }

  /** Returns the dot that the samples stand for, or null when there is none or they form a line. */
  getTapPoint(): PathPoint | null {
    if (this.tapPoints === null || this.tapPoints.length === 0) return null;
    return this.tapPoints.reduce((peak, point) => (point.pressure > peak.pressure ? point : peak));
  }

  /** Returns the rest of the center line, up to where the pointer lifted. */
  finish(): PathPoint[] {
    const points = this.stabilizer
      .getCatchUpPoints()
      .flatMap((point) => this.spline.addPoint(point));
    return [...points, ...this.spline.getLastSegment()];
  }

  private smoothPoint(point: PathPoint): PathPoint[] {
    return this.spline.addPoint(this.stabilizer.addPoint(point));
  }
}
