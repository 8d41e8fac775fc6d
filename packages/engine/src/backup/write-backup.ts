import type { EngineHost } from "../editor/engine-host";
import type { ByteSink } from "../formats/bytes";
import { ZipWriter } from "../formats/zip-writer";
import { listArtworks, readArtworkSnapshot } from "../gallery/gallery";
import { getArtworkPath } from "../storage/artwork-paths";
import type { ArtworkSnapshot } from "../storage/artwork-snapshot";
import { StorageFullError } from "../storage/file-store";
import { encodeJson } from "../storage/json-file";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import {
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  type BackupManifest,
  FILE_LIST_NAME,
  isOptionalFile,
} from "./backup-format";

interface BackupOptions extends TaskOptions {
  /** Stored as additional fields of the manifest. */
  readonly preferences: object;
}

export interface BackupResult {
  readonly artworkCount: number;
  /** The artworks that were left out. A title is null when it cannot be read either. */
  readonly damagedTitles: readonly (string | null)[];
}

/** Rejects with ArtworkDamagedError when a file that the layers need cannot be read. */
async function addArtwork(
  host: EngineHost,
  zip: ZipWriter,
  artworkId: string,
  passCheckpoint: (fraction: number) => Promise<void>,
): Promise<ArtworkSnapshot> {
  function rethrowReadError(error: unknown): never {
    // Reading a snapshot first saves an open editor, which can fill the disk.
    if (error instanceof StorageFullError) throw error;
    throw new ArtworkDamagedError(artworkId, String(error));
  }

  const snapshot = await readArtworkSnapshot(host, artworkId).catch(rethrowReadError);
  for (const [index, file] of snapshot.files.entries()) {
    await passCheckpoint(index / snapshot.files.length);
    const path = getArtworkPath(artworkId, file.path);
    const bytes = await host.fileStore
      .readFile(path)
      .catch((error: unknown) => (isOptionalFile(file) ? null : rethrowReadError(error)));
    if (bytes !== null) await zip.addEntry(path, bytes);
  }
  // A duplicated layer shares its bitmap with the original.
  const bitmaps = new Map(snapshot.layers.map(({ bitmapPath, tiles }) => [bitmapPath, { tiles }]));
  for (const [bitmapPath, bitmap] of bitmaps) {
    await zip.addEntry(getArtworkPath(artworkId, bitmapPath), encodeJson(bitmap));
  }
  await zip.addEntry(getArtworkPath(artworkId, FILE_LIST_NAME), encodeJson(snapshot.files));
  return snapshot;
}

/** Streams every readable artwork to `sink`, one file at a time. */
export async function writeBackup(
  host: EngineHost,
  sink: ByteSink,
  options: BackupOptions,
): Promise<BackupResult> {
  const zip = new ZipWriter(sink);
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    artworks: [],
    layers: [],
  };
  const damagedTitles: (string | null)[] = [];
  const passCheckpoint = createCheckpoint(options);
  const entries = await listArtworks(host);
  for (const [index, entry] of entries.entries()) {
    try {
      const { artwork, layers } = await addArtwork(host, zip, entry.id, (fraction) =>
        passCheckpoint((index + fraction) / entries.length),
      );
      manifest.artworks.push(artwork);
      manifest.layers.push(...layers.map(({ tiles: _tiles, ...layer }) => layer));
    } catch (error) {
      if (!(error instanceof ArtworkDamagedError)) throw error;
      damagedTitles.push(entry.status === "ready" ? entry.artwork.title : null);
    }
  }
  // The manifest is last, so that it lists only the artworks that are complete in the archive.
  await zip.addEntry(BACKUP_MANIFEST_NAME, encodeJson({ ...manifest, ...options.preferences }));
  await zip.finishArchive();
  return { artworkCount: manifest.artworks.length, damagedTitles };
}
