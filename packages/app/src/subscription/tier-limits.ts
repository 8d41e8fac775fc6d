import type { Tier } from "./billing";

/** Everything that Pro unlocks, in the order that the Paywall lists it. */
export const PRO_FEATURES = [
  "brushes",
  "layers",
  "canvasSize",
  "blendModes",
  "symmetry",
  "adjustments",
  "fullResolutionExport",
  "transparentExport",
  "psdExport",
  "timelapseVideo",
  "studioAssist",
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export interface TierLimits {
  readonly brushCount: number;
  readonly maxLayerCount: number;
  readonly minCanvasSidePx: number;
  readonly maxCanvasSidePx: number;
  readonly maxCanvasPixelCount: number;
  /** The longest side of an exported image. */
  readonly maxExportSidePx: number;
  readonly assistImagesPerPeriod: number;
  readonly unlockedFeatures: readonly ProFeature[];
}

export const TIER_LIMITS: Readonly<Record<Tier, TierLimits>> = {
  free: {
    brushCount: 12,
    maxLayerCount: 3,
    minCanvasSidePx: 64,
    maxCanvasSidePx: 2048,
    maxCanvasPixelCount: 2048 * 2048,
    maxExportSidePx: 1080,
    assistImagesPerPeriod: 0,
    unlockedFeatures: [],
  },
  pro: {
    brushCount: 33,
    maxLayerCount: 24,
    minCanvasSidePx: 64,
    maxCanvasSidePx: 4096,
    maxCanvasPixelCount: 4096 * 4096,
    maxExportSidePx: 4096,
    assistImagesPerPeriod: 80,
    unlockedFeatures: PRO_FEATURES,
  },
};

export function isFeatureLocked(limits: TierLimits, feature: ProFeature): boolean {
  return !limits.unlockedFeatures.includes(feature);
}
