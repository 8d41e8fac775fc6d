import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
} from "@shopify/react-native-skia/lib/module/skia/types";

import { inflateRect, type Rect, roundRectOut } from "../geometry/rect";
import { reduceImage } from "../graphics/downscale";
import type { Graphics } from "../graphics/graphics";
import { renderImage } from "../graphics/images";
import { processInSlices, type TaskOptions } from "../tasks/task";
import { getAllTileIndexes, getClippedTileRect } from "../tiles/tile-grid";
import type { ContentImage } from "../transform/content-image";
import { drawAdjustedImage } from "./adjusted-image";
import { type Adjustments, getBlurSigma, NEUTRAL_ADJUSTMENTS } from "./adjustments";

// A wide blur removes all fine detail, so it is computed on a reduced image and then enlarged.

/** Skia rounds the width of a blur to whole pixels, which would show at a smaller sigma. */
const MIN_REDUCED_SIGMA = 6;

/** The bounds are in reduced pixels, each of which is `factor` canvas pixels wide. */
interface ReducedContent extends ContentImage {
  readonly factor: number;
}

/** Returns the largest power of two by which the blur's resolution can be reduced. */
export function getBlurReductionFactor(adjustments: Adjustments): number {
  return 2 ** Math.floor(Math.log2(Math.max(getBlurSigma(adjustments) / MIN_REDUCED_SIGMA, 1)));
}

function scaleRect({ x, y, width, height }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Returns the reduced pixels that cover `rect`, and one more on each side. */
function getReducedBounds(rect: Rect, factor: number): Rect {
  return inflateRect(roundRectOut(scaleRect(rect, 1 / factor)), 1);
}

/** Adjusts the colors in `rect` and reduces them by at least 2. The caller disposes the image. */
export async function reduceContent(
  graphics: Graphics,
  content: ContentImage,
  { adjustments, rect }: { readonly adjustments: Adjustments; readonly rect: Rect },
  options: TaskOptions,
): Promise<ReducedContent> {
  const factor = getBlurReductionFactor(adjustments);
  const bounds = getReducedBounds(rect, factor);
  const sourceRect = scaleRect(bounds, factor);
  const surface = graphics.createSurface(bounds.width, bounds.height);
  const reducedCanvas = surface.getCanvas();

  function reduceBlock(blockIndex: number): void {
    const block = getClippedTileRect(sourceRect, blockIndex);
    const halvedImage = renderImage(graphics, scaleRect(block, 0.5), (canvas) => {
      canvas.scale(0.5, 0.5);
      canvas.translate(-sourceRect.x - block.x, -sourceRect.y - block.y);
      drawAdjustedImage(graphics, canvas, content, {
        adjustments: { ...adjustments, blurRadius: 0 },
        sampling: "bilinear",
        blendMode: BlendMode.Src,
        margin: 2 * factor,
      });
    });
    const reducedImage = reduceImage(graphics, halvedImage, factor / 2);
    reducedCanvas.drawImage(reducedImage, block.x / factor, block.y / factor);
    reducedImage.dispose();
  }

  try {
    await processInSlices(getAllTileIndexes(sourceRect), reduceBlock, options);
    return { image: surface.makeImageSnapshot(), bounds, factor };
  } finally {
    surface.dispose();
  }
}

/** Draws the blurred content in `rect`. `rect` and `blurRadius` are in canvas pixels. */
export function drawReducedBlur(
  graphics: Graphics,
  canvas: SkCanvas,
  content: ReducedContent,
  { blurRadius, rect }: { readonly blurRadius: number; readonly rect: Rect },
): void {
  const { factor } = content;
  const bounds = getReducedBounds(rect, factor);
  const adjustments = { ...NEUTRAL_ADJUSTMENTS, blurRadius: blurRadius / factor };
  const image = renderImage(graphics, bounds, (reducedCanvas) => {
    reducedCanvas.translate(-bounds.x, -bounds.y);
    drawAdjustedImage(graphics, reducedCanvas, content, { adjustments, sampling: "nearest" });
  });
  canvas.save();
  canvas.scale(factor, factor);
  canvas.drawImageOptions(image, bounds.x, bounds.y, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
  image.dispose();
}
