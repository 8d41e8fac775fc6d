// ag-psd needs the whole file in memory, and pads a truncated one with zeros. These checks read
// only the header and the section lengths, so that a bad file is refused before it is loaded.
import { type ByteSource, createDataView, readText } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { decodeInteger } from "./field-reader";
import { PsdError } from "./psd-error";
import { COMPRESSION, getRowByteCount, getRowLengthSize, getRowOffsets } from "./row-slicer";

export const MAX_PSD_BYTE_COUNT = 500_000_000;
export const MAX_PSD_SIDE = 10_000;

/** The color modes that ag-psd converts to RGB. */
export const COLOR_MODES = { bitmap: 0, grayscale: 1, indexed: 2, rgb: 3, cmyk: 4 };

const SIGNATURE = "8BPS";
const HEADER_BYTE_COUNT = 26;
const COMPRESSION_FIELD_SIZE = 2;
const PSB_VERSION = 2;

interface PsdHeader extends Size {
  /** Whether this is the PSB variant, which has wider length fields. */
  readonly isLarge: boolean;
  readonly channelCount: number;
  readonly bitsPerChannel: number;
  readonly colorMode: number;
}

/** Where each section starts, at its length field or, for the composite, its compression field. */
export interface PsdLayout {
  readonly resourcesOffset: number;
  readonly layersOffset: number;
  readonly compositeOffset: number;
  /** The size in bytes of the layer section's length fields. */
  readonly lengthSize: number;
}

export function getColorChannelCount(colorMode: number = COLOR_MODES.rgb): number {
  if (colorMode === COLOR_MODES.cmyk) return 4;
  return colorMode === COLOR_MODES.rgb ? 3 : 1;
}

function assertByteCount({ byteCount }: ByteSource, minByteCount: number): void {
  if (byteCount >= minByteCount) return;
  throw new PsdError("truncated", `file has ${byteCount} bytes, expected at least ${minByteCount}`);
}

async function readRange(file: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  assertByteCount(file, offset + length);
  return file.readBytes(offset, length);
}

async function readHeader(file: ByteSource): Promise<PsdHeader> {
  const bytes = await readRange(file, 0, HEADER_BYTE_COUNT);
  if (readText(bytes, 0, 4) !== SIGNATURE)
    throw new PsdError("damaged", `signature is not ${SIGNATURE}`);
  const view = createDataView(bytes);
  return {
    isLarge: view.getUint16(4) === PSB_VERSION,
    channelCount: view.getUint16(12),
    height: view.getUint32(14),
    width: view.getUint32(18),
    bitsPerChannel: view.getUint16(22),
    colorMode: view.getUint16(24),
  };
}

function validateHeader({ width, height, colorMode }: PsdHeader): void {
  if (Math.min(width, height) === 0) {
    throw new PsdError("damaged", `size ${width}×${height} has no area`);
  }
  if (Math.max(width, height) > MAX_PSD_SIDE) {
    throw new PsdError("canvasTooLarge", `size ${width}×${height} has a side over ${MAX_PSD_SIDE}`);
  }
  if (!Object.values(COLOR_MODES).includes(colorMode)) {
    throw new PsdError("unsupportedColorMode", `colorMode ${colorMode} is not supported`);
  }
}

/** Returns the offset that follows the length-prefixed section at `offset`. */
async function skipSection(file: ByteSource, offset: number, lengthSize: 4 | 8): Promise<number> {
  return offset + lengthSize + decodeInteger(await readRange(file, offset, lengthSize));
}

/** Returns the offset at which the composite, the last section of a PSD, should end. */
async function readEndOffset(
  file: ByteSource,
  header: PsdHeader,
  compositeOffset: number,
): Promise<number> {
  const compressionField = await readRange(file, compositeOffset, COMPRESSION_FIELD_SIZE);
  const compression = createDataView(compressionField).getUint16(0);
  const dataOffset = compositeOffset + COMPRESSION_FIELD_SIZE;
  const layout = { ...header, rowCount: header.height * header.channelCount };
  if (compression === COMPRESSION.raw) {
    return dataOffset + layout.rowCount * getRowByteCount(layout);
  }
  // A ZIP stream does not declare its length.
  if (compression !== COMPRESSION.packBits) return dataOffset;
  const rowLengths = await readRange(file, dataOffset, layout.rowCount * getRowLengthSize(layout));
  return dataOffset + (getRowOffsets(rowLengths, layout).at(-1) ?? 0);
}

/**
 * Returns where the file's sections are. Rejects with PsdError when it is truncated, over a limit or
 * in an unsupported color mode.
 */
export async function validatePsdFile(file: ByteSource): Promise<PsdLayout> {
  if (file.byteCount > MAX_PSD_BYTE_COUNT) {
    throw new PsdError("fileTooLarge", `byteCount ${file.byteCount} exceeds ${MAX_PSD_BYTE_COUNT}`);
  }
  const header = await readHeader(file);
  validateHeader(header);
  const resourcesOffset = await skipSection(file, HEADER_BYTE_COUNT, 4);
  const layersOffset = await skipSection(file, resourcesOffset, 4);
  const lengthSize = header.isLarge ? 8 : 4;
  const compositeOffset = await skipSection(file, layersOffset, lengthSize);
  assertByteCount(file, await readEndOffset(file, header, compositeOffset));
  return { resourcesOffset, layersOffset, compositeOffset, lengthSize };
}
