import { getDistance } from "../../geometry/point";
import { clampValue, interpolateValue } from "../../geometry/scalar";
import type { PointerSample } from "../../input/input-event";
import { evaluatePressureCurve } from "../pressure-curve";
import type { StrokeOptions } from "../stroke-options";
import type { PathPoint } from "./path-point";

/** In screen points per second. */
const FINGER_SPEED_LIMIT = 3000;
const MIN_FINGER_WIDTH = 0.3;
/** The pressure that a slow finger stands for. */
const FINGER_PRESSURE = 0.8;

const TILT_START_ALTITUDE = (42 * Math.PI) / 180;
const TILT_END_ALTITUDE = (20 * Math.PI) / 180;

// Time constants of the low-pass filters. Digitizers repeat one pressure for several samples, and
// timestamps are taken on delivery, so both raw signals would show as steps in the width.
const POSE_SMOOTHING_MS = 12;
const SPEED_SMOOTHING_MS = 45;
/** Samples that are delivered together have equal timestamps but were read at least this far apart. */
const MIN_SAMPLE_INTERVAL_MS = 4;

/** Derives width, pressure and tilt from the samples of one stroke. */
export class SampleDynamics {
  private previousSample: PointerSample | null = null;
  private pressure = 0;
  private tilt = 0;
  // Exponentially weighted sums, whose ratio is the speed.
  private recentDistance = 0;
  private recentDurationMs = 0;

  constructor(private readonly options: StrokeOptions) {}

  convertSample(sample: PointerSample): PathPoint {
    const previous = this.previousSample;
    this.previousSample = sample;
    return sample.kind === "stylus"
      ? this.convertStylusSample(sample, previous)
      : this.convertFingerSample(sample, previous);
  }

  private convertStylusSample(sample: PointerSample, previous: PointerSample | null): PathPoint {
    const { brush, pressureSensitivity } = this.options;
    const weight = previous
      ? 1 - Math.exp(-getIntervalMs(previous, sample) / POSE_SMOOTHING_MS)
      : 1;
    const pressure = sample.pressure * pressureSensitivity;
    const tilt =
      (TILT_START_ALTITUDE - sample.altitudeAngle) / (TILT_START_ALTITUDE - TILT_END_ALTITUDE);
    this.pressure = interpolateValue(this.pressure, clampValue(pressure, 0, 1), weight);
    this.tilt = interpolateValue(this.tilt, clampValue(tilt, 0, 1), weight);
    const width = evaluatePressureCurve(brush.pressureCurve, this.pressure);
    return { x: sample.x, y: sample.y, width, pressure: this.pressure, tilt: this.tilt };
  }

  private convertFingerSample(sample: PointerSample, previous: PointerSample | null): PathPoint {
    let speed = 0;
    if (previous !== null) {
      const intervalMs = getIntervalMs(previous, sample);
      const decay = Math.exp(-intervalMs / SPEED_SMOOTHING_MS);
      const screenDistance = getDistance(previous, sample) * this.options.viewScale;
      this.recentDistance = this.recentDistance * decay + screenDistance;
      this.recentDurationMs = this.recentDurationMs * decay + intervalMs;
      speed = (1000 * this.recentDistance) / this.recentDurationMs;
    }
    const width = clampValue(1 - speed / FINGER_SPEED_LIMIT, MIN_FINGER_WIDTH, 1);
    return { x: sample.x, y: sample.y, width, pressure: FINGER_PRESSURE * width, tilt: 0 };
  }
}

function getIntervalMs(previous: PointerSample, sample: PointerSample): number {
  return Math.max(sample.timeMs - previous.timeMs, MIN_SAMPLE_INTERVAL_MS);
}
