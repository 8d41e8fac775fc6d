import type { z } from "zod";

import { CONTENT_DIRECTORIES, getArtworkPath, getTilePath } from "./artwork-paths";
import type { FileStore } from "./file-store";
import { readJsonFile } from "./json-file";
import { listManifestSequences, readManifest, readNewestManifest } from "./manifests";
import {
  type BitmapRecord,
  bitmapRecordSchema,
  isBitmapOnCanvas,
  type LayerRecord,
  type Manifest,
  type RevisionRecord,
  revisionRecordSchema,
} from "./records";
import { ArtworkDamagedError } from "./storage-errors";

export interface StoredRevision extends RevisionRecord {
  readonly path: string;
  readonly layers: (LayerRecord & BitmapRecord)[];
}

/** A manifest whose current revision has all of its files. */
export interface StoredVersion {
  readonly sequence: number;
  readonly manifest: Manifest;
  readonly revision: StoredRevision;
}

/** The revision decides the fields that a manifest repeats or refers to. */
function alignManifest(manifest: Manifest, revision: RevisionRecord): Manifest {
  const { width, height, guide } = revision;
  const layerOrder = revision.layers.map(({ id }) => id);
  const artwork = { ...manifest.artwork, width, height, guide, layerOrder };
  if (layerOrder.includes(manifest.activeLayerId)) return { ...manifest, artwork };
  return { ...manifest, artwork, activeLayerId: layerOrder.at(-1) ?? "" };
}

/** Reads an artwork's records, and checks them against one listing of its files. */
export class ArtworkReader {
  private readonly bitmapRecords = new Map<string, BitmapRecord | null>();

  private constructor(
    private readonly fileStore: FileStore,
    private readonly artworkId: string,
    /** Newest first. */
    readonly manifestSequences: readonly number[],
    /** The byte count of each file in the content directories, by relative path. */
    readonly fileSizes: ReadonlyMap<string, number>,
  ) {}

  static async openDirectory(fileStore: FileStore, artworkId: string): Promise<ArtworkReader> {
    const manifestSequences = await listManifestSequences(fileStore, artworkId);
    const fileSizes = new Map<string, number>();
    for (const directory of CONTENT_DIRECTORIES) {
      const entries = await fileStore.listDirectory(getArtworkPath(artworkId, directory));
      for (const { name, byteCount } of entries) {
        const path = `${directory}/${name}`;
        // The phone also reports 0 when it cannot get a size, which must not pass for truncation.
        const size =
          byteCount || (await fileStore.readFile(getArtworkPath(artworkId, path))).length;
        fileSizes.set(path, size);
      }
    }
    return new ArtworkReader(fileStore, artworkId, manifestSequences, fileSizes);
  }

  get nextManifestSequence(): number {
    return (this.manifestSequences[0] ?? 0) + 1;
  }

  async readLatestVersion(): Promise<StoredVersion> {
    for (const sequence of this.manifestSequences) {
      const version = await this.readVersion(sequence);
      if (version !== null) return version;
    }
    throw new ArtworkDamagedError(this.artworkId, "no manifest has a complete current revision");
  }

  /** Whether an edit was saved after `version`, the latest complete one, and has lost a file since. */
  async hasDamagedSuccessor({ sequence, manifest }: StoredVersion): Promise<boolean> {
    // A crash can leave one manifest unfinished. Skipping more than that means damage.
    const skippedSaveCount = this.nextManifestSequence - 1 - sequence;
    if (skippedSaveCount > 1) return true;
    const newestManifest = await readNewestManifest(this.fileStore, this.artworkId);
    return newestManifest.history.current !== manifest.history.current;
  }

  async readVersion(sequence: number): Promise<StoredVersion | null> {
    const manifest = await readManifest(this.fileStore, this.artworkId, sequence);
    const revision = manifest && (await this.readRevision(manifest.history.current));
    if (manifest === null || revision === null) return null;
    return { sequence, manifest: alignManifest(manifest, revision), revision };
  }

  /** Returns the revisions above the topmost incomplete one in an undo or redo stack. */
  async readRevisionStack(paths: readonly string[]): Promise<StoredRevision[]> {
    let revisions: StoredRevision[] = [];
    for (const path of paths) {
      const revision = await this.readRevision(path);
      revisions = revision === null ? [] : [...revisions, revision];
    }
    return revisions;
  }

  private async readRevision(path: string): Promise<StoredRevision | null> {
    const record = await this.readRecord(path, revisionRecordSchema);
    if (record === null) return null;
    const layers: StoredRevision["layers"] = [];
    for (const layer of record.layers) {
      const bitmap = await this.readBitmap(layer.bitmapPath);
      if (bitmap === null || !isBitmapOnCanvas(bitmap, record)) return null;
      layers.push({ ...layer, ...bitmap });
    }
    return { ...record, path, layers };
  }

  private async readBitmap(path: string): Promise<BitmapRecord | null> {
    if (!this.bitmapRecords.has(path)) {
      const record = await this.readRecord(path, bitmapRecordSchema);
      const isComplete = record?.tiles.every(
        ([, tileId, byteCount]) => this.fileSizes.get(getTilePath(tileId)) === byteCount,
      );
      this.bitmapRecords.set(path, isComplete ? record : null);
    }
    return this.bitmapRecords.get(path) ?? null;
  }

  private async readRecord<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
    if (!this.fileSizes.has(path)) return null;
    const json = await readJsonFile(this.fileStore, getArtworkPath(this.artworkId, path));
    return schema.safeParse(json).data ?? null;
  }
}
