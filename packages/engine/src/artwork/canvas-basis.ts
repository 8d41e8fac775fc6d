import { z } from "zod";

import type { Point, PointMapping } from "../geometry/point";
import { type Guide, remapGuide } from "../guides/guide";

const pointSchema = z.object({ x: z.number(), y: z.number() });

/** Where crops, flips and rotations have moved (0, 0), (1, 0) and (0, 1) of the original canvas. */
export const canvasBasisSchema = z.object({
  origin: pointSchema,
  unitX: pointSchema,
  unitY: pointSchema,
});

type CanvasBasis = Readonly<z.infer<typeof canvasBasisSchema>>;

const ORIGINAL_BASIS: CanvasBasis = {
  origin: { x: 0, y: 0 },
  unitX: { x: 1, y: 0 },
  unitY: { x: 0, y: 1 },
};

/** The fields of a revision, other than its pixels, that are in canvas coordinates. */
export interface CanvasGeometry {
  /** Absent until the first crop, flip or rotation. */
  readonly basis?: CanvasBasis;
  /** Absent until the artist first turns on a drawing guide. */
  readonly guide?: Guide;
}

/** Moves the revision's geometry with the artwork. The caller replaces its size and layers. */
export function remapRevision<Revision extends CanvasGeometry>(
  revision: Revision,
  mapPoint: PointMapping,
): Revision {
  const { basis = ORIGINAL_BASIS, guide } = revision;
  return {
    ...revision,
    basis: {
      origin: mapPoint(basis.origin),
      unitX: mapPoint(basis.unitX),
      unitY: mapPoint(basis.unitY),
    },
    guide: guide && remapGuide(guide, mapPoint),
  };
}

/** Maps a position in one revision to the same part of the artwork in another, earlier or later. */
export function createRevisionMapping(
  { basis: source = ORIGINAL_BASIS }: CanvasGeometry,
  { basis: target = ORIGINAL_BASIS }: CanvasGeometry,
): PointMapping {
  return ({ x, y }) => {
    // A basis is orthonormal, so a dot product with an axis gives the original coordinate.
    function getOriginalCoordinate(unit: Point): number {
      const { origin } = source;
      return (x - origin.x) * (unit.x - origin.x) + (y - origin.y) * (unit.y - origin.y);
    }

    const originalX = getOriginalCoordinate(source.unitX);
    const originalY = getOriginalCoordinate(source.unitY);
    const { origin, unitX, unitY } = target;
    return {
      x: origin.x + originalX * (unitX.x - origin.x) + originalY * (unitY.x - origin.x),
      y: origin.y + originalX * (unitX.y - origin.y) + originalY * (unitY.y - origin.y),
    };
  };
}
