import type { Bitmap } from "../tiles/tile";
import type { TileSource } from "../tiles/tile-source";

/**
 * How a source meets a layer. In `replace`, the source draws the complete new content of each of
 * its tiles, as smudge and adjustments do.
 */
export type PaintMode = "paint" | "erase" | "multiply" | "replace";

export interface PaintOperation {
  readonly layerId: string;
  readonly source: TileSource;
  readonly mode: PaintMode;
  /** From 0 to 1. Applies to the source as a whole. */
  readonly opacity: number;
  /** A mask whose alpha limits the operation, or null for no limit. */
  readonly selection: Bitmap | null;
}
