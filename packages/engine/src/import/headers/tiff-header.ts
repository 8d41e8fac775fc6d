import { createDataView, readText } from "../../formats/bytes";
import type { Size } from "../../geometry/rect";
import { assertMinLength } from "./header-fields";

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

/** The last value of each field by tag, or null for a field that is not of 16 or 32 bits. */
type Directory = Map<number, number | null>;

function readFirstDirectory(bytes: Uint8Array, view: DataView): Directory {
  const isLittleEndian = readText(bytes, 0, 2) === "II";

  function readShort(offset: number): number {
    return view.getUint16(offset, isLittleEndian);
  }

  function readLong(offset: number): number {
    return view.getUint32(offset, isLittleEndian);
  }

  const directoryOffset = readLong(4);
  const values: Directory = new Map();
  for (let index = 0; index < readShort(directoryOffset); index++) {
    const offset = directoryOffset + 2 + index * ENTRY_LENGTH;
    const valueLength = VALUE_LENGTHS[readShort(offset + 2)] ?? 0;
    const byteCount = readLong(offset + 4) * valueLength;
    // Up to four bytes of values are stored in the entry itself.
    const endOffset = (byteCount <= 4 ? offset + 8 : readLong(offset + 8)) + byteCount;
    assertMinLength(bytes, endOffset);
    if (valueLength === 2) values.set(readShort(offset), readShort(endOffset - 2));
    else values.set(readShort(offset), valueLength === 4 ? readLong(endOffset - 4) : null);
  }
  return values;
}

/** In a DNG file, the size can be that of a preview of the raw image. */
export function parseTiff(bytes: Uint8Array, view: DataView): Size {
  const values = readFirstDirectory(bytes, view);

  function getValue(name: keyof typeof TAGS): number {
    return values.get(TAGS[name]) ?? 0;
  }

  assertMinLength(bytes, getValue("stripOffsets") + getValue("stripByteCounts"));
  assertMinLength(bytes, getValue("tileOffsets") + getValue("tileByteCounts"));
  return { width: getValue("width"), height: getValue("height") };
}

/** EXIF data is a TIFF file without pixels. Malformed data is no reason to refuse its image. */
function readExifDirectory(exifBytes: Uint8Array): Directory {
  try {
    return readFirstDirectory(exifBytes, createDataView(exifBytes));
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return new Map();
  }
}

export function readExifOrientation(exifBytes: Uint8Array): number {
  return readExifDirectory(exifBytes).get(TAGS.orientation) ?? UPRIGHT_ORIENTATION;
}

export function listExifTags(exifBytes: Uint8Array): number[] {
  return [...readExifDirectory(exifBytes).keys()];
}
