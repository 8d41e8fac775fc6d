import { Zip, ZipPassThrough } from "fflate";

import { type ByteSink, concatenateBytes } from "./bytes";
import { MAX_ZIP_ENTRY_COUNT } from "./zip-directory";

/** Output is batched to this size, because each write is a call into native code. */
const WRITE_BATCH_BYTES = 1024 * 1024;

/** Streams a zip archive of stored entries to `sink`. Zip64 records are added when needed. */
export class ZipWriter {
  private pendingChunks: Uint8Array[] = [];
  private pendingByteCount = 0;
  private entryCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
    this.pendingByteCount += chunk.length;
  });

  constructor(private readonly sink: ByteSink) {}

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    // An archive that the reader refuses must not be written.
    if (++this.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new RangeError(`entry count exceeds ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    if (this.pendingByteCount >= WRITE_BATCH_BYTES) await this.writePendingChunks();
  }

  /** Writes the central directory, without which the archive cannot be read. */
  async finishArchive(): Promise<void> {
    this.zip.end();
    await this.writePendingChunks();
  }

  private async writePendingChunks(): Promise<void> {
    const bytes = concatenateBytes(this.pendingChunks);
    this.pendingChunks = [];
    this.pendingByteCount = 0;
    await this.sink.writeBytes(bytes);
  }
}
