/** What an import can change, in the order of how much each matters to the artist. */
const CHANGE_KINDS = [
  "unreadableLayers",
  "scaledDown",
  "layerLimit",
  "adjustment",
  "effects",
  "missingPixels",
  "hiddenLayer",
  "unknownData",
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
  "markers",
  "layerLock",
  "layerLabel",
  "padded",
  "resolution",
  "fileInfo",
] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

export interface PsdChange {
  readonly kind: ChangeKind;
  /** Empty for a change to the whole document. */
  readonly layerNames: readonly string[];
}

/** These change neither the picture nor its layers, so the artist has nothing to decide. */
export function isMetadataChange({ kind }: PsdChange): boolean {
  return kind === "resolution" || kind === "fileInfo";
}

/** Returns the kinds whose condition holds. */
export function selectKinds(conditions: Partial<Record<ChangeKind, boolean>>): ChangeKind[] {
  return CHANGE_KINDS.filter((kind) => conditions[kind]);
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
