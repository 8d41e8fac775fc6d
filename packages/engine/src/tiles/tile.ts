/** Side length of a tile in pixels. */
export const TILE_SIZE = 256;

/** Reference to an immutable premultiplied raster image. The tile cache holds its pixels. */
export interface Tile {
  readonly id: string;
}

/** A sparse raster: tiles by tile index. A fully transparent tile is absent. */
export type Bitmap = ReadonlyMap<number, Tile>;
