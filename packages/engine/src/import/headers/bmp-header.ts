import type { Size } from "../../geometry/rect";
import { assertMinLength } from "./header-fields";

const OS2_HEADER_LENGTH = 12;
/** Plain pixels, and pixels with color or alpha bit masks. */
const UNCOMPRESSED_METHODS = [0, 3, 6];

/** Rows are padded to 32 bits. */
function getRowByteCount(width: number, bitsPerPixel: number): number {
  return 4 * Math.ceil((width * bitsPerPixel) / 32);
}

function readPixelLayout(view: DataView): Size & { readonly byteCount: number } {
  if (view.getUint32(14, true) === OS2_HEADER_LENGTH) {
    const [width, height] = [view.getUint16(18, true), view.getUint16(20, true)];
    return { width, height, byteCount: height * getRowByteCount(width, view.getUint16(24, true)) };
  }
  // A negative height means that the rows are stored from the top down.
  const [width, height] = [view.getInt32(18, true), Math.abs(view.getInt32(22, true))];
  const byteCount = UNCOMPRESSED_METHODS.includes(view.getUint32(30, true))
    ? height * getRowByteCount(width, view.getUint16(28, true))
    : view.getUint32(34, true);
  return { width, height, byteCount };
}

/** Decoders ignore the file size field, so encoders can leave it 0 or too large. */
export function parseBmp(bytes: Uint8Array, view: DataView): Size {
  const { width, height, byteCount } = readPixelLayout(view);
  assertMinLength(bytes, view.getUint32(10, true) + byteCount);
  return { width, height };
}
