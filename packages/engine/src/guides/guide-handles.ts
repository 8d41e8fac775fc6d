import type { Point } from "../geometry/point";
import { getPairCenter } from "../view/pinch";
import { type Guide, roundGuidePoint } from "./guide";

const LEVEL_SNAP_DISTANCE_PT = 8;

export interface GuideHandle {
  readonly id: "origin" | "vanishingPoint" | "horizonStart" | "horizonEnd" | "horizonCenter";
  readonly position: Point;
}

export function listGuideHandles({ kind, origin, vanishingPoint, horizon }: Guide): GuideHandle[] {
  switch (kind) {
    case "grid":
    case "isometric":
      return [{ id: "origin", position: origin }];
    case "onePoint":
      return [{ id: "vanishingPoint", position: vanishingPoint }];
    case "twoPoint":
      return [
        { id: "horizonStart", position: horizon[0] },
        { id: "horizonEnd", position: horizon[1] },
        { id: "horizonCenter", position: getPairCenter(horizon) },
      ];
  }
}

/** A horizon that is tilted by accident would tilt every vertical, so it snaps to the canvas's axes. */
function alignPoint(point: Point, otherPoint: Point, viewScale: number): Point {
  const tolerance = LEVEL_SNAP_DISTANCE_PT / viewScale;
  if (Math.abs(point.y - otherPoint.y) <= tolerance) return { x: point.x, y: otherPoint.y };
  if (Math.abs(point.x - otherPoint.x) <= tolerance) return { x: otherPoint.x, y: point.y };
  return point;
}

/** Returns `guide` after a drag of one handle by `offset`, in canvas pixels. */
export function moveGuideHandle(
  guide: Guide,
  handleId: GuideHandle["id"],
  offset: Point,
  viewScale: number,
): Guide {
  function movePoint({ x, y }: Point): Point {
    return roundGuidePoint({ x: x + offset.x, y: y + offset.y });
  }

  const [start, end] = guide.horizon;
  switch (handleId) {
    case "origin":
      return { ...guide, origin: movePoint(guide.origin) };
    case "vanishingPoint":
      return { ...guide, vanishingPoint: movePoint(guide.vanishingPoint) };
    case "horizonStart":
      return { ...guide, horizon: [alignPoint(movePoint(start), end, viewScale), end] };
    case "horizonEnd":
      return { ...guide, horizon: [start, alignPoint(movePoint(end), start, viewScale)] };
    case "horizonCenter":
      return { ...guide, horizon: [movePoint(start), movePoint(end)] };
  }
}
