// A PSD channel is a table of compressed row lengths followed by the PackBits-compressed rows.
// PackBits runs can be concatenated, so an image is compressed one tile at a time and then joined.
import { type LayerRawData, type PixelData, readPsd, writePsd } from "ag-psd";

import type { Size } from "../geometry/rect";
import { areBytesEqual, concatenateBytes, countBytes, createDataView } from "./bytes";
import { removeRepeatedRows, type RgbaImage } from "./repeated-rows";

/** In the order in which ag-psd writes a layer's channels. */
const LAYER_CHANNEL_NAMES = ["alpha", "red", "green", "blue"] as const;
const CHANNEL_IDS = { alpha: -1, red: 0, green: 1, blue: 2 };
const RGB_COLOR_MODE = 3;
const PACKBITS_COMPRESSION = 1;
const ROW_LENGTH_BYTES = 2;

export type ChannelName = (typeof LAYER_CHANNEL_NAMES)[number];

interface CompressedChannel {
  readonly lengthTable: Uint8Array;
  readonly rows: Uint8Array;
}

/** A rectangle of pixels: a tile, or a strip, which has the full width of its image. */
export type CompressedPixels = Readonly<Record<ChannelName, CompressedChannel>>;

function mapChannels(getChannel: (name: ChannelName) => CompressedChannel): CompressedPixels {
  return {
    alpha: getChannel("alpha"),
    red: getChannel("red"),
    green: getChannel("green"),
    blue: getChannel("blue"),
  };
}

function compressRows(imageData: PixelData): CompressedPixels {
  // ag-psd exposes its compressor only through a whole document.
  const buffer = writePsd(
    { width: 1, height: 1, children: [{ imageData }] },
    { noBackground: true },
  );
  const { children } = readPsd(buffer, { useRawData: true, skipCompositeImageData: true });
  const tableByteCount = imageData.height * ROW_LENGTH_BYTES;
  return mapChannels((name) => {
    const data = children?.[0]?.rawData?.channels.find(({ id }) => id === CHANNEL_IDS[name])?.data;
    if (data === undefined) throw new Error(`ag-psd wrote no ${name} channel`);
    return { lengthTable: data.subarray(0, tableByteCount), rows: data.subarray(tableByteCount) };
  });
}

/** Repeats each row of `channel` as many times as its entry in `repeatCounts`. */
function repeatRows(
  channel: CompressedChannel,
  repeatCounts: readonly number[],
): CompressedChannel {
  const lengths = createDataView(channel.lengthTable);
  const lengthFields: Uint8Array[] = [];
  const rows: Uint8Array[] = [];
  let offset = 0;
  repeatCounts.forEach((repeatCount, rowIndex) => {
    const tableOffset = rowIndex * ROW_LENGTH_BYTES;
    const lengthField = channel.lengthTable.subarray(tableOffset, tableOffset + ROW_LENGTH_BYTES);
    const row = channel.rows.subarray(offset, offset + lengths.getUint16(tableOffset));
    offset += row.length;
    for (let count = 0; count < repeatCount; count++) {
      lengthFields.push(lengthField);
      rows.push(row);
    }
  });
  return { lengthTable: concatenateBytes(lengthFields), rows: concatenateBytes(rows) };
}

/** Equal consecutive rows, as in empty and solid areas, are compressed once. */
export function compressPixels(image: RgbaImage): CompressedPixels {
  const { distinctRows, repeatCounts } = removeRepeatedRows(image);
  const channels = compressRows(distinctRows);
  if (distinctRows.height === image.height) return channels;
  return mapChannels((name) => repeatRows(channels[name], repeatCounts));
}

function joinChannels(channels: readonly CompressedChannel[], height: number): CompressedChannel {
  const lengthTable = new Uint8Array(height * ROW_LENGTH_BYTES);
  const lengths = createDataView(lengthTable);
  const rows = new Uint8Array(countBytes(channels.map((channel) => channel.rows)));
  const readers = channels.map((channel) => ({
    lengths: createDataView(channel.lengthTable),
    rows: channel.rows,
    offset: 0,
  }));
  let offset = 0;
  for (let tableOffset = 0; tableOffset < lengthTable.length; tableOffset += ROW_LENGTH_BYTES) {
    const rowOffset = offset;
    for (const reader of readers) {
      const length = reader.lengths.getUint16(tableOffset);
      rows.set(reader.rows.subarray(reader.offset, reader.offset + length), offset);
      reader.offset += length;
      offset += length;
    }
    lengths.setUint16(tableOffset, offset - rowOffset);
  }
  return { lengthTable, rows };
}

/** Joins tiles of equal `height`, from left to right, into a strip. */
export function joinTiles(tiles: readonly CompressedPixels[], height: number): CompressedPixels {
  return mapChannels((name) =>
    joinChannels(
      tiles.map((tile) => tile[name]),
      height,
    ),
  );
}

/** Returns the named channels as a PSD stores them: every length table, and then every row. */
export function getChannelChunks(
  strips: readonly CompressedPixels[],
  names: readonly ChannelName[],
): Uint8Array[] {
  const channels = names.flatMap((name) => strips.map((strip) => strip[name]));
  return [...channels.map(({ lengthTable }) => lengthTable), ...channels.map(({ rows }) => rows)];
}

/** Joins strips, from top to bottom, into a layer. */
export function createLayerData(strips: readonly CompressedPixels[]): LayerRawData {
  const channels = LAYER_CHANNEL_NAMES.map((name) => ({
    id: CHANNEL_IDS[name],
    compression: PACKBITS_COMPRESSION,
    data: concatenateBytes(getChannelChunks(strips, [name])),
  }));
  return { colorMode: RGB_COLOR_MODE, bitsPerChannel: 8, large: false, channels };
}

/** Returns the channels of an opaque white layer. */
export function createWhiteChannels({ width, height }: Size): LayerRawData {
  const data = new Uint8Array(width * LAYER_CHANNEL_NAMES.length).fill(255);
  const row = compressPixels({ width, height: 1, data });
  return createLayerData(Array.from({ length: height }, () => row));
}

/** Whether `rawData` is, byte for byte, what createWhiteChannels returns for `size`. */
export function hasWhiteChannels(rawData: LayerRawData, size: Size): boolean {
  return createWhiteChannels(size).channels.every(({ id, data: expectedData }) => {
    const data = rawData.channels.find((channel) => channel.id === id)?.data;
    return data !== undefined && expectedData !== undefined && areBytesEqual(data, expectedData);
  });
}
