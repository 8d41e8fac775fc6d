import type { FileStore } from "./file-store";

/** Creates the file at a new `path`, and removes what a failed write leaves so it can be retried. */
export async function writeFile(
  fileStore: FileStore,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await fileStore.createFile(path, bytes);
  } catch (error) {
    await fileStore.deletePath(path);
    throw error;
  }
}
