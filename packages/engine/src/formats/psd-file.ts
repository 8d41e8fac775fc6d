// ag-psd holds a document several times over while it writes it, and compresses the composite in
// one synchronous call. So it writes a 1×1 document with empty channels, into which the size and
// the pixels are inserted. The offsets are those of Adobe's Photoshop File Formats Specification.
import { type Layer as PsdLayer, type Psd, writePsdUint8Array } from "ag-psd";

import { countBytes, createDataView } from "./bytes";
import {
  type ChannelName,
  type CompressedPixels,
  compressPixels,
  getChannelChunks,
} from "./psd-channels";

const HEIGHT_OFFSET = 14;
const WIDTH_OFFSET = 18;
const COLOR_MODE_DATA_OFFSET = 26;
const LAYER_INFO_ALIGNMENT = 4;
const FIELD_BYTES = { length: 4, count: 2, bounds: 16, channelId: 2, blending: 12, compression: 2 };

interface CompressedComposite {
  readonly strips: readonly CompressedPixels[];
  readonly hasAlpha: boolean;
}

export function getLayerChannels({ rawData }: PsdLayer): Uint8Array[] {
  return rawData?.channels.map(({ data }) => data ?? new Uint8Array()) ?? [];
}

function removeChannelData({ rawData, ...layer }: PsdLayer): PsdLayer {
  if (rawData === undefined) return layer;
  const channels = rawData.channels.map((channel) => ({ ...channel, data: undefined }));
  return { ...layer, rawData: { ...rawData, channels } };
}

function getSectionEnd(view: DataView, lengthOffset: number): number {
  return lengthOffset + FIELD_BYTES.length + view.getUint32(lengthOffset);
}

function increaseLength(view: DataView, lengthOffset: number, byteCount: number): void {
  view.setUint32(lengthOffset, view.getUint32(lengthOffset) + byteCount);
}

/** Sets the channel lengths in the layer records. Returns every channel, and the records' end. */
function updateLayerRecords(view: DataView, startOffset: number, layers: readonly PsdLayer[]) {
  const channels: Uint8Array[] = [];
  let offset = startOffset;
  for (const layerChannels of layers.map(getLayerChannels)) {
    const channelCount = view.getUint16(offset + FIELD_BYTES.bounds);
    offset += FIELD_BYTES.bounds + FIELD_BYTES.count;
    for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
      // ag-psd also declares channels for an empty layer.
      const channel = layerChannels[channelIndex] ?? new Uint8Array();
      increaseLength(view, offset + FIELD_BYTES.channelId, channel.length);
      channels.push(channel);
      offset += FIELD_BYTES.channelId + FIELD_BYTES.length;
    }
    offset = getSectionEnd(view, offset + FIELD_BYTES.blending);
  }
  return { channels, endOffset: offset };
}

/** Returns the parts of `bytes`, whose lengths it updates, with the layers' channels between them. */
function insertLayerChannels(bytes: Uint8Array, layers: readonly PsdLayer[]): Uint8Array[] {
  const view = createDataView(bytes);
  const resourcesOffset = getSectionEnd(view, COLOR_MODE_DATA_OFFSET);
  const layerSectionOffset = getSectionEnd(view, resourcesOffset);
  const layerInfoOffset = layerSectionOffset + FIELD_BYTES.length;
  const layerCountOffset = layerInfoOffset + FIELD_BYTES.length;
  const trailer = bytes.slice(getSectionEnd(view, layerInfoOffset));

  const { channels, endOffset } = updateLayerRecords(
    view,
    layerCountOffset + FIELD_BYTES.count,
    layers,
  );
  const channelChunks = channels.flatMap((channel, index) => {
    const offset = endOffset + index * FIELD_BYTES.compression;
    return [bytes.slice(offset, offset + FIELD_BYTES.compression), channel];
  });
  const length = endOffset - layerCountOffset + countBytes(channelChunks);
  const paddedLength = Math.ceil(length / LAYER_INFO_ALIGNMENT) * LAYER_INFO_ALIGNMENT;
  increaseLength(view, layerSectionOffset, paddedLength - view.getUint32(layerInfoOffset));
  view.setUint32(layerInfoOffset, paddedLength);
  return [
    bytes.slice(0, endOffset),
    ...channelChunks,
    new Uint8Array(paddedLength - length),
    trailer,
  ];
}

/** Returns the file as consecutive chunks, without copying the compressed pixels. */
export function serializePsd(psd: Psd, { strips, hasAlpha }: CompressedComposite): Uint8Array[] {
  const layers = psd.children ?? [];
  // ag-psd declares an alpha channel when a pixel is not opaque.
  const pixel = { width: 1, height: 1, data: Uint8Array.of(0, 0, 0, hasAlpha ? 0 : 255) };
  const children = layers.map(removeChannelData);
  const bytes = writePsdUint8Array({ ...psd, width: 1, height: 1, imageData: pixel, children });
  const header = createDataView(bytes);
  header.setUint32(HEIGHT_OFFSET, psd.height);
  header.setUint32(WIDTH_OFFSET, psd.width);

  // The composite's channels end the file.
  const channelNames: ChannelName[] = ["red", "green", "blue"];
  if (hasAlpha) channelNames.push("alpha");
  const pixelByteCount = countBytes(getChannelChunks([compressPixels(pixel)], channelNames));
  return [
    ...insertLayerChannels(bytes.subarray(0, -pixelByteCount), layers),
    ...getChannelChunks(strips, channelNames),
  ].filter((chunk) => chunk.length > 0);
}
