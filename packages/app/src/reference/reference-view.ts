import type { Point } from "@filbert/engine/geometry/point";
import type { Size } from "@filbert/engine/geometry/rect";
import { clampValue } from "@filbert/engine/geometry/scalar";
import type { Pinch } from "@filbert/engine/view/pinch";
import { mapScreenToCanvas, type ViewTransform } from "@filbert/engine/view/view-transform";

/** Screen points per content pixel. */
const MAX_SCALE = 8;

/** It is relative to both sizes, so it stays valid when the window or the canvas is resized. */
export interface ReferenceView {
  /** At 1, the whole content fits the window. */
  readonly zoom: number;
  /** The content point at the center of the window, from 0 to 1 on each axis. */
  readonly center: Point;
}

export const FITTED_VIEW: ReferenceView = { zoom: 1, center: { x: 0.5, y: 0.5 } };

function getFitScale(contentSize: Size, windowSize: Size): number {
  "worklet";
  return Math.min(windowSize.width / contentSize.width, windowSize.height / contentSize.height);
}

/** Content that is shorter than the window is centered, and longer content leaves no gap. */
function getContentOffset(center: number, contentLength: number, windowLength: number): number {
  "worklet";
  const freeLength = windowLength - contentLength;
  if (freeLength >= 0) return freeLength / 2;
  return clampValue(windowLength / 2 - center * contentLength, freeLength, 0);
}

/** Returns the transform from content pixels to points in the window. */
export function getContentTransform(
  { zoom, center }: ReferenceView,
  contentSize: Size,
  windowSize: Size,
): ViewTransform {
  "worklet";
  const scale = zoom * getFitScale(contentSize, windowSize);
  const origin = {
    x: getContentOffset(center.x, contentSize.width * scale, windowSize.width),
    y: getContentOffset(center.y, contentSize.height * scale, windowSize.height),
  };
  return { origin, scale, rotation: 0, isMirrored: false };
}

/** Keeps the same content point under the fingers. A one-finger drag is a pinch of scale 1. */
export function pinchContent(
  startTransform: ViewTransform,
  pinch: Omit<Pinch, "rotation">,
  contentSize: Size,
  windowSize: Size,
): ReferenceView {
  "worklet";
  const fitScale = getFitScale(contentSize, windowSize);
  const scale = Math.max(Math.min(startTransform.scale * pinch.scale, MAX_SCALE), fitScale);
  const anchor = mapScreenToCanvas(startTransform, pinch.startCenter);
  const center = {
    x: (anchor.x + (windowSize.width / 2 - pinch.center.x) / scale) / contentSize.width,
    y: (anchor.y + (windowSize.height / 2 - pinch.center.y) / scale) / contentSize.height,
  };
  return { zoom: scale / fitScale, center };
}
