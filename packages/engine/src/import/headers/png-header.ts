import type { Size } from "../../geometry/rect";
import { readText } from "./header-fields";

/** The length, type and CRC fields. */
const CHUNK_OVERHEAD_BYTES = 12;

/** Follows the chunk lengths to IEND. Screenshot editors can leave bytes after it. */
export function parsePng(bytes: Uint8Array, view: DataView): Size {
  let offset = 8;
  while (readText(bytes, offset + 4, 4) !== "IEND") {
    // An interrupted download can leave the rest of a preallocated file as zeros.
    if (view.getUint32(offset + 4) === 0) throw new RangeError(`no chunk at offset ${offset}`);
    offset += view.getUint32(offset) + CHUNK_OVERHEAD_BYTES;
  }
  return { width: view.getUint32(16), height: view.getUint32(20) };
}
