import { z } from "zod";

import { areAxesSwapped, type Point, type PointMapping } from "../geometry/point";
import type { Size } from "../geometry/rect";
import { clampValue } from "../geometry/scalar";

export const GUIDE_KINDS = ["grid", "isometric", "onePoint", "twoPoint"] as const;

/** A point can lie far outside the canvas, but not so far that its lines lose precision. */
const MAX_COORDINATE_PX = 1_000_000;
const MIN_SPACING_PX = 2;
/** Cells along the canvas's longer side. */
const CELL_COUNT = { minimum: 2, initial: 16, maximum: 128 };

const coordinateSchema = z.number().min(-MAX_COORDINATE_PX).max(MAX_COORDINATE_PX);
const guidePointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

/** Holds the settings of every kind, so that trying another kind loses none. Units are canvas pixels. */
export const guideSchema = z.object({
  kind: z.enum(GUIDE_KINDS),
  isVisible: z.boolean(),
  /** The distance between parallel lines of `grid` and `isometric`. */
  spacing: z.int().min(MIN_SPACING_PX),
  /** A point where the lines of `grid` and `isometric` intersect. */
  origin: guidePointSchema,
  /** The point of `onePoint`. */
  vanishingPoint: guidePointSchema,
  /** The two vanishing points of `twoPoint`. */
  horizon: z.tuple([guidePointSchema, guidePointSchema]),
  /** Whether the guide's vertical is the canvas's x axis, as after a rotation by 90°. */
  isTransposed: z.boolean(),
});

export type Guide = Readonly<z.infer<typeof guideSchema>>;

export function isPerspectiveGuide({ kind }: Guide): boolean {
  return kind === "onePoint" || kind === "twoPoint";
}

function getCellSpacing({ width, height }: Size, cellCount: number): number {
  return Math.max(MIN_SPACING_PX, Math.round(Math.max(width, height) / cellCount));
}

export function getSpacingRange(canvasSize: Size): { minimum: number; maximum: number } {
  return {
    minimum: getCellSpacing(canvasSize, CELL_COUNT.maximum),
    maximum: getCellSpacing(canvasSize, CELL_COUNT.minimum),
  };
}

/** Returns the nearest whole-pixel position that `guideSchema` accepts. */
export function roundGuidePoint({ x, y }: Point): Point {
  return {
    x: Math.round(clampValue(x, -MAX_COORDINATE_PX, MAX_COORDINATE_PX)),
    y: Math.round(clampValue(y, -MAX_COORDINATE_PX, MAX_COORDINATE_PX)),
  };
}

/** Returns a visible grid. Every point starts on the canvas, where its handle is in view. */
export function createGuide(canvasSize: Size): Guide {
  function getPoint(xFraction: number, yFraction: number): Point {
    return roundGuidePoint({ x: canvasSize.width * xFraction, y: canvasSize.height * yFraction });
  }

  return {
    kind: "grid",
    isVisible: true,
    spacing: getCellSpacing(canvasSize, CELL_COUNT.initial),
    origin: getPoint(0.5, 0.5),
    vanishingPoint: getPoint(0.5, 0.4),
    horizon: [getPoint(0.08, 0.4), getPoint(0.92, 0.4)],
    isTransposed: false,
  };
}

/** Restores the initial geometry of the guide's current kind. */
export function resetGuide(guide: Guide, canvasSize: Size): Guide {
  const { spacing, origin, vanishingPoint, horizon, isTransposed } = createGuide(canvasSize);
  if (guide.kind === "twoPoint") return { ...guide, horizon };
  if (guide.kind === "onePoint") return { ...guide, vanishingPoint, isTransposed };
  return { ...guide, spacing, origin, isTransposed };
}

/** Moves the guide with the artwork. */
export function remapGuide(guide: Guide, mapPoint: PointMapping): Guide {
  function mapGuidePoint(point: Point): Point {
    return roundGuidePoint(mapPoint(point));
  }

  return {
    ...guide,
    origin: mapGuidePoint(guide.origin),
    vanishingPoint: mapGuidePoint(guide.vanishingPoint),
    horizon: [mapGuidePoint(guide.horizon[0]), mapGuidePoint(guide.horizon[1])],
    isTransposed: guide.isTransposed !== areAxesSwapped(mapPoint),
  };
}
