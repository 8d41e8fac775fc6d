import { ZipPassThrough } from "fflate";

import { createCheckpoint, type TaskOptions } from "../tasks/task";

const SLICE_BYTE_COUNT = 64 * 1024;

/** This stream is the only way that fflate exposes its CRC-32. */
function createCrcStream(): ZipPassThrough {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  return stream;
}

export function computeCrc(bytes: Uint8Array): number {
  const stream = createCrcStream();
  stream.push(bytes, true);
  return stream.crc;
}

/** Like `computeCrc`, for data that would block the event loop. */
export async function computeCrcInSlices(bytes: Uint8Array, task: TaskOptions): Promise<number> {
  const stream = createCrcStream();
  const passCheckpoint = createCheckpoint(task);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    await passCheckpoint(offset / bytes.length);
    stream.push(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
  }
  stream.push(new Uint8Array(), true);
  return stream.crc;
}
