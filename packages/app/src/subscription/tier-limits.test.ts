import { BRUSH_PRESETS } from "@filbert/engine/brush/brush-catalog";
import { expect, test } from "vitest";

import { isFeatureLocked, PRO_FEATURES, TIER_LIMITS } from "./tier-limits";

test("the free tier has 12 brushes, 3 layers, 2048 px canvases and 1080 px exports", () => {
  expect(TIER_LIMITS.free).toMatchObject({
    brushCount: 12,
    maxLayerCount: 3,
    maxCanvasSidePx: 2048,
    maxExportSidePx: 1080,
  });
});

test("Pro has 33 brushes, 24 layers, 16 blend modes, 4096 px canvases and 80 generated images", () => {
  expect(TIER_LIMITS.pro).toMatchObject({
    brushCount: 33,
    maxLayerCount: 24,
    blendModeCount: 16,
    maxCanvasSidePx: 4096,
    assistImagesPerPeriod: 80,
  });
});

test.each([
  { tier: "free", presets: BRUSH_PRESETS.filter(({ proOnly }) => !proOnly) },
  { tier: "pro", presets: BRUSH_PRESETS },
])("the catalog has the brushCount of tier $tier", ({ tier, presets }) => {
  expect(presets).toHaveLength(TIER_LIMITS[tier].brushCount);
});

test.each([
  { tier: "free", expectedFeatures: PRO_FEATURES },
  { tier: "pro", expectedFeatures: [] },
])("tier $tier locks $expectedFeatures.length features", ({ tier, expectedFeatures }) => {
  const limits = TIER_LIMITS[tier];

  const lockedFeatures = PRO_FEATURES.filter((feature) => isFeatureLocked(limits, feature));

  expect(lockedFeatures).toEqual(expectedFeatures);
});
