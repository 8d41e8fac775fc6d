import type { SkCanvas, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import { isolateLayer, type Layer, type Revision } from "../artwork/revision";
import { reduceImage } from "../graphics/downscale";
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

/** The share of the tile budget that the planes may take before their resolution is halved. */
const MAX_BUDGET_FRACTION = 1 / 3;

/** Layers that are composited in advance into one set of images. */
interface Plane {
  readonly revision: Revision;
  readonly background: Background;
}

/**
 * Shows a revision with one layer's content replaced by recorded drawing commands. Nothing is
 * rasterized when that content changes: the GPU blends it with the planes at screen resolution.
 */
export class LayerPreview {
  private readonly belowPlane: Plane;
  private readonly abovePlane: Plane;
  private readonly middleLayers: readonly Layer[];
  private readonly middlePlanes = new Map<Layer, Plane>();
  private readonly planeImages = new Map<Plane, TileImages>();
  private readonly pendingTiles: { readonly plane: Plane; readonly tileIndex: number }[];
  private readonly reductionFactor: number;
  private content: SkPicture | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly revision: Revision,
    private readonly background: Background,
    readonly layerId: string,
  ) {
    const { below, middleLayers, above } = splitLayers(revision, layerId);
    this.belowPlane = { revision: below, background };
    this.abovePlane = { revision: above, background: "transparent" };
    this.middleLayers = middleLayers;
    for (const layer of middleLayers.filter(({ id, visible }) => visible && id !== layerId)) {
      const layerRevision = isolateLayer(revision, layer.id);
      this.middlePlanes.set(layer, { revision: layerRevision, background: "transparent" });
    }

    const planes = [this.belowPlane, this.abovePlane, ...this.middlePlanes.values()];
    this.pendingTiles = planes.flatMap((plane) =>
      getAllTileIndexes(revision)
        .filter((tileIndex) => hasVisibleTile(plane.revision, tileIndex))
        .map((tileIndex) => ({ plane, tileIndex })),
    );
    const maxByteCount = tileCache.budgetBytes * MAX_BUDGET_FRACTION;
    const excessRatio = Math.max(1, (this.pendingTiles.length * TILE_BYTE_COUNT) / maxByteCount);
    this.reductionFactor = 2 ** Math.ceil(Math.log2(Math.sqrt(excessRatio)));
  }

  get isReady(): boolean {
    return this.pendingTiles.length === 0;
  }

  setContent(draw: DrawCallback): void {
    const content = recordPicture(this.tileCache.graphics, getCanvasRect(this.revision), draw);
    this.content?.dispose();
    this.content = content;
  }

  /** Composites plane tiles until none is left or `performance.now()` passes `deadlineMs`. */
  renderPlanes(deadlineMs: number): void {
    const { tileCache, reductionFactor } = this;
    do {
      const pendingTile = this.pendingTiles.pop();
      if (pendingTile === undefined) return;
      const { plane, tileIndex } = pendingTile;
      catchTileReadError(() => {
        const image = renderCompositeTile(tileCache, plane.revision, { ...plane, tileIndex });
        const reducedImage = image && reduceImage(tileCache.graphics, image, reductionFactor);
        this.getPlaneImages(plane).setImage(tileIndex, reducedImage);
      });
    } while (performance.now() < deadlineMs);
  }

  drawComposite(canvas: SkCanvas, isSmooth: boolean): void {
    const { graphics } = this.tileCache;
    const bounds = getCanvasRect(this.revision);
    clipCanvas(canvas, bounds);
    // The group keeps blend modes from mixing with the checkerboard under the artwork.
    drawGroup(graphics, canvas, { bounds }, () => {
      canvas.drawColor(graphics.skia.Color(this.background));
      this.getPlaneImages(this.belowPlane).drawImages(canvas, this.revision, isSmooth);
      compositeLayers(graphics, canvas, {
        layers: this.middleLayers,
        bounds,
        getDrawable: (layer) => this.getDrawable(canvas, layer, isSmooth),
      });
      this.getPlaneImages(this.abovePlane).drawImages(canvas, this.revision, isSmooth);
    });
  }

  dispose(): void {
    this.content?.dispose();
    for (const images of this.planeImages.values()) images.deleteImages();
  }

  private getDrawable(canvas: SkCanvas, layer: Layer, isSmooth: boolean): Drawable {
    const plane = this.middlePlanes.get(layer);
    const bounds = getCanvasRect(this.revision);
    return (style) => {
      drawGroup(this.tileCache.graphics, canvas, { ...style, bounds }, () => {
        if (plane) this.getPlaneImages(plane).drawImages(canvas, this.revision, isSmooth);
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
