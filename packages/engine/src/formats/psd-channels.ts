// A PSD channel is a table of compressed row lengths followed by the PackBits-compressed rows.
// PackBits runs can be concatenated, so a layer is compressed one tile at a time and then joined.
// No layer is ever uncompressed in memory, and empty or repeated tiles are compressed once.
import { type LayerRawData, type PixelData, readPsd, writePsd } from "ag-psd";

import type { Size } from "../geometry/rect";
import { concatenateBytes, countBytes, createDataView } from "./bytes";

/** Alpha, red, green and blue, in the order in which ag-psd writes them. */
const CHANNEL_IDS = [-1, 0, 1, 2];
const RGB_COLOR_MODE = 3;
const PACKBITS_COMPRESSION = 1;
const ROW_LENGTH_BYTES = 2;

/** The compressed data of each channel of a rectangle of pixels. */
export type CompressedChannels = readonly Uint8Array[];

/** A row of tiles, all of one height. */
export interface TileRow {
  readonly height: number;
  readonly tiles: readonly CompressedChannels[];
}

export function compressChannels(imageData: PixelData): CompressedChannels {
  // ag-psd exposes its compressor only through a whole document.
  const buffer = writePsd(
    { width: 1, height: 1, children: [{ imageData }] },
    { noBackground: true },
  );
  const { children } = readPsd(buffer, { useRawData: true, skipCompositeImageData: true });
  return children?.[0]?.rawData?.channels.flatMap(({ data }) => (data ? [data] : [])) ?? [];
}

/** Returns a function that returns the channel's next compressed row at each call. */
function createRowReader(tile: CompressedChannels, channelIndex: number, height: number) {
  const channel = tile[channelIndex];
  if (channel === undefined) throw new Error(`tile has no channel at index ${channelIndex}`);
  const rowLengths = createDataView(channel);
  let rowIndex = 0;
  let endOffset = height * ROW_LENGTH_BYTES;
  return (): Uint8Array => {
    const startOffset = endOffset;
    endOffset += rowLengths.getUint16(rowIndex++ * ROW_LENGTH_BYTES);
    return channel.subarray(startOffset, endOffset);
  };
}

function joinChannel(tileRows: readonly TileRow[], channelIndex: number): Uint8Array {
  const lengthTables: Uint8Array[] = [];
  const rowBlocks: Uint8Array[] = [];
  for (const { height, tiles } of tileRows) {
    const rowReaders = tiles.map((tile) => createRowReader(tile, channelIndex, height));
    const rows = Array.from({ length: height }, () => rowReaders.map((readRow) => readRow()));
    const lengthTable = new Uint8Array(height * ROW_LENGTH_BYTES);
    const view = createDataView(lengthTable);
    rows.forEach((row, rowIndex) => view.setUint16(rowIndex * ROW_LENGTH_BYTES, countBytes(row)));
    lengthTables.push(lengthTable);
    rowBlocks.push(concatenateBytes(rows.flat()));
  }
  return concatenateBytes([...lengthTables, ...rowBlocks]);
}

export function joinTileRows(tileRows: readonly TileRow[]): LayerRawData {
  const channels = CHANNEL_IDS.map((id, channelIndex) => ({
    id,
    compression: PACKBITS_COMPRESSION,
    data: joinChannel(tileRows, channelIndex),
  }));
  return { colorMode: RGB_COLOR_MODE, bitsPerChannel: 8, large: false, channels };
}

/** Returns the channels of an opaque white layer. */
export function createWhiteChannels({ width, height }: Size): LayerRawData {
  const data = new Uint8Array(width * CHANNEL_IDS.length).fill(255);
  const row = { height: 1, tiles: [compressChannels({ width, height: 1, data })] };
  return joinTileRows(Array.from({ length: height }, () => row));
}

/** Whether `rawData` is, byte for byte, what createWhiteChannels returns for `size`. */
export function hasWhiteChannels(rawData: LayerRawData, size: Size): boolean {
  return createWhiteChannels(size).channels.every(({ id, data: expectedData }) => {
    const data = rawData.channels.find((channel) => channel.id === id)?.data;
    return expectedData?.every((byte, index) => data?.[index] === byte);
  });
}
