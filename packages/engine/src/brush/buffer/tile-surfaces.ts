import type { SkCanvas, SkSurface } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Rect, Size } from "../../geometry/rect";
import type { Graphics } from "../../graphics/graphics";
import { TILE_SIZE } from "../../tiles/tile";
import { getTileRect } from "../../tiles/tile-grid";

/** 16 MiB of surfaces. */
const MAX_POOL_SIZE = 64;
const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

// On the phone, a canvas retains its disposed surface until garbage collection, so strokes reuse them.
const surfacePools = new WeakMap<Graphics, SkSurface[]>();

export interface TileSurface {
  readonly surface: SkSurface;
  /** Takes artwork coordinates. */
  readonly canvas: SkCanvas;
  readonly rect: Rect;
}

export function clearTile({ canvas }: TileSurface): void {
  canvas.clear(TRANSPARENT);
}

/** Draws the tile's current pixels at its position in the artwork. */
export function drawTileSurface(canvas: SkCanvas, { surface, rect }: TileSurface): void {
  const image = surface.makeImageSnapshot();
  canvas.drawImage(image, rect.x, rect.y);
  image.dispose();
}

/** A sparse, mutable raster the size of the artwork, allocated one tile at a time. */
export class TileSurfaces {
  private readonly tiles = new Map<number, TileSurface>();
  private readonly pool: SkSurface[];

  constructor(
    readonly graphics: Graphics,
    private readonly size: Size,
    /** Draws what a tile holds before it is first used. */
    private readonly initializeTile?: (tile: TileSurface, tileIndex: number) => void,
  ) {
    this.pool = surfacePools.get(graphics) ?? [];
    surfacePools.set(graphics, this.pool);
  }

  getTile(tileIndex: number): TileSurface {
    return this.tiles.get(tileIndex) ?? this.createTile(tileIndex);
  }

  dispose(): void {
    for (const { surface, canvas } of this.tiles.values()) {
      canvas.restore();
      if (this.pool.length < MAX_POOL_SIZE) this.pool.push(surface);
      else surface.dispose();
    }
    this.tiles.clear();
  }

  private createTile(tileIndex: number): TileSurface {
    const surface = this.pool.pop() ?? this.graphics.createSurface(TILE_SIZE, TILE_SIZE);
    const tile = { surface, canvas: surface.getCanvas(), rect: getTileRect(this.size, tileIndex) };
    clearTile(tile);
    tile.canvas.save();
    tile.canvas.translate(-tile.rect.x, -tile.rect.y);
    this.tiles.set(tileIndex, tile);
    this.initializeTile?.(tile, tileIndex);
    return tile;
  }
}
