import { JPEG_MARKERS, listJpegSegments, SEQUENTIAL_FRAME_MARKERS } from "../headers/jpeg-header";
import { ImageImportError } from "../image-import-error";

/** Half of the smallest disk sector, so a sector of zeros contains one aligned block. */
const BLOCK_BYTE_COUNT = 256;
/** The table's class and id, then the number of codes of each of the 16 lengths. */
const TABLE_HEADER_BYTE_COUNT = 17;
const LUMINANCE_AC_TABLE_ID = 0x10;
const END_OF_BLOCK_SYMBOL = 0;

/** A table's first symbol has the code of all zero bits. A flat area repeats end-of-block. */
function encodesFlatAreaAsZeros(huffmanTables: Uint8Array): boolean {
  let offset = 0;
  while (offset < huffmanTables.length) {
    const symbolsOffset = offset + TABLE_HEADER_BYTE_COUNT;
    const [tableId = 0, ...codeCounts] = huffmanTables.subarray(offset, symbolsOffset);
    if (tableId === LUMINANCE_AC_TABLE_ID) {
      return huffmanTables[symbolsOffset] === END_OF_BLOCK_SYMBOL;
    }
    offset = codeCounts.reduce((sum, codeCount) => sum + codeCount, symbolsOffset);
  }
  return false;
}

/** Zeros at the end of a scan do not count, since a camera can pad it to a fixed size. */
function hasZeroBlock(scan: Uint8Array): boolean {
  const endOffset = scan.findLastIndex((byte) => byte !== 0);
  for (let offset = 0; offset + BLOCK_BYTE_COUNT <= endOffset; offset += BLOCK_BYTE_COUNT) {
    if (scan[offset] !== 0) continue;
    if (scan.subarray(offset, offset + BLOCK_BYTE_COUNT).every((byte) => byte === 0)) return true;
  }
  return false;
}

/**
 * Throws ImageImportError for the zeros that a failed download or an unreadable sector leaves,
 * unless the file's encoding could have produced them.
 */
export function rejectJpegZeroRuns(bytes: Uint8Array): void {
  const segments = listJpegSegments(bytes);

  function listSegmentData(expectedMarker: number): Uint8Array[] {
    return segments
      .filter(({ marker }) => marker === expectedMarker)
      .map(({ startOffset, endOffset }) => bytes.subarray(startOffset, endOffset));
  }

  if (!segments.some(({ marker }) => SEQUENTIAL_FRAME_MARKERS.includes(marker))) return;
  if (listSegmentData(JPEG_MARKERS.huffmanTables).some(encodesFlatAreaAsZeros)) return;
  if (listSegmentData(JPEG_MARKERS.startOfScan).some(hasZeroBlock)) {
    throw new ImageImportError("damaged", `scan has ${BLOCK_BYTE_COUNT} consecutive zero bytes`);
  }
}
