import type { Revision } from "../artwork/revision";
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

/** The pixels that a transform or an adjustment changes. */
export interface EditTarget {
  readonly revision: Revision;
  readonly layerId: string;
  /** Null takes the whole layer. */
  readonly selection: Selection | null;
}
