import { type Artwork, artworkSchema } from "../artwork/artwork";
import { createLayer } from "../artwork/revision";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { EngineHost } from "../editor/engine-host";
import { lockArtwork } from "../editor/open-editors";
import { encodeBlankThumbnail } from "../editor/thumbnail";
import {
  getArtworkDirectory,
  getArtworkPath,
  getBitmapPath,
  getThumbnailPath,
  TIMELAPSE_DIRECTORY,
} from "../storage/artwork-paths";
import { ArtworkReader } from "../storage/artwork-reader";
import { readStoredSnapshot, type StoredSnapshot } from "../storage/artwork-snapshot";
import { type FileStore, StorageFullError } from "../storage/file-store";
import { readNewestManifest, writeManifest } from "../storage/manifests";
import { listPublishedIds, publishArtwork, stageArtwork } from "../storage/staging";
import { ArtworkDamagedError, ArtworkVersionError } from "../storage/storage-errors";
import { processInSlices } from "../tasks/task";

export type GalleryEntry =
  | {
      readonly status: "ready";
      readonly id: string;
      readonly artwork: Artwork;
      readonly thumbnailUri: string;
    }
  | { readonly status: "damaged" | "newerVersion"; readonly id: string };

interface NewArtwork extends Pick<Artwork, "title" | "width" | "height" | "background"> {
  readonly layerName: string;
}

/** Reads only manifests, so that listing does not slow down with the number of tiles. */
async function readGalleryEntry(fileStore: FileStore, id: string): Promise<GalleryEntry> {
  try {
    const artwork = await lockArtwork(fileStore, id, async ({ editor }) => {
      if (editor === null) return (await readNewestManifest(fileStore, id)).artwork;
      await editor.flush();
      return editor.store.getState().artwork;
    });
    const thumbnailUri = fileStore.getUri(getArtworkPath(id, artwork.thumbnailPath));
    return { status: "ready", id, artwork, thumbnailUri };
  } catch (error) {
    return { status: error instanceof ArtworkVersionError ? "newerVersion" : "damaged", id };
  }
}

function getEditTimeMs(entry: GalleryEntry): number {
  return entry.status === "ready" ? Date.parse(entry.artwork.updatedAt) : 0;
}

/** Returns the most recently edited artwork first, and those that cannot be read last. */
export async function listArtworks({ fileStore }: EngineHost): Promise<GalleryEntry[]> {
  const entries: GalleryEntry[] = [];
  await processInSlices(await listPublishedIds(fileStore), async (artworkId) => {
    entries.push(await readGalleryEntry(fileStore, artworkId));
  });
  return entries.sort((first, second) => getEditTimeMs(second) - getEditTimeMs(first));
}

function getCreationDates(): Pick<Artwork, "createdAt" | "updatedAt"> {
  const now = new Date().toISOString();
  return { createdAt: now, updatedAt: now };
}

/** Stages an artwork with one empty layer. */
export async function stageBlankArtwork(host: EngineHost, options: NewArtwork): Promise<Artwork> {
  const { bitmap: _bitmap, ...layer } = createLayer({
    id: host.createId(),
    name: options.layerName,
  });
  const artwork = artworkSchema.parse({
    ...options,
    ...getCreationDates(),
    id: host.createId(),
    thumbnailPath: getThumbnailPath(host.createId()),
    layerOrder: [layer.id],
    timelapsePath: TIMELAPSE_DIRECTORY,
    strokeCount: 0,
  });
  const thumbnail = await encodeBlankThumbnail(host.graphics, artwork, artwork.background);
  const bitmapPath = getBitmapPath(layer.id);
  const snapshot = {
    artwork,
    layers: [{ ...layer, artworkId: artwork.id, bitmapPath, index: 0, tiles: [] }],
    files: [{ path: artwork.thumbnailPath, byteCount: thumbnail.length }],
  };
  return stageArtwork(host, snapshot, async () => thumbnail);
}

/** Adds an artwork with one empty layer to the gallery. */
export async function createArtwork(host: EngineHost, options: NewArtwork): Promise<Artwork> {
  const artwork = await stageBlankArtwork(host, options);
  await publishArtwork(host.fileStore, artwork.id);
  return artwork;
}

/** Rejects when the editor's work cannot be saved, since its files would then be out of date. */
async function saveOpenEditor(editor: ArtworkEditor | null): Promise<void> {
  if (editor === null) return;
  await editor.flush();
  const { artwork, saveStatus } = editor.store.getState();
  if (saveStatus === "storageFull") throw new StorageFullError(getArtworkDirectory(artwork.id));
  if (saveStatus === "failed") throw new Error(`artwork ${artwork.id} has unsaved changes`);
}

export function readArtworkSnapshot(
  { fileStore }: EngineHost,
  artworkId: string,
): Promise<StoredSnapshot> {
  return lockArtwork(fileStore, artworkId, async ({ editor }) => {
    await saveOpenEditor(editor);
    return readStoredSnapshot(fileStore, artworkId);
  });
}

/** Copies the current revision and the time-lapse, without the undo history. */
export async function duplicateArtwork(
  host: EngineHost,
  artworkId: string,
  title: string,
): Promise<Artwork> {
  const snapshot = await readArtworkSnapshot(host, artworkId);
  if (snapshot.isEarlierVersion) {
    throw new ArtworkDamagedError(artworkId, "the newest version is incomplete");
  }
  const artwork = artworkSchema.parse({ ...snapshot.artwork, ...getCreationDates(), title });
  const copy = await stageArtwork(host, { ...snapshot, artwork }, ({ path }) =>
    host.fileStore.readFile(getArtworkPath(artworkId, path)),
  );
  await publishArtwork(host.fileStore, copy.id);
  return copy;
}

export function renameArtwork(
  { fileStore }: EngineHost,
  artworkId: string,
  title: string,
): Promise<void> {
  return lockArtwork(fileStore, artworkId, async ({ editor }) => {
    if (editor !== null) {
      editor.setTitle(title);
      return saveOpenEditor(editor);
    }
    const reader = await ArtworkReader.openDirectory(fileStore, artworkId);
    const version = await reader.readLatestVersion();
    if (await reader.hasDamagedSuccessor(version)) {
      throw new ArtworkDamagedError(artworkId, "the newest version is incomplete");
    }
    const { manifest } = version;
    const artwork = { ...manifest.artwork, title };
    return writeManifest(fileStore, reader.nextManifestSequence, { ...manifest, artwork });
  });
}

export function deleteArtwork({ fileStore }: EngineHost, artworkId: string): Promise<void> {
  return lockArtwork(fileStore, artworkId, async (handle) => {
    await handle.editor?.discard();
    handle.editor = null;
    handle.referenceCount = 0;
    await fileStore.deletePath(getArtworkDirectory(artworkId));
  });
}
