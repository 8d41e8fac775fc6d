import type { EngineHost } from "@filbert/engine/editor/engine-host";
import { lockArtwork } from "@filbert/engine/editor/open-editors";
import { decodeImage } from "@filbert/engine/graphics/images";
import { hasPngTrailer } from "@filbert/engine/graphics/png";
import { getArtworkPath } from "@filbert/engine/storage/artwork-paths";
import type { FileStore } from "@filbert/engine/storage/file-store";
import { writeFile } from "@filbert/engine/storage/write-file";
import { type TaskOptions, throwIfCanceled } from "@filbert/engine/tasks/task";
import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

export const MAX_REFERENCE_SIDE = 2048;

function getReferenceDirectory(artworkId: string): string {
  return getArtworkPath(artworkId, "reference");
}

function getImagePath(artworkId: string, sequence: number): string {
  return `${getReferenceDirectory(artworkId)}/${sequence}.png`;
}

/** Newest first. There are several only if the app ended while it replaced the image. */
async function listSequences(fileStore: FileStore, artworkId: string): Promise<number[]> {
  const entries = await fileStore.listDirectory(getReferenceDirectory(artworkId));
  return entries
    .filter(({ name }) => /^\d+\.png$/.test(name))
    .map(({ name }) => Number.parseInt(name, 10))
    .sort((first, second) => second - first);
}

export async function findReferenceImagePath(
  fileStore: FileStore,
  artworkId: string,
): Promise<string | null> {
  const [sequence] = await listSequences(fileStore, artworkId);
  return sequence === undefined ? null : getImagePath(artworkId, sequence);
}

/** Replaces the artwork's reference image and returns its path. A failure keeps the previous one. */
export function saveReferenceImage(
  { graphics, fileStore }: EngineHost,
  artworkId: string,
  image: SkImage,
  options: TaskOptions = {},
): Promise<string> {
  return lockArtwork(fileStore, artworkId, async () => {
    const bytes = await graphics.encodePng(image);
    throwIfCanceled(options);
    const sequences = await listSequences(fileStore, artworkId);
    const path = getImagePath(artworkId, (sequences[0] ?? 0) + 1);
    await writeFile(fileStore, path, bytes);
    for (const sequence of sequences) await fileStore.deletePath(getImagePath(artworkId, sequence));
    return path;
  });
}

/** The caller disposes the image. */
export async function loadReferenceImage(host: EngineHost, path: string): Promise<SkImage> {
  const bytes = await host.fileStore.readFile(path);
  if (!hasPngTrailer(bytes)) throw new Error(`${path} is not a complete PNG`);
  return decodeImage(host.graphics, bytes, MAX_REFERENCE_SIDE);
}

export function deleteReferenceImage(fileStore: FileStore, artworkId: string): Promise<void> {
  return fileStore.deletePath(getReferenceDirectory(artworkId));
}
