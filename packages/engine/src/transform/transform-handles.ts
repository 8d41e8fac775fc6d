import { getDistance, type Point } from "../geometry/point";
import { rotatePoint } from "../geometry/rotation";
import { CORNER_ANCHORS, getAnchorPoint, getContentOffset, type Placement } from "./placement";

const HANDLE_HIT_RADIUS_PT = 22;
const ROTATION_HANDLE_OFFSET_PT = 44;
/** A touch this far from the center toward an edge moves a box, however small it is on screen. */
const MOVE_AREA_FRACTION = 0.7;

const SCALE_ANCHORS: readonly Point[] = [
  ...CORNER_ANCHORS,
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

/** A corner anchor scales uniformly and an edge anchor stretches. */
export type TransformHandle =
  | { readonly kind: "move" }
  | { readonly kind: "rotate" }
  | { readonly kind: "scale"; readonly anchor: Point };

/** Whether `point` is in the box after scaling the box by `fraction` about its center. */
export function isInsideBox(placement: Placement, point: Point, fraction = 1): boolean {
  const { width, height } = placement.size;
  const { x, y } = getContentOffset(placement, point);
  return Math.max(Math.abs(x) / width, Math.abs(y) / height) <= fraction / 2;
}

/** `viewScale` is in screen points per canvas pixel. */
function getRotationHandlePoint(placement: Placement, viewScale: number): Point {
  "worklet";
  const { size, center, scaleY, rotation } = placement;
  const distance = Math.abs(size.height * scaleY) / 2 + ROTATION_HANDLE_OFFSET_PT / viewScale;
  const offset = rotatePoint({ x: 0, y: -distance }, rotation);
  return { x: center.x + offset.x, y: center.y + offset.y };
}

/** Returns the nearest handle in reach of `point`. Anywhere else, a drag moves the content. */
export function findHandle(placement: Placement, point: Point, viewScale: number): TransformHandle {
  let handle: TransformHandle = { kind: "move" };
  if (isInsideBox(placement, point, MOVE_AREA_FRACTION)) return handle;
  let nearestDistance = HANDLE_HIT_RADIUS_PT / viewScale;
  if (getDistance(point, getRotationHandlePoint(placement, viewScale)) < nearestDistance) {
    return { kind: "rotate" };
  }
  for (const anchor of SCALE_ANCHORS) {
    const distance = getDistance(point, getAnchorPoint(placement, anchor));
    if (distance >= nearestDistance) continue;
    handle = { kind: "scale", anchor };
    nearestDistance = distance;
  }
  return handle;
}

export function getHandlePoints(placement: Placement, viewScale: number): Point[] {
  "worklet";
  const anchorPoints = SCALE_ANCHORS.map((anchor) => getAnchorPoint(placement, anchor));
  return [getRotationHandlePoint(placement, viewScale), ...anchorPoints];
}

/** Returns a line from the rotation handle to the nearest edge, and on around the box. */
export function getBoxPolyline(placement: Placement, viewScale: number): Point[] {
  "worklet";
  const unflipped = { ...placement, scaleY: Math.abs(placement.scaleY) };
  const anchors = [{ x: 0, y: -1 }, ...CORNER_ANCHORS, { x: -1, y: -1 }];
  const anchorPoints = anchors.map((anchor) => getAnchorPoint(unflipped, anchor));
  return [getRotationHandlePoint(placement, viewScale), ...anchorPoints];
}
