// ag-psd skips what it does not know without saying so. These functions list every block of a file
// by following its length fields, so that what the import does not recognize can be reported.
import { createDataView } from "../../formats/bytes";
import { FieldReader } from "./field-reader";
import type { PsdLayout } from "./psd-header";

const RESOURCE_SIGNATURES = ["8BIM", "MeSa", "AgHg", "PHUT", "DCSR"];
const LARGE_BLOCK_SIGNATURE = "8B64";
const BLOCK_SIGNATURES = ["8BIM", LARGE_BLOCK_SIGNATURE];
/** The blocks that hold the layers of a 16-bit or 32-bit file. */
export const LAYER_LIST_KEYS = ["Layr", "Lr16", "Lr32"];
/** The blocks whose length field has 8 bytes in a PSB file. */
const LARGE_BLOCK_KEYS = [
  LAYER_LIST_KEYS,
  ["Alph", "FELS", "FEid", "FMsk", "FXid", "LMsk", "Mt16", "Mt32", "Mtrn", "PxSD"],
  ["artd", "cinf", "extd", "extn", "lnk2", "lnk3", "lnkE", "pths"],
].flat();

export interface ImageResource {
  readonly id: number;
  readonly data: Uint8Array;
}

export interface LayerKeys {
  /** The key of each block of additional layer information, of any layer or of the document. */
  readonly infoKeys: Set<string>;
  readonly blendModeKeys: Set<string>;
}

export function createLayerKeys(): LayerKeys {
  return { infoKeys: new Set(), blendModeKeys: new Set() };
}

export function listImageResources(bytes: Uint8Array, layout: PsdLayout): ImageResource[] {
  const reader = new FieldReader(bytes.subarray(layout.resourcesOffset + 4, layout.layersOffset));
  const resources: ImageResource[] = [];
  while (reader.readSignature(RESOURCE_SIGNATURES) !== null) {
    const id = reader.readInteger(2);
    const name = reader.readSection(1);
    // The name and its length byte are padded to an even size.
    reader.readBytes((name.length + 1) % 2);
    resources.push({ id, data: reader.readSection(4) });
  }
  return resources;
}

function readInfoBlocks(reader: FieldReader, lengthSize: number, keys: LayerKeys): void {
  for (;;) {
    const signature = reader.readSignature(BLOCK_SIGNATURES);
    if (signature === null) return;
    const key = reader.readKey();
    keys.infoKeys.add(key);
    const keyLengthSize = LARGE_BLOCK_KEYS.includes(key) ? lengthSize : 4;
    const data = reader.readSection(signature === LARGE_BLOCK_SIGNATURE ? 8 : keyLengthSize);
    if (LAYER_LIST_KEYS.includes(key)) readLayerList(data, lengthSize, keys);
  }
}

/** Returns the byte count of the layer's channels, which follow the last record. */
function readLayerRecord(reader: FieldReader, lengthSize: number, keys: LayerKeys): number {
  reader.readBytes(16); // Bounds.
  const channelCount = reader.readInteger(2);
  let channelByteCount = 0;
  for (let index = 0; index < channelCount; index++) {
    reader.readBytes(2); // Channel id.
    channelByteCount += reader.readInteger(lengthSize);
  }
  reader.readBytes(4); // Signature.
  keys.blendModeKeys.add(reader.readKey());
  reader.readBytes(4); // Opacity, clipping and flags.

  const extraReader = new FieldReader(reader.readSection(4));
  extraReader.readSection(4); // Mask.
  extraReader.readSection(4); // Blending ranges.
  extraReader.readSection(1); // Name.
  readInfoBlocks(extraReader, lengthSize, keys);
  return channelByteCount;
}

function readLayerList(bytes: Uint8Array, lengthSize: number, keys: LayerKeys): void {
  if (bytes.length === 0) return;
  const reader = new FieldReader(bytes);
  // The count is negative when the composite has alpha.
  const layerCount = Math.abs(createDataView(reader.readBytes(2)).getInt16(0));
  let channelByteCount = 0;
  for (let index = 0; index < layerCount; index++) {
    channelByteCount += readLayerRecord(reader, lengthSize, keys);
  }
  reader.readBytes(channelByteCount);
  const padding = reader.readBytes(reader.remainingByteCount);
  if (padding.some((byte) => byte !== 0)) {
    throw new RangeError(`${padding.length} bytes of channel data belong to no layer`);
  }
}

/** Throws a RangeError when the length fields of the layer section do not add up. */
export function listLayerKeys(bytes: Uint8Array, layout: PsdLayout): LayerKeys {
  const { layersOffset, compositeOffset, lengthSize } = layout;
  const reader = new FieldReader(bytes.subarray(layersOffset + lengthSize, compositeOffset));
  const keys = createLayerKeys();
  if (reader.remainingByteCount === 0) return keys;
  const layerList = reader.readSection(lengthSize);
  readLayerList(layerList, lengthSize, keys);
  // Some writers end the section here.
  if (reader.remainingByteCount <= 4) return keys;
  reader.readBytes(layerList.length % 2);
  reader.readSection(4); // Global layer mask.
  readInfoBlocks(reader, lengthSize, keys);
  return keys;
}
