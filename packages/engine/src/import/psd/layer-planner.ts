import type { Layer as PsdLayer, Psd } from "ag-psd";

import { getClosestBlendMode } from "./blend-modes";
import { type ChangeLog, detectLayerChanges } from "./changes";
import { getSourceContent } from "./layer-content";
import { getMasks } from "./masks";
import {
  createPlannedLayer,
  type LayerContent,
  type PlannedGroup,
  type PlannedLayer,
} from "./planned-layer";

type PsdClippingGroup = [base: PsdLayer, ...clippedLayers: PsdLayer[]];

interface PlannerOptions {
  readonly changeLog: ChangeLog;
  readonly unnamedLayerName: string;
  readonly referenceLayerId: number | null;
}

function splitClippingGroups(layers: readonly PsdLayer[]): PsdClippingGroup[] {
  const groups: PsdClippingGroup[] = [];
  for (const layer of layers) {
    if (layer.clipping && groups.length > 0) groups.at(-1)?.push(layer);
    else groups.push([layer]);
  }
  return groups;
}

/** Moves a folder's visibility, opacity and masks to the base of a clipping group inside it. */
function applyFolder(folder: PlannedLayer, [base, ...clippedLayers]: PlannedGroup): PlannedGroup {
  const updatedBase = {
    ...base,
    visible: base.visible && folder.visible,
    opacity: base.opacity * folder.opacity,
    masks: [...base.masks, ...folder.masks],
  };
  return [updatedBase, ...clippedLayers];
}

/** A PSD stores opacity in a byte, so 50% reads as 50.2%. Returns the percentage that was set. */
function restorePercentage(opacity = 1): number {
  const roundedOpacity = Math.round(opacity * 100) / 100;
  return Math.round(roundedOpacity * 255) === Math.round(opacity * 255) ? roundedOpacity : opacity;
}

function blendsWithBackdrop([base]: PlannedGroup): boolean {
  return base.visible && base.blendMode !== "normal";
}

/**
 * Turns a PSD's layer tree into a flat stack, and logs what that changes. A Photoshop layer group
 * is called a folder here, as in the PSD specification, to tell it from a clipping group.
 */
export class LayerPlanner {
  private readonly changeLog: ChangeLog;

  constructor(
    private readonly psd: Psd,
    private readonly options: PlannerOptions,
  ) {
    this.changeLog = options.changeLog;
  }

  planStack(layers: readonly PsdLayer[]): PlannedGroup[] {
    return splitClippingGroups(layers).flatMap((group) => this.planClippingGroup(group));
  }

  /** Returns `groups` as the content of one layer, and logs the hidden layers that this loses. */
  mergeGroups(groups: readonly PlannedGroup[]): LayerContent {
    for (const group of groups) {
      const hiddenLayers = group.filter(({ visible }) => !visible || !group[0].visible);
      for (const { name } of hiddenLayers) this.changeLog.addChange("hiddenLayer", name);
    }
    return { kind: "merged", groups };
  }

  private planClippingGroup([base, ...clippedSources]: PsdClippingGroup): PlannedGroup[] {
    const isClippingBase = clippedSources.some(({ adjustment }) => adjustment === undefined);
    const groups = this.planNode(base, isClippingBase);
    const clippedLayers = clippedSources.flatMap((layer) => this.planNode(layer, true)).flat();
    if (clippedLayers.length === 0) return groups;
    const [baseGroup] = groups;
    if (baseGroup !== undefined) {
      return [[...baseGroup, ...clippedLayers.map((layer) => ({ ...layer, clipped: true }))]];
    }
    // An adjustment layer covers the canvas, so only its masks limit what is clipped to it.
    return clippedLayers.map((layer) => applyFolder(this.planProperties(base), [layer]));
  }

  /** With `isSingleLayer`, which clipping needs, a folder becomes exactly one layer. */
  private planNode(source: PsdLayer, isSingleLayer: boolean): PlannedGroup[] {
    const layer = this.planProperties(source);
    if (source.adjustment !== undefined) {
      this.changeLog.addChange("adjustment", layer.name);
      return [];
    }
    for (const kind of detectLayerChanges(source, this.psd)) {
      this.changeLog.addChange(kind, layer.name);
    }
    if (source.children !== undefined) return this.planFolder(source, layer, isSingleLayer);
    return [[{ ...layer, content: getSourceContent(source) }]];
  }

  /** Keeps a folder's layers apart, unless only merging them keeps the picture. */
  private planFolder(
    source: PsdLayer,
    folder: PlannedLayer,
    isSingleLayer: boolean,
  ): PlannedGroup[] {
    const groups = this.planStack(source.children ?? []);
    const isPassThrough = source.blendMode === "pass through";
    const hasBlending = groups.some(blendsWithBackdrop);
    const needsBackdrop = isPassThrough && hasBlending;
    const canOverlap = groups.length > 1;
    const blendsAsUnit = hasBlending || folder.blendMode !== "normal" || folder.opacity < 1;

    if (isSingleLayer || (canOverlap && blendsAsUnit && !needsBackdrop)) {
      this.changeLog.addChange("mergedGroup", folder.name);
      if (needsBackdrop) this.changeLog.addChange("groupBlending", folder.name);
      return [[{ ...folder, content: this.mergeGroups(groups) }]];
    }

    this.changeLog.addChange("group", folder.name);
    if (canOverlap && (folder.opacity < 1 || folder.masks.length > 0)) {
      this.changeLog.addChange("groupBlending", folder.name);
    }
    return groups.map(([base, ...clippedLayers]) => {
      // Alone in an isolated folder, a layer has no backdrop, so only the folder's mode shows.
      const { blendMode } = isPassThrough || canOverlap ? base : folder;
      return applyFolder(folder, [{ ...base, blendMode }, ...clippedLayers]);
    });
  }

  private planProperties(source: PsdLayer): PlannedLayer {
    const name = source.name?.trim() ? source.name : this.options.unnamedLayerName;
    return {
      ...createPlannedLayer(name, { kind: "empty" }),
      opacity: restorePercentage(source.opacity) * restorePercentage(source.fillOpacity),
      blendMode: getClosestBlendMode(source.blendMode),
      visible: !source.hidden,
      alphaLock: Boolean(source.transparencyProtected || source.protected?.transparency),
      reference: source.id === this.options.referenceLayerId,
      masks: getMasks(source),
    };
  }
}
