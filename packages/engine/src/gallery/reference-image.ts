import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { EngineHost } from "../editor/engine-host";
import { lockArtwork } from "../editor/open-editors";
import { decodeImage } from "../graphics/images";
import { hasPngTrailer } from "../graphics/png";
import { getArtworkPath } from "../storage/artwork-paths";
import type { FileStore } from "../storage/file-store";
import {
  getReferencePath,
  listReferenceFiles,
  REFERENCE_DIRECTORY,
} from "../storage/reference-files";
import { writeFile } from "../storage/write-file";
import { type TaskOptions, throwIfCanceled } from "../tasks/task";

export const MAX_REFERENCE_SIDE = 2048;

export async function findReferenceImagePath(
  fileStore: FileStore,
  artworkId: string,
): Promise<string | null> {
  const [file] = await listReferenceFiles(fileStore, artworkId);
  return file === undefined ? null : getArtworkPath(artworkId, file.path);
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
    const previousFiles = await listReferenceFiles(fileStore, artworkId);
    const sequence = (previousFiles[0]?.sequence ?? 0) + 1;
    const path = getArtworkPath(artworkId, getReferencePath(sequence));
    await writeFile(fileStore, path, bytes);
    for (const file of previousFiles) {
      await fileStore.deletePath(getArtworkPath(artworkId, file.path));
    }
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
  return fileStore.deletePath(getArtworkPath(artworkId, REFERENCE_DIRECTORY));
}
