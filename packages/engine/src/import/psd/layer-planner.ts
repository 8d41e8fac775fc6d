import type { Layer as PsdLayer, Psd } from "ag-psd";

import { getClosestBlendMode } from "./blend-modes";
import type { ChangeLog } from "./changes/change-log";
import { detectLayerChanges } from "./changes/layer-changes";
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

/** Moves a layer group's visibility, opacity and masks to the base of a group inside it. */
function applyLayerGroup(
  layerGroup: PlannedLayer,
  [base, ...clippedLayers]: PlannedGroup,
): PlannedGroup {
  const updatedBase = {
    ...base,
    visible: base.visible && layerGroup.visible,
    opacity: base.opacity * layerGroup.opacity,
    masks: [...base.masks, ...layerGroup.masks],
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
 * Turns a PSD's layer tree into a flat stack, and logs what that changes. A layer group is a
 * node of that tree. An unqualified group is a clipping group.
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
    return clippedLayers.map((layer) => applyLayerGroup(this.planProperties(base), [layer]));
  }

  /** With `isSingleLayer`, which clipping needs, a layer group becomes exactly one layer. */
  private planNode(source: PsdLayer, isSingleLayer: boolean): PlannedGroup[] {
    const layer = this.planProperties(source);
    if (source.adjustment !== undefined) {
      this.changeLog.addChange("adjustment", layer.name);
      return [];
    }
    for (const kind of detectLayerChanges(source, this.psd)) {
      this.changeLog.addChange(kind, layer.name);
    }
    if (source.children !== undefined) return this.planLayerGroup(source, layer, isSingleLayer);
    return [[{ ...layer, content: getSourceContent(source) }]];
  }

  /** Keeps a layer group's layers apart, unless only merging them keeps the picture. */
  private planLayerGroup(
    source: PsdLayer,
    layerGroup: PlannedLayer,
    isSingleLayer: boolean,
  ): PlannedGroup[] {
    const groups = this.planStack(source.children ?? []);
    const isPassThrough = source.blendMode === "pass through";
    const hasBlending = groups.some(blendsWithBackdrop);
    const needsBackdrop = isPassThrough && hasBlending;
    const canOverlap = groups.length > 1;
    const blendsAsUnit = hasBlending || layerGroup.blendMode !== "normal" || layerGroup.opacity < 1;

    if (isSingleLayer || (canOverlap && blendsAsUnit && !needsBackdrop)) {
      this.changeLog.addChange("mergedGroup", layerGroup.name);
      if (needsBackdrop) this.changeLog.addChange("groupBlending", layerGroup.name);
      return [[{ ...layerGroup, content: this.mergeGroups(groups) }]];
    }

    this.changeLog.addChange("group", layerGroup.name);
    if (canOverlap && (layerGroup.opacity < 1 || layerGroup.masks.length > 0)) {
      this.changeLog.addChange("groupBlending", layerGroup.name);
    }
    return groups.map(([base, ...clippedLayers]) => {
      // Alone in an isolated layer group, a layer has no backdrop, so its own mode has no effect.
      const { blendMode } = isPassThrough || canOverlap ? base : layerGroup;
      return applyLayerGroup(layerGroup, [{ ...base, blendMode }, ...clippedLayers]);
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
