import { type ImageResources, type Layer as PsdLayer, type Psd, readPsd } from "ag-psd";

import { type ByteSource, concatenateBytes, createDataView } from "../../formats/bytes";
import type { TaskOptions } from "../../tasks/task";
import { readAllBytes } from "../read-all-bytes";
import {
  createLayerKeys,
  type ImageResource,
  type LayerKeys,
  listImageResources,
  listLayerKeys,
} from "./psd-blocks";
import { PsdError, runDecoder } from "./psd-error";
import { MAX_PSD_SIDE, type PsdLayout, validatePsdFile } from "./psd-header";
import { getBoundsRect, hasBlankComposite } from "./rasters";

/** Bounds what ag-psd allocates while it parses, which is mostly embedded patterns. */
const MAX_PARSER_BYTE_COUNT = 256 * 2 ** 20;
/** A layer can extend past the canvas, so it has limits of its own. */
const MAX_LAYER_SIDE = 30_000;
const MAX_LAYER_PIXEL_COUNT = 2 * MAX_PSD_SIDE ** 2;

/** The others are skipped, because ag-psd decodes the thumbnail with a DOM canvas. */
const USED_RESOURCES: (keyof ImageResources)[] = [
  "animations",
  "gridAndGuidesInformation",
  "iccProfile",
  "layerComps",
  "pixelAspectRatio",
  "slices",
  "timelineInformation",
  "versionInfo",
  "workPath",
  "xmpMetadata",
];

export interface PsdDocument extends Psd {
  readonly hasUnreadableLayers: boolean;
  readonly resourceBlocks: readonly ImageResource[];
  readonly layerKeys: LayerKeys;
}

function validateLayerSizes(layer: PsdLayer): void {
  for (const bounds of [layer, layer.mask, layer.realMask]) {
    const { width, height } = getBoundsRect(bounds ?? {});
    if (Math.max(width, height) > MAX_LAYER_SIDE || width * height > MAX_LAYER_PIXEL_COUNT) {
      throw new PsdError("layerTooLarge", `layer or mask size ${width}×${height} is over a limit`);
    }
  }
  layer.children?.forEach(validateLayerSizes);
}

function parsePsd(bytes: Uint8Array): Psd {
  return readPsd(bytes, {
    useRawData: true,
    skipLinkedFilesData: true,
    imageResourcesWhitelist: USED_RESOURCES,
    totalMemoryLimit: MAX_PARSER_BYTE_COUNT,
  });
}

function parseWithoutLayers(bytes: Uint8Array, layout: PsdLayout): Psd {
  const { layersOffset, compositeOffset, lengthSize } = layout;
  const emptySection = new Uint8Array(lengthSize);
  const psd = parsePsd(
    concatenateBytes([
      bytes.subarray(0, layersOffset),
      emptySection,
      bytes.subarray(compositeOffset),
    ]),
  );
  // The layer count follows two length fields, and is negative when the composite has alpha.
  const globalAlpha = createDataView(bytes).getInt16(layersOffset + 2 * lengthSize) < 0;
  return {
    ...psd,
    rawCompositeDataInfo: { large: false, ...psd.rawCompositeDataInfo, globalAlpha },
  };
}

/** ag-psd rejects a whole file for one layer setting that it does not know. The composite remains. */
function parseDocument(bytes: Uint8Array, layout: PsdLayout): PsdDocument {
  const resourceBlocks = listImageResources(bytes, layout);
  try {
    const layerKeys = listLayerKeys(bytes, layout);
    return { ...parsePsd(bytes), resourceBlocks, layerKeys, hasUnreadableLayers: false };
  } catch (error) {
    const psd = parseWithoutLayers(bytes, layout);
    if (hasBlankComposite(psd)) throw error;
    return { ...psd, resourceBlocks, layerKeys: createLayerKeys(), hasUnreadableLayers: true };
  }
}

/** Returns the document with its pixels still compressed. Rejects with PsdError. */
export async function readPsdDocument(
  file: ByteSource,
  task: TaskOptions = {},
): Promise<PsdDocument> {
  const layout = await validatePsdFile(file);
  const bytes = await readAllBytes(file, task);
  const psd = runDecoder(() => parseDocument(bytes, layout));
  psd.children?.forEach(validateLayerSizes);
  return psd;
}
