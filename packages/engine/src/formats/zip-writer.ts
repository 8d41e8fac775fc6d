// fflate's streaming Zip retains over a kilobyte per entry, and a gallery can have 100,000 files.
// So fflate writes each entry as an archive of its own, and this file joins those archives.
import { zipSync } from "fflate";

import { type ByteSink, concatenateBytes, createDataView } from "./bytes";
import {
  END_RECORD,
  MAX_ZIP_ENTRY_COUNT,
  type RecordType,
  writeUint64,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_SENTINEL,
} from "./zip-records";

/** Output is batched to this size, because each write is a call into native code. */
const WRITE_BATCH_BYTES = 256 * 1024;
const ZIP64_COUNT_SENTINEL = 0xffff;
const ZIP64_VERSION = 45;

function createRecord(type: RecordType, writeFields: (view: DataView) => void): Uint8Array {
  const record = new Uint8Array(type.byteCount);
  const view = createDataView(record);
  view.setUint32(0, type.signature, true);
  writeFields(view);
  return record;
}

function createZip64OffsetField(offset: number): Uint8Array {
  const field = new Uint8Array(12);
  const view = createDataView(field);
  view.setUint16(0, ZIP64_EXTRA_FIELD_ID, true);
  view.setUint16(2, field.length - 4, true);
  writeUint64(view, 4, offset);
  return field;
}

/** Returns a copy of `header`, which has no extra field, for an entry at `entryOffset`. */
function relocateDirectoryHeader(header: Uint8Array, entryOffset: number): Uint8Array {
  const needsZip64 = entryOffset >= ZIP64_SENTINEL;
  const extraField = needsZip64 ? createZip64OffsetField(entryOffset) : new Uint8Array();
  const relocatedHeader = concatenateBytes([header, extraField]);
  const view = createDataView(relocatedHeader);
  view.setUint16(30, extraField.length, true);
  view.setUint32(42, Math.min(entryOffset, ZIP64_SENTINEL), true);
  return relocatedHeader;
}

/** Returns the records that follow a central directory, given the offsets of its two ends. */
function createEndRecords(entryCount: number, startOffset: number, endOffset: number): Uint8Array {
  const endRecord = createRecord(END_RECORD, (view) => {
    view.setUint16(8, Math.min(entryCount, ZIP64_COUNT_SENTINEL), true);
    view.setUint16(10, Math.min(entryCount, ZIP64_COUNT_SENTINEL), true);
    view.setUint32(12, endOffset - startOffset, true);
    view.setUint32(16, Math.min(startOffset, ZIP64_SENTINEL), true);
  });
  if (entryCount < ZIP64_COUNT_SENTINEL && startOffset < ZIP64_SENTINEL) return endRecord;

  const zip64EndRecord = createRecord(ZIP64_END_RECORD, (view) => {
    writeUint64(view, 4, ZIP64_END_RECORD.byteCount - 12);
    view.setUint16(12, ZIP64_VERSION, true);
    view.setUint16(14, ZIP64_VERSION, true);
    writeUint64(view, 24, entryCount);
    writeUint64(view, 32, entryCount);
    writeUint64(view, 40, endOffset - startOffset);
    writeUint64(view, 48, startOffset);
  });
  const locator = createRecord(ZIP64_LOCATOR, (view) => {
    const diskCount = 1;
    writeUint64(view, 8, endOffset);
    view.setUint32(16, diskCount, true);
  });
  return concatenateBytes([zip64EndRecord, locator, endRecord]);
}

/** Streams a zip archive of stored entries to `sink`. Zip64 records are added when needed. */
export class ZipWriter {
  private entryCount = 0;
  /** The size of the archive so far, including `pendingEntries`. */
  private byteCount = 0;
  private writtenByteCount = 0;
  private pendingEntries: Uint8Array[] = [];
  private pendingHeaders: Uint8Array[] = [];
  private readonly directoryChunks: Uint8Array[] = [];

  constructor(private readonly sink: ByteSink) {}

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    // An archive that the reader refuses must not be written.
    if (++this.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new RangeError(`entry count exceeds ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const archive = zipSync({ [name]: bytes }, { level: 0 });
    const endRecordOffset = archive.length - END_RECORD.byteCount;
    const directoryOffset = createDataView(archive).getUint32(endRecordOffset + 16, true);
    const header = archive.subarray(directoryOffset, endRecordOffset);
    this.pendingHeaders.push(relocateDirectoryHeader(header, this.byteCount));
    this.pendingEntries.push(archive.subarray(0, directoryOffset));
    this.byteCount += directoryOffset;
    if (this.byteCount - this.writtenByteCount >= WRITE_BATCH_BYTES) await this.writeBatch();
  }

  /** Writes the central directory, without which the archive cannot be read. */
  async finishArchive(): Promise<void> {
    await this.writeBatch();
    const directory = concatenateBytes(this.directoryChunks);
    const endOffset = this.byteCount + directory.length;
    await this.sink.writeBytes(directory);
    await this.sink.writeBytes(createEndRecords(this.entryCount, this.byteCount, endOffset));
  }

  private async writeBatch(): Promise<void> {
    const batch = concatenateBytes(this.pendingEntries);
    this.directoryChunks.push(concatenateBytes(this.pendingHeaders));
    this.pendingEntries = [];
    this.pendingHeaders = [];
    this.writtenByteCount = this.byteCount;
    await this.sink.writeBytes(batch);
  }
}
