import {
  ClipOp,
  type SkCanvas,
  type SkPicture,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { type DrawCallback, recordPicture } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getCanvasRect, getClippedTileRect } from "../tiles/tile-grid";

/** An approximation of the composite, such as the thumbnail, for positions that are pending. */
export class Placeholder {
  private picture: SkPicture | null = null;
  private tileIndexes = new Set<number>();

  constructor(private readonly graphics: Graphics) {}

  setContent(size: Size, tileIndexes: readonly number[], draw: DrawCallback): void {
    this.clearContent();
    if (tileIndexes.length === 0) return;
    this.picture = recordPicture(this.graphics, getCanvasRect(size), draw);
    this.tileIndexes = new Set(tileIndexes);
  }

  clearContent(): void {
    this.picture?.dispose();
    this.picture = null;
    this.tileIndexes.clear();
  }

  deleteTile(tileIndex: number): void {
    this.tileIndexes.delete(tileIndex);
    if (this.tileIndexes.size === 0) this.clearContent();
  }

  drawTiles(canvas: SkCanvas, size: Size): void {
    if (this.picture === null) return;
    const pathBuilder = this.graphics.skia.PathBuilder.Make();
    for (const tileIndex of this.tileIndexes) {
      pathBuilder.addRect(getClippedTileRect(size, tileIndex));
    }
    const path = pathBuilder.build();
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, false);
    canvas.drawPicture(this.picture);
    canvas.restore();
    path.dispose();
    pathBuilder.dispose();
  }
}
