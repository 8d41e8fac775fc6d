import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { type CanvasGeometry, createRevisionMapping } from "../artwork/canvas-basis";
import type { Revision } from "../artwork/revision";
import type { Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import { createImageSource } from "../paint/tile-sources";
import { getCanvasRect, getTileIndexes } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { createCanvasMapping, getMappingMatrix, mapRect } from "./canvas-edit";

/**
 * `image` scaled to `sourceCanvas`, then moved by the crops, flips and rotations between that canvas
 * and `revision`. The caller disposes the image after the source's last use.
 */
export function createMappedImageSource(
  graphics: Graphics,
  revision: Revision,
  image: SkImage,
  sourceCanvas: Size & CanvasGeometry,
): TileSource {
  const mapping = createCanvasMapping(createRevisionMapping(sourceCanvas, revision));
  const sourceRect = getCanvasRect(sourceCanvas);
  const source = createImageSource(graphics, sourceCanvas, image, sourceRect);
  return {
    tileIndexes: new Set(getTileIndexes(revision, mapRect(mapping, sourceRect))),
    drawTile(canvas, tileIndex) {
      canvas.concat(getMappingMatrix(mapping));
      source.drawTile(canvas, tileIndex);
    },
  };
}
