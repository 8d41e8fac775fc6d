import type { Point, PointMapping } from "../geometry/point";
import type { Rect, Size } from "../geometry/rect";

/** A change to the whole canvas that maps pixels onto pixels. A rotation is 90° clockwise. */
export type CanvasEdit =
  /** `rect` has integer edges, and extends the canvas where it lies outside. */
  | { readonly kind: "crop"; readonly rect: Rect }
  | { readonly kind: "flipHorizontal" | "flipVertical" | "rotate" };

/** Where the origin and the unit axes of a canvas lie on another canvas. */
export interface CanvasMapping {
  readonly origin: Point;
  readonly xAxis: Point;
  readonly yAxis: Point;
}

const RIGHT = { x: 1, y: 0 };
const LEFT = { x: -1, y: 0 };
const DOWN = { x: 0, y: 1 };
const UP = { x: 0, y: -1 };

export function getEditedSize({ width, height }: Size, edit: CanvasEdit): Size {
  if (edit.kind === "crop") return { width: edit.rect.width, height: edit.rect.height };
  return edit.kind === "rotate" ? { width: height, height: width } : { width, height };
}

export function getEditMapping({ width, height }: Size, edit: CanvasEdit): CanvasMapping {
  switch (edit.kind) {
    case "crop":
      return { origin: { x: -edit.rect.x, y: -edit.rect.y }, xAxis: RIGHT, yAxis: DOWN };
    case "flipHorizontal":
      return { origin: { x: width, y: 0 }, xAxis: LEFT, yAxis: DOWN };
    case "flipVertical":
      return { origin: { x: 0, y: height }, xAxis: RIGHT, yAxis: UP };
    case "rotate":
      return { origin: { x: height, y: 0 }, xAxis: DOWN, yAxis: LEFT };
  }
}

export function createCanvasMapping(pointMapping: PointMapping): CanvasMapping {
  const origin = pointMapping({ x: 0, y: 0 });

  function mapAxis(axis: Point): Point {
    const { x, y } = pointMapping(axis);
    return { x: x - origin.x, y: y - origin.y };
  }

  return { origin, xAxis: mapAxis(RIGHT), yAxis: mapAxis(DOWN) };
}

/** Returns `mapPoint` as a row-major 3×3 matrix. */
export function getMappingMatrix({ origin, xAxis, yAxis }: CanvasMapping): number[] {
  return [xAxis.x, yAxis.x, origin.x, xAxis.y, yAxis.y, origin.y, 0, 0, 1];
}

export function mapPoint({ origin, xAxis, yAxis }: CanvasMapping, { x, y }: Point): Point {
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y };
}

export function mapRect(mapping: CanvasMapping, rect: Rect): Rect {
  const start = mapPoint(mapping, rect);
  const end = mapPoint(mapping, { x: rect.x + rect.width, y: rect.y + rect.height });
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}
