import type { Graphics } from "../graphics/graphics";
import { TextureCache } from "./materials/texture-cache";
import { TipCache } from "./tips/tip-cache";

/** What strokes share. Each item is generated when a brush first needs it. */
interface BrushResources {
  readonly tipCache: TipCache;
  readonly textureCache: TextureCache;
}

const resourcesByGraphics = new WeakMap<Graphics, BrushResources>();

export function getBrushResources(graphics: Graphics): BrushResources {
  const resources = resourcesByGraphics.get(graphics) ?? {
    tipCache: new TipCache(graphics),
    textureCache: new TextureCache(graphics),
  };
  resourcesByGraphics.set(graphics, resources);
  return resources;
}
