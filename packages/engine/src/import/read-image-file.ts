import type { ByteSource } from "../formats/bytes";
import type { Size } from "../geometry/rect";
import type { TaskOptions } from "../tasks/task";
import {
  detectImageFormat,
  type ImageFormat,
  type ImageHeader,
  parseImageHeader,
  SIGNATURE_BYTE_COUNT,
} from "./headers/image-header";
import { ImageImportError } from "./image-import-error";
import { verifyPngChecksums } from "./integrity/png-checksums";
import { readAllBytes } from "./read-all-bytes";

export const MAX_IMAGE_BYTE_COUNT = 150_000_000;
export const MAX_IMAGE_PIXEL_COUNT = 250_000_000;
export const MAX_IMAGE_SIDE = 32_000;

export async function readFileFormat(file: ByteSource): Promise<ImageFormat | "psd" | null> {
  return detectImageFormat(await file.readBytes(0, SIGNATURE_BYTE_COUNT));
}

function checkImageSize({ width, height }: Size): void {
  if (Math.max(width, height) > MAX_IMAGE_SIDE || width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ImageImportError("imageTooLarge", `image size ${width}×${height} exceeds the limit`);
  }
}

/** Reads the whole file only after its signature and byte count are accepted. */
export async function readImageFile(
  file: ByteSource,
  task: TaskOptions,
): Promise<{ bytes: Uint8Array; header: ImageHeader }> {
  if (file.byteCount === 0) throw new ImageImportError("empty", "byteCount is 0");
  const format = await readFileFormat(file);
  if (format === null) throw new ImageImportError("notImage", "file has no known image signature");
  if (format === "psd") throw new ImageImportError("psd", "expected a flat image, received a PSD");
  if (file.byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new ImageImportError(
      "fileTooLarge",
      `byteCount ${file.byteCount} exceeds ${MAX_IMAGE_BYTE_COUNT}`,
    );
  }
  const bytes = await readAllBytes(file, task);
  const header = parseImageHeader(bytes, format);
  checkImageSize(header);
  if (format === "png") await verifyPngChecksums(bytes, task);
  return { bytes, header };
}
