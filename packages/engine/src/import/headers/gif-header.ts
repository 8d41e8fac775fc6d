import type { Size } from "../../geometry/rect";

const EXTENSION_INTRODUCER = 0x21;

function getPaletteLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function skipSubBlocks(view: DataView, startOffset: number): number {
  let offset = startOffset;
  while (view.getUint8(offset) > 0) offset += view.getUint8(offset) + 1;
  return offset + 1;
}

/** Follows the blocks to the end of the first frame, which is the one that is imported. */
export function parseGif(bytes: Uint8Array, view: DataView): Size {
  let offset = 13 + getPaletteLength(view.getUint8(10));
  while (bytes[offset] === EXTENSION_INTRODUCER) offset = skipSubBlocks(view, offset + 2);
  skipSubBlocks(view, offset + 11 + getPaletteLength(view.getUint8(offset + 9)));
  return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
}
