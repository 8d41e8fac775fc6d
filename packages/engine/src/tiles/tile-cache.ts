import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { EngineHost } from "../editor/engine-host";
import type { Graphics } from "../graphics/graphics";
import { decodeImage, renderImage } from "../graphics/images";
import { getArtworkPath, getTilePath } from "../storage/artwork-paths";
import { writeFile } from "../storage/write-file";
import { type Bitmap, type Tile, TILE_BYTE_COUNT, TILE_SIZE } from "./tile";
import { describeTileFile, isTileFileIntact, type TileFile } from "./tile-file";
import { TileReadError } from "./tile-read-error";

export const TILE_BUDGET_BYTES = 384 * 2 ** 20;

/** Unstored tiles cannot be evicted, so they are written once they exceed this budget share. */
const MAX_UNSTORED_FRACTION = 1 / 4;

/** The budget share of unstored tiles while writes fail. Composites and strokes need the rest. */
const MAX_UNWRITABLE_FRACTION = 1 / 2;

interface TileEntry {
  /** Weak, so that a tile lives exactly as long as some bitmap, anywhere, refers to it. */
  readonly reference: WeakRef<Tile>;
  /** Null until the tile is written. */
  file: TileFile | null;
  pendingWrite: Promise<void> | null;
}

/** Holds the pixels of one artwork's tiles within a byte budget, paging them to and from disk. */
export class TileCache {
  readonly graphics: Graphics;
  /** Called when a tile's file cannot be read, or does not match its checksum. */
  onTileDamaged?: () => void;
  private readonly entries = new Map<string, TileEntry>();
  /** Images that have no file yet. They stay pinned here while they are encoded. */
  private readonly unstoredImages = new Map<string, SkImage>();
  /** Evictable images, least recently used first. */
  private readonly storedImages = new Map<string, SkImage>();
  private reservedByteCount = 0;
  private pendingSpill: Promise<void> | null = null;
  /** Why the latest tile write failed, or null if it succeeded. */
  private writeError: unknown = null;

  constructor(
    private readonly host: EngineHost,
    private readonly artworkId: string,
    readonly budgetBytes = TILE_BUDGET_BYTES,
  ) {
    this.graphics = host.graphics;
  }

  get byteCount(): number {
    const imageCount = this.unstoredImages.size + this.storedImages.size;
    return imageCount * TILE_BYTE_COUNT + this.reservedByteCount;
  }

  /** Takes ownership of `image`. */
  addTile(image: SkImage): Tile {
    const tile = this.registerTile(this.host.createId(), null);
    this.evictToFit(TILE_BYTE_COUNT);
    this.unstoredImages.set(tile.id, image);
    // The next autosave or waitForCapacity call repeats a failed write and reports it.
    if (this.hasExcessUnstoredTiles()) this.waitForCapacity().catch(() => {});
    return tile;
  }

  /** Returns the tile whose pixels are in an existing file, without reading it. */
  addStoredTile(tileId: string, file: TileFile): Tile {
    return this.findTile(tileId) ?? this.registerTile(tileId, file);
  }

  /**
   * The image is borrowed: draw it before the next call to the cache, and do not dispose it. It is
   * transparent when the file is damaged. A failed read throws TileReadError.
   */
  getImage(tile: Tile): SkImage {
    const unstoredImage = this.unstoredImages.get(tile.id);
    if (unstoredImage !== undefined) return unstoredImage;
    const image = this.storedImages.get(tile.id) ?? this.loadImage(tile);
    this.storedImages.delete(tile.id);
    this.storedImages.set(tile.id, image);
    return image;
  }

  /** Whether `getImage` would return without reading a file. */
  isInMemory(tile: Tile): boolean {
    return this.storedImages.has(tile.id) || this.unstoredImages.has(tile.id);
  }

  isStored(tile: Tile): boolean {
    return this.getEntry(tile).file !== null;
  }

  getFile(tile: Tile): TileFile {
    const { file } = this.getEntry(tile);
    if (file === null) throw new Error(`tile ${tile.id} is not stored`);
    return file;
  }

  /** Writes the tile's file unless it exists. */
  async storeTile(tile: Tile): Promise<void> {
    if (this.isStored(tile)) return;
    const entry = this.getEntry(tile);
    entry.pendingWrite ??= this.writeTile(tile).finally(() => {
      entry.pendingWrite = null;
    });
    await entry.pendingWrite;
  }

  /** Back-pressure for operations that add many tiles. Rejects when a tile cannot be written. */
  async waitForCapacity(): Promise<void> {
    if (!this.hasExcessUnstoredTiles()) return;
    this.pendingSpill ??= this.spillTiles().finally(() => {
      this.pendingSpill = null;
    });
    await this.pendingSpill;
  }

  /**
   * For operations that cannot wait. Throws the error of the latest write if `tileCount` more tiles
   * could be neither written nor kept, since running out of memory would lose all unsaved work.
   */
  assertCapacity(tileCount: number): void {
    if (this.writeError === null) return;
    const byteCount = (this.unstoredImages.size + tileCount) * TILE_BYTE_COUNT;
    if (byteCount > this.budgetBytes * MAX_UNWRITABLE_FRACTION) throw this.writeError;
  }

  /** Counts pixels held elsewhere against the budget. A negative `byteCount` releases them. */
  reserveBytes(byteCount: number): void {
    this.reservedByteCount += byteCount;
    this.evictToFit(0);
  }

  /** Frees every image that can be read again, in response to a memory warning. */
  evictStoredTiles(): void {
    this.evictToFit(Infinity);
  }

  /** Frees the image of every stored tile that is not in `bitmaps`. It is read again if it is drawn. */
  evictTilesOutside(bitmaps: ReadonlySet<Bitmap>): void {
    const unusedImages = new Map(this.storedImages);
    for (const bitmap of bitmaps) {
      for (const { id } of bitmap.values()) unusedImages.delete(id);
    }
    for (const [tileId, image] of unusedImages) {
      image.dispose();
      this.storedImages.delete(tileId);
    }
  }

  /** Frees the tiles that the garbage collector has found unreachable. */
  deleteUnreferencedTiles(): void {
    for (const tileId of this.entries.keys()) {
      if (this.findTile(tileId) === undefined) this.deleteTile(tileId);
    }
  }

  getTileIds(): string[] {
    return [...this.entries.keys()];
  }

  /** Frees every image. A reader that is still running can page stored tiles in again. */
  async dispose(): Promise<void> {
    await this.pendingSpill?.catch(() => {});
    await Promise.allSettled(
      [...this.entries.values()].flatMap((entry) => entry.pendingWrite ?? []),
    );
    for (const tileId of this.unstoredImages.keys()) this.deleteTile(tileId);
    this.evictStoredTiles();
  }

  private findTile(tileId: string): Tile | undefined {
    return this.entries.get(tileId)?.reference.deref();
  }

  private registerTile(id: string, file: TileFile | null): Tile {
    const tile = { id };
    this.entries.set(id, { reference: new WeakRef(tile), file, pendingWrite: null });
    return tile;
  }

  private deleteTile(tileId: string): void {
    for (const images of [this.unstoredImages, this.storedImages]) {
      images.get(tileId)?.dispose();
      images.delete(tileId);
    }
    this.entries.delete(tileId);
  }

  private getEntry(tile: Tile): TileEntry {
    const entry = this.entries.get(tile.id);
    if (entry === undefined) throw new Error(`tile ${tile.id} is not in this cache`);
    return entry;
  }

  private getFilePath(tile: Tile): string {
    return getArtworkPath(this.artworkId, getTilePath(tile.id));
  }

  private evictToFit(additionalByteCount: number): void {
    for (const [tileId, image] of this.storedImages) {
      if (this.byteCount + additionalByteCount <= this.budgetBytes) return;
      image.dispose();
      this.storedImages.delete(tileId);
    }
  }

  private readTileFile(tile: Tile): Uint8Array {
    const path = this.getFilePath(tile);
    try {
      return this.host.fileStore.readFileSync(path);
    } catch (error) {
      this.onTileDamaged?.();
      throw new TileReadError(path, { cause: error });
    }
  }

  private loadImage(tile: Tile): SkImage {
    const file = this.getFile(tile);
    const bytes = this.readTileFile(tile);
    this.evictToFit(TILE_BYTE_COUNT);
    try {
      if (!isTileFileIntact(bytes, file)) {
        throw new Error(`file of tile ${tile.id} does not match its byteCount and checksum`);
      }
      return decodeImage(this.graphics, bytes, TILE_SIZE);
    } catch {
      this.onTileDamaged?.();
      return renderImage(this.graphics, { width: TILE_SIZE, height: TILE_SIZE }, () => {});
    }
  }

  private async writeTile(tile: Tile): Promise<void> {
    const image = this.getImage(tile);
    const bytes = await this.graphics.encodePng(image);
    try {
      await writeFile(this.host.fileStore, this.getFilePath(tile), bytes);
      this.writeError = null;
    } catch (error) {
      this.writeError = error;
      throw error;
    }
    this.getEntry(tile).file = describeTileFile(bytes);
    this.unstoredImages.delete(tile.id);
    this.storedImages.set(tile.id, image);
    this.evictToFit(0);
  }

  private hasExcessUnstoredTiles(): boolean {
    return this.unstoredImages.size * TILE_BYTE_COUNT > this.budgetBytes * MAX_UNSTORED_FRACTION;
  }

  private async spillTiles(): Promise<void> {
    for (const tileId of this.unstoredImages.keys()) {
      if (!this.hasExcessUnstoredTiles()) return;
      const tile = this.findTile(tileId);
      if (tile === undefined) this.deleteTile(tileId);
      else await this.storeTile(tile);
    }
  }
}
