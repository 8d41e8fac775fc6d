import {
  BlendMode,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { intersectRects, type Rect, type Size, unionRects } from "../../geometry/rect";
import { drawImage, type DrawStyle } from "../../graphics/drawing";
import { getTileIndexes } from "../../tiles/tile-grid";
import type { TileSource } from "../../tiles/tile-source";
import type { MaterialRenderer } from "../materials/material-renderer";
import { addRectToRegion } from "./dirty-region";
import { clearTile, type TileSurface, type TileSurfaces } from "./tile-surfaces";

/** The changed part of each tile, by tile index. */
type DirtyRects = Map<number, Rect>;

interface Checkpoint {
  /** Each tile as it was before its first change since the checkpoint. */
  readonly images: Map<number, SkImage>;
  readonly changedRects: DirtyRects;
}

/** How many checkpoints a buffer keeps. */
export const CHECKPOINT_COUNT = 2;

function addDirtyRect(dirtyRects: DirtyRects, tileIndex: number, rect: Rect): void {
  const dirtyRect = dirtyRects.get(tileIndex);
  dirtyRects.set(tileIndex, dirtyRect === undefined ? rect : unionRects(dirtyRect, rect));
}

function disposeCheckpoint(checkpoint: Checkpoint): void {
  for (const image of checkpoint.images.values()) image.dispose();
}

/** Holds one stroke apart from the layer, so that opacity and blending apply to it as a whole. */
export class StrokeBuffer implements TileSource {
  readonly tileIndexes = new Set<number>();
  private readonly changedRects: DirtyRects = new Map();
  private readonly unreportedRects: DirtyRects = new Map();
  private readonly unshadedRegions = new Map<number, Rect[]>();
  /** Newest first. */
  private readonly checkpoints: Checkpoint[] = [];

  constructor(
    readonly size: Size,
    readonly dabSurfaces: TileSurfaces,
    /** Null when dabs are drawn in their final colors. */
    private readonly material: MaterialRenderer | null,
  ) {}

  /** Records that `region`, in whole pixels, is about to change, and returns the tiles under it. */
  editTiles(region: readonly Rect[]): TileSurface[] {
    const tiles: TileSurface[] = [];
    for (const rect of region) {
      for (const tileIndex of getTileIndexes(this.size, rect)) {
        const tile = this.editTile(tileIndex, rect);
        if (!tiles.includes(tile)) tiles.push(tile);
      }
    }
    return tiles;
  }

  /** Returns what changed since the last call, as at most one rectangle per tile. */
  takeDirtyRects(): Rect[] {
    const rects = [...this.unreportedRects.values()];
    this.unreportedRects.clear();
    return rects;
  }

  getChangedRect(tileIndex: number): Rect | undefined {
    return this.changedRects.get(tileIndex);
  }

  addCheckpoint(): void {
    this.checkpoints.unshift({ images: new Map(), changedRects: new Map() });
    this.checkpoints.splice(CHECKPOINT_COUNT).forEach(disposeCheckpoint);
  }

  /** Returns the pixels to the oldest checkpoint that is kept, and drops every checkpoint. */
  restoreOldestCheckpoint(): void {
    for (const checkpoint of this.checkpoints.splice(0)) {
      for (const [tileIndex, image] of checkpoint.images) {
        const tile = this.dabSurfaces.getTile(tileIndex);
        clearTile(tile);
        tile.canvas.drawImage(image, tile.rect.x, tile.rect.y);
      }
      for (const [tileIndex, rect] of checkpoint.changedRects) this.markChanged(tileIndex, rect);
      disposeCheckpoint(checkpoint);
    }
  }

  drawTile(canvas: SkCanvas, tileIndex: number): void {
    this.blendTile(canvas, tileIndex, { blendMode: BlendMode.Src });
  }

  blendTile(canvas: SkCanvas, tileIndex: number, style: DrawStyle): void {
    const dabTile = this.dabSurfaces.getTile(tileIndex);
    const region = this.unshadedRegions.get(tileIndex);
    this.unshadedRegions.delete(tileIndex);
    if (region !== undefined) this.material?.shadeRegion(tileIndex, dabTile, region);
    const { surface, rect } = this.material?.shadedSurfaces.getTile(tileIndex) ?? dabTile;
    const image = surface.makeImageSnapshot();
    drawImage(this.dabSurfaces.graphics, canvas, image, { ...style, origin: rect });
    image.dispose();
  }

  dispose(): void {
    this.checkpoints.splice(0).forEach(disposeCheckpoint);
    this.dabSurfaces.dispose();
    this.material?.dispose();
  }

  private editTile(tileIndex: number, bounds: Rect): TileSurface {
    const tile = this.dabSurfaces.getTile(tileIndex);
    const rect = intersectRects(bounds, tile.rect) ?? tile.rect;
    this.markChanged(tileIndex, rect);
    const checkpoint = this.checkpoints[0];
    if (checkpoint !== undefined) {
      const { images, changedRects } = checkpoint;
      if (!images.has(tileIndex)) images.set(tileIndex, tile.surface.makeImageSnapshot());
      addDirtyRect(changedRects, tileIndex, rect);
    }
    return tile;
  }

  private markChanged(tileIndex: number, rect: Rect): void {
    this.tileIndexes.add(tileIndex);
    addDirtyRect(this.changedRects, tileIndex, rect);
    addDirtyRect(this.unreportedRects, tileIndex, rect);
    if (this.material === null) return;
    const region = this.unshadedRegions.get(tileIndex) ?? [];
    this.unshadedRegions.set(tileIndex, addRectToRegion(region, rect));
  }
}
