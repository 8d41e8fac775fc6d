import { getArtworkPath } from "./artwork-paths";
import type { FileStore } from "./file-store";
import { listNumberedFiles } from "./numbered-files";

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
  const directory = getArtworkPath(artworkId, REFERENCE_DIRECTORY);
  const files = await listNumberedFiles(fileStore, directory, "png");
  return files.map(({ number: sequence, byteCount }) => ({
    sequence,
    path: getReferencePath(sequence),
    byteCount,
  }));
}
