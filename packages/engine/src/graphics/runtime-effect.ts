import type { SkRuntimeEffect } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "./graphics";

const compiledEffects = new WeakMap<Graphics, Map<string, SkRuntimeEffect>>();

/** Compiles the SkSL `source` on first use. The effect is shared, so it must not be disposed. */
export function getRuntimeEffect(graphics: Graphics, source: string): SkRuntimeEffect {
  const effects = compiledEffects.get(graphics) ?? new Map<string, SkRuntimeEffect>();
  const effect = effects.get(source) ?? graphics.skia.RuntimeEffect.Make(source);
  if (effect === null) throw new Error(`RuntimeEffect.Make rejected the source: ${source}`);
  compiledEffects.set(graphics, effects.set(source, effect));
  return effect;
}
