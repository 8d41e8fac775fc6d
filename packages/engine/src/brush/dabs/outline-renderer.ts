import type {
  SkColor,
  SkPaint,
  SkPathBuilder,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { getDistance, type Point } from "../../geometry/point";
import { interpolateValue } from "../../geometry/scalar";
import type { Graphics } from "../../graphics/graphics";
import type { BrushPreset } from "../brush-preset";
import type { StrokeBuffer } from "../buffer/stroke-buffer";
import type { BrushTip } from "../tips/brush-tip";
import { getNibOutline } from "../tips/nib-outline";
import { getConvexHull } from "./convex-hull";
import { type Dab, type DabRenderer, getDabBounds } from "./dab";

/** With more spacing than this, the separate dabs are meant to be seen. */
const MAX_JOINED_SPACING = 0.15;
/** Largest error, in pixels, of leaving a dab out of the outline. */
const SIMPLIFICATION_TOLERANCE = 0.1;
/** Keeps the lightest touch visible as a hairline. */
const MIN_DIAMETER = 0.6;

/** Whether the brush's dabs merge into one opaque shape with a sharp edge. */
export function hasSolidOutline(brush: BrushPreset): boolean {
  const { tip, spacing, flow, jitter, scatter, pressureFlow, tiltWidth, depletion } = brush;
  const isSharp = tip.shape === "nib" || (tip.shape === "round" && tip.hardness === 1);
  const isUniform = [jitter, scatter, pressureFlow, tiltWidth, depletion].every(
    (value) => value === 0,
  );
  return isSharp && isUniform && flow === 1 && spacing <= MAX_JOINED_SPACING;
}

function getDiameter(dab: Dab): number {
  return Math.max(dab.diameter, MIN_DIAMETER);
}

/** Ramer-Douglas-Peucker on position and radius. Returns the dabs of `dabs` that shape the outline. */
function simplifyDabs(start: Dab, dabs: readonly Dab[]): readonly Dab[] {
  const end = dabs.at(-1);
  if (end === undefined || dabs.length === 1) return dabs;
  let maxError = 0;
  let splitIndex = 0;
  dabs.forEach((dab, index) => {
    const startDistance = getDistance(start, dab);
    const fraction =
      startDistance === 0 ? 0 : startDistance / (startDistance + getDistance(dab, end));
    const error =
      Math.abs(dab.x - interpolateValue(start.x, end.x, fraction)) +
      Math.abs(dab.y - interpolateValue(start.y, end.y, fraction)) +
      Math.abs(dab.diameter - interpolateValue(start.diameter, end.diameter, fraction)) / 2;
    if (error <= maxError) return;
    maxError = error;
    splitIndex = index;
  });
  const split = dabs[splitIndex];
  if (split === undefined || maxError <= SIMPLIFICATION_TOLERANCE) return [end];
  return [
    ...simplifyDabs(start, dabs.slice(0, splitIndex + 1)),
    ...simplifyDabs(split, dabs.slice(splitIndex + 1)),
  ];
}

/** Adds the circle at `end` and the band between the outer tangents of the two circles. */
function addCircleSweep(builder: SkPathBuilder, start: Dab, end: Dab): void {
  const startRadius = getDiameter(start) / 2;
  const endRadius = getDiameter(end) / 2;
  const length = getDistance(start, end);
  builder.addCircle(end.x, end.y, endRadius);
  if (length <= Math.abs(startRadius - endRadius)) return;
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const spread = Math.acos((startRadius - endRadius) / length);
  const left = { x: Math.cos(direction - spread), y: Math.sin(direction - spread) };
  const right = { x: Math.cos(direction + spread), y: Math.sin(direction + spread) };
  builder
    .moveTo(start.x + left.x * startRadius, start.y + left.y * startRadius)
    .lineTo(end.x + left.x * endRadius, end.y + left.y * endRadius)
    .lineTo(end.x + right.x * endRadius, end.y + right.y * endRadius)
    .lineTo(start.x + right.x * startRadius, start.y + right.y * startRadius);
}

function placeOutline(outline: readonly Point[], dab: Dab): Point[] {
  const cosine = getDiameter(dab) * Math.cos(dab.angle);
  const sine = getDiameter(dab) * Math.sin(dab.angle);
  return outline.map(({ x, y }) => ({
    x: dab.x + x * cosine - y * sine,
    y: dab.y + x * sine + y * cosine,
  }));
}

/** Fills the area that a sharp tip sweeps, which is smoother and faster than stamping it. */
export class OutlineRenderer implements DabRenderer {
  private readonly builder: SkPathBuilder;
  private readonly paint: SkPaint;
  private readonly nibOutline: Point[] | null;

  constructor(
    { skia }: Graphics,
    private readonly buffer: StrokeBuffer,
    tip: BrushTip,
    color: SkColor,
  ) {
    this.builder = skia.PathBuilder.Make();
    this.paint = skia.Paint();
    this.paint.setColor(color);
    this.nibOutline = tip.shape === "nib" ? getNibOutline(tip) : null;
  }

  drawDabs(dabs: readonly Dab[], previousDab: Dab | null): void {
    const firstDab = previousDab ?? dabs[0];
    if (firstDab === undefined) return;
    const outlineDabs = simplifyDabs(firstDab, dabs);
    let start = firstDab;
    for (const end of previousDab === null ? [firstDab, ...outlineDabs] : outlineDabs) {
      this.addSweep(start, end);
      start = end;
    }
    const path = this.builder.detach();
    const tiles = this.buffer.editTiles(getDabBounds([firstDab, ...outlineDabs]));
    for (const { canvas } of tiles) canvas.drawPath(path, this.paint);
    path.dispose();
  }

  dispose(): void {
    this.builder.dispose();
    this.paint.dispose();
  }

  // Every contour is clockwise, so the nonzero fill rule gives their union.
  private addSweep(start: Dab, end: Dab): void {
    const { builder, nibOutline } = this;
    if (nibOutline === null) {
      addCircleSweep(builder, start, end);
    } else {
      const corners = [...placeOutline(nibOutline, start), ...placeOutline(nibOutline, end)];
      builder.addPoly(getConvexHull(corners), true);
    }
  }
}
