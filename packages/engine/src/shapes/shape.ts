import type { Point } from "../geometry/point";
import { closePolyline } from "../geometry/polyline";
import { rotatePoint } from "../geometry/rotation";

/** Largest distance in pixels between an ellipse and the polyline that represents it. */
const ELLIPSE_TOLERANCE_PX = 0.05;
const MIN_ELLIPSE_SEGMENT_COUNT = 32;

export interface EllipseShape {
  readonly kind: "ellipse" | "circle";
  readonly center: Point;
  readonly majorRadius: number;
  readonly minorRadius: number;
  /** Direction of the major axis in radians. */
  readonly angle: number;
}

interface VertexShape {
  readonly kind: "line" | "triangle" | "rectangle" | "polygon";
  readonly vertices: readonly Point[];
}

export type Shape = EllipseShape | VertexShape;

export function sampleEllipse(ellipse: EllipseShape, pointCount: number): Point[] {
  const { center, majorRadius, minorRadius, angle } = ellipse;
  return Array.from({ length: pointCount }, (_, index) => {
    const phase = (2 * Math.PI * index) / pointCount;
    const offset = rotatePoint(
      { x: majorRadius * Math.cos(phase), y: minorRadius * Math.sin(phase) },
      angle,
    );
    return { x: center.x + offset.x, y: center.y + offset.y };
  });
}

/** Returns the polyline to paint. A closed shape repeats its first point. */
export function getShapeOutline(shape: Shape): Point[] {
  if (shape.kind === "line") return [...shape.vertices];
  if ("vertices" in shape) return closePolyline(shape.vertices);
  // A chord over the angle 2π / n lies radius × π² / (2n²) from its arc.
  const segmentCount = Math.ceil(
    Math.PI * Math.sqrt(shape.majorRadius / (2 * ELLIPSE_TOLERANCE_PX)),
  );
  return closePolyline(sampleEllipse(shape, Math.max(segmentCount, MIN_ELLIPSE_SEGMENT_COUNT)));
}
