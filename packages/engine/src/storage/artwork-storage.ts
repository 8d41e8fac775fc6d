import type { Artwork } from "../artwork/artwork";
import type { Layer, Revision } from "../artwork/revision";
import type { EngineHost } from "../editor/engine-host";
import { type History, listEntries, mapHistory, removeRepeatedEntries } from "../history/history";
import { processInSlices } from "../tasks/task";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getArtworkPath, getBitmapPath, getRevisionPath } from "./artwork-paths";
import { ArtworkReader, type StoredRevision } from "./artwork-reader";
import { findUnreachablePaths } from "./cleanup";
import { writeJsonFile } from "./json-file";
import { writeManifest } from "./manifests";
import {
  type BitmapRecord,
  type RevisionRecord,
  revisionRecordSchema,
  type TileRecord,
} from "./records";

/** Everything that a save stores and a load restores. */
export interface ArtworkState {
  readonly artwork: Artwork;
  readonly activeLayerId: string;
  readonly isThumbnailCurrent: boolean;
  readonly history: History<Revision>;
}

export interface LoadedState extends ArtworkState {
  /**
   * Whether a later edit was saved, but has lost a file since. Nothing is saved until the next edit,
   * because a new manifest would hide the rest of that one from recovery and release it to cleanup.
   */
  readonly isEarlierVersion: boolean;
}

/** Maps one artwork's in-memory revisions to files. Its methods must not run concurrently. */
export class ArtworkStorage {
  /** A revision is keyed by its layers, which a step that only changes the selection shares. */
  private readonly paths = new WeakMap<Revision["layers"] | Bitmap, string>();
  private readonly writtenPaths = new Set<string>();
  /** Revisions that share a bitmap file share one Bitmap, so that diffs by identity stay cheap. */
  private readonly restoredBitmaps = new WeakMap<TileRecord[], Bitmap>();
  private nextManifestSequence = 1;

  constructor(
    private readonly host: EngineHost,
    private readonly artworkId: string,
    private readonly tileCache: TileCache,
  ) {}

  /** Reads the newest complete version. Tile files are not read until they are drawn. */
  async loadState(): Promise<LoadedState> {
    const reader = await ArtworkReader.openDirectory(this.host.fileStore, this.artworkId);
    const version = await reader.readLatestVersion();
    const { manifest, revision } = version;
    const storedHistory = {
      undoStack: await reader.readRevisionStack(manifest.history.undoStack),
      current: revision,
      redoStack: await reader.readRevisionStack(manifest.history.redoStack),
    };
    this.nextManifestSequence = reader.nextManifestSequence;
    const history = mapHistory(storedHistory, (stored) => this.restoreRevision(stored));
    return { ...manifest, history, isEarlierVersion: await reader.hasDamagedSuccessor(version) };
  }

  /** Writes the files that do not exist yet, and then the manifest. */
  async saveState(state: ArtworkState): Promise<void> {
    // The current revision is written last, so that it has the latest `savedAt`.
    for (const revision of listEntries(state.history)) await this.writeRevision(revision);
    const paths = mapHistory(state.history, ({ layers }) => this.getPath(layers, getRevisionPath));
    const history = removeRepeatedEntries(paths);
    await writeManifest(this.host.fileStore, this.nextManifestSequence++, { ...state, history });
  }

  /** Deletes the files that neither a retained version nor `getPathsInUse` includes. */
  async deleteUnusedFiles(getPathsInUse: () => readonly string[]): Promise<void> {
    const unreachablePaths = await findUnreachablePaths(this.host.fileStore, this.artworkId);
    const pathsInUse = new Set(getPathsInUse());
    const unusedPaths = unreachablePaths.filter((path) => !pathsInUse.has(path));
    await processInSlices(unusedPaths, (path) => {
      this.writtenPaths.delete(path);
      return this.host.fileStore.deletePath(getArtworkPath(this.artworkId, path));
    });
  }

  private restoreRevision(stored: StoredRevision): Revision {
    const { path, savedAt: _savedAt, layers, ...canvas } = stored;
    const revision = { ...canvas, layers: layers.map((layer) => this.restoreLayer(layer)) };
    this.paths.set(revision.layers, path);
    this.writtenPaths.add(path);
    return revision;
  }

  private restoreLayer(stored: StoredRevision["layers"][number]): Layer {
    const { artworkId: _artworkId, index: _index, bitmapPath, tiles, ...properties } = stored;
    const bitmap =
      this.restoredBitmaps.get(tiles) ??
      new Map(
        tiles.map(([tileIndex, tileId, byteCount, checksum]) => [
          tileIndex,
          this.tileCache.addStoredTile(tileId, { byteCount, checksum }),
        ]),
      );
    this.restoredBitmaps.set(tiles, bitmap);
    this.paths.set(bitmap, bitmapPath);
    this.writtenPaths.add(bitmapPath);
    return { ...properties, bitmap };
  }

  private async writeRevision(revision: Revision): Promise<void> {
    const path = this.getPath(revision.layers, getRevisionPath);
    if (this.writtenPaths.has(path)) return;
    const layers: RevisionRecord["layers"] = [];
    for (const [index, { bitmap, ...properties }] of revision.layers.entries()) {
      const bitmapPath = await this.writeBitmap(bitmap);
      layers.push({ ...properties, artworkId: this.artworkId, bitmapPath, index });
    }
    const savedAt = new Date().toISOString();
    // A record that could not be read back must fail the save rather than the next load.
    await this.writeRecord(path, revisionRecordSchema.parse({ ...revision, savedAt, layers }));
  }

  private async writeBitmap(bitmap: Bitmap): Promise<string> {
    const path = this.getPath(bitmap, getBitmapPath);
    if (this.writtenPaths.has(path)) return path;
    const unstoredTiles = [...bitmap.values()].filter((tile) => !this.tileCache.isStored(tile));
    await processInSlices(unstoredTiles, (tile) => this.tileCache.storeTile(tile));
    const tiles = [...bitmap].map(([tileIndex, tile]): TileRecord => {
      const { byteCount, checksum } = this.tileCache.getFile(tile);
      return [tileIndex, tile.id, byteCount, checksum];
    });
    await this.writeRecord(path, { tiles });
    return path;
  }

  private async writeRecord(path: string, record: RevisionRecord | BitmapRecord): Promise<void> {
    await writeJsonFile(this.host.fileStore, getArtworkPath(this.artworkId, path), record);
    this.writtenPaths.add(path);
  }

  private getPath(value: Revision["layers"] | Bitmap, createPath: (id: string) => string): string {
    const path = this.paths.get(value) ?? createPath(this.host.createId());
    this.paths.set(value, path);
    return path;
  }
}
