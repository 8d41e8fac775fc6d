import type { Point } from "../geometry/point";
import { getPointBounds, type Rect, type Size } from "../geometry/rect";
import { rotatePoint } from "../geometry/rotation";

const QUARTER_TURN_RADIANS = Math.PI / 2;
/** Exceeds floating-point error, so that pixels and their mask round a half pixel the same way. */
const ROUNDING_BIAS = 1e-6;

/** Positions content of `size`: scale about its center, rotate, then move the center to `center`. */
export interface Placement {
  readonly size: Size;
  readonly center: Point;
  /** A negative scale flips the content. */
  readonly scaleX: number;
  readonly scaleY: number;
  /** Clockwise, in radians. */
  readonly rotation: number;
}

export function createPlacement({ x, y, width, height }: Rect): Placement {
  const center = { x: x + width / 2, y: y + height / 2 };
  return { size: { width, height }, center, scaleX: 1, scaleY: 1, rotation: 0 };
}

/** Returns the canvas position of `anchor`, whose coordinates run from -1 to 1 across the content. */
export function getAnchorPoint(placement: Placement, anchor: Point): Point {
  "worklet";
  const { size, center, scaleX, scaleY, rotation } = placement;
  const x = (anchor.x * size.width * scaleX) / 2;
  const y = (anchor.y * size.height * scaleY) / 2;
  const offset = rotatePoint({ x, y }, rotation);
  return { x: center.x + offset.x, y: center.y + offset.y };
}

/** Returns a canvas position relative to the content's center, in the content's own pixels. */
export function getContentOffset(placement: Placement, point: Point): Point {
  const { center, scaleX, scaleY, rotation } = placement;
  const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -rotation);
  return { x: x / scaleX, y: y / scaleY };
}

export const CORNER_ANCHORS: readonly Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export function getCorners(placement: Placement): Point[] {
  return CORNER_ANCHORS.map((anchor) => getAnchorPoint(placement, anchor));
}

/** Returns the bounds of what `placement` takes to `rect`, for content that was at `bounds`. */
export function getSourceBounds(placement: Placement, bounds: Rect, rect: Rect): Rect {
  const { center } = createPlacement(bounds);
  const sourceCorners = getCorners(createPlacement(rect)).map((corner) => {
    const offset = getContentOffset(placement, corner);
    return { x: center.x + offset.x, y: center.y + offset.y };
  });
  return getPointBounds(sourceCorners);
}

/** Whether the box is on the canvas, to the nearest pixel. */
export function isInsideCanvas(placement: Placement, { width, height }: Size): boolean {
  return getCorners(placement).every(
    ({ x, y }) => x >= -0.5 && y >= -0.5 && x < width + 0.5 && y < height + 0.5,
  );
}

/** Whether the placement only moves, flips and rotates by right angles, which needs no resampling. */
export function isPixelExact({ scaleX, scaleY, rotation }: Placement): boolean {
  const quarterTurnCount = rotation / QUARTER_TURN_RADIANS;
  const isRightAngle = Math.abs(quarterTurnCount - Math.round(quarterTurnCount)) < 1e-9;
  return isRightAngle && Math.abs(scaleX) === 1 && Math.abs(scaleY) === 1;
}

/**
 * Returns the row-major 3×3 matrix from content pixels to the canvas. A pixel-exact placement is
 * aligned to the pixel grid.
 */
export function getPlacementMatrix(placement: Placement): number[] {
  const xAxis = rotatePoint({ x: placement.scaleX, y: 0 }, placement.rotation);
  const yAxis = rotatePoint({ x: 0, y: placement.scaleY }, placement.rotation);
  const origin = getAnchorPoint(placement, { x: -1, y: -1 });
  const matrix = [xAxis.x, yAxis.x, origin.x, xAxis.y, yAxis.y, origin.y, 0, 0, 1];
  if (!isPixelExact(placement)) return matrix;
  return matrix.map((value) => Math.round(value + ROUNDING_BIAS));
}

/** Whether `placement` leaves content that was lifted from `bounds` where it was. */
export function isIdentityPlacement(placement: Placement, bounds: Rect): boolean {
  const identityMatrix = getPlacementMatrix(createPlacement(bounds));
  return getPlacementMatrix(placement).every((value, index) => value === identityMatrix[index]);
}

/** Flips along an axis of the canvas, whatever the content's rotation. */
export function flipPlacement(placement: Placement, axis: "horizontal" | "vertical"): Placement {
  const flipped = { ...placement, rotation: -placement.rotation };
  return axis === "horizontal"
    ? { ...flipped, scaleX: -placement.scaleX }
    : { ...flipped, scaleY: -placement.scaleY };
}

export function rotateQuarterTurn(placement: Placement): Placement {
  return { ...placement, rotation: placement.rotation + QUARTER_TURN_RADIANS };
}

/** Returns the placement that transforms `otherBounds` as `placement` transforms `bounds`. */
export function transferPlacement(
  placement: Placement,
  bounds: Rect,
  otherBounds: Rect,
): Placement {
  const { center } = createPlacement(bounds);
  const other = createPlacement(otherBounds);
  const anchor = {
    x: (2 * (other.center.x - center.x)) / bounds.width,
    y: (2 * (other.center.y - center.y)) / bounds.height,
  };
  return { ...placement, size: other.size, center: getAnchorPoint(placement, anchor) };
}
