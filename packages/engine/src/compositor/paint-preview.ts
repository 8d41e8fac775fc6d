import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Layer, Revision } from "../artwork/revision";
import { areSizesEqual } from "../geometry/rect";
import { type Drawable, drawGroup } from "../graphics/drawing";
import type { PaintOperation } from "../paint/paint-operation";
import { createPaintedSource } from "../paint/painted-source";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { compositeLayers, createTileDrawables } from "./composite-layers";
import { renderCompositeTile } from "./render-composite";
import { getChangedTileIndexes } from "./revision-diff";
import { splitLayers } from "./split-layers";
import { TileImages } from "./tile-images";

/** 12 MiB, and five times the tiles under the largest brush. */
const MAX_CACHED_TILE_COUNT = 48;

/** The composite of some of the layers, computed on demand for the most recent positions. */
class PartialComposite {
  readonly images: TileImages;
  private revision: Revision | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly background: Background,
  ) {
    this.images = new TileImages(tileCache);
  }

  drawTile(canvas: SkCanvas, revision: Revision, tileIndex: number): void {
    this.invalidateTiles(revision);
    if (this.images.getImage(tileIndex) === null) this.renderTile(revision, tileIndex);
    const image = this.images.getImage(tileIndex);
    const { x, y } = getTileRect(revision, tileIndex);
    if (image !== null) canvas.drawImage(image, x, y);
  }

  private invalidateTiles(revision: Revision): void {
    const previous = this.revision;
    if (previous === revision) return;
    this.revision = revision;
    const staleIndexes =
      previous !== null && areSizesEqual(previous, revision)
        ? getChangedTileIndexes(previous, revision)
        : this.images.getTileIndexes();
    for (const tileIndex of staleIndexes) this.images.setImage(tileIndex, null);
  }

  private renderTile(revision: Revision, tileIndex: number): void {
    const options = { background: this.background, tileIndex };
    this.images.setImage(tileIndex, renderCompositeTile(this.tileCache, revision, options));
    const evictedIndexes = this.images.getTileIndexes().slice(0, -MAX_CACHED_TILE_COUNT);
    for (const evictedIndex of evictedIndexes) this.images.setImage(evictedIndex, null);
  }
}

/** Composites an uncommitted operation at a cost that does not grow with the number of layers. */
export class PaintPreview {
  private readonly belowComposite: PartialComposite;
  private readonly aboveComposite: PartialComposite;

  constructor(
    private readonly tileCache: TileCache,
    background: Background,
  ) {
    this.belowComposite = new PartialComposite(tileCache, background);
    this.aboveComposite = new PartialComposite(tileCache, "transparent");
  }

  /** Returns a function that composites one position over the artwork's background. */
  createTileDrawer(revision: Revision, operation: PaintOperation): TileSource["drawTile"] {
    const { graphics } = this.tileCache;
    const { below, middleLayers, above } = splitLayers(revision, operation.layerId);
    const paintedSource = createPaintedSource(this.tileCache, revision, operation);

    return (canvas, tileIndex) => {
      const bounds = getTileRect(revision, tileIndex);
      const getTileDrawable = createTileDrawables(this.tileCache, canvas, revision, tileIndex);

      function getDrawable(layer: Layer): Drawable | null {
        if (layer.id !== operation.layerId) return getTileDrawable(layer);
        return (style) => {
          drawGroup(graphics, canvas, { ...style, bounds }, () => {
            paintedSource.drawTile(canvas, tileIndex);
          });
        };
      }

      this.belowComposite.drawTile(canvas, below, tileIndex);
      compositeLayers(graphics, canvas, { layers: middleLayers, bounds, getDrawable });
      this.aboveComposite.drawTile(canvas, above, tileIndex);
    };
  }

  dispose(): void {
    this.belowComposite.images.deleteImages();
    this.aboveComposite.images.deleteImages();
  }
}
