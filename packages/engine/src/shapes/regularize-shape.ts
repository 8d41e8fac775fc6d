import { getDistance, type Point } from "../geometry/point";
import { closePolyline, getSegmentAngle, getSegments, type Segment } from "../geometry/polyline";
import { getPointBounds } from "../geometry/rect";
import { rotatePoint } from "../geometry/rotation";
import { type EllipseShape, type Shape } from "./shape";

const RIGHT_ANGLE = Math.PI / 2;
const MIN_CIRCLE_AXIS_RATIO = 0.85;
const MAX_RECTANGLE_SIDE_SKEW_RADIANS = (13 * Math.PI) / 180;
const MAX_AXIS_SNAP_RADIANS = (5 * Math.PI) / 180;

function regularizeEllipse(ellipse: EllipseShape): EllipseShape {
  if (ellipse.minorRadius < MIN_CIRCLE_AXIS_RATIO * ellipse.majorRadius) return ellipse;
  const radius = Math.sqrt(ellipse.majorRadius * ellipse.minorRadius);
  return { ...ellipse, kind: "circle", majorRadius: radius, minorRadius: radius };
}

/** Returns the distance from `angle` to the nearest multiple of a right angle. */
function getAxisDeviation(angle: number): number {
  return Math.abs(angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE);
}

/** Length-weighted circular mean of the side directions, modulo a right angle. */
function getOrientation(sides: readonly Segment[]): number {
  let cosineSum = 0;
  let sineSum = 0;
  for (const side of sides) {
    cosineSum += getDistance(...side) * Math.cos(4 * getSegmentAngle(side));
    sineSum += getDistance(...side) * Math.sin(4 * getSegmentAngle(side));
  }
  return Math.atan2(sineSum, cosineSum) / 4;
}

function regularizeQuadrilateral(vertices: readonly Point[]): Shape {
  const sides = getSegments(closePolyline(vertices));
  const orientation = getOrientation(sides);
  const skews = sides.map((side) => getAxisDeviation(getSegmentAngle(side) - orientation));
  if (Math.max(...skews) > MAX_RECTANGLE_SIDE_SKEW_RADIANS) return { kind: "polygon", vertices };

  // The rectangle passes through the midpoint of each side.
  const angle = getAxisDeviation(orientation) < MAX_AXIS_SNAP_RADIANS ? 0 : orientation;
  const midpoints = sides.map(([start, end]) =>
    rotatePoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, -angle),
  );
  const { x, y, width, height } = getPointBounds(midpoints);
  const corners = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return { kind: "rectangle", vertices: corners.map((corner) => rotatePoint(corner, angle)) };
}

/** Turns a near-circle into a circle and a near-rectangle into a rectangle. */
export function regularizeShape(shape: Shape): Shape {
  if (!("vertices" in shape)) return regularizeEllipse(shape);
  if (shape.vertices.length === 3) return { ...shape, kind: "triangle" };
  if (shape.vertices.length === 4) return regularizeQuadrilateral(shape.vertices);
  return shape;
}
