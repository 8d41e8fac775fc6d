import type { Point } from "../../geometry/point";
import { readImagePixels } from "../../graphics/images";
import { TILE_SIZE } from "../../tiles/tile";
import { getTileIndexes } from "../../tiles/tile-grid";
import type { StrokeTarget } from "../stroke-target";

/** Reads single pixels of the layer, converting each tile once. */
export class LayerSampler {
  private readonly tilePixels = new Map<number, Uint8Array | null>();

  constructor(private readonly target: StrokeTarget) {}

  /** Returns premultiplied RGBA bytes, or null where there is no tile. */
  readPixel(point: Point): Uint8Array | null {
    const x = Math.floor(point.x);
    const y = Math.floor(point.y);
    const [tileIndex] = getTileIndexes(this.target.size, { x, y, width: 1, height: 1 });
    if (tileIndex === undefined) return null;
    if (!this.tilePixels.has(tileIndex)) {
      const image = this.target.getTileImage(tileIndex);
      this.tilePixels.set(tileIndex, image && readImagePixels(this.target.graphics, image));
    }
    const offset = ((y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE)) * 4;
    return this.tilePixels.get(tileIndex)?.subarray(offset, offset + 4) ?? null;
  }
}
