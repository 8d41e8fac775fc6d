import { type Layer as PsdLayer, type Psd, readPsd } from "ag-psd";

import type { ByteSource } from "../../formats/bytes";
import { createCheckpoint, type TaskOptions } from "../../tasks/task";
import { PsdError, runDecoder } from "./psd-error";
import { MAX_PSD_SIDE, validatePsdFile } from "./psd-header";
import { getBoundsRect } from "./rasters";

/** Android copies each read through the Java heap, which is smaller than the largest file. */
const CHUNK_BYTE_COUNT = 4 * 2 ** 20;
/** Bounds what ag-psd allocates while it parses, which is mostly embedded patterns. */
const MAX_PARSER_BYTE_COUNT = 256 * 2 ** 20;
/** A layer can extend past the canvas, so it has limits of its own. */
const MAX_LAYER_SIDE = 30_000;
const MAX_LAYER_PIXEL_COUNT = 2 * MAX_PSD_SIDE ** 2;

async function readAllBytes(file: ByteSource, task: TaskOptions): Promise<Uint8Array> {
  const passCheckpoint = createCheckpoint(task);
  const bytes = new Uint8Array(file.byteCount);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    await passCheckpoint(offset / bytes.length);
    const length = Math.min(CHUNK_BYTE_COUNT, bytes.length - offset);
    bytes.set(await file.readBytes(offset, length), offset);
  }
  return bytes;
}

function validateLayerSizes(layer: PsdLayer): void {
  for (const bounds of [layer, layer.mask, layer.realMask]) {
    const { width, height } = getBoundsRect(bounds ?? {});
    if (Math.max(width, height) > MAX_LAYER_SIDE || width * height > MAX_LAYER_PIXEL_COUNT) {
      throw new PsdError("layerTooLarge", `layer or mask size ${width}×${height} is over a limit`);
    }
  }
  layer.children?.forEach(validateLayerSizes);
}

/** Returns the document with its pixels still compressed. Rejects with PsdError. */
export async function readPsdDocument(file: ByteSource, task: TaskOptions = {}): Promise<Psd> {
  await validatePsdFile(file);
  const bytes = await readAllBytes(file, task);
  const psd = runDecoder(() =>
    readPsd(bytes, {
      useRawData: true,
      skipLinkedFilesData: true,
      imageResourcesWhitelist: ["iccProfile", "versionInfo", "xmpMetadata"],
      totalMemoryLimit: MAX_PARSER_BYTE_COUNT,
    }),
  );
  psd.children?.forEach(validateLayerSizes);
  return psd;
}
