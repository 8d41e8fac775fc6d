import { createDataView } from "../formats/bytes";
import type { Size } from "../geometry/rect";
import { ImageImportError } from "./image-import-error";

// Decoders allocate whatever size a file declares, and draw a truncated file without an error.
// These parsers find both from the container's structure, without decoding a pixel.

export type ImageFormat = "png" | "jpeg" | "webp" | "gif" | "bmp" | "heif" | "tiff";

/** The size is as stored, before any orientation is applied. */
export interface ImageHeader extends Size {
  readonly format: ImageFormat;
}

export const SIGNATURE_BYTE_COUNT = 16;

function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Throws the RangeError that a DataView throws for a read past the end. */
function checkLength(bytes: Uint8Array, minLength: number): void {
  if (bytes.length < minLength) {
    throw new RangeError(`file has ${bytes.length} bytes, expected at least ${minLength}`);
  }
}

/** Follows the chunk lengths to IEND. Screenshot editors can leave bytes after it. */
function parsePng(bytes: Uint8Array, view: DataView): Size {
  const chunkOverhead = 12;
  let offset = 8;
  while (readText(bytes, offset + 4, 4) !== "IEND")
    offset += view.getUint32(offset) + chunkOverhead;
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
/** Baseline, extended and progressive, with Huffman and with arithmetic coding. */
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

/** Returns the offset of the next marker's type, past any padding. */
function findJpegMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(JPEG_MARKER_PREFIX, startOffset);
  while (bytes[offset] === JPEG_MARKER_PREFIX) offset++;
  if (offset === -1) throw new RangeError(`file has no JPEG marker after offset ${startOffset}`);
  return offset;
}

/** The EXIF thumbnail has its own end marker, and a motion photo has a video after the last one. */
function parseJpeg(bytes: Uint8Array, view: DataView): Size {
  let size = { width: 0, height: 0 };
  let offset = findJpegMarker(bytes, 2);
  while (bytes[offset] !== JPEG_START_OF_SCAN) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint8(offset))) {
      size = { width: view.getUint16(offset + 6), height: view.getUint16(offset + 4) };
    }
    offset = findJpegMarker(bytes, offset + 1 + view.getUint16(offset + 1));
  }
  while (bytes[offset] !== JPEG_END_OF_IMAGE) offset = findJpegMarker(bytes, offset);
  return size;
}

function parseWebp(bytes: Uint8Array, view: DataView): Size {
  checkLength(bytes, 8 + view.getUint32(4, true));

  function readBits(byteOffset: number, bitCount: number, bitOffset = 0): number {
    return (view.getUint32(byteOffset, true) >>> bitOffset) % 2 ** bitCount;
  }

  switch (readText(bytes, 12, 4)) {
    case "VP8X":
      return { width: readBits(24, 24) + 1, height: readBits(27, 24) + 1 };
    case "VP8L":
      return { width: readBits(21, 14) + 1, height: readBits(21, 14, 14) + 1 };
    default:
      return { width: readBits(26, 14), height: readBits(28, 14) };
  }
}

const GIF_EXTENSION_INTRODUCER = 0x21;

function getGifPaletteLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function skipGifSubBlocks(view: DataView, startOffset: number): number {
  let offset = startOffset;
  while (view.getUint8(offset) > 0) offset += view.getUint8(offset) + 1;
  return offset + 1;
}

/** Follows the blocks to the end of the first frame, which is the one that is imported. */
function parseGif(bytes: Uint8Array, view: DataView): Size {
  let offset = 13 + getGifPaletteLength(view.getUint8(10));
  while (bytes[offset] === GIF_EXTENSION_INTRODUCER) offset = skipGifSubBlocks(view, offset + 2);
  skipGifSubBlocks(view, offset + 11 + getGifPaletteLength(view.getUint8(offset + 9)));
  return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
}

function parseBmp(bytes: Uint8Array, view: DataView): Size {
  checkLength(bytes, view.getUint32(2, true));
  // A negative height means that the rows are stored from the top down.
  return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}

/** The boxes that enclose an image's `ispe` size property, and the length of their headers. */
const HEIF_CONTAINER_HEADER_LENGTHS = new Map([
  ["meta", 12],
  ["iprp", 8],
  ["ipco", 8],
]);

function getHeifBoxLength(view: DataView, offset: number): number {
  const length = view.getUint32(offset);
  // 0 means that the box extends to the end of the file, and 1 that a 64-bit length follows.
  if (length === 0) return view.byteLength - offset;
  if (length === 1)
    return Math.max(16, view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12));
  return length;
}

/** Returns the largest size, since a file also lists the sizes of its tiles and thumbnails. */
function parseHeif(bytes: Uint8Array, view: DataView): Size {
  const missingBoxTypes = new Set(["ispe", "mdat"]);
  let size = { width: 0, height: 0 };
  let containerEnd = 0;
  let offset = 0;
  // Some cameras append data that is not a box, so the loop ends with the last required one.
  while (missingBoxTypes.size > 0 || offset < containerEnd) {
    const type = readText(bytes, offset + 4, 4);
    const length = getHeifBoxLength(view, offset);
    if (type === "ispe") {
      const [width, height] = [view.getUint32(offset + 12), view.getUint32(offset + 16)];
      if (width * height > size.width * size.height) size = { width, height };
    }
    missingBoxTypes.delete(type);
    containerEnd = Math.max(containerEnd, offset + length);
    offset += HEIF_CONTAINER_HEADER_LENGTHS.get(type) ?? length;
  }
  checkLength(bytes, offset);
  return size;
}

const TIFF_SHORT_TYPE = 3;
const TIFF_TAGS = {
  width: 256,
  height: 257,
  stripOffsets: 273,
  stripByteCounts: 279,
  tileOffsets: 324,
  tileByteCounts: 325,
};

/** Reads the first directory. In a DNG file it can describe a preview of the raw image. */
function parseTiff(bytes: Uint8Array, view: DataView): Size {
  const isLittleEndian = readText(bytes, 0, 2) === "II";
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryOffsets = Array.from(
    { length: view.getUint16(directoryOffset, isLittleEndian) },
    (_, index) => directoryOffset + 2 + 12 * index,
  );

  function readLastValue(tag: number): number {
    const entryOffset = entryOffsets.find(
      (offset) => view.getUint16(offset, isLittleEndian) === tag,
    );
    if (entryOffset === undefined) return 0;
    const isShort = view.getUint16(entryOffset + 2, isLittleEndian) === TIFF_SHORT_TYPE;
    const byteCount = view.getUint32(entryOffset + 4, isLittleEndian) * (isShort ? 2 : 4);
    // Up to four bytes of values are stored in the entry itself.
    const start =
      byteCount <= 4 ? entryOffset + 8 : view.getUint32(entryOffset + 8, isLittleEndian);
    const end = start + byteCount;
    return isShort
      ? view.getUint16(end - 2, isLittleEndian)
      : view.getUint32(end - 4, isLittleEndian);
  }

  checkLength(
    bytes,
    readLastValue(TIFF_TAGS.stripOffsets) + readLastValue(TIFF_TAGS.stripByteCounts),
  );
  checkLength(
    bytes,
    readLastValue(TIFF_TAGS.tileOffsets) + readLastValue(TIFF_TAGS.tileByteCounts),
  );
  return { width: readLastValue(TIFF_TAGS.width), height: readLastValue(TIFF_TAGS.height) };
}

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
