import { concatenateBytes, createDataView } from "../../formats/bytes";
import { computeCrc } from "../../formats/zip-entry";
import type { Size } from "../../geometry/rect";
import { processInSlices, type TaskOptions } from "../../tasks/task";
import { ImageImportError } from "../image-import-error";
import { readText } from "./header-fields";
import { readExifOrientation, UPRIGHT_ORIENTATION } from "./tiff-header";

/** The length and type fields. */
const CHUNK_HEADER_BYTES = 8;
const CRC_BYTES = 4;

interface Chunk {
  readonly type: string;
  readonly startOffset: number;
  readonly crcOffset: number;
}

/** Follows the chunk lengths to IEND. Screenshot editors can leave bytes after it. */
function listChunks(bytes: Uint8Array): Chunk[] {
  const view = createDataView(bytes);
  const chunks: Chunk[] = [];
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

function isPixelChunk({ type }: Chunk): boolean {
  return type === "IDAT";
}

export function parsePng(bytes: Uint8Array, view: DataView): Size {
  if (!listChunks(bytes).some(isPixelChunk)) throw new RangeError("file has no IDAT chunk");
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

/** Rejects with ImageImportError. A decoder would draw the rows before the damage, with no error. */
export async function verifyPngChecksums(bytes: Uint8Array, task: TaskOptions): Promise<void> {
  const view = createDataView(bytes);

  function verifyChunk({ startOffset, crcOffset }: Chunk): void {
    if (computeCrc(bytes.subarray(startOffset + 4, crcOffset)) !== view.getInt32(crcOffset)) {
      throw new ImageImportError("undecodable", `chunk at offset ${startOffset} has a wrong CRC`);
    }
  }

  await processInSlices(listChunks(bytes).filter(isPixelChunk), verifyChunk, task);
}

/** Splits a PNG into its EXIF orientation and a file without EXIF data. */
export function extractPngOrientation(bytes: Uint8Array): {
  bytes: Uint8Array;
  orientation: number;
} {
  const exifChunk = listChunks(bytes).find(({ type }) => type === "eXIf");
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
