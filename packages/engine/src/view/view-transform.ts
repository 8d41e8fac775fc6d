import type { Point } from "../geometry/point";
import type { Rect, Size } from "../geometry/rect";
import { rotatePoint } from "../geometry/rotation";
import { clampValue } from "../geometry/scalar";
import { normalizeAngle, type Pinch } from "./pinch";

const MIN_SCALE = 0.1;
const MAX_SCALE = 32;
const ROTATION_SNAP_RADIANS = (5 * Math.PI) / 180;

/** Maps canvas pixels to screen points: mirror, then scale, rotate and translate. */
export interface ViewTransform {
  /** Screen position of the canvas origin. */
  readonly origin: Point;
  /** Screen points per canvas pixel. */
  readonly scale: number;
  /** Clockwise, in radians. */
  readonly rotation: number;
  readonly isMirrored: boolean;
}

export const IDENTITY_VIEW: ViewTransform = {
  origin: { x: 0, y: 0 },
  scale: 1,
  rotation: 0,
  isMirrored: false,
};

export function mapCanvasToScreen(view: ViewTransform, point: Point): Point {
  "worklet";
  const x = (view.isMirrored ? -point.x : point.x) * view.scale;
  const offset = rotatePoint({ x, y: point.y * view.scale }, view.rotation);
  return { x: view.origin.x + offset.x, y: view.origin.y + offset.y };
}

export function mapScreenToCanvas(view: ViewTransform, point: Point): Point {
  "worklet";
  const offsetX = (point.x - view.origin.x) / view.scale;
  const offsetY = (point.y - view.origin.y) / view.scale;
  const { x, y } = rotatePoint({ x: offsetX, y: offsetY }, -view.rotation);
  return { x: view.isMirrored ? -x : x, y };
}

/** Converts a direction on the screen, in radians, to the same direction on the canvas. */
export function mapScreenAngleToCanvas(view: ViewTransform, angle: number): number {
  const unrotatedAngle = angle - view.rotation;
  return normalizeAngle(view.isMirrored ? Math.PI - unrotatedAngle : unrotatedAngle);
}

/** Returns `mapCanvasToScreen` as a row-major 3×3 matrix. */
export function getViewMatrix(view: ViewTransform): number[] {
  "worklet";
  const cosine = Math.cos(view.rotation) * view.scale;
  const sine = Math.sin(view.rotation) * view.scale;
  const sign = view.isMirrored ? -1 : 1;
  return [sign * cosine, -sine, view.origin.x, sign * sine, cosine, view.origin.y, 0, 0, 1];
}

/** Translates `view` so that `canvasPoint` appears at `screenPoint`. */
function anchorView(view: ViewTransform, canvasPoint: Point, screenPoint: Point): ViewTransform {
  "worklet";
  const current = mapCanvasToScreen(view, canvasPoint);
  const x = view.origin.x + screenPoint.x - current.x;
  const y = view.origin.y + screenPoint.y - current.y;
  return { ...view, origin: { x, y } };
}

function getRectCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** Returns the upright view that centers `content`, a canvas or a rectangle on it, in `viewport`. */
export function fitView(content: Size | Rect, viewport: Rect, isMirrored: boolean): ViewTransform {
  const scale = Math.min(
    viewport.width / content.width,
    viewport.height / content.height,
    MAX_SCALE,
  );
  const center = getRectCenter({ x: 0, y: 0, ...content });
  return anchorView({ ...IDENTITY_VIEW, scale, isMirrored }, center, getRectCenter(viewport));
}

/** Reflects `view` in the vertical center line of `viewport`. */
export function mirrorView(view: ViewTransform, viewport: Rect): ViewTransform {
  return {
    origin: { x: 2 * getRectCenter(viewport).x - view.origin.x, y: view.origin.y },
    scale: view.scale,
    rotation: -view.rotation,
    isMirrored: !view.isMirrored,
  };
}

/**
 * Returns `startView` after `pinch`, with the same canvas point between the fingers. A large canvas
 * fits a small phone only below `MIN_SCALE`, so `fitScale` is always reachable.
 */
export function applyPinch(
  startView: ViewTransform,
  pinch: Pinch,
  fitScale: number,
): ViewTransform {
  "worklet";
  const scale = clampValue(startView.scale * pinch.scale, Math.min(MIN_SCALE, fitScale), MAX_SCALE);
  const freeRotation = normalizeAngle(startView.rotation + pinch.rotation);
  const rotation = Math.abs(freeRotation) <= ROTATION_SNAP_RADIANS ? 0 : freeRotation;
  const canvasPoint = mapScreenToCanvas(startView, pinch.startCenter);
  return anchorView({ ...startView, scale, rotation }, canvasPoint, pinch.center);
}
