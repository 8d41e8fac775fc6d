import type { BlendMode, Layer as PsdLayer, Psd } from "ag-psd";

import { isBlendModeSupported } from "../blend-modes";
import { getSourceContent, hasMissingPixels, hasSoftOutline } from "../layer-content";
import { getMasks, getPaintedMaskData, MAX_FEATHER_PX } from "../masks";
import { type ChangeKind, selectKinds } from "./change-log";

const TRANSPARENCY_CHANNEL_ID = -1;

/** In these modes Photoshop's Fill weakens the blend itself, so it is not a second opacity. */
const FILL_SENSITIVE_MODES: ReadonlySet<BlendMode | undefined> = new Set([
  "color burn",
  "color dodge",
  "difference",
] as const);

/** A "Blend If" range is two black points and two white points, and by default excludes nothing. */
function hasBlendIf({ blendingRanges }: PsdLayer): boolean {
  if (blendingRanges === undefined) return false;
  return [
    blendingRanges.compositeGrayBlendSource,
    blendingRanges.compositeGraphBlendDestinationRange,
    ...blendingRanges.ranges.flatMap(({ sourceRange, destRange }) => [sourceRange, destRange]),
  ].some((range) => range.join() !== "0,0,255,255");
}

function hasFillOpacity({ fillOpacity = 1 }: PsdLayer): boolean {
  return fillOpacity < 1;
}

function hasBlendingOptions(layer: PsdLayer): boolean {
  // Without "Transparency Shapes Layer", a pixel's alpha acts as Fill does.
  const hasFill = hasFillOpacity(layer) || layer.transparencyShapesLayer === false;
  return (
    layer.knockout === true ||
    layer.blendClippendElements === false ||
    (layer.channelBlendingRestrictions ?? []).length > 0 ||
    (hasFill && FILL_SENSITIVE_MODES.has(layer.blendMode)) ||
    hasBlendIf(layer)
  );
}

/** Photoshop also stores the settings of effects that were never added to the layer. */
function hasEffects({ effects = {} }: PsdLayer): boolean {
  const { disabled: _disabled, scale: _scale, ...effectsByType } = effects;
  return Object.values(effectsByType)
    .flat()
    .some(({ enabled, present }) => enabled || present);
}

function extendsPastCanvas({ left = 0, top = 0, right = 0, bottom = 0 }: PsdLayer, psd: Psd) {
  return Math.min(left, top) < 0 || right > psd.width || bottom > psd.height;
}

/** Photoshop itself locks the position of the Background layer, the one without transparency. */
function hasEditLock({ protected: locks = {}, rawData }: PsdLayer): boolean {
  const hasPlacementLock = locks.position || locks.artboards;
  const channelIds: number[] = rawData?.channels.map(({ id }) => id) ?? [];
  const isBackground = !channelIds.includes(TRANSPARENCY_CHANNEL_ID);
  return Boolean(locks.all || locks.composite || (hasPlacementLock && !isBackground));
}

/** Returns the changes that a layer or a group needs wherever it is in the stack. */
export function detectLayerChanges(layer: PsdLayer, psd: Psd): ChangeKind[] {
  const masks = getMasks(layer);
  const content = getSourceContent(layer);
  const isStoredShape = layer.vectorFill !== undefined && content.kind === "raster";
  return selectKinds({
    effects: hasEffects(layer),
    blendMode: !isBlendModeSupported(layer.blendMode),
    blendingOptions: hasBlendingOptions(layer),
    artboard: layer.artboard !== undefined,
    missingPixels: hasMissingPixels(layer),
    gradient: content.kind === "gradient",
    softMask:
      (isStoredShape && hasSoftOutline(layer)) ||
      masks.some(({ featherPx }) => featherPx > MAX_FEATHER_PX),
    text: layer.text !== undefined,
    smartObject: layer.placedLayer !== undefined,
    shape: layer.vectorFill !== undefined,
    mask: masks.length > 0,
    disabledMask: getPaintedMaskData(layer)?.disabled || layer.vectorMask?.disable,
    fillOpacity: hasFillOpacity(layer),
    cropped: extendsPastCanvas(layer, psd),
    layerLock: hasEditLock(layer),
    layerLabel: (layer.layerColor ?? "none") !== "none" || Boolean(layer.linkGroup),
  });
}
