import { getDistance, type Point } from "../geometry/point";
import { clampValue } from "../geometry/scalar";
import type { Pinch } from "../view/pinch";
import { CORNER_ANCHORS, getAnchorPoint, type Placement, rotateVector } from "./placement";

const HANDLE_HIT_RADIUS_PT = 22;
const ROTATION_HANDLE_OFFSET_PT = 44;
/** A touch this far from the center toward an edge moves a box, however small it is on screen. */
const MOVE_AREA_FRACTION = 0.7;
const ROTATION_SNAP_STEP_RADIANS = Math.PI / 4;
const ROTATION_SNAP_RADIANS = (2 * Math.PI) / 180;
const MAX_SCALE = 64;

export const SCALE_ANCHORS: readonly Point[] = [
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

/** Returns `point` relative to the box's center, along the box's unflipped axes. */
function getLocalOffset({ center, rotation }: Placement, point: Point): Point {
  return rotateVector({ x: point.x - center.x, y: point.y - center.y }, -rotation);
}

/** Whether `point` is in the box after scaling the box by `fraction` about its center. */
export function isInsideBox(placement: Placement, point: Point, fraction = 1): boolean {
  const { size, scaleX, scaleY } = placement;
  const { x, y } = getLocalOffset(placement, point);
  return (
    Math.max(Math.abs(x / scaleX) / size.width, Math.abs(y / scaleY) / size.height) <= fraction / 2
  );
}

/** `viewScale` is in screen points per canvas pixel. */
export function getRotationHandlePoint(placement: Placement, viewScale: number): Point {
  "worklet";
  const { size, center, scaleY, rotation } = placement;
  const distance = Math.abs(size.height * scaleY) / 2 + ROTATION_HANDLE_OFFSET_PT / viewScale;
  const offset = rotateVector({ x: 0, y: -distance }, rotation);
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

function snapRotation(rotation: number): number {
  const snapped = Math.round(rotation / ROTATION_SNAP_STEP_RADIANS) * ROTATION_SNAP_STEP_RADIANS;
  return Math.abs(rotation - snapped) <= ROTATION_SNAP_RADIANS ? snapped : rotation;
}

/** Limits `factor` so that each scaled side stays between 1 px and `MAX_SCALE` times its length. */
function clampScaleFactor(
  { size, scaleX, scaleY }: Placement,
  axes: Point,
  factor: number,
): number {
  let clampedFactor = factor;
  if (axes.x !== 0) {
    const scale = Math.abs(scaleX);
    clampedFactor = clampValue(clampedFactor, 1 / (scale * size.width), MAX_SCALE / scale);
  }
  if (axes.y !== 0) {
    const scale = Math.abs(scaleY);
    clampedFactor = clampValue(clampedFactor, 1 / (scale * size.height), MAX_SCALE / scale);
  }
  return clampedFactor;
}

/** Scales about the opposite anchor, by the part of `delta` that points away from it. */
function dragAnchor(placement: Placement, anchor: Point, delta: Point): Placement {
  const { center, scaleX, scaleY } = placement;
  const anchorPoint = getAnchorPoint(placement, anchor);
  const radius = { x: anchorPoint.x - center.x, y: anchorPoint.y - center.y };
  const growth = (delta.x * radius.x + delta.y * radius.y) / (2 * (radius.x ** 2 + radius.y ** 2));
  const factor = clampScaleFactor(placement, anchor, 1 + growth);
  return {
    ...placement,
    center: { x: center.x + radius.x * (factor - 1), y: center.y + radius.y * (factor - 1) },
    scaleX: anchor.x === 0 ? scaleX : scaleX * factor,
    scaleY: anchor.y === 0 ? scaleY : scaleY * factor,
  };
}

/** Returns `placement` after `handle` is dragged from `start` to `end`. */
export function dragHandle(
  placement: Placement,
  handle: TransformHandle,
  start: Point,
  end: Point,
): Placement {
  const { center, rotation } = placement;
  const delta = { x: end.x - start.x, y: end.y - start.y };
  switch (handle.kind) {
    case "move":
      return { ...placement, center: { x: center.x + delta.x, y: center.y + delta.y } };
    case "scale":
      return dragAnchor(placement, handle.anchor, delta);
    case "rotate": {
      const startAngle = Math.atan2(start.y - center.y, start.x - center.x);
      const endAngle = Math.atan2(end.y - center.y, end.x - center.x);
      return { ...placement, rotation: snapRotation(rotation + endAngle - startAngle) };
    }
  }
}

export function pinchPlacement(placement: Placement, pinch: Pinch): Placement {
  const { center, scaleX, scaleY } = placement;
  const factor = clampScaleFactor(placement, { x: 1, y: 1 }, pinch.scale);
  const rotation = snapRotation(placement.rotation + pinch.rotation);
  const startOffset = { x: center.x - pinch.startCenter.x, y: center.y - pinch.startCenter.y };
  const offset = rotateVector(startOffset, rotation - placement.rotation);
  return {
    ...placement,
    center: { x: pinch.center.x + offset.x * factor, y: pinch.center.y + offset.y * factor },
    scaleX: scaleX * factor,
    scaleY: scaleY * factor,
    rotation,
  };
}
