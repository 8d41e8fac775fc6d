// ag-psd decodes what it can of a damaged channel and leaves the rest black or transparent. These
// functions throw a RangeError instead.
import { strFromU8, unzlibSync, zlibSync } from "fflate";

/** The PackBits header that is followed by no data. Lower ones start literals, higher ones runs. */
const NO_OPERATION_HEADER = 128;
const MAX_DEFLATE_RATIO = 1032;
const CHECKSUM_BYTE_COUNT = 4;

export function assertChannelLength({ length }: Uint8Array, expectedLength: number): void {
  if (length >= expectedLength) return;
  throw new RangeError(`channel has ${length} bytes, expected ${expectedLength}`);
}

/** Reads only the packet headers, so it costs far less than decoding the row. */
export function assertPackBitsRow(row: Uint8Array, expectedByteCount: number): void {
  let byteCount = 0;
  let offset = 0;
  while (offset < row.length && byteCount < expectedByteCount) {
    const header = row[offset++] ?? NO_OPERATION_HEADER;
    if (header < NO_OPERATION_HEADER) {
      byteCount += header + 1;
      offset += header + 1;
    } else if (header > NO_OPERATION_HEADER) {
      byteCount += 257 - header;
      offset += 1;
    }
  }
  // A last packet that passes the end of the row loses no pixel, and ag-psd clips it.
  if (byteCount >= expectedByteCount && offset <= row.length) return;
  throw new RangeError(`row of ${row.length} bytes does not unpack to ${expectedByteCount}`);
}

/** Inflates a ZIP channel of `byteCount` bytes and verifies its Adler-32 checksum. */
export function inflateChannel(data: Uint8Array, byteCount: number): Uint8Array {
  assertChannelLength(data, Math.floor(byteCount / MAX_DEFLATE_RATIO));
  const rows = unzlibSync(data, { out: new Uint8Array(byteCount) });
  // fflate computes the checksum only when it writes a stream, and level 0 does not compress.
  const checksum = zlibSync(rows, { level: 0 }).subarray(-CHECKSUM_BYTE_COUNT);
  // Padding can follow the stored checksum.
  const trailer = data.subarray(-2 * CHECKSUM_BYTE_COUNT);
  if (strFromU8(trailer, true).includes(strFromU8(checksum, true))) return rows;
  throw new RangeError(`channel of ${data.length} bytes has a wrong checksum`);
}
