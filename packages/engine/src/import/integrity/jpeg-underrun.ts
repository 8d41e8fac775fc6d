import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { concatenateBytes } from "../../formats/bytes";
import { copyImage } from "../../graphics/drawing";
import type { Graphics } from "../../graphics/graphics";
import { readSurfacePixels, renderToSurface } from "../../graphics/images";
import { openEncodedImage } from "../encoded-image";
import { JPEG_MARKERS, listJpegSegments } from "../headers/jpeg-header";

/** The RGBA color of a block without coefficients. */
const EMPTY_BLOCK_COLOR = [128, 128, 128, 255];
const PIXEL_SIZE = { width: 1, height: 1 };
const PREVIEW_SIZE = { width: 256, height: 256 };

/** EXIF orientation can move the last block to any corner. */
function readCornerPixels(graphics: Graphics, image: SkImage): Uint8Array[] {
  const origins = [0, 1 - image.width()].flatMap((x) =>
    [0, 1 - image.height()].map((y) => ({ x, y })),
  );
  return origins.map((origin) =>
    renderToSurface(
      graphics,
      PIXEL_SIZE,
      (canvas) => copyImage(graphics, canvas, image, origin),
      (surface) => readSurfacePixels(surface, PIXEL_SIZE),
    ),
  );
}

function hasEmptyBlockColor(pixel: Uint8Array): boolean {
  return pixel.every((channel, index) => channel === EMPTY_BLOCK_COLOR[index]);
}

function decodePreview(graphics: Graphics, bytes: Uint8Array): Uint8Array {
  const image = openEncodedImage(graphics, bytes);
  const pixels = renderToSurface(
    graphics,
    PREVIEW_SIZE,
    (canvas) => {
      canvas.scale(PREVIEW_SIZE.width / image.width(), PREVIEW_SIZE.height / image.height());
      copyImage(graphics, canvas, image);
    },
    (surface) => readSurfacePixels(surface, PREVIEW_SIZE),
  );
  image.dispose();
  return pixels;
}

function padLastScan(bytes: Uint8Array): Uint8Array {
  const scan = listJpegSegments(bytes).findLast(
    ({ marker }) => marker === JPEG_MARKERS.startOfScan,
  );
  const endOffset = scan?.endOffset ?? bytes.length;
  // An arithmetic encoder omits trailing zeros, so any other value would change an intact picture.
  const padding = new Uint8Array(endOffset);
  return concatenateBytes([bytes.subarray(0, endOffset), padding, bytes.subarray(endOffset)]);
}

/**
 * Whether the compressed data of `bytes`, which decoded to `image`, ends before the picture does.
 * libjpeg then leaves the remaining blocks gray. A picture can also be painted that gray, so the
 * file is decoded again with padding, which a decoder reads only if it ran out of data.
 */
export function hasJpegUnderrun(graphics: Graphics, bytes: Uint8Array, image: SkImage): boolean {
  const cornerPixels = readCornerPixels(graphics, image);
  // Native Skia draws nothing when no block decodes, and a JPEG has no transparency of its own.
  if (cornerPixels.some((pixel) => pixel[3] === 0)) return true;
  if (!cornerPixels.some(hasEmptyBlockColor)) return false;
  const paddedPixels = decodePreview(graphics, padLastScan(bytes));
  return decodePreview(graphics, bytes).some((channel, index) => channel !== paddedPixels[index]);
}
