import { getDistance } from "../../geometry/point";
import { interpolatePathPoint, type PathPoint } from "../path/path-point";
import type { StrokeOptions } from "../stroke-options";
import type { Dab } from "./dab";
import {
  createDab,
  type DabDynamics,
  getDabDynamics,
  getNominalStep,
  randomizeDab,
} from "./dab-dynamics";
import type { DabMethod } from "./dab-method";
import type { Taper } from "./taper";

/** Travel, in diameters, over which a tip completes 63% of a turn. */
const TURN_LENGTH = 0.15;

/** Progress along a path. It is immutable, so placement can resume from an earlier value. */
export interface PlacementState {
  readonly point: PathPoint | null;
  readonly distance: number;
  /** Direction that the tip faces, in radians. */
  readonly heading: number;
  readonly lastDab: Dab | null;
  /** The part of the step to the next dab that is already traveled, from 0 to 1. */
  readonly stepFraction: number;
}

const INITIAL_PLACEMENT: PlacementState = {
  point: null,
  distance: 0,
  heading: 0,
  lastDab: null,
  stepFraction: 1,
};

/** Places dabs along a path, at the steps that the brush's dynamics give. */
export class DabPlacer {
  state = INITIAL_PLACEMENT;

  constructor(
    private readonly options: StrokeOptions,
    private readonly method: DabMethod,
    public taper: Taper,
  ) {}

  /** Extends the path with a straight line to `end`, and returns the dabs on it. */
  advanceTo(end: PathPoint): Dab[] {
    const { point: start, distance } = this.state;
    const length = start === null ? 0 : getDistance(start, end);
    if (start === null || length === 0) {
      this.state = { ...this.state, point: end };
      return [];
    }

    const direction = Math.atan2(end.y - start.y, end.x - start.x);
    let { heading, lastDab, stepFraction } = this.state;
    if (lastDab === null) heading = direction;
    const dabs: Dab[] = [];
    let offset = 0;
    let { step } = this.getDynamics(start, distance);
    while (offset < length) {
      const stepRemainder = (1 - stepFraction) * step;
      const advance = Math.min(stepRemainder, length - offset);
      heading = this.turnHeading(heading, direction, advance);
      if (advance < stepRemainder) {
        stepFraction += advance / step;
        break;
      }
      offset += advance;
      stepFraction = 0;
      const point = interpolatePathPoint(start, end, offset / length);
      const dynamics = this.getDynamics(point, distance + offset);
      step = dynamics.step;
      lastDab = this.createNextDab(lastDab, point, dynamics, heading);
      dabs.push(lastDab);
    }
    this.state = { point: end, distance: distance + length, heading, lastDab, stepFraction };
    // A sweep is straight, so it follows a curve only if it has dabs at the curve's vertices.
    const isVertexDue =
      this.method === "sweep" &&
      stepFraction * step >= getNominalStep(this.options, lastDab?.diameter ?? 0);
    return isVertexDue ? dabs.concat(this.placeVertexDab()) : dabs;
  }

  /** Returns a dab exactly at the current point, for a corner or an end that has none yet. */
  placeVertexDab(): Dab[] {
    const { point, distance, heading, lastDab, stepFraction } = this.state;
    if (point === null || stepFraction === 0) return [];
    const dab = this.createNextDab(lastDab, point, this.getDynamics(point, distance), heading);
    this.state = { ...this.state, lastDab: dab, stepFraction: 0 };
    return [dab];
  }

  /** Returns a dab at `point` with no random variation. */
  createCenteredDab(point: PathPoint): Dab {
    return createDab(this.options, 0, point, this.getDynamics(point, 0), 0);
  }

  /** A tip paints the same in both directions, so it turns by at most 90° when the path reverses. */
  private turnHeading(heading: number, direction: number, travel: number): number {
    const { brush, size } = this.options;
    if (brush.rotation !== "direction") return heading;
    const difference = direction - heading;
    const turn = difference - Math.PI * Math.round(difference / Math.PI);
    return heading + turn * (1 - Math.exp(-travel / (TURN_LENGTH * size)));
  }

  private getDynamics(point: PathPoint, distance: number): DabDynamics {
    return getDabDynamics(this.options, this.method, this.taper, point, distance);
  }

  private createNextDab(
    lastDab: Dab | null,
    point: PathPoint,
    dynamics: DabDynamics,
    heading: number,
  ): Dab {
    const index = lastDab === null ? 0 : lastDab.index + 1;
    return randomizeDab(this.options, createDab(this.options, index, point, dynamics, heading));
  }
}
