import { StorageFullError } from "@filbert/engine/storage/file-store";
import { Paths } from "expo-file-system";

/** The platforms report a full disk in localized text only, so free space identifies it. */
const LOW_STORAGE_BYTE_COUNT = 16 * 1024 * 1024;

/** Returns a StorageFullError when `byteCount` bytes did not fit, and otherwise `error`. */
export function classifyWriteError(error: unknown, path: string, byteCount: number): unknown {
  const isFull = Paths.availableDiskSpace < byteCount + LOW_STORAGE_BYTE_COUNT;
  return isFull ? new StorageFullError(path, { cause: error }) : error;
}
