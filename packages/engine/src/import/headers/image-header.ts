import { createDataView, readText } from "../../formats/bytes";
import { ImageImportError } from "../image-import-error";
import { parseBmp } from "./bmp-header";
import { parseGif } from "./gif-header";
import { type ImageProperties } from "./header-fields";
import { parseHeif } from "./heif-header";
import { parseJpeg } from "./jpeg-header";
import { parsePng } from "./png-header";
import { parseTiff } from "./tiff-header";
import { parseWebp } from "./webp-header";

// Decoders allocate whatever size a file declares, and draw a truncated file without an error.
// These parsers find both from the container's structure, without decoding a pixel.

export type ImageFormat = "png" | "jpeg" | "webp" | "gif" | "bmp" | "heif" | "tiff";

export interface ImageHeader extends ImageProperties {
  readonly format: ImageFormat;
}

export const SIGNATURE_BYTE_COUNT = 16;

const PARSERS = {
  png: parsePng,
  jpeg: parseJpeg,
  webp: parseWebp,
  gif: parseGif,
  bmp: parseBmp,
  heif: parseHeif,
  tiff: parseTiff,
};

/** HEIC and AVIF. Videos use the same container with other brands. */
const HEIF_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s;

/** Identifies a file by its first SIGNATURE_BYTE_COUNT bytes, whatever its name says. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | "psd" | null {
  const signature = readText(bytes, 0, SIGNATURE_BYTE_COUNT);
  if (signature.startsWith("\x89PNG")) return "png";
  if (signature.startsWith("\xff\xd8\xff")) return "jpeg";
  if (signature.startsWith("RIFF") && signature.startsWith("WEBP", 8)) return "webp";
  if (signature.startsWith("GIF8")) return "gif";
  if (signature.startsWith("BM") && signature.startsWith("\0\0\0\0", 6)) return "bmp";
  if (HEIF_SIGNATURE.test(signature)) return "heif";
  if (signature.startsWith("II*\0") || signature.startsWith("MM\0*")) return "tiff";
  if (signature.startsWith("8BPS")) return "psd";
  return null;
}

/** Throws ImageImportError when `bytes` ends before the image does. */
export function parseImageHeader(bytes: Uint8Array, format: ImageFormat): ImageHeader {
  try {
    return { format, ...PARSERS[format](bytes, createDataView(bytes)) };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    const message = `${format} file is truncated at ${bytes.length} bytes`;
    throw new ImageImportError("truncated", message, { cause: error });
  }
}
