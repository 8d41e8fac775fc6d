import { getDistance, type Point } from "../geometry/point";
import { getCyclicPoint, getPolylineLength, getSegmentAngle } from "../geometry/polyline";

/** The fraction at each end of a side that is left out of its line fit: corners are rounded. */
const CORNER_FRACTION = 0.15;
/** How far a vertex may move from its corner in the stroke, as a fraction of the side's length. */
const MAX_VERTEX_SHIFT_FRACTION = 0.5;

/** A smaller change of direction is a bend in one side rather than a corner. */
const MIN_CORNER_TURN_RADIANS = (45 * Math.PI) / 180;

interface Line {
  readonly origin: Point;
  readonly angle: number;
}

function getCornerArea(points: readonly Point[], index: number): number {
  const { x, y } = getCyclicPoint(points, index);
  const previous = getCyclicPoint(points, index - 1);
  const next = getCyclicPoint(points, index + 1);
  return Math.abs((previous.x - x) * (next.y - y) - (next.x - x) * (previous.y - y));
}

/** Visvalingam–Whyatt: removes the least significant point until `cornerCount` remain. */
export function selectCorners(loop: readonly Point[], cornerCount: number): Point[] {
  const corners = [...loop];
  while (corners.length > cornerCount) {
    const areas = corners.map((_, index) => getCornerArea(corners, index));
    corners.splice(areas.indexOf(Math.min(...areas)), 1);
  }
  return corners;
}

/** Total least squares. */
function fitLine(points: readonly Point[]): Line {
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const point of points) {
    covariance += (point.x - x) * (point.y - y);
    varianceDifference += (point.x - x) ** 2 - (point.y - y) ** 2;
  }
  return { origin: { x, y }, angle: Math.atan2(2 * covariance, varianceDifference) / 2 };
}

function fitSide(side: readonly Point[]): Line {
  const trimCount = Math.floor(side.length * CORNER_FRACTION);
  return fitLine(side.slice(trimCount, side.length - trimCount));
}

function intersectLines(first: Line, second: Line): Point {
  const deltaX = second.origin.x - first.origin.x;
  const deltaY = second.origin.y - first.origin.y;
  const distance =
    (deltaX * Math.sin(second.angle) - deltaY * Math.cos(second.angle)) /
    Math.sin(second.angle - first.angle);
  return {
    x: first.origin.x + distance * Math.cos(first.angle),
    y: first.origin.y + distance * Math.sin(first.angle),
  };
}

function getSide(loop: readonly Point[], startCorner: Point, endCorner: Point): Point[] {
  const repeatedLoop = [...loop, ...loop];
  const startIndex = repeatedLoop.indexOf(startCorner);
  return repeatedLoop.slice(startIndex, repeatedLoop.indexOf(endCorner, startIndex) + 1);
}

/** Returns the vertices where the lines fitted between `corners`, a subset of `loop`, meet. */
export function fitPolygon(loop: readonly Point[], corners: readonly Point[]): Point[] {
  return corners.map((corner, index) => {
    const incomingSide = getSide(loop, getCyclicPoint(corners, index - 1), corner);
    const outgoingSide = getSide(loop, corner, getCyclicPoint(corners, index + 1));
    const vertex = intersectLines(fitSide(incomingSide), fitSide(outgoingSide));
    // Nearly parallel sides meet far from the stroke.
    const maxShift = MAX_VERTEX_SHIFT_FRACTION * getPolylineLength(outgoingSide);
    return getDistance(vertex, corner) < maxShift ? vertex : corner;
  });
}

export function hasDistinctCorners(vertices: readonly Point[]): boolean {
  return vertices.every((vertex, index) => {
    const incomingAngle = getSegmentAngle([getCyclicPoint(vertices, index - 1), vertex]);
    const outgoingAngle = getSegmentAngle([vertex, getCyclicPoint(vertices, index + 1)]);
    return Math.cos(outgoingAngle - incomingAngle) < Math.cos(MIN_CORNER_TURN_RADIANS);
  });
}
