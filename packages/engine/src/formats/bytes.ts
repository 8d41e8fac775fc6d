/** A file that is written from start to end. Await each write before starting the next. */
export interface ByteSink {
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/** A file that is read at any offset. Await each read before starting the next. */
export interface ByteSource {
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let offset = 0; offset < first.length; offset++) {
    if (first[offset] !== second[offset]) return false;
  }
  return true;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a short signature or key, one character a byte. */
export function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
