import type { Point } from "../geometry/point";
import type { Rect } from "../geometry/rect";
import type { Bitmap } from "../tiles/tile";

export interface Selection {
  /** White tiles whose alpha is the selection's coverage. */
  readonly mask: Bitmap;
  /** Encloses every pixel with coverage. */
  readonly bounds: Rect;
  /** Closed polygons around the selected pixels. */
  readonly outline: readonly (readonly Point[])[];
}
