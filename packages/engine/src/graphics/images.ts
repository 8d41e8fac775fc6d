import {
  AlphaType,
  ColorType,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia/lib/module/skia/types";

import type { Size } from "../geometry/rect";
import { TILE_SIZE } from "../tiles/tile";
import { clipCanvas, copyImage, type DrawCallback } from "./drawing";
import type { Graphics } from "./graphics";

// On the phone, a canvas retains its disposed surface until garbage collection, so the surfaces
// for tiles and dabs are reused. Each pool grows to the depth at which drawing calls nest.
// The larger side fits the largest brush tip with its margin.
const surfacePools = [TILE_SIZE, 2 * TILE_SIZE + 16].map((side) => ({
  side,
  surfaces: new WeakMap<Graphics, SkSurface[]>(),
}));

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** Runs `draw` on a transparent surface of at least `size`, and returns what `read` takes from it. */
export function renderToSurface<Result>(
  graphics: Graphics,
  size: Size,
  draw: DrawCallback,
  read: (surface: SkSurface) => Result,
): Result {
  const pool = surfacePools.find(({ side }) => side >= Math.max(size.width, size.height));
  if (pool === undefined) {
    const surface = graphics.createSurface(size.width, size.height);
    try {
      draw(surface.getCanvas());
      return read(surface);
    } finally {
      surface.dispose();
    }
  }

  const surfaces = pool.surfaces.get(graphics) ?? [];
  pool.surfaces.set(graphics, surfaces);
  const surface = surfaces.pop() ?? graphics.createSurface(pool.side, pool.side);
  const canvas = surface.getCanvas();
  const saveCount = canvas.save();
  try {
    clipCanvas(canvas, { x: 0, y: 0, width: size.width, height: size.height });
    canvas.clear(TRANSPARENT);
    draw(canvas);
    return read(surface);
  } finally {
    canvas.restoreToCount(saveCount);
    surfaces.push(surface);
  }
}

/** Returns what `draw` draws on a transparent canvas. The caller disposes the image. */
export function renderImage(graphics: Graphics, size: Size, draw: DrawCallback): SkImage {
  const bounds = { x: 0, y: 0, width: size.width, height: size.height };
  return renderToSurface(graphics, size, draw, (surface) => surface.makeImageSnapshot(bounds));
}

/** The whole buffer of `pixels` is RGBA bytes, row by row. The caller disposes the image. */
export function createPixelImage(
  { skia }: Graphics,
  pixels: Uint8Array | Int32Array,
  { width, height }: Size,
  alphaType: AlphaType = AlphaType.Premul,
): SkImage {
  const imageInfo = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
  const data = skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = skia.Image.MakeImage(imageInfo, data, 4 * width);
  data.dispose();
  if (image === null) throw new Error(`Image.MakeImage failed for ${width}×${height} pixels`);
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Returns the RGBA bytes of the surface's top left `size`, row by row. */
export function readSurfacePixels(
  surface: SkSurface,
  { width, height }: Size,
  alphaType: AlphaType = AlphaType.Premul,
): Uint8Array {
  const imageInfo = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
  const pixels = surface.getCanvas().readPixels(0, 0, imageInfo);
  if (pixels === null || pixels instanceof Float32Array) {
    throw new Error(`readPixels failed for ${width}×${height} pixels`);
  }
  return pixels;
}

/** Returns the image's RGBA bytes, premultiplied unless `alphaType` says otherwise. */
export function readImagePixels(
  graphics: Graphics,
  image: SkImage,
  alphaType?: AlphaType,
): Uint8Array {
  const size = getImageSize(image);
  return renderToSurface(
    graphics,
    size,
    (canvas) => copyImage(graphics, canvas, image),
    (surface) => readSurfacePixels(surface, size, alphaType),
  );
}

/**
 * Decodes `bytes` into a raster image, which the caller disposes. An image with a side over
 * `maxSide` is rejected before its pixels are allocated.
 */
export function decodeImage(graphics: Graphics, bytes: Uint8Array, maxSide = Infinity): SkImage {
  // Data.fromBytes reads the whole buffer behind a subarray.
  const isSubarray = bytes.byteLength !== bytes.buffer.byteLength;
  const data = graphics.skia.Data.fromBytes(isSubarray ? new Uint8Array(bytes) : bytes);
  const encodedImage = graphics.skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (encodedImage === null) throw new Error(`${bytes.length} bytes do not encode an image`);
  try {
    const size = getImageSize(encodedImage);
    if (Math.max(size.width, size.height) > maxSide) {
      throw new RangeError(`image size ${size.width}×${size.height} exceeds maxSide ${maxSide}`);
    }
    // An encoded image can be decoded again at each draw, so it is drawn once into a raster.
    return renderImage(graphics, size, (canvas) => copyImage(graphics, canvas, encodedImage));
  } finally {
    encodedImage.dispose();
  }
}
