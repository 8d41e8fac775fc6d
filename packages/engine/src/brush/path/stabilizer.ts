import { averagePathPoints, type PathPoint } from "./path-point";

/** A moving average over the last `level` × 2 points. */
export class Stabilizer {
  private readonly window: PathPoint[] = [];
  private readonly windowSize: number;

  constructor(level: number) {
    this.windowSize = Math.max(1, level * 2);
  }

  addPoint(point: PathPoint): PathPoint {
    this.window.push(point);
    if (this.window.length > this.windowSize) this.window.shift();
    return averagePathPoints(this.window);
  }

  /** Returns the averages of ever shorter windows, which end at the last point that was added. */
  getCatchUpPoints(): PathPoint[] {
    return this.window.slice(1).map((_, index) => averagePathPoints(this.window.slice(index + 1)));
  }
}
