import { getDistance, type Point } from "../geometry/point";
import { getSegmentAngle, type Segment } from "../geometry/polyline";
import type { Size } from "../geometry/rect";
import { type Guide, isPerspectiveGuide } from "./guide";
import { type Line, mapCanvasToLine, mapLineToCanvas, offsetLine } from "./line";

const GRID_ANGLES = [0, Math.PI / 2];
const ISOMETRIC_ANGLES = [Math.PI / 6, Math.PI / 2, (5 * Math.PI) / 6];
/** The angle between the lines of a vanishing point that is on the canvas. */
const PERSPECTIVE_STEP_RADIANS = Math.PI / 18;

/** The circle through the canvas's corners. Only the lines that intersect it are generated. */
interface BoundingCircle {
  readonly center: Point;
  readonly radius: number;
}

function getBoundingCircle({ width, height }: Size): BoundingCircle {
  return { center: { x: width / 2, y: height / 2 }, radius: Math.hypot(width, height) / 2 };
}

function getHorizontalAngle(guide: Guide): number {
  return guide.isTransposed ? Math.PI / 2 : 0;
}

/** Returns the lines through the origin of a grid or isometric guide. */
export function getGridAxes(guide: Guide): Line[] {
  const angles = guide.kind === "isometric" ? ISOMETRIC_ANGLES : GRID_ANGLES;
  return angles.map((angle) => ({ point: guide.origin, angle: getHorizontalAngle(guide) + angle }));
}

export function getVanishingPoints(guide: Guide): readonly Point[] {
  return guide.kind === "twoPoint" ? guide.horizon : [guide.vanishingPoint];
}

export function getHorizonLine(guide: Guide): Line {
  return guide.kind === "twoPoint"
    ? { point: guide.horizon[0], angle: getSegmentAngle(guide.horizon) }
    : { point: guide.vanishingPoint, angle: getHorizontalAngle(guide) };
}

/** Returns the multiples of `step` from `minimum` up to, but not including, `maximum`. */
function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const length = Math.ceil(maximum / step) - firstIndex;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function listParallelLines(axis: Line, spacing: number, bounds: BoundingCircle): Line[] {
  const centerDistance = mapCanvasToLine(axis, bounds.center).y;
  return listMultiples(spacing, centerDistance - bounds.radius, centerDistance + bounds.radius).map(
    (distance) => offsetLine(axis, distance),
  );
}

function listConvergingLines(point: Point, horizonAngle: number, bounds: BoundingCircle): Line[] {
  const distanceRatio = Math.max(1, getDistance(point, bounds.center) / bounds.radius);
  // The step halves as the distance doubles, so that a similar number of lines crosses the canvas.
  const step = PERSPECTIVE_STEP_RADIANS / 2 ** Math.ceil(Math.log2(distanceRatio));
  const centerAngle = getSegmentAngle([point, bounds.center]) - horizonAngle;
  const halfSpan = Math.asin(1 / distanceRatio);
  return listMultiples(step, centerAngle - halfSpan, centerAngle + halfSpan).map((angle) => ({
    point,
    angle: horizonAngle + angle,
  }));
}

/** Returns the guide's lines that can cross the canvas. */
export function listGuideLines(guide: Guide, canvasSize: Size): Line[] {
  const bounds = getBoundingCircle(canvasSize);
  if (!isPerspectiveGuide(guide)) {
    return getGridAxes(guide).flatMap((axis) => listParallelLines(axis, guide.spacing, bounds));
  }
  const { angle } = getHorizonLine(guide);
  return getVanishingPoints(guide).flatMap((point) => listConvergingLines(point, angle, bounds));
}

/** Returns a segment that includes all of `line` that is on the canvas. */
export function getCanvasSegment(line: Line, canvasSize: Size): Segment {
  const { center, radius } = getBoundingCircle(canvasSize);
  const { x } = mapCanvasToLine(line, center);
  return [
    mapLineToCanvas(line, { x: x - radius, y: 0 }),
    mapLineToCanvas(line, { x: x + radius, y: 0 }),
  ];
}
