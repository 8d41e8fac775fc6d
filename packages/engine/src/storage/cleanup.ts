import { getManifestPath, getTilePath } from "./artwork-paths";
import { ArtworkReader, type StoredRevision, type StoredVersion } from "./artwork-reader";
import type { FileStore } from "./file-store";

const RECENT_VERSION_COUNT = 2;

/** There is no fsync. A write this old is assumed to have reached the disk. */
const DURABLE_AGE_MS = 60_000;

/** Returns the newest complete versions, and the newest one that a power loss cannot drop. */
async function readRetainedVersions(reader: ArtworkReader): Promise<StoredVersion[]> {
  const versions: StoredVersion[] = [];
  for (const sequence of reader.manifestSequences) {
    const version = await reader.readVersion(sequence);
    if (version === null) continue;
    versions[Math.min(versions.length, RECENT_VERSION_COUNT)] = version;
    const isDurable = Date.now() - Date.parse(version.manifest.savedAt) >= DURABLE_AGE_MS;
    if (isDurable && versions.length >= RECENT_VERSION_COUNT) break;
  }
  return versions;
}

function addRevisionPaths(paths: Set<string>, revision: StoredRevision): void {
  paths.add(revision.path);
  for (const { bitmapPath, tiles } of revision.layers) {
    if (paths.has(bitmapPath)) continue;
    paths.add(bitmapPath);
    for (const [, tileId] of tiles) paths.add(getTilePath(tileId));
  }
}

/**
 * Returns the relative paths of the files that no retained version needs. Only the newest version
 * keeps its undo history. While the newest version seems incomplete, every file is kept, since a
 * faulty listing would otherwise delete the latest work.
 */
export async function findUnreachablePaths(
  fileStore: FileStore,
  artworkId: string,
): Promise<string[]> {
  const reader = await ArtworkReader.openDirectory(fileStore, artworkId);
  const versions = await readRetainedVersions(reader);
  const [latest] = versions;
  if (latest === undefined || latest.sequence !== reader.manifestSequences[0]) return [];
  const { history } = latest.manifest;

  const reachablePaths = new Set<string>();
  for (const { sequence, manifest, revision } of versions) {
    reachablePaths.add(getManifestPath(sequence)).add(manifest.artwork.thumbnailPath);
    addRevisionPaths(reachablePaths, revision);
  }
  for (const stack of [history.undoStack, history.redoStack]) {
    const revisions = await reader.readRevisionStack(stack);
    for (const revision of revisions) addRevisionPaths(reachablePaths, revision);
  }
  const paths = [...reader.manifestSequences.map(getManifestPath), ...reader.fileSizes.keys()];
  return paths.filter((path) => !reachablePaths.has(path));
}
