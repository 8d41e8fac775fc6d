import {
  type DirectoryEntry,
  type FileStore,
  StorageFullError,
} from "@filbert/engine/storage/file-store";
import { processInSlices } from "@filbert/engine/tasks/task";
import { Directory, File, Paths } from "expo-file-system";

/** The platforms report a full disk in localized text only, so free space identifies it. */
const LOW_STORAGE_BYTE_COUNT = 16 * 1024 * 1024;

/** Returns a StorageFullError when `byteCount` bytes did not fit, and otherwise `error`. */
export function classifyWriteError(error: unknown, path: string, byteCount: number): unknown {
  const isFull = Paths.availableDiskSpace < byteCount + LOW_STORAGE_BYTE_COUNT;
  return isFull ? new StorageFullError(path, { cause: error }) : error;
}

async function writeNewFile(file: File, bytes: Uint8Array): Promise<void> {
  // iOS cannot open a file that does not exist.
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
  if (file.size !== bytes.length) {
    throw new Error(`${file.uri} has ${file.size} bytes after writing ${bytes.length}`);
  }
}

function toDirectoryEntry(item: Directory | File): DirectoryEntry {
  if (item instanceof Directory) return { name: item.name, isDirectory: true, byteCount: 0 };
  return { name: item.name, isDirectory: false, byteCount: item.size };
}

export function createDeviceFileStore(rootDirectory: Directory): FileStore {
  return {
    readFile: (path) => new File(rootDirectory, path).bytes(),
    readFileSync: (path) => new File(rootDirectory, path).bytesSync(),
    async createFile(path, bytes) {
      try {
        await writeNewFile(new File(rootDirectory, path), bytes);
      } catch (error) {
        throw classifyWriteError(error, path, bytes.length);
      }
    },
    async listDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (!directory.exists) return [];
      // Each size is a blocking native call, and an artwork can have thousands of tiles.
      const entries: DirectoryEntry[] = [];
      await processInSlices(directory.list(), (item) => {
        entries.push(toDirectoryEntry(item));
      });
      return entries;
    },
    async deletePath(path) {
      // `exists` is true only for the class that matches the path's type.
      const items = [new File(rootDirectory, path), new Directory(rootDirectory, path)];
      items.find((item) => item.exists)?.delete();
    },
    getUri: (path) => new File(rootDirectory, path).uri,
  };
}
