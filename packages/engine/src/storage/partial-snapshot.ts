import type { z } from "zod";

import type { Artwork } from "../artwork/artwork";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { isTileFileIntact } from "../tiles/tile-file";
import {
  getArtworkPath,
  getManifestPath,
  getThumbnailPath,
  getTilePath,
  REVISIONS_DIRECTORY,
  TIMELAPSE_DIRECTORY,
} from "./artwork-paths";
import { type ArtworkSnapshot, listOptionalFiles } from "./artwork-snapshot";
import type { FileStore } from "./file-store";
import { readJsonFile } from "./json-file";
import { listManifestSequences } from "./manifests";
import { listNumberedFiles } from "./numbered-files";
import {
  bitmapRecordSchema,
  isBitmapOnCanvas,
  type LayerRecord,
  type Manifest,
  manifestSchema,
  type RevisionRecord,
  revisionRecordSchema,
  type TileRecord,
} from "./records";
import { ArtworkDamagedError } from "./storage-errors";

/** The readable parts of a damaged artwork. */
export interface PartialSnapshot extends ArtworkSnapshot {
  /** The layers that lack a tile, or whose pixels come from an earlier revision. */
  readonly damagedLayerNames: string[];
}

/** Tile indexes are comparable only between revisions that have the same key. */
function getCanvasKey({ width, height, basis }: RevisionRecord): string {
  return JSON.stringify({ width, height, basis });
}

/** Unlike ArtworkReader, it treats a file that fails to read as missing, and continues. */
export class PartialSnapshotReader {
  /** The byte count of each file that was read intact, by relative path. */
  private readonly fileSizes = new Map<string, number>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly artworkId: string,
  ) {}

  /** `defaultTitle` applies when no manifest is readable. Rejects when no revision is. */
  async readSnapshot(defaultTitle: string, task: TaskOptions): Promise<PartialSnapshot> {
    const manifest = await this.readNewestManifest();
    const revisions = await this.readRevisions();
    const revision = await this.findCurrentRevision(manifest, revisions[0]);
    if (!revision) throw new ArtworkDamagedError(this.artworkId, "no revision is readable");

    const layers: PartialSnapshot["layers"] = [];
    const damagedLayerNames: string[] = [];
    const readLayer = async (layer: LayerRecord): Promise<void> => {
      const listedTiles = await this.readTileRecords(layer, revision);
      const tiles = await this.filterIntactTiles(
        listedTiles ?? (await this.readEarlierTileRecords(layer.id, revision, revisions)),
      );
      layers.push({ ...layer, tiles });
      if (tiles.length !== listedTiles?.length) damagedLayerNames.push(layer.name);
    };
    await processInSlices(revision.layers, readLayer, task);

    const { width, height, guide } = revision;
    const properties = manifest?.artwork ?? (await this.deriveArtwork(revision, defaultTitle));
    const artwork = { ...properties, width, height, guide };
    await this.readOptionalFiles(artwork);
    const files = [...this.fileSizes].map(([path, byteCount]) => ({ path, byteCount }));
    return { artwork, layers, files, damagedLayerNames };
  }

  private async readNewestManifest(): Promise<Manifest | null> {
    for (const sequence of await listManifestSequences(this.fileStore, this.artworkId)) {
      const manifest = await this.readRecord(getManifestPath(sequence), manifestSchema);
      if (manifest !== null) return manifest;
    }
    return null;
  }

  /** Newest first. */
  private async readRevisions(): Promise<RevisionRecord[]> {
    const directory = getArtworkPath(this.artworkId, REVISIONS_DIRECTORY);
    const revisions: RevisionRecord[] = [];
    for (const { name } of await this.fileStore.listDirectory(directory)) {
      const record = await this.readRecord(`${REVISIONS_DIRECTORY}/${name}`, revisionRecordSchema);
      if (record !== null) revisions.push(record);
    }
    return revisions.sort(
      (first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt),
    );
  }

  /** A revision that is newer than `manifest` belongs to a save whose own manifest is lost. */
  private async findCurrentRevision(
    manifest: Manifest | null,
    newestRevision: RevisionRecord | undefined,
  ): Promise<RevisionRecord | undefined> {
    if (manifest === null || newestRevision === undefined) return newestRevision;
    if (Date.parse(newestRevision.savedAt) > Date.parse(manifest.savedAt)) return newestRevision;
    const current = await this.readRecord(manifest.history.current, revisionRecordSchema);
    return current ?? newestRevision;
  }

  private async readTileRecords(
    layer: LayerRecord,
    revision: RevisionRecord,
  ): Promise<TileRecord[] | null> {
    const bitmap = await this.readRecord(layer.bitmapPath, bitmapRecordSchema);
    return bitmap !== null && isBitmapOnCanvas(bitmap, revision) ? bitmap.tiles : null;
  }

  private async readEarlierTileRecords(
    layerId: string,
    current: RevisionRecord,
    revisions: readonly RevisionRecord[],
  ): Promise<TileRecord[]> {
    for (const revision of revisions) {
      const layer = revision.layers.find(({ id }) => id === layerId);
      if (layer === undefined || getCanvasKey(revision) !== getCanvasKey(current)) continue;
      const tiles = await this.readTileRecords(layer, revision);
      if (tiles !== null) return tiles;
    }
    return [];
  }

  private async filterIntactTiles(tiles: readonly TileRecord[]): Promise<TileRecord[]> {
    const intactTiles: TileRecord[] = [];
    await processInSlices(tiles, async (tile) => {
      const [, tileId, byteCount, checksum] = tile;
      const bytes = await this.readFile(getTilePath(tileId));
      if (bytes === null || !isTileFileIntact(bytes, { byteCount, checksum })) return;
      intactTiles.push(tile);
      this.fileSizes.set(getTilePath(tileId), byteCount);
    });
    return intactTiles;
  }

  private async readOptionalFiles({ thumbnailPath }: Artwork): Promise<void> {
    const files = await listOptionalFiles(this.fileStore, this.artworkId);
    await processInSlices([thumbnailPath, ...files.map(({ path }) => path)], async (path) => {
      const bytes = await this.readFile(path);
      if (bytes !== null) this.fileSizes.set(path, bytes.length);
    });
  }

  /** Replaces the record that only a manifest holds. */
  private async deriveArtwork(revision: RevisionRecord, title: string): Promise<Artwork> {
    const directory = getArtworkPath(this.artworkId, TIMELAPSE_DIRECTORY);
    const [lastFrame] = await listNumberedFiles(this.fileStore, directory, "jpg");
    return {
      id: this.artworkId,
      title,
      width: revision.width,
      height: revision.height,
      background: "white",
      createdAt: revision.savedAt,
      updatedAt: revision.savedAt,
      thumbnailPath: getThumbnailPath("missing"),
      layerOrder: revision.layers.map(({ id }) => id),
      timelapsePath: TIMELAPSE_DIRECTORY,
      // A frame is named after its stroke count, and a replay omits frames beyond `strokeCount`.
      strokeCount: lastFrame?.number ?? 0,
    };
  }

  private readFile(path: string): Promise<Uint8Array | null> {
    return this.fileStore.readFile(getArtworkPath(this.artworkId, path)).catch(() => null);
  }

  private async readRecord<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const filePath = getArtworkPath(this.artworkId, path);
    const json = await readJsonFile(this.fileStore, filePath).catch(() => null);
    return schema.safeParse(json).data ?? null;
  }
}
