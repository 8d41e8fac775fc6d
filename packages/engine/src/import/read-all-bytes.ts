import type { ByteSource } from "../formats/bytes";
import { createCheckpoint, type TaskOptions } from "../tasks/task";

/** Android copies each read through the Java heap, which is smaller than the largest file. */
const CHUNK_BYTE_COUNT = 4 * 2 ** 20;

export async function readAllBytes(file: ByteSource, task: TaskOptions): Promise<Uint8Array> {
  const passCheckpoint = createCheckpoint(task);
  const bytes = new Uint8Array(file.byteCount);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await passCheckpoint(offset / bytes.length);
    const length = Math.min(CHUNK_BYTE_COUNT, bytes.length - offset);
    bytes.set(await file.readBytes(offset, length), offset);
  }
  return bytes;
}
