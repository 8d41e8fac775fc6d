import { MAX_CANVAS_SIDE, MIN_CANVAS_SIDE } from "@filbert/engine/artwork/artwork";
import { BLEND_MODES, MAX_LAYER_COUNT } from "@filbert/engine/artwork/revision";
import { ASSIST_QUOTA } from "@filbert/protocol/limits";

import type { Entitlement } from "./entitlement";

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
  readonly blendModeCount: number;
  readonly minCanvasSidePx: number;
  readonly maxCanvasSidePx: number;
  readonly maxCanvasPixelCount: number;
  /** The longest side of an exported image. */
  readonly maxExportSidePx: number;
  readonly assistImagesPerPeriod: number;
  readonly unlockedFeatures: readonly ProFeature[];
}

/** Pro's limits are those of the storage format and the backend, which enforce them too. */
export const TIER_LIMITS: Readonly<Record<Entitlement["tier"], TierLimits>> = {
  free: {
    brushCount: 12,
    maxLayerCount: 3,
    blendModeCount: 1,
    minCanvasSidePx: MIN_CANVAS_SIDE,
    maxCanvasSidePx: 2048,
    maxCanvasPixelCount: 2048 * 2048,
    maxExportSidePx: 1080,
    assistImagesPerPeriod: 0,
    unlockedFeatures: [],
  },
  pro: {
    brushCount: 33,
    maxLayerCount: MAX_LAYER_COUNT,
    blendModeCount: BLEND_MODES.length,
    minCanvasSidePx: MIN_CANVAS_SIDE,
    maxCanvasSidePx: MAX_CANVAS_SIDE,
    maxCanvasPixelCount: MAX_CANVAS_SIDE * MAX_CANVAS_SIDE,
    maxExportSidePx: MAX_CANVAS_SIDE,
    assistImagesPerPeriod: ASSIST_QUOTA,
    unlockedFeatures: PRO_FEATURES,
  },
};

export function isFeatureLocked(limits: TierLimits, feature: ProFeature): boolean {
  return !limits.unlockedFeatures.includes(feature);
}
