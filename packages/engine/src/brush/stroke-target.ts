import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import type { Graphics } from "../graphics/graphics";

/** The raster that a stroke is drawn over. */
export interface StrokeTarget {
  readonly graphics: Graphics;
  readonly size: Size;
  /** Returns a borrowed image of the tile under the stroke, or null where it is transparent. */
  getTileImage(tileIndex: number): SkImage | null;
}
