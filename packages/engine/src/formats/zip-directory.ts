import { strFromU8 } from "fflate";

import { type ByteSource, createDataView } from "./bytes";
import {
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_ZIP_ENTRY_COUNT,
  readUint64,
  type RecordType,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_SENTINEL,
} from "./zip-records";

const MAX_DIRECTORY_BYTES = 128 * 1024 * 1024;
const MAX_COMMENT_BYTES = 0xffff;

interface DirectoryLocation {
  readonly offset: number;
  readonly byteCount: number;
}

export interface ZipEntry {
  /** Separated by "/". Untrusted: never use it as a path without validation. */
  readonly name: string;
  readonly compressionMethod: number;
  readonly crc: number;
  readonly compressedByteCount: number;
  readonly byteCount: number;
  readonly headerOffset: number;
}

export class ZipFormatError extends Error {
  override name = "ZipFormatError";
}

async function readRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > source.byteCount) {
    throw new ZipFormatError(`${length} bytes at ${offset} exceed file size ${source.byteCount}`);
  }
  return source.readBytes(offset, length);
}

async function readRecord(source: ByteSource, offset: number, type: RecordType): Promise<DataView> {
  const record = createDataView(await readRange(source, offset, type.byteCount));
  if (record.getUint32(0, true) !== type.signature) {
    throw new ZipFormatError(`expected signature 0x${type.signature.toString(16)} at ${offset}`);
  }
  return record;
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new ZipFormatError("end of central directory record not found");
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const maxTailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailLength = Math.min(source.byteCount, maxTailLength);
  const tail = createDataView(await readRange(source, source.byteCount - tailLength, tailLength));
  const endOffset = findEndRecord(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readRecord(source, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { byteCount: readUint64(record, 40), offset: readUint64(record, 48) };
  }
  return {
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function parseZip64Values(extraFields: DataView): number[] {
  const values: number[] = [];
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const fieldLength = extraFields.getUint16(offset + 2, true);
    const endOffset = Math.min(offset + 4 + fieldLength, extraFields.byteLength);
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (let valueOffset = offset + 4; valueOffset + 8 <= endOffset; valueOffset += 8) {
        values.push(readUint64(extraFields, valueOffset));
      }
    }
    offset = endOffset;
  }
  return values;
}

function parseEntry(header: DataView, name: Uint8Array, extraFields: Uint8Array): ZipEntry {
  const zip64Values = parseZip64Values(createDataView(extraFields));
  // The extra field holds only the overflowed values, in the order in which they are read below.
  function readWideField(offset: number): number {
    const value = header.getUint32(offset, true);
    return value === ZIP64_SENTINEL ? (zip64Values.shift() ?? value) : value;
  }
  return {
    // Windows PowerShell writes backslashes.
    name: strFromU8(name).replaceAll("\\", "/"),
    compressionMethod: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    byteCount: readWideField(24),
    compressedByteCount: readWideField(20),
    headerOffset: readWideField(42),
  };
}

/** Returns the entries that the central directory lists. Rejects with ZipFormatError. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const location = await locateDirectory(source);
  if (location.byteCount > MAX_DIRECTORY_BYTES) {
    throw new ZipFormatError(`directory size ${location.byteCount} exceeds ${MAX_DIRECTORY_BYTES}`);
  }
  const directory = await readRange(source, location.offset, location.byteCount);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const header = createDataView(directory.subarray(offset, nameOffset));
    if (nameOffset > directory.length || header.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
      throw new ZipFormatError(`invalid directory header at ${location.offset + offset}`);
    }
    if (entries.length === MAX_ZIP_ENTRY_COUNT) {
      throw new ZipFormatError(`entry count exceeds ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const extraOffset = nameOffset + header.getUint16(28, true);
    const commentOffset = extraOffset + header.getUint16(30, true);
    const name = directory.subarray(nameOffset, extraOffset);
    entries.push(parseEntry(header, name, directory.subarray(extraOffset, commentOffset)));
    offset = commentOffset + header.getUint16(32, true);
  }
  return entries;
}

/** Returns the entry's bytes as they are in the archive, neither decompressed nor verified. */
export async function readCompressedBytes(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = await readRecord(source, entry.headerOffset, LOCAL_HEADER);
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.byteCount + nameLength + extraLength;
  return readRange(source, dataOffset, entry.compressedByteCount);
}
