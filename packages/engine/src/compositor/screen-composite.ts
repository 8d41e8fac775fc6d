import type { SkImage, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import { areSizesEqual, type Rect } from "../geometry/rect";
import { type DrawCallback, recordPicture } from "../graphics/drawing";
import type { PaintOperation } from "../paint/paint-operation";
import { TIME_SLICE_MS } from "../tasks/task";
import type { TileCache } from "../tiles/tile-cache";
import { getCanvasRect } from "../tiles/tile-grid";
import { LayerPreview, type PreviewTarget } from "./layer-preview";
import type { CompositeCache } from "./render-composite";
import { ScreenTiles } from "./screen-tiles";

/** From this many device pixels per artwork pixel, pixels are drawn as sharp squares. */
export const NEAREST_SAMPLING_MIN_SCALE = 4;

/** A change that takes longer than this to composite is shown in parts, at this interval. */
const MAX_FRAME_DELAY_MS = 500;

/**
 * The picture that the canvas shows. A change only marks positions and notifies, and each recording
 * then composites for one time slice.
 */
export class ScreenComposite implements CompositeCache {
  private readonly listeners = new Set<() => void>();
  private readonly tiles: ScreenTiles;
  private layerPreview: LayerPreview | null = null;
  /** When an incomplete picture is shown anyway. Null while no frame is being skipped. */
  private frameDeadlineMs: number | null = null;
  private viewScale = 1;

  constructor(
    private readonly tileCache: TileCache,
    private revision: Revision,
    private readonly background: Background,
  ) {
    this.tiles = new ScreenTiles(tileCache, background);
    this.tiles.setRevision(revision);
  }

  /** `listener` is called when a new picture is due. It must not record one synchronously. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Whether no compositing is pending. */
  get isCurrent(): boolean {
    return this.tiles.isCurrent && (this.layerPreview?.isReady ?? true);
  }

  /**
   * Returns the composite so far, in artwork coordinates, for the caller to dispose. `viewScale` is
   * in device pixels per artwork pixel. Positions where no layer has a tile are not drawn.
   */
  recordPicture(viewScale: number): SkPicture {
    this.renderSlice();
    return this.recordImages(viewScale);
  }

  /** Like `recordPicture`, but returns null until a change can be shown all at once. */
  recordNextFrame(viewScale: number): SkPicture | null {
    this.viewScale = viewScale;
    this.renderSlice();
    if (!this.isCurrent && this.tiles.paintSource === null) {
      this.frameDeadlineMs ??= performance.now() + MAX_FRAME_DELAY_MS;
      if (performance.now() < this.frameDeadlineMs) return null;
    }
    this.frameDeadlineMs = null;
    return this.recordImages(viewScale);
  }

  findImage(revision: Revision, background: Background, tileIndex: number): SkImage | null {
    return background === this.background ? this.tiles.findImage(revision, tileIndex) : null;
  }

  /** Shows what `draw` draws in place of the pending positions, until each is composited. */
  showPlaceholder(draw: DrawCallback): void {
    this.tiles.setPlaceholder(draw);
    this.frameDeadlineMs = performance.now();
  }

  /** Shows `revision` and ends any preview. */
  showRevision(revision: Revision): void {
    const shownPreview = this.getShownPreview();
    // The previous picture cannot stay on a canvas of another size.
    if (!areSizesEqual(this.revision, revision)) this.frameDeadlineMs = performance.now();
    this.revision = revision;
    this.tiles.setRevision(revision);
    // The tiles predate the preview, so a committed edit would flash back to them.
    if (shownPreview !== null) {
      this.tiles.setPlaceholder(
        (canvas) => shownPreview.drawComposite(canvas, true),
        shownPreview.tileIndexes,
      );
    }
    this.disposeLayerPreview();
    this.notifyListeners();
  }

  showPaint(revision: Revision, operation: PaintOperation, dirtyRect: Rect): void {
    if (revision !== this.revision || operation.source !== this.tiles.paintSource) {
      this.showRevision(revision);
    }
    this.tiles.setPaint(operation, dirtyRect);
    this.notifyListeners();
  }

  showLayerContent(revision: Revision, layerId: string, draw: DrawCallback): void {
    this.getLayerPreview(revision, { layerId, property: "content" }).setContent(draw);
    this.notifyListeners();
  }

  showLayerOpacity(revision: Revision, layerId: string, opacity: number): void {
    this.getLayerPreview(revision, { layerId, property: "opacity" }).setOpacity(opacity);
    this.notifyListeners();
  }

  dispose(): void {
    this.disposeLayerPreview();
    this.tiles.dispose();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private getLayerPreview(revision: Revision, target: PreviewTarget): LayerPreview {
    if (revision !== this.revision || !this.layerPreview?.hasTarget(target))
      this.showRevision(revision);
    const { tileCache, background, viewScale } = this;
    this.layerPreview ??= new LayerPreview(tileCache, revision, {
      ...target,
      background,
      viewScale,
    });
    return this.layerPreview;
  }

  private getShownPreview(): LayerPreview | null {
    return this.isCurrent ? this.layerPreview : null;
  }

  private disposeLayerPreview(): void {
    this.layerPreview?.dispose();
    this.layerPreview = null;
  }

  private renderSlice(): void {
    if (this.tiles.isCurrent) this.layerPreview?.renderPlanes(performance.now() + TIME_SLICE_MS);
    else this.tiles.renderTiles();
    if (!this.isCurrent) this.notifyListeners();
  }

  private recordImages(viewScale: number): SkPicture {
    const isSmooth = viewScale < NEAREST_SAMPLING_MIN_SCALE;
    const preview = this.getShownPreview();
    return recordPicture(this.tileCache.graphics, getCanvasRect(this.revision), (canvas) => {
      preview?.drawComposite(canvas, isSmooth);
      this.tiles.drawTiles(canvas, { isSmooth, excludedIndexes: preview?.tileIndexes });
    });
  }
}
