import type { Point } from "@filbert/engine/geometry/point";
import type { Rect } from "@filbert/engine/geometry/rect";
import { clampValue } from "@filbert/engine/geometry/scalar";

// A frame is the window's rectangle in screen points, including its header.

export const HEADER_HEIGHT_PT = 44;
export const MAX_WINDOW_SIDE_PT = 420;
/** The header's three touch targets fit this width. */
const MIN_WINDOW_SIDE_PT = 132;
const INITIAL_WIDTH_PT = 152;
/** The row of status chips at the top of the bounds would cover the header. */
const INITIAL_TOP_MARGIN_PT = 44;

/** Has square content, and is constrained to the right edge of any bounds. */
export function createInitialFrame(bounds: Rect): Rect {
  return {
    x: Infinity,
    y: bounds.y + INITIAL_TOP_MARGIN_PT,
    width: INITIAL_WIDTH_PT,
    height: INITIAL_WIDTH_PT + HEADER_HEIGHT_PT,
  };
}

function clampSide(length: number, availableLength: number): number {
  "worklet";
  return Math.max(Math.min(length, availableLength, MAX_WINDOW_SIDE_PT), MIN_WINDOW_SIDE_PT);
}

/** Moves and shrinks `frame` into `bounds`. Where it cannot fit, its header stays inside. */
export function constrainFrame(frame: Rect, bounds: Rect): Rect {
  "worklet";
  const width = clampSide(frame.width, bounds.width);
  const height = clampSide(frame.height, bounds.height);
  return {
    x: clampValue(frame.x, bounds.x, bounds.x + Math.max(bounds.width - width, 0)),
    y: clampValue(frame.y, bounds.y, bounds.y + Math.max(bounds.height - height, 0)),
    width,
    height,
  };
}

export function moveFrame(frame: Rect, distance: Point, bounds: Rect): Rect {
  "worklet";
  return constrainFrame({ ...frame, x: frame.x + distance.x, y: frame.y + distance.y }, bounds);
}

/** Drags the bottom left corner, so that the window can grow from its initial position. */
export function resizeFrame(frame: Rect, distance: Point, bounds: Rect): Rect {
  "worklet";
  const right = frame.x + frame.width;
  const width = clampSide(frame.width - distance.x, right - bounds.x);
  const height = clampSide(frame.height + distance.y, bounds.y + bounds.height - frame.y);
  return { x: right - width, y: frame.y, width, height };
}

export function getContentRect(frame: Rect): Rect {
  "worklet";
  return { ...frame, y: frame.y + HEADER_HEIGHT_PT, height: frame.height - HEADER_HEIGHT_PT };
}
