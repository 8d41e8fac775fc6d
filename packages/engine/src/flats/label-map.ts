import { getRegionBottom, getRegionRow, processRows, type Region } from "../fill/region";
import type { Point } from "../geometry/point";
import type { Size } from "../geometry/rect";
import type { TaskOptions } from "../tasks/task";

/** The value of a pixel that the watershed does not enter. */
export const BLOCKED_VALUE = 0;
/** The level of a pixel between lines. It is one higher for each ball that fits around the pixel. */
export const OPEN_LEVEL = 1;

/**
 * One value per pixel: a region's label, which is positive, or the negated level of a pixel that
 * has no label yet. A frame of blocked pixels makes bounds checks unnecessary.
 */
export interface LabelMap extends Size {
  readonly values: Int32Array;
  /** The distance between vertically adjacent pixels in `values`. */
  readonly stride: number;
}

/** Returns a map in which every pixel is blocked. */
export function createLabelMap({ width, height }: Size): LabelMap {
  const stride = width + 2;
  return { width, height, stride, values: new Int32Array(stride * (height + 2)) };
}

export function getValueIndex({ stride }: LabelMap, x: number, y: number): number {
  return (y + 1) * stride + x + 1;
}

export function getMapValue(map: LabelMap, { x, y }: Point): number {
  return map.values[getValueIndex(map, x, y)] ?? BLOCKED_VALUE;
}

export function getFirstPixel({ top, rows }: Region): Point {
  return { x: rows[0]?.[0] ?? 0, y: top };
}

export function fillRegion(map: LabelMap, region: Region, value: number, { signal }: TaskOptions) {
  function fillRow(y: number): void {
    const { values } = map;
    const row = getRegionRow(region, y);
    const rowStart = getValueIndex(map, 0, y);
    for (let index = 0; index < row.length; index += 2) {
      values.fill(value, rowStart + (row[index] ?? 0), rowStart + (row[index + 1] ?? 0));
    }
  }
  return processRows(region.top, getRegionBottom(region), fillRow, { signal });
}
