import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { ByteSource } from "../formats/bytes";
import type { Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";
import { type TaskOptions, throwIfCanceled } from "../tasks/task";
import { openEncodedImage } from "./encoded-image";
import type { ImageFormat } from "./headers/image-header";
import { extractPngOrientation } from "./headers/png-header";
import { ImageImportError } from "./image-import-error";
import { isPartlyDecoded } from "./integrity/partial-decoding";
import { applyOrientation } from "./orientation";
import { readImageFile } from "./read-image-file";
import { convertToSrgb } from "./srgb-image";

/** The formats that Skia decodes on the phone. The others need the platform's decoder. */
const SKIA_FORMATS: readonly ImageFormat[] = ["png", "jpeg", "webp", "gif", "bmp"];

export interface ImageFile extends ByteSource {
  readonly uri: string;
}

export interface ConversionRequest {
  readonly maxSize: Size;
  readonly outputFormat: "png" | "jpeg";
}

/** The platform's decoder. It scales while it decodes, so it never holds a whole large photo. */
export interface ImageConverter {
  /** Returns an upright image inside `maxSize`. Rejects with ImageImportError when undecodable. */
  convertImage(file: ImageFile, request: ConversionRequest): Promise<Uint8Array>;
}

interface DecodingHost {
  readonly graphics: Graphics;
  readonly imageConverter: ImageConverter;
}

interface DecodedImage {
  /** Upright, in sRGB and premultiplied. The caller disposes it. */
  readonly image: SkImage;
  readonly isScaledDown: boolean;
  /** Whether the format rules out transparency. */
  readonly isOpaquePhoto: boolean;
}

async function decodeToSrgb(
  graphics: Graphics,
  bytes: Uint8Array,
  task: TaskOptions,
): Promise<SkImage> {
  const encodedImage = openEncodedImage(graphics, bytes);
  return convertToSrgb(graphics, encodedImage, task).finally(() => encodedImage.dispose());
}

/** Skia applies the EXIF orientation of a JPEG or WebP file, but its libpng decoder ignores it. */
async function decodePng(
  graphics: Graphics,
  fileBytes: Uint8Array,
  task: TaskOptions,
): Promise<SkImage> {
  const { bytes, orientation } = extractPngOrientation(fileBytes);
  return applyOrientation(graphics, await decodeToSrgb(graphics, bytes, task), orientation);
}

/**
 * Decodes a file that the artist picked. An image with a side over the longer side of `maxSize` is
 * scaled to fit inside it. Rejects with ImageImportError when the file is refused.
 */
export async function decodeImageFile(
  { graphics, imageConverter }: DecodingHost,
  file: ImageFile,
  maxSize: Size,
  task: TaskOptions = {},
): Promise<DecodedImage> {
  const { bytes, header } = await readImageFile(file, { signal: task.signal });
  // EXIF orientation can swap the stored sides, so only the longer ones are compared.
  const isScaledDown =
    Math.max(header.width, header.height) > Math.max(maxSize.width, maxSize.height);
  throwIfCanceled(task);

  async function decodePixels(): Promise<SkImage> {
    if (!isScaledDown && SKIA_FORMATS.includes(header.format)) {
      const decodeBytes = header.format === "png" ? decodePng : decodeToSrgb;
      return decodeBytes(graphics, bytes, task);
    }
    // A photo is much slower to encode as PNG, and several times larger.
    const outputFormat = header.isOpaquePhoto ? "jpeg" : "png";
    const convertedBytes = await imageConverter.convertImage(file, { maxSize, outputFormat });
    return decodeToSrgb(graphics, convertedBytes, task);
  }

  const image = await decodePixels();
  if (isPartlyDecoded(graphics, header, bytes, image)) {
    image.dispose();
    throw new ImageImportError("damaged", `${header.format} data does not cover the image`);
  }
  return { image, isScaledDown, isOpaquePhoto: header.isOpaquePhoto ?? false };
}
