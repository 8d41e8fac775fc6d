import type { SkColor, SkColorFilter } from "@shopify/react-native-skia/lib/module/skia/types";

import { type ColorMatrix, createMatrixFilter, type MatrixRow } from "../../graphics/color-filters";
import type { Graphics } from "../../graphics/graphics";
import type { StrokeOptions } from "../stroke-options";

// Below this brush size in pixels, or this flow, the grain's effect fades out.
const MIN_GRAINED_SIZE = 4;
const MIN_GRAINED_FLOW = 0.33;

/** What every material's filter is made from. */
export interface FilterContext {
  readonly graphics: Graphics;
  readonly options: StrokeOptions;
  readonly color: SkColor;
}

/** Returns the red, green and blue rows, each from that channel's value in `color`. */
export function createColorRows(color: SkColor, getRow: (value: number) => MatrixRow): ColorMatrix {
  const [red, green, blue] = Array.from(color, getRow);
  return { red, green, blue };
}

/** From 0 to 1. A line that is thinner than the grain could fall between its peaks. */
export function getThinness({ size }: StrokeOptions): number {
  return Math.max(1 - size / MIN_GRAINED_SIZE, 0);
}

/** From 0 to 1. At a low flow, coverage could stay below the material's threshold everywhere. */
export function getFaintness({ brush }: StrokeOptions): number {
  return Math.max(1 - brush.flow / MIN_GRAINED_FLOW, 0);
}

export function createTintFilter(
  { graphics, color }: FilterContext,
  alpha: MatrixRow,
): SkColorFilter {
  const colorRows = createColorRows(color, (value) => ({ offset: value }));
  return createMatrixFilter(graphics, { ...colorRows, alpha });
}
