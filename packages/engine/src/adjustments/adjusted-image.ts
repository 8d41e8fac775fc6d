import {
  type SkCanvas,
  type SkImage,
  TileMode,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { inflateRect } from "../geometry/rect";
import { createPaint, type DrawStyle } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { createImageShader, type Sampling } from "../graphics/image-shader";
import type { ContentImage } from "../transform/content-image";
import { type Adjustments, getBlurExtent, getBlurSigma } from "./adjustments";
import { createBrightnessFilter, createHueSaturationShader } from "./color-adjustments";

interface AdjustedImageOptions extends Pick<DrawStyle, "blendMode"> {
  readonly adjustments: Adjustments;
  readonly sampling: Sampling;
  /** The table from `renderHueTable` for the adjustments' hue. */
  readonly hueTable?: SkImage;
  /** How far the image's edge pixels extend, in pixels. Defaults to the reach of the blur. */
  readonly margin?: number;
}

/** Draws the image with its colors adjusted, and then blurred. */
export function drawAdjustedImage(
  graphics: Graphics,
  canvas: SkCanvas,
  { image, bounds }: ContentImage,
  {
    adjustments,
    sampling,
    hueTable,
    blendMode,
    margin = getBlurExtent(adjustments),
  }: AdjustedImageOptions,
): void {
  const imageShader = createImageShader(image, sampling);
  const colorShader = createHueSaturationShader(graphics, imageShader, adjustments, hueTable);
  const colorFilter = createBrightnessFilter(graphics, adjustments);
  const sigma = getBlurSigma(adjustments);
  const blurFilter =
    sigma > 0 ? graphics.skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal) : null;
  const paint = createPaint(graphics, { blendMode });
  paint.setShader(colorShader ?? imageShader);
  paint.setColorFilter(colorFilter);
  paint.setImageFilter(blurFilter);
  canvas.save();
  canvas.translate(bounds.x, bounds.y);
  canvas.drawRect(inflateRect({ ...bounds, x: 0, y: 0 }, margin), paint);
  canvas.restore();
  for (const resource of [paint, blurFilter, colorFilter, colorShader, imageShader]) {
    resource?.dispose();
  }
}
