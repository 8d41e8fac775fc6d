import { readText } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { assertMinLength } from "./header-fields";

/** The type and length fields. */
const CHUNK_HEADER_BYTE_COUNT = 8;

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
