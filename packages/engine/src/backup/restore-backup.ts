import { z } from "zod";

import type { EngineHost } from "../editor/engine-host";
import type { ByteSource } from "../formats/bytes";
import { discardArtwork, publishArtwork } from "../storage/staging";
import { createCheckpoint, type TaskOptions, throwIfCanceled } from "../tasks/task";
import { BackupArchive, parseBackupValue } from "./backup-archive";
import {
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  BackupCorruptError,
  backupManifestSchema,
  BackupVersionError,
} from "./backup-format";
import { stageArchivedArtwork, type StagedArtwork } from "./restore-artwork";
import type { IncompleteArtwork } from "./snapshot-verifier";

interface RestoreOptions<Preferences> extends TaskOptions {
  /** Validates the manifest's additional fields. */
  readonly preferencesSchema: z.ZodType<Preferences>;
}

export interface RestoreResult {
  readonly artworkCount: number;
  /** The artworks that were left out. */
  readonly damagedTitles: readonly string[];
  readonly incompleteArtworks: readonly IncompleteArtwork[];
  /** The time-lapse frames that were left out of restored artworks. */
  readonly damagedFrameCount: number;
  /** The reference images that were left out of restored artworks. */
  readonly damagedReferenceCount: number;
}

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

function summarizeRestore(
  artworks: readonly StagedArtwork[],
  damagedTitles: readonly string[],
): RestoreResult {
  return {
    artworkCount: artworks.length,
    damagedTitles,
    incompleteArtworks: artworks.filter(({ damagedLayerNames }) => damagedLayerNames.length > 0),
    damagedFrameCount: artworks.reduce((sum, { damagedFrameCount }) => sum + damagedFrameCount, 0),
    damagedReferenceCount: artworks.filter(({ hasDamagedReference }) => hasDamagedReference).length,
  };
}

/**
 * Adds whatever is intact of the backup's artworks to the gallery under new ids. A rejection leaves
 * the gallery as it was. A backup whose every artwork is left out is a BackupCorruptError.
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

  const stagedArtworks: StagedArtwork[] = [];
  const damagedTitles: string[] = [];
  const passCheckpoint = createCheckpoint(options);

  async function stageArtworks(): Promise<void> {
    for (const [index, artwork] of artworks.entries()) {
      const layerRecords = layers
        .filter(({ artworkId }) => artworkId === artwork.id)
        .sort((first, second) => first.index - second.index);
      try {
        stagedArtworks.push(
          await stageArchivedArtwork(host, { archive, artwork, layerRecords }, (fraction) =>
            passCheckpoint((index + fraction) / artworks.length),
          ),
        );
      } catch (error) {
        if (!(error instanceof BackupCorruptError)) throw error;
        damagedTitles.push(artwork.title);
        if (damagedTitles.length === artworks.length) throw error;
      }
    }
  }

  try {
    await stageArtworks();
    throwIfCanceled(options);
    for (const { id } of stagedArtworks) await publishArtwork(host.fileStore, id);
  } catch (error) {
    for (const { id } of stagedArtworks) await discardArtwork(host.fileStore, id);
    throw error;
  }
  return { ...summarizeRestore(stagedArtworks, damagedTitles), preferences };
}
