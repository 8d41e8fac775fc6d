import { getDistance, type Point } from "../geometry/point";
import { getSegmentAngle } from "../geometry/polyline";
import { type Guide, isPerspectiveGuide } from "./guide";
import { getGridAxes, getHorizonLine, getVanishingPoints } from "./guide-lines";
import { type Line, mapCanvasToLine, offsetLine, projectOntoLine } from "./line";

/** The first samples of a stroke are too noisy to tell similar directions apart. */
const DIRECTION_LOCK_DISTANCE_PT = 48;
/** A direction replaces the current one only if it fits this much better, which ignores tremor. */
const HYSTERESIS_PT = 1.5;
/** A stroke that starts this close to a grid line or a vanishing point is moved onto it. */
const SNAP_DISTANCE_PT = 6;

/** Returns the grid line beside `start`, or the parallel through `start` if none is that close. */
function getGridCandidate(axis: Line, spacing: number, start: Point, viewScale: number): Line {
  const startDistance = mapCanvasToLine(axis, start).y;
  const lineDistance = Math.round(startDistance / spacing) * spacing;
  // The middle half of a cell stays free for hatching at any zoom.
  const tolerance = Math.min(SNAP_DISTANCE_PT / viewScale, spacing / 4);
  const isNearLine = Math.abs(startDistance - lineDistance) <= tolerance;
  return offsetLine(axis, isNearLine ? lineDistance : startDistance);
}

function listPerspectiveCandidates(guide: Guide, start: Point): Line[] {
  const horizonAngle = getHorizonLine(guide).angle;
  const angles = getVanishingPoints(guide).map((point) => getSegmentAngle([start, point]));
  angles.push(horizonAngle + Math.PI / 2);
  if (guide.kind === "onePoint") angles.push(horizonAngle);
  return angles.map((angle) => ({ point: start, angle }));
}

/** Constrains one stroke to the direction of a guide that is closest to the pointer's movement. */
export class StrokeSnapper {
  /** Null while the stroke is a tap. */
  private line: Line | null = null;
  private isLocked = false;

  /** `viewScale` is in screen points per canvas pixel. */
  constructor(
    private readonly guide: Guide,
    private readonly start: Point,
    private readonly viewScale: number,
  ) {}

  /** Returns true if the direction changed, in which case earlier samples must be snapped again. */
  updateDirection(pointer: Point): boolean {
    if (this.isLocked) return false;
    this.isLocked = getDistance(this.start, pointer) * this.viewScale >= DIRECTION_LOCK_DISTANCE_PT;
    const bestLine = this.listCandidates(pointer).reduce((best, line) =>
      this.getErrorPt(line, pointer) < this.getErrorPt(best, pointer) ? line : best,
    );
    const improvementPt = this.getErrorPt(this.line, pointer) - this.getErrorPt(bestLine, pointer);
    if (improvementPt <= (this.isLocked ? 0 : HYSTERESIS_PT)) return false;
    this.line = bestLine;
    return true;
  }

  /** Changes only the position, so that pressure, tilt and timing still shape the stroke. */
  snapSample<Sample extends Point>(sample: Sample): Sample {
    const { x, y } = this.line === null ? this.start : projectOntoLine(this.line, sample);
    return { ...sample, x, y };
  }

  private listCandidates(pointer: Point): Line[] {
    const { guide, start, viewScale } = this;
    if (!isPerspectiveGuide(guide)) {
      return getGridAxes(guide).map((axis) =>
        getGridCandidate(axis, guide.spacing, start, viewScale),
      );
    }
    const touchedPoint = getVanishingPoints(guide).find(
      (point) => getDistance(point, start) * viewScale <= SNAP_DISTANCE_PT,
    );
    // Every direction out of a vanishing point is in perspective.
    if (touchedPoint) return [{ point: touchedPoint, angle: getSegmentAngle([start, pointer]) }];
    return listPerspectiveCandidates(guide, start);
  }

  /** Returns the part of the pointer's movement that the direction of `line` cannot follow. */
  private getErrorPt(line: Line | null, pointer: Point): number {
    const { start, viewScale } = this;
    const reachedPoint = line ? projectOntoLine({ ...line, point: start }, pointer) : start;
    return getDistance(reachedPoint, pointer) * viewScale;
  }
}
