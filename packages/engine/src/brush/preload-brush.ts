import type { Graphics } from "../graphics/graphics";
import type { BrushPreset } from "./brush-preset";
import { getBrushResources } from "./brush-resources";
import { renderStrokeImage } from "./stroke-image";

/** Thin, and long enough to use the variants of a tip. */
const STROKE_SIZE = { width: 256, height: 16 };

/** Generates only the brush's grain, which is the same at every brush size. */
export function preloadGrain(graphics: Graphics, { material }: BrushPreset): void {
  if ("grain" in material) getBrushResources(graphics).textureCache.getGrainImage(material.grain);
}

/** Generates the brush's grain and tip, which would otherwise delay its first stroke. */
export function preloadBrush(graphics: Graphics, brush: BrushPreset): void {
  renderStrokeImage(graphics, { ...STROKE_SIZE, brush, color: "black", pixelRatio: 1 }).dispose();
}
