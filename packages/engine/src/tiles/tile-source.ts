import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect } from "../geometry/rect";
import type { DrawStyle } from "../graphics/drawing";

/** Pixels that can be drawn one tile at a time. */
export interface TileSource {
  /** The tiles that the source draws on. The set may grow while a stroke is previewed. */
  readonly tileIndexes: ReadonlySet<number>;
  /**
   * Draws in artwork coordinates. `canvas` is transparent and clipped to the tile, or to the dirty
   * part of it. The call can be repeated, so it must not change the source.
   */
  drawTile(canvas: SkCanvas, tileIndex: number): void;
  /** Blends what `drawTile` draws onto `canvas`, for a source that needs no intermediate buffer. */
  blendTile?(canvas: SkCanvas, tileIndex: number, style: DrawStyle): void;
  /** Work that takes longer than a time slice. `buildBitmapInSlices` awaits it before `drawTile`. */
  prepareTile?(tileIndex: number): Promise<void>;
  /** False when the tile is sure to have a visible pixel, so its pixels need not be read back. */
  canBeTransparent?(tileIndex: number): boolean;
  /** The part of the tile that the source changes, in whole pixels. Only that part is blended. */
  getChangedRect?(tileIndex: number): Rect | undefined;
  /** Equal keys declare equal pixels, so those positions are drawn once and share one tile. */
  getTileKey?(tileIndex: number): string;
}
