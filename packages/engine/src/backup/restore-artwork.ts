import type { Artwork } from "../artwork/artwork";
import type { EngineHost } from "../editor/engine-host";
import {
  getArtworkDirectory,
  getArtworkPath,
  getTilePath,
  TIMELAPSE_DIRECTORY,
} from "../storage/artwork-paths";
import {
  type ArtworkSnapshot,
  artworkSnapshotSchema,
  isSnapshotFile,
  type SnapshotFile,
} from "../storage/artwork-snapshot";
import { bitmapRecordSchema, type LayerRecord, revisionRecordSchema } from "../storage/records";
import { REFERENCE_DIRECTORY } from "../storage/reference-files";
import { discardArtwork, stageArtwork } from "../storage/staging";
import { type BackupArchive, parseBackupValue } from "./backup-archive";
import { BackupCorruptError, FILE_LIST_NAME } from "./backup-format";
import { SnapshotVerifier } from "./snapshot-verifier";

/** An artwork's records in a backup's manifest, and the archive that holds its files. */
interface ArchivedArtwork {
  readonly archive: BackupArchive;
  readonly artwork: Artwork;
  /** Ordered from bottom to top. */
  readonly layerRecords: readonly LayerRecord[];
}

export interface StagedArtwork {
  readonly id: string;
  readonly title: string;
  readonly damagedLayerNames: readonly string[];
  readonly damagedFrameCount: number;
  readonly hasDamagedReference: boolean;
}

function ignoreCorruption(error: unknown): null {
  if (error instanceof BackupCorruptError) return null;
  throw error;
}

/** Replaces an unreadable file list with the archive's own entries and the tiles of `layers`. */
function deriveFiles(
  { archive, artwork }: ArchivedArtwork,
  layers: ArtworkSnapshot["layers"],
): SnapshotFile[] {
  const fileSizes = archive.getFileSizes(getArtworkDirectory(artwork.id));
  for (const [, tileId, byteCount] of layers.flatMap(({ tiles }) => tiles)) {
    fileSizes.set(getTilePath(tileId), byteCount);
  }
  return [...fileSizes].map(([path, byteCount]) => ({ path, byteCount })).filter(isSnapshotFile);
}

/** A layer whose bitmap record is unreadable has no tiles. */
async function readSnapshot(
  source: ArchivedArtwork,
): Promise<{ snapshot: ArtworkSnapshot; damagedBitmapPaths: string[] }> {
  const { archive, artwork, layerRecords } = source;

  function readRecord(path: string): Promise<unknown> {
    return archive.readJson(getArtworkPath(artwork.id, path)).catch(ignoreCorruption);
  }

  const layers: ArtworkSnapshot["layers"] = [];
  const damagedBitmapPaths: string[] = [];
  // The layer count is checked before any bitmap is read.
  for (const layer of parseBackupValue(revisionRecordSchema.shape.layers, layerRecords)) {
    const bitmap = await readRecord(layer.bitmapPath);
    if (bitmap === null) damagedBitmapPaths.push(layer.bitmapPath);
    layers.push({ ...layer, ...parseBackupValue(bitmapRecordSchema, bitmap ?? { tiles: [] }) });
  }
  const files = (await readRecord(FILE_LIST_NAME)) ?? deriveFiles(source, layers);
  const snapshot = parseBackupValue(artworkSnapshotSchema, { artwork, layers, files });
  return { snapshot, damagedBitmapPaths };
}

/**
 * Stages an artwork without its damaged files. Rejects with BackupCorruptError when its records are
 * invalid, or when damage leaves none of its tiles.
 */
export async function stageArchivedArtwork(
  host: EngineHost,
  source: ArchivedArtwork,
  passCheckpoint: (fraction: number) => Promise<void>,
): Promise<StagedArtwork> {
  const { archive, artwork } = source;
  const { snapshot, damagedBitmapPaths } = await readSnapshot(source);
  const verifier = new SnapshotVerifier(snapshot, damagedBitmapPaths);
  let readFileCount = 0;
  const { id, title } = await stageArtwork(host, snapshot, async (file) => {
    await passCheckpoint(readFileCount++ / snapshot.files.length);
    const path = getArtworkPath(artwork.id, file.path);
    return verifier.verifyFile(file, await archive.readFile(path).catch(ignoreCorruption));
  });

  const damagedLayerNames = verifier.getDamagedLayerNames();
  if (damagedLayerNames.length > 0 && !verifier.hasIntactTile()) {
    await discardArtwork(host.fileStore, id);
    throw new BackupCorruptError(`artwork ${artwork.id} has no intact tile`);
  }
  return {
    id,
    title,
    damagedLayerNames,
    damagedFrameCount: verifier.countDamagedFiles(TIMELAPSE_DIRECTORY),
    hasDamagedReference: verifier.countDamagedFiles(REFERENCE_DIRECTORY) > 0,
  };
}
