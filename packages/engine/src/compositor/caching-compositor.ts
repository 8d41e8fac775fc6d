import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Layer, Revision } from "../artwork/revision";
import { copyImage, type Drawable, drawGroup } from "../graphics/drawing";
import { renderImage } from "../graphics/images";
import type { PaintOperation } from "../paint/paint-operation";
import { createPaintedSource } from "../paint/painted-source";
import type { TileCache } from "../tiles/tile-cache";
import { getClippedTileRect, getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import { compositeLayers, createTileDrawables } from "./composite-layers";
import { PartialComposite } from "./partial-composite";
import { renderCompositeTile } from "./render-composite";
import { type LayerSplit, splitLayers } from "./split-layers";

/**
 * Caches what is below and above the layer being painted, so that the cost of a stroke does not
 * grow with the number of layers.
 */
export class CachingCompositor {
  private readonly belowComposite: PartialComposite;
  private readonly aboveComposite: PartialComposite;
  private paintedLayerId: string | null = null;
  private splitsByRevision = new WeakMap<Revision, LayerSplit>();

  constructor(
    private readonly tileCache: TileCache,
    private readonly background: Background,
  ) {
    this.belowComposite = new PartialComposite(tileCache, background);
    this.aboveComposite = new PartialComposite(tileCache, "transparent");
  }

  /** Returns a function that composites an uncommitted operation over the artwork's background. */
  createPaintDrawer(revision: Revision, operation: PaintOperation): TileSource["drawTile"] {
    const { graphics } = this.tileCache;
    const { below, middleLayers, above } = this.getLayerSplit(revision, operation.layerId);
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

      const belowImage = this.belowComposite.getImage(below, tileIndex);
      if (belowImage !== null) copyImage(graphics, canvas, belowImage, bounds);
      compositeLayers(graphics, canvas, { layers: middleLayers, bounds, getDrawable });
      const aboveImage = this.aboveComposite.getImage(above, tileIndex);
      if (aboveImage !== null) canvas.drawImage(aboveImage, bounds.x, bounds.y);
    };
  }

  /**
   * Equals renderCompositeTile bit for bit. It resumes from the cached lower layers, but not from
   * the upper ones, whose rounding depends on the order of blending.
   */
  renderTile(revision: Revision, tileIndex: number): SkImage | null {
    const { tileCache, background } = this;
    const paintedLayer = revision.layers.find(({ id }) => id === this.paintedLayerId);
    const below = paintedLayer && this.getLayerSplit(revision, paintedLayer.id).below;
    const belowImage = below && this.belowComposite.findImage(below, tileIndex);
    if (!belowImage) return renderCompositeTile(tileCache, revision, { background, tileIndex });

    const bounds = getClippedTileRect(revision, tileIndex);
    return renderImage(tileCache.graphics, bounds, (canvas) => {
      copyImage(tileCache.graphics, canvas, belowImage);
      canvas.translate(-bounds.x, -bounds.y);
      compositeLayers(tileCache.graphics, canvas, {
        layers: revision.layers.slice(below.layers.length),
        bounds,
        getDrawable: createTileDrawables(tileCache, canvas, revision, tileIndex),
      });
    });
  }

  dispose(): void {
    this.belowComposite.dispose();
    this.aboveComposite.dispose();
  }

  /** Memoized, because a partial composite compares every layer when its revision is a new object. */
  private getLayerSplit(revision: Revision, layerId: string): LayerSplit {
    if (layerId !== this.paintedLayerId) this.splitsByRevision = new WeakMap();
    this.paintedLayerId = layerId;
    const split = this.splitsByRevision.get(revision) ?? splitLayers(revision, layerId);
    this.splitsByRevision.set(revision, split);
    return split;
  }
}
