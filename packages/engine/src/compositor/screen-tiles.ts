import type { SkCanvas, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import {
  areSizesEqual,
  intersectRects,
  type Rect,
  roundRectOut,
  unionRects,
} from "../geometry/rect";
import { clipCanvas, copyImage, type DrawCallback } from "../graphics/drawing";
import { renderImage } from "../graphics/images";
import type { PaintOperation } from "../paint/paint-operation";
import { TIME_SLICE_MS } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";
import { catchTileReadError } from "../tiles/tile-read-error";
import type { TileSource } from "../tiles/tile-source";
import { CachingCompositor } from "./caching-compositor";
import { Placeholder } from "./placeholder";
import { getChangedTileIndexes } from "./revision-diff";
import { TileImages, type TileDrawOptions } from "./tile-images";
import { sortByResidency } from "./tile-order";

/** A stroke that is shown in part looks torn, so its frames may take longer than a time slice. */
const PAINT_TIME_SLICE_MS = 50;

/** The full-resolution composite of a revision and a stroke, as one image per tile position. */
export class ScreenTiles {
  private readonly images: TileImages;
  private readonly placeholder: Placeholder;
  private readonly compositor: CachingCompositor;
  private readonly staleTileIndexes = new Set<number>();
  private readonly dirtyPaintRects = new Map<number, Rect>();
  /** Positions that show a stroke preview or lack an unreadable tile, until the next revision. */
  private readonly provisionalTileIndexes = new Set<number>();
  private revision: Revision = { width: 0, height: 0, layers: [] };
  private operation: PaintOperation | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly background: Background,
  ) {
    this.images = new TileImages(tileCache);
    this.placeholder = new Placeholder(tileCache.graphics);
    this.compositor = new CachingCompositor(tileCache, background);
  }

  get isCurrent(): boolean {
    return this.staleTileIndexes.size === 0 && this.dirtyPaintRects.size === 0;
  }

  /** The source of the stroke that is shown. */
  get paintSource(): TileSource | null {
    return this.operation?.source ?? null;
  }

  /** Returns null unless the position holds the exact composite of `revision`. */
  findImage(revision: Revision, tileIndex: number): SkImage | null {
    const isExact =
      revision.layers === this.revision.layers &&
      areSizesEqual(revision, this.revision) &&
      !this.staleTileIndexes.has(tileIndex) &&
      !this.provisionalTileIndexes.has(tileIndex);
    return isExact ? this.images.getImage(tileIndex) : null;
  }

  /** Also removes the stroke. */
  setRevision(revision: Revision): void {
    this.clearPaint();
    if (!areSizesEqual(this.revision, revision)) this.deleteImages();
    const changedIndexes = getChangedTileIndexes(this.revision, revision);
    for (const tileIndex of sortByResidency(this.tileCache, revision, changedIndexes)) {
      this.staleTileIndexes.add(tileIndex);
    }
    this.revision = revision;
  }

  setPaint(operation: PaintOperation, dirtyRect: Rect): void {
    this.operation = operation;
    const pixelRect = roundRectOut(dirtyRect);
    for (const tileIndex of getTileIndexes(this.revision, pixelRect)) {
      const rect = intersectRects(pixelRect, getClippedTileRect(this.revision, tileIndex));
      if (rect === null) continue;
      const previousRect = this.dirtyPaintRects.get(tileIndex) ?? rect;
      this.dirtyPaintRects.set(tileIndex, unionRects(previousRect, rect));
      this.provisionalTileIndexes.add(tileIndex);
    }
  }

  /** Replaces the stale positions, or those of them in `coveredIndexes`, until each is composited. */
  setPlaceholder(
    draw: DrawCallback,
    coveredIndexes: ReadonlySet<number> = this.staleTileIndexes,
  ): void {
    const tileIndexes = [...this.staleTileIndexes].filter((index) => coveredIndexes.has(index));
    this.placeholder.setContent(this.revision, tileIndexes, draw);
    for (const tileIndex of tileIndexes) this.images.setImage(tileIndex, null);
  }

  /** Composites for one time slice, the stroke first. */
  renderTiles(): void {
    const startMs = performance.now();
    if (this.operation !== null) {
      const drawTile = this.compositor.createPaintDrawer(this.revision, this.operation);
      for (const [tileIndex, dirtyRect] of this.dirtyPaintRects) {
        this.updateImage(tileIndex, () => this.renderPaintedTile(tileIndex, dirtyRect, drawTile));
        if (performance.now() - startMs > PAINT_TIME_SLICE_MS) return;
      }
    }
    for (const tileIndex of this.staleTileIndexes) {
      this.updateImage(tileIndex, () => this.compositor.renderTile(this.revision, tileIndex));
      if (performance.now() - startMs > TIME_SLICE_MS) return;
    }
  }

  drawTiles(canvas: SkCanvas, options: TileDrawOptions): void {
    this.placeholder.drawTiles(canvas, this.revision);
    this.images.drawImages(canvas, this.revision, options);
  }

  dispose(): void {
    this.clearPaint();
    this.deleteImages();
    this.compositor.dispose();
  }

  private deleteImages(): void {
    this.images.deleteImages();
    this.placeholder.clearContent();
    this.staleTileIndexes.clear();
    this.revision = { ...this.revision, layers: [] };
  }

  private clearPaint(): void {
    for (const tileIndex of this.provisionalTileIndexes) this.staleTileIndexes.add(tileIndex);
    this.provisionalTileIndexes.clear();
    this.dirtyPaintRects.clear();
    this.operation = null;
  }

  private renderPaintedTile(
    tileIndex: number,
    dirtyRect: Rect,
    drawTile: TileSource["drawTile"],
  ): SkImage {
    const { graphics } = this.tileCache;
    const tileRect = getClippedTileRect(this.revision, tileIndex);
    const backgroundColor = graphics.skia.Color(this.background);
    const previousImage = this.images.getImage(tileIndex);
    return renderImage(graphics, tileRect, (canvas) => {
      if (previousImage === null) canvas.clear(backgroundColor);
      else copyImage(graphics, canvas, previousImage);
      canvas.translate(-tileRect.x, -tileRect.y);
      clipCanvas(canvas, this.staleTileIndexes.has(tileIndex) ? tileRect : dirtyRect);
      canvas.clear(backgroundColor);
      drawTile(canvas, tileIndex);
    });
  }

  private updateImage(tileIndex: number, renderTile: () => SkImage | null): void {
    catchTileReadError(
      () => this.images.setImage(tileIndex, renderTile()),
      () => {
        this.images.setImage(tileIndex, null);
        this.provisionalTileIndexes.add(tileIndex);
      },
    );
    this.staleTileIndexes.delete(tileIndex);
    this.dirtyPaintRects.delete(tileIndex);
    this.placeholder.deleteTile(tileIndex);
  }
}
