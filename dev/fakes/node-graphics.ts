import type { Graphics } from "@filbert/engine/graphics/graphics";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

import { createCanvasKitGraphics } from "./canvaskit-graphics";

/** Loads Skia in Node, for tests, benchmarks and scripts. */
export async function loadGraphics(): Promise<Graphics> {
  await LoadSkiaWeb();
  return createCanvasKitGraphics(globalThis.CanvasKit);
}
