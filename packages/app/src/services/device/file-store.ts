import type { DirectoryEntry, FileStore } from "@filbert/engine/storage/file-store";
import { processInSlices } from "@filbert/engine/tasks/task";
import { Directory, File } from "expo-file-system";

import { appendBytes } from "./append-bytes";
import { classifyWriteError } from "./write-errors";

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
        const file = new File(rootDirectory, path);
        file.create({ intermediates: true });
        await appendBytes(file, bytes);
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
