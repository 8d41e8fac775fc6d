import { createDataView } from "../../formats/bytes";
import { computeCrcInSlices } from "../../formats/crc";
import { processInSlices, type TaskOptions } from "../../tasks/task";
import { listPngChunks, type PngChunk } from "../headers/png-header";
import { ImageImportError } from "../image-import-error";

/** Metadata editors can leave any other chunk with a wrong CRC, and decoders then skip it. */
const PIXEL_CHUNK_TYPES = new Set(["IHDR", "PLTE", "tRNS", "IDAT"]);

/** Rejects with ImageImportError. A decoder would draw the rows before the damage, with no error. */
export async function verifyPngChecksums(bytes: Uint8Array, task: TaskOptions): Promise<void> {
  const view = createDataView(bytes);

  // One chunk can hold the whole picture.
  async function verifyChunk({ startOffset, crcOffset }: PngChunk): Promise<void> {
    const content = bytes.subarray(startOffset + 4, crcOffset);
    if ((await computeCrcInSlices(content, { signal: task.signal })) !== view.getInt32(crcOffset)) {
      throw new ImageImportError("damaged", `chunk at offset ${startOffset} has a wrong CRC`);
    }
  }

  const chunks = listPngChunks(bytes).filter(({ type }) => PIXEL_CHUNK_TYPES.has(type));
  await processInSlices(chunks, verifyChunk, task);
}
