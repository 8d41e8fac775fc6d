import { createDataView } from "../../formats/bytes";
import { computeCrc } from "../../formats/zip-entry";
import type { Size } from "../../geometry/rect";
import { processInSlices, type TaskOptions } from "../../tasks/task";
import { ImageImportError } from "../image-import-error";
import { readText } from "./header-fields";

/** The length, type and CRC fields. */
const CHUNK_OVERHEAD_BYTES = 12;

/** Follows the chunk lengths to IEND. Screenshot editors can leave bytes after it. */
function findPixelChunkOffsets(bytes: Uint8Array, view: DataView): number[] {
  const offsets: number[] = [];
  let offset = 8;
  while (readText(bytes, offset + 4, 4) !== "IEND") {
    // An interrupted download can leave the rest of a preallocated file as zeros.
    if (view.getUint32(offset + 4) === 0) throw new RangeError(`no chunk at offset ${offset}`);
    if (readText(bytes, offset + 4, 4) === "IDAT") offsets.push(offset);
    offset += view.getUint32(offset) + CHUNK_OVERHEAD_BYTES;
  }
  return offsets;
}

export function parsePng(bytes: Uint8Array, view: DataView): Size {
  if (findPixelChunkOffsets(bytes, view).length === 0) throw new RangeError("no IDAT chunk");
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

/** Rejects with ImageImportError. A decoder would draw the rows before the damage, with no error. */
export async function verifyPngChecksums(bytes: Uint8Array, task: TaskOptions): Promise<void> {
  const view = createDataView(bytes);

  function verifyChunk(offset: number): void {
    const crcOffset = offset + 8 + view.getUint32(offset);
    if (computeCrc(bytes.subarray(offset + 4, crcOffset)) !== view.getInt32(crcOffset)) {
      throw new ImageImportError("undecodable", `IDAT chunk at offset ${offset} has a wrong CRC`);
    }
  }

  await processInSlices(findPixelChunkOffsets(bytes, view), verifyChunk, task);
}
