/** Side length of a tile in pixels. */
export const TILE_SIZE = 256;

export const TILE_BYTE_COUNT = TILE_SIZE * TILE_SIZE * 4;

/** Reference to an immutable premultiplied raster image. The tile cache holds its pixels. */
export interface Tile {
  readonly id: string;
}

/** A sparse raster: tiles by tile index. A fully transparent tile is absent. */
export type Bitmap = ReadonlyMap<number, Tile>;
