import type { Layer as PsdLayer, Psd } from "ag-psd";

import type { Background } from "../../artwork/artwork";
import { hasWhiteChannels } from "../../formats/psd-channels";
import { parsePsdMetadata } from "../../formats/psd-metadata";
import { areSizesEqual, type Rect, type Size } from "../../geometry/rect";
import { getImportLayout } from "../import-layout";
import { ChangeLog, type PsdChange } from "./changes/change-log";
import { detectDocumentChanges } from "./changes/document-changes";
import { detectLayerChanges } from "./changes/layer-changes";
import { type ColorProfile, getColorProfile } from "./color-profile";
import { LayerPlanner } from "./layer-planner";
import { createPlannedLayer, type PlannedGroup, type PlannedLayer } from "./planned-layer";
import { PsdError } from "./psd-error";
import { getCompositeRaster } from "./rasters";
import type { PsdDocument } from "./read-psd";

interface PlanOptions {
  readonly maxLayerCount: number;
  readonly maxCanvasSidePx: number;
  /** The names of layers that the file does not name. */
  readonly layerNames: Readonly<Record<"unnamed" | "merged" | "flattened", string>>;
}

/** The two ways to import a PSD, worked out without decoding any pixels. */
export interface PsdImportPlan {
  readonly documentSize: Size;
  readonly canvasSize: Size;
  /** The document's area in artwork coordinates. */
  readonly imageRect: Rect;
  /** Null when the document's colors are already sRGB. */
  readonly colorProfile: ColorProfile | null;
  readonly background: Background;
  readonly layers: readonly PlannedLayer[];
  /** How `layers` differ from the file. Those of the whole document also apply when flattened. */
  readonly changes: readonly PsdChange[];
  readonly flattenedLayer: PlannedLayer;
  /** Whether `flattenedLayer` is the picture that the file's editor stored, or merges `layers`. */
  readonly hasComposite: boolean;
  /** False when only the flattened picture can be imported, which is then also in `layers`. */
  readonly hasLayers: boolean;
}

/** Whether the bottom layer is still the white one that Filbert's export added. */
function hasUneditedBackground(psd: Psd): boolean {
  const [layer, nextLayer] = psd.children ?? [];
  if (layer?.rawData === undefined || nextLayer === undefined) return false;
  const isPlain = !layer.hidden && layer.opacity === 1 && layer.blendMode === "normal";
  const hasChanges = detectLayerChanges(layer, psd).length > 0;
  return isPlain && !hasChanges && !nextLayer.clipping && hasWhiteChannels(layer.rawData, psd);
}

/** Returns how many of the lowest groups have to become one layer for the stack to fit. */
function countGroupsToMerge(groups: readonly PlannedGroup[], maxLayerCount: number): number {
  let remainingLayerCount = groups.flat().length;
  if (remainingLayerCount <= maxLayerCount) return 0;
  for (const [index, group] of groups.entries()) {
    remainingLayerCount -= group.length;
    if (remainingLayerCount < maxLayerCount) return index + 1;
  }
  return groups.length;
}

function planGroups(psd: Psd, changeLog: ChangeLog, options: PlanOptions): PlannedGroup[] {
  const { hasBackgroundLayer, referenceLayerId } = parsePsdMetadata(psd);
  const { unnamed: unnamedLayerName, merged: mergedLayerName } = options.layerNames;
  const planner = new LayerPlanner(psd, { changeLog, unnamedLayerName, referenceLayerId });
  const sources: PsdLayer[] = psd.children ?? [];
  const isBackgroundOmitted = hasBackgroundLayer && hasUneditedBackground(psd);
  const groups = planner.planStack(isBackgroundOmitted ? sources.slice(1) : sources);

  const lowerGroups = groups.slice(0, countGroupsToMerge(groups, options.maxLayerCount));
  if (lowerGroups.length === 0) return groups;
  for (const { name } of lowerGroups.flat()) changeLog.addChange("layerLimit", name);
  const mergedLayer = createPlannedLayer(mergedLayerName, planner.mergeGroups(lowerGroups));
  return [[mergedLayer], ...groups.slice(lowerGroups.length)];
}

function getBackground(psd: Psd): Background {
  const { background, hasBackgroundLayer } = parsePsdMetadata(psd);
  if (!hasBackgroundLayer) return background;
  return hasUneditedBackground(psd) ? "white" : "transparent";
}

export function planPsdImport(psd: PsdDocument, options: PlanOptions): PsdImportPlan {
  const raster = getCompositeRaster(psd);
  if (raster === null && !psd.children?.length) {
    throw new PsdError("damaged", "document has neither layers nor a readable composite");
  }
  const changeLog = new ChangeLog();
  const documentSize = { width: psd.width, height: psd.height };
  const { canvasSize, imageRect } = getImportLayout(documentSize, options.maxCanvasSidePx);
  if (!areSizesEqual(imageRect, documentSize)) changeLog.addChange("scaledDown");
  if (!areSizesEqual(imageRect, canvasSize)) changeLog.addChange("padded");
  if (psd.hasUnreadableLayers) changeLog.addChange("unreadableLayers");
  for (const kind of detectDocumentChanges(psd)) changeLog.addChange(kind);

  const groups = planGroups(psd, changeLog, options);
  const flattenedLayer = createPlannedLayer(
    options.layerNames.flattened,
    raster === null ? { kind: "merged", groups } : { kind: "raster", raster },
  );
  const layers = groups.flat();
  const changes = changeLog.listChanges();
  const isAllMissing =
    changes.some(({ kind }) => kind === "missingPixels") &&
    layers.every(({ content }) => content.kind === "empty");
  const hasLayers = layers.length > 0 && !isAllMissing;
  return {
    documentSize,
    canvasSize,
    imageRect,
    colorProfile: getColorProfile(psd),
    background: getBackground(psd),
    layers: hasLayers ? layers : [flattenedLayer],
    changes,
    flattenedLayer,
    hasComposite: raster !== null,
    hasLayers,
  };
}
