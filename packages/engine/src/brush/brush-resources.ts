import type { Graphics } from "../graphics/graphics";
import { ShaderCache } from "./materials/shader-cache";
import { TipCache } from "./tips/tip-cache";

/** What strokes share. Each item is generated when a brush first needs it. */
interface BrushResources {
  readonly tipCache: TipCache;
  readonly shaderCache: ShaderCache;
}

const resourcesByGraphics = new WeakMap<Graphics, BrushResources>();

export function getBrushResources(graphics: Graphics): BrushResources {
  const resources = resourcesByGraphics.get(graphics) ?? {
    tipCache: new TipCache(graphics),
    shaderCache: new ShaderCache(graphics),
  };
  resourcesByGraphics.set(graphics, resources);
  return resources;
}
