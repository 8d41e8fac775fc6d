import { BlendMode, type SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import { getLayer, isLayerHidden, type Revision } from "../artwork/revision";
import type { Rect } from "../geometry/rect";
import { clipCanvas, drawGroup, drawImage, type DrawStyle } from "../graphics/drawing";
import type { Tile } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getTileRect } from "../tiles/tile-grid";
import type { TileSource } from "../tiles/tile-source";
import type { PaintOperation } from "./paint-operation";

const PAINT_BLEND_MODES = {
  paint: BlendMode.SrcOver,
  erase: BlendMode.DstOut,
  multiply: BlendMode.Multiply,
};

/** The one place where selection, alpha lock, opacity and erasing meet a layer's pixels. */
class TilePainter {
  private readonly bounds: Rect;
  private readonly layerTile: Tile | undefined;
  private readonly maskTile: Tile | undefined;

  constructor(
    private readonly tileCache: TileCache,
    private readonly canvas: SkCanvas,
    revision: Revision,
    private readonly operation: PaintOperation,
    private readonly tileIndex: number,
  ) {
    this.bounds = getTileRect(revision, tileIndex);
    this.layerTile = getLayer(revision, operation.layerId).bitmap.get(tileIndex);
    this.maskTile = operation.selection?.get(tileIndex);
  }

  drawUnlocked(): void {
    const { mode, opacity } = this.operation;
    if (mode !== "replace") {
      this.drawLayer();
      this.blendSource(PAINT_BLEND_MODES[mode]);
    } else if (this.maskTile === undefined && opacity === 1) {
      this.drawSource();
    } else {
      // layer × (1 − coverage) + source × coverage
      this.drawLayer();
      this.blendThroughSelection(BlendMode.DstOut, () => this.drawWhite());
      this.blendSource(BlendMode.Plus);
    }
  }

  /** Source-atop, and modulation by an opaque color, both keep the destination's alpha exactly. */
  drawAlphaLocked(): void {
    const { mode } = this.operation;
    this.drawLayer();
    if (mode === "paint") {
      this.blendSource(BlendMode.SrcATop);
    } else if (mode === "multiply") {
      this.drawGroup({ blendMode: BlendMode.Modulate }, () => {
        this.drawWhite();
        this.blendSource(BlendMode.SrcOver);
      });
    } else if (mode === "replace") {
      this.drawGroup({ blendMode: BlendMode.SrcATop, isOpaque: true }, () => this.drawUnlocked());
    }
  }

  /** Always the first draw on a transparent buffer, so it copies instead of blending. */
  drawLayer(): void {
    this.drawTile(this.layerTile, BlendMode.Src);
  }

  private blendSource(blendMode: BlendMode): void {
    const { source, opacity } = this.operation;
    if (source.blendTile === undefined || this.maskTile !== undefined) {
      this.blendThroughSelection(blendMode, () => this.drawSource());
    } else {
      this.drawInChangedRect(() =>
        source.blendTile?.(this.canvas, this.tileIndex, { blendMode, opacity }),
      );
    }
  }

  private blendThroughSelection(blendMode: BlendMode, draw: () => void): void {
    this.drawInChangedRect(() => {
      this.drawGroup({ blendMode, opacity: this.operation.opacity }, () => {
        draw();
        this.drawTile(this.maskTile, BlendMode.DstIn);
      });
    });
  }

  private drawInChangedRect(draw: () => void): void {
    this.canvas.save();
    clipCanvas(this.canvas, this.operation.source.getChangedRect?.(this.tileIndex) ?? this.bounds);
    draw();
    this.canvas.restore();
  }

  private drawSource(): void {
    const saveCount = this.canvas.save();
    this.operation.source.drawTile(this.canvas, this.tileIndex);
    this.canvas.restoreToCount(saveCount);
  }

  private drawWhite(): void {
    this.canvas.drawColor(this.tileCache.graphics.skia.Color("white"));
  }

  private drawTile(tile: Tile | undefined, blendMode?: BlendMode): void {
    if (tile === undefined) return;
    const image = this.tileCache.getImage(tile);
    drawImage(this.tileCache.graphics, this.canvas, image, { origin: this.bounds, blendMode });
  }

  private drawGroup(style: DrawStyle, draw: () => void): void {
    drawGroup(this.tileCache.graphics, this.canvas, { ...style, bounds: this.bounds }, draw);
  }
}

/**
 * Returns the layer's pixels as `operation` leaves them. `tileIndexes` holds the tiles that can
 * change, and `drawTile` accepts any tile.
 */
export function createPaintedSource(
  tileCache: TileCache,
  revision: Revision,
  operation: PaintOperation,
): TileSource {
  const { source, mode, selection } = operation;
  const layer = getLayer(revision, operation.layerId);
  const isHidden = isLayerHidden(revision, layer.id);

  function canChangeTile(tileIndex: number): boolean {
    if (isHidden || operation.opacity === 0) return false;
    if (selection !== null && !selection.has(tileIndex)) return false;
    if (layer.alphaLock && mode === "erase") return false;
    return layer.bitmap.has(tileIndex) || (!layer.alphaLock && mode !== "erase");
  }

  const canLowerAlpha = mode === "erase" || mode === "replace";
  const tileIndexes = new Set([...source.tileIndexes].filter(canChangeTile));
  return {
    tileIndexes,
    drawTile(canvas, tileIndex) {
      const painter = new TilePainter(tileCache, canvas, revision, operation, tileIndex);
      if (!tileIndexes.has(tileIndex)) painter.drawLayer();
      else if (layer.alphaLock) painter.drawAlphaLocked();
      else painter.drawUnlocked();
    },
    canBeTransparent: (tileIndex) => canLowerAlpha || !layer.bitmap.has(tileIndex),
    getTileKey(tileIndex) {
      const sourceKey = source.getTileKey?.(tileIndex) ?? tileIndex;
      return [layer.bitmap.get(tileIndex)?.id, selection?.get(tileIndex)?.id, sourceKey].join();
    },
  };
}
