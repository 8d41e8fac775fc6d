import {
  getCompositeImageData,
  getLayerImageData,
  initializeCanvas,
  type Layer as PsdLayer,
  type LayerRawData,
  type PixelData,
  type Psd,
} from "ag-psd";

import { areBytesEqual, concatenateBytes, createDataView } from "../../formats/bytes";
import type { Rect } from "../../geometry/rect";
import { COLOR_MODES } from "./psd-header";
import { COMPRESSION, createRowSlicer, getRowByteCount, type RowRange } from "./row-slicer";

const USER_MASK_CHANNEL_ID = -2;
/** Holds the painted mask when the user mask channel holds a rendering of the vector mask. */
const REAL_MASK_CHANNEL_ID = -3;
/** A writer can pad the file to a multiple of four bytes. */
const MAX_PADDING_BYTE_COUNT = 3;

// By default ag-psd allocates its pixels through a DOM canvas, which Hermes does not have.
initializeCanvas(
  () => {
    throw new Error("ag-psd requested a DOM canvas");
  },
  (width, height) => {
    return { width, height, colorSpace: "srgb", data: new Uint8ClampedArray(width * height * 4) };
  },
);

/** Returns unpremultiplied 8-bit RGBA rows, counted from the top of the raster. Do not modify them. */
export type RowDecoder = (range: RowRange) => Uint8Array;

/** The compressed pixels of a layer, a mask or the composite. */
export interface Raster {
  /** In document coordinates. */
  readonly rect: Rect;
  /** The decoder can hold inflated channels, so it is kept only while the raster is drawn. */
  createDecoder(): RowDecoder;
}

type Bounds = Pick<PsdLayer, "left" | "top" | "right" | "bottom">;

export function getBoundsRect({ left = 0, top = 0, right = 0, bottom = 0 }: Bounds): Rect {
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

/** The sRGB transfer function. */
export function encodeGamma(value: number): number {
  return value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055;
}

function convertTo8Bits(pixels: PixelData | undefined, content: "color" | "mask"): Uint8Array {
  if (pixels === undefined) throw new Error("ag-psd returned no pixels");
  const { data } = pixels;
  if (data.BYTES_PER_ELEMENT === 1) return new Uint8Array(data.buffer);
  const isFloat = data instanceof Float32Array;
  const hasLinearColor = isFloat && content === "color";
  const factor = isFloat ? 0xff : 0xff / 0xffff;
  const bytes = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index++) {
    const value = data[index] ?? 0;
    bytes[index] = factor * (hasLinearColor && index % 4 !== 3 ? encodeGamma(value) : value);
  }
  return new Uint8Array(bytes.buffer);
}

function createRaster(rect: Rect, rawData: LayerRawData, content: "color" | "mask"): Raster | null {
  const { width, height: rowCount } = rect;
  const storedChannels = rawData.channels.flatMap(({ data, ...channel }) =>
    data === undefined ? [] : [{ ...channel, data }],
  );
  if (width * rowCount === 0 || storedChannels.length === 0) return null;
  const { bitsPerChannel, large: isLarge } = rawData;
  const layout = { width, rowCount, bitsPerChannel, isLarge };

  function createDecoder(): RowDecoder {
    const channelSlicers = storedChannels.map((channel) => {
      const sliceRows = createRowSlicer(channel.data, channel.compression, layout);
      return (range: RowRange) => ({ ...channel, data: sliceRows([range]) });
    });
    let lastSlice: { readonly bytes: Uint8Array; readonly pixels: Uint8Array } | null = null;
    return (range) => {
      const channels = channelSlicers.map((sliceChannel) => sliceChannel(range));
      const bytes = concatenateBytes(channels.map(({ data }) => data));
      // The slices of an empty or solid area are equal, so only the first is decoded.
      if (lastSlice !== null && areBytesEqual(bytes, lastSlice.bytes)) return lastSlice.pixels;
      const bounds = { right: width, top: range.start, bottom: range.end };
      const pixels = getLayerImageData({ ...bounds, rawData: { ...rawData, channels } });
      lastSlice = { bytes, pixels: convertTo8Bits(pixels, content) };
      return lastSlice.pixels;
    };
  }

  return { rect, createDecoder };
}

/** Returns null when the file stores no pixels for the layer. */
export function getLayerRaster(layer: PsdLayer): Raster | null {
  if (layer.rawData === undefined) return null;
  const channels = layer.rawData.channels.filter(({ id }) => id > USER_MASK_CHANNEL_ID);
  return createRaster(getBoundsRect(layer), { ...layer.rawData, channels }, "color");
}

/** Returns the layer's painted mask as opaque gray pixels, or null when it stores none. */
export function getMaskRaster({ mask, realMask, rawData }: PsdLayer): Raster | null {
  const channelId: number = realMask ? REAL_MASK_CHANNEL_ID : USER_MASK_CHANNEL_ID;
  const channel = rawData?.channels.find(({ id }) => id === channelId);
  if (rawData === undefined || channel === undefined) return null;
  return createRaster(
    getBoundsRect(realMask ?? mask ?? {}),
    { ...rawData, colorMode: COLOR_MODES.grayscale, channels: [{ ...channel, id: 0 }] },
    "mask",
  );
}

/** Without "Maximize compatibility", Photoshop stores a blank picture beside the layers. */
export function hasBlankComposite({ imageResources }: Psd): boolean {
  return imageResources?.versionInfo?.hasRealMergedData === false;
}

/** Returns the flattened picture that the file's editor stored, or null when there is none. */
export function getCompositeRaster(psd: Psd): Raster | null {
  const { width, height, channels: channelCount = 0, bitsPerChannel = 8, rawCompositeData } = psd;
  if (rawCompositeData === undefined || (hasBlankComposite(psd) && psd.children?.length))
    return null;
  const compressionField = rawCompositeData.subarray(0, 2);
  const data = rawCompositeData.subarray(compressionField.length);
  const compression = createDataView(compressionField).getUint16(0);
  // ag-psd does not decode a ZIP composite.
  if (!Object.values(COMPRESSION).includes(compression)) return null;
  const isLarge = psd.rawCompositeDataInfo?.large ?? false;
  const layout = { width, rowCount: height * channelCount, bitsPerChannel, isLarge };
  // Any bytes are valid raw pixels, so only a surplus reveals a wrong length of an earlier section.
  const surplusByteCount = data.length - layout.rowCount * getRowByteCount(layout);
  if (compression === COMPRESSION.raw && surplusByteCount > MAX_PADDING_BYTE_COUNT) return null;

  function createDecoder(): RowDecoder {
    const sliceRows = createRowSlicer(data, compression, layout);
    return ({ start, end }) => {
      // The composite stores all rows of one channel, then all rows of the next.
      const ranges = Array.from({ length: channelCount }, (_, channelIndex) => ({
        start: channelIndex * height + start,
        end: channelIndex * height + end,
      }));
      const slice = concatenateBytes([compressionField, sliceRows(ranges)]);
      const band = { ...psd, height: end - start, rawCompositeData: slice };
      return convertTo8Bits(getCompositeImageData(band), "color");
    };
  }

  return { rect: { x: 0, y: 0, width, height }, createDecoder };
}
