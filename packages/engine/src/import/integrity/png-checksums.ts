import { createDataView } from "../../formats/bytes";
import { computeCrc } from "../../formats/zip-entry";
import { processInSlices, type TaskOptions } from "../../tasks/task";
import { listPngChunks, type PngChunk } from "../headers/png-header";
import { ImageImportError } from "../image-import-error";

/** Metadata editors can leave these with a wrong CRC, which changes no pixel. */
const METADATA_CHUNK_TYPES = new Set(["tEXt", "zTXt", "iTXt", "tIME", "pHYs"]);

/** Rejects with ImageImportError. A decoder would draw the rows before the damage, with no error. */
export async function verifyPngChecksums(bytes: Uint8Array, task: TaskOptions): Promise<void> {
  const view = createDataView(bytes);

  function verifyChunk({ startOffset, crcOffset }: PngChunk): void {
    if (computeCrc(bytes.subarray(startOffset + 4, crcOffset)) !== view.getInt32(crcOffset)) {
      throw new ImageImportError("damaged", `chunk at offset ${startOffset} has a wrong CRC`);
    }
  }

  const chunks = listPngChunks(bytes).filter(({ type }) => !METADATA_CHUNK_TYPES.has(type));
  await processInSlices(chunks, verifyChunk, task);
}
