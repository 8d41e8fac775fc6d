import { getDistance, type Point } from "../geometry/point";
import type { PointerSample } from "../input/input-event";
import type { StrokeBuffer } from "./buffer/stroke-buffer";
import { PathPainter } from "./path-painter";
import { interpolatePathPoint, type PathPoint } from "./path/path-point";
import { StrokePath } from "./path/stroke-path";
import type { StrokeOptions } from "./stroke-options";
import type { StrokeTarget } from "./stroke-target";

function isFiniteSample({ x, y, timeMs, pressure, altitudeAngle }: PointerSample): boolean {
  return Number.isFinite(x + y + timeMs + pressure + altitudeAngle);
}

/** One stroke, from pointer samples to a buffer of pixels. */
export class Stroke {
  private readonly path: StrokePath;
  private painter: PathPainter;
  private paintedDot: PathPoint | null = null;
  private isPolyline = false;
  private lastPoint: PathPoint | null = null;
  private length = 0;
  /** Weighted by length, so that holding the pointer still does not change it. */
  private meanPoint: PathPoint = { x: 0, y: 0, width: 1, pressure: 1, tilt: 0 };

  constructor(
    private readonly target: StrokeTarget,
    private readonly options: StrokeOptions,
  ) {
    this.path = new StrokePath(options);
    this.painter = new PathPainter(target, options);
  }

  /** A new object whenever the stroke discards what it has painted. */
  get buffer(): StrokeBuffer {
    return this.painter.buffer;
  }

  addSamples(samples: readonly PointerSample[]): void {
    if (this.isPolyline) return;
    const points: PathPoint[] = [];
    for (const sample of samples) {
      if (isFiniteSample(sample)) points.push(...this.path.addSample(sample));
    }
    const dot = this.path.getTapPoint();
    if (dot === null) {
      this.setDot(null);
      this.updateMean(points);
      this.painter.extendLine(points);
    } else if (this.options.brush.taper === 0) {
      // A tapered line starts thinner than the dot, so there the dot waits for the pointer to lift.
      this.setDot(dot);
    }
  }

  /** Paints `vertices` exactly, at the mean width and pressure of the samples, in their place. */
  replaceWithPolyline(vertices: readonly Point[]): void {
    this.isPolyline = true;
    this.resetPainter();
    this.painter.paintPolyline(vertices.map(({ x, y }) => ({ ...this.meanPoint, x, y })));
  }

  finish(): void {
    if (this.isPolyline) return;
    const dot = this.path.getTapPoint();
    if (dot === null) this.painter.finishLine(this.path.finish());
    else this.setDot(dot);
  }

  dispose(): void {
    this.painter.dispose();
  }

  private setDot(dot: PathPoint | null): void {
    if (dot === this.paintedDot) return;
    if (this.paintedDot !== null) this.resetPainter();
    if (dot !== null) this.painter.paintDot(dot);
    this.paintedDot = dot;
  }

  private resetPainter(): void {
    this.painter.dispose();
    this.painter = new PathPainter(this.target, this.options);
  }

  private updateMean(points: readonly PathPoint[]): void {
    for (const point of points) {
      const distance = getDistance(this.lastPoint ?? point, point);
      this.lastPoint = point;
      if (distance === 0) continue;
      this.length += distance;
      this.meanPoint = interpolatePathPoint(this.meanPoint, point, distance / this.length);
    }
  }
}
