import type { FileStore } from "./file-store";
import { writeFile } from "./write-file";

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns undefined when `bytes` are not JSON, as after a truncated write. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Like decodeJson, but rejects on I/O errors. */
export async function readJsonFile(fileStore: FileStore, path: string): Promise<unknown> {
  return decodeJson(await fileStore.readFile(path));
}

export function writeJsonFile(fileStore: FileStore, path: string, value: unknown): Promise<void> {
  return writeFile(fileStore, path, encodeJson(value));
}
