import { type ImageResources, type Psd, readPsd } from "ag-psd";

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
import { runDecoder } from "./psd-error";
import { type PsdLayout, validatePsdFile } from "./psd-header";
import { hasBlankComposite } from "./rasters";
import { validateLayers } from "./validate-layers";

/** Bounds what ag-psd allocates while it parses, which is mostly embedded patterns. */
const MAX_PARSER_BYTE_COUNT = 256 * 2 ** 20;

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
  validateLayers(psd.children ?? []);
  return psd;
}
