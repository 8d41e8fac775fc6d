// ag-psd decodes a whole layer in one call, which would block Hermes for seconds. The rows of a
// channel are independent, so a range of them is cut out and decoded as a shorter layer.
import { zlibSync } from "fflate";

import { concatenateBytes, createDataView } from "../../formats/bytes";
import { assertChannelLength, assertPackBitsRow, inflateChannel } from "./channel-checks";

/** The remaining two methods are ZIP, with and without prediction. */
export const COMPRESSION = { raw: 0, packBits: 1 };

export interface RowLayout {
  readonly width: number;
  readonly rowCount: number;
  readonly bitsPerChannel: number;
  readonly isLarge: boolean;
}

/** The rows from `start` up to, but not including, `end`. */
export interface RowRange {
  readonly start: number;
  readonly end: number;
}

/** Returns channel data that has only the given rows, in the channel's own compression. */
type RowSlicer = (ranges: readonly RowRange[]) => Uint8Array;

export function getRowByteCount({ width, bitsPerChannel }: RowLayout): number {
  return Math.ceil((width * bitsPerChannel) / 8);
}

/** Returns the size in bytes of each entry in the table that starts PackBits data. */
export function getRowLengthSize({ isLarge }: RowLayout): number {
  return isLarge ? 4 : 2;
}

/** Returns the offset of each row in PackBits `data`, followed by the end of the last row. */
export function getRowOffsets(data: Uint8Array, layout: RowLayout): number[] {
  const view = createDataView(data);
  const entrySize = getRowLengthSize(layout);
  const tableByteCount = layout.rowCount * entrySize;
  const rowOffsets = [tableByteCount];
  let rowOffset = tableByteCount;
  for (let entryOffset = 0; entryOffset < tableByteCount; entryOffset += entrySize) {
    rowOffset += layout.isLarge ? view.getUint32(entryOffset) : view.getUint16(entryOffset);
    rowOffsets.push(rowOffset);
  }
  return rowOffsets;
}

function sliceFixedRows(data: Uint8Array, rowByteCount: number, ranges: readonly RowRange[]) {
  return concatenateBytes(
    ranges.map(({ start, end }) => data.subarray(start * rowByteCount, end * rowByteCount)),
  );
}

function createPackBitsSlicer(data: Uint8Array, layout: RowLayout): RowSlicer {
  const rowOffsets = getRowOffsets(data, layout);
  assertChannelLength(data, rowOffsets.at(-1) ?? 0);

  function sliceRange({ start, end }: RowRange): Uint8Array {
    for (let rowIndex = start; rowIndex < end; rowIndex++) {
      const row = data.subarray(rowOffsets[rowIndex], rowOffsets[rowIndex + 1]);
      assertPackBitsRow(row, getRowByteCount(layout));
    }
    return data.subarray(rowOffsets[start], rowOffsets[end]);
  }

  return (ranges) =>
    concatenateBytes([
      sliceFixedRows(data, getRowLengthSize(layout), ranges),
      ...ranges.map(sliceRange),
    ]);
}

export function createRowSlicer(
  data: Uint8Array,
  compression: number,
  layout: RowLayout,
): RowSlicer {
  if (compression === COMPRESSION.packBits) return createPackBitsSlicer(data, layout);
  const rowByteCount = getRowByteCount(layout);
  const byteCount = rowByteCount * layout.rowCount;
  const isRaw = compression === COMPRESSION.raw;
  const rows = isRaw ? data : inflateChannel(data, byteCount);
  assertChannelLength(rows, byteCount);
  if (isRaw) return (ranges) => sliceFixedRows(rows, rowByteCount, ranges);
  // ag-psd reverses the prediction only in a ZIP stream, and level 0 makes one without compressing.
  return (ranges) => zlibSync(sliceFixedRows(rows, rowByteCount, ranges), { level: 0 });
}
