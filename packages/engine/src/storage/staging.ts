import type { Artwork } from "../artwork/artwork";
import type { EngineHost } from "../editor/engine-host";
import { createHistory } from "../history/history";
import { processInSlices, type TaskOptions } from "../tasks/task";
import {
  ARTWORKS_DIRECTORY,
  getArtworkDirectory,
  getArtworkPath,
  getBitmapPath,
  getRevisionPath,
  getTilePath,
} from "./artwork-paths";
import type { ArtworkSnapshot, SnapshotFile } from "./artwork-snapshot";
import type { FileStore } from "./file-store";
import { writeJsonFile } from "./json-file";
import { writeManifest } from "./manifests";
import type { LayerRecord } from "./records";
import { ArtworkDamagedError } from "./storage-errors";

// An artwork is staged while a marker file named after it exists here. That tells a directory
// that was never finished from one that is damaged.
const STAGING_DIRECTORY = "staging";

function getMarkerPath(artworkId: string): string {
  return `${STAGING_DIRECTORY}/${artworkId}`;
}

async function listStagedIds(fileStore: FileStore): Promise<string[]> {
  return (await fileStore.listDirectory(STAGING_DIRECTORY)).map(({ name }) => name);
}

export async function listPublishedIds(fileStore: FileStore): Promise<string[]> {
  const entries = await fileStore.listDirectory(ARTWORKS_DIRECTORY);
  const stagedIds = new Set(await listStagedIds(fileStore));
  return entries
    .filter(({ name, isDirectory }) => isDirectory && !stagedIds.has(name))
    .map(({ name }) => name);
}

async function writeRecords(
  { fileStore, createId }: EngineHost,
  artworkId: string,
  snapshot: ArtworkSnapshot,
): Promise<Artwork> {
  const layers: LayerRecord[] = [];
  for (const [index, { tiles, ...layer }] of snapshot.layers.entries()) {
    const bitmapPath = getBitmapPath(createId());
    await writeJsonFile(fileStore, getArtworkPath(artworkId, bitmapPath), { tiles });
    layers.push({ ...layer, id: createId(), artworkId, bitmapPath, index });
  }
  const { width, height, guide } = snapshot.artwork;
  const revisionPath = getRevisionPath(createId());
  await writeJsonFile(fileStore, getArtworkPath(artworkId, revisionPath), {
    savedAt: new Date().toISOString(),
    width,
    height,
    layers,
    guide,
  });

  const layerOrder = layers.map(({ id }) => id);
  const artwork = { ...snapshot.artwork, id: artworkId, layerOrder };
  await writeManifest(fileStore, 1, {
    artwork,
    activeLayerId: layerOrder.at(-1) ?? "",
    isThumbnailCurrent: false,
    history: createHistory(revisionPath),
  });
  return artwork;
}

/**
 * Writes `snapshot` as an artwork with new ids, which the gallery omits until it is published.
 * `readFile` supplies each of `snapshot.files`, or null to omit the file and any tile that it holds.
 * A failure or cancellation leaves nothing behind.
 */
export async function stageArtwork(
  host: EngineHost,
  snapshot: ArtworkSnapshot,
  readFile: (file: SnapshotFile) => Promise<Uint8Array | null>,
  options: TaskOptions = {},
): Promise<Artwork> {
  const { fileStore } = host;
  const artworkId = host.createId();
  const copiedPaths = new Set<string>();

  async function copyFile({ path, byteCount }: SnapshotFile): Promise<void> {
    const bytes = await readFile({ path, byteCount });
    if (bytes === null) return;
    if (bytes.length !== byteCount) {
      const reason = `${path} has ${bytes.length} bytes, expected ${byteCount}`;
      throw new ArtworkDamagedError(snapshot.artwork.id, reason);
    }
    await fileStore.createFile(getArtworkPath(artworkId, path), bytes);
    copiedPaths.add(path);
  }

  try {
    await fileStore.createFile(getMarkerPath(artworkId), new TextEncoder().encode(artworkId));
    await processInSlices(snapshot.files, copyFile, options);
    const layers = snapshot.layers.map((layer) => ({
      ...layer,
      tiles: layer.tiles.filter(([, tileId]) => copiedPaths.has(getTilePath(tileId))),
    }));
    return await writeRecords(host, artworkId, { ...snapshot, layers });
  } catch (error) {
    await discardArtwork(fileStore, artworkId);
    throw error;
  }
}

export function publishArtwork(fileStore: FileStore, artworkId: string): Promise<void> {
  return fileStore.deletePath(getMarkerPath(artworkId));
}

export async function discardArtwork(fileStore: FileStore, artworkId: string): Promise<void> {
  await fileStore.deletePath(getArtworkDirectory(artworkId));
  await fileStore.deletePath(getMarkerPath(artworkId));
}

/** Removes what a creation, duplication or restore left when the app was killed. Call at launch. */
export async function deleteStagedArtworks(fileStore: FileStore): Promise<void> {
  for (const artworkId of await listStagedIds(fileStore)) {
    await discardArtwork(fileStore, artworkId);
  }
}
