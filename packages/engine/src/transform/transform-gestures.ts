import type { Point } from "../geometry/point";
import { rotatePoint } from "../geometry/rotation";
import { clampValue } from "../geometry/scalar";
import type { Pinch } from "../view/pinch";
import { getAnchorPoint, type Placement } from "./placement";
import type { TransformHandle } from "./transform-handles";

const ROTATION_SNAP_STEP_RADIANS = Math.PI / 4;
const ROTATION_SNAP_RADIANS = (2 * Math.PI) / 180;
const AXIS_SNAP_SLOPE = Math.tan((3 * Math.PI) / 180);
/** Two fingers never keep their exact distance, and any change of scale would resample a move. */
const PINCH_SCALE_SNAP = 0.03;
const MAX_SCALE = 64;

function snapRotation(rotation: number): number {
  const snapped = Math.round(rotation / ROTATION_SNAP_STEP_RADIANS) * ROTATION_SNAP_STEP_RADIANS;
  return Math.abs(rotation - snapped) <= ROTATION_SNAP_RADIANS ? snapped : rotation;
}

function snapToAxis({ x, y }: Point): Point {
  return {
    x: Math.abs(x) <= AXIS_SNAP_SLOPE * Math.abs(y) ? 0 : x,
    y: Math.abs(y) <= AXIS_SNAP_SLOPE * Math.abs(x) ? 0 : y,
  };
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
    case "move": {
      const offset = snapToAxis(delta);
      return { ...placement, center: { x: center.x + offset.x, y: center.y + offset.y } };
    }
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
  const snappedScale = Math.abs(pinch.scale - 1) <= PINCH_SCALE_SNAP ? 1 : pinch.scale;
  const factor = clampScaleFactor(placement, { x: 1, y: 1 }, snappedScale);
  const rotation = snapRotation(placement.rotation + pinch.rotation);
  const startOffset = { x: center.x - pinch.startCenter.x, y: center.y - pinch.startCenter.y };
  const offset = rotatePoint(startOffset, rotation - placement.rotation);
  return {
    ...placement,
    center: { x: pinch.center.x + offset.x * factor, y: pinch.center.y + offset.y * factor },
    scaleX: scaleX * factor,
    scaleY: scaleY * factor,
    rotation,
  };
}
