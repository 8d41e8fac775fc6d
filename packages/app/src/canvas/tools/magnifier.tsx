import type { Point } from "@filbert/engine/geometry/point";
import { recordPicture } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { mapScreenToCanvas, type ViewTransform } from "@filbert/engine/view/view-transform";
import {
  ClipOp,
  FilterMode,
  Group,
  MipmapMode,
  PaintStyle,
  Picture,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
} from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { launchTheme } from "../../styles/launch-theme";

const LENS_RADIUS_PT = 44;
const RING_RADIUS_PT = 56;
export const MAGNIFIER_RADIUS_PT = RING_RADIUS_PT + 3;
/** Distance from the finger to the lens's center, which keeps the lens out from under the hand. */
const OFFSET_PT = 92;
/** Above this line, a lens over the finger would be behind the top controls. */
const MIN_POINTER_Y_PT = 220;

function drawMagnifier(canvas: SkCanvas, region: SkImage, color: string): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  function drawDisc(radius: number, discColor: string): void {
    paint.setColor(Skia.Color(discColor));
    canvas.drawCircle(0, 0, radius, paint);
  }
  function drawSquare(side: number, squareColor: string): void {
    paint.setColor(Skia.Color(squareColor));
    canvas.drawRect(Skia.XYWHRect(-side / 2, -side / 2, side, side), paint);
  }

  drawDisc(MAGNIFIER_RADIUS_PT, "rgba(0, 0, 0, 0.25)");
  drawDisc(RING_RADIUS_PT + 2, "white");
  drawDisc(RING_RADIUS_PT, color);
  drawDisc(LENS_RADIUS_PT + 1.5, "white");
  drawDisc(LENS_RADIUS_PT, launchTheme.colors.canvasSurround);

  const lens = Skia.XYWHRect(
    -LENS_RADIUS_PT,
    -LENS_RADIUS_PT,
    2 * LENS_RADIUS_PT,
    2 * LENS_RADIUS_PT,
  );
  const source = Skia.XYWHRect(0, 0, region.width(), region.height());
  canvas.clipRRect(Skia.RRectXY(lens, LENS_RADIUS_PT, LENS_RADIUS_PT), ClipOp.Intersect, true);
  canvas.drawImageRectOptions(region, source, lens, FilterMode.Nearest, MipmapMode.None);

  const pixelSide = lens.width / region.width();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1);
  drawSquare(pixelSide + 1, "white");
  drawSquare(pixelSide + 3, "black");
  paint.dispose();
}

/** Records `region` enlarged around the origin, inside a ring of `color`, in screen points. */
export function recordMagnifier(
  graphics: Graphics,
  region: SkImage,
  color: string | null,
): SkPicture {
  const bounds = { x: -OFFSET_PT, y: -OFFSET_PT, width: 2 * OFFSET_PT, height: 2 * OFFSET_PT };
  const ringColor = color ?? launchTheme.colors.canvasSurround;
  return recordPicture(graphics, bounds, (canvas) => drawMagnifier(canvas, region, ringColor));
}

/** Returns the screen position of the lens for a pointer at the given screen position. */
export function getLensCenter({ x, y }: Point): Point {
  "worklet";
  const sideOffset = x > OFFSET_PT + RING_RADIUS_PT ? -OFFSET_PT : OFFSET_PT;
  return y < MIN_POINTER_Y_PT ? { x: x + sideOffset, y } : { x, y: y - OFFSET_PT };
}

interface MagnifierProps {
  readonly picture: SharedValue<SkPicture>;
  /** The pointer's position on the screen. */
  readonly screenPoint: SharedValue<Point>;
  readonly view: SharedValue<ViewTransform>;
}

/** Keeps the view's rotation and mirroring, so that the lens matches the artwork around it. */
export function Magnifier({ picture, screenPoint, view }: MagnifierProps) {
  const transform = useDerivedValue(() => {
    const center = mapScreenToCanvas(view.get(), getLensCenter(screenPoint.get()));
    return [{ translateX: center.x }, { translateY: center.y }, { scale: 1 / view.get().scale }];
  });
  return (
    <Group transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
}
