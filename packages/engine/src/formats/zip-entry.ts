// fflate's own readers do not fit: unzipSync needs the whole archive in memory, Unzip ends a stored
// entry at any zip signature in its data, and neither verifies CRCs.
import { Inflate } from "fflate";

import type { ByteSource } from "./bytes";
import { computeCrc } from "./crc";
import { readCompressedBytes, type ZipEntry, ZipFormatError } from "./zip-directory";

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
/** Deflate expands at most 1032 times, so one chunk allocates at most about 16 MiB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

function inflateEntry(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.byteCount);
  let byteCount = 0;
  const stream = new Inflate((chunk) => {
    // Throws a RangeError as soon as the output exceeds the declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      stream.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
    }
  } catch (cause) {
    throw new ZipFormatError(`${entry.name} does not inflate to ${entry.byteCount} bytes`, {
      cause,
    });
  }
  return bytes.subarray(0, byteCount);
}

/** Returns the entry's content, verified against its size and CRC. Rejects with ZipFormatError. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { name, compressionMethod } = entry;
  const declaredByteCount = Math.max(entry.byteCount, entry.compressedByteCount);
  if (declaredByteCount > maxByteCount) {
    throw new ZipFormatError(`${name} declares ${declaredByteCount} bytes, over ${maxByteCount}`);
  }
  const isDeflated = compressionMethod === DEFLATED_METHOD;
  if (!isDeflated && compressionMethod !== STORED_METHOD) {
    throw new ZipFormatError(`${name} uses unsupported compression method ${compressionMethod}`);
  }
  const compressedBytes = await readCompressedBytes(source, entry);
  const bytes = isDeflated ? inflateEntry(entry, compressedBytes) : compressedBytes;
  if (bytes.length !== entry.byteCount || computeCrc(bytes) !== entry.crc) {
    throw new ZipFormatError(`${name} does not match its declared size or CRC`);
  }
  return bytes;
}
