import type { SkCanvas, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import { getLayer, isolateLayer, type Layer, type Revision } from "../artwork/revision";
import { getReductionFactor, reduceImage } from "../graphics/downscale";
import {
  clipCanvas,
  type Drawable,
  type DrawCallback,
  drawGroup,
  recordPicture,
} from "../graphics/drawing";
import { TILE_BYTE_COUNT } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getAllTileIndexes, getCanvasRect } from "../tiles/tile-grid";
import { catchTileReadError } from "../tiles/tile-read-error";
import { compositeLayers } from "./composite-layers";
import { hasVisibleTile, renderCompositeTile } from "./render-composite";
import { splitLayers } from "./split-layers";
import { TileImages } from "./tile-images";
import { sortByResidency } from "./tile-order";

/** The share of the tile budget that the planes may take before their resolution is halved. */
const MAX_BUDGET_FRACTION = 1 / 3;

/** Planes follow a zoomed-out view only this far, since it can be zoomed in during the preview. */
const MIN_SCREEN_SCALE = 1 / 2;

/** What changes during a preview. */
export interface PreviewTarget {
  readonly layerId: string;
  readonly property: "content" | "opacity";
}

interface LayerPreviewOptions extends PreviewTarget {
  readonly background: Background;
  /** In device pixels per artwork pixel. */
  readonly viewScale: number;
}

/** Layers that are composited in advance into one set of images. */
interface Plane {
  readonly revision: Revision;
  readonly background: Background;
}

/**
 * Shows a revision while one layer's content or opacity changes. Nothing is rasterized at a change:
 * the GPU blends the layer with the planes at screen resolution.
 */
export class LayerPreview {
  /** The positions that can change, and the only ones that the planes cover. */
  readonly tileIndexes: ReadonlySet<number>;
  private readonly belowPlane: Plane;
  private readonly abovePlane: Plane;
  private readonly planesByLayerId = new Map<string, Plane>();
  private readonly planeImages = new Map<Plane, TileImages>();
  private readonly pendingTiles: { readonly plane: Plane; readonly tileIndex: number }[];
  private readonly reductionFactor: number;
  private middleLayers: readonly Layer[];
  private content: SkPicture | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly revision: Revision,
    private readonly options: LayerPreviewOptions,
  ) {
    const { layerId, property, background, viewScale } = options;
    const isContentPreview = property === "content";
    const { below, middleLayers, above } = splitLayers(revision, layerId);
    this.belowPlane = { revision: below, background };
    this.abovePlane = { revision: above, background: "transparent" };
    this.middleLayers = middleLayers;
    for (const { id, visible } of middleLayers) {
      if (!visible || (isContentPreview && id === layerId)) continue;
      this.planesByLayerId.set(id, {
        revision: isolateLayer(revision, id),
        background: "transparent",
      });
    }

    const tileIndexes = isContentPreview
      ? getAllTileIndexes(revision)
      : [...getLayer(revision, layerId).bitmap.keys()];
    this.tileIndexes = new Set(tileIndexes);
    const planes = [this.belowPlane, this.abovePlane, ...this.planesByLayerId.values()];
    this.pendingTiles = sortByResidency(tileCache, revision, tileIndexes).flatMap((tileIndex) =>
      planes
        .filter((plane) => hasVisibleTile(plane.revision, tileIndex))
        .map((plane) => ({ plane, tileIndex })),
    );
    const maxByteCount = tileCache.budgetBytes * MAX_BUDGET_FRACTION;
    const budgetScale = Math.sqrt(maxByteCount / (this.pendingTiles.length * TILE_BYTE_COUNT));
    const screenScale = Math.max(viewScale, MIN_SCREEN_SCALE);
    this.reductionFactor = getReductionFactor(Math.min(1, budgetScale, screenScale));
  }

  get isReady(): boolean {
    return this.pendingTiles.length === 0;
  }

  hasTarget({ layerId, property }: PreviewTarget): boolean {
    return layerId === this.options.layerId && property === this.options.property;
  }

  setContent(draw: DrawCallback): void {
    const content = recordPicture(this.tileCache.graphics, getCanvasRect(this.revision), draw);
    this.content?.dispose();
    this.content = content;
  }

  setOpacity(opacity: number): void {
    this.middleLayers = this.middleLayers.map((layer) =>
      layer.id === this.options.layerId ? { ...layer, opacity } : layer,
    );
  }

  /** Composites plane tiles until none is left or `performance.now()` passes `deadlineMs`. */
  renderPlanes(deadlineMs: number): void {
    const { tileCache, reductionFactor } = this;
    do {
      const pendingTile = this.pendingTiles.shift();
      if (pendingTile === undefined) return;
      const { plane, tileIndex } = pendingTile;
      catchTileReadError(() => {
        const image = renderCompositeTile(tileCache, plane.revision, { ...plane, tileIndex });
        const reducedImage = image && reduceImage(tileCache.graphics, image, reductionFactor);
        this.getPlaneImages(plane).setImage(tileIndex, reducedImage);
      });
    } while (performance.now() < deadlineMs);
  }

  /** Draws only the background outside `tileIndexes`. */
  drawComposite(canvas: SkCanvas, isSmooth: boolean): void {
    const { graphics } = this.tileCache;
    const bounds = getCanvasRect(this.revision);
    clipCanvas(canvas, bounds);
    // The group keeps blend modes from mixing with the checkerboard under the artwork.
    drawGroup(graphics, canvas, { bounds }, () => {
      canvas.drawColor(graphics.skia.Color(this.options.background));
      this.getPlaneImages(this.belowPlane).drawImages(canvas, this.revision, { isSmooth });
      compositeLayers(graphics, canvas, {
        layers: this.middleLayers,
        bounds,
        getDrawable: (layer) => this.getDrawable(canvas, layer, isSmooth),
      });
      this.getPlaneImages(this.abovePlane).drawImages(canvas, this.revision, { isSmooth });
    });
  }

  dispose(): void {
    this.content?.dispose();
    for (const images of this.planeImages.values()) images.deleteImages();
  }

  private getDrawable(canvas: SkCanvas, layer: Layer, isSmooth: boolean): Drawable {
    const plane = this.planesByLayerId.get(layer.id);
    const bounds = getCanvasRect(this.revision);
    return (style) => {
      drawGroup(this.tileCache.graphics, canvas, { ...style, bounds }, () => {
        if (plane) this.getPlaneImages(plane).drawImages(canvas, this.revision, { isSmooth });
        else if (this.content) canvas.drawPicture(this.content);
      });
    };
  }

  private getPlaneImages(plane: Plane): TileImages {
    const images =
      this.planeImages.get(plane) ?? new TileImages(this.tileCache, this.reductionFactor);
    this.planeImages.set(plane, images);
    return images;
  }
}
