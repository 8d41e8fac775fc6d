import { MIN_CANVAS_SIDE } from "../artwork/artwork";
import { fitSize, type Rect, type Size } from "../geometry/rect";

/** Scales `size` down until it fits inside `maxSize`. It is never enlarged. */
export function fitSizeInside(size: Size, maxSize: Size): Size {
  const scale = Math.min(maxSize.width / size.width, maxSize.height / size.height);
  return fitSize(size, Math.max(size.width, size.height) * scale);
}

/** Fits an image inside a canvas and centers it on whole pixels, so that it stays sharp. */
export function centerImage(imageSize: Size, canvasSize: Size): Rect {
  const { width, height } = fitSizeInside(imageSize, canvasSize);
  const x = Math.floor((canvasSize.width - width) / 2);
  const y = Math.floor((canvasSize.height - height) / 2);
  return { x, y, width, height };
}

/** Returns the valid canvas size nearest to `imageSize`, and the image's rectangle on it. */
export function getImportLayout(
  imageSize: Size,
  maxSide: number,
): { readonly canvasSize: Size; readonly imageRect: Rect } {
  const fittedSize = fitSize(imageSize, maxSide);
  const canvasSize = {
    width: Math.max(MIN_CANVAS_SIDE, fittedSize.width),
    height: Math.max(MIN_CANVAS_SIDE, fittedSize.height),
  };
  return { canvasSize, imageRect: centerImage(fittedSize, canvasSize) };
}
