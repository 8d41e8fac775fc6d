// docs/backup-format.md describes the archive.
import { z } from "zod";

import { artworkSchema } from "../artwork/artwork";
import { areValuesUnique, layerRecordSchema } from "../storage/records";

/** Tells a backup from any other zip file that has a manifest.json with a version. */
export const BACKUP_FORMAT = "filbert-backup";
export const BACKUP_VERSION = 1;
export const BACKUP_MANIFEST_NAME = "manifest.json";
/** In each artwork's directory: the path and size of each of its image files. */
export const FILE_LIST_NAME = "files.json";

/** The manifest also holds the app's preferences, whose schema the caller supplies. */
export const backupManifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  artworks: z
    .array(artworkSchema)
    .refine((artworks) => areValuesUnique(artworks.map(({ id }) => id)), {
      error: "artwork ids must be unique",
    }),
  layers: z.array(layerRecordSchema),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

export class BackupCorruptError extends Error {
  override name = "BackupCorruptError";
}

export class BackupVersionError extends Error {
  override name = "BackupVersionError";

  constructor(version: number) {
    super(`backup version must be at most ${BACKUP_VERSION}, received ${version}`);
  }
}
