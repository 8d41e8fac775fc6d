import { createDataView, readText } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { assertMinLength } from "./header-fields";

const FIRST_CHUNK_OFFSET = 12;
/** The type and length fields. */
const CHUNK_HEADER_BYTE_COUNT = 8;
const BITSTREAM_CHUNK_TYPES = new Set(["VP8 ", "VP8L"]);

export function parseWebp(bytes: Uint8Array, view: DataView): Size {
  assertMinLength(bytes, CHUNK_HEADER_BYTE_COUNT + view.getUint32(4, true));

  function readBits(byteOffset: number, bitCount: number, bitOffset = 0): number {
    return (view.getUint32(byteOffset, true) >>> bitOffset) % 2 ** bitCount;
  }

  switch (readText(bytes, 12, 4)) {
    case "VP8X":
      return { width: readBits(24, 24) + 1, height: readBits(27, 24) + 1 };
    case "VP8L":
      return { width: readBits(21, 14) + 1, height: readBits(21, 14, 14) + 1 };
    default:
      return { width: readBits(26, 14), height: readBits(28, 14) };
  }
}

/** Returns the offset after a still image's compressed pixels, or null for an animation. */
export function findWebpBitstreamEnd(bytes: Uint8Array): number | null {
  const view = createDataView(bytes);
  const fileEnd = CHUNK_HEADER_BYTE_COUNT + view.getUint32(4, true);
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= fileEnd) {
    const endOffset = offset + CHUNK_HEADER_BYTE_COUNT + view.getUint32(offset + 4, true);
    if (BITSTREAM_CHUNK_TYPES.has(readText(bytes, offset, 4))) return endOffset;
    offset = endOffset + (endOffset % 2);
  }
  return null;
}
