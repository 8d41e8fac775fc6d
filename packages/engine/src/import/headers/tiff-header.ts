import { createDataView } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { checkLength, readText } from "./header-fields";

export const UPRIGHT_ORIENTATION = 1;

const ENTRY_LENGTH = 12;
/** The byte length of one value, by field type. */
const VALUE_LENGTHS = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const TAGS = {
  width: 256,
  height: 257,
  stripOffsets: 273,
  orientation: 274,
  stripByteCounts: 279,
  tileOffsets: 324,
  tileByteCounts: 325,
};

/** Returns the last value of each 16-bit and 32-bit field of the first directory, by tag. */
function readLastValues(bytes: Uint8Array, view: DataView): Map<number, number> {
  const isLittleEndian = readText(bytes, 0, 2) === "II";

  function readShort(offset: number): number {
    return view.getUint16(offset, isLittleEndian);
  }

  function readLong(offset: number): number {
    return view.getUint32(offset, isLittleEndian);
  }

  const directoryOffset = readLong(4);
  const values = new Map<number, number>();
  for (let index = 0; index < readShort(directoryOffset); index++) {
    const offset = directoryOffset + 2 + index * ENTRY_LENGTH;
    const valueLength = VALUE_LENGTHS[readShort(offset + 2)] ?? 0;
    const byteCount = readLong(offset + 4) * valueLength;
    // Up to four bytes of values are stored in the entry itself.
    const endOffset = (byteCount <= 4 ? offset + 8 : readLong(offset + 8)) + byteCount;
    checkLength(bytes, endOffset);
    if (valueLength === 2) values.set(readShort(offset), readShort(endOffset - 2));
    if (valueLength === 4) values.set(readShort(offset), readLong(endOffset - 4));
  }
  return values;
}

/** In a DNG file, the size can be that of a preview of the raw image. */
export function parseTiff(bytes: Uint8Array, view: DataView): Size {
  const values = readLastValues(bytes, view);

  function getValue(name: keyof typeof TAGS): number {
    return values.get(TAGS[name]) ?? 0;
  }

  checkLength(bytes, getValue("stripOffsets") + getValue("stripByteCounts"));
  checkLength(bytes, getValue("tileOffsets") + getValue("tileByteCounts"));
  return { width: getValue("width"), height: getValue("height") };
}

/** EXIF data is a TIFF file without pixels. Malformed data is no reason to refuse its image. */
export function readExifOrientation(exifBytes: Uint8Array): number {
  try {
    const values = readLastValues(exifBytes, createDataView(exifBytes));
    return values.get(TAGS.orientation) ?? UPRIGHT_ORIENTATION;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return UPRIGHT_ORIENTATION;
  }
}
