import { createDataView, readText } from "../../formats/bytes";
import { ImageImportError } from "../image-import-error";
import type { ImageProperties } from "./header-fields";

const MARKER_PREFIX = 0xff;
/** Follows each 0xff of a scan's compressed data, so that it is not a marker. */
const STUFFED_BYTE = 0;
const FIRST_RESTART_MARKER = 0xd0;
const RESTART_MARKER_COUNT = 8;
const FIRST_APPLICATION_MARKER = 0xe0;

export const JPEG_MARKERS = {
  huffmanTables: 0xc4,
  arithmeticTables: 0xcc,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTables: 0xdb,
  lineCount: 0xdc,
  restartInterval: 0xdd,
  comment: 0xfe,
};

/** Baseline, extended and progressive, then the last two with arithmetic coding. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
const SAMSUNG_TRAILER_SIGNATURE = "SEFT";

interface JpegSegment {
  readonly marker: number;
  /** The offset after the marker and the length field. */
  readonly startOffset: number;
  /** A scan includes the compressed data that follows its header. */
  readonly endOffset: number;
}

/** Returns the offset of the next marker's prefix, past any padding. */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  if (offset === -1) throw new RangeError(`file has no JPEG marker after offset ${startOffset}`);
  while (bytes[offset + 1] === MARKER_PREFIX) offset++;
  return offset;
}

function canFollowScan(marker: number): boolean {
  const isApplicationMarker = (marker & 0xf0) === FIRST_APPLICATION_MARKER;
  return isApplicationMarker || Object.values(JPEG_MARKERS).includes(marker);
}

/** Restart markers count up modulo 8, so a gap in them or a stray marker reveals damage. */
function findScanEnd(bytes: Uint8Array, view: DataView, startOffset: number): number {
  let restartCount = 0;
  for (let offset = findMarker(bytes, startOffset); ; offset = findMarker(bytes, offset + 2)) {
    const marker = view.getUint8(offset + 1);
    if (marker === FIRST_RESTART_MARKER + (restartCount % RESTART_MARKER_COUNT)) {
      restartCount++;
    } else if (marker !== STUFFED_BYTE) {
      if (canFollowScan(marker)) return offset;
      throw new ImageImportError("damaged", `scan has marker ${marker} at offset ${offset}`);
    }
  }
}

/** A Samsung panorama has no end marker. Its trailer ends the file, so nothing is cut off. */
function hasSamsungTrailer(bytes: Uint8Array): boolean {
  const { length } = SAMSUNG_TRAILER_SIGNATURE;
  return readText(bytes, bytes.length - length, length) === SAMSUNG_TRAILER_SIGNATURE;
}

/** The EXIF thumbnail has its own end marker, and a motion photo has a video after the last one. */
export function listJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== JPEG_MARKERS.endOfImage) {
    const marker = view.getUint8(offset + 1);
    const headerEnd = offset + 2 + view.getUint16(offset + 2);
    const isScan = marker === JPEG_MARKERS.startOfScan;
    if (isScan && hasSamsungTrailer(bytes)) {
      return [...segments, { marker, startOffset: offset + 4, endOffset: bytes.length }];
    }
    const endOffset = isScan ? findScanEnd(bytes, view, headerEnd) : headerEnd;
    // Some encoders leave bytes between the header's segments, but none do between scans.
    if (
      segments.at(-1)?.marker === JPEG_MARKERS.startOfScan &&
      view.getUint8(endOffset) !== MARKER_PREFIX
    ) {
      throw new ImageImportError("damaged", `expected a marker at offset ${endOffset}`);
    }
    segments.push({ marker, startOffset: offset + 4, endOffset });
    offset = findMarker(bytes, endOffset);
  }
  return segments;
}

export function parseJpeg(bytes: Uint8Array, view: DataView): ImageProperties {
  const frame = listJpegSegments(bytes).find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (frame === undefined) throw new ImageImportError("undecodable", "JPEG has no supported frame");
  const height = view.getUint16(frame.startOffset + 1);
  return { width: view.getUint16(frame.startOffset + 3), height, isOpaquePhoto: true };
}
