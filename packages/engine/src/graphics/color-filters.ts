import type { SkColorFilter } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "./graphics";

const CHANNELS = ["red", "green", "blue", "alpha"] as const;

type Channel = (typeof CHANNELS)[number];

/** The weights of a pixel's unpremultiplied channels in a sum, and a constant. Each defaults to 0. */
export type MatrixRow = Partial<Record<Channel | "offset", number>>;

/** The row of each channel that changes. Results are clamped to the range from 0 to 1. */
export type ColorMatrix = Partial<Record<Channel, MatrixRow>>;

/** The caller disposes the filter. */
export function createMatrixFilter({ skia }: Graphics, matrix: ColorMatrix): SkColorFilter {
  const values = CHANNELS.flatMap((channel) => {
    const row: MatrixRow = matrix[channel] ?? { [channel]: 1 };
    return [...CHANNELS.map((inputChannel) => row[inputChannel] ?? 0), row.offset ?? 0];
  });
  return skia.ColorFilter.MakeMatrix(values);
}

/** Returns a filter that applies `filters` in order, and takes ownership of them. */
export function chainColorFilters(
  { skia }: Graphics,
  filters: readonly SkColorFilter[],
): SkColorFilter {
  return filters.reduce((inner, outer) => {
    const composedFilter = skia.ColorFilter.MakeCompose(outer, inner);
    inner.dispose();
    outer.dispose();
    return composedFilter;
  });
}
