import type { BlendMode, ImageResources, Layer as PsdLayer, Psd } from "ag-psd";

import { isBlendModeSupported } from "./blend-modes";
import { getColorProfile } from "./color-profile";
import { getSourceContent, hasMissingPixels, hasSoftOutline } from "./layer-content";
import { getMasks, getPaintedMaskData, MAX_FEATHER_PX } from "./masks";
import { COLOR_MODES } from "./psd-header";

/** What an import can change, in the order of how much each matters to the artist. */
const CHANGE_KINDS = [
  "unreadableLayers",
  "scaledDown",
  "layerLimit",
  "adjustment",
  "effects",
  "missingPixels",
  "hiddenLayer",
  "blendMode",
  "blendingOptions",
  "groupBlending",
  "mergedGroup",
  "artboard",
  "animation",
  "pixelAspectRatio",
  "colorMode",
  "colorProfile",
  "bitDepth",
  "softMask",
  "gradient",
  "text",
  "smartObject",
  "shape",
  "mask",
  "disabledMask",
  "group",
  "fillOpacity",
  "cropped",
  "extraChannels",
  "paths",
  "layerComps",
  "notes",
  "guides",
  "layerLock",
  "layerLabel",
  "padded",
] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface PsdChange {
  readonly kind: ChangeKind;
  /** Empty for a change to the whole document. */
  readonly layerNames: readonly string[];
}

/** In these modes Photoshop's Fill weakens the blend itself, so it is not a second opacity. */
const FILL_SENSITIVE_MODES: ReadonlySet<BlendMode | undefined> = new Set([
  "color burn",
  "color dodge",
  "difference",
] as const);

function selectKinds(conditions: Partial<Record<ChangeKind, boolean>>): ChangeKind[] {
  return CHANGE_KINDS.filter((kind) => conditions[kind]);
}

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
  return (
    layer.knockout === true ||
    layer.blendClippendElements === false ||
    (layer.channelBlendingRestrictions ?? []).length > 0 ||
    (hasFillOpacity(layer) && FILL_SENSITIVE_MODES.has(layer.blendMode)) ||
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

/** Photoshop locks the position of every Background layer, so that lock alone does not count. */
function hasEditLock({ protected: locks }: PsdLayer): boolean {
  return Boolean(locks?.all || locks?.composite);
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

/** Saved selections and spot colors are named, and so is the composite's transparency. */
function hasExtraChannels({ imageResources, rawCompositeDataInfo }: Psd): boolean {
  const namedCount = imageResources?.alphaChannelNames?.length ?? 0;
  return namedCount > (rawCompositeDataInfo?.globalAlpha ? 1 : 0);
}

/** Photoshop gives every document an empty list of guides and one automatic slice. */
function hasGuidesOrSlices({ gridAndGuidesInformation, slices = [] }: ImageResources): boolean {
  return (
    Boolean(gridAndGuidesInformation?.guides?.length) ||
    slices.flatMap((group) => group.slices).some(({ origin }) => origin !== "autoGenerated")
  );
}

export function detectDocumentChanges(psd: Psd): ChangeKind[] {
  const resources = psd.imageResources ?? {};
  const isRgb = psd.colorMode === COLOR_MODES.rgb;
  const frameCount = resources.animations?.frames.length ?? 1;
  return selectKinds({
    animation: frameCount > 1 || resources.timelineInformation?.enabled,
    pixelAspectRatio: (resources.pixelAspectRatio?.aspect ?? 1) !== 1,
    colorMode: !isRgb,
    colorProfile: isRgb && getColorProfile(psd) !== null,
    bitDepth: (psd.bitsPerChannel ?? 8) > 8,
    extraChannels: hasExtraChannels(psd),
    paths: Boolean(resources.savedPaths?.length || resources.workPath?.paths.length),
    layerComps: Boolean(resources.layerComps?.list.length),
    notes: Boolean(psd.annotations?.length),
    guides: hasGuidesOrSlices(resources),
  });
}

/** Collects changes, and lists each kind once with the layers that it affects. */
export class ChangeLog {
  private readonly layerNamesByKind = new Map<ChangeKind, string[]>();

  addChange(kind: ChangeKind, layerName?: string): void {
    const layerNames = this.layerNamesByKind.get(kind) ?? [];
    if (layerName !== undefined) layerNames.push(layerName);
    this.layerNamesByKind.set(kind, layerNames);
  }

  listChanges(): PsdChange[] {
    return CHANGE_KINDS.flatMap((kind) => {
      const layerNames = this.layerNamesByKind.get(kind);
      return layerNames === undefined ? [] : [{ kind, layerNames }];
    });
  }
}
