import { BRUSH_SIZE_RANGE } from "../brush-tuning";
import type { PathPoint } from "../path/path-point";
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
/** Merged dabs match separate ones exactly where the tip has this alpha. */
const TYPICAL_TIP_ALPHA = 0.7;

const RANDOM_CHANNELS = { size: 0, flow: 1, scatterAngle: 2, scatterRadius: 3, angle: 4 };

/** What the brush does at one point of a path, before any random variation. */
export interface DabDynamics {
  readonly diameter: number;
  readonly alpha: number;
  /** Distance to the next dab, in pixels. */
  readonly step: number;
}

/** Returns the distance to the next dab that the brush's spacing asks for. */
export function getNominalStep({ brush }: StrokeOptions, diameter: number): number {
  return brush.spacing * Math.max(diameter, 1);
}

/** Returns the alpha with which one dab stands for `dabCount` dabs of `flow`. */
function getMergedAlpha(flow: number, dabCount: number): number {
  if (dabCount === 1) return flow;
  return Math.min((1 - (1 - flow * TYPICAL_TIP_ALPHA) ** dabCount) / TYPICAL_TIP_ALPHA, 1);
}

/** `distance` is the length of the path up to `point`. */
export function getDabDynamics(
  options: StrokeOptions,
  method: DabMethod,
  taper: Taper,
  point: PathPoint,
  distance: number,
): DabDynamics {
  const { brush, size } = options;
  const taperScale = getTaperScale(taper, distance);
  const scale = taperScale * (1 + brush.tiltWidth * point.tilt);
  const diameter = Math.min(size * point.width * scale, BRUSH_SIZE_RANGE.maximum);
  const nominalStep = getNominalStep(options, diameter);
  const step = Math.max(nominalStep, getMinStep(method, size, diameter, taper, distance));

  const pressure = point.pressure * Math.sqrt(taperScale);
  let flow = brush.flow * (1 - brush.pressureFlow * (1 - pressure));
  if (brush.tiltWidth > 0) flow *= 1 - TILT_FLOW_LOSS * point.tilt;
  if (brush.depletion > 0) {
    flow *= 1 - brush.depletion * (1 - Math.exp(-distance / (DEPLETION_LENGTH * size)));
  }
  return { diameter, alpha: getMergedAlpha(flow, step / nominalStep), step };
}

/** Returns a dab at `point` with no random variation. `heading` is the direction of travel. */
export function createDab(
  { brush }: StrokeOptions,
  index: number,
  { x, y }: PathPoint,
  { diameter, alpha }: DabDynamics,
  heading: number,
): Dab {
  const angle =
    (brush.angleDegrees * Math.PI) / 180 + (brush.rotation === "direction" ? heading : 0);
  return { index, x, y, diameter, alpha, angle, isMirrored: false };
}

/** Applies the brush's scatter, jitter and random rotation. */
export function randomizeDab({ brush, seed }: StrokeOptions, dab: Dab): Dab {
  const { scatter, jitter, rotation } = brush;
  const { index, isMirrored } = dab;
  let { x, y, diameter, alpha, angle } = dab;
  if (scatter > 0) {
    const direction = 2 * Math.PI * getRandomValue(seed, index, RANDOM_CHANNELS.scatterAngle);
    const maxOffset = MAX_SCATTER * scatter * diameter;
    const offset = maxOffset * getRandomValue(seed, index, RANDOM_CHANNELS.scatterRadius);
    x += offset * Math.cos(direction);
    y += offset * Math.sin(direction);
  }
  if (jitter > 0) {
    diameter *= 1 - MAX_SIZE_JITTER * jitter * getRandomValue(seed, index, RANDOM_CHANNELS.size);
    alpha *= 1 - MAX_FLOW_JITTER * jitter * getRandomValue(seed, index, RANDOM_CHANNELS.flow);
  }
  if (rotation === "random") {
    angle += 2 * Math.PI * getRandomValue(seed, index, RANDOM_CHANNELS.angle);
  }
  return { index, x, y, diameter, alpha, angle, isMirrored };
}
