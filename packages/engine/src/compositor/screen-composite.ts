import type { SkImage, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import {
  areSizesEqual,
  intersectRects,
  type Rect,
  roundRectOut,
  unionRects,
} from "../geometry/rect";
import { clipCanvas, copyImage, type DrawCallback, recordPicture } from "../graphics/drawing";
import { renderImage } from "../graphics/images";
import type { PaintOperation } from "../paint/paint-operation";
import { TIME_SLICE_MS } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect, getClippedTileRect, getTileIndexes } from "../tiles/tile-grid";
import { catchTileReadError } from "../tiles/tile-read-error";
import type { TileSource } from "../tiles/tile-source";
import { LayerPreview } from "./layer-preview";
import { CachingCompositor } from "./caching-compositor";
import { Placeholder } from "./placeholder";
import { getChangedTileIndexes } from "./revision-diff";
import { TileImages } from "./tile-images";

/** From this many device pixels per artwork pixel, pixels are drawn as sharp squares. */
export const NEAREST_SAMPLING_MIN_SCALE = 4;

/** A stroke that is shown in part looks torn, so its frames may take longer than a time slice. */
const PAINT_TIME_SLICE_MS = 50;

/**
 * The composite that the canvas shows, as one image per tile position. Changes only mark positions
 * and notify; `recordPicture` does the compositing, one time slice per frame.
 */
export class ScreenComposite {
  private readonly listeners = new Set<() => void>();
  private readonly images: TileImages;
  private readonly placeholder: Placeholder;
  private readonly compositor: CachingCompositor;
  private readonly staleTileIndexes = new Set<number>();
  private readonly dirtyPaintRects = new Map<number, Rect>();
  /** Positions that show a stroke preview or lack an unreadable tile, until the next revision. */
  private readonly provisionalTileIndexes = new Set<number>();
  private revision: Revision;
  private operation: PaintOperation | null = null;
  private layerPreview: LayerPreview | null = null;

  constructor(
    private readonly tileCache: TileCache,
    revision: Revision,
    private readonly background: Background,
  ) {
    this.images = new TileImages(tileCache);
    this.placeholder = new Placeholder(tileCache.graphics);
    this.compositor = new CachingCompositor(tileCache, background);
    this.revision = { ...revision, layers: [] };
    this.showRevision(revision);
  }

  /** `listener` is called when a new picture is due. It must not record one synchronously. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Whether the last recorded picture was final. */
  get isCurrent(): boolean {
    if (this.layerPreview !== null) return this.layerPreview.isReady;
    return this.staleTileIndexes.size === 0 && this.dirtyPaintRects.size === 0;
  }

  /**
   * Returns the composite in artwork coordinates, for the caller to dispose. `viewScale` is in
   * device pixels per artwork pixel. Positions where no layer has a tile are not drawn.
   */
  recordPicture(viewScale: number): SkPicture {
    if (this.layerPreview === null) this.renderTiles();
    else this.layerPreview.renderPlanes(performance.now() + TIME_SLICE_MS);
    if (!this.isCurrent) this.notifyListeners();

    const isSmooth = viewScale < NEAREST_SAMPLING_MIN_SCALE;
    return recordPicture(this.tileCache.graphics, getCanvasRect(this.revision), (canvas) => {
      if (this.layerPreview?.isReady) {
        this.layerPreview.drawComposite(canvas, isSmooth);
      } else {
        this.placeholder.drawTiles(canvas, this.revision);
        this.images.drawImages(canvas, this.revision, isSmooth);
      }
    });
  }

  /** Shows what `draw` draws in place of the stale positions, until each is composited. */
  showPlaceholder(draw: DrawCallback): void {
    this.placeholder.setContent(this.revision, this.staleTileIndexes, draw);
    for (const tileIndex of this.staleTileIndexes) this.images.setImage(tileIndex, null);
  }

  /** Shows `revision` and ends any preview. */
  showRevision(revision: Revision): void {
    this.endPaintPreview();
    if (!areSizesEqual(this.revision, revision)) this.discardImages();
    const changedIndexes = getChangedTileIndexes(this.revision, revision);
    for (const tileIndex of changedIndexes) this.staleTileIndexes.add(tileIndex);
    this.revision = revision;
    this.endLayerPreview();
    this.notifyListeners();
  }

  showPaint(revision: Revision, operation: PaintOperation, dirtyRect: Rect): void {
    if (revision !== this.revision || operation.source !== this.operation?.source) {
      this.showRevision(revision);
    }
    this.operation = operation;
    const pixelRect = roundRectOut(dirtyRect);
    for (const tileIndex of getTileIndexes(revision, pixelRect)) {
      const rect = intersectRects(pixelRect, getClippedTileRect(revision, tileIndex));
      if (rect === null) continue;
      const previousRect = this.dirtyPaintRects.get(tileIndex) ?? rect;
      this.dirtyPaintRects.set(tileIndex, unionRects(previousRect, rect));
      this.provisionalTileIndexes.add(tileIndex);
    }
    this.notifyListeners();
  }

  showLayerContent(revision: Revision, layerId: string, draw: DrawCallback): void {
    if (revision !== this.revision || layerId !== this.layerPreview?.layerId) {
      this.showRevision(revision);
    }
    this.layerPreview ??= new LayerPreview(this.tileCache, revision, this.background, layerId);
    this.layerPreview.setContent(draw);
    this.notifyListeners();
  }

  dispose(): void {
    this.endPaintPreview();
    this.endLayerPreview();
    this.discardImages();
    this.compositor.dispose();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private discardImages(): void {
    this.images.deleteImages();
    this.placeholder.clearContent();
    this.staleTileIndexes.clear();
    this.revision = { ...this.revision, layers: [] };
  }

  private endPaintPreview(): void {
    for (const tileIndex of this.provisionalTileIndexes) this.staleTileIndexes.add(tileIndex);
    this.provisionalTileIndexes.clear();
    this.dirtyPaintRects.clear();
    this.operation = null;
  }

  private endLayerPreview(): void {
    const { layerPreview } = this;
    this.layerPreview = null;
    // The images predate the preview, so a committed edit would flash back to them.
    if (layerPreview?.isReady) {
      this.showPlaceholder((canvas) => layerPreview.drawComposite(canvas, true));
    }
    layerPreview?.dispose();
  }

  private renderTiles(): void {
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
