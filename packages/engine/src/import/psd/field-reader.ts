import { readText } from "../../formats/bytes";

/** A signature, a key or an id and name, and a length. */
const MIN_BLOCK_BYTE_COUNT = 12;
/** Writers differ in how they align a block, and not all of them pad with zeros. */
const MAX_PADDING_BYTE_COUNT = 4;

/** Decodes an unsigned big-endian integer of any size. */
export function decodeInteger(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Reads big-endian fields in order. A read past the end throws a RangeError. */
export class FieldReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(byteCount: number): Uint8Array {
    if (byteCount > this.remainingByteCount) {
      throw new RangeError(`byteCount ${byteCount} exceeds the ${this.remainingByteCount} left`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readInteger(byteCount: number): number {
    return decodeInteger(this.readBytes(byteCount));
  }

  readKey(): string {
    return readText(this.readBytes(4), 0, 4);
  }

  /** Reads a length field of `lengthSize` bytes and that many bytes after it. */
  readSection(lengthSize: number): Uint8Array {
    return this.readBytes(this.readInteger(lengthSize));
  }

  /** Skips padding, and returns the signature of the next block, or null when there is none. */
  readSignature(signatures: readonly string[]): string | null {
    let nonzeroByteCount = 0;
    while (this.remainingByteCount >= MIN_BLOCK_BYTE_COUNT) {
      if (this.bytes[this.offset] !== 0) {
        if (signatures.includes(readText(this.bytes, this.offset, 4))) return this.readKey();
        if (++nonzeroByteCount > MAX_PADDING_BYTE_COUNT) {
          throw new RangeError(`expected a block signature at offset ${this.offset}`);
        }
      }
      this.offset++;
    }
    return null;
  }
}
