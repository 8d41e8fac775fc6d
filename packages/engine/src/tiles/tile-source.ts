import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect } from "../geometry/rect";

/** Pixels that can be drawn one tile at a time. */
export interface TileSource {
  /** The tiles that the source draws on. The set may grow while a stroke is previewed. */
  readonly tileIndexes: ReadonlySet<number>;
  /**
   * Draws in artwork coordinates. `canvas` is transparent and clipped to the tile, or to the dirty
   * part of it. The call can be repeated, so it must not change the source.
   */
  drawTile(canvas: SkCanvas, tileIndex: number): void;
  /** The part of the tile that the source changes, in whole pixels. Only that part is blended. */
  getChangedRect?(tileIndex: number): Rect | undefined;
  /** Equal keys declare equal pixels, so those positions are drawn once and share one tile. */
  getTileKey?(tileIndex: number): string;
}
