import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { TemporaryFile, TemporaryFiles } from "../../export/output-services";
import { appendBytes } from "./append-bytes";
import { classifyWriteError } from "./write-errors";

const ROOT_DIRECTORY_NAME = "output";
/** How long the app that received a shared file has to read it. On iOS it receives a copy. */
const STALE_AGE_MS = Platform.OS === "android" ? 60 * 60 * 1000 : 0;

function createFile(fileName: string): TemporaryFile {
  // deleteStaleFiles reads the creation time from the directory's name.
  const directory = new Directory(
    Paths.cache,
    ROOT_DIRECTORY_NAME,
    `${Date.now()}-${randomUUID()}`,
  );
  const file = new File(directory, fileName);
  try {
    file.create({ intermediates: true });
  } catch (error) {
    throw classifyWriteError(error, fileName, 0);
  }
  return {
    uri: file.uri,
    writeBytes: (bytes) =>
      appendBytes(file, bytes).catch((error: unknown) => {
        throw classifyWriteError(error, fileName, bytes.length);
      }),
    deleteFile() {
      // The system can empty the cache at any time.
      if (directory.exists) directory.delete();
    },
  };
}

function deleteStaleFiles(): void {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (!rootDirectory.exists) return;
  for (const directory of rootDirectory.list()) {
    const creationTimeMs = Number.parseInt(directory.name, 10);
    if (Date.now() - creationTimeMs > STALE_AGE_MS) directory.delete();
  }
}

export const deviceTemporaryFiles: TemporaryFiles = { createFile, deleteStaleFiles };
