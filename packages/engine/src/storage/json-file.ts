import type { FileStore } from "./file-store";
import { writeFile } from "./write-file";

/** Returns undefined when the file is not JSON, as after a truncated write. Rejects on I/O errors. */
export async function readJsonFile(fileStore: FileStore, path: string): Promise<unknown> {
  const text = new TextDecoder().decode(await fileStore.readFile(path));
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function writeJsonFile(fileStore: FileStore, path: string, value: unknown): Promise<void> {
  return writeFile(fileStore, path, new TextEncoder().encode(JSON.stringify(value)));
}
