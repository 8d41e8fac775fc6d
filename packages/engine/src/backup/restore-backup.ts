import { z } from "zod";

import type { Artwork } from "../artwork/artwork";
import type { EngineHost } from "../editor/engine-host";
import type { ByteSource } from "../formats/bytes";
import { getArtworkPath } from "../storage/artwork-paths";
import { type ArtworkSnapshot, artworkSnapshotSchema } from "../storage/artwork-snapshot";
import { bitmapRecordSchema, type LayerRecord, revisionRecordSchema } from "../storage/records";
import { REFERENCE_DIRECTORY } from "../storage/reference-files";
import { discardArtwork, publishArtwork, stageArtwork } from "../storage/staging";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { createCheckpoint, type TaskOptions, throwIfCanceled } from "../tasks/task";
import { BackupArchive, parseBackupValue } from "./backup-archive";
import {
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  BackupCorruptError,
  backupManifestSchema,
  BackupVersionError,
  FILE_LIST_NAME,
  isOptionalFile,
} from "./backup-format";

interface RestoreOptions<Preferences> extends TaskOptions {
  /** Validates the manifest's additional fields. */
  readonly preferencesSchema: z.ZodType<Preferences>;
}

export interface RestoreResult {
  readonly artworkCount: number;
  /** The artworks that were left out. */
  readonly damagedTitles: readonly string[];
  /** The time-lapse frames that were left out of restored artworks. */
  readonly damagedFrameCount: number;
  /** The reference images that were left out of restored artworks. */
  readonly damagedReferenceCount: number;
}

/** The state of one restore. */
interface RestoreContext {
  readonly host: EngineHost;
  readonly archive: BackupArchive;
  readonly layers: readonly LayerRecord[];
  readonly stagedIds: string[];
  readonly damagedTitles: string[];
  damagedFrameCount: number;
  damagedReferenceCount: number;
}

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

async function readSnapshot(context: RestoreContext, artwork: Artwork): Promise<ArtworkSnapshot> {
  const { archive } = context;
  const layerRecords = context.layers
    .filter(({ artworkId }) => artworkId === artwork.id)
    .sort((first, second) => first.index - second.index);
  const layers: ArtworkSnapshot["layers"] = [];
  // The layer count is checked before any bitmap is read.
  for (const layer of parseBackupValue(revisionRecordSchema.shape.layers, layerRecords)) {
    const bitmap = await archive.readJson(getArtworkPath(artwork.id, layer.bitmapPath));
    layers.push({ ...layer, ...parseBackupValue(bitmapRecordSchema, bitmap) });
  }
  const files = await archive.readJson(getArtworkPath(artwork.id, FILE_LIST_NAME));
  return parseBackupValue(artworkSnapshotSchema, { artwork, layers, files });
}

/** A tile that was damaged before the backup was zipped again has a valid CRC but the wrong size. */
function rethrowStagingError(error: unknown): never {
  throw error instanceof ArtworkDamagedError ? new BackupCorruptError(error.message) : error;
}

/** Rejects with BackupCorruptError when a file that the layers need is damaged. */
async function stageArchivedArtwork(
  context: RestoreContext,
  artwork: Artwork,
  passCheckpoint: (fraction: number) => Promise<void>,
): Promise<void> {
  const { host, archive } = context;
  const snapshot = await readSnapshot(context, artwork);
  let readFileCount = 0;

  async function readFile(path: string): Promise<Uint8Array> {
    await passCheckpoint(readFileCount++ / snapshot.files.length);
    return archive.readFile(getArtworkPath(artwork.id, path));
  }

  const tileFiles = snapshot.files.filter((file) => !isOptionalFile(file));
  const tileSnapshot = { ...snapshot, files: tileFiles };
  const { id } = await stageArtwork(host, tileSnapshot, readFile).catch(rethrowStagingError);
  context.stagedIds.push(id);

  for (const { path } of snapshot.files.filter(isOptionalFile)) {
    try {
      await host.fileStore.createFile(getArtworkPath(id, path), await readFile(path));
    } catch (error) {
      if (!(error instanceof BackupCorruptError)) throw error;
      if (path.startsWith(artwork.timelapsePath)) context.damagedFrameCount++;
      if (path.startsWith(REFERENCE_DIRECTORY)) context.damagedReferenceCount++;
    }
  }
}

async function stageArtworks(
  context: RestoreContext,
  artworks: readonly Artwork[],
  task: TaskOptions,
): Promise<void> {
  const passCheckpoint = createCheckpoint(task);
  for (const [index, artwork] of artworks.entries()) {
    try {
      await stageArchivedArtwork(context, artwork, (fraction) =>
        passCheckpoint((index + fraction) / artworks.length),
      );
    } catch (error) {
      if (!(error instanceof BackupCorruptError)) throw error;
      context.damagedTitles.push(artwork.title);
      if (context.damagedTitles.length === artworks.length) throw error;
    }
  }
  throwIfCanceled(task);
}

/**
 * Adds the backup's intact artworks to the gallery under new ids. A rejection leaves the gallery as
 * it was. A backup with no intact artwork is a BackupCorruptError.
 */
export async function restoreBackup<Preferences>(
  host: EngineHost,
  source: ByteSource,
  options: RestoreOptions<Preferences>,
): Promise<RestoreResult & { readonly preferences: Preferences }> {
  const archive = await BackupArchive.openArchive(source);
  const manifest = await archive.readJson(BACKUP_MANIFEST_NAME);
  const { version } = parseBackupValue(versionSchema, manifest);
  if (version > BACKUP_VERSION) throw new BackupVersionError(version);
  const { artworks, layers } = parseBackupValue(backupManifestSchema, manifest);
  const preferences = parseBackupValue(options.preferencesSchema, manifest);

  const stagedIds: string[] = [];
  const context: RestoreContext = {
    host,
    archive,
    layers,
    stagedIds,
    damagedTitles: [],
    damagedFrameCount: 0,
    damagedReferenceCount: 0,
  };
  try {
    await stageArtworks(context, artworks, options);
    for (const artworkId of stagedIds) await publishArtwork(host.fileStore, artworkId);
  } catch (error) {
    for (const artworkId of stagedIds) await discardArtwork(host.fileStore, artworkId);
    throw error;
  }
  const { damagedTitles, damagedFrameCount, damagedReferenceCount } = context;
  return {
    artworkCount: stagedIds.length,
    damagedTitles,
    damagedFrameCount,
    damagedReferenceCount,
    preferences,
  };
}
