import { hasJpegTrailer } from "@filbert/engine/graphics/jpeg";
import { hasPngTrailer } from "@filbert/engine/graphics/png";
import { File } from "expo-file-system";
import { type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { ImageEncodingRequest } from "../../export/output-services";
import { classifyWriteError } from "./write-errors";

const SAVE_FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };
const TRAILER_CHECKS = { png: hasPngTrailer, jpeg: hasJpegTrailer };

/** Releases `image`. Rejects with StorageFullError when the disk is full. */
export async function saveImage(
  image: ImageRef,
  { destinationUri, format, quality }: Omit<ImageEncodingRequest, "sourceUri" | "resizeSteps">,
): Promise<void> {
  try {
    const saveOptions = { format: SAVE_FORMATS[format], compress: quality };
    const { uri } = await image.saveAsync(saveOptions).finally(() => image.release());
    const destinationFile = new File(destinationUri);
    await new File(uri).move(destinationFile, { overwrite: true });
    // On Android, saveAsync ignores the result of Bitmap.compress, which is false on a full disk.
    if (!TRAILER_CHECKS[format](await destinationFile.bytes())) {
      throw new Error(`${destinationUri} is a truncated ${format} file`);
    }
  } catch (error) {
    throw classifyWriteError(error, destinationUri, 0);
  }
}
