import type { ImageProperties } from "./header-fields";

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** Baseline, extended and progressive, with Huffman and with arithmetic coding. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

/** Returns the offset of the next marker's type, past any padding. */
function findJpegMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (bytes[offset] === MARKER_PREFIX) offset++;
  if (offset === -1) throw new RangeError(`file has no JPEG marker after offset ${startOffset}`);
  return offset;
}

/** The EXIF thumbnail has its own end marker, and a motion photo has a video after the last one. */
export function parseJpeg(bytes: Uint8Array, view: DataView): ImageProperties {
  let size = { width: 0, height: 0 };
  let offset = findJpegMarker(bytes, 2);
  while (bytes[offset] !== START_OF_SCAN) {
    if (FRAME_MARKERS.includes(view.getUint8(offset))) {
      size = { width: view.getUint16(offset + 6), height: view.getUint16(offset + 4) };
    }
    offset = findJpegMarker(bytes, offset + 1 + view.getUint16(offset + 1));
  }
  while (bytes[offset] !== END_OF_IMAGE) offset = findJpegMarker(bytes, offset);
  return { ...size, isOpaquePhoto: true };
}
