/** What a bitmap record stores to verify a tile's PNG file. */
export interface TileFile {
  readonly byteCount: number;
  readonly checksum: number;
}

/**
 * Sums the little-endian 32-bit words of `bytes`, padded with zeros. Skia decodes a damaged PNG
 * without an error, and without a JIT the PNG's own CRCs take eight times as long as this.
 */
function computeChecksum(bytes: Uint8Array): number {
  const wordCount = Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const words = new Int32Array(wordCount);
  new Uint8Array(words.buffer).set(bytes);
  let sum = 0;
  for (let index = 0; index < wordCount; index++) sum = (sum + (words[index] ?? 0)) | 0;
  return sum >>> 0;
}

export function describeTileFile(bytes: Uint8Array): TileFile {
  return { byteCount: bytes.length, checksum: computeChecksum(bytes) };
}

export function isTileFileIntact(bytes: Uint8Array, expected: TileFile): boolean {
  return bytes.length === expected.byteCount && computeChecksum(bytes) === expected.checksum;
}
