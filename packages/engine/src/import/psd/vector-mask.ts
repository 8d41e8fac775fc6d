import {
  BlendMode,
  ClipOp,
  FillType,
  type SkCanvas,
  type SkPathBuilder,
} from "@shopify/react-native-skia/lib/module/skia/types";
import type { BezierKnot, BezierPath, BooleanOperation, LayerVectorMask } from "ag-psd";

import type { Graphics } from "../../graphics/graphics";

const BLACK = Float32Array.of(0, 0, 0, 1);
const WHITE = Float32Array.of(1, 1, 1, 1);

/** Each operation fills the inside or the outside of a shape over the coverage so far. */
const OPERATION_FILLS = {
  combine: { clipOp: ClipOp.Intersect, color: WHITE, blendMode: BlendMode.SrcOver },
  subtract: { clipOp: ClipOp.Intersect, color: BLACK, blendMode: BlendMode.SrcOver },
  intersect: { clipOp: ClipOp.Difference, color: BLACK, blendMode: BlendMode.SrcOver },
  exclude: { clipOp: ClipOp.Intersect, color: WHITE, blendMode: BlendMode.Difference },
};

interface Shape {
  readonly operation: BooleanOperation;
  readonly fillRule: BezierPath["fillRule"];
  readonly contours: BezierPath[];
}

/** A path without an operation is another contour of the shape before it. */
function groupContours(paths: readonly BezierPath[]): Shape[] {
  const shapes: Shape[] = [];
  for (const path of paths) {
    const { operation, fillRule } = path;
    const shape = shapes.at(-1);
    if (operation === undefined && shape !== undefined) shape.contours.push(path);
    else shapes.push({ operation: operation ?? "combine", fillRule, contours: [path] });
  }
  return shapes;
}

function parseKnot({ points }: BezierKnot) {
  const [inX = 0, inY = 0, x = 0, y = 0, outX = 0, outY = 0] = points;
  return { inX, inY, x, y, outX, outY };
}

function addContour(builder: SkPathBuilder, contour: BezierPath): void {
  const knots = contour.knots.map(parseKnot);
  for (const [index, start] of knots.entries()) {
    if (index === 0) builder.moveTo(start.x, start.y);
    const end = knots[contour.open ? index + 1 : (index + 1) % knots.length];
    if (end) builder.cubicTo(start.outX, start.outY, end.inX, end.inY, end.x, end.y);
  }
}

function drawShape({ skia }: Graphics, canvas: SkCanvas, shape: Shape): void {
  const builder = skia.PathBuilder.Make();
  builder.setFillType(shape.fillRule === "non-zero" ? FillType.Winding : FillType.EvenOdd);
  for (const contour of shape.contours) addContour(builder, contour);
  const path = builder.build();
  const { clipOp, color, blendMode } = OPERATION_FILLS[shape.operation];
  canvas.save();
  canvas.clipPath(path, clipOp, true);
  canvas.drawColor(color, blendMode);
  canvas.restore();
  path.dispose();
  builder.dispose();
}

/** Fills `canvas` with the mask's coverage: white where the layer shows, and black elsewhere. */
export function drawVectorMask(graphics: Graphics, canvas: SkCanvas, mask: LayerVectorMask): void {
  const shapes = groupContours(mask.paths);
  const [firstShape] = shapes;
  const isInitiallyCovered = firstShape
    ? firstShape.operation === "subtract" || firstShape.operation === "intersect"
    : mask.fillStartsWithAllPixels;
  canvas.drawColor(isInitiallyCovered ? WHITE : BLACK);
  for (const shape of shapes) drawShape(graphics, canvas, shape);
  if (mask.invert) canvas.drawColor(WHITE, BlendMode.Difference);
}
