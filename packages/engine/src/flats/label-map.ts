import { forEachRun, type Region } from "../fill/region";
import type { Size } from "../geometry/rect";
import type { TaskOptions } from "../tasks/task";

/** The value of the 1 px frame around the canvas, which makes bounds checks unnecessary. */
export const FRAME_VALUE = 0;
const LINE_VALUE = -1;

/**
 * One value per pixel. A positive value is a region's label. A pixel that has no label yet holds
 * its negated level: 1 under a line, 2 between lines, and one more for each ball that fits there.
 */
export interface LabelMap extends Size {
  readonly values: Int32Array;
  /** The distance between vertically adjacent pixels in `values`. */
  readonly stride: number;
}

export function getValueIndex({ stride }: LabelMap, x: number, y: number): number {
  return (y + 1) * stride + x + 1;
}

/** Returns a map in which every pixel is under a line. */
export function createLabelMap({ width, height }: Size): LabelMap {
  const stride = width + 2;
  const map = { width, height, stride, values: new Int32Array(stride * (height + 2)) };
  for (let y = 0; y < height; y++) {
    map.values.fill(LINE_VALUE, getValueIndex(map, 0, y), getValueIndex(map, width, y));
  }
  return map;
}

export function fillRegion(map: LabelMap, region: Region, value: number, { signal }: TaskOptions) {
  function fillRun(y: number, startX: number, endX: number): void {
    const start = getValueIndex(map, startX, y);
    map.values.fill(value, start, start + endX - startX);
  }
  return forEachRun(region, fillRun, { signal });
}
