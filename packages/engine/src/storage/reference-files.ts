import { getArtworkPath } from "./artwork-paths";
import type { FileStore } from "./file-store";

export const REFERENCE_DIRECTORY = "reference";

interface ReferenceFile {
  readonly sequence: number;
  /** Relative to the artwork's directory. */
  readonly path: string;
  readonly byteCount: number;
}

export function getReferencePath(sequence: number): string {
  return `${REFERENCE_DIRECTORY}/${sequence}.png`;
}

/** Newest first. There are several only if the app ended while it replaced the image. */
export async function listReferenceFiles(
  fileStore: FileStore,
  artworkId: string,
): Promise<ReferenceFile[]> {
  const entries = await fileStore.listDirectory(getArtworkPath(artworkId, REFERENCE_DIRECTORY));
  return entries
    .filter(({ name }) => /^[1-9]\d{0,8}\.png$/.test(name))
    .map(({ name, byteCount }) => {
      const sequence = Number.parseInt(name, 10);
      return { sequence, path: getReferencePath(sequence), byteCount };
    })
    .sort((first, second) => second.sequence - first.sequence);
}
