import {
  type SkColor,
  type SkPaint,
  type SkPathBuilder,
  StrokeCap,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { getDistance, type Point } from "../../geometry/point";
import type { Graphics } from "../../graphics/graphics";
import type { StrokeBuffer } from "../buffer/stroke-buffer";
import type { TileSurface } from "../buffer/tile-surfaces";
import type { BrushTip } from "../tips/brush-tip";
import { getNibOutline } from "../tips/nib-outline";
import { getConvexHull } from "./convex-hull";
import type { Dab, DabRenderer } from "./dab";
import { getDabBounds } from "./dab-bounds";

/** Largest change of radius, in pixels, that a segment of constant width can stand for. */
const MAX_RADIUS_STEP = 0.25;
/** Keeps the lightest touch visible as a hairline. */
const MIN_DIAMETER = 0.6;

function getDiameter(dab: Dab): number {
  return Math.max(dab.diameter, MIN_DIAMETER);
}

/**
 * Adds the front of the circle at `end` and the band between the two circles' outer tangents. The
 * contour closes inside the circle at `start`, which is already drawn.
 */
function addCircleSweep(builder: SkPathBuilder, start: Dab, end: Dab): void {
  const startRadius = getDiameter(start) / 2;
  const endRadius = getDiameter(end) / 2;
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const spread = Math.acos((startRadius - endRadius) / getDistance(start, end));
  const left = direction - spread;
  const right = direction + spread;
  const endBounds = {
    x: end.x - endRadius,
    y: end.y - endRadius,
    width: 2 * endRadius,
    height: 2 * endRadius,
  };
  builder
    .arcToOval(endBounds, (left * 180) / Math.PI, (spread * 360) / Math.PI, true)
    .lineTo(start.x + startRadius * Math.cos(right), start.y + startRadius * Math.sin(right))
    .lineTo(
      start.x - startRadius * Math.cos(direction),
      start.y - startRadius * Math.sin(direction),
    )
    .lineTo(start.x + startRadius * Math.cos(left), start.y + startRadius * Math.sin(left));
}

interface Nib {
  readonly outline: readonly Point[];
  readonly thickness: number;
}

function getNibCorners({ outline, thickness }: Nib, dab: Dab): Point[] {
  const scaleX = Math.max(dab.diameter, MIN_DIAMETER / thickness);
  const scaleY = getDiameter(dab);
  const cosine = Math.cos(dab.angle);
  const sine = Math.sin(dab.angle);
  return outline.map(({ x, y }) => ({
    x: dab.x + x * scaleX * cosine - y * scaleY * sine,
    y: dab.y + x * scaleX * sine + y * scaleY * cosine,
  }));
}

/** Fills the area that a sharp tip sweeps, which is smoother and faster than stamping it. */
export class SweepRenderer implements DabRenderer {
  private readonly builder: SkPathBuilder;
  private readonly paint: SkPaint;
  private readonly nib: Nib | null;

  constructor(
    { skia }: Graphics,
    private readonly buffer: StrokeBuffer,
    tip: BrushTip,
    color: SkColor,
  ) {
    this.builder = skia.PathBuilder.Make();
    this.paint = skia.Paint();
    this.paint.setColor(color);
    this.paint.setStrokeCap(StrokeCap.Round);
    this.nib =
      tip.shape === "nib" ? { outline: getNibOutline(tip), thickness: tip.thickness } : null;
  }

  drawDabs(dabs: readonly Dab[], previousDab: Dab | null): void {
    let start = previousDab;
    for (const end of dabs) {
      this.drawSweep(start ?? end, end);
      start = end;
    }
  }

  dispose(): void {
    this.builder.dispose();
    this.paint.dispose();
  }

  // Each sweep is one convex shape: Skia's antialiasing leaves nicks where contours of a path cross.
  private drawSweep(start: Dab, end: Dab): void {
    const { builder, nib, paint } = this;
    const tiles = this.buffer.editTiles([getDabBounds([start, end])]);
    const radiusChange = Math.abs(getDiameter(end) - getDiameter(start)) / 2;
    if (nib !== null) {
      const corners = [...getNibCorners(nib, start), ...getNibCorners(nib, end)];
      builder.addPoly(getConvexHull(corners), true);
      this.fillContour(tiles);
    } else if (getDistance(start, end) <= radiusChange) {
      for (const { canvas } of tiles) canvas.drawCircle(end.x, end.y, getDiameter(end) / 2, paint);
    } else if (radiusChange <= MAX_RADIUS_STEP) {
      paint.setStrokeWidth((getDiameter(start) + getDiameter(end)) / 2);
      for (const { canvas } of tiles) canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    } else {
      addCircleSweep(builder, start, end);
      this.fillContour(tiles);
    }
  }

  private fillContour(tiles: readonly TileSurface[]): void {
    const path = this.builder.detach();
    for (const { canvas } of tiles) canvas.drawPath(path, this.paint);
    path.dispose();
  }
}
