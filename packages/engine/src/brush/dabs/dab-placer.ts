import { getDistance } from "../../geometry/point";
import { BRUSH_SIZE_RANGE } from "../brush-tuning";
import { interpolatePathPoint, type PathPoint } from "../path/path-point";
import { getRandomValue } from "../random";
import type { StrokeOptions } from "../stroke-options";
import type { Dab } from "./dab";
import { type DabMethod, getMinStep } from "./dab-method";
import { getTaperScale, type Taper } from "./taper";

/** Offset of a fully scattered dab, in diameters. */
const MAX_SCATTER = 2;
const MAX_SIZE_JITTER = 0.85;
const MAX_FLOW_JITTER = 0.5;
/** The side of a tilted lead spreads the pressure, so it deposits this much less. */
const TILT_FLOW_LOSS = 0.5;
/** Travel, in brush sizes, over which depletion reaches 63% of its full effect. */
const DEPLETION_LENGTH = 10;
/** Travel, in diameters, over which a tip completes 63% of a turn. */
const TURN_LENGTH = 0.15;
/** Merged dabs match separate ones exactly where the tip has this alpha. */
const TYPICAL_TIP_ALPHA = 0.7;

const RANDOM_CHANNELS = { size: 0, flow: 1, scatterAngle: 2, scatterRadius: 3, angle: 4 };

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

/** Places dabs along a path and applies the brush's dynamics to each. */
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
    let step = this.getStep(this.getDiameter(start, distance), distance);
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
      step = this.getStep(this.getDiameter(point, distance + offset), distance + offset);
      lastDab = this.createDab(point, distance + offset, heading, lastDab);
      dabs.push(lastDab);
    }
    this.state = { point: end, distance: distance + length, heading, lastDab, stepFraction };
    // A sweep is straight, so it follows a curve only if it has dabs at the curve's vertices.
    const isVertexDue =
      this.method === "sweep" && stepFraction * step >= this.getNominalStep(lastDab?.diameter ?? 0);
    return isVertexDue ? dabs.concat(this.placeVertexDab()) : dabs;
  }

  /** Returns a dab exactly at the current point, for a corner or an end that has none yet. */
  placeVertexDab(): Dab[] {
    const { point, distance, heading, lastDab, stepFraction } = this.state;
    if (point === null || stepFraction === 0) return [];
    const dab = this.createDab(point, distance, heading, lastDab);
    this.state = { ...this.state, lastDab: dab, stepFraction: 0 };
    return [dab];
  }

  /** Returns a dab at `point` with no random variation. */
  createCenteredDab(point: PathPoint): Dab {
    const diameter = this.getDiameter(point, 0);
    const alpha = this.getAlpha(point, 0, diameter);
    const angle = (this.options.brush.angleDegrees * Math.PI) / 180;
    return { index: 0, x: point.x, y: point.y, diameter, alpha, angle, isMirrored: false };
  }

  /** A tip is as good backward as forward, so it turns by at most 90° when the path reverses. */
  private turnHeading(heading: number, direction: number, travel: number): number {
    const { brush, size } = this.options;
    if (brush.rotation !== "direction") return heading;
    const difference = direction - heading;
    const turn = difference - Math.PI * Math.round(difference / Math.PI);
    return heading + turn * (1 - Math.exp(-travel / (TURN_LENGTH * size)));
  }

  private getDiameter(point: PathPoint, distance: number): number {
    const { brush, size } = this.options;
    const scale = getTaperScale(this.taper, distance) * (1 + brush.tiltWidth * point.tilt);
    return Math.min(size * point.width * scale, BRUSH_SIZE_RANGE.maximum);
  }

  /** Returns the distance to the next dab that the brush's spacing asks for. */
  private getNominalStep(diameter: number): number {
    return this.options.brush.spacing * Math.max(diameter, 1);
  }

  private getStep(diameter: number, distance: number): number {
    const minStep = getMinStep(this.method, this.options.size, diameter, this.taper, distance);
    return Math.max(this.getNominalStep(diameter), minStep);
  }

  private getAlpha(point: PathPoint, distance: number, diameter: number): number {
    const { brush, size } = this.options;
    const pressure = point.pressure * Math.sqrt(getTaperScale(this.taper, distance));
    let flow = brush.flow * (1 - brush.pressureFlow * (1 - pressure));
    if (brush.tiltWidth > 0) flow *= 1 - TILT_FLOW_LOSS * point.tilt;
    if (brush.depletion > 0) {
      flow *= 1 - brush.depletion * (1 - Math.exp(-distance / (DEPLETION_LENGTH * size)));
    }
    // One dab stands for all those that the spacing would place within the minimum step.
    const mergedCount = this.getStep(diameter, distance) / this.getNominalStep(diameter);
    if (mergedCount === 1) return flow;
    return Math.min((1 - (1 - flow * TYPICAL_TIP_ALPHA) ** mergedCount) / TYPICAL_TIP_ALPHA, 1);
  }

  private createDab(point: PathPoint, distance: number, heading: number, lastDab: Dab | null): Dab {
    const { brush, seed } = this.options;
    const index = lastDab === null ? 0 : lastDab.index + 1;
    let { x, y } = point;
    let diameter = this.getDiameter(point, distance);
    let alpha = this.getAlpha(point, distance, diameter);
    let angle = (brush.angleDegrees * Math.PI) / 180;

    if (brush.scatter > 0) {
      const scatterAngle = 2 * Math.PI * getRandomValue(seed, index, RANDOM_CHANNELS.scatterAngle);
      const maxOffset = MAX_SCATTER * brush.scatter * diameter;
      const offset = maxOffset * getRandomValue(seed, index, RANDOM_CHANNELS.scatterRadius);
      x += offset * Math.cos(scatterAngle);
      y += offset * Math.sin(scatterAngle);
    }
    if (brush.jitter > 0) {
      diameter *=
        1 - MAX_SIZE_JITTER * brush.jitter * getRandomValue(seed, index, RANDOM_CHANNELS.size);
      alpha *=
        1 - MAX_FLOW_JITTER * brush.jitter * getRandomValue(seed, index, RANDOM_CHANNELS.flow);
    }
    if (brush.rotation === "direction") angle += heading;
    if (brush.rotation === "random") {
      angle += 2 * Math.PI * getRandomValue(seed, index, RANDOM_CHANNELS.angle);
    }
    return { index, x, y, diameter, alpha, angle, isMirrored: false };
  }
}
