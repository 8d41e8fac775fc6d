import { type File, FileMode } from "expo-file-system";

/** Native code copies what it writes, so a large buffer is written in parts. */
const MAX_WRITE_BYTES = 4 * 1024 * 1024;

/** `file` must exist, because iOS cannot open it otherwise. A short write is an error. */
export async function appendBytes(file: File, bytes: Uint8Array): Promise<void> {
  const expectedSize = file.size + bytes.length;
  const handle = file.open(FileMode.Append);
  try {
    for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
      await handle.writeBytes(bytes.slice(offset, offset + MAX_WRITE_BYTES));
    }
  } finally {
    handle.close();
  }
  if (file.size !== expectedSize) {
    throw new Error(`${file.uri} has ${file.size} bytes after a write, expected ${expectedSize}`);
  }
}
