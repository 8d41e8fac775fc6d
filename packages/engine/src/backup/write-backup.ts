import type { EngineHost } from "../editor/engine-host";
import type { ByteSink } from "../formats/bytes";
import { ZipWriter } from "../formats/zip-writer";
import { listArtworks, readArtworkSnapshot } from "../gallery/gallery";
import { getArtworkPath } from "../storage/artwork-paths";
import type { StoredSnapshot } from "../storage/artwork-snapshot";
import { StorageFullError } from "../storage/file-store";
import { encodeJson } from "../storage/json-file";
import type { PartialSnapshot } from "../storage/partial-snapshot";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { createCheckpoint, type TaskOptions } from "../tasks/task";
import {
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  type BackupManifest,
  FILE_LIST_NAME,
} from "./backup-format";
import { type IncompleteArtwork, SnapshotVerifier } from "./snapshot-verifier";

interface BackupOptions extends TaskOptions {
  /** Stored as additional fields of the manifest. */
  readonly preferences: object;
}

export interface BackupResult {
  readonly artworkCount: number;
  /** The artworks that were left out. A title is null when it cannot be read either. */
  readonly damagedTitles: readonly (string | null)[];
  readonly incompleteArtworks: readonly IncompleteArtwork[];
  /** The artworks that were copied at an earlier version, because the newest is damaged. */
  readonly outdatedTitles: readonly string[];
}

/** Omits damaged files. Rejects with ArtworkDamagedError when the artwork cannot be opened. */
async function addArtwork(
  host: EngineHost,
  zip: ZipWriter,
  artworkId: string,
  passCheckpoint: (fraction: number) => Promise<void>,
): Promise<PartialSnapshot & StoredSnapshot> {
  function rethrowReadError(error: unknown): never {
    // Reading a snapshot first saves an open editor, which can fill the disk.
    if (error instanceof StorageFullError) throw error;
    throw new ArtworkDamagedError(artworkId, String(error));
  }

  const snapshot = await readArtworkSnapshot(host, artworkId).catch(rethrowReadError);
  const verifier = new SnapshotVerifier(snapshot);
  for (const [index, file] of snapshot.files.entries()) {
    await passCheckpoint(index / snapshot.files.length);
    const path = getArtworkPath(artworkId, file.path);
    const bytes = verifier.verifyFile(file, await host.fileStore.readFile(path).catch(() => null));
    if (bytes !== null) await zip.addEntry(path, bytes);
  }
  // A duplicated layer shares its bitmap with the original.
  const bitmaps = new Map(snapshot.layers.map(({ bitmapPath, tiles }) => [bitmapPath, { tiles }]));
  for (const [bitmapPath, bitmap] of bitmaps) {
    await zip.addEntry(getArtworkPath(artworkId, bitmapPath), encodeJson(bitmap));
  }
  await zip.addEntry(getArtworkPath(artworkId, FILE_LIST_NAME), encodeJson(snapshot.files));
  return { ...snapshot, damagedLayerNames: verifier.getDamagedLayerNames() };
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
  const incompleteArtworks: IncompleteArtwork[] = [];
  const outdatedTitles: string[] = [];
  const passCheckpoint = createCheckpoint(options);
  const entries = await listArtworks(host);
  for (const [index, entry] of entries.entries()) {
    try {
      const { artwork, layers, damagedLayerNames, isEarlierVersion } = await addArtwork(
        host,
        zip,
        entry.id,
        (fraction) => passCheckpoint((index + fraction) / entries.length),
      );
      manifest.artworks.push(artwork);
      manifest.layers.push(...layers.map(({ tiles: _tiles, ...layer }) => layer));
      if (damagedLayerNames.length > 0) {
        incompleteArtworks.push({ title: artwork.title, damagedLayerNames });
      }
      if (isEarlierVersion) outdatedTitles.push(artwork.title);
    } catch (error) {
      if (!(error instanceof ArtworkDamagedError)) throw error;
      damagedTitles.push(entry.status === "ready" ? entry.artwork.title : null);
    }
  }
  // The manifest is last, so that it lists only the artworks that are in the archive.
  await zip.addEntry(BACKUP_MANIFEST_NAME, encodeJson({ ...manifest, ...options.preferences }));
  await zip.finishArchive();
  return {
    artworkCount: manifest.artworks.length,
    damagedTitles,
    incompleteArtworks,
    outdatedTitles,
  };
}
