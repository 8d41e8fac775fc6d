import { concatenateBytes, createDataView, readText } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { readExifOrientation, UPRIGHT_ORIENTATION } from "./tiff-header";

/** The length and type fields. */
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;

export interface PngChunk {
  readonly type: string;
  readonly startOffset: number;
  readonly crcOffset: number;
}

/** Follows the chunk lengths to IEND. Screenshot editors can leave bytes after it. */
export function listPngChunks(bytes: Uint8Array): PngChunk[] {
  const view = createDataView(bytes);
  const chunks: PngChunk[] = [];
  let offset = 8;
  while (readText(bytes, offset + 4, 4) !== "IEND") {
    // An interrupted download can leave the rest of a preallocated file as zeros.
    if (view.getUint32(offset + 4) === 0) throw new RangeError(`no chunk at offset ${offset}`);
    const crcOffset = offset + CHUNK_HEADER_BYTES + view.getUint32(offset);
    chunks.push({ type: readText(bytes, offset + 4, 4), startOffset: offset, crcOffset });
    offset = crcOffset + CRC_BYTES;
  }
  return chunks;
}

export function parsePng(bytes: Uint8Array, view: DataView): Size {
  if (!listPngChunks(bytes).some(({ type }) => type === "IDAT"))
    throw new RangeError("file has no IDAT chunk");
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

/** Splits a PNG into its EXIF orientation and a file without EXIF data. */
export function extractPngOrientation(bytes: Uint8Array): {
  bytes: Uint8Array;
  orientation: number;
} {
  const exifChunk = listPngChunks(bytes).find(({ type }) => type === "eXIf");
  if (exifChunk === undefined) return { bytes, orientation: UPRIGHT_ORIENTATION };
  const { startOffset, crcOffset } = exifChunk;
  return {
    bytes: concatenateBytes([
      bytes.subarray(0, startOffset),
      bytes.subarray(crcOffset + CRC_BYTES),
    ]),
    orientation: readExifOrientation(bytes.subarray(startOffset + CHUNK_HEADER_BYTES, crcOffset)),
  };
}
